import { expect } from '../support/fixtures';
import { SAMPLE_LEAGUES } from '../support/sampleLeagues';
import { API_URL } from '../support/servers';
import { FULL_LENGTH, LOADING, test } from './capture';

test('an import and its insights', async ({ phone, user, capture }) => {
  await phone.launch(user.tokens);
  await phone.tap('Import a league');
  await capture('import');
  await phone.choose('Fleaflicker');
  await phone.getField(/^League ID/).fill('999');
  await phone.tap('Import league');
  await expect(phone.getText('League not found')).toBeVisible();
  await capture('import-not-found');
  await phone.choose('Sleeper');
  await phone.getField(/^League ID/).fill('sample');
  await phone.tap('Find my leagues');
  await capture('import-username');
  await phone.tapRow('Sunday Syndicate');
  await expect(phone.getText('Which team is yours?')).toBeVisible();
  await capture('my-team-picker');
  await phone.choose('Gridiron Gang');
  await expect(phone.getByTestId('landscape')).toBeVisible();
  await capture('insights');
  await capture('insights-rankings', FULL_LENGTH);
  await phone.openTab('My team');
  await capture('insights-my-team', FULL_LENGTH);
  await phone.openTab('Trade ideas');
  await capture('insights-ideas');
  await phone.tap('Target player');
  await capture('target-picker');
  await phone.tapRow('Puka Nacua');
  await capture('target-ideas');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('League settings');
  await capture('league-settings');
  await phone.tap('Back');
  await phone.getButton('Open in builder').first().click();
  await capture('builder-league');
  await phone.tap('Evaluate');
  await capture('verdict-league', FULL_LENGTH);
});

test('leagues of other sizes and sports', async ({ phone, user, capture }) => {
  const leagues = {
    'thirty-two-teams': SAMPLE_LEAGUES.thirtyTwoTeams,
    'four-teams': SAMPLE_LEAGUES.fourTeams,
    mlb: SAMPLE_LEAGUES.baseball,
    'pre-draft': SAMPLE_LEAGUES.preDraft,
  };
  await phone.launch(user.tokens);
  for (const [label, source] of Object.entries(leagues)) {
    const { name } = await user.importLeague(source);
    await phone.tapRow(name);
    await capture(`insights-${label}`, FULL_LENGTH);
    await phone.openTab('Trade ideas');
    await capture(`insights-${label}-ideas`);
    await phone.tap('Back');
  }
  await phone.tap('See all: Your leagues');
  await capture('leagues');
  await phone.tapRow('Diamond Club');
  await phone.tap(/^2\. /);
  await capture('mlb-team-roster', FULL_LENGTH);
  await phone.tap('Back');
  await phone.tap('League settings');
  await capture('mlb-league-settings');
  await phone.tapRow('Delete league');
  await capture('league-delete');
});

test('insights that are loading, failed, offline or without a team', async ({
  page,
  phone,
  user,
  capture,
}) => {
  const insightsUrl = `${API_URL}/leagues/*/insights`;
  const { name } = await user.importLeague(SAMPLE_LEAGUES.redraft, null);
  await page.route(insightsUrl, () => {});
  await phone.launch(user.tokens);
  await phone.tapRow(name);
  await capture('insights-loading', LOADING);
  await page.route(insightsUrl, route => route.abort());
  await phone.launch();
  await phone.tapRow(name);
  await capture('insights-error');
  await page.unrouteAll();
  await phone.tap('Retry');
  await phone.openTab('My team');
  await expect(phone.getButton('Choose my team')).toBeVisible();
  await phone.setOffline(true);
  await capture('insights-offline-no-team');
});

test('Yahoo', async ({ page, phone, user, capture }) => {
  await phone.launch(user.tokens);
  await phone.tap('Import a league');
  await phone.choose('Yahoo');
  await capture('import-yahoo');
  const popup = page.waitForEvent('popup');
  await phone.tap('Sign in with Yahoo');
  await (await popup).getByRole('button', { name: 'Agree' }).click();
  await expect(phone.getText('Choose a league')).toBeVisible();
  await capture('import-yahoo-leagues');
});

test('a manual league', async ({ phone, user, capture }) => {
  await phone.launch(user.tokens);
  await phone.tap('Import a league');
  await phone.choose('Other');
  await capture('import-other');
  await phone.tap('Set up a league');
  await phone.getField('League name').fill('Cousins Cup');
  await phone
    .getField(/^Teams/)
    .fill('Gridiron Gang, Blitz Brigade, Hail Marys');
  await capture('manual-league', FULL_LENGTH);
  await phone.tap('Create league');
  await phone.choose('Gridiron Gang');
  await expect(phone.getButton('Fill in rosters')).toBeVisible();
  await capture('manual-insights-empty');
  await phone.tap('Fill in rosters');
  await capture('manual-settings', FULL_LENGTH);
  await phone.tapRow('Blitz Brigade');
  await phone.tapRow('Bijan Robinson');
  await capture('roster-editor');
  await phone.tap('Back');
  await capture('roster-editor-discard');
});
