import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { FailureState, Spinner } from '@/components/kit';
import type { ListState, ShelfList } from '@/services/shelf/shelfList';
import { sizes, spacing } from '@/theme';

import { TILE_GAP } from './Tile';

const NARROWEST_TILE = 108;
const EDGE = spacing.gutter - TILE_GAP / 2;

interface TileGridProps<Item> extends Pick<FlashListProps<Item>, 'renderItem' | 'getItemType'> {
  items: Item[];
  list: ListState;
  source: ShelfList;
  header?: ReactNode;
  empty: ReactElement;
  /** Room to leave free under the last row. */
  clearance: number;
}

function useColumns(): number {
  const { width } = useWindowDimensions();
  return Math.max(2, Math.floor((Math.min(width, sizes.column) - 2 * EDGE) / NARROWEST_TILE));
}

/** A recycled grid: only the rows near the screen exist. */
export function TileGrid<Item extends { id: string }>({
  items,
  list: { isComplete, error },
  source,
  header,
  empty,
  clearance,
  ...tiles
}: TileGridProps<Item>): ReactNode {
  const numColumns = useColumns();
  const isFocused = useIsFocused();
  const grid = useRef<FlashListRef<Item>>(null);
  const offset = useRef(0);
  // A browser gives a screen behind another no size, and rows of no height would all fit in view.
  if (Platform.OS === 'web' && !isFocused) return null;

  const unfinished = error ? (
    <FailureState error={error} onRetry={() => void source.retry()} />
  ) : (
    <Spinner />
  );
  return (
    <FlashList
      {...tiles}
      ref={grid}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      onLoad={() => grid.current?.scrollToOffset({ offset: offset.current, animated: false })}
      data={items}
      numColumns={numColumns}
      keyExtractor={({ id }) => id}
      onEndReached={() => void source.loadMore()}
      onEndReachedThreshold={2}
      // It would hold the first row in place, and so push new memories out of sight above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: EDGE, paddingBottom: clearance }}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={isComplete ? (items.length === 0 ? empty : null) : unfinished}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.lg,
    paddingHorizontal: TILE_GAP / 2,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
