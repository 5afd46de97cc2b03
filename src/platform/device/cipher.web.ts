import { transfer } from 'comlink';

import type { Bytes, CipherEngine } from '@/crypto/engine';
import { nobleEngine } from '@/crypto/nobleEngine';

import { createWorkerPool } from '../photo/workerPool.web';

type Engine = Omit<CipherEngine, 'sha256'>;

const inWorker = createWorkerPool<Engine>(
  Math.min(3, navigator.hardwareConcurrency),
  () => new Worker(new URL('./cipher.worker', window.location.href)),
);

/**
 * A worker cannot start offline unless its script is cached, and adding must work offline. A job
 * that failed for its own reasons fails here again in the same way.
 */
function run<Result>(job: (engine: Engine) => Promise<Result>): Promise<Result> {
  return inWorker(job).catch(() => job(nobleEngine));
}

/** Posting a view would copy the whole buffer behind it. */
function copyOf(bytes: Bytes): Bytes {
  const copy = bytes.slice();
  return transfer(copy, [copy.buffer]);
}

export const cipher: CipherEngine = {
  encrypt: (key, nonce, data) => run((engine) => engine.encrypt(key, nonce, copyOf(data))),
  decrypt: (key, nonce, data) => run((engine) => engine.decrypt(key, nonce, copyOf(data))),
  argon2id: (...input) => run((engine) => engine.argon2id(...input)),
  sha256: async (data) => new Uint8Array(await crypto.subtle.digest('SHA-256', data)),
};
