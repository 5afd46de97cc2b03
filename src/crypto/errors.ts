/** The ciphertext was changed, is not for this key or place, or is of an unknown version. */
export class DecryptionError extends Error {
  constructor(reason: string, options?: ErrorOptions) {
    super(reason, options);
    this.name = 'DecryptionError';
  }
}

/** Runs a step of decryption, turning a library's own errors into ours. */
export function decrypting<Result>(step: () => Result): Result {
  try {
    return step();
  } catch (cause) {
    throw new DecryptionError('Cannot decrypt', { cause });
  }
}
