import { useEffect, useSyncExternalStore } from 'react';

import type { OpenedCapsule } from '@/services/capsules';
import type { OpenedMemory } from '@/services/memories';
import { ReviewDesk } from '@/services/review/reviewDesk';
import { MemoryShelf } from '@/services/shelf/memoryShelf';
import type { ListName } from '@/services/shelf/order';
import type { ListState } from '@/services/shelf/shelfList';

import { getClient } from './client';

/** A shelf that nobody holds is empty, so these can stay. */
const desks = new Map<string, ReviewDesk>();

/** A new role or state gets a new shelf, so nothing read under the old one is ever drawn. */
function deskFor({ id, membershipId, role, state }: OpenedCapsule): ReviewDesk {
  const key = `${membershipId}/${role}/${state}`;
  const desk = desks.get(key) ?? new ReviewDesk(new MemoryShelf(getClient(), id));
  desks.set(key, desk);
  return desk;
}

/** The grid, the Viewer and Review share one shelf of memories, and one Undo. */
export function useDesk(capsule: OpenedCapsule): ReviewDesk {
  const desk = deskFor(capsule);
  useEffect(() => desk.shelf.hold(), [desk]);
  useEffect(() => desk.shelf.followOpening(capsule.opensAt), [desk, capsule.opensAt]);
  return desk;
}

/** Follows a list without asking for any of it. */
export function useListState(shelf: MemoryShelf, name: ListName): ListState {
  return useSyncExternalStore(shelf.subscribe, () => shelf.lists[name].state);
}

export function useMemoryList(shelf: MemoryShelf, name: ListName): ListState {
  const state = useListState(shelf, name);
  useEffect(() => void shelf.lists[name].start(), [shelf, name]);
  return state;
}

/** Undefined while it is being read, and null if it is gone or hidden. */
export function useShelfMemory(
  shelf: MemoryShelf,
  id: string,
): { memory: OpenedMemory | null | undefined; error: unknown } {
  const memory = useSyncExternalStore(
    shelf.subscribe,
    () => shelf.find(id) ?? (shelf.knows(id) ? null : undefined),
  );
  const error = useSyncExternalStore(shelf.subscribe, () => shelf.refreshError);
  useEffect(() => {
    if (!shelf.knows(id)) shelf.refresh([id]);
  }, [shelf, id]);
  return { memory, error };
}
