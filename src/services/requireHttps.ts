import type { ServiceUrls } from './types';

/** Returns `urls`, or throws when one is missing or would not be encrypted. */
export function requireHttps(urls: ServiceUrls): ServiceUrls {
  for (const [name, url] of Object.entries(urls)) {
    if (!url.startsWith('https://')) {
      throw new Error(
        `releaseUrls.${name} in app.json must start with https://, but it is "${url}".`,
      );
    }
  }
  return urls;
}
