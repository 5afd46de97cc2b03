import { Refusal } from '@/domain/refusals';

// System error names, then PostgreSQL's SQLSTATE codes.
const OUT_OF_SPACE = /^(ENOSPC|EDQUOT|EFBIG|53100)$/;
const OUT_OF_REACH =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN|EIO|EROFS|08...|53300|57P0.|58...)$/;
// pg gives these no code.
const CONNECTION_LOST = /^(Connection terminated|Client has encountered|timeout exceeded when)/;

/** The refusal that explains a failure of the disk or database, or null for any other error. */
export function storageRefusal(error: unknown): Refusal | null {
  if (!(error instanceof Error)) return null;
  const code = String((error as NodeJS.ErrnoException).code);
  if (OUT_OF_SPACE.test(code)) return causedBy(error, new Refusal('storage_full'));
  if (OUT_OF_REACH.test(code) || CONNECTION_LOST.test(error.message)) {
    return causedBy(error, new Refusal('unavailable'));
  }
  return null;
}

/** Keeps the cause for the log. The caller sees only the refusal. */
export function causedBy(cause: unknown, refusal: Refusal): Refusal {
  return Object.assign(refusal, { cause });
}
