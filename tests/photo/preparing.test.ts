import { createCipheriv } from 'node:crypto';

import sharp from 'sharp';
import { describe, expect, test, vi } from 'vitest';

import { LIMITS } from '@/domain/limits';
import { prepareCover, preparePhoto } from '@/services/photo/preparePhoto';

import {
  cameraPhoto,
  CLIP,
  ORIENTATIONS,
  pngClaiming,
  quarterColours,
  quarters,
  SECRET_PLACE,
  UPRIGHT,
} from '../support/photoFiles';
import { nodePhotoTools } from '../support/sharpRenderer';
import { prepare, sourceOf, textOf, verdictOn } from './support';

async function sizeOf(file: Uint8Array) {
  const { width, height } = await sharp(file).metadata();
  return [width, height];
}

describe.each(['jpeg', 'png', 'webp'] as const)('a %s', (format) => {
  test.each(ORIENTATIONS)('in orientation %i is upright in every part', async (orientation) => {
    const { content, parts } = await prepare(await cameraPhoto({ format, orientation }));
    expect(content).toMatchObject({ width: 96, height: 64 });
    for (const part of Object.values(parts)) expect(await quarterColours(part)).toEqual(UPRIGHT);
  });

  test('that is cut off anywhere is refused as cut off', async () => {
    const file = await cameraPhoto({ format });
    for (const length of [20, 300, file.length >> 1, file.length - 40]) {
      expect(await verdictOn(file.subarray(0, length)), `${length} bytes`).toBe('cut_off');
    }
  });
});

test.each(['avif', 'tiff'] as const)('%s becomes a full-size JPEG', async (format) => {
  const { content, parts } = await prepare(await cameraPhoto({ format }));
  expect(content).toMatchObject({ mimeType: 'image/jpeg', width: 96, height: 64 });
  expect(await quarterColours(parts.full)).toEqual(UPRIGHT);
  expect(textOf(parts.full)).not.toContain(SECRET_PLACE);
});

test.each([
  ['a large photo', 2400, 1800, [1600, 1200], [512, 384]],
  ['a small photo, never enlarged', 300, 400, [300, 400], [300, 400]],
  ['a panorama, whose tile is its middle', 4000, 500, [1600, 200], [512, 341]],
  ['a single row', 3000, 1, [1600, 1], [2, 1]],
])('preview and thumbnail of %s', async (_, width, height, preview, thumbnail) => {
  const { parts } = await prepare(await quarters({ width, height }).jpeg().toBuffer());
  expect([await sizeOf(parts.preview), await sizeOf(parts.thumbnail)]).toEqual([
    preview,
    thumbnail,
  ]);
});

test('the content hash follows the picture, not its metadata', async () => {
  const hashOf = async (file: Promise<Buffer>) => (await prepare(await file)).content.contentHash;
  const hash = await hashOf(cameraPhoto());
  expect(await hashOf(cameraPhoto({ takenAt: '2001:02:03 04:05:06' }))).toBe(hash);
  expect(await hashOf(cameraPhoto({ image: quarters({ grain: 2 }) }))).not.toBe(hash);
});

describe('refusals name their cause', () => {
  test.each([
    ['empty', ''],
    ['not_a_photo', 'Dear diary'],
    ['not_a_photo', '<svg xmlns="http://www.w3.org/2000/svg"><script>alert(1)</script></svg>'],
    ['not_a_photo', 'BMW service history, 2019 to 2024'],
    ['unsupported', 'FUJIFILMCCD-RAW 0201'],
    ['is_a_video', CLIP],
    ['damaged', Buffer.of(0xff, 0xd8, 0xff, 0xd9)],
  ])('%s for %j', async (reason, content) => {
    expect(await verdictOn(Buffer.from(content))).toBe(reason);
  });

  test('a progressive JPEG, an AVIF and a download padded with zeros are cut off', async () => {
    const progressive = await cameraPhoto({ options: { progressive: true } });
    const padded = await cameraPhoto();
    expect(await verdictOn(progressive.subarray(0, -30))).toBe('cut_off');
    expect(await verdictOn((await cameraPhoto({ format: 'avif' })).subarray(0, -30))).toBe(
      'cut_off',
    );
    expect(await verdictOn(padded.fill(0, padded.length - 200))).toBe('cut_off');
  });

  test('too many pixels, before anything is decoded', async () => {
    const renderer = { convert: vi.fn(), shrink: vi.fn() };
    const bomb = sourceOf(await pngClaiming(50_000, 50_000));
    await expect(preparePhoto(bomb, { ...nodePhotoTools, renderer })).rejects.toThrow(
      'too_many_pixels',
    );
    expect(renderer.shrink).not.toHaveBeenCalled();
  });

  test('too many bytes, having read only the start', async () => {
    const read = vi.fn(sourceOf(await cameraPhoto()).read);
    const huge = { size: LIMITS.photoBytes + 1, read };
    await expect(preparePhoto(huge, nodePhotoTools)).rejects.toThrow('too_many_bytes');
    expect(read.mock.calls).toEqual([[0, 128]]);
  });

  test('a file that went missing', async () => {
    const gone = { size: 1000, read: () => Promise.reject(new Error('No such file')) };
    await expect(preparePhoto(gone, nodePhotoTools)).rejects.toThrow('cannot_read');
  });
});

describe('a cover', () => {
  test('is upright and has no metadata', async () => {
    const file = await cameraPhoto({ orientation: 6 });
    const cover = await prepareCover(sourceOf(file), nodePhotoTools.renderer);
    expect(await quarterColours(cover)).toEqual(UPRIGHT);
    expect((await sharp(cover).metadata()).exif).toBeUndefined();
  });

  test('fits its limit even when the picture is noise', async () => {
    const raw = { width: 1280, height: 1280, channels: 3 } as const;
    const stream = createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16));
    const noise = await sharp(stream.update(Buffer.alloc(1280 * 1280 * 3)), { raw })
      .png()
      .toBuffer();
    const cover = await prepareCover(sourceOf(noise), nodePhotoTools.renderer);
    expect(cover.length).toBeLessThan(LIMITS.coverBytes);
  });
});
