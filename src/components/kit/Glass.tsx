import { BlurView } from 'expo-blur';
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, shadows, spacing } from '@/theme';

interface GlassProps extends ViewProps {
  radius?: keyof typeof radii;
  /** Gives the panel its usual padding, and a gap between its children. */
  isPadded?: boolean;
  /**
   * Milkier and blurred, for glass that floats over photos or text. Over the backdrop, which is
   * soft already, a blur would hardly show and would triple the cost of a frame without a GPU.
   */
  isDense?: boolean;
}

export function Glass({
  radius = 'panel',
  isPadded,
  isDense,
  style,
  children,
  ...rest
}: GlassProps): ReactNode {
  const shape = { borderRadius: radii[radius] };
  const layer = [styles.layer, shape];
  return (
    <View {...rest} style={[styles.panel, shape, isPadded && styles.padded, style]}>
      {isLiquidGlassAvailable() ? (
        <GlassView colorScheme="light" style={layer} />
      ) : (
        <>
          {isDense && <BlurView intensity={60} style={layer} />}
          <View style={[layer, styles.edge, isDense && styles.dense]} />
        </>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { boxShadow: shadows.glass },
  padded: { padding: spacing.lg, gap: spacing.lg },
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  edge: { backgroundColor: colors.glass, boxShadow: shadows.glassEdge },
  dense: { backgroundColor: colors.controlDense },
});
