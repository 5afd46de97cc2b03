// Uses nothing of the product: only libsodium, and what docs/formats.md says.
import { readFileSync } from 'node:fs';

import sodium from 'libsodium-wrappers-sumo';
import { beforeAll, expect, test } from 'vitest';

const page = readFileSync('docs/formats.md', 'utf8');
const vectors = JSON.parse(readFileSync('tests/frozen/v1/vectors.json', 'utf8'));
const bytes = (base64) => Buffer.from(base64, 'base64');
const json = (plaintext) => JSON.parse(sodium.to_string(plaintext));

/** The context in the page's table row for this value. */
function context(value, names = {}) {
  const [, pattern] = page.match(new RegExp(`^\\| ${value} +\\|.*?\`(stc/1/[^\`]+)\``, 'm'));
  return pattern.replace(/\{(\w+)\}/g, (_, name) => names[name]);
}

function derive(key, info, salt = new Uint8Array(32)) {
  const extracted = sodium.crypto_auth_hmacsha256(key, salt);
  return sodium.crypto_auth_hmacsha256(Buffer.from(`${info}\x01`), extracted);
}

function decrypt(key, nonce, ciphertext, associatedData = null) {
  return sodium.crypto_aead_xchacha20poly1305_ietf_decrypt(
    null,
    ciphertext,
    associatedData,
    nonce,
    key,
  );
}

function unwrap(key, associatedData, wrapped) {
  expect(wrapped[0]).toBe(1);
  return decrypt(key, wrapped.subarray(1, 25), wrapped.subarray(25), associatedData);
}

const unseal = (privateKey, box) =>
  sodium.crypto_box_seal_open(box, sodium.crypto_scalarmult_base(privateKey), privateKey);

function readStream(memoryKey, names, stream) {
  expect(stream.toString('latin1', 0, 5)).toBe('STCM\x01');
  const key = derive(memoryKey, context('stream key', names), stream.subarray(5, 37));
  const chunks = [];
  for (let at = 37; at < stream.length; at += 1_048_576 + 16) {
    const chunk = stream.subarray(at, at + 1_048_576 + 16);
    const nonce = Buffer.alloc(24);
    nonce.writeUInt32BE(chunks.length, 19);
    nonce[23] = Number(at + chunk.length === stream.length);
    chunks.push(decrypt(key, nonce, chunk));
  }
  return Buffer.concat(chunks);
}

beforeAll(() => sodium.ready);

test('the page and libsodium are enough to get from a phrase to every memory', () => {
  const { phrase, account, capsule, cover, memories } = vectors;
  const ids = { userId: account.id, capsuleId: capsule.id, coverId: cover.id };

  const locked = bytes(account.keys.encryptedPrivateKey);
  expect([locked[0], locked[6]]).toEqual([1, 1]);
  const cost = [
    locked[5],
    locked.readUInt32BE(1) * 1024,
    sodium.crypto_pwhash_ALG_ARGON2ID13,
  ] as const;
  const phraseKey = sodium.crypto_pwhash(32, phrase, locked.subarray(7, 23), ...cost);
  const privateKey = unwrap(phraseKey, context('private key', ids), locked.subarray(23));
  const selfKey = derive(privateKey, context('self key'));
  const joinKey = unwrap(selfKey, context('kept join key', ids), bytes(capsule.keys.encJoinKey));
  const grant = unseal(privateKey, bytes(capsule.keys.capsuleGrant));
  const capsuleKey = unwrap(joinKey, context('capsule grant', ids), grant);

  const faceKey = derive(capsuleKey, context('face key'));
  expect(json(unwrap(faceKey, context('title', ids), bytes(capsule.encTitle)))).toBe(vectors.title);
  const coverJpeg = unwrap(faceKey, context('cover', ids), bytes(cover.ciphertext));
  expect(sodium.to_hex(sodium.crypto_hash_sha256(coverJpeg))).toBe(cover.sha256);

  expect(memories.map(({ served }) => served.isSurprise)).toContain(true);
  for (const { served, details, parts } of memories) {
    const names = {
      ...ids,
      memoryId: served.id,
      authorId: served.author.id,
      revision: served.revision,
    };
    const wrapped = served.isSurprise
      ? unseal(bytes(capsule.keys.timeLockPrivateKey), bytes(served.surpriseKeyWrap))
      : bytes(served.keyWrap);
    const authorKey = derive(capsuleKey, context('author key', names));
    const memoryKey = unwrap(authorKey, context('memory key', names), wrapped);
    expect(json(unwrap(memoryKey, context('details', names), bytes(served.encMeta)))).toEqual(
      details,
    );

    for (const { part, file, sha256 } of parts) {
      const plaintext = readStream(
        memoryKey,
        { ...names, part },
        readFileSync(`tests/frozen/v1/${file}`),
      );
      expect(sodium.to_hex(sodium.crypto_hash_sha256(plaintext))).toBe(sha256);
    }
  }
});
