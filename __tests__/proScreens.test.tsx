import { act, screen } from '@testing-library/react-native';

import type { Account } from '../src/store/api/types';
import {
  api,
  expectText,
  launchApp,
  phone,
  pressControls,
  serveLeague,
  storeSession,
} from './support/app';
import {
  buildAccount,
  buildAiRequest,
  buildProAccount,
  REPORT_HEADLINE,
  REPORT_PITCH,
} from './support/builders';
import { createResponse } from './support/FakeApi';
import { LEAGUE } from './support/sampleData';

const PURCHASE_ROUTE = 'POST /billing/purchases';
const CREATION_ROUTE = 'POST /ai/advisor';
const POLLING_ROUTE = 'GET /ai/requests/request-1';
const PENDING_REQUEST = buildAiRequest({ status: 'pending', output: null });
const LIMIT_MESSAGE = 'Limit reached, resets on Feb 3, 2099.';

async function openMyTeam(account: Account): Promise<void> {
  storeSession(account);
  await launchApp();
  await pressControls(LEAGUE.name, 'My team');
  await expectText('Advisor');
}

async function pressAdvisor(account = buildProAccount()): Promise<void> {
  await openMyTeam(account);
  await pressControls('Advisor');
}

beforeEach(() => {
  serveLeague(LEAGUE);
  api.setResponse('GET /ai/requests/latest', { request: null });
  api.setResponse(CREATION_ROUTE, PENDING_REQUEST);
  api.setResponse(POLLING_ROUTE, buildAiRequest());
});

describe('the Paywall', () => {
  beforeEach(async () => {
    await pressAdvisor(buildAccount());
    await expectText('$29.99');
  });

  it.each([
    ['cancelled', /^Purchase cancelled/],
    ['pending', /^Your purchase is waiting for approval/],
    ['failed', /^The purchase didn’t go through/],
    ['offline', /^You're offline/],
  ] as const)('explains the outcome %s', async (outcome, message) => {
    phone.purchaseOutcome = outcome;

    await pressControls('Continue');

    await expectText(message);
    expect(api.getRequests(PURCHASE_ROUTE)).toEqual([]);
  });

  it('buys the chosen plan and continues to the report', async () => {
    api.setHandler(PURCHASE_ROUTE, () => {
      api.setResponse('GET /account', buildProAccount());
      return createResponse(buildProAccount());
    });

    await pressControls('Monthly', 'Continue');

    await expectText(REPORT_HEADLINE);
    expect(api.getRequests(PURCHASE_ROUTE)).toMatchObject([
      { body: { proof: expect.stringContaining('pro_monthly') } },
    ]);
  });

  it('leaves a purchase unfinished when the server refuses it', async () => {
    const finish = jest.spyOn(phone.services.billing, 'finish');
    api.setError(PURCHASE_ROUTE, 502, 'store_unavailable');

    await pressControls('Continue');

    await expectText(/Tap Restore in a minute/);
    expect(finish).not.toHaveBeenCalled();
  });

  it('does not charge a user who has subscribed on another phone', async () => {
    const purchase = jest.spyOn(phone.services.billing, 'purchase');
    api.setResponse('GET /account', buildProAccount());

    await pressControls('Continue');

    await expectText(REPORT_HEADLINE);
    expect(purchase).not.toHaveBeenCalled();
  });

  it('says when Restore cannot reach the store', async () => {
    phone.purchaseOutcome = 'offline';

    await pressControls('Restore');

    await expectText('Can’t reach the store. Try again.');
  });

  it('says when there is nothing to restore', async () => {
    await pressControls('Restore');

    await expectText('This store account has no subscription to restore.');
  });
});

it('submits at launch a purchase that the server has not seen', async () => {
  storeSession();
  await phone.services.billing.purchase('pro_monthly', 'billing-account');
  const interception = api.interceptRequest(PURCHASE_ROUTE);
  await launchApp();
  await pressControls('Account');
  await expectText('Free plan');

  const respond = await act(() => interception);
  respond(createResponse(buildProAccount()));

  await expectText('Pro monthly');
});

describe('a report', () => {
  it('is not requested at the limit', async () => {
    await pressAdvisor(buildProAccount({ aiUsesInPeriod: 150 }));

    await expectText(LIMIT_MESSAGE);
    const routes = api.getRequests().map(request => request.route);
    expect(routes.filter(route => route.includes('/ai/'))).toEqual([]);
  });

  it('is requested at the limit once the period has ended', async () => {
    const periodEnd = '2020-01-01T00:00:00Z';

    await pressAdvisor(buildProAccount({ aiUsesInPeriod: 150, periodEnd }));

    await expectText(REPORT_HEADLINE);
  });

  it("shows the server's limit when another phone spent the last use", async () => {
    api.setError(
      CREATION_ROUTE,
      429,
      'ai_limit_reached',
      '2099-02-03T12:00:00',
    );

    await pressAdvisor();

    await expectText(LIMIT_MESSAGE);
  });

  it('is refused offline', async () => {
    await openMyTeam(buildProAccount());
    act(() => phone.setOnline(false));

    await pressControls('Advisor');

    await expectText("You're offline.");
    expect(screen.queryByText('Team advisor')).toBeNull();
  });

  it('arrives by polling, and updates the uses left', async () => {
    api.setHandler(POLLING_ROUTE, () => {
      api.setResponse(POLLING_ROUTE, buildAiRequest());
      api.setResponse('GET /account', buildProAccount({ aiUsesInPeriod: 149 }));
      return createResponse(PENDING_REQUEST);
    });

    await pressAdvisor(buildProAccount({ aiUsesInPeriod: 148 }));

    await expectText('Writing your report…');
    await expectText(REPORT_HEADLINE);
    await expectText('1 AI use left');
    expect(api.getRequests(CREATION_ROUTE)).toHaveLength(1);
  });

  it('can be retried after a failure', async () => {
    api.setResponse(POLLING_ROUTE, {
      ...PENDING_REQUEST,
      status: 'failed',
      failureCode: 'timed_out',
    });
    await pressAdvisor();
    await expectText('Something went wrong on our side. No use was counted.');

    api.setResponse(POLLING_ROUTE, buildAiRequest());
    await pressControls('Retry');

    await expectText(REPORT_HEADLINE);
    expect(api.getRequests(CREATION_ROUTE)).toHaveLength(2);
  });

  it('costs no use when the server has it stored', async () => {
    api.setResponse('GET /ai/requests/latest', { request: buildAiRequest() });

    await pressAdvisor();

    await expectText(REPORT_HEADLINE);
    expect(api.getRequests(CREATION_ROUTE)).toEqual([]);
  });

  it('copies its pitch', async () => {
    await pressAdvisor();

    await pressControls('Copy pitch');

    await expectText('Pitch copied.');
    expect(phone.services.copyText).toHaveBeenCalledWith(REPORT_PITCH);
  });
});
