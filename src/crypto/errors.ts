/** The ciphertext was changed, is not for this key or place, or is of an unknown version. */
export class DecryptionError extends Error {
  constructor(reason: string, options?: ErrorOptions) {
    super(reason, options);
    this.name = 'DecryptionError';
  }
}
