import { expose, transfer } from 'comlink';

import type { Bytes, CipherEngine } from '@/crypto/engine';
import { nobleEngine } from '@/crypto/nobleEngine';

const handOver = (bytes: Bytes): Bytes => transfer(bytes, [bytes.buffer]);

const engine: Omit<CipherEngine, 'sha256'> = {
  encrypt: (...input) => nobleEngine.encrypt(...input).then(handOver),
  decrypt: (...input) => nobleEngine.decrypt(...input).then(handOver),
  argon2id: nobleEngine.argon2id,
};

expose(engine);
