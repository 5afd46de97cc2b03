import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, type StatusTone, statusTones } from '@/theme';

import { surfaces } from './Button';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  icon?: IconName;
  /** `dark` is the pill that lies on a photo. */
  tone?: StatusTone;
  style?: StyleProp<ViewStyle>;
}

/** A badge: it tells, and cannot be tapped. */
export function Chip({ label, icon, tone = 'neutral', style }: ChipProps): ReactNode {
  const { fill, text } = statusTones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: fill }, style]}>
      {icon && <Icon name={icon} size={13} tone={text} />}
      <Text variant="micro" tone={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

interface ChoiceChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  icon?: IconName;
  role?: 'checkbox' | 'radio';
}

export function ChoiceChip({
  label,
  isSelected,
  onPress,
  icon,
  role = 'checkbox',
}: ChoiceChipProps): ReactNode {
  const tone = isSelected ? 'onDark' : 'primary';
  return (
    <Tappable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, styles.choice, isSelected ? surfaces.graphite : surfaces.soft]}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="smallLabel" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 1,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs + 1,
    borderRadius: radii.pill,
  },
  choice: { minHeight: sizes.target, minWidth: sizes.target, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
