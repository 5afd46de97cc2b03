import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { colors, radii, sizes } from '@/theme';

import { GraphiteFill, surfaces } from './Button';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** `onDark` stays readable over any photo. */
  variant?: 'soft' | 'graphite' | 'danger' | 'plain' | 'onDark';
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'soft',
  size = sizes.target,
  isDisabled = false,
  style,
  testID,
}: IconButtonProps): ReactNode {
  const isLight = variant === 'soft' || variant === 'plain';
  return (
    <Tappable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      testID={testID}
      style={[
        styles.round,
        variant === 'onDark' ? styles.overPhoto : surfaces[variant],
        { width: size, height: size },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {variant === 'graphite' && <GraphiteFill />}
      <Icon name={icon} size={Math.round(size * 0.46)} tone={isLight ? 'primary' : 'onDark'} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
  overPhoto: { backgroundColor: colors.scrim, borderWidth: 1, borderColor: colors.controlOnDark },
  disabled: { opacity: 0.42 },
});
