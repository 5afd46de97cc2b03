import { x25519 } from '@noble/curves/ed25519.js';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import { LIMITS } from '@/domain/limits';
import { DAY, HOUR, MINUTE, toInstant } from '@/domain/time';

import { signUp, type User } from './support/caller';
import { serverForFile } from './support/serverForFile';
import {
  activityOf,
  addMemory,
  byId,
  download,
  family,
  idsOf,
  memoriesOf,
  newCapsule,
  noticesOf,
  objectKeysOf,
  review,
  sizesOf,
} from './support/steps';

const server = await serverForFile();

const moveTo = (owner: User, id: string, opensAt: number) =>
  owner.attempt('updateCapsule', { ...byId(id), body: { opensAt: toInstant(opensAt) } });
const stateOf = async (reader: User, id: string) =>
  (await reader.call('getCapsule', byId(id))).state;
const eventsOf = async (reader: User, id: string, type: string) =>
  (await activityOf(reader, id)).filter((event) => event.type === type);

describe('the opening', () => {
  test('reveals what was approved, and purges the rest with its objects', async () => {
    const { id, opensAt, owner, contributor, viewer } = await family(server, 5 * DAY);
    const approved = await addMemory(contributor, id);
    const leftOut = await addMemory(contributor, id);
    const unreviewed = await addMemory(contributor, id);
    const surprise = await addMemory(owner, id, { isSurprise: true });
    await review(owner, approved, 'approved');
    await review(owner, leftOut, 'left_out');
    const doomed = [
      ...(await objectKeysOf(server, leftOut)),
      ...(await objectKeysOf(server, unreviewed)),
    ];

    server.clock.set(opensAt);
    await server.runJobs();
    expect(await noticesOf(viewer, 'opened')).toMatchObject([{ capsuleId: id }]);
    expect(idsOf(await memoriesOf(viewer, id))).toEqual(idsOf([approved, surprise]));
    expect(await download(viewer, surprise.mediaId)).toEqual(surprise.content);
    expect(await sizesOf(server, doomed)).toEqual([null, null]);
    const rows = await server.database.sql.selectFrom('memories').selectAll().execute();
    expect(JSON.stringify(rows)).not.toContain(leftOut.body.encMeta);

    const { keys } = await viewer.call('getCapsule', byId(id));
    const publicKey = x25519.getPublicKey(Buffer.from(keys.timeLockPrivateKey!, 'base64'));
    expect(Buffer.from(publicKey).toString('base64')).toBe(keys.timeLockPublicKey);
  });

  test('happens once when a crowd and the job arrive together', async () => {
    const { id, opensAt, memberships: _, ...people } = await family(server, 2 * DAY);
    await people.owner.call('sealCapsule', byId(id));
    server.clock.set(opensAt);
    const crowd = Object.values(people).flatMap((member) => Array(25).fill(member));
    const [states] = await Promise.all([
      Promise.all(crowd.map((member) => stateOf(member, id))),
      server.runJobs(),
      people.owner.attempt('sealCapsule', byId(id)),
    ]);
    expect(new Set(states)).toEqual(new Set(['open']));
    expect(await eventsOf(people.owner, id, 'opened')).toHaveLength(1);
    for (const member of Object.values(people))
      expect(await noticesOf(member, 'opened')).toHaveLength(1);
  });

  test('is not rolled back by the refusal of the request that brought it about', async () => {
    const { id, opensAt, owner } = await family(server, 2 * DAY);
    server.clock.set(opensAt);
    expect(await moveTo(owner, id, opensAt + 5 * DAY)).toBe('capsule_open');
    expect(await noticesOf(owner, 'opened')).toHaveLength(1);
  });

  test('a download link lasts a minute', async () => {
    const { id, owner } = await family(server);
    const { mediaId } = await addMemory(owner, id);
    const [url] = (await owner.call('getDownloadUrl', byId(mediaId))).urls;
    if (server.settings.s3) {
      // S3 goes by its own clock.
      expect(new URL(url!).searchParams.get('X-Amz-Expires')).toBe('60');
    } else {
      server.clock.advance(MINUTE);
      expect((await server.app.inject(url!)).json().code).toBe('link_expired');
    }
  });
});

describe('the opening day', () => {
  test('must be more than an hour ahead, and a refused capsule is not saved', async () => {
    const owner = await signUp(server);
    const create = (opensAt: string) =>
      owner.attempt('createCapsule', { body: { ...newCapsule(0), opensAt } });
    expect(await create(toInstant(server.clock.now() - DAY))).toBe('past_day');
    expect(await create('0000-01-01T00:00:00Z')).toBe('past_day');
    expect(await create(toInstant(server.clock.now() + HOUR))).toBe('too_soon');
    expect(await create('9999-12-31T23:59:59Z')).toBe('too_far');
    expect(await create('2040-02-30T00:00:00Z')).toBe('invalid_request');
    expect((await owner.call('listCapsules', { query: {} })).items).toEqual([]);
  });

  test('moves either way, with an event, a notice and the fade days following', async () => {
    const { id, opensAt, owner, contributor } = await family(server, 10 * DAY);
    await addMemory(contributor, id);
    const earlier = opensAt - 5 * DAY;
    expect(await moveTo(owner, id, earlier)).toBe('ok');
    expect(await moveTo(owner, id, earlier)).toBe('ok');
    expect(await moveTo(owner, id, server.clock.now() - 1)).toBe('past_day');
    const moved = { actor: { id: owner.id } };
    expect(await eventsOf(contributor, id, 'date_moved')).toMatchObject([
      { ...moved, opensAt: toInstant(earlier) },
    ]);
    expect(await noticesOf(contributor, 'date_moved')).toMatchObject([
      { ...moved, dueAt: toInstant(earlier) },
    ]);
    expect(await memoriesOf(owner, id)).toMatchObject([{ fadeAt: toInstant(earlier) }]);

    await moveTo(owner, id, opensAt + 100 * DAY);
    server.clock.set(opensAt);
    const [memory] = await memoriesOf(owner, id);
    expect(memory!.review).toBe('pending');
    expect(Date.parse(memory!.fadeAt) - Date.parse(memory!.createdAt)).toBe(LIMITS.fadeAfterMs);
  });

  test.each([
    ['just after the clocks go forward', '2061-03-10T12:00:00+01:00', '2061-03-27T03:30:00+02:00'],
    ['in the hour that comes twice', '2061-10-10T12:00:00+02:00', '2061-10-30T02:30:00+01:00'],
    ['18 years ahead', '2062-06-01T12:00:00+02:00', '2080-06-01T00:00:00+02:00'],
  ])('is kept %s, whatever the zone of the database', async (_when, today, day) => {
    await sql`set time zone 'Europe/Berlin'`.execute(server.database.sql);
    server.clock.set(Date.parse(today));
    const opensAt = Date.parse(day);
    const { id, owner, viewer } = await family(server, 2 * DAY);
    const photo = await addMemory(owner, id);
    await moveTo(owner, id, opensAt + 40 * DAY);
    const { createdAt, fadeAt } = (await memoriesOf(owner, id))[0]!;
    expect(Date.parse(fadeAt) - Date.parse(createdAt)).toBe(LIMITS.fadeAfterMs);
    await review(owner, photo, 'approved');
    await owner.call('sealCapsule', byId(id));
    await moveTo(owner, id, opensAt);

    server.clock.set(opensAt - 10 * MINUTE);
    await server.runJobs();
    expect(await viewer.call('getCapsule', byId(id))).toMatchObject({
      state: 'sealed',
      opensAt: toInstant(opensAt),
    });
    server.clock.set(opensAt);
    expect(await stateOf(viewer, id)).toBe('open');
    expect(await download(viewer, photo.mediaId)).toEqual(photo.content);
  });
});
