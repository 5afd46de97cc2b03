import pLimit from 'p-limit';

import type { CapsuleChange } from '../capsules/capsuleChange';
import { changeCapsules } from '../capsules/locking';
import type { Context } from '../context';

/** Leaves most of the connection pool to the members who are asking at the same moment. */
const CAPSULES_AT_ONCE = 4;

/** One capsule's failure holds up no other. */
export async function forEachCapsule(
  capsules: { id: string }[],
  work: (id: string) => Promise<void>,
): Promise<void> {
  const limit = pLimit(CAPSULES_AT_ONCE);
  const outcomes = await Promise.allSettled(capsules.map(({ id }) => limit(work, id)));
  const failure = outcomes.find((outcome) => outcome.status === 'rejected');
  if (failure) throw failure.reason;
}

/** Each under its own lock. One that has been deleted since is passed over. */
export function changeEachCapsule(
  context: Context,
  capsules: { id: string }[],
  work: (change: CapsuleChange) => Promise<void>,
): Promise<void> {
  return forEachCapsule(capsules, (id) =>
    changeCapsules(
      context,
      async () => [id],
      async ([change]) => change && work(change),
    ),
  );
}
