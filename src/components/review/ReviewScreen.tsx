import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { whyNotReview } from '@/domain/rules/memory';
import type { OpenedCapsule } from '@/services/capsules';
import { ReviewDeck } from '@/services/review/reviewDeck';
import { countOf, useReviewLists } from '@/state/reviewHooks';
import { useDesk } from '@/state/shelfHooks';

import { BulkView } from './BulkView';
import { CapsuleGate } from './CapsuleGate';
import { DeckView } from './DeckView';
import { useSeal } from './useSeal';

function Review({ capsule, isGrid }: { capsule: OpenedCapsule; isGrid: boolean }): ReactNode {
  const desk = useDesk(capsule);
  const [deck] = useState(() => new ReviewDeck(desk));
  const lists = useReviewLists(desk.shelf);
  const view = {
    capsule,
    desk,
    lists,
    pendingCount: countOf(capsule, lists, 'pending'),
    seal: useSeal(desk),
    onSwitch: () => router.setParams({ view: isGrid ? undefined : 'grid' }),
  };
  return isGrid ? <BulkView {...view} /> : <DeckView {...view} deck={deck} />;
}

export function ReviewScreen(): ReactNode {
  const { view } = useLocalSearchParams<{ view?: string }>();
  return (
    <CapsuleGate whyNot={whyNotReview}>
      {(capsule) => <Review capsule={capsule} isGrid={view === 'grid'} />}
    </CapsuleGate>
  );
}
