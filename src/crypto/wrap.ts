import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { concatBytes, randomBytes } from '@noble/hashes/utils.js';

import { checkVersion, type Context, encodeContext, FORMAT_VERSION } from './context';
import type { Bytes } from './engine';
import { decrypting } from './errors';

const NONCE_BYTES = 24;

/** Encrypts something small so that it opens only with this key, in this context. */
export function wrap(key: Bytes, context: Context, plaintext: Bytes): Bytes {
  const nonce = randomBytes(NONCE_BYTES);
  const ciphertext = xchacha20poly1305(key, nonce, encodeContext(context)).encrypt(plaintext);
  return concatBytes(Uint8Array.of(FORMAT_VERSION), nonce, ciphertext);
}

export function unwrap(key: Bytes, context: Context, wrapped: Bytes): Bytes {
  checkVersion(wrapped[0]);
  const nonce = wrapped.subarray(1, 1 + NONCE_BYTES);
  const ciphertext = wrapped.subarray(1 + NONCE_BYTES);
  return decrypting(() =>
    xchacha20poly1305(key, nonce, encodeContext(context)).decrypt(ciphertext),
  );
}
