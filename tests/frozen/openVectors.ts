// Uses nothing of Node, because it also runs under Hermes.
import { bytesToHex } from '@noble/hashes/utils.js';

import { readAll } from '@/crypto/byteReader';
import { decryptCover, decryptTitle } from '@/crypto/capsuleFace';
import { CapsuleKeys } from '@/crypto/capsuleKeys';
import type { CipherEngine } from '@/crypto/engine';
import { identityOf, unlockPrivateKey } from '@/crypto/identity';
import { decryptDetails, unwrapMemoryKey } from '@/crypto/memoryKeys';
import { keyPairOf } from '@/crypto/sealedBox';
import { decryptStream } from '@/crypto/stream';

import vectors from './v1/vectors.json';

export const STREAM_FILES = vectors.memories.flatMap(({ parts }) => parts.map(({ file }) => file));

export const FROZEN_CONTENT = {
  title: vectors.title,
  cover: vectors.cover.sha256,
  memories: vectors.memories.map(({ details, parts }) => ({
    details,
    hashes: parts.map(({ sha256 }) => sha256),
  })),
};

/** In pieces of an odd length, so that the cipher gets views into the middle of a buffer. */
export async function* inPieces(bytes, length = 70_001) {
  for (let at = 0; at < bytes.length; at += length) yield bytes.subarray(at, at + length);
}

/** From the phrase to every memory. Gives `FROZEN_CONTENT` if the engine is right. */
export async function openVectors(engine: CipherEngine, streams: Record<string, Uint8Array>) {
  const { phrase, account, capsule, cover } = vectors;
  const hash = async (bytes) => bytesToHex(await engine.sha256(bytes));
  const privateKey = await unlockPrivateKey(
    engine,
    { userId: account.id, ...account.keys },
    phrase,
  );
  const identity = identityOf(account.id, keyPairOf(privateKey));
  const keys = new CapsuleKeys(identity, capsule.id, capsule.keys);

  const memories = [];
  for (const { served, parts } of vectors.memories) {
    const memoryKey = unwrapMemoryKey(keys, served);
    const hashes = [];
    for (const { part, file } of parts) {
      const secret = { memoryKey, memoryId: served.id, part };
      hashes.push(
        await hash(await readAll(decryptStream(engine, secret, inPieces(streams[file])))),
      );
    }
    memories.push({ details: decryptDetails(memoryKey, served), hashes });
  }
  return {
    title: decryptTitle(keys.faceKey, capsule.id, capsule.encTitle),
    cover: await hash(decryptCover(keys.faceKey, cover.id, cover.ciphertext)),
    memories,
  };
}
