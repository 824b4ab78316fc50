import { randomInt } from 'node:crypto';

import { expect, type Page, test as baseTest } from '@playwright/test';

import { ApiUser } from './ApiUser';
import { Phone } from './Phone';

interface Fixtures {
  phone: Phone;
  /** A phone with its own storage and connection. */
  secondPhone: Phone;
  /** A new user, signed in on the API but not yet on the phone. */
  user: ApiUser;
}

/** Fails the test when the app throws an uncaught error. */
async function providePhone(
  page: Page,
  provide: (phone: Phone) => Promise<void>,
): Promise<void> {
  const uncaughtErrors: Error[] = [];
  page.on('pageerror', error => uncaughtErrors.push(error));
  await provide(new Phone(page));
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().unrouteAll({ behavior: 'ignoreErrors' });
  expect(uncaughtErrors).toEqual([]);
}

export const test = baseTest.extend<Fixtures>({
  // Each test gets its own share of the limits that the API keeps per IP address.
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern
  extraHTTPHeaders: async ({}, provide) => {
    await provide({
      'X-Forwarded-For': `127.1.${randomInt(256)}.${randomInt(256)}`,
    });
  },
  phone: ({ page }, provide) => providePhone(page, provide),
  secondPhone: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await providePhone(await context.newPage(), provide);
    await context.close();
  },
  user: async ({ request }, provide) => {
    const user = new ApiUser(request);
    await user.signIn();
    await provide(user);
  },
});

export { expect };
