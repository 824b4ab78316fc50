import { onlineManager } from '@tanstack/react-query';

import { describeError } from '../src/i18n/formatText';
import { ApiClient } from '../src/store/api/ApiClient';
import { Session } from '../src/store/api/Session';
import { buildTokens } from './support/builders';
import {
  createErrorResponse,
  createResponse,
  FakeApi,
  type FakeResponse,
} from './support/FakeApi';
import { FakePhone } from './support/FakePhone';

const REFRESH_ROUTE = 'POST /auth/refresh';
const EXPIRED_TOKENS = buildTokens();
const NEW_TOKENS = buildTokens({
  accessToken: 'access-2',
  refreshToken: 'refresh-2',
});
const OTHER_USER_TOKENS = buildTokens({ ...NEW_TOKENS, userId: 'other-user' });
const UNAUTHORIZED = createErrorResponse(401, 'unauthorized');

const api = new FakeApi();
let phone: FakePhone;
let session: Session;
let client: ApiClient;

beforeEach(async () => {
  await api.start();
  api.setHandler('GET /account', ({ bearerToken }) =>
    bearerToken === NEW_TOKENS.accessToken
      ? createResponse({ plan: 'free' })
      : UNAUTHORIZED,
  );
  api.setResponse(REFRESH_ROUTE, NEW_TOKENS);
  phone = new FakePhone(api.url);
  const { tokenStorage, crashReporter } = phone.services;
  session = new Session(tokenStorage, error =>
    crashReporter.recordError(error as Error),
  );
  await session.setTokens(EXPIRED_TOKENS);
  client = new ApiClient(api.url, session);
  onlineManager.setOnline(true);
});

afterEach(async () => {
  jest.useRealTimers();
  await api.stop();
});

/** Sends a request, lets `route` time out, and resolves to the error. */
async function causeTimeout(route: string): Promise<unknown> {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
    advanceTimers: true,
  });
  const interception = api.interceptRequest(route);
  const failure = client.get('/account').catch(error => error);
  await interception;
  jest.advanceTimersByTime(15_000);
  return failure;
}

describe('an expired access token', () => {
  it('is refreshed once for concurrent requests', async () => {
    const results = await Promise.all(
      [1, 2, 3].map(() => client.get('/account')),
    );

    expect(results).toEqual(Array(3).fill({ plan: 'free' }));
    expect(api.getRequests(REFRESH_ROUTE)).toMatchObject([
      { bearerToken: EXPIRED_TOKENS.refreshToken },
    ]);
  });

  it('is not refreshed again for a 401 that arrives late', async () => {
    const interception = api.interceptRequest('GET /leagues');
    const slowRequest = client.get('/leagues');
    const respond = await interception;
    api.setResponse('GET /leagues', { leagues: [] });
    await client.get('/account');

    respond(UNAUTHORIZED);

    expect(await slowRequest).toEqual({ leagues: [] });
    expect(api.getRequests(REFRESH_ROUTE)).toHaveLength(1);
  });

  it('is replaced in the keychain', async () => {
    await client.get('/account');

    expect(phone.keychainValue).toBe(JSON.stringify(NEW_TOKENS));
  });

  it('causes one retry, and no more', async () => {
    api.setHandler('GET /account', () => UNAUTHORIZED);

    await expect(client.get('/account')).rejects.toMatchObject({
      code: 'unauthorized',
    });
    expect(api.getRequests('GET /account')).toHaveLength(2);
  });
});

describe('a refresh', () => {
  it('signs out when the server rejects it', async () => {
    api.setHandler(REFRESH_ROUTE, () => UNAUTHORIZED);

    await expect(client.get('/account')).rejects.toMatchObject({
      code: 'unauthorized',
    });
    expect([session.tokens, phone.keychainValue]).toEqual([null, null]);
  });

  it.each<[string, FakeResponse]>([
    ['a 503', createErrorResponse(503, 'service_unavailable')],
    ['a 429', createErrorResponse(429, 'rate_limited')],
    ["a proxy's 502", { status: 502, body: '<html>Bad Gateway</html>' }],
    ['a lost connection', 'disconnect'],
  ])('keeps the session after %s, and can be repeated', async (_, response) => {
    api.setHandler(REFRESH_ROUTE, () => response);
    await expect(client.get('/account')).rejects.toThrow();

    api.setResponse(REFRESH_ROUTE, NEW_TOKENS);

    expect(await client.get('/account')).toEqual({ plan: 'free' });
  });

  it('keeps the session after a timeout', async () => {
    expect(await causeTimeout(REFRESH_ROUTE)).toMatchObject({
      code: 'timeout',
    });
    expect(session.tokens).toEqual(EXPIRED_TOKENS);
  });

  it.each([
    ['a sign-out', null],
    ["another user's sign-in", OTHER_USER_TOKENS],
  ])('neither undoes %s nor retries after it', async (_, tokens) => {
    const interception = api.interceptRequest(REFRESH_ROUTE);
    const request = client.get('/account');
    const respond = await interception;

    await session.setTokens(tokens);
    respond(createResponse(NEW_TOKENS));

    await expect(request).rejects.toMatchObject({ code: 'unauthorized' });
    expect(session.tokens).toEqual(tokens);
    expect(api.getRequests('GET /account')).toHaveLength(1);
  });
});

describe('a request', () => {
  it('times out after 15 seconds', async () => {
    expect(describeError(await causeTimeout('GET /account'))).toBe(
      'Provider unavailable, try again',
    );
  });

  it('is refused offline without being sent', async () => {
    onlineManager.setOnline(false);

    const error = await client.post('/trades', {}).catch(failure => failure);

    expect(describeError(error)).toBe("You're offline.");
    expect(api.getRequests()).toEqual([]);
  });

  it('rejects with an error that holds no token', async () => {
    api.setHandler('GET /account', () => 'disconnect');

    const error = await client.get('/account').catch(failure => failure);

    expect(JSON.stringify(error)).not.toContain(EXPIRED_TOKENS.accessToken);
  });
});

describe('the session', () => {
  it('starts signed out when the keychain entry is damaged', async () => {
    await session.setTokens(null);
    phone.keychainValue = '{"accessToken":';

    await session.restore();

    expect(session.tokens).toBeNull();
    expect(phone.services.crashReporter.recordError).toHaveBeenCalledTimes(1);
  });

  it('notifies its listeners of a sign-out, but not of a refresh', async () => {
    const listener = jest.fn();
    session.subscribe(listener);

    await client.refreshTokens();
    expect(listener).not.toHaveBeenCalled();

    await session.setTokens(null);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
