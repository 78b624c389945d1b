import { test as base, expect } from '@playwright/test';
import { launchSandbox } from '../../apps/server/src/__tests__/support/command.ts';
import { createDatabase, onPostgres } from '../../apps/server/src/__tests__/support/database.ts';
import { storedSession } from './sign-in.ts';

const QUICK_START = `--import=${new URL('quick-start.js', import.meta.url)}`;

export const test = base.extend({
  /** An empty shop of the test's own, with the API helpers of the server's tests. */
  // eslint-disable-next-line no-empty-pattern
  async shop({}, use) {
    const database = onPostgres ? await createDatabase() : undefined;
    const flags = database ? ['--data', test.info().outputPath('data')] : ['--memory'];
    const env = { DATABASE_URL: database?.url ?? '', NODE_OPTIONS: QUICK_START };
    const shop = await launchSandbox(flags, { env });
    await use(shop);
    await shop.stop();
    await database?.drop();
  },

  baseURL: ({ shop }, use) => use(shop.url),

  /** Opens the app on a phone of its own: freshly installed, or signed in as `account`. */
  async phone({ browser, shop }, use) {
    const contexts = [];
    const crashes = [];
    await use(async (account, contextOptions) => {
      const storageState = account && {
        cookies: [],
        origins: [{ origin: shop.url, localStorage: storedSession(account) }],
      };
      const context = await browser.newContext({
        baseURL: shop.url,
        storageState,
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => crashes.push(error));
      await page.goto('/');
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
});

export { expect };
