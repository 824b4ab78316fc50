import { randomInt } from 'node:crypto';

import { expect, test as baseTest } from '@playwright/test';

import { ApiUser } from './ApiUser';
import { Phone } from './Phone';

interface Fixtures {
  phone: Phone;
  /** A new user, signed in on the API but not yet on the phone. */
  user: ApiUser;
}

export const test = baseTest.extend<Fixtures>({
  // Each test gets its own share of the limits that the API keeps per IP address.
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern
  extraHTTPHeaders: async ({}, provide) => {
    await provide({
      'X-Forwarded-For': `127.1.${randomInt(256)}.${randomInt(256)}`,
    });
  },
  phone: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await provide(new Phone(page));
    expect(uncaughtErrors).toEqual([]);
  },
  user: async ({ request }, provide) => {
    const user = new ApiUser(request);
    await user.signIn();
    await provide(user);
  },
});

export { expect };
