import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import type { Bytes } from './engine';

export const ID_BYTES = 16;

export function idFromBytes(bytes: Bytes): string {
  return bytesToHex(bytes).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

export function idToBytes(id: string): Bytes {
  return hexToBytes(id.replaceAll('-', ''));
}

/** A version 4 UUID. Ids are made on the device, so that a request can be repeated safely. */
export function newId(): string {
  return crypto.randomUUID();
}
