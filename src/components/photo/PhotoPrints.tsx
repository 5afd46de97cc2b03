import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { avatarColors, colors, washes } from '@/theme';

const [SUN, ROSE, VIOLET, SEA, LEAF] = avatarColors;

interface PrintProps {
  transform: string;
  sky: string;
  children: ReactNode;
}

function Print({ transform, sky, children }: PrintProps): ReactNode {
  return (
    <G transform={transform}>
      <Rect x={-38} y={-42} width={76} height={92} rx={9} fill={colors.hairline} />
      <Rect x={-38} y={-45} width={76} height={92} rx={9} fill={colors.white} />
      <Rect x={-32} y={-39} width={64} height={66} rx={4} fill={sky} />
      {children}
    </G>
  );
}

/** Three prints in a fan, which opens wider to welcome a drop. */
export function PhotoPrints({ isSpread }: { isSpread: boolean }): ReactNode {
  const [shift, tilt] = isSpread ? [68, 17] : [52, 11];
  return (
    <Svg aria-hidden width={240} height={120} viewBox="-120 -58 240 120">
      <Print transform={`translate(${-shift} 5) rotate(${-tilt})`} sky={washes.lilac}>
        <Circle cx={-14} cy={-22} r={6} fill={colors.white} />
        <Path d="M-32 14 -14-6 0 10 12-2 32 18v5q0 4-4 4h-56q-4 0-4-4z" fill={VIOLET} />
      </Print>
      <Print transform={`translate(${shift} 5) rotate(${tilt})`} sky={washes.pink}>
        <Circle cx={10} cy={2} r={13} fill={ROSE} />
        <Path d="M-32 6q8-5 16 0t16 0 16 0 16 0v17q0 4-4 4h-56q-4 0-4-4z" fill={SEA} />
      </Print>
      <Print transform="translate(0 -4)" sky={washes.cream}>
        <Circle cx={13} cy={-18} r={9} fill={SUN} />
        <Path d="M-32 10q30 0 42-8 12-7 22-2v18h-64z" fill={washes.sage} />
        <Path d="M-32 2q14-12 30 2 16 13 34 10v9q0 4-4 4h-56q-4 0-4-4z" fill={LEAF} />
      </Print>
    </Svg>
  );
}
