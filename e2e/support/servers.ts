/** The ports of the servers that Playwright starts, apart from those of `npm run dev`. */
const FIRST_PORT = Number(process.env.E2E_FIRST_PORT ?? 18_000);

export const API_PORT = FIRST_PORT;
export const FAKE_PROVIDERS_PORT = FIRST_PORT + 1;
export const PREVIEW_PORT = FIRST_PORT + 2;

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const FAKE_PROVIDERS_URL = `http://127.0.0.1:${FAKE_PROVIDERS_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
