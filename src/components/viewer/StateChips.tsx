import type { ReactNode } from 'react';

import { badgeOf, BADGES, msUntilFade } from '@/components/grid/memoryWords';
import { Chip } from '@/components/kit';
import type { OpenedMemory } from '@/services/memories';
import { useNow } from '@/state/hooks';
import { useFormat, useT } from '@/state/locale';

export function ReviewChip({ memory }: { memory: OpenedMemory }): ReactNode {
  const t = useT();
  const state = badgeOf(memory);
  return <Chip {...BADGES[state]} label={t(`memory.state.${state}`)} />;
}

/** The time left, while that matters: until someone decides. */
export function FadeChip({ memory }: { memory: OpenedMemory }): ReactNode {
  const t = useT();
  const format = useFormat();
  const ms = msUntilFade(memory, useNow());
  if (memory.review !== 'pending' || ms === null) return null;
  const label = t('memory.fades', { when: format.timeUntil(ms) });
  return <Chip tone="warning" icon="hourglass-outline" label={label} />;
}
