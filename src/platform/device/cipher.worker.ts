import { expose, transfer } from 'comlink';

import type { CipherEngine } from '@/crypto/engine';
import { nobleEngine } from '@/crypto/nobleEngine';

const engine: Omit<CipherEngine, 'sha256'> = {
  async encrypt(...input) {
    const pieces = await nobleEngine.encrypt(...input);
    return transfer(
      pieces,
      pieces.map(({ buffer }) => buffer),
    );
  },
  decrypt: (...input) =>
    nobleEngine.decrypt(...input).then((bytes) => transfer(bytes, [bytes.buffer])),
  argon2id: nobleEngine.argon2id,
};

expose(engine);
