import { LIMITS, MIB } from '@/domain/limits';
import type { Translate } from '@/i18n/translator';
import { photoFaultReason } from '@/services/photo/fault';
import { failureCode } from '@/services/problems';

const STATED_LIMITS = { megabytes: LIMITS.photoBytes / MIB, megapixels: LIMITS.photoPixels / 1e6 };

export function describePhotoFailure(t: Translate, error: unknown): string {
  const reason = photoFaultReason(error);
  return reason ? t(`photo.faults.${reason}`, STATED_LIMITS) : t(`failures.${failureCode(error)}`);
}
