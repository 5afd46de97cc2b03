import { useEffect, useMemo, useSyncExternalStore } from 'react';

import type { ReviewState } from '@/domain/model';
import type { OpenedCapsule } from '@/services/capsules';
import type { ReviewDesk, Step } from '@/services/review/reviewDesk';
import { groupTwins, type Twins } from '@/services/review/twins';
import type { MemoryShelf } from '@/services/shelf/memoryShelf';
import type { ListState } from '@/services/shelf/shelfList';

import { capsuleQueries } from './capsuleQueries';
import { getClient } from './client';
import { serverApi } from './serverApi';
import { useListState } from './shelfHooks';
import { store } from './store';

export interface ReviewLists extends Record<ReviewState, ListState> {
  twins: Twins[];
}

/**
 * Review shows its first card after one page, and reads the other details (no media) behind it:
 * identical photos and each person's count can be found only on the device.
 */
export function useReviewLists(shelf: MemoryShelf): ReviewLists {
  const pending = useListState(shelf, 'pending');
  const approved = useListState(shelf, 'approved');
  const leftOut = useListState(shelf, 'left_out');
  const states = { pending, approved, left_out: leftOut };
  const unread = (['pending', 'approved', 'left_out'] as const).find(
    (name) => !states[name].isComplete,
  );
  const isStuck = unread !== undefined && Boolean(states[unread].error);

  useEffect(() => {
    if (!unread || isStuck) return;
    const wanted = new AbortController();
    void shelf.lists[unread].loadAll(wanted.signal);
    return () => wanted.abort();
  }, [shelf, unread, isStuck]);

  const twins = useMemo(
    () => groupTwins(pending.memories, approved.memories),
    [pending.memories, approved.memories],
  );
  return { ...states, twins };
}

/** Exact and instant once the list is whole; until then the server's count. */
export function countOf(capsule: OpenedCapsule, lists: ReviewLists, review: ReviewState): number {
  const { memories, isComplete } = lists[review];
  return isComplete ? memories.length : Math.max(memories.length, capsule.counts.byReview[review]);
}

export function useLastStep(desk: ReviewDesk): Step | undefined {
  return useSyncExternalStore(desk.subscribe, () => desk.lastStep);
}

/** Every screen learns of it at once, without waiting for the server's event. */
export async function sealCapsule(id: string): Promise<void> {
  const sealed = await getClient().capsules.seal(id);
  await store.dispatch(capsuleQueries.util.upsertQueryData('capsule', id, sealed));
  store.dispatch(serverApi.util.invalidateTags(['Capsules']));
}
