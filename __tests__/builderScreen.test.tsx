import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import {
  api,
  enterText,
  expectText,
  launchApp,
  openBuilder,
  phone,
  pressControls,
  serveLeague,
  storeSession,
  waitForRemoval,
} from './support/app';
import {
  buildDraft,
  buildLeague,
  buildPlayerList,
  buildTeam,
} from './support/builders';
import {
  ALLEN,
  CHASE,
  LEAGUE,
  NABERS,
  NFL_PLAYERS,
  SHAKIR,
} from './support/sampleData';

const DAY_MS = 86_400_000;
const TWO_TEAM_DRAFT = buildDraft([[NABERS], [CHASE]]);
const LEAGUE_DRAFT = { ...TWO_TEAM_DRAFT, leagueId: LEAGUE.id };

const getEvaluateButton = () => screen.getByLabelText('Evaluate');

describe('Evaluate', () => {
  it('is disabled for an empty trade', async () => {
    await launchApp();
    await pressControls('New trade');

    await expectText('Add at least one player to each team.');
    expect(getEvaluateButton()).toBeDisabled();
  });

  it('names the team that gives nothing', async () => {
    await openBuilder(buildDraft([[NABERS], []]));

    await expectText('Team 2 needs to give at least one player.');
    expect(getEvaluateButton()).toBeDisabled();
  });

  it('names the team that receives nothing', async () => {
    await openBuilder(buildDraft([[NABERS], [CHASE], [ALLEN]]));

    await pressControls("Send Ja'Marr Chase to: Team 3");
    fireEvent.press(await screen.findByRole('radio', { name: 'Team 1' }));

    await expectText('Team 3 needs to receive at least one player.');
    expect(getEvaluateButton()).toBeDisabled();
  });

  it('is disabled until the last player has a recipient', async () => {
    await openBuilder(buildDraft([[NABERS], [CHASE], [ALLEN]]));
    await pressControls('Add players: Team 1', SHAKIR.name);
    await expectText('Choose who gets Khalil Shakir.');
    expect(getEvaluateButton()).toBeDisabled();

    await pressControls('Send Khalil Shakir to: choose a team');
    fireEvent.press(await screen.findByRole('radio', { name: 'Team 3' }));

    expect(getEvaluateButton()).toBeEnabled();
  });
});

describe('the builder', () => {
  it('refuses a player who is already in the trade', async () => {
    await openBuilder(TWO_TEAM_DRAFT);

    await pressControls('Add players: Team 1', CHASE.name);
    await expectText('Already in this trade.');

    await pressControls('Back');
    expect(screen.getAllByText(CHASE.name)).toHaveLength(1);
  });

  it('stops offering Add team at six teams', async () => {
    await openBuilder(buildDraft([[NABERS], [], [], [], []]));

    await pressControls('Add team');

    expect(screen.getAllByTestId('side-column')).toHaveLength(6);
    expect(screen.queryByText('Add team')).toBeNull();
  });

  it('revalues its players when the format changes', async () => {
    await openBuilder(buildDraft([[ALLEN], [CHASE]]));

    await pressControls(/^Format:/, 'Superflex');

    await expectText('gives 8,000');
  });

  it('makes the trade fair with one tap on a suggestion', async () => {
    await openBuilder(TWO_TEAM_DRAFT);

    await pressControls('Team 1 adds Khalil Shakir');

    await expectText('It’s a fair trade');
  });

  it('keeps the draft across a restart', async () => {
    await openBuilder(TWO_TEAM_DRAFT);
    await pressControls('Add players: Team 2', ALLEN.name);

    await launchApp();
    await pressControls('Continue trade');

    await expectText('gives 9,300');
  });

  it('closes a sheet, and not the screen, on the back button', async () => {
    await openBuilder(TWO_TEAM_DRAFT);
    await pressControls(/^Format:/);
    await expectText('League type');

    // Android delivers the button to the open modal's window.
    const modals = screen.UNSAFE_getAllByType(Modal);
    fireEvent(modals.find(modal => modal.props.visible)!, 'requestClose');

    await waitForRemoval('League type');
    await expectText('Build a trade');
  });

  it('explains a first launch offline, and recovers on connecting', async () => {
    phone.setOnline(false);
    await launchApp();
    await pressControls('New trade');
    await expectText(/needs to download player values once/);

    act(() => phone.setOnline(true));

    await expectText('Evaluate');
  });

  it('offers Retry when the values fail to load', async () => {
    api.setError('GET /players', 500, 'internal_error');
    await launchApp();
    await pressControls('New trade');
    await expectText('That didn’t load');

    api.setResponse('GET /players', buildPlayerList(NFL_PLAYERS));
    await pressControls('Retry');

    await expectText('Evaluate');
  });

  it('dates values that are three days old, even online', async () => {
    const date = new Date(Date.now() - 3 * DAY_MS);
    const playerList = buildPlayerList(NFL_PLAYERS, date.toISOString());
    api.setResponse('GET /players', playerList);

    await openBuilder(TWO_TEAM_DRAFT);

    const day = date.toLocaleString('en-US', {
      month: 'short',
      day: 'numeric',
    });
    await expectText(new RegExp(`^Values may be stale · updated ${day}`));
  });
});

describe('the builder with a league', () => {
  beforeEach(() => {
    storeSession();
    serveLeague(LEAGUE);
  });

  it("searches only the giving team's roster", async () => {
    await openBuilder(LEAGUE_DRAFT);
    await pressControls('Add players: Gridiron Gang');
    await expectText(SHAKIR.name);

    await enterText('Search players', 'allen');

    await expectText('No players found');
  });

  it('flags a player who has left the giving team', async () => {
    serveLeague(
      buildLeague([
        buildTeam('team1', 'Gridiron Gang', [NABERS, CHASE]),
        buildTeam('team2', 'Blitz Brigade', [ALLEN]),
      ]),
    );

    await openBuilder(LEAGUE_DRAFT);

    expect(screen.getAllByText('No longer on this team')).toHaveLength(1);
  });

  it('keeps the trade when its league has been deleted', async () => {
    api.setResponse('GET /leagues', { leagues: [] });
    api.setError(`GET /leagues/${LEAGUE.id}`, 404, 'not_found');

    await openBuilder(LEAGUE_DRAFT);

    expect(getEvaluateButton()).toBeEnabled();
  });

  it('shows the verdict offline, without the lineup card', async () => {
    await openBuilder(LEAGUE_DRAFT);
    act(() => phone.setOnline(false));

    await pressControls('Evaluate');

    await expectText('Gridiron Gang wins by 300');
    expect(screen.queryByText('Starting lineups')).toBeNull();
  });
});

describe('the verdict', () => {
  it('shows the label, both totals and the reasons', async () => {
    await openBuilder(TWO_TEAM_DRAFT);

    await pressControls('Evaluate');

    await expectText('Slight edge · 7.0% gap');
    const [firstCard, secondCard] = screen.getAllByTestId('team-card');
    expect(firstCard).toHaveTextContent(/Team 1 gets4,300\+300/);
    expect(secondCard).toHaveTextContent(/Team 2 gets4,000−300/);
    await expectText('4,300 against 4,000. Fair ends at 5%.');
  });

  it('goes to the share sheet as text', async () => {
    await openBuilder(TWO_TEAM_DRAFT);

    await pressControls('Evaluate', 'Share');

    expect(phone.services.shareText).toHaveBeenCalledWith(
      expect.stringContaining("Team 1 gets Ja'Marr Chase (4,300)"),
    );
  });
});

describe('the player card', () => {
  it('shows ranks and the trend', async () => {
    await launchApp();

    await pressControls('Rankings', CHASE.name);

    await expectText('+7.5% in 3 days');
    await expectText('#2');
    await expectText('WR1');
  });

  it('says when there is no trend yet', async () => {
    await launchApp();

    await pressControls('Rankings', NABERS.name);

    await expectText('The 30-day trend isn’t available yet.');
  });

  it('builds the value from the base value and each multiplier', async () => {
    await launchApp();

    await pressControls('Rankings', ALLEN.name);

    expect(await screen.findByTestId('value-breakdown')).toHaveTextContent(
      /Base value.*5,000Age × 0.92.*−400/,
    );
  });

  it('uses the rest-of-season value in a baseball season', async () => {
    await launchApp();

    await pressControls('MLB', 'Rankings', 'Ronald Acuña Jr.');

    expect(await screen.findByTestId('value-breakdown')).toHaveTextContent(
      /For the rest of this season6,500/,
    );
  });
});
