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

/** Delays the API requests that match `pathGlob` until the returned function is called. */
export async function holdRequests(
  page: Page,
  pathGlob: string,
): Promise<() => void> {
  let releaseRequests!: () => void;
  const release = new Promise<void>(resolve => {
    releaseRequests = resolve;
  });
  await page.route(API_URL + pathGlob, async route => {
    await release;
    await route.fallback();
  });
  return releaseRequests;
}

/** Fails the API requests that match `pathGlob` until the returned function is called. */
export async function failRequests(
  page: Page,
  pathGlob: string,
): Promise<() => Promise<void>> {
  await page.route(API_URL + pathGlob, route => route.abort());
  return () => page.unroute(API_URL + pathGlob);
}
