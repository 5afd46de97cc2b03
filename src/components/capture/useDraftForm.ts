import { zodResolver } from '@hookform/resolvers/zod';
import { useLayoutEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { MemoryKind } from '@/domain/model';
import { type Draft, sendableDraft } from '@/services/drafts/draft';
import { isSameDraft, type SavedDraft } from '@/services/drafts/savedDraft';

import { useFromDrafts } from './useDrafts';

export type DraftForm = UseFormReturn<Draft>;

/**
 * A form that shows a saved draft and writes each change back to it. `start` is what it shows
 * while there is no draft; it must stay the same object between renders.
 */
export function useDraftForm(kind: MemoryKind, saved: SavedDraft, start: Draft): DraftForm {
  const generation = useFromDrafts(() => saved.state.generation);
  const form = useForm<Draft>({
    defaultValues: saved.value ?? start,
    resolver: zodResolver(sendableDraft(kind)),
    mode: 'onChange',
  });

  useLayoutEffect(() => {
    form.reset(saved.value ?? start);
    return form.subscribe({
      formState: { values: true },
      callback({ values }) {
        // Between being replaced and being drawn again, the form still holds the old draft.
        if (saved.state.generation !== generation) return;
        saved.update(isSameDraft(values, start) ? null : values);
      },
    });
  }, [form, saved, start, generation]);

  return form;
}
