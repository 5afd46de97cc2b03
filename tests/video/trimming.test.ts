import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { LIMITS } from '@/domain/limits';
import { readTimeline } from '@/services/video/openClip';
import { prepareClip } from '@/services/video/prepareClip';
import { firstRange, lengthOf, moveEdge, slideRange, stepEdge } from '@/services/video/trimRange';

import { FRAME_MS, inOldCodec, makeClip, marksIn } from '../support/clipFiles';
import { clean, open } from './support';

const long = { seconds: 45, keyEverySeconds: 3 };

describe.each([
  ['MP4', () => makeClip(long)],
  ['MP4 with B-frames', () => makeClip({ ...long, isReordered: true })],
  ['fragmented MP4', () => makeClip({ ...long, format: 'fragmented' })],
  ['WebM without a length', () => makeClip({ ...long, format: 'liveWebm' })],
  ['an old codec', async () => inOldCodec(await makeClip({ ...long, format: 'mov' }))],
])('trimming %s', (_, make) => {
  test('leaves no byte of a frame or sound from outside the range', async () => {
    const original = await make();
    const timeline = await readTimeline(await open(original));
    const wish = fc.integer({ min: 0, max: 45_000 });

    const holds = fc.asyncProperty(wish, wish, async (startMs, endMs) => {
      const started = moveEdge(timeline, firstRange(timeline), 'start', startMs);
      const range = moveEdge(timeline, started, 'end', endMs);
      const { content, bytes } = await clean(original, range);

      const [frames, sound] = [marksIn(bytes, 'frame'), marksIn(bytes, 'sound')];
      expect(frames[0]).toBe(Math.round(range.startMs));
      expect(frames.at(-1)).toBeLessThanOrEqual(range.endMs);
      expect(frames.length).toBeGreaterThanOrEqual(lengthOf(range) / FRAME_MS - 2);
      expect(sound[0]).toBeGreaterThanOrEqual(Math.round(range.startMs));
      expect(sound.at(-1)).toBeLessThanOrEqual(range.endMs - 19);
      expect(sound.at(-1)! - sound[0]!).toBeGreaterThan(lengthOf(range) - 150);
      expect(Math.abs(content.durationMs - lengthOf(range))).toBeLessThan(100);
      expect(Math.abs(lengthOf(await open(bytes)) - content.durationMs)).toBeLessThan(50);
    });
    await fc.assert(holds, { seed: 8, numRuns: 8 });
  });
});

test('a cut between key frames is refused, not padded with hidden frames', async () => {
  const cutting = clean(await makeClip(long), { startMs: 4000, endMs: 9000 });
  await expect(cutting).rejects.toMatchObject({ cause: expect.any(RangeError) });
});

test('the poster comes from the part that is kept', async () => {
  const asked: number[] = [];
  await prepareClip(
    await open(await makeClip(long)),
    { startMs: 6000, endMs: 7000 },
    (requests) => {
      asked.push(...requests.map(({ atMs }) => atMs));
      return Promise.resolve([]);
    },
  );
  expect(asked).toEqual([6250, 6250]);
});

test('an end that another program only hid is left out', async () => {
  // A clip that starts before zero gets an edit list, which can then be shortened.
  const file = await makeClip({ ...long, hasSound: false, hiddenSeconds: 1 });
  const timeScale = file.readUInt32BE(file.indexOf('mvhd') + 16);
  file.writeUInt32BE(10 * timeScale, file.indexOf('elst') + 12);

  const { content, bytes } = await clean(file);
  expect(content.durationMs).toBe(10_000);
  expect(marksIn(bytes, 'frame').at(-1)).toBeLessThanOrEqual(11_000);
});

describe('the range', () => {
  const timeline = { startMs: 0, endMs: 85_000, keyFramesMs: [9000, 18_000, 60_000, 84_500] };

  test('begins as the first 30 seconds', () => {
    expect(firstRange(timeline)).toEqual({ startMs: 0, endMs: 30_000 });
  });

  test('has its start pulled along by an end that goes too far', () => {
    const range = moveEdge(timeline, firstRange(timeline), 'end', 40_000);
    expect(range).toEqual({ startMs: 18_000, endMs: 40_000 });
  });

  test('is always one that can be cut and added, whatever is done to it', () => {
    const edge = fc.constantFrom('start' as const, 'end' as const);
    const gesture = fc.tuple(fc.nat(2), edge, fc.integer({ min: -20_000, max: 120_000 }));
    const holds = fc.property(fc.array(gesture, { minLength: 1 }), (gestures) => {
      let range = firstRange(timeline);
      for (const [kind, side, ms] of gestures) {
        if (kind === 0) range = moveEdge(timeline, range, side, ms);
        if (kind === 1) range = slideRange(timeline, range, ms);
        if (kind === 2) range = stepEdge(timeline, range, side, ms % 2 === 0 ? 1 : -1);
        expect([0, ...timeline.keyFramesMs]).toContain(range.startMs);
        expect(range.endMs).toBeLessThanOrEqual(timeline.endMs);
        expect(lengthOf(range)).toBeGreaterThanOrEqual(1000);
        expect(lengthOf(range)).toBeLessThanOrEqual(LIMITS.videoMs);
      }
    });
    fc.assert(holds, { seed: 8, numRuns: 300 });
  });
});
