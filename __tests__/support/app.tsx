import {
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import App from '../../App';
import type { Account, Insights, League } from '../../src/store/api/types';
import type { Draft } from '../../src/trade/draft';
import {
  buildAccount,
  buildDraft,
  buildInsights,
  buildPlayerList,
  buildTokens,
} from './builders';
import { createResponse, FakeApi } from './FakeApi';
import { FakePhone } from './FakePhone';
import { MLB_PLAYERS, NFL_PLAYERS } from './sampleData';

const SCREEN_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Each test starts with a new phone, and an API whose user has no data. */
export const api = new FakeApi();
export let phone: FakePhone;

configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
  await api.start();
  phone = new FakePhone(api.url);
  api.setHandler('GET /players', ({ query }) =>
    createResponse(
      buildPlayerList(query.sport === 'MLB' ? MLB_PLAYERS : NFL_PLAYERS),
    ),
  );
  api.setResponse('GET /account', buildAccount());
  api.setResponse('GET /trades', { trades: [], nextCursor: null });
  api.setResponse('GET /leagues', { leagues: [] });
});

afterEach(async () => {
  await closeApp();
  await api.stop();
});

let unmountApp: (() => Promise<void>) | undefined;

async function closeApp(): Promise<void> {
  await unmountApp?.();
  unmountApp = undefined;
}

/** Terminates a running app first, so a second call is a restart. */
export async function launchApp(): Promise<void> {
  await closeApp();
  unmountApp = render(
    <SafeAreaProvider initialMetrics={SCREEN_METRICS}>
      <App services={phone.services} />
    </SafeAreaProvider>,
  ).unmountAsync;
  await screen.findByText('Fair Catch');
}

export function storeSession(account: Account = buildAccount()): void {
  phone.storeTokens(buildTokens());
  api.setResponse('GET /account', account);
}

export function storeDraft(draft: Draft): void {
  const drafts = { NFL: draft, MLB: buildDraft([[], []]) };
  const record = { formatVersion: 1, data: { sport: 'NFL', drafts } };
  phone.records.set('builder', JSON.stringify(record));
}

export function serveLeague(
  league: League,
  insights: Insights = buildInsights(league),
): void {
  api.setResponse('GET /leagues', { leagues: [league] });
  api.setResponse(`GET /leagues/${league.id}`, league);
  api.setResponse(`GET /leagues/${league.id}/insights`, insights);
}

export async function expectText(text: string | RegExp): Promise<void> {
  await screen.findAllByText(text);
}

export async function waitForRemoval(text: string | RegExp): Promise<void> {
  await waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0));
}

/** Searches labels first, of which an open sheet's comes last, then texts. */
function getControl(name: string | RegExp) {
  const control =
    screen.queryAllByLabelText(name).at(-1) ?? screen.queryByText(name);
  if (!control) {
    throw new Error(`No control has the label or text "${name}".`);
  }
  return control;
}

export async function pressControls(...names: (string | RegExp)[]) {
  for (const name of names) {
    fireEvent.press(await waitFor(() => getControl(name)));
  }
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openBuilder(draft: Draft): Promise<void> {
  storeDraft(draft);
  await launchApp();
  await pressControls('Continue trade');
  await expectText('Evaluate');
}

/** Requests a code on the open Sign in screen. */
export async function requestCode(): Promise<void> {
  api.setResponse('POST /auth/request-code');
  await enterText('E-mail', 'alex@example.com');
  await pressControls('Send code');
}

/** Completes the open Sign in screen. */
export async function signIn(tokens = buildTokens()): Promise<void> {
  api.setResponse('POST /auth/verify', tokens);
  await requestCode();
  await enterText('Sign-in code', '123456');
  await waitForRemoval('Check your e-mail');
}
