import { transfer } from 'comlink';

import type { Bytes, CipherEngine } from '@/crypto/engine';

import { createWorkerPool } from '../photo/workerPool.web';

const inWorker = createWorkerPool<Omit<CipherEngine, 'sha256'>>(
  Math.min(3, navigator.hardwareConcurrency),
  () => new Worker(new URL('./cipher.worker', window.location.href)),
);

/** Posting a view would copy the whole buffer behind it. */
function copyOf(bytes: Bytes): Bytes {
  const copy = bytes.slice();
  return transfer(copy, [copy.buffer]);
}

export const cipher: CipherEngine = {
  encrypt: (key, nonce, data) => inWorker((engine) => engine.encrypt(key, nonce, copyOf(data))),
  decrypt: (key, nonce, data) => inWorker((engine) => engine.decrypt(key, nonce, copyOf(data))),
  argon2id: (...input) => inWorker((engine) => engine.argon2id(...input)),
  sha256: async (data) => new Uint8Array(await crypto.subtle.digest('SHA-256', data)),
};
