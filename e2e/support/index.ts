import AxeBuilder from '@axe-core/playwright';
import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';

import { type Account, TestServer } from './server';
import { signedInStorage } from './signedInStorage';
import { tapUnhurriedly } from './unhurried';

export { expect };
export { type Account, TestServer } from './server';

export const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 393, height: 852 },
  landscape: { width: 852, height: 393 },
  tablet: { width: 820, height: 1180 },
};

interface DeviceOptions extends BrowserContextOptions {
  /** Starts with this account's session, as if it had signed in here before. */
  signedInAs?: Account;
  /** The first page to open. */
  path?: string;
  /** Runs before the first page loads, to watch requests or add a script. */
  prepare?: (page: Page) => unknown;
}

export type NewDevice = (options?: DeviceOptions) => Promise<Page>;

export const test = base.extend<{ newDevice: NewDevice }, { server: TestServer }>({
  server: [
    async ({}, use) => {
      const server = await TestServer.launch();
      await use(server);
      await server.dispose();
    },
    { scope: 'worker' },
  ],

  // Each device is a browser context, with storage of its own. An uncaught error on any fails the test.
  newDevice: async ({ browser, server }, use) => {
    const contexts: BrowserContext[] = [];
    const errors: Error[] = [];
    await use(async ({ path = '/', signedInAs, prepare, ...options } = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        viewport: VIEWPORTS.phone,
        serviceWorkers: 'block',
        storageState: signedInAs && signedInStorage(options.baseURL ?? server.url, signedInAs),
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (thrown) => errors.push(thrown.error()));
      const page = await context.newPage();
      await tapUnhurriedly(page);
      await prepare?.(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors, 'uncaught errors in the page').toEqual([]);
  },
});

/** Fails on anything that axe-core rates serious or critical in what the page shows now. */
export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  expect(serious).toEqual([]);
}
