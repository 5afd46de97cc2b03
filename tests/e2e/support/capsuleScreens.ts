import type { Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });

/** Inside a sheet the toast is drawn twice, once over the sheet and once beneath it. */
export const toast = (page: Page, text: string) =>
  page.getByRole('alert').filter({ hasText: text }).last();

export async function chooseFromMenu(page: Page, name: string) {
  await button(page, 'More options').click();
  await page.getByRole('menuitem', { name }).click();
}
