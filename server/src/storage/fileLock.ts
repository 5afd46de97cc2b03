/// <reference path="./fs-native-extensions.d.ts" />
import { open } from 'node:fs/promises';
import { dirname } from 'node:path';

import { tryLock } from 'fs-native-extensions';

import { OperatorError } from '../operatorError';

export class AlreadyLocked extends OperatorError {}

/** The kernel holds this lock, so it ends with the process, however that ends. */
export async function lockFile(path: string): Promise<() => Promise<void>> {
  const file = await open(path, 'a');
  if (tryLock(file.fd)) return () => file.close();
  await file.close();
  throw new AlreadyLocked(`${dirname(path)} is in use by another process.`);
}
