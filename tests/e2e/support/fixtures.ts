import AxeBuilder from '@axe-core/playwright';
import { type BrowserContextOptions, expect, type Page, test as base } from '@playwright/test';

import type { Actor } from '../../../tools/support/actor';
import { PHONE, signInBrowser, WEB_ROOT } from '../../../tools/support/browser';
import { startWorld, type World } from '../../support/world';

export { expect };

/** Opens a path in a browser of its own, signed in as that person, or signed out for null. */
type Visit = (who: Actor | null, path?: string, options?: BrowserContextOptions) => Promise<Page>;

/** Every test also fails on an uncaught error, a policy violation or a request to another host. */
export const test = base.extend<{ world: World; visit: Visit }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from this pattern.
  world: async ({}, use) => {
    const world = await startWorld({ webRoot: WEB_ROOT });
    await use(world);
    await world.close();
  },

  visit: async ({ browser, world }, use, testInfo) => {
    const contexts = [];
    const faults: string[] = [];
    const loggedErrors: string[] = [];
    await use(async (who, path = '/', options = {}) => {
      const context = await browser.newContext({ ...PHONE, baseURL: world.server.url, ...options });
      contexts.push(context);
      context.on('weberror', (webError) => faults.push(String(webError.error().stack)));
      context.on('console', (message) => {
        if (message.type() === 'error') loggedErrors.push(message.text());
        if (message.text().includes('Content Security Policy')) faults.push(message.text());
      });
      context.on('request', (request) => {
        const { protocol, hostname } = new URL(request.url());
        const isForeign = /^(http|ws)/.test(protocol) && hostname !== '127.0.0.1';
        if (isForeign) faults.push(`Request to ${request.url()}`);
      });
      const page = who ? await signInBrowser(context, who) : await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    // What the error boundary caught shows only here.
    if (testInfo.errors.length > 0) console.error(loggedErrors.join('\n'));
    expect(faults).toEqual([]);
  },
});

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => [id, ...nodes.map(({ html }) => html)])).toEqual([]);
}
