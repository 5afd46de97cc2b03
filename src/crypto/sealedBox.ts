import { hsalsa, xsalsa20poly1305 } from '@noble/ciphers/salsa.js';
import { u32, u8 } from '@noble/ciphers/utils.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { blake2b } from '@noble/hashes/blake2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { KEY_BYTES, randomKey } from './context';
import type { Bytes } from './engine';
import { decrypting } from './errors';

export interface KeyPair {
  publicKey: Bytes;
  privateKey: Bytes;
}

const SALSA_CONSTANT = u32(utf8ToBytes('expand 32-byte k'));

export function keyPairOf(privateKey: Bytes): KeyPair {
  // The ladder from the base point skips the tables that getPublicKey builds on its first call.
  return { privateKey, publicKey: x25519.scalarMult(privateKey, x25519.GuBytes) };
}

function boxCipher(
  sharedSecret: Bytes,
  senderPublicKey: Bytes,
  recipientPublicKey: Bytes,
): ReturnType<typeof xsalsa20poly1305> {
  const key = new Uint32Array(KEY_BYTES / 4);
  hsalsa(SALSA_CONSTANT, u32(sharedSecret), new Uint32Array(4), key);
  const nonce = blake2b(concatBytes(senderPublicKey, recipientPublicKey), { dkLen: 24 });
  return xsalsa20poly1305(u8(key), nonce);
}

/** libsodium's `crypto_box_seal`. */
export function seal(recipientPublicKey: Bytes, plaintext: Bytes): Bytes {
  const sender = keyPairOf(randomKey());
  const sharedSecret = x25519.getSharedSecret(sender.privateKey, recipientPublicKey);
  const cipher = boxCipher(sharedSecret, sender.publicKey, recipientPublicKey);
  return concatBytes(sender.publicKey, cipher.encrypt(plaintext));
}

export function unseal(recipient: KeyPair, box: Bytes): Bytes {
  return decrypting(() => {
    const senderPublicKey = box.slice(0, KEY_BYTES);
    const sharedSecret = x25519.getSharedSecret(recipient.privateKey, senderPublicKey);
    const cipher = boxCipher(sharedSecret, senderPublicKey, recipient.publicKey);
    return cipher.decrypt(box.subarray(KEY_BYTES));
  });
}
