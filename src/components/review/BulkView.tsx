import { type ReactNode, useState } from 'react';

import { IconButton } from '@/components/kit';
import { useKeys } from '@/components/viewer/useKeys';
import type { Conflict, Move } from '@/services/review/moves';
import { useT } from '@/state/locale';
import { useLastStep } from '@/state/reviewHooks';

import { BulkGrid, type Shown } from './BulkGrid';
import { ConflictSheet } from './ConflictSheet';
import { decideWithToast, undoWithToast } from './reportOutcome';
import type { ReviewViewProps } from './ReviewFrame';
import { TwinsView } from './TwinsView';

/** Many at once: the grid, or its identical photos. */
export function BulkView(view: ReviewViewProps): ReactNode {
  const { desk } = view;
  const t = useT();
  const lastStep = useLastStep(desk);
  const [shown, setShown] = useState<Shown>({ tab: 'pending', filter: {} });
  const [areTwinsOpen, setAreTwinsOpen] = useState(false);
  const [conflicts, setConflicts] = useState<Conflict[] | null>(null);

  const decide = (moves: Move[]): boolean => decideWithToast(desk, moves, setConflicts);
  const undo = (): void => undoWithToast(() => desk.undo(), setConflicts);
  useKeys({ z: undo });

  const tools = (
    <IconButton
      icon="arrow-undo-outline"
      label={t('review.undoLast')}
      isDisabled={!lastStep}
      onPress={undo}
    />
  );
  return (
    <>
      {areTwinsOpen ? (
        <TwinsView
          {...view}
          tools={tools}
          onDecide={decide}
          onClose={() => setAreTwinsOpen(false)}
        />
      ) : (
        <BulkGrid
          {...view}
          {...shown}
          tools={tools}
          onShow={setShown}
          onDecide={decide}
          onOpenTwins={() => setAreTwinsOpen(true)}
        />
      )}
      {conflicts && <ConflictSheet conflicts={conflicts} onClose={() => setConflicts(null)} />}
    </>
  );
}
