import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/kit';
import type { TappableProps } from '@/components/kit/Tappable';
import type { MemoryContent } from '@/domain/details';
import { colors, radii } from '@/theme';

import { MemoryThumbnail } from './MemoryThumbnail';
import type { TileLook } from './tileFacts';
import { TileMarks } from './TileMarks';

export const TILE_GAP = 4;

interface TileProps extends Pick<
  TappableProps,
  'onPress' | 'onLongPress' | 'role' | 'aria-checked'
> {
  memoryId: string;
  content: MemoryContent | null;
  look: TileLook;
  isChosen?: boolean;
  /** A control of its own, over the tile. */
  children?: ReactNode;
}

/** A square as wide as its parent. */
export function Tile({
  memoryId,
  content,
  look: { label, progress, ...facts },
  isChosen,
  children,
  ...press
}: TileProps): ReactNode {
  return (
    <View style={styles.cell}>
      <Tappable {...press} aria-label={label} testID="memory-tile" style={styles.tile}>
        <MemoryThumbnail memoryId={memoryId} content={content} />
        <TileMarks {...facts} />
        {progress !== undefined && (
          <View style={[styles.progress, { width: `${Math.round(progress * 100)}%` }]} />
        )}
        {isChosen && <View style={styles.ring} />}
      </Tappable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { width: '100%', aspectRatio: 1, padding: TILE_GAP / 2 },
  tile: { flex: 1, overflow: 'hidden', borderRadius: radii.tile },
  progress: { position: 'absolute', left: 0, bottom: 0, height: 3, backgroundColor: colors.onDark },
  ring: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.tile,
    borderWidth: 3,
    borderColor: colors.graphite,
    boxShadow: `inset 0 0 0 2px ${colors.white}`,
    pointerEvents: 'none',
  },
});
