/// <reference path="./fs-native-extensions.d.ts" />
import { open } from 'node:fs/promises';

import { tryLock, unlock, waitForLock } from 'fs-native-extensions';

/** The kernel holds the lock, so it ends with the process, however that ends. */
export interface FileLock {
  tryTake(): boolean;
  take(): Promise<void>;
  release(): void;
  /** Releases it too. */
  close(): Promise<void>;
}

export async function openFileLock(path: string): Promise<FileLock> {
  const file = await open(path, 'a');
  return {
    tryTake: () => tryLock(file.fd),
    take: async () => {
      if (!tryLock(file.fd)) await waitForLock(file.fd);
    },
    release: () => unlock(file.fd),
    close: () => file.close(),
  };
}
