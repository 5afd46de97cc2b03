import { expect, test } from 'vitest';

import { DAY } from '@/domain/time';

import { callerOn, PASSWORD, type User } from '../../server/test/support/caller';
import { follow, until } from '../../server/test/support/events';
import { addMember, byId, createCapsule, family } from '../../server/test/support/steps';
import {
  embeddedVariables,
  hasServices,
  NEEDS_SERVICES,
  report,
  startProcess,
  startServices,
} from './support/fixtures';
import type { ServerProcess } from './support/serverProcess';
import { expectOpenedOnce, fillForOpening, openingNotices } from './support/stories';

const CAPSULES = 30;

const via = (server: ServerProcess, user: User) => ({
  ...user,
  ...callerOn(server.api, user.token),
});

test('a capsule whose day passed while the server was down opens on its return, once', async () => {
  const server = await startProcess(embeddedVariables());
  const { id, owner, coOwner, contributor, viewer } = await family(server.api, 10 * DAY);
  const members = [owner, coOwner, contributor, viewer];
  const approved = await fillForOpening(owner, id);
  await follow(viewer);
  expect(await server.stop()).toBe(0);

  await server.setClockOffset(18 * 365 * DAY);
  await server.start();
  // Nobody asks for the capsule, so only the job can have opened it.
  await until(async () => (await openingNotices(viewer, id)).length > 0);
  await expectOpenedOnce(members, id, approved);

  await server.kill();
  await server.start();
  await expectOpenedOnce(members, id, approved);
  report('down across the opening', { returns: 2, 'members with one notice': members.length });
});

test('two processes open each capsule once and notify each member once', async ({ skip }) => {
  skip(!hasServices, NEEDS_SERVICES);
  const { variables } = await startServices();
  // Together, so that they race for the migrations, the secret and the bucket too.
  const servers = await Promise.all([startProcess(variables), startProcess(variables)]);
  const { owner, contributor, viewer } = await family(servers[0].api);
  const members = [owner, via(servers[1], contributor), via(servers[1], viewer)];
  const capsules = [];
  for (let made = 0; made < CAPSULES; made++) {
    const { id } = await createCapsule(owner, DAY);
    for (const guest of members.slice(1)) await addMember(owner, id, guest);
    capsules.push({ id, approved: await fillForOpening(owner, id) });
  }
  const streams = await Promise.all(members.map(follow));

  await Promise.all(servers.map((server) => server.setClockOffset(DAY)));
  // Half are asked for on both processes at once. The rest are left to the two jobs.
  const asks = capsules
    .slice(CAPSULES / 2)
    .flatMap(({ id }) => members.map((member) => member.call('getCapsule', byId(id))));
  expect(new Set((await Promise.all(asks)).map(({ state }) => state))).toEqual(new Set(['open']));
  const pings = ({ events }: (typeof streams)[number]) =>
    events.filter(({ type }) => type === 'notices').length;
  await until(() => streams.every((stream) => pings(stream) >= CAPSULES));
  for (const { id, approved } of capsules) await expectOpenedOnce(members, id, approved);

  let guesses = 0;
  const signIn = (password: string) =>
    callerOn(servers[guesses % 2]!.api).attempt('signIn', {
      body: { email: viewer.email, password },
    });
  while ((await signIn('a wrong guess')) === 'wrong_credentials') guesses++;
  guesses++;
  expect(await signIn(PASSWORD)).toBe('rate_limited');

  report('two processes', {
    'capsules opened once': CAPSULES,
    'notices, one for each member': CAPSULES * members.length,
    'sign-in guesses until both refused': guesses,
  });
});
