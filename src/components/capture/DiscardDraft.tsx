import type { ReactNode } from 'react';

import { confirm, IconButton, showFailure } from '@/components/kit';
import { useT } from '@/state/locale';

export function DiscardDraft({ onDiscard }: { onDiscard(): Promise<void> }): ReactNode {
  const t = useT();

  async function ask(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('capture.draft.discardTitle'),
      message: t('capture.draft.discardMessage'),
      confirmLabel: t('common.discard'),
      isDanger: true,
    });
    if (isConfirmed) await onDiscard().catch(showFailure);
  }

  return <IconButton icon="trash-outline" label={t('capture.draft.discard')} onPress={() => void ask()} />;
}
