import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Dots, type Ornament, type Spot, steps, Stroke } from './shapes';

export const PAPER = '#F6F9FC';
const RED = '#C9504A';
const BLUE = '#35598F';
const POSTMARK = '#35598F88';

function stripes(y: number): ReactNode {
  const every = (start: number): string =>
    steps(7)
      .map((step) => `M${start + step * 60} ${y}h20l-11 11h-20z`)
      .join('');
  return (
    <>
      <Path d={every(-10)} fill={RED} />
      <Path d={every(20)} fill={BLUE} />
    </>
  );
}

const perforation: Spot[] = [
  ...steps(8).flatMap((step): Spot[] => [
    [step * 6, 0, 1.8],
    [step * 6, 48, 1.8],
  ]),
  ...steps(9).flatMap((step): Spot[] => [
    [0, step * 6, 1.8],
    [42, step * 6, 1.8],
  ]),
];

export const head: Ornament = {
  height: 80,
  drawing: (
    <>
      {stripes(0)}
      <G transform="translate(296 22) rotate(5)">
        <Rect width={42} height={48} fill="#E4D6BC" />
        <Dots at={perforation} color={PAPER} />
        <Rect x={5} y={5} width={32} height={38} fill="#9DC1DE" />
        <Circle cx={27} cy={17} r={6} fill="#FBE6B4" />
        <Path d="M5 43V34l10-13 9 12 5-5 8 9v6z" fill={BLUE} />
        <Path d="M15 21l4.5 6-3-1-2 2-1.5-2.5-2.5 1.400z" fill={PAPER} />
      </G>
      <Circle cx={281} cy={52} r={19} fill="none" stroke={POSTMARK} strokeWidth={1.3} />
      <Circle cx={281} cy={52} r={14} fill="none" stroke={POSTMARK} strokeDasharray="1.5 2.5" />
      <Path d="M273 53l16-7-5 14-3-5zM281 55l8-9" fill="none" stroke={POSTMARK} />
      <Stroke
        color={POSTMARK}
        d={steps(4)
          .map((step) => `M186 ${43 + step * 6}q9-5 18 0t18 0 18 0 18 0`)
          .join('')}
      />
    </>
  ),
};

export const foot: Ornament = {
  height: 56,
  drawing: (
    <>
      <Path
        d="M28 30c40 8 90 6 116-4 16-7 6-20-4-13-12 9 14 22 60 18 36-3 62-6 92-10"
        fill="none"
        stroke={POSTMARK}
        strokeDasharray="3 5"
        strokeLinecap="round"
      />
      <Path d="M298 12l34-2-24 21-1-10z" fill={BLUE} />
      <Path d="M307 21l25-11-30 16z" fill="#9DC1DE" />
      {stripes(45)}
    </>
  ),
};
