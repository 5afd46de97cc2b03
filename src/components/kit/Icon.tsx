import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { type TextTone, textTones } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  color?: string;
}

/** Decoration only: the control or text beside it carries the label. */
export function Icon({ name, size = 20, tone = 'primary', color }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={color ?? textTones[tone]} />;
}
