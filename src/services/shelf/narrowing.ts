import type { MemoryKind } from '@/domain/model';

import type { OpenedMemory } from '../memories';

export interface Narrowing {
  authorId?: string;
  kind?: MemoryKind;
}

export function narrow(memories: OpenedMemory[], { authorId, kind }: Narrowing): OpenedMemory[] {
  if (!authorId && !kind) return memories;
  return memories.filter(
    (memory) => (!authorId || memory.author.id === authorId) && (!kind || memory.kind === kind),
  );
}
