import { memo, type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';

import { gradients, washes } from '@/theme';

const WASHES = [
  { color: washes.cream, cx: 14, cy: 8, rx: 85, ry: 30 },
  { color: washes.pink, cx: 96, cy: 22, rx: 72, ry: 27 },
  { color: washes.lilac, cx: 8, cy: 52, rx: 80, ry: 28 },
  { color: washes.blue, cx: 98, cy: 72, rx: 78, ry: 27 },
  { color: washes.sage, cx: 12, cy: 97, rx: 75, ry: 23 },
];

export const Backdrop = memo(function Backdrop(): ReactNode {
  // In a browser all screens share one set of ids, and a hidden screen's gradients paint nothing.
  const id = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0.3" y2="1">
            {gradients.backdrop.map((color, index, all) => (
              <Stop key={color} offset={index / (all.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
          {WASHES.map(({ color }, index) => (
            <RadialGradient key={color} id={`${id}-${index}`}>
              <Stop offset={0} stopColor={color} stopOpacity={0.85} />
              <Stop offset={0.5} stopColor={color} stopOpacity={0.42} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        <Rect width={100} height={100} fill={`url(#${id})`} />
        {WASHES.map(({ color, ...shape }, index) => (
          <Ellipse key={color} {...shape} fill={`url(#${id}-${index})`} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
});
