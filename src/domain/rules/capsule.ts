import { LIMITS } from '../limits';
import type { CapsuleState, Role } from '../model';
import type { Objection } from '../refusals';

/** Where an active member stands in a capsule. A `Capsule` from the API is one. */
export interface Standing {
  role: Role;
  state: CapsuleState;
}

export function whyNotOwner({ role }: Pick<Standing, 'role'>): Objection {
  return role === 'owner' ? null : 'owners_only';
}

export function whyNotCollecting({ state }: Pick<Standing, 'state'>): Objection {
  if (state === 'collecting') return null;
  return state === 'sealed' ? 'capsule_sealed' : 'capsule_open';
}

export function whyNotOpenAt(opensAt: number, now: number): Objection {
  if (opensAt <= now) return 'past_day';
  if (opensAt <= now + LIMITS.minimumLeadMs) return 'too_soon';
  return opensAt > now + LIMITS.maximumLeadMs ? 'too_far' : null;
}

export function whyNotMoveOpening(standing: Standing): Objection {
  return whyNotOwner(standing) ?? (standing.state === 'open' ? 'capsule_open' : null);
}

export function whyNotSeal(standing: Standing, pendingCount: number): Objection {
  return (
    whyNotOwner(standing) ??
    whyNotCollecting(standing) ??
    (pendingCount > 0 ? 'review_pending' : null)
  );
}

export function mayHoldCapsuleKey({ role, state }: Standing): boolean {
  return role === 'owner' || state === 'open';
}
