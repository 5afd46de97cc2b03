export type Bytes = Uint8Array<ArrayBuffer>;

export interface Argon2Cost {
  memoryKib: number;
  passes: number;
  lanes: number;
}

/**
 * The primitives that are too slow for the thread that draws the screen. Every engine gives the
 * same bytes as `nobleEngine`, and leaves its arguments as they were.
 */
export interface CipherEngine {
  /**
   * XChaCha20-Poly1305 with no associated data: the ciphertext and then the tag. They come in
   * pieces, since joining them here would copy every byte once more.
   */
  encrypt(key: Bytes, nonce: Bytes, plaintext: Bytes): Promise<Bytes[]>;
  /** Rejects when the tag is wrong. */
  decrypt(key: Bytes, nonce: Bytes, ciphertext: Bytes): Promise<Bytes>;
  sha256(data: Bytes): Promise<Bytes>;
  /** Gives 32 bytes. */
  argon2id(password: Bytes, salt: Bytes, cost: Argon2Cost): Promise<Bytes>;
}
