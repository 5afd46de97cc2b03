import { Circle, G, Path } from 'react-native-svg';

import { type Ornament, Sparkles, Stroke } from './shapes';

const INK = '#6B5336';

/** A strip of tape that holds the page, and a compass. */
export const head: Ornament = {
  height: 64,
  drawing: (
    <>
      <G transform="translate(132 9) rotate(-3)">
        <Path d="M0 0h96l-3 4 3 4-3 4 3 4-3 4 3 4H0l3-4-3-4 3-4-3-4 3-4z" fill="#7C9478CC" />
        <Stroke color="#FFFFFF77" d="M6 8h84M6 16h84" />
      </G>
      <Circle cx={320} cy={34} r={14} fill="none" stroke={INK} strokeWidth={0.8} />
      <Stroke color={INK} width={0.8} d="M313 27l14 14M327 27l-14 14" />
      <Sparkles color={INK} at={[[320, 34, 21]]} />
    </>
  ),
};

export const foot: Ornament = {
  height: 80,
  drawing: (
    <>
      <Circle cx={222} cy={32} r={15} fill="#CC7B4F" />
      <Path
        d="M0 64l44-26 26 16 50-44 42 40 20-12 30 18 52-36 46 32 22-10 28 16v23H0z"
        fill="#C9B28A"
      />
      <Path
        d="M120 10l-8 22 10 10-10 39h80l-30-31zM264 20l-5 17 9 12-6 32h70l-22-29z"
        fill="#B39A70"
      />
      <Path d="M120 10l-17 15 9-2 5 6 6-7 13 3zM264 20l-14 10 9-1 5 4 4-5 9 1z" fill="#FAF3E3" />
      <Path d="M0 70q70-12 150-2t210-4v17H0z" fill="#6F866B" />
      <Path d="M56 70l14-19 14 19z" fill="#CC7B4F" />
      <Path d="M66 70l4-12 4 12z" fill={INK} />
    </>
  ),
};
