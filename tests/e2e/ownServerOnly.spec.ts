import { landscapeJpeg, sampleLetter, samplePhoto } from '../../tools/support/sampleMemories';
import { button, chooseFromMenu, heading } from './support/capsuleScreens';
import { expect, test } from './support/fixtures';

test('the app contacts no host but its own server, on a tour of its screens', async ({
  world,
  visit,
}) => {
  const ada = await world.person('Ada');
  const id = await ada.createCapsule({ title: 'Our year', cover: await landscapeJpeg('cover') });
  await ada.add(id, await samplePhoto(1));
  await ada.add(id, sampleLetter('See https://example.test/elsewhere'));
  await ada.client.people.invite(id, 'viewer');

  // Without the content security policy, which would stop a stray request before it was seen.
  const page = await visit(ada, '/health', { bypassCSP: true });
  const origins = new Set<string>();
  const note = (url: string) => url.startsWith('data:') || origins.add(new URL(url).origin);
  page.context().on('request', (request) => note(request.url()));
  page.on('websocket', (socket) => note(socket.url()));

  await page.goto('/');
  await expect(page.getByTestId('cover-photo')).toBeVisible();
  await button(page, /Our year Opens in/).click();
  await expect(page.getByTestId('memory-tile')).toHaveCount(2);

  await chooseFromMenu(page, 'People');
  await page.getByTestId('open-invitations').getByRole('button').click();
  await expect(button(page, 'Copy QR code')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await chooseFromMenu(page, 'Activity');
  await expect(page.getByTestId('activity-created')).toBeVisible();
  await button(page, 'Back').click();
  await chooseFromMenu(page, 'Settings');
  await expect(heading(page, 'Capsule settings')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Add memory').click();
  for (const name of ['Video', 'Voice', 'Letter']) await page.getByRole('tab', { name }).click();
  await expect(page.getByRole('textbox', { name: 'Your letter' })).toBeVisible();

  await page.goto(`/capsule/${id}/review`);
  await expect(page.getByRole('button', { name: /^Approve/ }).first()).toBeVisible();
  await page.goto(`/capsule/${id}`);
  await page.getByTestId('memory-tile').first().click();
  await expect(page).toHaveURL(/\/memory\//);

  await page.goto('/');
  await button(page, 'Join').click();
  await expect(heading(page, 'Join a capsule')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await button(page, 'Create an account').click();
  await expect(heading(page, 'Create your account')).toBeVisible();

  expect([...origins]).toEqual([world.server.url]);
});
