/** Returns `url`, or throws when tokens sent to it would not be encrypted. */
export function requireHttps(url: string): string {
  if (!url.startsWith('https://')) {
    throw new Error(`API_URL must start with https://, but it is "${url}".`);
  }
  return url;
}
