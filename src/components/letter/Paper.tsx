import { memo, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import { ART_WIDTH, type Ornament } from './art/shapes';
import type { Stationery } from './stationery';

const Band = memo(function Band({ ornament }: { ornament: Ornament }): ReactNode {
  return (
    <View aria-hidden style={[styles.band, { aspectRatio: ART_WIDTH / ornament.height }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${ART_WIDTH} ${ornament.height}`}
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        {ornament.drawing}
      </Svg>
    </View>
  );
});

interface Props {
  stationery: Stationery;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/**
 * A sheet of stationery of any length. Only its two ends are drawings, because Android paints a
 * drawing into one bitmap, and a long letter's would be too large.
 */
export function Paper({ stationery, style, children }: Props): ReactNode {
  return (
    <View style={[styles.sheet, { backgroundColor: stationery.paper }, style]}>
      <Band ornament={stationery.art.head} />
      {children}
      <Band ornament={stationery.art.foot} />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { overflow: 'hidden', justifyContent: 'space-between' },
  band: { width: '100%', pointerEvents: 'none' },
});
