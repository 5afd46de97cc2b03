import * as nodeCrypto from 'node:crypto';

import { argon2id, hash } from 'argon2';

import { opensslEngine } from '@/crypto/opensslEngine';

import { MemoryDevice } from './memoryDevice';

/** The phone's cipher code, on Node's OpenSSL. */
export const nodeCipher = opensslEngine(nodeCrypto, async (password, salt, cost) => {
  const key = await hash(Buffer.from(password), {
    type: argon2id,
    raw: true,
    salt: Buffer.from(salt),
    memoryCost: cost.memoryKib,
    timeCost: cost.passes,
    parallelism: cost.lanes,
  });
  return new Uint8Array(key);
});

export class NodeDevice extends MemoryDevice {
  constructor(serverUrl: string) {
    super(serverUrl, nodeCipher, fetch);
  }
}
