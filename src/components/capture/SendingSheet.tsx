import type { ReactNode } from 'react';

import { Button, Sheet } from '@/components/kit';
import type { Person } from '@/domain/model';
import { useT } from '@/state/locale';

import { RepeatAnswers, RepeatedPhotos } from './RepeatQuestion';
import { SurprisePreview } from './SurprisePreview';
import type { SendingFlow } from './useSending';

interface Props {
  flow: SendingFlow;
  people: readonly Person[];
}

/** One sheet for both questions, since iOS cannot present a second while the first is leaving. */
export function SendingSheet({ flow, people }: Props): ReactNode {
  const t = useT();
  const { question } = flow;
  if (!question) return null;

  if (question.about === 'repeats') {
    return (
      <Sheet
        title={t('capture.repeat.title', { count: question.repeatIds.length })}
        onClose={flow.dismiss}
        footer={<RepeatAnswers onAnswer={flow.answerRepeats} />}
      >
        <RepeatedPhotos memoryIds={question.repeatIds} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('capture.surprise.title')}
      onClose={flow.dismiss}
      footer={
        <Button
          icon="checkmark"
          label={t('capture.surprise.approveAndAdd')}
          onPress={flow.approveSurprise}
        />
      }
    >
      <SurprisePreview memories={question.sending.memories} people={people} />
    </Sheet>
  );
}
