import { memo, type ReactNode } from 'react';

import { Segmented } from '@/components/kit';
import { MEMORY_KINDS, type MemoryKind } from '@/domain/model';
import { useT } from '@/state/locale';

import { useFromDrafts } from './useDrafts';

export const KIND_ICONS = {
  photo: 'image',
  video: 'videocam',
  voice: 'mic',
  letter: 'mail',
} as const;

interface Props {
  kind: MemoryKind;
  onChange(kind: MemoryKind): void;
}

/** A tab whose draft holds something has its icon filled. */
export const KindTabs = memo(function KindTabs({ kind, onChange }: Props): ReactNode {
  const t = useT();
  const begun = useFromDrafts((drafts) =>
    MEMORY_KINDS.filter((each) => drafts.hasContent(each)).join(),
  );
  const options = MEMORY_KINDS.map((value) => ({
    value,
    label: t(`capture.kind.${value}`),
    icon: begun.includes(value) ? KIND_ICONS[value] : (`${KIND_ICONS[value]}-outline` as const),
  }));
  return (
    <Segmented label={t('capture.kindLabel')} options={options} value={kind} onChange={onChange} />
  );
});
