import { type ReactNode, useCallback } from 'react';
import { useController } from 'react-hook-form';

import { showToast } from '@/components/kit';
import type { Person } from '@/domain/model';
import type { DraftNotes } from '@/services/drafts/draft';
import type { StagedMemory } from '@/services/queue/staging';
import { useT } from '@/state/locale';

import { PhotoSheet } from './PhotoSheet';
import { PhotoStrip } from './PhotoStrip';
import type { DraftForm } from './useDraftForm';
import { useDrafts } from './useDrafts';

interface Props {
  form: DraftForm;
  photos: StagedMemory[];
  repeatIds: ReadonlySet<string>;
  people: readonly Person[];
  openId: string | undefined;
  onOpen(memoryId: string | undefined): void;
}

export function PhotoBatch({ form, photos, repeatIds, people, openId, onOpen }: Props): ReactNode {
  const t = useT();
  const drafts = useDrafts();
  const { control, getValues } = form;
  const { value: ownNotes, onChange } = useController({ control, name: 'ownNotes' }).field;
  const openPhoto = photos.find(({ memoryId }) => memoryId === openId);

  const show = useCallback((photo?: StagedMemory) => onOpen(photo?.memoryId), [onOpen]);
  const remove = useCallback(
    (photo: StagedMemory) => {
      const undo = drafts.removeSoon(photo);
      const action = { label: t('common.undo'), onPress: undo };
      showToast(t('capture.strip.removed'), { icon: 'trash-outline', action });
    },
    [drafts, t],
  );
  const setOwnNotes = useCallback(
    (memoryId: string, own: Partial<DraftNotes>) => {
      const { [memoryId]: _earlier, ...others } = getValues('ownNotes');
      onChange(Object.keys(own).length > 0 ? { ...others, [memoryId]: own } : others);
    },
    [getValues, onChange],
  );

  return (
    <>
      <PhotoStrip
        photos={photos}
        repeatIds={repeatIds}
        hasOwnNotes={(memoryId) => memoryId in ownNotes}
        onOpen={show}
        onRemove={remove}
      />
      {openPhoto && (
        <PhotoSheet
          photos={photos}
          photo={openPhoto}
          isRepeat={repeatIds.has(openPhoto.memoryId)}
          people={people}
          shared={getValues('notes')}
          own={ownNotes[openPhoto.memoryId]}
          onOwnChange={setOwnNotes}
          onShow={show}
          onRemove={remove}
        />
      )}
    </>
  );
}
