import { existsSync, readFileSync } from 'node:fs';

import { describe, expect, test } from 'vitest';

import { needsTrimming, readTimeline } from '@/services/video/openClip';
import { firstRange, lengthOf, stepEdge } from '@/services/video/trimRange';

import { clean, open } from './support';

const FOLDER = '../shared/media';
const TABLE = `${FOLDER}/expected.tsv`;
const ISO_6709 = /[+-]\d{2}\.\d{4}[+-]\d{3}\.\d{4}/;

const rows = existsSync(TABLE) ? readFileSync(TABLE, 'utf8').split('\n') : [];
const rowsWith = (result: string) =>
  rows.map((row) => row.split('\t')).filter((cells) => cells[1] === result);

describe.skipIf(rows.length === 0)('real camera files', () => {
  test.for(rowsWith('video'))('%s is added', async ([name, , shape, day]) => {
    const file = readFileSync(`${FOLDER}/${name}`);
    const clip = await open(file);
    expect(needsTrimming(clip)).toBe(false);
    if (day !== '-') expect(clip.captured?.day).toBe(day);

    const { content, bytes } = await clean(file);
    expect(content.height > content.width).toBe(shape === 'portrait');
    expect(bytes.toString('latin1')).not.toMatch(ISO_6709);
    const cleaned = await open(bytes);
    expect([cleaned.width, cleaned.height]).toEqual([content.width, content.height]);
    expect(await cleaned.audio?.getCodec()).toBe(await clip.audio?.getCodec());
  });

  test.for(rowsWith('trim'))('%s is too long, and can be trimmed', async ([name]) => {
    const file = readFileSync(`${FOLDER}/${name}`);
    const clip = await open(file);
    expect(needsTrimming(clip)).toBe(true);

    const timeline = await readTimeline(clip);
    const range = stepEdge(timeline, firstRange(timeline), 'start', 1);
    const trimmed = await open((await clean(file, range)).bytes);
    expect(Math.abs(lengthOf(trimmed) - lengthOf(range))).toBeLessThan(150);
  });
});
