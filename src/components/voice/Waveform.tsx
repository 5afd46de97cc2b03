import { type ReactNode, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { resample } from '@/services/voice/waveform';
import { colors } from '@/theme';

const BAR_WIDTH = 3;
const BAR_PITCH = 5;
const UNPLAYED_OPACITY = 0.36;

interface WaveformProps {
  /** Loudness from 0 to 100. */
  waveform: readonly number[];
  /** The share already played, from 0 to 1. */
  progress?: number;
  color?: string;
  /** Shows the latest levels as they come in, instead of squeezing them all in. */
  isLive?: boolean;
}

function latest(levels: readonly number[], count: number): number[] {
  return Array.from({ length: count }, (_, bar) => levels[levels.length - count + bar] ?? 0);
}

function strokesOf(bars: number[], { width, height }: LayoutRectangle): string[] {
  return bars.map((level, bar) => {
    const length = Math.max(0.1, (level / 100) * (height - BAR_WIDTH));
    const x = ((bar + 0.5) * width) / bars.length;
    return `M${x.toFixed(1)} ${((height - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
  });
}

/** Fills the room it is given, with as many bars as fit. */
export function Waveform({
  waveform,
  progress = 1,
  color = colors.graphite,
  isLive,
}: WaveformProps): ReactNode {
  const [box, setBox] = useState<LayoutRectangle>({ x: 0, y: 0, width: 0, height: 0 });
  const count = Math.floor(box.width / BAR_PITCH);
  const strokes = strokesOf((isLive ? latest : resample)(waveform, count), box);
  const played = Math.round(progress * count);
  const pen = { stroke: color, strokeWidth: BAR_WIDTH, strokeLinecap: 'round' } as const;
  return (
    <View aria-hidden onLayout={(event) => setBox(event.nativeEvent.layout)} style={styles.box}>
      <Svg width={box.width} height={box.height} style={StyleSheet.absoluteFill}>
        <Path {...pen} d={strokes.slice(0, played).join('')} />
        <Path {...pen} d={strokes.slice(played).join('')} opacity={UNPLAYED_OPACITY} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, alignSelf: 'stretch', minHeight: 28, pointerEvents: 'none' },
});
