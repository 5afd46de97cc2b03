import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tile } from '@/components/grid/Tile';
import { lookOfMemory } from '@/components/grid/tileFacts';
import { Button, Text } from '@/components/kit';
import type { Twins } from '@/services/review/twins';
import { useNow } from '@/state/hooks';
import { useT } from '@/state/locale';
import { colors, radii, shadows, spacing } from '@/theme';

import { useReadiness } from './useReadiness';

interface TwinsListProps {
  groups: Twins[];
  header: ReactNode;
  keeperOf(twins: Twins): string | undefined;
  onChoose(twins: Twins, memoryId: string): void;
  onKeep(twins: Twins): void;
}

/** Each copy is drawn from its own file, since a hash is only its author's word. */
export function TwinsList({
  groups,
  header,
  keeperOf,
  onChoose,
  onKeep,
}: TwinsListProps): ReactNode {
  const t = useT();
  const now = useNow();
  // The next group slides under the finger when one is settled.
  const isReady = useReadiness(groups.length);

  function renderGroup({ item: twins }: { item: Twins }): ReactNode {
    const keeperId = keeperOf(twins);
    const caption = twins.copies.find(({ id }) => id === keeperId)?.details?.caption;
    const title = t('review.twins.copies', { count: twins.copies.length });
    return (
      <View style={styles.group}>
        <View role="radiogroup" aria-label={title} style={styles.copies}>
          {twins.copies.map((copy) => (
            <View key={copy.id} style={styles.copy}>
              <Tile
                role="radio"
                aria-checked={copy.id === keeperId}
                isChosen={copy.id === keeperId}
                memoryId={copy.id}
                content={copy.details?.content ?? null}
                look={{ ...lookOfMemory(copy, now), countdown: undefined }}
                onPress={() => onChoose(twins, copy.id)}
              />
            </View>
          ))}
        </View>
        <View style={[styles.row, !isReady && styles.settling]}>
          <View style={styles.lines}>
            <Text variant="label">{title}</Text>
            {caption ? (
              <Text variant="caption" tone="secondary" numberOfLines={2}>
                {caption}
              </Text>
            ) : null}
          </View>
          <Button
            variant="soft"
            isCompact
            label={t('review.twins.keepOne')}
            onPress={() => isReady && onKeep(twins)}
          />
        </View>
      </View>
    );
  }

  return (
    <FlashList
      data={groups}
      keyExtractor={({ id }) => id}
      renderItem={(info) => <>{renderGroup(info)}</>}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter },
  header: { gap: spacing.sm, paddingVertical: spacing.md },
  group: {
    gap: spacing.xs,
    marginBottom: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.control,
    boxShadow: `${shadows.glassEdge}, ${shadows.control}`,
  },
  copies: { flexDirection: 'row', flexWrap: 'wrap' },
  copy: { width: '33.33%' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.sm },
  lines: { flex: 1 },
  settling: { pointerEvents: 'none' },
});
