import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { avatarColors, colors, radii, shadows } from '@/theme';

import { GraphiteFill, surfaces } from './Button';
import { Icon } from './Icon';

const [, ROSE, , SKY] = avatarColors;

/** The app's mark: two prints under a seal. */
export function Mark(): ReactNode {
  return (
    <View aria-hidden style={styles.frame}>
      <View style={[styles.print, styles.behind]} />
      <View style={[styles.print, styles.inFront]} />
      <View style={[styles.seal, surfaces.graphite]}>
        <GraphiteFill />
        <Icon name="hourglass-outline" size={17} tone="onDark" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: 96, height: 78, alignSelf: 'center', alignItems: 'center' },
  print: {
    position: 'absolute',
    top: 4,
    width: 50,
    height: 60,
    borderRadius: 11,
    borderWidth: 4,
    borderColor: colors.white,
    boxShadow: shadows.control,
  },
  behind: { left: 8, backgroundColor: SKY, transform: [{ rotate: '-12deg' }] },
  inFront: { right: 8, backgroundColor: ROSE, transform: [{ rotate: '10deg' }] },
  seal: {
    position: 'absolute',
    bottom: 0,
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
