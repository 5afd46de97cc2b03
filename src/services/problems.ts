import { DecryptionError } from '@/crypto/errors';
import { Refusal, type RefusalCode } from '@/domain/refusals';

/** What can go wrong on the device, as opposed to being refused by the server. */
export type ProblemCode =
  | 'offline'
  | 'device_full'
  | 'unreadable'
  | 'download_failed'
  | 'bad_phrase'
  | 'bad_link'
  | 'unverified_key'
  | 'unexpected';

export class Problem extends Error {
  constructor(
    readonly code: ProblemCode,
    options?: ErrorOptions,
  ) {
    super(code, options);
    this.name = 'Problem';
  }
}

/** Every failure has one of these, and each has its sentence in every language. */
export type FailureCode = ProblemCode | RefusalCode;

export function failureCode(error: unknown): FailureCode {
  if (error instanceof Refusal || error instanceof Problem) return error.code;
  return error instanceof DecryptionError ? 'unreadable' : 'unexpected';
}
