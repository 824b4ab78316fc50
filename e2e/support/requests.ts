import type { Page } from '@playwright/test';

import { API_URL } from './servers';

/** Returns a live list of "METHOD /path" for API requests under `pathPrefix`. */
export function recordRequests(page: Page, pathPrefix: string): string[] {
  const requests: string[] = [];
  page.on('request', request => {
    if (request.url().startsWith(API_URL + pathPrefix)) {
      requests.push(`${request.method()} ${new URL(request.url()).pathname}`);
    }
  });
  return requests;
}

function createLatch(): { release: () => void; released: Promise<void> } {
  let release!: () => void;
  const released = new Promise<void>(resolve => {
    release = resolve;
  });
  return { release, released };
}

/**
 * Sends the next request that matches `pathGlob`, and delays its response until
 * the returned function is called.
 */
export async function holdResponse(
  page: Page,
  pathGlob: string,
): Promise<() => void> {
  const { release, released } = createLatch();
  await page.route(
    API_URL + pathGlob,
    async route => {
      const response = await route.fetch();
      await released;
      await route.fulfill({ response });
    },
    { times: 1 },
  );
  return release;
}

/** Delays the API requests that match `pathGlob` until the returned function is called. */
export async function holdRequests(
  page: Page,
  pathGlob: string,
): Promise<() => void> {
  const { release, released } = createLatch();
  await page.route(API_URL + pathGlob, async route => {
    await released;
    await route.fallback();
  });
  return release;
}

/** Fails the API requests that match `pathGlob` until the returned function is called. */
export async function failRequests(
  page: Page,
  pathGlob: string,
): Promise<() => Promise<void>> {
  await page.route(API_URL + pathGlob, route => route.abort());
  return () => page.unroute(API_URL + pathGlob);
}
