import { describe, expect, test } from 'vitest';

import { LIMITS } from '@/domain/limits';
import { DAY, HOUR, MINUTE } from '@/domain/time';

import { ciphertext } from './support/caller';
import { serverForFile } from './support/serverForFile';
import {
  activityOf,
  addMemory,
  byId,
  decision,
  family,
  memoriesOf,
  noticesOf,
  plantLetters,
  review,
} from './support/steps';

const server = await serverForFile();
const LETTER = { kind: 'letter' } as const;

describe('decisions', () => {
  test('of two owners deciding at once, one is told what the other did', async () => {
    const { id, owner, coOwner, contributor } = await family(server);
    const { id: memoryId } = await addMemory(contributor, id, LETTER);
    const answers = await Promise.all(
      (
        [
          [owner, 'approved'],
          [coOwner, 'left_out'],
        ] as const
      ).map(([who, verdict]) =>
        who.call('reviewMemories', {
          ...byId(id),
          body: { decisions: [{ memoryId, ...decision(verdict) }] },
        }),
      ),
    );
    const results = answers.map((answer) => answer.results[0]!);
    expect(new Set(results.map(({ refusal }) => refusal))).toEqual(
      new Set([null, 'already_decided']),
    );
    expect(results[0]!.standing).toEqual(results[1]!.standing);
    const winner = results[0]!.refusal ? coOwner : owner;
    expect(await memoriesOf(owner, id)).toMatchObject([{ decidedBy: { id: winner.id } }]);
    expect(await memoriesOf(contributor, id)).toMatchObject([{ decidedBy: null }]);
  });

  test('an edit returns a memory to pending for 30 new days, and voids what the owner saw', async () => {
    const { id, owner, contributor } = await family(server);
    const letter = await addMemory(contributor, id, LETTER);
    const approved = await review(owner, letter, 'approved');
    server.clock.advance(10 * DAY);
    const edit = { ...byId(letter.id), body: { seenRevision: 1, encMeta: ciphertext() } };
    const edited = await contributor.call('editMemory', edit);
    expect(edited).toMatchObject({ review: 'pending', revision: 2, createdAt: approved.createdAt });
    expect(Date.parse(edited.fadeAt) - Date.parse(approved.fadeAt)).toBeGreaterThanOrEqual(
      10 * DAY,
    );

    expect(await contributor.call('editMemory', edit)).toEqual(edited);
    const stale = { ...edit, body: { seenRevision: 1, encMeta: ciphertext() } };
    expect(await contributor.attempt('editMemory', stale)).toBe('memory_edited');
    await expect(review(owner, letter, 'approved')).rejects.toThrow('memory_edited');
    await contributor.call('deleteMemory', byId(letter.id));
    await expect(review(owner, letter, 'approved', 'pending', 2)).rejects.toThrow('memory_deleted');
  });

  test('a surprise arrives approved, never fades and cannot be made pending', async () => {
    const { id, owner, coOwner } = await family(server);
    const surprise = await addMemory(owner, id, { isSurprise: true });
    server.clock.advance(40 * DAY);
    expect(await memoriesOf(owner, id)).toMatchObject([{ review: 'approved', hasFaded: false }]);
    await expect(review(owner, surprise, 'pending', 'approved')).rejects.toThrow(
      'surprise_needs_decision',
    );
    expect(await coOwner.attempt('sealCapsule', byId(id))).toBe('ok');
  });

  test('5,000 decisions go in one request, cover only what they name, and can be undone', async () => {
    const { id, owner, contributor } = await family(server);
    const ids = await plantLetters(id, [contributor], LIMITS.decisionsPerRequest);
    await addMemory(contributor, id, LETTER);
    const decideAll = async (...args: Parameters<typeof decision>) => {
      const decisions = ids.map((memoryId) => ({ memoryId, ...decision(...args) }));
      const { results } = await owner.call('reviewMemories', { ...byId(id), body: { decisions } });
      expect(results.map(({ memoryId, refusal }) => refusal ?? memoryId)).toEqual(ids);
      return (await owner.call('getCapsule', byId(id))).counts.byReview;
    };
    expect(await decideAll('approved')).toEqual({ pending: 1, approved: 5000, left_out: 0 });
    expect(await decideAll('pending', 'approved')).toEqual({
      pending: 5001,
      approved: 0,
      left_out: 0,
    });
    await server.database.sql.deleteFrom('memories').where('capsule_id', '=', id).execute();
  });
});

describe('fading', () => {
  test('a pending memory has faded as soon as it is read, and can still be approved', async () => {
    const { id, owner, contributor } = await family(server);
    const letter = await addMemory(contributor, id, LETTER);
    const { firstFadeAt } = await owner.call('getCapsule', byId(id));
    server.clock.set(Date.parse(firstFadeAt!) - HOUR);
    expect(await memoriesOf(contributor, id)).toMatchObject([
      { review: 'pending', fadeAt: firstFadeAt },
    ]);
    server.clock.advance(HOUR);
    expect(await memoriesOf(contributor, id)).toMatchObject([
      { review: 'left_out', hasFaded: true },
    ]);
    const [event] = await activityOf(owner, id);
    expect(event).toMatchObject({ type: 'left_out', actor: null, at: firstFadeAt });

    await expect(review(owner, letter, 'approved')).rejects.toThrow('already_decided');
    expect(await review(owner, letter, 'approved', 'left_out')).toMatchObject({ hasFaded: false });
  });

  test('a decision undone after the fade day gets new time instead of fading at once', async () => {
    const { id, owner } = await family(server);
    const letter = await addMemory(owner, id, LETTER);
    await review(owner, letter, 'approved');
    server.clock.advance(31 * DAY);
    await review(owner, letter, 'pending', 'approved');
    server.clock.advance(29 * DAY);
    expect(await memoriesOf(owner, id)).toMatchObject([{ review: 'pending' }]);
  });

  test('owners are reminded 7 days and 1 day ahead, once for all that fade together', async () => {
    const { id, owner, coOwner, contributor } = await family(server);
    const start = server.clock.now();
    for (let count = 0; count < 4; count++) {
      await addMemory(contributor, id, LETTER);
      server.clock.advance(HOUR);
    }
    const { firstFadeAt } = await owner.call('getCapsule', byId(id));
    const remindedAt: number[] = [];
    for (let hour = 22 * 24; hour < 31 * 24; hour += 2) {
      server.clock.set(start + hour * HOUR + 30 * MINUTE);
      await Promise.all([server.runJobs(), server.runJobs()]);
      if ((await noticesOf(owner, 'fading_soon')).length > remindedAt.length)
        remindedAt.push(hour / 24);
    }
    expect(remindedAt).toEqual([23, 29]);
    const reminder = { capsuleId: id, memoryCount: 4, dueAt: firstFadeAt };
    expect(await noticesOf(coOwner, 'fading_soon')).toMatchObject([reminder, reminder]);
    expect(await noticesOf(contributor, 'fading_soon')).toEqual([]);
  });

  test('in the last week, a stream of new memories brings one reminder a day', async () => {
    const { id, owner, contributor } = await family(server, 6 * DAY);
    for (let count = 0; count < 12; count++) {
      await addMemory(contributor, id, LETTER);
      await server.runJobs();
      server.clock.advance(3 * HOUR);
    }
    expect(await noticesOf(owner, 'fading_soon')).toMatchObject([
      { memoryCount: 1 },
      { memoryCount: 9 },
    ]);
  });
});
