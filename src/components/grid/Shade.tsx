import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';

import { colors } from '@/theme';

/** Eased at both ends, since a straight ramp shows its edges on a pale photo. */
const STOPS = [
  colors.clearScrim,
  'rgba(18,16,22,0.07)',
  'rgba(18,16,22,0.23)',
  'rgba(18,16,22,0.43)',
  'rgba(18,16,22,0.59)',
  colors.scrim,
] as const;

/** Leads from a picture into a band of `colors.scrim` beneath it. */
export function Shade({ height }: { height: number }): ReactNode {
  return <LinearGradient colors={STOPS} style={{ height }} />;
}
