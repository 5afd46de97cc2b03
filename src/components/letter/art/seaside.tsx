import { Path } from 'react-native-svg';

import { Dots, type Ornament, steps, Stroke } from './shapes';

const DEEP = '#3F7392';

export const head: Ornament = {
  height: 68,
  drawing: (
    <>
      <Dots color="#F7D9A055" at={[[304, 32, 28]]} />
      <Dots color="#F4C478" at={[[304, 32, 18]]} />
      <Path
        d="M252 50a8 8 0 0 1 3-15 12 12 0 0 1 22-4 10 10 0 0 1 16 7 6 6 0 0 1 0 12z"
        fill="#FFF"
      />
      <Path d="M30 40a6 6 0 0 1 2-12 10 10 0 0 1 18-3 8 8 0 0 1 13 5 5 5 0 0 1 0 10z" fill="#FFF" />
      <Stroke
        color={DEEP}
        width={1.3}
        d="M150 30q7-6 12 2 5-8 12-3M186 44q5-4 8 1 4-5 9-2M196 22q4-3 6 1 3-4 7-2"
      />
    </>
  ),
};

function wave(start: number, y: number): string {
  const crests = steps(9).map(() => 'q24 13 48 0');
  return `M${start} ${y}${crests.join('')}V85H${start}z`;
}

export const foot: Ornament = {
  height: 84,
  drawing: (
    <>
      <Path d={wave(-10, 42)} fill="#C3DFE6" />
      <Path d="M279 4v38h-24z" fill="#FFF" stroke="#C3DFE6" strokeWidth={0.8} />
      <Path d="M282 12q15 13 17 30h-17z" fill="#E08A6E" />
      <Stroke color="#5B4638" width={1.3} d="M280.5 3v43" />
      <Path d="M252 45h52l-9 13h-35z" fill="#2F4F68" />
      <Path d={wave(-34, 53)} fill="#8FBFD0" />
      <Path d={wave(-18, 66)} fill="#5E98B3" />
    </>
  ),
};
