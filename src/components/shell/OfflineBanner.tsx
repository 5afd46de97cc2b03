import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, ScreenOffset, Text } from '@/components/kit';
import { useIsOnline } from '@/state/hooks';
import { useT } from '@/state/locale';
import { colors, spacing } from '@/theme';

/** Pushes the screens down rather than covering their headers, and takes over the top inset. */
export function OfflineBanner({ children }: { children: ReactNode }): ReactNode {
  const t = useT();
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  return (
    <>
      {!isOnline && (
        <View
          role="status"
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
          aria-live="polite"
          style={[styles.banner, { paddingTop: insets.top + spacing.xs }]}
        >
          <Icon name="cloud-offline-outline" size={15} tone="warning" />
          <Text variant="smallLabel" tone="warning">
            {t('failures.offline')}
          </Text>
        </View>
      )}
      <SafeAreaInsetsContext value={isOnline ? insets : { ...insets, top: 0 }}>
        <ScreenOffset value={isOnline ? 0 : height}>{children}</ScreenOffset>
      </SafeAreaInsetsContext>
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.xs,
    backgroundColor: colors.warningWash,
  },
});
