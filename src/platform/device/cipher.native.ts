import { argon2, createCipheriv, createDecipheriv, createHash } from 'react-native-quick-crypto';

import type { CipherEngine } from '@/crypto/engine';
import { type OpenSsl, opensslEngine } from '@/crypto/opensslEngine';

const argon2id: CipherEngine['argon2id'] = (message, nonce, { memoryKib, passes, lanes }) =>
  new Promise((resolve, reject) => {
    const options = {
      message,
      nonce,
      memory: memoryKib,
      passes,
      parallelism: lanes,
      tagLength: 32,
    };
    argon2('argon2id', options, (error, key) =>
      error ? reject(error) : resolve(new Uint8Array(key)),
    );
  });

// Its types name its own Buffer class where its code takes any Uint8Array.
const openssl = { createCipheriv, createDecipheriv, createHash } as unknown as OpenSsl;

export const cipher: CipherEngine = opensslEngine(openssl, argon2id);
