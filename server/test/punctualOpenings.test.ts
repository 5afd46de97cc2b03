import { expect, test } from 'vitest';

import { signUp } from './support/caller';
import { until } from './support/events';
import { serverForFile } from './support/serverForFile';
import { byId, createCapsule, noticesOf } from './support/steps';

let now = Date.now();
const clock = { now: () => now, set: (to: number) => void (now = to), advance: () => undefined };
const server = await serverForFile({ clock, withJobs: true });

test('the job sees an opening coming, holds requests only from then, and opens nothing early', async () => {
  const owner = await signUp(server);
  const { id, opensAt } = await createCapsule(owner);

  /** Looks at the moment itself without letting the server see it. */
  function isSeenComing() {
    clock.set(Date.parse(opensAt));
    const isHeld = server.app.jobs.openingsUnderWay() !== undefined;
    clock.set(Date.parse(opensAt) - 500);
    return isHeld;
  }

  await until(isSeenComing);
  expect(server.app.jobs.openingsUnderWay()).toBeUndefined();
  await until(() => !isSeenComing());
  expect((await owner.call('getCapsule', byId(id))).state).toBe('collecting');

  clock.set(Date.parse(opensAt));
  await until(async () => (await noticesOf(owner, 'opened')).length === 1);
  await until(() => server.app.jobs.openingsUnderWay() === undefined);
});
