import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { greyAt, inOldCodec, makeClip, marksIn } from '../support/clipFiles';
import { open } from '../video/support';
import { button } from './support/capsuleScreens';
import { expect, expectAccessible, test } from './support/fixtures';
import { alert, guestAdding, recordFor } from './support/recordings';

const PLACE = '+48.8584+002.2945/';

async function choose(page: Page, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a video').click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

const playing = (page: Page) =>
  page.locator('video').evaluate(({ currentTime, videoWidth, videoHeight }: HTMLVideoElement) => ({
    currentTime,
    size: [videoWidth, videoHeight],
  }));

async function expectToPlay(page: Page, size: number[]) {
  await button(page, /^Play video/).click();
  await expect.poll(async () => (await playing(page)).currentTime).toBeGreaterThan(0.4);
  expect((await playing(page)).size).toEqual(size);
}

async function dragBy(page: Page, name: string, distance: number) {
  const { x, y, width, height } = await page.getByRole('slider', { name }).boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 4 });
  await page.mouse.up();
}

test('a recorded video is H.264 and AAC, and someone else plays it', async ({ world, visit }) => {
  const { page, add } = await guestAdding(world, visit, 'Video');
  await button(page, 'Record video').click();
  await expect(page.getByRole('timer')).toHaveText('0:00 / 0:30');
  await expectAccessible(page);
  await recordFor(page, 3);
  await button(page, 'Stop recording').click();
  const { details, part, hasPart, view } = await add();

  const clip = await open(await part('full'));
  expect([await clip.video.getCodec(), await clip.audio.getCodec()]).toEqual(['avc', 'aac']);
  expect(details.content.mimeType).toBe('video/mp4');
  expect([hasPart('thumbnail'), hasPart('preview')]).toEqual([true, true]);
  await expectToPlay(await view(), [clip.width, clip.height]);
});

test('the camera stops by itself at 30 seconds and keeps the clip', async ({ world, visit }) => {
  const { page } = await guestAdding(world, visit, 'Video');
  await button(page, 'Record video').click();
  await recordFor(page, 2);
  await page.evaluate(() => {
    const now = performance.now.bind(performance);
    performance.now = () => now() + 30_000;
  });
  await expect(button(page, /^Play video/)).toBeVisible();
});

test('a picked clip keeps its turn and its day, and loses its location', async ({
  world,
  visit,
}) => {
  const { page, add } = await guestAdding(world, visit, 'Video');
  const raw = {
    'com.apple.quicktime.creationdate': '2019-02-12T00:27:12+0800',
    'com.apple.quicktime.location.ISO6709': PLACE,
  };
  const clip = await makeClip({ seconds: 4, format: 'mov', rotation: 90, tags: { raw } });
  await choose(page, 'IMG_0042.MOV', clip);
  const { details, part, view } = await add();

  expect(details).toMatchObject({ takenDay: '2019-02-12', content: { durationMs: 4000 } });
  expect((await part('full')).includes(PLACE)).toBe(false);
  expect(await sharp(await part('thumbnail')).metadata()).toMatchObject({ width: 64, height: 96 });
  await expectToPlay(await view(), [64, 96]);
});

test('acceptance 8: a 45-second video is refused with a trim prompt', async ({ world, visit }) => {
  const { page } = await guestAdding(world, visit, 'Video');
  await choose(page, 'speech.mp4', await makeClip({ seconds: 45 }));

  await expect(alert(page, 'This video is too long')).toContainText(
    'speech.mp4 runs for 0:45. Trim it to 30 seconds or less to add it.',
  );
  await expect(button(page, 'Trim video')).toBeVisible();
  await expect(page.getByTestId('add-to-capsule')).toBeHidden();
});

test('the trimmer adds what it shows and nothing else', async ({ world, visit }) => {
  const { page, add } = await guestAdding(world, visit, 'Video');
  await choose(page, 'speech.mp4', await makeClip({ seconds: 45, keyEverySeconds: 5 }));
  await button(page, 'Trim video').click();
  const filmstrip = page.getByTestId('filmstrip');
  await expect(filmstrip.locator('img')).toHaveCount(8);
  await expect(button(page, 'Play the selection')).toBeEnabled();
  await expectAccessible(page);

  const pixelsPerSecond = (await filmstrip.boundingBox()).width / 45;
  const [start, end] = ['Start', 'End'].map((name) => page.getByRole('slider', { name }));
  await dragBy(page, 'Start', 11 * pixelsPerSecond);
  await expect(start).toHaveAttribute('aria-valuetext', '0:10.0');
  await start.press('ArrowRight');
  await expect(start).toHaveAttribute('aria-valuetext', '0:15.0');
  await dragBy(page, 'End', -20 * pixelsPerSecond);
  await button(page, 'End later').click();
  await expect(end).toHaveAttribute('aria-valuetext', '0:16.5');

  await button(page, 'Start earlier').click();
  await button(page, 'Start later').click();
  await button(page, 'Play the selection').click();
  await expect.poll(async () => (await playing(page)).currentTime).toBeCloseTo(16.49, 2);
  await expect(button(page, 'Play the selection')).toBeVisible();

  await button(page, 'Use this part').click();
  const { part, view } = await add();
  const frames = marksIn(await part('full'), 'frame');
  expect([frames[0], frames.at(-1)]).toEqual([15_000, 16_480]);
  const sound = marksIn(await part('full'), 'sound');
  expect(sound.filter((ms) => ms < 15_000 || ms > 16_480)).toEqual([]);
  const [{ mean }] = (await sharp(await part('thumbnail')).stats()).channels;
  expect(mean).toBeCloseTo(((greyAt(15_000) - 16) * 255) / 219, -1);
  await expectToPlay(await view(), [96, 64]);
});

test('a clip that the browser cannot draw is trimmed and added, and the player says so', async ({
  world,
  visit,
}) => {
  const { page, add } = await guestAdding(world, visit, 'Video');
  await choose(page, '1998.mov', inOldCodec(await makeClip({ seconds: 40, format: 'mov' })));
  await button(page, 'Trim video').click();
  await expect(page.getByText('You can still trim it by time')).toBeVisible();
  await button(page, 'Use this part').click();
  const { details, hasPart, view } = await add();
  expect([details.content.durationMs, hasPart('thumbnail')]).toEqual([30_000, false]);

  const viewer = await view();
  await button(viewer, /^Play video/).click();
  await expect(viewer.getByText('This device can’t show this video')).toBeVisible();
});

test('a bad file is named with its cause, and the draft is kept', async ({ world, visit }) => {
  const { page } = await guestAdding(world, visit, 'Video');
  await page.getByLabel('Caption').fill('The first dance');
  const clip = await makeClip({ seconds: 5 });
  for (const [name, bytes, cause] of [
    ['nothing.mp4', Buffer.of(), 'The file is empty.'],
    ['notes.mov', Buffer.from('Not a film at all, only a note.'), 'It is not a video'],
    ['half.mp4', clip.subarray(0, clip.length / 2), 'The file is cut off.'],
  ] as const) {
    await choose(page, name, bytes);
    await expect(alert(page, `${name} was not added`)).toContainText(cause);
  }
  await expect(page.getByLabel('Caption')).toHaveValue('The first dance');
});
