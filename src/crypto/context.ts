import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import type { Bytes } from './engine';
import { DecryptionError } from './errors';

export const FORMAT_VERSION = 1;
export const KEY_BYTES = 32;

/** What a key or ciphertext is for, then the ids that it belongs to. */
export type Context = readonly [purpose: string, ...ids: (string | number)[]];

export function encodeContext(context: Context): Bytes {
  return utf8ToBytes(['stc', FORMAT_VERSION, ...context].join('/'));
}

export function deriveKey(key: Bytes, context: Context, salt?: Bytes): Bytes {
  return hkdf(sha256, key, salt, encodeContext(context), KEY_BYTES);
}

export function randomKey(): Bytes {
  return randomBytes(KEY_BYTES);
}

export function checkVersion(version: number | undefined): void {
  if (version !== FORMAT_VERSION) throw new DecryptionError(`Unknown format version ${version}`);
}
