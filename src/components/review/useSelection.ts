import { useCallback, useState } from 'react';

import { haptics } from '@/platform/haptics';
import type { OpenedMemory } from '@/services/memories';

export interface Selection {
  /** Each memory as it was when selected: a later arrival or edit is never part of it. */
  selected: ReadonlyMap<string, OpenedMemory>;
  toggle(memory: OpenedMemory): void;
  replace(memories: OpenedMemory[]): void;
}

export function useSelection(): Selection {
  const [selected, setSelected] = useState<Selection['selected']>(new Map());

  const toggle = useCallback((memory: OpenedMemory) => {
    haptics.select();
    setSelected((before) => {
      const after = new Map(before);
      if (!after.delete(memory.id)) after.set(memory.id, memory);
      return after;
    });
  }, []);

  const replace = (memories: OpenedMemory[]): void =>
    setSelected(new Map(memories.map((memory) => [memory.id, memory])));

  return { selected, toggle, replace };
}
