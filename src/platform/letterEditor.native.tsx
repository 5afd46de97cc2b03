import { File } from 'expo-file-system';
import { memo, type ReactNode } from 'react';

import type * as Adapter from './letterEditor';
import { EnrichedLetterInput } from './letterInput/EnrichedLetterInput';
import type { LetterInputProps } from './letterInput/types';

/** A letter takes no pictures, and the editor has already copied a pasted one to a plain file. */
function removeCopies(images: { uri: string }[]): void {
  for (const { uri } of images) if (uri.startsWith('file:')) new File(uri).delete();
}

const PhoneLetterInput = memo(function PhoneLetterInput(props: LetterInputProps): ReactNode {
  return (
    <EnrichedLetterInput
      {...props}
      onPasteImages={(event) => removeCopies(event.nativeEvent.images)}
    />
  );
});

export const fetchLetterEditor: typeof Adapter.fetchLetterEditor = async () => ({
  startLetterInput: () => PhoneLetterInput,
});
