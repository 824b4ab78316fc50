import { randomInt } from 'node:crypto';

import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { listRoster } from './support/players';
import { failRequests } from './support/requests';
import { SAMPLE_LEAGUES } from './support/sampleLeagues';
import { FAKE_PROVIDERS_URL } from './support/servers';
import { formatNumber, readNumber } from './support/text';

// He is under 29, so the age multiplier does not apply.
const YOUNG_QB = 'Drake Maye';

/** From Team Insights, opens the card of `YOUNG_QB` and returns his base value. */
async function openQbCard(phone: Phone, owner: string): Promise<number> {
  await phone.getByTestId('power-rankings').getByText(owner).click();
  await phone.tapRow(YOUNG_QB);
  const breakdown = phone.getByTestId('value-breakdown');
  await expect(breakdown).toContainText('Base value');
  return readNumber(breakdown);
}

async function refreshRosters(phone: Phone): Promise<void> {
  await phone.tapRow('Refresh rosters');
  await expect(phone.getText('Rosters are up to date.')).toBeVisible();
}

test('acceptance 3: a Superflex dynasty league is detected, and a QB is worth 1.6 times his base', async ({
  phone,
  user,
}) => {
  await phone.launch(user.tokens);
  await phone.submitImport(
    'Sleeper',
    SAMPLE_LEAGUES.sundaySyndicate.externalId,
  );
  await phone.choose('Gridiron Gang');
  await phone.tap('League settings');
  await expect(phone.getOption('Dynasty')).toBeChecked();
  await expect(phone.getOption('Superflex')).toBeChecked();
  await expect(phone.getByTestId('format-leagueType')).toContainText(
    'Detected',
  );
  await expect(phone.getByTestId('format-qbFormat')).toContainText('Detected');

  await phone.tap('Back');
  const [{ id }] = await user.listLeagues();
  const baseValue = await openQbCard(
    phone,
    await user.findOwnerName(id, YOUNG_QB),
  );
  await expect(
    phone.getText(formatNumber(Math.round(baseValue * 1.6))),
  ).toBeVisible();
  await expect(phone.getText('Superflex × 1.6')).toBeVisible();
});

test('acceptance 4: switching to 1QB removes the tag and recalculates values', async ({
  phone,
  user,
}) => {
  const league = await user.importLeague(SAMPLE_LEAGUES.sundaySyndicate);
  await phone.launch(user.tokens);
  await phone.openLeague(league.name);
  await phone.tap('League settings');
  await phone.choose('1QB');
  await expect(phone.getByTestId('format-qbFormat')).not.toContainText(
    'Detected',
  );
  await expect(phone.getByTestId('format-leagueType')).toContainText(
    'Detected',
  );

  await phone.tap('Back');
  const baseValue = await openQbCard(
    phone,
    await user.findOwnerName(league.id, YOUNG_QB),
  );
  // The value appears as the card's main figure and as its base value.
  await expect(phone.getText(formatNumber(baseValue))).toHaveCount(2);
  await expect(phone.getText('Superflex × 1.6')).toBeHidden();
});

test('an override survives a refresh', async ({ phone, user }) => {
  const league = await user.importLeague(SAMPLE_LEAGUES.redraft);
  await phone.launch(user.tokens);
  await phone.openLeague(league.name);
  await phone.tap('League settings');
  await phone.choose('Keeper');
  await expect(phone.getByTestId('format-leagueType')).not.toContainText(
    'Detected',
  );
  await refreshRosters(phone);

  await expect(phone.getOption('Keeper')).toBeChecked();
  await expect(phone.getByTestId('format-leagueType')).not.toContainText(
    'Detected',
  );
});

test('a refresh follows a completed league to its successor and keeps my team', async ({
  phone,
  user,
}) => {
  const league = await user.importLeague(SAMPLE_LEAGUES.completed, 2);
  await phone.launch(user.tokens);
  await phone.openLeague(league.name);
  await phone.tap('League settings');
  await expect(phone.getRow('Refresh rosters')).toContainText(
    `${league.season}`,
  );
  await refreshRosters(phone);

  await expect(phone.getRow('Refresh rosters')).toContainText(
    `${Number(league.season) + 1}`,
  );
  await expect(phone.getRow('My team')).toContainText(league.teams[2].name);
  expect(await user.listLeagues()).toHaveLength(1);
});

test('a failed refresh keeps the rosters', async ({ page, phone, user }) => {
  const league = await user.importLeague(SAMPLE_LEAGUES.fourTeams);
  const [bestPlayer] = listRoster(await user.getPlayers(), league, 0);
  await failRequests(page, `/leagues/${league.id}/refresh`);
  await phone.launch(user.tokens);
  await phone.openLeague(league.name, 'My team');
  await phone.tap('League settings');
  await phone.tapRow('Refresh rosters');
  await expect(phone.getText(/^Can’t reach Fair Catch/)).toBeVisible();

  await phone.tap('Back');
  await expect(phone.getRow(bestPlayer.name)).toBeVisible();
});

test('a player who has moved is flagged in the open builder and its verdict', async ({
  phone,
  user,
  request,
}) => {
  const externalId = `777${randomInt(1e12)}`;
  const league = await user.importLeague({ provider: 'sleeper', externalId });
  await phone.launch(user.tokens);
  await phone.openLeague(league.name);
  await phone.tap('Build a trade');
  await phone.addPlayer('Gridiron Gang', "Ja'Marr Chase");
  await expect(phone.getColumn('Gridiron Gang')).toContainText("Ja'Marr Chase");
  await expect(phone.getText('No longer on this team')).toBeHidden();

  await request.post(
    `${FAKE_PROVIDERS_URL}/control/sleeper/${externalId}/move-player`,
  );
  // A browser has no pull to refresh, so the refresh comes from another phone.
  await user.send('POST', `/leagues/${league.id}/refresh`);
  await expect(phone.getRow("Ja'Marr Chase")).toContainText(
    'No longer on this team',
  );

  const [, otherPlayer] = listRoster(await user.getPlayers(), league, 1);
  await phone.addPlayer('Blitz Brigade', otherPlayer.name);
  await phone.tap('Evaluate');
  await expect(
    phone.getText("Ja'Marr Chase is no longer on that team."),
  ).toBeVisible();
});

test("search in a league is limited to the team's roster", async ({
  phone,
  user,
}) => {
  const league = await user.importLeague(SAMPLE_LEAGUES.redraft);
  const playerList = await user.getPlayers();
  const [ownPlayer] = listRoster(playerList, league, 0);
  const [otherPlayer] = listRoster(playerList, league, 1);
  await phone.launch(user.tokens);
  await phone.openLeague(league.name);
  await phone.tap('Build a trade');
  await phone.tap(`Add players: ${league.teams[0].name}`);
  await expect(phone.getRow(ownPlayer.name)).toBeVisible();

  await phone.getField('Search players').fill(otherPlayer.name);
  await expect(phone.getText('No players found')).toBeVisible();
});

test('deleting a league needs a confirmation and keeps its saved trade readable', async ({
  phone,
  user,
}) => {
  const league = await user.importLeague(SAMPLE_LEAGUES.sundaySyndicate);
  await phone.launch(user.tokens);
  await phone.openLeague(league.name, 'Trade ideas');
  await phone.getButton('Open in builder').first().click();
  await phone.tap('Evaluate');
  await phone.tap('Save');
  await expect(phone.getButton('Saved')).toBeVisible();
  const expectedCards = await phone.getByTestId('team-card').allTextContents();
  await phone.launch();
  await phone.tap('See all: Your leagues');
  await phone.swipeToDelete(league.name);
  await expect(phone.getText(`Delete ${league.name}?`)).toBeVisible();
  expect(await user.listLeagues()).toHaveLength(1);
  await phone.tap('Delete league');
  await expect(phone.getText('No leagues yet')).toBeVisible();

  await phone.launch();
  await phone.tapRow('Today');
  await expect(phone.getByTestId('team-card')).toHaveText(expectedCards);
});

test('the open draft of a league that another phone deletes stays usable', async ({
  phone,
  user,
}) => {
  const league = await user.importLeague(SAMPLE_LEAGUES.redraft);
  await phone.launch(user.tokens);
  await phone.openLeague(league.name, 'Trade ideas');
  await phone.getButton('Open in builder').first().click();
  await expect(phone.getButton('Evaluate')).toBeEnabled();
  const totals = phone.getByTestId('side-column').getByText(/^gives /);
  const expectedTotals = await totals.allTextContents();
  await user.send('DELETE', `/leagues/${league.id}`);

  await expect(phone.getText(league.name)).toBeHidden();
  await expect(totals).toHaveText(expectedTotals);
  await phone.tap('Evaluate');
  await phone.tap('Save');
  await expect(phone.getButton('Saved')).toBeVisible();
});

test('the draft of a deleted league continues without it, also offline', async ({
  phone,
  user,
}) => {
  const league = await user.importLeague(SAMPLE_LEAGUES.redraft);
  await phone.launch(user.tokens);
  await phone.openLeague(league.name, 'Trade ideas');
  await phone.getButton('Open in builder').first().click();
  await phone.tap('Back');
  await phone.tap('League settings');
  await phone.tapRow('Delete league');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete league' })
    .click();
  await expect(phone.getText('League deleted.')).toBeVisible();
  await phone.setOffline(true);
  await phone.launch();

  await phone.tap('Continue trade');
  await expect(phone.getButton('Evaluate')).toBeEnabled();
});

test('a pick keeps its value after its league is deleted', async ({
  phone,
  user,
}) => {
  const league = await user.importLeague(SAMPLE_LEAGUES.sundaySyndicate);
  const [otherPlayer] = listRoster(await user.getPlayers(), league, 1);
  await phone.launch(user.tokens);
  await phone.openLeague(league.name);
  await phone.tap('Build a trade');
  await phone.addPlayer(league.teams[1].name, otherPlayer.name);
  await phone.tap('Add players: Gridiron Gang');
  await phone.choose('Picks');
  await expect(phone.getButton(/^Player card: \D/)).toHaveCount(0);
  await phone.tapRow('1st');
  await phone.tap('Evaluate');
  await phone.tap('Save');
  await expect(phone.getButton('Saved')).toBeVisible();
  const [{ assets }] = await user.listTrades();
  const pick = assets.find(asset => asset.position === 'PICK')!;
  await user.send('DELETE', `/leagues/${league.id}`);
  await phone.launch();
  await expect(phone.getButton(/^Import a league/)).toBeVisible();

  await phone.tapRow('Today');
  await phone.tap('Edit');
  await expect(phone.getColumn('Gridiron Gang')).toContainText(
    `gives ${formatNumber(pick.valueAtEval)}`,
  );
});

test('Team Insights closes a league that another phone deletes', async ({
  phone,
  user,
}) => {
  const league = await user.importLeague(SAMPLE_LEAGUES.redraft);
  await phone.launch(user.tokens);
  await phone.openLeague(league.name);
  await expect(phone.getByTestId('power-rankings')).toBeVisible();
  await user.send('DELETE', `/leagues/${league.id}`);

  await expect(phone.getByTestId('power-rankings')).toBeHidden();
  await expect(phone.getButton('Build a trade')).toBeHidden();
});

test('a league without owned picks trades generic ones', async ({
  phone,
  user,
}) => {
  await phone.launch(user.tokens);
  const { id, teams } = await user.send('POST', '/leagues', {
    name: 'Cousins Cup',
    sport: 'NFL',
    format: { leagueType: 'dynasty', qbFormat: '1QB', ppr: 1, tePremium: 0 },
    teamNames: ['Home', 'Away'],
  });
  const { players } = await user.getPlayers();
  const bijan = players.find(player => player.name === 'Bijan Robinson')!;
  await user.send('PUT', `/leagues/${id}/teams/${teams[0].id}/roster`, {
    playerIds: [bijan.id],
  });

  await phone.openLeague('Cousins Cup');
  await phone.tap('Build a trade');
  await phone.addPlayer('Home', 'Bijan Robinson');
  await phone.addPlayer('Away', 'Early 1st');
  await phone.tap('Evaluate');

  await expect(phone.getByTestId('lineup-impact')).toContainText('+10,000');
});
