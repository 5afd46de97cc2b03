// Takes the README's screenshots from the demo: npm run build:web && npx tsx tools/demo/screenshots.ts
import { mkdirSync } from 'node:fs';

import sharp from 'sharp';

import { startTestServer } from '../../tests/support/server';
import { launchChromium, PHONE, signInBrowser, WEB_ROOT } from '../support/browser';
import { fillDemo } from './fill';

const FOLDER = 'docs/screenshots';

async function main() {
  const server = await startTestServer({ webRoot: WEB_ROOT });
  const [owner] = await fillDemo(server.url, server.clock);
  const [collecting] = await owner.client.capsules.list();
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
    // Long enough for pictures to arrive and notices to go.
    await page.waitForTimeout(10_000);
    await sharp(await page.screenshot())
      .webp({ quality: 85 })
      .toFile(`${FOLDER}/${name}.webp`);
  }
  await context.browser().close();
}

main().then(() => process.exit());
