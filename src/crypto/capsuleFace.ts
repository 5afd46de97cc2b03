import { z } from 'zod';

import { decodeJson, encodeJson, fromBase64, toBase64 } from './encoding';
import type { Bytes } from './engine';
import { unwrap, wrap } from './wrap';

export function encryptTitle(faceKey: Bytes, capsuleId: string, title: string): string {
  return toBase64(wrap(faceKey, ['title', capsuleId], encodeJson(title)));
}

export function decryptTitle(faceKey: Bytes, capsuleId: string, encTitle: string): string {
  return decodeJson(unwrap(faceKey, ['title', capsuleId], fromBase64(encTitle)), z.string());
}

export function encryptCover(faceKey: Bytes, coverId: string, jpeg: Bytes): string {
  return toBase64(wrap(faceKey, ['cover', coverId], jpeg));
}

export function decryptCover(faceKey: Bytes, coverId: string, ciphertext: string): Bytes {
  return unwrap(faceKey, ['cover', coverId], fromBase64(ciphertext));
}
