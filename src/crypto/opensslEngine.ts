import { hchacha } from '@noble/ciphers/chacha.js';
import { u32, u8 } from '@noble/ciphers/utils.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

import type { Bytes, CipherEngine } from './engine';
import { TAG_BYTES } from './streamFormat';

interface AeadStep {
  update(data: Uint8Array): Uint8Array;
  final(): Uint8Array;
}

type CreateAead<Step> = (
  algorithm: 'chacha20-poly1305',
  key: Bytes,
  nonce: Bytes,
  options: { authTagLength: number },
) => AeadStep & Step;

/** What `node:crypto` and react-native-quick-crypto have in common. */
export interface OpenSsl {
  createCipheriv: CreateAead<{ getAuthTag(): Uint8Array }>;
  createDecipheriv: CreateAead<{ setAuthTag(tag: Bytes): unknown }>;
  createHash(algorithm: 'sha256'): { update(data: Bytes): { digest(): Uint8Array } };
}

const CHACHA_CONSTANT = u32(utf8ToBytes('expand 32-byte k'));

/** XChaCha20 is ChaCha20, which OpenSSL has, under a subkey made from the nonce's first 16 bytes. */
function aeadArguments(key: Bytes, nonce: Bytes): Parameters<CreateAead<unknown>> {
  const subkey = new Uint32Array(8);
  hchacha(CHACHA_CONSTANT, u32(key.slice()), u32(nonce.slice(0, 16)), subkey);
  const shortNonce = new Uint8Array(12);
  shortNonce.set(nonce.subarray(16), 4);
  return ['chacha20-poly1305', u8(subkey), shortNonce, { authTagLength: TAG_BYTES }];
}

/** A plain view, because a Buffer's `slice` shares memory where callers expect a copy. */
function plainBytes({ buffer, byteOffset, length }: Uint8Array): Bytes {
  return new Uint8Array(buffer as ArrayBuffer, byteOffset, length);
}

export function opensslEngine(openssl: OpenSsl, argon2id: CipherEngine['argon2id']): CipherEngine {
  return {
    argon2id,
    sha256: async (data) => plainBytes(openssl.createHash('sha256').update(data).digest()),

    async encrypt(key, nonce, plaintext) {
      const cipher = openssl.createCipheriv(...aeadArguments(key, nonce));
      const ciphertext = cipher.update(plaintext);
      cipher.final();
      return [ciphertext, cipher.getAuthTag()].map(plainBytes);
    },

    async decrypt(key, nonce, ciphertext) {
      if (ciphertext.length < TAG_BYTES) throw new Error('The tag is missing');
      const decipher = openssl.createDecipheriv(...aeadArguments(key, nonce));
      decipher.setAuthTag(ciphertext.slice(-TAG_BYTES));
      const plaintext = decipher.update(ciphertext.subarray(0, -TAG_BYTES));
      decipher.final();
      return plainBytes(plaintext);
    },
  };
}
