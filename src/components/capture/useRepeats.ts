import { useEffect, useMemo, useRef, useState } from 'react';

import { SECOND } from '@/domain/time';
import {
  addedPhotos,
  queuedPhotos,
  rememberedPhotos,
  repeatsAmong,
} from '@/services/drafts/repeats';
import type { StagedMemory } from '@/services/queue/staging';
import { getClient } from '@/state/client';

/** How long Add waits for the server's list on a bad connection, before it goes by what it knows. */
const PATIENCE_MS = 2 * SECOND;

interface Repeats {
  repeatIds: ReadonlySet<string>;
  /** The hashes of what was added before, once the look-up has answered or had its time. */
  addedHashes(): Promise<string[]>;
}

/** Which of these photos this person has already added to a capsule. */
export function useRepeats(capsuleId: string, photos: StagedMemory[]): Repeats {
  const client = getClient();
  const hasPhotos = photos.length > 0;
  const [known, setKnown] = useState({ capsuleId, hashes: [] as string[] });
  const lookUp = useRef(Promise.resolve<string[]>([]));

  useEffect(() => {
    if (!hasPhotos) return;
    let isCurrent = true;
    const learn = (hashes: string[]): string[] => {
      if (isCurrent) {
        lookUp.current = Promise.resolve(hashes);
        setKnown({ capsuleId, hashes });
      }
      return hashes;
    };
    const queued = queuedPhotos(client, capsuleId);
    const local = rememberedPhotos(client, capsuleId).then((hashes) => [...queued, ...hashes]);
    const served = addedPhotos(client, capsuleId).catch(() => local);
    const patience = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
    lookUp.current = Promise.race([served, patience.then(() => local)]);
    void lookUp.current.then(learn).then(() => served.then(learn));
    return () => {
      isCurrent = false;
    };
  }, [client, capsuleId, hasPhotos]);

  const repeatIds = useMemo(
    () => repeatsAmong(photos, known.capsuleId === capsuleId ? known.hashes : []),
    [photos, known, capsuleId],
  );
  return {
    repeatIds,
    addedHashes: () => lookUp.current,
  };
}
