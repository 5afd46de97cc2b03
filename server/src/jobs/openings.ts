import pLimit from 'p-limit';

import { bringUpToDate } from '../capsules/locking';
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

export async function fadeAndOpen(context: Context): Promise<void> {
  const now = new Date(context.clock.now());
  const due = await context.db
    .selectFrom('capsules')
    .select('id')
    .where('state', '<>', 'open')
    .where((where) => where('opens_at', '<=', now).or('next_fade_at', '<=', now))
    // So that several processes share the work instead of following each other from lock to lock.
    .orderBy(({ fn }) => fn('random'))
    .execute();
  await forEachCapsule(due, (id) => bringUpToDate(context, id));
}
