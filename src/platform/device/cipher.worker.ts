import { expose, releaseProxy, type Remote, transfer } from 'comlink';

import type { Bytes, CipherEngine } from '@/crypto/engine';
import { nobleEngine } from '@/crypto/nobleEngine';
import type { StreamSecret } from '@/crypto/stream';
import type { ByteSource } from '@/services/adapters';
import { segmentWriter } from '@/services/queue/segmentWriter';

import { files } from './files.web';
import { sha256 } from './sha256.web';

const write = segmentWriter({ cipher: { ...nobleEngine, sha256 }, files });

const api = {
  writeSegments: (folder: string, secret: StreamSecret, size: number, read: ByteSource['read']) =>
    // Until its proxy is released, the page holds on to the whole source.
    write(folder, secret, { size, read }).finally(() =>
      (read as Remote<typeof read>)[releaseProxy](),
    ),

  decrypt: (...input: Parameters<CipherEngine['decrypt']>): Promise<Bytes> =>
    nobleEngine.decrypt(...input).then((bytes) => transfer(bytes, [bytes.buffer])),

  argon2id: nobleEngine.argon2id,
};

export type CipherWorker = typeof api;
expose(api);
