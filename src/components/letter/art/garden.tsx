import { G } from 'react-native-svg';

import { Dots, type Leaf, Leaves, type Ornament, steps, Stroke } from './shapes';

const STEM = '#66805F';

/** Leaves on alternate sides of a stem that hangs as a parabola from the origin. */
function foliage(side: 1 | -1): Leaf[] {
  return steps(6).map((step) => {
    const x = 8 + step * 23 + (side === 1 ? 10 : 0);
    const y = 30 * (x / 150) * (2 - x / 150);
    return [x, y, 27 - step * 2, 20 - step * 4 + side * 42];
  });
}

const sprig = (
  <>
    <Stroke color={STEM} width={1.2} d="M0 0Q75 30 150 30" />
    <Leaves color="#8CA985" fullness={0.36} at={[...foliage(1), [148, 30, 17, -4]]} />
    <Leaves color="#B1C5A6" fullness={0.36} at={foliage(-1)} />
  </>
);

const bough = (
  <>
    <G transform="translate(40 -22) rotate(-2) scale(1.25)" opacity={0.4}>
      {sprig}
    </G>
    <G transform="translate(-6 10)">{sprig}</G>
    <Stroke color={STEM} width={0.8} d="M96 37q16 12 34 20M112 47l3 14M120 52l19-3" />
    <Dots
      color="#D99A78"
      at={[
        [132, 58, 3.4],
        [115, 62, 3],
        [141, 49, 2.8],
      ]}
    />
  </>
);

export const head: Ornament = { height: 74, drawing: bough };

export const foot: Ornament = {
  height: 74,
  drawing: <G transform="rotate(180 180 37)">{bough}</G>,
};
