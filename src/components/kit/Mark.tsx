import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { avatarColors, colors, radii, shadows } from '@/theme';

import { surfaces } from './Button';
import { Icon } from './Icon';

/** The app's mark: a capsule, half hidden, with a seal over its seam. */
export function Mark(): ReactNode {
  return (
    <View aria-hidden style={styles.frame}>
      <View style={[styles.capsule, surfaces.soft]}>
        <View style={styles.hiddenHalf} />
      </View>
      <View style={styles.seal}>
        <Icon name="hourglass" size={14} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 76,
    height: 72,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  capsule: { width: 80, height: 40, borderRadius: radii.pill, transform: [{ rotate: '-40deg' }] },
  hiddenHalf: {
    width: 40,
    height: 40,
    borderTopLeftRadius: radii.control,
    borderBottomLeftRadius: radii.control,
    backgroundColor: colors.graphiteLight,
  },
  seal: {
    position: 'absolute',
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: avatarColors[1],
    boxShadow: shadows.control,
  },
});
