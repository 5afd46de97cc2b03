import { type ReactNode, useState } from 'react';

import { Button, Text } from '@/components/kit';
import { useBackButton } from '@/platform/backButton';
import type { Move } from '@/services/review/moves';
import { keepOne, type Twins } from '@/services/review/twins';
import { useT } from '@/state/locale';

import { ReviewFrame, type ReviewViewProps } from './ReviewFrame';
import { TwinsList } from './TwinsList';

interface TwinsViewProps extends ReviewViewProps {
  tools: ReactNode;
  onDecide(moves: Move[]): void;
  onClose(): void;
}

/** Identical photos, a group at a time or all at once. */
export function TwinsView({ onDecide, onClose, ...view }: TwinsViewProps): ReactNode {
  const t = useT();
  useBackButton(onClose);
  const [choices, setChoices] = useState<Record<string, string>>({});
  // "Keep one of each" covers the copies that were here on arrival, never one that came since.
  const [known] = useState(
    () => new Map(view.lists.twins.flatMap(({ copies }) => copies.map((c) => [c.id, c.revision]))),
  );
  const groups = view.lists.twins
    .map(({ id, copies }) => ({ id, copies: copies.filter((c) => known.get(c.id) === c.revision) }))
    .filter(({ copies }) => copies.length > 1);

  const keeperOf = ({ id, copies }: Twins): string | undefined =>
    (copies.find((copy) => copy.id === choices[id]) ?? copies[0])?.id;

  function keep(chosen: Twins[]): void {
    onDecide(chosen.flatMap((twins) => keepOne(twins, keeperOf(twins))));
    if (chosen.length === groups.length) onClose();
  }

  return (
    <ReviewFrame
      {...view}
      isGrid
      hasSealBar={false}
      onBack={onClose}
      footer={
        <Button
          label={t(groups.length > 0 ? 'review.twins.keepEach' : 'common.done')}
          onPress={() => keep(groups)}
        />
      }
    >
      <TwinsList
        groups={groups}
        keeperOf={keeperOf}
        onChoose={({ id }, memoryId) => setChoices({ ...choices, [id]: memoryId })}
        onKeep={(twins) => keep([twins])}
        header={
          <>
            <Text variant="cardTitle" role="heading" aria-level={2}>
              {t('review.twins.title')}
            </Text>
            <Text tone="secondary">{t('review.twins.hint')}</Text>
          </>
        }
      />
    </ReviewFrame>
  );
}
