import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { holdRequests, holdResponse } from './support/requests';
import { SAMPLE_LEAGUES } from './support/sampleLeagues';

const YAHOO_ATTRIBUTION = 'Fantasy data provided by Yahoo Fantasy';

async function answerYahooSignIn(phone: Phone, decision: string) {
  await phone.tap('Import a league');
  await phone.choose('Yahoo');
  const popup = phone.page.waitForEvent('popup');
  await phone.tap('Sign in with Yahoo');
  await (await popup).getByRole('button', { name: decision }).click();
}

test('acceptance 5: an unknown Fleaflicker ID is not found and saves nothing', async ({
  phone,
  user,
}) => {
  await phone.launch(user.tokens);
  await phone.submitImport('Fleaflicker', '999');

  await expect(phone.getText('League not found')).toBeVisible();
  expect(await user.listLeagues()).toEqual([]);
});

test.describe('in the UK', () => {
  test.use({ locale: 'en-GB' });

  test('acceptance 6: Yahoo is not listed', async ({ phone, user }) => {
    await phone.launch(user.tokens);
    // A round trip first, because the US lists Yahoo only once the API has answered.
    await phone.submitImport('Sleeper', 'sample');
    await expect(phone.getText('Choose a league')).toBeVisible();

    await expect(phone.page.getByRole('radio')).toHaveText([
      'Sleeper',
      'Fleaflicker',
      'Other',
    ]);
  });
});

test('a pasted Sleeper URL imports the league and leads to its insights', async ({
  phone,
  user,
}) => {
  const { externalId } = SAMPLE_LEAGUES.sundaySyndicate;
  await phone.launch(user.tokens);
  await phone.submitImport(
    'Sleeper',
    ` https://sleeper.com/leagues/${externalId}/team `,
  );
  await phone.choose('Blitz Brigade');

  await expect(phone.getByTestId('power-rankings')).toContainText(
    'Blitz Brigade (you)',
  );
  expect(await user.listLeagues()).toMatchObject([{ externalId }]);
});

test('a Sleeper username lists leagues to import', async ({ phone, user }) => {
  await phone.launch(user.tokens);
  await phone.submitImport('Sleeper', 'sample');
  await phone.tapRow('Backyard Bowl');

  await expect(phone.getHeading('Backyard Bowl')).toBeVisible();
  expect(await user.listLeagues()).toMatchObject([SAMPLE_LEAGUES.redraft]);
});

test('a pasted Fleaflicker URL decides the sport, and baseball has no football settings', async ({
  phone,
  user,
}) => {
  const { externalId } = SAMPLE_LEAGUES.baseball;
  await phone.launch(user.tokens);
  await phone.submitImport(
    'Fleaflicker',
    `https://www.fleaflicker.com/mlb/leagues/${externalId}`,
  );
  await phone.choose('Dinger Dynasty');
  await phone.tap('League settings');

  await expect(phone.page.getByRole('radio')).toHaveText([
    'Dynasty',
    'Keeper',
    'Redraft',
  ]);
});

test('an unavailable provider is reported and saves nothing', async ({
  phone,
  user,
}) => {
  await phone.launch(user.tokens);
  await phone.submitImport('Sleeper', SAMPLE_LEAGUES.unavailable.externalId);

  await expect(phone.getText('Provider unavailable, try again')).toBeVisible();
  expect(await user.listLeagues()).toEqual([]);
});

test("Fleaflicker's background sync delivers the picks", async ({
  phone,
  user,
}) => {
  await phone.launch(user.tokens);
  await phone.submitImport(
    'Fleaflicker',
    SAMPLE_LEAGUES.officeLeague.externalId,
  );
  await phone.choose('Gridiron Gang');
  await phone.openTab('My team');

  await expect(phone.getHeading('Picks')).toBeVisible();
  await expect(phone.getText(/^Still syncing/)).toBeHidden();
});

test('a Fleaflicker league says that it is syncing until the sync ends', async ({
  page,
  phone,
  user,
}) => {
  const league = await user.importLeague(SAMPLE_LEAGUES.officeLeague);
  await expect
    .poll(() => user.listLeagues())
    .toMatchObject([{ isSyncing: false }]);
  await phone.launch(user.tokens);
  await phone.openLeague(league.name);
  await phone.tap('League settings');
  const releaseRequests = await holdRequests(page, `/leagues/${league.id}`);
  await phone.tapRow('Refresh rosters');
  await phone.tap('Back');
  await expect(phone.getText(/^Still syncing/)).toBeVisible();

  releaseRequests();
  await expect(phone.getText(/^Still syncing/)).toBeHidden();
});

test('Yahoo sign-in lists leagues, whose screens credit Yahoo', async ({
  phone,
  user,
}) => {
  await phone.launch(user.tokens);
  await answerYahooSignIn(phone, 'Agree');
  await phone.tapRow('Hometown Huddle');
  await phone.openTab('Trade ideas');
  await expect(phone.getButton(YAHOO_ATTRIBUTION)).toBeVisible();

  await phone.getButton('Open in builder').first().click();
  await expect(phone.getButton('Evaluate')).toBeEnabled();
  await expect(phone.getButton(YAHOO_ATTRIBUTION)).toBeVisible();
  await phone.tap('Evaluate');
  await expect(phone.getHeading('Verdict')).toBeVisible();
  await expect(phone.getButton(YAHOO_ATTRIBUTION)).toBeVisible();
});

test('a cancelled Yahoo sign-in connects nothing', async ({ phone, user }) => {
  await phone.launch(user.tokens);
  await answerYahooSignIn(phone, 'Cancel');

  await expect(phone.getText('Yahoo wasn’t connected.')).toBeVisible();
  await expect(phone.getButton('Sign in with Yahoo')).toBeEnabled();
  expect(await user.send('GET', '/yahoo/status')).toMatchObject({
    isConnected: false,
  });
});

test('a manual league is ranked once a roster is filled in', async ({
  phone,
  user,
}) => {
  await phone.launch(user.tokens);
  await phone.tap('Import a league');
  await phone.choose('Other');
  await phone.tap('Set up a league');
  await phone.getField('League name').fill('Cousins Cup');
  await phone.getField(/^Teams/).fill('Gridiron Gang, Blitz Brigade');
  await phone.tap('Create league');
  await phone.choose('Gridiron Gang');
  await phone.tap('Fill in rosters');
  await phone.tapRow('Blitz Brigade');
  await phone.tapRow('Bijan Robinson');
  await phone.tap('Save roster');
  await expect(phone.getRow('Blitz Brigade')).toContainText('1 player');

  await phone.tap('Back');
  await phone.tap('1. Blitz Brigade');
  await expect(phone.getByTestId('lineup')).toContainText('Bijan Robinson');
});

test('a league list that was requested before an import does not hide the new league', async ({
  page,
  phone,
  user,
}) => {
  const releaseResponse = await holdResponse(page, '/leagues');
  await phone.launch(user.tokens);
  await phone.tap('See all: Your leagues');
  await phone.tap('Import');
  await phone.getField(/^League ID/).fill(SAMPLE_LEAGUES.redraft.externalId);
  await phone.tap('Import league');
  await expect(phone.getText('Which team is yours?')).toBeVisible();
  releaseResponse();
  await phone.waitForRecord('user/leagues');

  await phone.choose('Gridiron Gang');
  await expect(phone.getByTestId('power-rankings')).toBeVisible();
});
