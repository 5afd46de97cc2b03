import { type DBSchema, type IDBPDatabase, openDB } from 'idb';

import type { Bytes } from '@/crypto/engine';

export interface SealedSecret {
  key: CryptoKey;
  iv: Bytes;
  ciphertext: ArrayBuffer;
}

interface Stores extends DBSchema {
  files: { key: string; value: Bytes | Blob };
  secrets: { key: string; value: SealedSecret };
}

let opening: Promise<IDBPDatabase<Stores>> | undefined;

export function database(): Promise<IDBPDatabase<Stores>> {
  return (opening ??= openDB<Stores>('time-capsule', 1, {
    upgrade(created) {
      created.createObjectStore('files');
      created.createObjectStore('secrets');
      // Asks the browser not to evict unsent memories when the disk runs low. Signing in gets here
      // first, so this is the page and not a worker, which may not ask.
      void navigator.storage.persist();
    },
    // Safari drops the connection of a tab that has been in the background.
    terminated: () => (opening = undefined),
  }));
}
