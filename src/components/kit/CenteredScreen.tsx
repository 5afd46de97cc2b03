import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useT } from '@/state/locale';
import { colors, radii, spacing, typography } from '@/theme';

import { fitTitle, type HeaderProps } from './Header';
import { Mark } from './Mark';
import { Screen } from './Screen';
import { Text } from './Text';

const COLUMN = 400;

interface Steps {
  current: number;
  total: number;
}

function StepDots({ current, total }: Steps): ReactNode {
  const t = useT();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.step', { current, total })}
      style={styles.dots}
    >
      {Array.from({ length: total }, (_, index) => (
        <View key={index} style={[styles.dot, index + 1 === current && styles.currentDot]} />
      ))}
    </View>
  );
}

interface CenteredScreenProps extends HeaderProps {
  title: string;
  intro?: string;
  /** Step dots take the place of the mark. */
  steps?: Steps;
  children: ReactNode;
}

/** The mark, a title and one panel, for the screens on the way in. */
export function CenteredScreen({
  title,
  eyebrow,
  intro,
  steps,
  children,
  ...header
}: CenteredScreenProps): ReactNode {
  const width = Math.min(COLUMN, useWindowDimensions().width - 2 * spacing.gutter);
  return (
    <Screen {...header}>
      <View style={styles.column}>
        <View style={styles.titles}>
          <View style={styles.emblem}>{steps ? <StepDots {...steps} /> : <Mark />}</View>
          {eyebrow ? (
            <Text variant="eyebrow" isCentered>
              {eyebrow}
            </Text>
          ) : null}
          <Text
            variant="title"
            role="heading"
            aria-level={1}
            isCentered
            style={fitTitle(title, width, typography.title.fontSize)}
          >
            {title}
          </Text>
          {intro ? (
            <Text tone="secondary" isCentered>
              {intro}
            </Text>
          ) : null}
        </View>
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: COLUMN,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.sm,
  },
  titles: { gap: spacing.sm, paddingBottom: spacing.xs },
  emblem: { paddingBottom: spacing.sm },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs + 2 },
  dot: {
    width: 7,
    height: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
    opacity: 0.5,
  },
  currentDot: { width: 22, backgroundColor: colors.graphite, opacity: 1 },
});
