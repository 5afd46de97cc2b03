import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '@/theme';

interface NightModalProps {
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** The dark, full screen of the camera and the trimmer. */
export function NightModal({ label, onClose, children }: NightModalProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const insets = { paddingTop: top + spacing.md, paddingBottom: Math.max(bottom, spacing.lg) };
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View onAccessibilityEscape={onClose} style={[styles.night, insets]}>
        <View style={styles.column}>{children}</View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  night: { flex: 1, alignItems: 'center', backgroundColor: colors.night },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.column + 2 * spacing.xxl,
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
});
