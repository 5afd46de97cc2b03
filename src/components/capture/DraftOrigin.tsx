import type { ReactNode } from 'react';

import { confirm, Notice } from '@/components/kit';
import type { Translate } from '@/i18n/translator';
import type { OpenedCapsule } from '@/services/capsules';
import { useT } from '@/state/locale';

/** Asked before a draft goes to other people than those it was begun for. */
export function confirmCapsule(t: Translate, { title }: OpenedCapsule): Promise<boolean> {
  return confirm({
    title: t('capture.draft.confirmTitle', { title: title ?? t('capture.untitled') }),
    message: t('capture.draft.confirmMessage'),
    confirmLabel: t('common.continue'),
  });
}

interface Props {
  /** The capsule that the draft was begun for; null while it is empty. */
  originId: string | null;
  capsule: OpenedCapsule;
  capsules: readonly OpenedCapsule[];
  onSwitch(capsuleId: string): void;
}

/** Speaks up when a draft comes back under another capsule than it was begun for. */
export function DraftOrigin({ originId, capsule, capsules, onSwitch }: Props): ReactNode {
  const t = useT();
  if (!originId || originId === capsule.id) return null;
  const origin = capsules.find(({ id }) => id === originId);
  if (!origin) return <Notice tone="warning" message={t('capture.draft.closedCapsule')} />;
  return (
    <Notice
      tone="warning"
      message={t('capture.draft.otherCapsule', { title: origin.title ?? t('capture.untitled') })}
      action={{ label: t('capture.draft.switchBack'), onPress: () => onSwitch(origin.id) }}
    />
  );
}
