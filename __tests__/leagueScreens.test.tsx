import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Insights, League } from '../src/store/api/types';
import {
  api,
  enterText,
  expectText,
  launchApp,
  phone,
  pressControls,
  serveLeague,
  storeSession,
} from './support/app';
import { buildInsights } from './support/builders';
import { createResponse } from './support/FakeApi';
import { CHASE, LEAGUE } from './support/sampleData';

const CONNECTION_ROUTE = 'POST /yahoo/connection';

function serveYahooStatus(isAvailable: boolean, isConnected = false): void {
  api.setResponse('GET /yahoo/status', { isAvailable, isConnected });
}

async function openImport(): Promise<void> {
  await launchApp();
  await pressControls('Import a league');
}

/** Submits a failing import, by whose answer the Yahoo status has arrived. */
async function importUnknownLeague(): Promise<void> {
  api.setError('POST /leagues/import', 404, 'league_not_found');
  await enterText('League ID, link or username', ' 1049732316240723968 ');
  await pressControls('Import league');
  await expectText('League not found');
}

async function openLeague(
  overrides: Partial<League> = {},
  status: Insights['status'] = 'no_ideas_found',
): Promise<void> {
  const league = { ...LEAGUE, ...overrides };
  serveLeague(league, buildInsights(league, { status }));
  await launchApp();
  await pressControls(league.name);
}

beforeEach(() => storeSession());

describe('the import', () => {
  it('sends all 19 digits of an ID, and keeps them after a failure', async () => {
    await openImport();

    await importUnknownLeague();

    expect(api.getRequests('POST /leagues/import')).toMatchObject([
      { body: { provider: 'sleeper', externalId: '1049732316240723968' } },
    ]);
    expect(screen.getByDisplayValue(/1049732316240723968/)).toBeOnTheScreen();
  });

  it.each(['US', 'CA'])('lists Yahoo in the region %s', async region => {
    phone.services.region = region;
    serveYahooStatus(true);

    await openImport();

    await expectText('Yahoo');
  });

  it.each([
    ['outside the US and Canada', 'GB', true],
    ['when the server has no Yahoo credentials', 'US', false],
  ])('hides Yahoo %s', async (_reason, region, isAvailable) => {
    phone.services.region = region;
    serveYahooStatus(isAvailable);
    await openImport();

    await importUnknownLeague();

    expect(screen.queryByText('Yahoo')).toBeNull();
  });

  it.each([
    [409, 'yahoo_reconnect', 'Reconnect to Yahoo'],
    [502, 'provider_unavailable', 'Provider unavailable, try again'],
  ])("answers Yahoo's %d %s with: %s", async (status, code, message) => {
    serveYahooStatus(true, true);
    api.setError('GET /yahoo/leagues', status, code);
    await openImport();

    await pressControls('Yahoo');

    await expectText(message);
  });
});

describe("Yahoo's deep link", () => {
  const openLink = (url: string) => act(() => phone.openLink(url));

  beforeEach(async () => {
    serveYahooStatus(true);
    await launchApp();
  });

  it("connects and lists the user's leagues", async () => {
    api.setHandler(CONNECTION_ROUTE, () => {
      serveYahooStatus(true, true);
      return createResponse();
    });
    api.setResponse('GET /yahoo/leagues', {
      leagues: [{ ...LEAGUE, provider: 'yahoo' }],
    });

    openLink('faircatch://yahoo?code=a%2Bb%3D&state=state-1');

    await expectText(LEAGUE.name);
    expect(api.getRequests(CONNECTION_ROUTE)).toMatchObject([
      { body: { code: 'a+b=', state: 'state-1' } },
    ]);
  });

  it.each(['error=access_denied', 'code=%'])(
    'does not connect with the query %s',
    async query => {
      openLink(`faircatch://yahoo?${query}`);

      await expectText('Yahoo wasn’t connected.');
      expect(api.getRequests(CONNECTION_ROUTE)).toEqual([]);
    },
  );

  it('is the only link whose grant is sent, and can have expired', async () => {
    api.setError(CONNECTION_ROUTE, 400, 'invalid_yahoo_state');

    openLink('faircatch://yahoo.example.com?code=foreign&state=1');
    openLink('faircatch://other?code=foreign&state=1');
    openLink('https://example.com/faircatch://yahoo?code=foreign&state=1');
    openLink('faircatch://yahoo?code=expired&state=1');

    await expectText('That Yahoo sign-in has expired. Connect again.');
    expect(api.getRequests(CONNECTION_ROUTE)).toMatchObject([
      { body: { code: 'expired' } },
    ]);
  });
});

describe('league settings', () => {
  it('offer only the league type for baseball', async () => {
    await openLeague({ sport: 'MLB' });

    await pressControls('League settings');

    const fields = await screen.findAllByTestId(/^format-/);
    expect(fields.map(field => field.props.testID)).toEqual([
      'format-leagueType',
    ]);
  });

  it('tag only what was detected', async () => {
    await openLeague({ detected: { ...LEAGUE.detected, ppr: false } });

    await pressControls('League settings');

    expect(await screen.findAllByText('Detected')).toHaveLength(3);
    expect(screen.getByTestId('format-ppr')).not.toHaveTextContent(/Detected/);
  });

  it('return to the saved format when a change fails', async () => {
    api.setError(`PATCH /leagues/${LEAGUE.id}`, 503, 'service_unavailable');
    await openLeague();

    await pressControls('League settings', 'Superflex');

    await expectText(/Fair Catch is having trouble/);
    expect(screen.getByRole('radio', { name: '1QB' })).toBeChecked();
  });
});

describe('insights', () => {
  it.each([
    ['empty_rosters', 'Rankings', 'No rosters yet'],
    ['no_values', 'Rankings', 'No values for these players yet'],
    ['no_team_chosen', 'Trade ideas', 'Which team is yours?'],
    ['my_team_empty', 'My team', 'Your roster is empty'],
    ['no_ideas_found', 'Trade ideas', 'No trade works for both sides'],
  ] as const)('explain the status %s', async (status, tab, title) => {
    await openLeague({}, status);

    await pressControls(tab);

    await expectText(title);
  });

  it("credit Yahoo for a Yahoo league's data", async () => {
    await openLeague({ provider: 'yahoo' });

    await expectText('Power rankings');
    await expectText('Fantasy data provided by Yahoo Fantasy');
  });
});

it('asks before discarding an edited roster', async () => {
  await openLeague({ provider: 'manual' }, 'empty_rosters');
  await pressControls('Fill in rosters', 'Blitz Brigade', CHASE.name);

  await pressControls('Back', 'Cancel');

  await expectText('Roster (1)');
});

it('deletes a league only after a confirmation', async () => {
  const route = `DELETE /leagues/${LEAGUE.id}`;
  serveLeague(LEAGUE);
  api.setHandler(route, () => {
    api.setResponse('GET /leagues', { leagues: [] });
    return createResponse();
  });
  await launchApp();
  await pressControls('See all: Your leagues');

  fireEvent(await screen.findByText(LEAGUE.name), 'accessibilityAction');
  await expectText('Delete Sunday Syndicate?');
  expect(api.getRequests(route)).toEqual([]);
  await pressControls('Delete league');

  await expectText('No leagues yet');
  await waitFor(() =>
    expect(phone.records.has(`user/league/${LEAGUE.id}`)).toBe(false),
  );
});
