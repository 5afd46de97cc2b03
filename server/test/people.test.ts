import { describe, expect, test } from 'vitest';

import { LIMITS } from '@/domain/limits';
import type { Role } from '@/domain/model';

import { signUp, type User } from './support/caller';
import { serverForFile } from './support/serverForFile';
import {
  activityOf,
  addMember,
  addMemory,
  application,
  askToJoin,
  byId,
  createCapsule,
  family,
  idsOf,
  invite,
  memoriesOf,
  noticesOf,
  objectKeysOf,
  sizesOf,
} from './support/steps';

const server = await serverForFile();

const setRole = (by: User, membershipId: string, role: Role) =>
  by.attempt('changeRole', { ...byId(membershipId), body: { role } });
const leave = (who: User, id: string, successorMembershipId?: string) =>
  who.attempt('leaveCapsule', { ...byId(id), body: { successorMembershipId } });
const block = (who: User, { id }: User) => who.attempt('block', { body: { userId: id } });
const ownersIn = async (reader: User, id: string) =>
  (await reader.call('getCapsule', byId(id))).counts.owners;
const lastInvitation = async (owner: User, id: string) =>
  (await owner.call('listInvitations', { ...byId(id), query: { limit: 1 } })).items[0];

describe('invitations', () => {
  test('50 simultaneous guesses get five tries, and then the right PIN is too late', async () => {
    const { id, owner } = await family(server);
    const guessers = await Promise.all(Array.from({ length: 10 }, () => signUp(server)));
    const invitation = await invite(owner, id);
    const outcomes = await Promise.all(
      Array.from({ length: 50 }, (_, guess) =>
        guessers[guess % 10]!.attempt('join', application(invitation, String(1000 + guess))),
      ),
    );
    expect(outcomes.sort()).toEqual([
      ...Array(45).fill('invitation_expired'),
      ...Array(5).fill('wrong_pin'),
    ]);
    expect(await guessers[0]!.attempt('join', application(invitation))).toBe('invitation_expired');
    expect(await lastInvitation(owner, id)).toMatchObject({ state: 'expired', failedAttempts: 5 });
  });

  test('one lets in one person, who may repeat the request', async () => {
    const { id, owner } = await family(server);
    const guests = await Promise.all([signUp(server), signUp(server)]);
    const invitation = await invite(owner, id);
    const tryBoth = () =>
      Promise.all(guests.map((guest) => guest.attempt('join', application(invitation))));
    const outcomes = await tryBoth();
    expect(outcomes.toSorted()).toEqual(['invitation_used', 'ok']);
    expect(await tryBoth()).toEqual(outcomes);
    const winner = guests[outcomes.indexOf('ok')]!;
    expect(await lastInvitation(owner, id)).toMatchObject({ usedBy: { id: winner.id } });
    const notices = await noticesOf(owner, 'join_requested');
    expect(notices.filter(({ actor }) => actor?.id === winner.id)).toHaveLength(1);
  });

  test('end when revoked or after 14 days', async () => {
    const { id, owner } = await family(server);
    const guest = await signUp(server);
    const [revoked, old] = [await invite(owner, id), await invite(owner, id)];
    await owner.call('revokeInvitation', byId(revoked.id));
    expect(await guest.attempt('join', application(revoked))).toBe('invitation_revoked');
    server.clock.advance(LIMITS.invitationLifetimeMs);
    expect(await guest.attempt('join', application(old))).toBe('invitation_expired');
    expect(await lastInvitation(owner, id)).toMatchObject({ state: 'expired' });
  });

  test('grants made for an earlier request are refused', async () => {
    const { id, owner } = await family(server);
    const guest = await signUp(server);
    const first = await askToJoin(owner, id, guest, 'viewer');
    const second = await askToJoin(owner, id, guest, 'contributor');
    const { items } = await owner.call('listMemberships', { ...byId(id), query: {} });
    expect(items.at(-1)!.request).toMatchObject({
      publicKey: guest.keys.publicKey,
      invitationId: second.admission.body.invitationId,
    });
    expect(await owner.attempt('admitMember', first.admission)).toBe('request_closed');
    expect(await owner.call('admitMember', second.admission)).toMatchObject({
      role: 'contributor',
      request: null,
    });
    expect(await owner.attempt('declineMember', byId(second.membershipId))).toBe('request_closed');
  });

  test('someone who left, was removed or was declined can be invited again', async () => {
    const { id, owner, contributor, memberships } = await family(server);
    const memory = await addMemory(contributor, id);
    const ways = [
      () => leave(contributor, id),
      () => owner.call('removeMember', byId(memberships.contributor)),
      async () => {
        await leave(contributor, id);
        await owner.call(
          'declineMember',
          byId((await askToJoin(owner, id, contributor)).membershipId),
        );
      },
    ];
    for (const goAway of ways) {
      await goAway();
      expect(await contributor.attempt('getCapsule', byId(id))).toBe('not_found');
      expect(idsOf(await memoriesOf(owner, id))).toEqual([memory.id]);
      await addMember(owner, id, contributor);
      expect(idsOf(await memoriesOf(contributor, id))).toEqual([memory.id]);
    }
  });
});

describe('a capsule always has an owner', () => {
  test('when two owners demote each other at once', async () => {
    const { id, owner, coOwner, viewer, memberships } = await family(server);
    const outcomes = await Promise.all([
      setRole(owner, memberships.coOwner, 'viewer'),
      setRole(coOwner, memberships.owner, 'viewer'),
    ]);
    expect(outcomes.sort()).toEqual(['ok', 'owners_only']);
    expect(await ownersIn(viewer, id)).toBe(1);
  });

  test('when two owners step down at once', async () => {
    const { id, owner, coOwner, viewer, memberships } = await family(server);
    const outcomes = await Promise.all([
      setRole(owner, memberships.owner, 'contributor'),
      setRole(coOwner, memberships.coOwner, 'contributor'),
    ]);
    expect(outcomes.sort()).toEqual(['last_owner', 'ok']);
    expect(await ownersIn(viewer, id)).toBe(1);
  });

  test('when two owners leave, or block each other, at once', async () => {
    const leaving = await family(server);
    const outcomes = await Promise.all(
      [leaving.owner, leaving.coOwner].map((who) => leave(who, leaving.id)),
    );
    expect(outcomes.sort()).toEqual(['ok', 'successor_needed']);

    const { id, owner, coOwner, viewer } = await family(server);
    await Promise.all([block(owner, coOwner), block(coOwner, owner)]);
    expect(await ownersIn(viewer, id)).toBe(1);
  });

  test('when the last owner leaves, even an open capsule', async () => {
    const { id, opensAt, owner, coOwner, viewer, memberships } = await family(server);
    await leave(coOwner, id);
    server.clock.set(opensAt);
    expect(await leave(owner, id, memberships.owner)).toBe('successor_needed');
    expect(await leave(owner, id, memberships.coOwner)).toBe('successor_needed');
    expect(await leave(owner, id, memberships.viewer)).toBe('ok');
    expect(await viewer.call('getCapsule', byId(id))).toMatchObject({ role: 'owner' });
    expect((await activityOf(viewer, id)).slice(0, 2)).toMatchObject([
      { type: 'left', subject: { id: owner.id } },
      { type: 'role_changed', subject: { id: viewer.id }, role: 'owner' },
    ]);
  });

  test('or is deleted with its objects, when its only member leaves', async () => {
    const [owner, guest] = await Promise.all([signUp(server), signUp(server)]);
    const { id } = await createCapsule(owner);
    const keys = await objectKeysOf(server, await addMemory(owner, id));
    await askToJoin(owner, id, guest);
    expect(await leave(owner, id)).toBe('ok');
    await server.runJobs();
    expect(await sizesOf(server, keys)).toEqual([null]);
    expect((await guest.call('listJoinRequests', { query: {} })).items).toEqual([]);
  });
});

describe('blocking', () => {
  test("removes a person and their requests from the blocker's capsules, until it is lifted", async () => {
    const { id, owner, coOwner, contributor } = await family(server);
    const second = await createCapsule(owner);
    await askToJoin(owner, second.id, contributor);
    const theirs = await createCapsule(contributor);
    await addMember(contributor, theirs.id, owner);

    expect(await block(owner, contributor)).toBe('ok');
    expect(await block(owner, contributor)).toBe('ok');
    expect(idsOf((await contributor.call('listCapsules', { query: {} })).items)).toEqual([
      theirs.id,
    ]);
    expect((await contributor.call('listJoinRequests', { query: {} })).items).toEqual([]);
    expect((await owner.call('listBlocks', { query: {} })).items).toEqual([
      { id: contributor.id, displayName: 'Connie' },
    ]);

    const invitation = await invite(coOwner, id);
    expect(await contributor.attempt('join', application(invitation, '0000'))).toBe('cannot_join');
    expect(await lastInvitation(owner, id)).toMatchObject({ state: 'open', failedAttempts: 0 });
    await owner.call('unblock', byId(contributor.id));
    expect(await contributor.attempt('join', application(invitation))).toBe('ok');
  });

  test('by a member who is no owner removes nobody', async () => {
    const { id, owner, contributor } = await family(server);
    expect(await block(contributor, owner)).toBe('ok');
    expect(await ownersIn(owner, id)).toBe(2);
  });
});
