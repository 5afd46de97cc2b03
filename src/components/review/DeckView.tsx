import { useIsFocused } from 'expo-router';
import { type ReactNode, useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { EmptyState, FailureState, Spinner } from '@/components/kit';
import { useKeys } from '@/components/viewer/useKeys';
import { haptics } from '@/platform/haptics';
import type { OpenedMemory } from '@/services/memories';
import { type Move, movesTo, type Verdict } from '@/services/review/moves';
import type { ReviewDeck } from '@/services/review/reviewDeck';
import { contentHashOf, keepOne, type Twins } from '@/services/review/twins';
import { useFormat, useT } from '@/state/locale';
import { useLastStep } from '@/state/reviewHooks';
import { radii, shadows, spacing } from '@/theme';

import { DeckControls } from './DeckControls';
import { attempt } from './reportOutcome';
import { ReviewCard } from './ReviewCard';
import { ReviewFrame, type ReviewViewProps } from './ReviewFrame';
import { SealBar } from './SealBar';
import { useReadiness } from './useReadiness';

/** The card underneath is laid a moment later, so that the one on top is drawn first. */
const UNDERLAY_MS = 120;

/** One at a time. */
export function DeckView({ deck, ...view }: ReviewViewProps & { deck: ReviewDeck }): ReactNode {
  const { desk, lists, pendingCount, seal } = view;
  const t = useT();
  const format = useFormat();
  const isFocused = useIsFocused();
  const state = useSyncExternalStore(deck.subscribe, () => deck.state);
  const lastStep = useLastStep(desk);
  const { card, upcoming } = state;
  const isReady = useReadiness(card?.turn);
  const hasUnderlay = useReadiness(card?.turn, UNDERLAY_MS);
  const [visible, setVisible] = useState<string[]>([]);
  const mayApprove = !!card && !card.change && visible.includes(card.memory.id);
  const twinsOf = (memory: OpenedMemory): Twins | undefined =>
    lists.twins.find(({ id }) => id === contentHashOf(memory));
  const { isComplete, error } = lists.pending;

  const noteVisible = useCallback((id: string, isVisible: boolean) => {
    setVisible((ids) => {
      if (ids.includes(id) === isVisible) return ids;
      return isVisible ? [...ids.slice(-3), id] : ids.filter((other) => other !== id);
    });
  }, []);

  const spoken =
    card && t(`memory.from.${card.memory.kind}`, { name: format.personName(card.memory.author) });
  useEffect(() => {
    if (spoken) AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken, card?.turn]);

  function decide(movesFor: (seen: OpenedMemory) => Move[]): boolean {
    return !!card && isReady && attempt(() => deck.decide(card.turn, movesFor)) !== null;
  }

  function give(verdict: Verdict): boolean {
    if (verdict === 'approved' && !mayApprove) return false;
    const isTaken = decide((seen) => movesTo(verdict, [seen]));
    if (isTaken) (verdict === 'approved' ? haptics.success : haptics.tap)();
    return isTaken;
  }

  /** The copy that is already approved stays; otherwise the one on screen. */
  function keepOneCopy(): void {
    const twins = card && twinsOf(card.memory);
    const approved = twins?.copies.find(({ review }) => review === 'approved');
    if (twins && decide((seen) => keepOne(twins, (approved ?? seen).id))) haptics.success();
  }

  const skip = (): void => void (card && deck.skip(card.turn));
  const undo = (): void => void (attempt(() => deck.undo()) && haptics.tap());
  const acknowledge = (): void => void (card && isReady && deck.acknowledge(card.turn));
  const byKey = (verdict: Verdict) => (): void =>
    void (card?.change ? acknowledge() : give(verdict));
  useKeys({
    arrowright: byKey('approved'),
    a: byKey('approved'),
    arrowleft: byKey('left_out'),
    l: byKey('left_out'),
    s: skip,
    z: undo,
  });

  const retry = (): void => void desk.shelf.lists.pending.retry();
  const waiting = error ? <FailureState error={error} onRetry={retry} /> : <Spinner />;
  const finished = (
    <EmptyState
      icon="checkmark-done-outline"
      title={t('review.finished.title')}
      message={t('review.finished.message')}
    />
  );

  return (
    <ReviewFrame
      {...view}
      isGrid={false}
      hasSealBar={pendingCount > 0}
      footer={
        <DeckControls
          state={state}
          total={isComplete ? state.total : Math.max(state.total, pendingCount)}
          lastStep={lastStep}
          isReady={isReady}
          mayApprove={mayApprove}
          onVerdict={give}
          onSkip={skip}
          onUndo={undo}
          onAcknowledge={acknowledge}
          finale={pendingCount === 0 && <SealBar pendingCount={0} seal={seal} variant="graphite" />}
        />
      }
    >
      <View style={styles.table}>
        {!card && (isComplete && pendingCount === 0 ? finished : waiting)}
        {card && <View style={styles.shadow} />}
        {card &&
          [card.memory, ...upcoming.slice(0, hasUnderlay ? 1 : 0)].map((memory, depth) => (
            <ReviewCard
              key={`${memory.id}/${memory.revision}`}
              memory={memory}
              change={depth === 0 ? card.change : null}
              twins={twinsOf(memory)}
              isOnTop={depth === 0}
              isActive={depth === 0 && isFocused}
              isReady={isReady}
              mayApprove={mayApprove}
              onVisible={noteVisible}
              onVerdict={give}
              onKeepOne={keepOneCopy}
              onRetry={() => desk.shelf.refresh([memory.id])}
            />
          ))}
      </View>
    </ReviewFrame>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1, marginHorizontal: spacing.gutter, marginTop: spacing.md },
  shadow: { ...StyleSheet.absoluteFill, borderRadius: radii.panel, boxShadow: shadows.glass },
});
