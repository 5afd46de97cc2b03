import type { Page } from '@playwright/test';

import { button, chooseFromMenu, heading, toast } from './support/capsuleScreens';
import { expect, expectAccessible, test } from './support/fixtures';

const clipboard = (page: Page) => page.evaluate(() => navigator.clipboard.readText());
const role = (page: Page, name: string) => page.getByRole('radio', { name: RegExp(`^${name}`) });
const openMember = (page: Page, name: string) =>
  page.getByTestId('members').getByRole('button', { name }).click();

test('acceptance 4: one tap copies the PIN, and the toast says so', async ({ world, visit }) => {
  const ada = await world.person('Ada');
  const id = await ada.createCapsule();
  const page = await visit(ada);
  await button(page, 'People: 1 member').click();
  await button(page, 'Invite').click();
  await role(page, 'Viewer').click();
  await button(page, 'Create invitation').click();

  await button(page, 'Copy PIN').click();
  await expect(toast(page, 'PIN copied')).toBeVisible();
  const [invitation] = await ada.client.people.invitations(id);
  expect(invitation).toMatchObject({ role: 'viewer', pin: expect.stringMatching(/^\d{4}$/) });
  expect(await clipboard(page)).toBe(invitation.pin);

  await button(page, 'Copy link').click();
  await expect(toast(page, 'Link copied')).toBeVisible();
  expect(await clipboard(page)).toBe(invitation.link);

  await button(page, 'Copy QR code').click();
  await expect(toast(page, 'QR code copied')).toBeVisible();
  const copiedTypes = await page.evaluate(async () => (await navigator.clipboard.read())[0].types);
  expect(copiedTypes).toEqual(['image/png']);
  await expectAccessible(page);

  await button(page, 'Close').click();
  await page.getByTestId('open-invitations').getByRole('button').click();
  await button(page, 'Revoke invitation').click();
  await page
    .getByRole('dialog', { name: 'Revoke this invitation?' })
    .getByRole('button', { name: 'Revoke' })
    .click();
  await expect(page.getByTestId('closed-invitations')).toContainText('Revoked');
});

test("acceptance 10: the only owner's other roles are disabled, with the reason", async ({
  world,
  visit,
}) => {
  const [ada, bo] = await Promise.all([world.person('Ada'), world.person('Bo')]);
  const id = await ada.createCapsule();
  await ada.bringIn(id, bo);
  const page = await visit(ada, `/capsule/${id}/people`);

  await openMember(page, 'Ada');
  for (const name of ['Contributor', 'Viewer']) {
    await expect(role(page, name)).toBeDisabled();
    await expect(role(page, name)).toContainText('A capsule needs at least one owner.');
  }
  await expectAccessible(page);
  await button(page, 'Close').click();

  await test.step('a role change fails at once offline, and is saved online', async () => {
    await openMember(page, 'Bo');
    await role(page, 'Owner').click();
    await page.context().setOffline(true);
    await button(page, 'Save').click();
    await expect(toast(page, "You're offline")).toBeVisible();
    await page.context().setOffline(false);
    await button(page, 'Save').click();
    await expect(toast(page, 'Role saved')).toBeVisible();
    expect((await bo.client.capsules.get(id)).role).toBe('owner');
  });

  await test.step('a second owner frees the first, until the opening fixes the roles', async () => {
    await openMember(page, 'Ada');
    await expect(role(page, 'Viewer')).toBeEnabled();
    await world.reachOpening(ada, id);
    await expect(role(page, 'Viewer')).toContainText('Roles are fixed after opening.');
    await expect(role(page, 'Viewer')).toBeDisabled();
  });
});

test('a removed member is told so, and a blocked one cannot ask again', async ({
  world,
  visit,
}) => {
  const [ada, bo, cem] = await Promise.all(['Ada', 'Bo', 'Cem'].map((name) => world.person(name)));
  const [id, otherId] = [await ada.createCapsule(), await ada.createCapsule({ title: 'Other' })];
  await ada.bringIn(id, bo);
  await ada.bringIn(otherId, bo);
  await ada.bringIn(id, cem);
  const bosPage = await visit(bo, `/capsule/${otherId}`);
  await expect(heading(bosPage, 'Other')).toBeVisible();
  const page = await visit(ada, `/capsule/${id}`);
  await chooseFromMenu(page, 'People');

  await openMember(page, 'Cem');
  await button(page, 'Remove from capsule').click();
  await button(page, 'Remove').click();
  await expect(page.getByTestId('members')).not.toContainText('Cem');
  expect(await cem.client.capsules.list()).toEqual([]);

  await openMember(page, 'Bo');
  await button(page, 'Block').click();
  await page
    .getByRole('dialog', { name: 'Block Bo?' })
    .getByRole('button', { name: 'Block' })
    .click();
  await expect(heading(bosPage, "You're not in this capsule")).toBeVisible();
  expect(await bo.client.capsules.list()).toEqual([]);

  const { link, pin } = await ada.client.people.invite(id, 'viewer');
  await bosPage.goto(link);
  await bosPage.getByLabel('PIN').fill(pin);
  await button(bosPage, 'Ask to join').click();
  await expect(bosPage.getByText('You cannot join this capsule.')).toBeVisible();
});
