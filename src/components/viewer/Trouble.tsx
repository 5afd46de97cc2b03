import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Icon, type IconName, Text } from '@/components/kit';
import { useT } from '@/state/locale';
import { colors, spacing } from '@/theme';

interface TroubleProps {
  title: string;
  message?: string;
  icon?: IconName;
  onRetry?(): void;
}

/** Covers a stage with why there is nothing to see. Two scrims, so that no letter reads through. */
export function Trouble({
  title,
  message,
  icon = 'alert-circle-outline',
  onRetry,
}: TroubleProps): ReactNode {
  const t = useT();
  return (
    <View style={styles.cover}>
      <View style={styles.veil} />
      <Icon name={icon} size={34} tone="onDarkSecondary" />
      <Text variant="subtitle" tone="onDark" isCentered>
        {title}
      </Text>
      {message ? (
        <Text tone="onDarkSecondary" isCentered>
          {message}
        </Text>
      ) : null}
      {onRetry && (
        <Button
          variant="onDark"
          isCompact
          icon="refresh"
          label={t('common.retry')}
          onPress={onRetry}
          style={styles.retry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  veil: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  retry: { marginTop: spacing.sm },
});
