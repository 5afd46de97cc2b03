import { expect, test } from 'vitest';

import { DAY } from '@/domain/time';

import { startTestServer } from '../../tests/support/server';
import { callerOn, ciphertext, PASSWORD, signUp } from './support/caller';
import { follow, until } from './support/events';
import { serverForFile } from './support/serverForFile';
import {
  addMemory,
  askToJoin,
  byId,
  createCapsule,
  decision,
  family,
  noticesOf,
  plantLetters,
} from './support/steps';

const server = await serverForFile({ withJobs: true });

test('each person hears only of the memories that are accounted to them', async () => {
  const { id, owner, coOwner, contributor, viewer } = await family(server);
  const waiting = await signUp(server);
  await askToJoin(owner, id, waiting);
  const people = [owner, coOwner, contributor, viewer, waiting];
  const streams = await Promise.all(people.map(follow));
  const ordinary = await addMemory(contributor, id);
  const owners = await addMemory(coOwner, id);
  const surprise = await addMemory(owner, id, { isSurprise: true });
  await owner.call('deleteMemory', byId(surprise.id));

  // Events keep their order, so whoever has heard of a later capsule has had all the rest.
  for (const [index, person] of people.entries()) {
    const later = await createCapsule(person);
    await until(() => JSON.stringify(streams[index]!.events).includes(later.id));
  }
  expect(streams.map((stream) => stream.memoryIds())).toEqual([
    [ordinary.id, owners.id, surprise.id, surprise.id],
    [ordinary.id, owners.id],
    [ordinary.id],
    [],
    [],
  ]);
  expect(streams[0]!.events[0]).toEqual({ type: 'ready' });
});

test('a bulk review arrives whole, though one database notification could not hold it', async () => {
  const { id, owner, coOwner, contributor } = await family(server);
  const ids = await plantLetters(id, [contributor], 1000);
  const stream = await follow(coOwner);
  const decisions = ids.map((memoryId) => ({ memoryId, ...decision('approved') }));
  await owner.call('reviewMemories', { ...byId(id), body: { decisions } });
  await until(() => stream.memoryIds().length >= ids.length);
  expect(stream.memoryIds()).toEqual(ids);
});

test('a removed member is told once, and then hears nothing more', async () => {
  const { id, owner, coOwner, memberships } = await family(server);
  const stream = await follow(coOwner);
  await owner.call('removeMember', byId(memberships.coOwner));
  await addMemory(owner, id);
  await owner.call('updateCapsule', { ...byId(id), body: { encTitle: ciphertext() } });
  await coOwner.call('signOut');
  await stream.ended;
  expect(stream.events.slice(-1)).toEqual([{ type: 'capsule', capsuleId: id }]);
  expect(stream.has('memories')).toBe(false);
});

test('the scheduled job opens a capsule and tells members who ask for nothing', async () => {
  const { opensAt, viewer } = await family(server, 2 * DAY);
  const stream = await follow(viewer);
  server.clock.set(opensAt);
  await until(async () => (await noticesOf(viewer, 'opened')).length > 0);
  await until(() => stream.has('notices') && stream.has('capsule'));
  expect(await noticesOf(viewer, 'opened')).toHaveLength(1);
});

test('a password reset ends the streams of the old sessions', async () => {
  const user = await signUp(server);
  const stream = await follow(user);
  const body = { email: user.email, recoveryProof: user.keys.recoveryProof, password: PASSWORD };
  await callerOn(server).call('resetPassword', { body });
  await stream.ended;
  expect(stream.events).toEqual([{ type: 'ready' }]);
});

test('open streams do not hold up a shutdown', async () => {
  const closing = await startTestServer();
  const stream = await follow(await signUp(closing));
  // The app's own close, which has no cut-off to fall back on.
  await closing.app.close();
  await stream.ended;
  expect(closing.app.server.listening).toBe(false);
  await closing.close();
});

test.runIf(server.settings.databaseUrl)(
  'a second process shares events, openings and sign-in limits',
  async () => {
    const second = await startTestServer({
      settings: server.settings,
      clock: server.clock,
      withJobs: true,
    });
    try {
      const { id, opensAt, owner, contributor } = await family(server, 2 * DAY);
      const stream = await follow({ ...owner, server: second });
      const memory = await addMemory(contributor, id);
      await until(() => stream.memoryIds().includes(memory.id));

      server.clock.set(opensAt);
      await Promise.all([server.runJobs(), second.runJobs()]);
      expect(await noticesOf(owner, 'opened')).toHaveLength(1);

      const guesses = Array.from({ length: 20 }, (_, n) =>
        callerOn(n % 2 ? server : second).attempt('signIn', {
          body: { email: owner.email, password: 'wrong' },
        }),
      );
      expect((await Promise.all(guesses)).filter((code) => code === 'rate_limited')).toHaveLength(
        10,
      );
      await owner.call('signOut');
      await stream.ended;
    } finally {
      await second.close();
    }
  },
);
