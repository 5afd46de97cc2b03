import { Circle, G, Path } from 'react-native-svg';

import { ART_WIDTH, Dots, Leaves, type Ornament, Sparkles, steps, Stroke } from './shapes';

const GOLD = '#B08D4F';
const MIRROR = `translate(${ART_WIDTH} 0) scale(-1 1)`;

const corner = <Stroke color={GOLD} d="M12 58V24q12 0 12-12h50M17 44V28q11-1 11-11h28" />;

const laurel = (
  <>
    {corner}
    <Stroke color={GOLD} d="M168 42Q140 46 108 34" />
    <Leaves
      color={GOLD}
      fullness={0.24}
      at={[
        ...steps(5).flatMap((step) => {
          const [x, y] = [163 - step * 11, 42.8 - step * step * 0.36];
          return [[x, y, 12, 215 + step * 4] as const, [x, y, 12, 145 + step * 6] as const];
        }),
        [110, 34.6, 13, 201],
      ]}
    />
  </>
);

export const head: Ornament = {
  height: 68,
  drawing: (
    <>
      {laurel}
      <G transform={MIRROR}>{laurel}</G>
      <Sparkles color={GOLD} at={[[180, 38, 11]]} />
    </>
  ),
};

const footHalf = (
  <>
    <G transform="translate(0 80) scale(1 -1)">{corner}</G>
    <Stroke color={GOLD} width={0.8} d="M98 38h50" />
    <Dots color={GOLD} at={[[93, 38, 1.5]]} />
  </>
);

/** A wax seal with an hourglass pressed into it. */
export const foot: Ornament = {
  height: 80,
  drawing: (
    <>
      {footHalf}
      <G transform={MIRROR}>{footHalf}</G>
      <Path
        fill="#93353A"
        d="M180 15c6-2 10 2 14 4s8 6 8 12 3 9 0 15-6 8-10 11-8 5-14 4-10-2-14-6-7-8-6-14-1-10 3-15 5-7 10-9 5-1 9-2z"
      />
      <Circle cx={180} cy={38} r={16} fill="#A6434A" stroke="#7A272D" strokeWidth={1.4} />
      <Stroke
        color="#F0CDBF"
        width={1.3}
        d="M173.5 29h13M173.5 47h13M175 29c0 7 5 6 5 9s-5 2-5 9M185 29c0 7-5 6-5 9s5 2 5 9"
      />
    </>
  ),
};
