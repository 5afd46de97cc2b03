import type { FileStore } from '@/services/adapters';
import { Problem } from '@/services/problems';

import { database } from './database.web';

const inside = (folder: string): IDBKeyRange => IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);

export const files: FileStore = {
  async write(path, bytes) {
    const transaction = (await database()).transaction('files', 'readwrite', {
      durability: 'strict',
    });
    // A view would be stored with the whole buffer behind it.
    const own = bytes.length === bytes.buffer.byteLength ? bytes : bytes.slice();
    try {
      await Promise.all([transaction.store.put(own, path), transaction.done]);
    } catch (error) {
      const cause = transaction.error ?? error;
      const isFull = cause instanceof DOMException && cause.name === 'QuotaExceededError';
      throw isFull ? new Problem('device_full', { cause }) : cause;
    }
  },

  async read(path) {
    return (await (await database()).get('files', path)) ?? null;
  },

  async list(folder) {
    const paths = await (await database()).getAllKeys('files', inside(folder));
    return [...new Set(paths.map((path) => path.slice(folder.length + 1).replace(/\/.*/, '')))];
  },

  async remove(path) {
    const { store, done } = (await database()).transaction('files', 'readwrite');
    await Promise.all([store.delete(path), store.delete(inside(path)), done]);
  },
};
