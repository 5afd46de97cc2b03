import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { expect, it } from 'vitest';

const { EDITS, editedSource } = createRequire(import.meta.url)('../../plugins/withoutRemoteImages');

it.each(['android', 'ios'])('takes the image download out of the %s editor', (platform) => {
  const edit = EDITS[platform];
  const source = readFileSync(`node_modules/react-native-enriched-html/${edit.file}`, 'utf8');
  const edited = editedSource(source, edit);

  expect(edited).toContain(edit.after);
  expect(edited).not.toContain(edit.before);
  expect(editedSource(edited, edit)).toBe(edited);
  expect(() => editedSource('rewritten upstream', edit)).toThrow(edit.file);
});
