import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { confirm, Notice } from '@/components/kit';
import type { Translate } from '@/i18n/translator';
import type { OpenedCapsule } from '@/services/capsules';
import type { SavedDraft } from '@/services/drafts/savedDraft';
import { useT } from '@/state/locale';

import type { DraftForm } from './useDraftForm';

/** Asked before a draft goes to other people than those it was begun for. */
export function confirmCapsule(t: Translate, { title }: OpenedCapsule): Promise<boolean> {
  return confirm({
    title: t('capture.draft.confirmTitle', { title: title ?? t('capture.untitled') }),
    message: t('capture.draft.confirmMessage'),
    confirmLabel: t('common.continue'),
  });
}

interface Props {
  form: DraftForm;
  saved: SavedDraft;
  hasContent: boolean;
  capsule: OpenedCapsule;
  capsules: readonly OpenedCapsule[];
  onSwitch(capsuleId: string): void;
}

/** Notes which capsule a draft is begun for, and speaks up when it comes back under another. */
export function DraftOrigin({
  form,
  saved,
  hasContent,
  capsule,
  capsules,
  onSwitch,
}: Props): ReactNode {
  const t = useT();
  const { control, getValues, setValue } = form;
  const originId = useWatch({ control, name: 'capsuleId' });

  useEffect(() => {
    const before = getValues('capsuleId');
    const after = hasContent ? (before ?? capsule.id) : null;
    if (after !== before) setValue('capsuleId', after);
  }, [saved, hasContent, capsule.id, getValues, setValue]);

  if (!hasContent || !originId || originId === capsule.id) return null;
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
