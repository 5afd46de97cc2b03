import { ByteReader } from '@/crypto/byteReader';
import { toBase64 } from '@/crypto/encoding';
import { encryptStream } from '@/crypto/stream';
import { LIMITS } from '@/domain/limits';

import type { Adapters, SegmentWriter } from '../adapters';
import { stagedSegment } from '../media/paths';

export function segmentWriter({
  cipher,
  files,
}: Pick<Adapters, 'cipher' | 'files'>): SegmentWriter {
  return async (userFolder, secret, source) => {
    const ciphertext = new ByteReader(encryptStream(cipher, secret, source));
    const segmentHashes: string[] = [];
    let bytes = 0;
    while (!(await ciphertext.isAtEnd())) {
      const segment = await ciphertext.take(LIMITS.segmentBytes);
      const name = stagedSegment(secret.memoryId, secret.part, segmentHashes.length);
      const [hash] = await Promise.all([
        cipher.sha256(segment),
        files.write(userFolder + name, segment),
      ]);
      segmentHashes.push(toBase64(hash));
      bytes += segment.length;
    }
    return { bytes, segmentHashes };
  };
}
