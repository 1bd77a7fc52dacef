import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { SESSION_STORAGE_KEY } from '../../dev/browser-controls';

import { DEFAULT_FONT_SCALE, prepareDevice, type DeviceOptions } from './device';
import type { Stack, TestLogin } from './stack';
import { createApi, registerUser, type Api, type Credentials, type NewUser } from './users';

export interface TestUser extends Credentials {
  api: Api;
}

interface Fixtures {
  stack: Stack;
  /** The system's text size on every device of the test. */
  fontScale: number;
  /** Registers a user through the API. */
  createUser(overrides?: NewUser): Promise<TestUser>;
  /** A user of the sample data. Every test shares it, so change nothing that it owns. */
  getTestLogin(login: TestLogin): TestUser;
  /** Opens `path` on a new device, signed in as `user`, or signed out when `user` is null. */
  openApp(user: TestUser | null, path?: string, options?: DeviceOptions): Promise<Page>;
}

function attachApi(stack: Stack, credentials: Credentials): TestUser {
  return { ...credentials, api: createApi(stack.apiUrl, credentials.token) };
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from it.
  stack: ({}, provide) => provide(JSON.parse(process.env.E2E_STACK ?? '')),

  fontScale: [DEFAULT_FONT_SCALE, { option: true }],

  createUser: ({ stack }, provide) =>
    provide(async (overrides = {}) => attachApi(stack, await registerUser(stack, overrides))),

  getTestLogin: ({ stack }, provide) =>
    provide((login) => attachApi(stack, stack.testLogins[login])),

  openApp: async ({ browser, stack, fontScale }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: string[] = [];

    await provide(async (user, path = '/', options = {}) => {
      // One context per device: a second tab cannot open the same SQLite database.
      const context = await browser.newContext({ baseURL: stack.webUrl });
      contexts.push(context);
      context.on('weberror', (event) => uncaughtErrors.push(String(event.error().stack)));

      const storage = { ...options.storage };
      if (user) {
        storage[SESSION_STORAGE_KEY] = JSON.stringify({
          token: user.token,
          userId: user.profile.id,
        });
      }
      await prepareDevice(context, stack.apiUrl, { fontScale, ...options, storage });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },
});

export { expect };
