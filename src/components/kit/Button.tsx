import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { colors, gradients, radii, shadows, sizes, spacing, textTones } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const LABEL_TONES = {
  graphite: 'onDark',
  soft: 'primary',
  danger: 'onDark',
  plain: 'secondary',
  onDark: 'onDark',
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  /** One `graphite` button per screen. */
  variant?: keyof typeof LABEL_TONES;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  isCompact?: boolean;
  /** For screen readers, when the label alone is ambiguous: "Admit Ada". */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function GraphiteFill(): ReactNode {
  return <LinearGradient colors={gradients.graphite} style={styles.fill} />;
}

export function Button({
  label,
  onPress,
  variant = 'graphite',
  icon,
  isBusy = false,
  isDisabled = false,
  isCompact,
  accessibilityLabel,
  style,
  testID,
}: ButtonProps): ReactNode {
  const tone = LABEL_TONES[variant];
  return (
    <Tappable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      testID={testID}
      style={[
        styles.button,
        surfaces[variant],
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {variant === 'graphite' && <GraphiteFill />}
      {isBusy && <ActivityIndicator aria-hidden size="small" color={textTones[tone]} />}
      {icon && !isBusy && <Icon name={icon} size={18} tone={tone} />}
      <Text variant="label" tone={tone} isCentered style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

export const surfaces = StyleSheet.create({
  graphite: { backgroundColor: colors.graphite, boxShadow: shadows.action },
  soft: {
    backgroundColor: colors.control,
    boxShadow: `${shadows.glassEdge}, ${shadows.control}`,
  },
  danger: { backgroundColor: colors.dangerFill, boxShadow: shadows.control },
  plain: {},
  onDark: { backgroundColor: colors.controlOnDark },
});

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  compact: { minHeight: sizes.target, paddingVertical: spacing.xs },
  disabled: { opacity: 0.42 },
  fill: { ...StyleSheet.absoluteFill, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
