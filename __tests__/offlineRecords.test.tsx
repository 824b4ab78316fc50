import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { SavedTrade } from '../src/store/api/types';
import recordsVersion1 from './fixtures/recordsVersion1.json';
import {
  api,
  expectText,
  launchApp,
  phone,
  pressControls,
  serveLeague,
  storeSession,
  waitForRemoval,
} from './support/app';
import { buildSavedTrade } from './support/builders';
import { createResponse } from './support/FakeApi';
import { ALLEN, CHASE, LEAGUE, NABERS } from './support/sampleData';

const NEWER_TRADE = buildSavedTrade([[NABERS], [CHASE]]);
const OLDER_TRADE = buildSavedTrade([[NABERS], [ALLEN]], { id: 'trade-2' });

/** Serves one trade per page. */
function serveHistory(trades: SavedTrade[]): void {
  api.setHandler('GET /trades', ({ query }) => {
    const index = Number(query.cursor ?? 0);
    return createResponse({
      trades: trades.slice(index, index + 1),
      nextCursor: index + 1 < trades.length ? String(index + 1) : null,
    });
  });
}

async function restartOffline(): Promise<void> {
  act(() => phone.setOnline(false));
  await launchApp();
}

function deleteRow(title: string): void {
  fireEvent(screen.getByText(title), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}

beforeEach(() => storeSession());

describe('records in format version 1, offline', () => {
  beforeEach(() => {
    for (const [key, record] of Object.entries(recordsVersion1)) {
      phone.records.set(key, JSON.stringify(record));
    }
    phone.setOnline(false);
  });

  it('all open', async () => {
    await launchApp();

    await pressControls('Continue trade', 'Evaluate');
    await expectText('Gridiron Gang wins by 300');
    await expectText(/^Values may be stale/);

    await pressControls('Back', 'Back', 'Nabers for Allen');
    await expectText('Clear win · 20.0% gap');

    await pressControls('Back', 'Sunday Syndicate', 'Trade ideas');
    await expectText('With Blitz Brigade');

    await pressControls('My team', 'Advisor');
    await expectText('Go all in this season');

    await pressControls('Back', 'Back', 'MLB', 'Rankings');
    await expectText('Ronald Acuña Jr.');

    await pressControls('Back', 'Account');
    await expectText('12 of 150 AI uses');
    expect(phone.services.crashReporter.recordError).not.toHaveBeenCalled();
  });

  it.each([
    ['truncated JSON', '{"formatVersion":1,"data":{"tra'],
    ['another shape', '{"formatVersion":1,"data":{"trades":7}}'],
    ['a later format version', '{"formatVersion":2,"data":{}}'],
  ])('survive one record with %s', async (_damage, json) => {
    phone.records.set('user/trades/00000', json);

    await launchApp();

    await expectText('Nabers for Allen');
    await expectText('Sunday Syndicate');
    await expectText('Continue trade');
    expect(phone.services.crashReporter.recordError).toHaveBeenCalledTimes(1);
  });

  it('do not expire', async () => {
    const clock = jest.spyOn(Date, 'now');
    clock.mockReturnValue(Date.parse('2040-01-01'));

    await launchApp().finally(() => clock.mockRestore());

    await expectText('Nabers for Chase');
    await expectText('Sunday Syndicate');
  });

  it("lose the user's part after an interrupted sign-out", async () => {
    phone.keychainValue = null;

    await launchApp();

    await waitFor(() => expect(phone.listUserRecordKeys()).toEqual([]));
    expect(phone.records.get('builder')).not.toContain('Gridiron Gang');
  });

  it('outlast a launch at which the keychain is unreadable', async () => {
    jest
      .spyOn(phone.services.tokenStorage, 'load')
      .mockRejectedValueOnce(new Error('The keychain is locked.'));
    await launchApp();
    expect(screen.queryByText('Sunday Syndicate')).toBeNull();

    await launchApp();

    await expectText('Sunday Syndicate');
  });

  it('are refreshed when the connection returns', async () => {
    serveLeague({ ...LEAGUE, name: 'Renamed League' });
    await launchApp();

    act(() => phone.setOnline(true));

    await expectText('Renamed League');
  });
});

describe('history', () => {
  beforeEach(async () => {
    serveHistory([NEWER_TRADE, OLDER_TRADE]);
    await launchApp();
    await expectText('Nabers for Allen');
  });

  it('opens every page after an offline restart', async () => {
    await restartOffline();

    const titles = screen.getAllByText(/^Nabers for/);
    expect(titles.map(title => title.props.children)).toEqual([
      'Nabers for Chase',
      'Nabers for Allen',
    ]);
  });

  it('deletes for good through the accessibility action', async () => {
    api.setHandler(`DELETE /trades/${OLDER_TRADE.id}`, () => {
      serveHistory([NEWER_TRADE]);
      return createResponse();
    });
    await pressControls('See all: Recent trades');

    deleteRow('Nabers for Allen');
    await waitForRemoval('Nabers for Allen');
    await restartOffline();

    await expectText('Nabers for Chase');
    expect(screen.queryByText('Nabers for Allen')).toBeNull();
  });

  it('forgets a stored page that the server no longer has', async () => {
    serveHistory([NEWER_TRADE]);
    await launchApp();
    await waitForRemoval('Nabers for Allen');

    await restartOffline();

    expect(screen.getAllByText(/^Nabers for/)).toHaveLength(1);
  });

  it('refuses a deletion offline and keeps the row', async () => {
    await pressControls('See all: Recent trades');
    act(() => phone.setOnline(false));

    deleteRow('Nabers for Allen');

    await expectText("You're offline.");
    await expectText('Nabers for Allen');
  });
});

describe('a league', () => {
  const recordKey = `user/league/${LEAGUE.id}`;

  beforeEach(async () => {
    serveLeague(LEAGUE);
    await launchApp();
    await waitFor(() => expect(phone.records.has(recordKey)).toBe(true));
  });

  it('is usable offline without having been opened', async () => {
    await restartOffline();

    await pressControls(LEAGUE.name, 'Build a trade');

    await expectText('Blitz Brigade');
  });

  it('is forgotten once another phone has deleted it', async () => {
    api.setResponse('GET /leagues', { leagues: [] });

    await launchApp();

    await waitFor(() => expect(phone.records.has(recordKey)).toBe(false));
  });
});

it('keeps working when the storage is full', async () => {
  phone.services.keyValueStorage.setItem = () =>
    Promise.reject(new Error('The database is full.'));
  await launchApp();

  await pressControls('Rankings');

  await expectText(CHASE.name);
  expect(phone.services.crashReporter.recordError).toHaveBeenCalled();
});
