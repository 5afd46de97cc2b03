import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useT } from '@/state/locale';
import { colors, radii, spacing } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  label: string;
  isOnDark?: boolean;
}

export function ProgressBar({ value, label, isOnDark }: ProgressBarProps): ReactNode {
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: isOnDark ? colors.controlOnDark : colors.hairline }]}
    >
      <View
        style={[
          styles.track,
          { width: `${percent}%`, backgroundColor: isOnDark ? colors.onDark : colors.graphite },
        ]}
      />
    </View>
  );
}

interface SpinnerProps {
  label?: string;
  /** Small and in the flow of a line, rather than in the middle of the room it has. */
  isInline?: boolean;
  isOnDark?: boolean;
}

export function Spinner({ label, isInline, isOnDark }: SpinnerProps): ReactNode {
  const t = useT();
  return (
    <ActivityIndicator
      aria-label={label ?? t('common.loading')}
      size={isInline ? 'small' : 'large'}
      color={isOnDark ? colors.onDark : colors.graphiteLight}
      style={!isInline && styles.centered}
    />
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, overflow: 'hidden' },
  centered: { flexGrow: 1, padding: spacing.xxl },
});
