import { expect, test } from 'vitest';

import { firstBelievableDay } from '@/services/photo/takenDay';

import { cameraPhoto, insertAt, pngChunk, quarters, xmpPacket } from '../support/photoFiles';
import { prepare } from './support';

const NOW = new Date('2026-03-10T22:00:00Z');

test.each([
  ['2021:07:04 23:59:59', '2021-07-04'],
  ['2021-07-04T00:10:00+14:00', '2021-07-04'],
  ['2021/7/4 12:00', '2021-07-04'],
  ['Sun, 04 Jul 2021 23:00:00 -1000', '2021-07-04'],
  ['1962:05:01 00:00:00', '1962-05-01'],
  ['2000:01:01 00:20:00', '2000-01-01'],
  ['2026:03:11 08:00:00', '2026-03-11'],
  ['2026:03:12 08:00:00', null],
  ['0000:00:00 00:00:00', null],
  ['    :  :     :  :  ', null],
  ['2021:02:30 10:00:00', null],
  ['2021:13:01 10:00:00', null],
  ['0001:01:01 00:00:00', null],
  ['1970:01:01 01:00:00', null],
  ['1969:12:31 19:00:00', null],
  ['2000:01:01 00:00:00', null],
])('%j is the day %j', (text, day) => {
  expect(firstBelievableDay([text], NOW)).toBe(day);
});

test('a nonsense date gives way to the next one', () => {
  expect(firstBelievableDay(['0000:00:00', '2020:01:02 03:04:05'], NOW)).toBe('2020-01-02');
});

test.each(['jpeg', 'png', 'webp', 'avif'] as const)('it is read from a %s', async (format) => {
  expect((await prepare(await cameraPhoto({ format }))).takenDay).toBe('2021-07-04');
});

test('the day it was taken, even if only XMP says so, wins over the day it was edited', async () => {
  const file = await quarters()
    .withExif({ IFD0: { DateTime: '2024:01:05 10:00:00' } })
    .withXmp(xmpPacket('photoshop:DateCreated="2018-09-30T21:00:00"'))
    .jpeg()
    .toBuffer();
  expect((await prepare(file)).takenDay).toBe('2018-09-30');
});

test('a screenshot has the day in its PNG text, and a bare file has none', async () => {
  const bare = await quarters().png().toBuffer();
  const dated = insertAt(bare, 33, pngChunk('tEXt', 'Creation Time\0Sun 04 Jul 2021 11:00:00 PM'));
  expect((await prepare(dated)).takenDay).toBe('2021-07-04');
  expect((await prepare(bare)).takenDay).toBeNull();
});
