// Takes the README's screenshots from the demo: npm run build:web && npx tsx tools/demo/screenshots.ts
import { mkdirSync } from 'node:fs';

import sharp from 'sharp';

import { startTestServer } from '../../tests/support/server';
import { launchChromium, PHONE, signInBrowser, WEB_ROOT } from '../support/browser';
import { fillDemo } from './fill';

const FOLDER = 'docs/screenshots';
const LETTER =
  'Dear us,\nToday it rained at noon, and nobody minded. Do we still dance in the kitchen?';

async function main() {
  const server = await startTestServer({ webRoot: WEB_ROOT });
  const [owner] = await fillDemo(server.url, server.clock);
  const [collecting] = await owner.client.capsules.list();
  const { items } = await owner.client.api.call('listNotices', { query: {} });
  await owner.client.api.call('markNoticesRead', {
    body: { noticeIds: items.map(({ id }) => id) },
  });
  const context = await (await launchChromium()).newContext({ ...PHONE, deviceScaleFactor: 2 });
  const page = await signInBrowser(context, owner);
  const paths = {
    home: '/',
    capsule: `/capsule/${collecting.id}`,
    add: `/add?capsuleId=${collecting.id}`,
    review: `/capsule/${collecting.id}/review`,
  };

  mkdirSync(FOLDER, { recursive: true });
  for (const [name, path] of Object.entries(paths)) {
    await page.goto(server.url + path);
    if (name === 'add') {
      await page.getByRole('tab', { name: 'Letter' }).click();
      await page.getByRole('textbox', { name: 'Your letter' }).pressSequentially(LETTER);
    }
    // Long enough for the pictures to arrive.
    await page.waitForTimeout(3000);
    await sharp(await page.screenshot())
      .webp({ quality: 85 })
      .toFile(`${FOLDER}/${name}.webp`);
  }
  await context.browser().close();
}

main().then(() => process.exit());
