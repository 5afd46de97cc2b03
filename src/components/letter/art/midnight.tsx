import { Path } from 'react-native-svg';

import {
  ART_WIDTH,
  Dots,
  type Ornament,
  scatter,
  Sparkles,
  type Spot,
  steps,
  Stroke,
} from './shapes';

const GOLD = '#EBCF8E';

const plough: Spot[] = [
  [32, 40, 1.9],
  [58, 27, 1.9],
  [79, 31, 1.7],
  [104, 36, 1.6],
  [113, 55, 1.8],
  [146, 52, 1.9],
  [150, 28, 2.1],
];

const dust = steps(30)
  .map(scatter)
  .map(([x, y], place): Spot => [x * ART_WIDTH, 5 + y * 64, 0.45 + (place % 4) * 0.15]);

export const head: Ornament = {
  height: 76,
  drawing: (
    <>
      <Dots color="#FFFFFF80" at={dust} />
      <Stroke
        color="#EBCF8E66"
        width={0.7}
        d={`M${plough.map(([x, y]) => `${x} ${y}`).join('L')}L104 36`}
      />
      <Dots color={GOLD} at={plough} />
      <Dots color="#EBCF8E10" at={[[304, 38, 33]]} />
      <Dots color="#EBCF8E14" at={[[304, 38, 25]]} />
      <Path d="M303 21a17 17 0 1 0 17 23 14.5 14.5 0 0 1-17-23z" fill={GOLD} />
      <Sparkles
        color={GOLD}
        at={[
          [250, 26, 6],
          [212, 50, 4],
          [340, 62, 4],
        ]}
      />
    </>
  ),
};

function pine([x, y, size]: Spot): string {
  const tier = (top: number, half: number): string =>
    `M${x} ${y - size * top}l${size * half} ${size * 0.55}h${-2 * size * half}z`;
  return tier(1, 0.18) + tier(0.75, 0.24) + tier(0.5, 0.3);
}

const pines: Spot[] = [
  [20, 54, 34],
  [38, 53, 24],
  [54, 53, 17],
  [318, 56, 22],
  [338, 55, 32],
];

/** Hills at night, and one house with the light left on. */
export const foot: Ornament = {
  height: 72,
  drawing: (
    <>
      <Path d="M0 40Q60 14 130 36T260 26 360 30V73H0z" fill="#2A3560" />
      <Path d="M0 52Q70 44 150 56T290 52 360 52V73H0z" fill="#12182F" />
      <Path d={pines.map(pine).join('')} fill="#12182F" />
      <Path d="M262 60V43h-3l13-11 5 4v-4h3v7l5 4h-3v17z" fill="#12182F" />
      <Path d="M269 44h6v6h-6z" fill={GOLD} />
    </>
  ),
};
