import type { Page } from '@playwright/test';

import { DAY, MINUTE } from '@/domain/time';

import { sampleLetter, samplePhoto } from '../../tools/support/sampleMemories';
import { button, toast } from './support/capsuleScreens';
import { expect, expectAccessible, test } from './support/fixtures';

const tiles = (page: Page) => page.getByTestId('memory-tile');

test('acceptance 11: at the opening every member is notified and sees only what was approved', async ({
  world,
  visit,
}) => {
  const members = await Promise.all(['Ada', 'Bo', 'Cem'].map((name) => world.person(name)));
  const [ada, bo, cem] = members;
  const id = await ada.createCapsule({ title: 'Our wedding' });
  await ada.bringIn(id, bo, 'contributor');
  await ada.bringIn(id, cem, 'viewer');
  const kept = await bo.add(id, await samplePhoto(1), { caption: 'First dance' });
  const leftOut = await bo.add(id, await samplePhoto(2), { caption: 'Blurry' });
  await ada.decide(id, [kept], 'approved');
  await ada.decide(id, [leftOut], 'left_out');
  await ada.client.capsules.seal(id);

  const pages = [];
  for (const member of members) pages.push(await visit(member));
  for (const page of pages) await expect(page.getByTestId('capsule-card')).toContainText('Sealed');
  await expectAccessible(pages[0]);

  const notified = pages.map((page) =>
    expect(toast(page, '“Our wedding” has opened')).toBeVisible(),
  );
  await Promise.all([world.reachOpening(ada, id), ...notified]);

  for (const page of pages) {
    await button(page, /Our wedding Opened on/).click();
    await expect(tiles(page)).toHaveCount(1);
    await expect(tiles(page)).toHaveAccessibleName(/First dance/);
  }
});

test('a sealed screen opens by itself after 18 years, and a surprise without its author', async ({
  world,
  visit,
}) => {
  const [ada, bo] = await Promise.all([world.person('Ada'), world.person('Bo')]);
  const opensAt = world.server.clock.now() + 18 * 366 * DAY;
  const id = await ada.createCapsule({ opensAt });
  await ada.bringIn(id, bo, 'owner');
  await ada.add(id, sampleLetter('Look in the attic'), { isSurprise: true });
  await bo.decide(id, [await bo.add(id, await samplePhoto(1))], 'approved');
  await bo.client.capsules.seal(id);
  ada.stop();
  bo.stop();

  const page = await visit(bo, '/health');
  await page.clock.install({ time: world.server.clock.now() + DAY });
  await page.goto(`/capsule/${id}`);
  await expect(page.getByRole('timer')).toHaveText(/^18 years/);
  await expect(page.getByText('1 memory inside')).toBeVisible();
  await expect(tiles(page)).toHaveCount(0);
  await expectAccessible(page);

  // No job runs, and with the live stream refused only the screen's own clock is left to notice.
  await page.route('**/events', (route) => route.fulfill({ status: 503 }));
  await page.reload();
  await expect(page.getByRole('timer')).toHaveText(/^18 years/);
  world.server.clock.set(opensAt);
  await page.clock.setSystemTime(opensAt + DAY + 10 * MINUTE);

  await expect(tiles(page)).toHaveCount(2);
  await expect(tiles(page).filter({ hasText: 'Look in the attic' })).toBeVisible();
});
