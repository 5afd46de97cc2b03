import fc from 'fast-check';
import sodium from 'libsodium-wrappers-sumo';
import { beforeAll, describe, expect, test } from 'vitest';

import { encodeContext, randomKey } from '@/crypto/context';
import { nobleEngine } from '@/crypto/nobleEngine';
import { keyPairOf, seal, unseal } from '@/crypto/sealedBox';
import { unwrap, wrap } from '@/crypto/wrap';

import { nodeCipher } from '../../tools/support/nodeDevice';

const bytes = (length) => fc.uint8Array({ minLength: length, maxLength: length });
const message = fc.uint8Array({ maxLength: 700, size: 'max' });
const RUNS = { seed: 1, numRuns: 30 };

beforeAll(() => sodium.ready);

test('sealed boxes open in both directions', () => {
  const property = fc.property(bytes(32), message, (privateKey, plaintext) => {
    const pair = keyPairOf(privateKey);
    expect(pair.publicKey).toEqual(sodium.crypto_scalarmult_base(privateKey));
    const ours = seal(pair.publicKey, plaintext);
    expect(sodium.crypto_box_seal_open(ours, pair.publicKey, privateKey)).toEqual(plaintext);
    expect(unseal(pair, sodium.crypto_box_seal(plaintext, pair.publicKey))).toEqual(plaintext);
  });
  fc.assert(property, RUNS);
});

test('wraps open in both directions', () => {
  const context = ['details', 'some-id', 1] as const;
  const aad = encodeContext(context);
  const property = fc.property(bytes(32), bytes(24), message, (key, nonce, plaintext) => {
    const ours = wrap(key, context, plaintext);
    const decrypt = sodium.crypto_aead_xchacha20poly1305_ietf_decrypt;
    expect(decrypt(null, ours.subarray(25), aad, ours.subarray(1, 25), key)).toEqual(plaintext);
    const encrypt = sodium.crypto_aead_xchacha20poly1305_ietf_encrypt;
    const theirs = Uint8Array.of(1, ...nonce, ...encrypt(plaintext, aad, null, nonce, key));
    expect(unwrap(key, context, theirs)).toEqual(plaintext);
  });
  fc.assert(property, RUNS);
});

test('a wrap or box with any byte changed, or in another context, does not open', () => {
  const pair = keyPairOf(randomKey());
  const key = randomKey();
  const flips = (whole) => [...whole.keys()].map((at) => whole.with(at, whole[at] ^ 1));
  const wrapped = wrap(key, ['title', 'a'], Uint8Array.of(1, 2, 3));

  for (const changed of flips(wrapped))
    expect(() => unwrap(key, ['title', 'a'], changed)).toThrow();
  for (const changed of flips(seal(pair.publicKey, key)))
    expect(() => unseal(pair, changed)).toThrow();
  expect(() => unwrap(key, ['title', 'b'], wrapped)).toThrow();
  expect(() => unwrap(key, ['cover', 'a'], wrapped)).toThrow();
  expect(() => unwrap(randomKey(), ['title', 'a'], wrapped)).toThrow();
});

describe.each([
  ['noble', nobleEngine],
  ['OpenSSL', nodeCipher],
])('the %s engine', (_, engine) => {
  test('gives the same XChaCha20-Poly1305 bytes, also from views at odd offsets', async () => {
    const shifted = (whole) => Uint8Array.of(7, ...whole).subarray(1);
    const property = fc.asyncProperty(bytes(32), bytes(24), message, async (key, nonce, plain) => {
      const theirs = sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(
        plain,
        null,
        null,
        nonce,
        key,
      );
      const pieces = await engine.encrypt(shifted(key), shifted(nonce), shifted(plain));
      expect(new Uint8Array(Buffer.concat(pieces))).toEqual(theirs);
      expect(await engine.decrypt(key, nonce, shifted(theirs))).toEqual(plain);
      await expect(engine.decrypt(key, nonce, theirs.with(0, theirs[0] ^ 1))).rejects.toThrow();
    });
    await fc.assert(property, RUNS);
  });

  test('gives the same Argon2id and SHA-256', async () => {
    const [password, salt] = [sodium.from_string('twelve words'), new Uint8Array(16).fill(5)];
    const argon2id = sodium.crypto_pwhash_ALG_ARGON2ID13;
    expect(await engine.argon2id(password, salt, { memoryKib: 256, passes: 2, lanes: 1 })).toEqual(
      sodium.crypto_pwhash(32, password, salt, 2, 256 * 1024, argon2id),
    );
    expect(await engine.sha256(password)).toEqual(sodium.crypto_hash_sha256(password));
  });
});
