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

const COLORS = ['#E9806E', '#F3C362', '#7DB9A6', '#8FA6DE', '#E9A6C0'];

/** The height of a string that sags across the whole page. */
function sag(x: number): number {
  return 6 + 88 * (x / 360) * (1 - x / 360);
}

function flag(place: number): string {
  const left = 5 + place * 32.4;
  const right = left + 26;
  const lean = sag(right) - sag(left);
  return `M${left} ${sag(left)}L${right} ${sag(right)}L${left + 13 - lean} ${sag(left + 13) + 27}z`;
}

function ofColor(count: number, color: number): number[] {
  return steps(count).filter((place) => place % COLORS.length === color);
}

export const head: Ornament = {
  height: 68,
  drawing: (
    <>
      {COLORS.map((color, index) => (
        <Path key={color} d={ofColor(11, index).map(flag).join('')} fill={color} />
      ))}
      <Stroke color="#8A7766" d="M0 6Q180 50 360 6" />
    </>
  ),
};

/** Falls thicker towards the bottom edge. */
function fleck(place: number): Spot {
  const [x, y] = scatter(place);
  return [x * ART_WIDTH, 60 - y * y * 48, 1.6 + (place % 3) * 0.8];
}

export const foot: Ornament = {
  height: 64,
  drawing: (
    <>
      {COLORS.map((color, index) => (
        <Dots key={color} color={color} at={ofColor(55, index).map(fleck)} />
      ))}
      <Stroke color="#E9806E" width={2} d="M44 44q-8-9 2-10t1-9 5-9" />
      <Stroke color="#7DB9A6" width={2} d="M296 42q11-1 6-9t5-8 5-10" />
      <Sparkles
        color="#F3C362"
        at={[
          [122, 26, 7],
          [232, 32, 6],
        ]}
      />
    </>
  ),
};
