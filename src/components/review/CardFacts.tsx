import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, Button, IconButton, Text } from '@/components/kit';
import { DetailsSheet } from '@/components/viewer/DetailsSheet';
import type { OpenedMemory } from '@/services/memories';
import type { Twins } from '@/services/review/twins';
import { useFormat, useT } from '@/state/locale';
import { colors, radii, spacing } from '@/theme';

const NAMES_SHOWN = 2;

interface CardFactsProps {
  memory: OpenedMemory;
  twins?: Twins;
  mayKeepOne: boolean;
  onKeepOne(): void;
}

function useTwinsLine({ id }: OpenedMemory, twins: Twins | undefined): string | null {
  const t = useT();
  const format = useFormat();
  if (!twins) return null;
  const others = twins.copies.filter((copy) => copy.id !== id);
  const kept = others.find(({ review }) => review === 'approved');
  if (kept) return t('review.twins.alreadyApproved', { name: format.personName(kept.author) });
  if (others.length > NAMES_SHOWN) return t('review.twins.copies', { count: twins.copies.length });
  const names = new Set(others.map(({ author }) => format.personName(author)));
  return t('review.twins.alsoFrom', { names: format.list([...names]) });
}

/** Under the memory: who added it, when and where it was, and what they wrote. */
export function CardFacts({ memory, twins, mayKeepOne, onKeepOne }: CardFactsProps): ReactNode {
  const t = useT();
  const format = useFormat();
  const [areDetailsOpen, setAreDetailsOpen] = useState(false);
  const twinsLine = useTwinsLine(memory, twins);
  const { author, details } = memory;
  const where = details ? [format.calendarDay(details.takenDay), details.placeName] : [];
  return (
    <View style={styles.facts}>
      <View style={[styles.row, styles.inset]}>
        <Avatar person={author} size={36} />
        <View style={styles.lines}>
          <Text variant="label" numberOfLines={1}>
            {format.personName(author)}
          </Text>
          <Text variant="caption" tone="secondary" numberOfLines={2}>
            {where.filter(Boolean).join(' · ')}
          </Text>
        </View>
        <IconButton
          icon="information"
          label={t('memory.details')}
          onPress={() => setAreDetailsOpen(true)}
        />
      </View>
      {details?.caption ? (
        <Text numberOfLines={3} style={[styles.inset, styles.caption]}>
          {details.caption}
        </Text>
      ) : null}
      {twinsLine && (
        <View style={[styles.row, styles.twins]}>
          <Text variant="smallLabel" tone="info" numberOfLines={3} style={styles.lines}>
            {twinsLine}
          </Text>
          <Button
            variant="soft"
            isCompact
            label={t('review.twins.keepOne')}
            isDisabled={!mayKeepOne}
            onPress={onKeepOne}
          />
        </View>
      )}
      {areDetailsOpen && (
        <DetailsSheet memory={memory} isCollecting onClose={() => setAreDetailsOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.sm, paddingTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm + 2 },
  inset: { paddingLeft: spacing.sm, paddingRight: spacing.xs },
  lines: { flex: 1 },
  caption: { paddingBottom: spacing.xs },
  twins: {
    padding: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.infoWash,
  },
});
