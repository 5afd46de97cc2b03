import { Directory, File, Paths } from 'expo-file-system';

import type { Bytes } from '@/crypto/engine';
import type { FileStore } from '@/services/adapters';

import { appendToFile, blameFullDisk } from './writing.native';

/**
 * The library's move deletes its target first. So a write goes from PARTIAL to WHOLE to its name,
 * and a WHOLE file that a crash left behind is moved into place by the next read.
 */
const PARTIAL = '~partial';
const WHOLE = '~whole';
/** plugins/withoutBackup.js keeps this folder out of iOS backups. */
const ROOT = 'capsule-store';

/** Resolved each time, because iOS moves the app's folder with every update. */
export const storedFile = (path: string): File => new File(Paths.document, ROOT, path);
const storedFolder = (path: string): Directory => new Directory(Paths.document, ROOT, path);

function moveIntoPlace(path: string): void {
  const whole = storedFile(path + WHOLE);
  if (whole.exists) whole.moveSync(storedFile(path), { overwrite: true });
}

export const files: FileStore = {
  async write(path, bytes) {
    const partial = storedFile(path + PARTIAL);
    try {
      partial.create({ intermediates: true, overwrite: true });
      appendToFile(partial, bytes);
    } catch (cause) {
      const failure = blameFullDisk(cause, bytes.length);
      if (partial.exists) partial.delete();
      throw failure;
    }
    partial.moveSync(storedFile(path + WHOLE), { overwrite: true });
    moveIntoPlace(path);
  },

  async read(path) {
    moveIntoPlace(path);
    const file = storedFile(path);
    return file.exists ? (file.bytesSync() as Bytes) : null;
  },

  async list(folder) {
    const directory = storedFolder(folder);
    const names = directory.exists ? directory.list().map(({ name }) => name) : [];
    const written = names.filter((name) => !name.endsWith(PARTIAL));
    return [...new Set(written.map((name) => name.replace(WHOLE, '')))];
  },

  async remove(path) {
    const { isDirectory } = Paths.info(storedFolder(path).uri);
    const entries = isDirectory ? [storedFolder(path)] : [path + WHOLE, path].map(storedFile);
    for (const entry of entries) if (entry.exists) entry.delete();
  },
};
