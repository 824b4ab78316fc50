import { expect, test } from './support/fixtures';
import { patchPlayerList } from './support/players';
import { SAMPLE_LEAGUES } from './support/sampleLeagues';

const STALE_BANNER = /^Values may be stale/;
const OFFLINE_MESSAGE = "You're offline.";
const DAY_MS = 24 * 60 * 60 * 1000;

test('search and evaluation work offline after a restart', async ({
  phone,
}) => {
  await phone.launch();
  await phone.waitForRecord('Bijan Robinson');
  await phone.setOffline(true);
  await phone.launch();
  await phone.buildTrade(['Malik Nabers'], ['Bijan Robinson']);
  await phone.tap('Add players: Team 1');
  await expect(phone.getField('Search players')).toBeVisible();
  await expect(phone.getText(STALE_BANNER)).toBeVisible();

  await phone.tap('Back');
  await phone.tap('Evaluate');
  await expect(phone.getHeading(/^Team 1 wins by/)).toBeVisible();
});

test('a first launch offline explains itself and recovers', async ({
  phone,
}) => {
  await phone.setOffline(true);
  await phone.launch();
  await phone.tap('New trade');
  await expect(
    phone.getText(/needs to download player values once/),
  ).toBeVisible();

  await phone.setOffline(false);
  await phone.addPlayer('Team 1', 'Malik Nabers');
  await expect(phone.getColumn('Team 1')).toContainText('Malik Nabers');
});

test('values that are three days old are marked stale online too', async ({
  page,
  phone,
}) => {
  const updatedAt = new Date(Date.now() - 3 * DAY_MS).toISOString();
  await patchPlayerList(page, playerList => ({ ...playerList, updatedAt }));
  await phone.launch();
  await expect(phone.getText(STALE_BANNER)).toBeVisible();
});

test('an offline Save is refused and succeeds once connected', async ({
  phone,
  user,
}) => {
  await phone.launch(user.tokens);
  await phone.buildTrade(['Malik Nabers'], ['Bijan Robinson']);
  await phone.tap('Evaluate');
  await phone.setOffline(true);
  await phone.tap('Save');
  await expect(phone.getText(OFFLINE_MESSAGE)).toBeVisible();
  await expect(phone.getTeamCard('Team 1')).toContainText('Bijan Robinson');

  await phone.setOffline(false);
  await expect(phone.getText(STALE_BANNER)).toBeHidden();
  expect(await user.listTrades()).toEqual([]);
  await phone.tap('Save');
  await expect(phone.getButton('Saved')).toBeVisible();
  expect(await user.listTrades()).toHaveLength(1);
});

test('an offline import is refused and keeps the typed ID', async ({
  phone,
  user,
}) => {
  const { externalId } = SAMPLE_LEAGUES.redraft;
  await phone.launch(user.tokens);
  await phone.tap('Import a league');
  await phone.setOffline(true);
  await phone.getField(/^League ID/).fill(externalId);
  await phone.tap('Import league');

  await expect(phone.page.getByRole('alert')).toHaveText(OFFLINE_MESSAGE);
  await expect(phone.getField(/^League ID/)).toHaveValue(externalId);
});

test('a league and its last insights are readable offline after a restart', async ({
  phone,
  user,
}) => {
  const league = await user.importLeague(SAMPLE_LEAGUES.redraft);
  const { ideas } = await user.getInsights(league);
  await phone.launch(user.tokens);
  await phone.openLeague(league.name);
  await expect(phone.getByTestId('power-rankings')).toBeVisible();
  await phone.setOffline(true);
  await phone.launch();

  await phone.openLeague(league.name);
  await expect(phone.getText(/^You're offline\./)).toBeVisible();
  await expect(phone.getByTestId('power-rankings')).toContainText(
    'Gridiron Gang (you)',
  );
  await phone.openTab('Trade ideas');
  await expect(phone.getByTestId('idea-card')).toHaveCount(ideas.length);
});

test('a league trade has a verdict offline, without lineup impact', async ({
  phone,
  user,
}) => {
  const league = await user.importLeague(SAMPLE_LEAGUES.redraft);
  await phone.launch(user.tokens);
  await phone.openLeague(league.name, 'Trade ideas');
  await phone.getButton('Open in builder').first().click();
  await phone.setOffline(true);
  await expect(phone.getText(STALE_BANNER)).toBeVisible();
  await phone.tap('Evaluate');

  await expect(phone.getByTestId('reasons')).toBeVisible();
  await expect(phone.getByTestId('lineup-impact')).toBeHidden();
});

test('an AI button says that the phone is offline', async ({ phone, user }) => {
  await user.subscribe();
  await phone.launch(user.tokens);
  await phone.buildTrade(['Malik Nabers'], ['Bijan Robinson']);
  await phone.tap('Evaluate');
  await phone.setOffline(true);
  await expect(phone.getText(STALE_BANNER)).toBeVisible();
  await phone.tap('AI breakdown');

  await expect(phone.getText(OFFLINE_MESSAGE)).toBeVisible();
});

test('a league that was never opened is readable offline', async ({
  phone,
  user,
}) => {
  const league = await user.importLeague(SAMPLE_LEAGUES.redraft);
  await phone.launch(user.tokens);
  await phone.waitForRecord(`insights/${league.id}`);
  await phone.setOffline(true);
  await phone.openLeague(league.name);

  await expect(phone.getByTestId('power-rankings')).toBeVisible();
});
