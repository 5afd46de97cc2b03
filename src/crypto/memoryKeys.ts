import type { Memory } from '@/domain/api/memories';
import { type MemoryDetails, memoryDetails } from '@/domain/details';

import type { CapsuleKeys } from './capsuleKeys';
import type { Context } from './context';
import { decodeJson, encodeJson, fromBase64, toBase64 } from './encoding';
import type { Bytes } from './engine';
import { seal, unseal } from './sealedBox';
import { unwrap, wrap } from './wrap';

type KeyWraps = Pick<Memory, 'keyWrap' | 'surpriseKeyWrap'>;

interface MemoryRevision {
  id: string;
  revision: number;
}

const keyContext = (keys: CapsuleKeys, memoryId: string): Context => [
  'memory-key',
  keys.capsuleId,
  memoryId,
];

const detailsContext = ({ id, revision }: MemoryRevision): Context => ['details', id, revision];

/**
 * A surprise is wrapped for its author alone, and escrowed under both the time lock and the author
 * key: the server holds the first, other owners the second, and only the opening joins them.
 */
export function wrapMemoryKey(
  keys: CapsuleKeys,
  memory: { id: string; isSurprise: boolean },
  memoryKey: Bytes,
): KeyWraps {
  const context = keyContext(keys, memory.id);
  const forCapsule = wrap(keys.authorKey(keys.identity.userId), context, memoryKey);
  if (!memory.isSurprise) return { keyWrap: toBase64(forCapsule), surpriseKeyWrap: null };
  return {
    keyWrap: toBase64(wrap(keys.identity.selfKey, context, memoryKey)),
    surpriseKeyWrap: toBase64(seal(fromBase64(keys.served.timeLockPublicKey), forCapsule)),
  };
}

export function unwrapMemoryKey(
  keys: CapsuleKeys,
  memory: KeyWraps & { id: string; author: { id: string } },
): Bytes {
  const context = keyContext(keys, memory.id);
  if (!memory.surpriseKeyWrap) {
    return unwrap(keys.authorKey(memory.author.id), context, fromBase64(memory.keyWrap));
  }
  if (memory.author.id === keys.identity.userId) {
    return unwrap(keys.identity.selfKey, context, fromBase64(memory.keyWrap));
  }
  const forCapsule = unseal(keys.timeLock, fromBase64(memory.surpriseKeyWrap));
  return unwrap(keys.authorKey(memory.author.id), context, forCapsule);
}

export function encryptDetails(
  memoryKey: Bytes,
  memory: MemoryRevision,
  details: MemoryDetails,
): string {
  return toBase64(wrap(memoryKey, detailsContext(memory), encodeJson(details)));
}

export function decryptDetails(
  memoryKey: Bytes,
  memory: MemoryRevision & { encMeta: string },
): MemoryDetails {
  const plaintext = unwrap(memoryKey, detailsContext(memory), fromBase64(memory.encMeta));
  return decodeJson(plaintext, memoryDetails);
}
