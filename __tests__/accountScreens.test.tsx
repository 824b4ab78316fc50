import { act, screen, waitFor } from '@testing-library/react-native';

import {
  api,
  enterText,
  expectText,
  launchApp,
  openBuilder,
  phone,
  pressControls,
  requestCode,
  serveLeague,
  signIn,
  storeDraft,
  storeSession,
  waitForRemoval,
} from './support/app';
import {
  buildAccount,
  buildDraft,
  buildSavedTrade,
  buildTokens,
} from './support/builders';
import { createResponse } from './support/FakeApi';
import { CHASE, LEAGUE, NABERS } from './support/sampleData';

const DRAFT = buildDraft([[NABERS], [CHASE]]);
const SAVED_TRADE = buildSavedTrade([[NABERS], [CHASE]]);
const TRADE_TITLE = 'Nabers for Chase';

describe('sign-in', () => {
  beforeEach(async () => {
    await launchApp();
    await pressControls('Account', 'Sign in');
  });

  it('catches a mistyped address without a request', async () => {
    await enterText('E-mail', 'alex@example');
    await pressControls('Send code');

    await expectText('Enter an e-mail address like you@example.com.');
    expect(api.getRequests('POST /auth/request-code')).toEqual([]);
  });

  it('keeps the typed address when offline', async () => {
    act(() => phone.setOnline(false));

    await requestCode();

    await expectText("You're offline.");
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
      'alex@example.com',
    );
  });

  it('clears a wrong code and says so', async () => {
    api.setError('POST /auth/verify', 400, 'invalid_code');
    await requestCode();

    await enterText('Sign-in code', '111111');

    await expectText('That code is wrong or has expired.');
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
  });

  it('says until when a locked address must wait', async () => {
    const retryAt = new Date(2027, 0, 11, 14, 45).toISOString();
    api.setError('POST /auth/verify', 429, 'address_locked', retryAt);
    await requestCode();

    await enterText('Sign-in code', '111111');

    await expectText('Too many wrong codes. Try again at 2:45 PM.');
  });

  it('submits the digits of a pasted code', async () => {
    api.setResponse('POST /auth/verify', buildTokens());
    await requestCode();

    await enterText('Sign-in code', ' 123 456\n');

    await expectText('Free plan');
    expect(api.getRequests('POST /auth/verify')).toMatchObject([
      { body: { email: 'alex@example.com', code: '123456' } },
    ]);
  });
});

describe('Save', () => {
  it('saves the same trade after leading through sign-in', async () => {
    api.setResponse('POST /trades', SAVED_TRADE);
    await openBuilder(DRAFT);
    await pressControls('Evaluate', 'Save');

    await signIn();

    await expectText('Saved to your history.');
    expect(api.getRequests('POST /trades')).toMatchObject([
      { body: { assets: SAVED_TRADE.assets, id: expect.any(String) } },
    ]);
  });

  it('repeats the ID when retried after a lost response', async () => {
    storeSession();
    api.setHandler('POST /trades', () => 'disconnect');
    await openBuilder(DRAFT);
    await pressControls('Evaluate', 'Save');
    await expectText(/Can’t reach Fair Catch/);

    api.setResponse('POST /trades', SAVED_TRADE);
    await pressControls('Save');

    await expectText('Saved to your history.');
    const [firstRequest, secondRequest] = api.getRequests('POST /trades');
    expect(secondRequest).toEqual(firstRequest);
  });
});

describe('the end of a session', () => {
  beforeEach(() => {
    storeSession();
    serveLeague(LEAGUE);
    api.setResponse('GET /trades', { trades: [SAVED_TRADE], nextCursor: null });
  });

  it("removes the user's records and tokens, even offline", async () => {
    await launchApp();
    await expectText(TRADE_TITLE);
    act(() => phone.setOnline(false));

    await pressControls('Account', 'Sign out');

    await waitFor(() => expect(phone.listUserRecordKeys()).toEqual([]));
    expect(phone.keychainValue).toBeNull();
    expect(phone.records.has('public/players/NFL')).toBe(true);
  });

  it('leaves nothing for the next user, whose data fails to load', async () => {
    storeDraft({ ...DRAFT, leagueId: LEAGUE.id });
    await launchApp();
    await expectText(TRADE_TITLE);
    await expectText(LEAGUE.name);
    await pressControls('Account', 'Sign out');
    api.setError('GET /trades', 500, 'internal_error');
    api.setError('GET /leagues', 500, 'internal_error');
    api.setResponse('GET /account', buildAccount({ email: 'bo@example.com' }));

    await pressControls('Account', 'Sign in');
    await signIn(buildTokens({ userId: 'next-user' }));
    await expectText('bo@example.com');
    await pressControls('Back');

    await expectText('That didn’t load');
    expect(screen.queryByText(TRADE_TITLE)).toBeNull();
    expect(screen.queryByText(LEAGUE.name)).toBeNull();
    expect(screen.queryByText('Continue trade')).toBeNull();
  });

  it('stores nothing from a write that is answered afterwards', async () => {
    api.setResponse('GET /trades', { trades: [], nextCursor: null });
    const interception = api.interceptRequest('POST /trades');
    await openBuilder(DRAFT);
    await pressControls('Evaluate', 'Save');
    const respond = await act(() => interception);
    await pressControls('Back', 'Back', 'Account', 'Sign out');

    respond(createResponse(SAVED_TRADE));
    // A later round trip shows that the app has received the response.
    await pressControls('Account', 'Sign in');
    await requestCode();
    await expectText('Check your e-mail');

    expect(phone.listUserRecordKeys()).toEqual([]);
  });

  it('is explained when the server rejects the refresh', async () => {
    api.setError('GET /account', 401, 'unauthorized');
    api.setError('POST /auth/refresh', 401, 'unauthorized');

    await launchApp();

    await expectText('You were signed out. Sign in again to continue.');
    await waitForRemoval(TRADE_TITLE);
  });

  it('follows a confirmed deletion of the account', async () => {
    api.setResponse('DELETE /account');
    await launchApp();
    await expectText(TRADE_TITLE);

    await pressControls('Account', 'Delete account', 'Delete everything');

    await expectText('Your account was deleted.');
    await waitFor(() => expect(phone.listUserRecordKeys()).toEqual([]));
  });

  it('does not follow a failed deletion', async () => {
    api.setError('DELETE /account', 503, 'service_unavailable');
    await launchApp();

    await pressControls('Account', 'Delete account', 'Delete everything');

    await expectText(/Fair Catch is having trouble/);
    expect(phone.keychainValue).not.toBeNull();
  });
});

describe('the error boundary', () => {
  it('reports a rendering error and leads back to Home', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    storeSession();
    api.setResponse('GET /account', {
      ...buildAccount({ plan: 'pro_monthly' }),
      periodEnd: 'not a date',
    });
    await launchApp();

    await pressControls('Account', 'Back to Home');

    await expectText('New trade');
    expect(phone.services.crashReporter.recordError).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'RangeError' }),
    );
  });
});
