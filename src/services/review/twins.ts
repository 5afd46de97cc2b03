import type { OpenedMemory } from '../memories';
import type { Move } from './moves';

/** Identical photos, none of them left out and at least one pending. */
export interface Twins {
  /** Their content hash. */
  id: string;
  /** An approved one first, then in the order in which they were added. */
  copies: OpenedMemory[];
}

export function contentHashOf({ details }: OpenedMemory): string | undefined {
  return details?.content.kind === 'photo' ? details.content.contentHash : undefined;
}

/** Only this device can tell: the hashes are inside the encrypted details. */
export function groupTwins(pending: OpenedMemory[], approved: OpenedMemory[]): Twins[] {
  const groups = new Map<string, OpenedMemory[]>();
  for (const memory of pending) {
    const hash = contentHashOf(memory);
    if (hash && !groups.get(hash)?.push(memory)) groups.set(hash, [memory]);
  }
  for (const memory of approved) {
    // Nobody else sees a surprise before the opening, so it is no reason to drop their copy.
    if (!memory.isSurprise) groups.get(contentHashOf(memory) ?? '')?.unshift(memory);
  }
  const twins: Twins[] = [];
  for (const [id, copies] of groups) if (copies.length > 1) twins.push({ id, copies });
  return twins;
}

/** Approves one copy and leaves out the rest, provided that the one can be kept. */
export function keepOne({ copies }: Twins, keptId = copies[0]?.id): Move[] {
  return copies.map((seen) =>
    seen.id === keptId ? { seen, to: 'approved' } : { seen, to: 'left_out', needs: keptId },
  );
}
