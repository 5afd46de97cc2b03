import { bringUpToDate } from '../capsules/locking';
import type { Context } from '../context';
import { forEachCapsule } from './eachCapsule';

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
