import { base64 } from '@scure/base';
import type { z } from 'zod';

import type { Bytes } from './engine';
import { decrypting } from './errors';

const encoder = new TextEncoder();
const decoder = new TextDecoder();

export function toBase64(bytes: Bytes): string {
  return base64.encode(bytes);
}

export function fromBase64(text: string): Bytes {
  return decrypting(() => base64.decode(text) as Bytes);
}

export function encodeJson(value: unknown): Bytes {
  return encoder.encode(JSON.stringify(value));
}

/** Another member wrote the plaintext, so it is checked like any other input. */
export function decodeJson<Value>(bytes: Bytes, schema: z.ZodType<Value>): Value {
  return decrypting(() => schema.parse(JSON.parse(decoder.decode(bytes))));
}
