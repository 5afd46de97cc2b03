import { useDeferredValue, useEffect, useMemo, useState } from 'react';

import type { OpenedMemory } from '@/services/memories';
import type { QueuedMemory } from '@/services/queue/queuedMemory';
import type { MemoryShelf } from '@/services/shelf/memoryShelf';
import type { ListState } from '@/services/shelf/shelfList';
import { useQueuedMemories } from '@/state/hooks';

export type GridEntry = OpenedMemory | QueuedMemory;

export function isQueued(entry: GridEntry): entry is QueuedMemory {
  return 'queuedAt' in entry;
}

/**
 * The queue's memories, then the uploaded ones. A delivered memory keeps its queued tile until the
 * shelf has read it back, and its id throughout, so the tile neither blinks nor doubles.
 */
export function useGridEntries(shelf: MemoryShelf, list: ListState): GridEntry[] {
  const queued = useQueuedMemories(shelf.capsuleId);
  // Fifty new tiles are drawn in slices, not in one long task.
  const drawn = useDeferredValue(queued);
  const [delivered, setDelivered] = useState<QueuedMemory[]>([]);

  useEffect(() => {
    // The store follows the queue a moment later, so it still has the entry.
    const keep = ({ memoryId }: { memoryId: string }): void =>
      setDelivered((earlier) => [
        ...earlier.filter(({ id }) => !shelf.knows(id)),
        ...queued.filter(({ id }) => id === memoryId),
      ]);
    shelf.client.queue.on('delivered', keep);
    return () => void shelf.client.queue.off('delivered', keep);
  }, [shelf, queued]);

  return useMemo(() => {
    const unsent = [...new Map([...delivered, ...drawn].map((entry) => [entry.id, entry])).values()]
      .filter(({ id }) => !(list.isLoaded && shelf.knows(id)))
      .sort((a, b) => b.queuedAt - a.queuedAt);
    return unsent.length > 0 ? [...unsent, ...list.memories] : list.memories;
  }, [shelf, list, drawn, delivered]);
}
