import { expect, test } from './support/fixtures';
import { listRoster } from './support/players';
import { SAMPLE_LEAGUES } from './support/sampleLeagues';
import { formatNumber, readGap } from './support/text';

test('acceptance 8: Open in builder fills in the same players and partner', async ({
  phone,
  user,
}) => {
  const league = await user.importLeague(SAMPLE_LEAGUES.sundaySyndicate);
  const [idea] = (await user.getInsights(league)).ideas;
  const assets = [...(await user.getPlayers()).players, ...league.extraAssets];
  const partner = league.teams.find(team => team.id === idea.partnerTeamId)!;
  const sides = [
    { team: league.teams[0].name, assetIds: idea.give },
    { team: partner.name, assetIds: idea.get },
  ].map(({ team, assetIds }) => ({
    team,
    names: assetIds.map(id => assets.find(asset => asset.id === id)!.name),
  }));
  await phone.launch(user.tokens);
  await phone.openLeague(league.name, 'Trade ideas');
  const card = phone.getByTestId('idea-card').first();
  await expect(card).toContainText(`With ${partner.name}`);
  await expect(card.getByRole('button')).toContainText([
    ...sides.flatMap(side => side.names),
    'Open in builder',
  ]);
  await card.getByRole('button', { name: 'Open in builder' }).click();

  await expect(phone.getByTestId('side-column')).toHaveCount(2);
  for (const { team, names } of sides) {
    const removeButtons = phone
      .getColumn(team)
      .getByRole('button', { name: /^Remove / });
    await expect(removeButtons).toHaveCount(names.length);
    await expect(phone.getColumn(team).getByRole('button')).toContainText(
      names,
    );
  }
});

test("every idea's verdict has the gap of its card", async ({
  phone,
  user,
}) => {
  test.slow();
  const league = await user.importLeague(SAMPLE_LEAGUES.sundaySyndicate);
  const { ideas } = await user.getInsights(league);
  expect(ideas.length).toBeGreaterThan(1);
  await phone.launch(user.tokens);
  await phone.openLeague(league.name, 'Trade ideas');
  await expect(phone.getByTestId('idea-card')).toHaveCount(ideas.length);

  for (const card of await phone.getByTestId('idea-card').all()) {
    const gap = await readGap(card);
    await card.getByRole('button', { name: 'Open in builder' }).click();
    await phone.tap('Evaluate');
    await expect(phone.getText(/^(Fair|Slight edge) · .* gap$/)).toContainText(
      `· ${gap} gap`,
    );
    await phone.tap('Back');
    await phone.tap('Back');
  }
});

for (const { action, teamIndex, column } of [
  { action: 'Shop player', teamIndex: 0, column: 'You give' },
  { action: 'Target player', teamIndex: 1, column: 'You get' },
]) {
  test(`${action} builds every idea around that player`, async ({
    phone,
    user,
  }) => {
    const league = await user.importLeague(SAMPLE_LEAGUES.redraft);
    const [{ name }] = listRoster(await user.getPlayers(), league, teamIndex);
    await phone.launch(user.tokens);
    await phone.openLeague(league.name, 'Trade ideas');
    await phone.tap(action);
    await phone.tapRow(name);

    await expect(phone.getHeading(action)).toBeVisible();
    const cards = phone.getByTestId('idea-card');
    await expect(cards.first()).toBeVisible();
    for (const card of await cards.all()) {
      await expect(card.getByText(column).locator('..')).toContainText(name);
    }
  });
}

test("a league trade's verdict shows the lineup changes of the idea", async ({
  phone,
  user,
}) => {
  const league = await user.importLeague(SAMPLE_LEAGUES.redraft);
  const [{ userImpact }] = (await user.getInsights(league)).ideas;
  await phone.launch(user.tokens);
  await phone.openLeague(league.name, 'Trade ideas');
  await phone.getButton('Open in builder').first().click();
  await phone.tap('Evaluate');

  await expect(phone.getByTestId('lineup-impact')).toContainText(
    new RegExp(
      `^Starting lineupsGridiron Gang[^+−]*\\+${formatNumber(
        userImpact.lineupDelta,
      )}`,
    ),
  );
});

test('a three-team league trade shows the lineup impact of each team', async ({
  phone,
  user,
}) => {
  const league = await user.importLeague(SAMPLE_LEAGUES.fourTeams);
  const playerList = await user.getPlayers();
  const teams = league.teams.slice(0, 3).map(team => team.name);
  const names = teams.map(
    (_, index) => listRoster(playerList, league, index)[0].name,
  );
  await phone.launch(user.tokens);
  await phone.openLeague(league.name);
  await phone.tap('Build a trade');
  await phone.tap('Add team');
  await phone.choose(teams[2]);
  await phone.waitForSheetToClose();
  for (const [index, team] of teams.entries()) {
    await phone.addPlayer(team, names[index]);
    await phone.sendPlayer(names[index], teams[(index + 1) % teams.length]);
  }
  await phone.tap('Evaluate');

  await expect(phone.getByTestId('lineup-impact')).toContainText(
    new RegExp(teams.map(team => `${team}.*\\d`).join('.*')),
  );
});

for (const chart of ['landscape', 'position-bars']) {
  test(`the ${chart} chart opens a team's roster`, async ({ phone, user }) => {
    const league = await user.importLeague(SAMPLE_LEAGUES.redraft);
    const team = league.teams[3].name;
    const [bestPlayer] = listRoster(await user.getPlayers(), league, 3);
    await phone.launch(user.tokens);
    await phone.openLeague(league.name);
    await phone.getByTestId(chart).getByRole('button', { name: team }).click();

    await expect(phone.getHeading(team)).toBeVisible();
    await expect(phone.getRow(bestPlayer.name)).toBeVisible();
  });
}

test("Add to trade on a league player's card brings his team into the trade", async ({
  phone,
  user,
}) => {
  const league = await user.importLeague(SAMPLE_LEAGUES.redraft);
  const team = league.teams[3].name;
  const [{ name }] = listRoster(await user.getPlayers(), league, 3);
  await phone.launch(user.tokens);
  await phone.openLeague(league.name);
  await phone.getByTestId('power-rankings').getByText(team).click();
  await phone.tapRow(name);
  await phone.tap('Add to trade');

  await expect(phone.getColumn(team)).toContainText(name);
  await expect(phone.getColumn('Gridiron Gang')).toContainText(
    'gives nothing yet',
  );
});

test('a league before its draft explains why it has no rankings', async ({
  phone,
  user,
}) => {
  const league = await user.importLeague(SAMPLE_LEAGUES.preDraft);
  await phone.launch(user.tokens);
  await phone.openLeague(league.name);

  await expect(phone.getText('No rosters yet')).toBeVisible();
});
