import { Refusal } from '@/domain/refusals';

import type { CapsuleChange } from '../capsules/capsuleChange';
import type { Context } from '../context';

/** Shrinking is always allowed, also in a capsule that is over a lowered quota. */
export function requireRoom(context: Context, { capsule }: CapsuleChange, growth: number): void {
  if (growth > 0 && capsule.used_bytes + growth > context.capsuleQuotaBytes) {
    throw new Refusal('capsule_full');
  }
}
