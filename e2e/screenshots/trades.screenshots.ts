import { expect } from '../support/fixtures';
import { API_URL } from '../support/servers';
import { FULL_LENGTH, LOADING, test } from './capture';

const PLAYERS_URL = `${API_URL}/players*`;
const LONG_TEAM_NAME = 'The Extraordinarily Long Team Name of 40';

test('a football trade', async ({ phone, capture }) => {
  await phone.launch();
  await capture('home-signed-out');
  await phone.tap('New trade');
  await capture('builder-empty');
  await phone.tap(/^Format/);
  await phone.choose('Superflex');
  await capture('builder-format');
  await phone.tap('Done');
  await phone.tap('Add players: Team 1');
  await capture('search');
  await phone.getField('Search players').fill('zzz');
  await capture('search-no-match');
  await phone.tap('Clear search');
  await phone.tap('Player card: Josh Allen');
  await capture('player-card');
  await phone.tap('Add to trade');
  await phone.addPlayer('Team 2', 'Malik Nabers');
  await phone.addPlayer('Team 2', '2027 Late 1st');
  await capture('builder');
  await phone.tap('Evaluate');
  await capture('verdict', FULL_LENGTH);
  await phone.tap('Edit');
  await phone.addPlayer('Team 2', 'Josh Allen');
  await capture('search-duplicate');
  await phone.tap('Back');
  await phone.tap('Start over');
  await capture('builder-start-over');
});

test('a six-team trade', async ({ phone, capture }) => {
  const names = [
    'Bijan Robinson',
    'Puka Nacua',
    'Brock Bowers',
    'Drake Maye',
    'Amon-Ra St. Brown',
    'Christian McCaffrey',
  ];
  const teams = [
    LONG_TEAM_NAME,
    'Team 2',
    'Team 3',
    'Team 4',
    'Team 5',
    'Team 6',
  ];
  await phone.launch();
  await phone.tap('New trade');
  await phone.tap('Edit Team 1');
  await phone.getField('Team name').fill(LONG_TEAM_NAME);
  await capture('builder-rename');
  await phone.tap('Save');
  for (let count = 2; count < teams.length; count += 1) {
    await phone.tap('Add team');
  }
  for (const [index, team] of teams.entries()) {
    await phone.addPlayer(team, names[index]);
  }
  await capture('builder-no-recipient');
  for (const [index, name] of names.entries()) {
    await phone.sendPlayer(name, teams[(index + 1) % teams.length]);
  }
  await phone.getButton(`Edit ${LONG_TEAM_NAME}`).scrollIntoViewIfNeeded();
  await capture('builder-six-teams');
  await phone.tap('Evaluate');
  await capture('verdict-six-teams', FULL_LENGTH);
});

test('rankings and a baseball trade', async ({ phone, capture }) => {
  await phone.launch();
  await phone.tap('Rankings');
  await capture('rankings');
  await phone.openTab('Fallers');
  await capture('rankings-fallers');
  await phone.tap('Back');
  await phone.choose('MLB');
  await phone.tap('Rankings');
  await capture('mlb-rankings');
  await phone.tapRow('Shohei Ohtani');
  await capture('mlb-player-card');
  await phone.tap('Add to trade');
  await capture('mlb-choose-side');
  await phone.choose('Team 1');
  await phone.addPlayer('Team 2', 'Ronald Acuña Jr.');
  await capture('mlb-builder');
  await phone.tap('Evaluate');
  await capture('mlb-verdict');
});

test('values that are loading, failed, missing or stale', async ({
  page,
  phone,
  capture,
}) => {
  await page.route(PLAYERS_URL, () => {});
  await phone.launch();
  await phone.tap('Rankings');
  await capture('rankings-loading', LOADING);

  await page.route(PLAYERS_URL, route => route.abort());
  await phone.launch();
  await phone.tap('New trade');
  await expect(phone.getButton('Retry')).toBeVisible();
  await capture('builder-error');

  await phone.setOffline(true);
  await phone.launch();
  await capture('home-first-launch-offline');
  await phone.tap('New trade');
  await capture('builder-first-launch-offline');

  await page.route(PLAYERS_URL, route =>
    route.fulfill({ json: { players: [], updatedAt: null } }),
  );
  await phone.setOffline(false);
  await phone.tap('Add players: Team 1');
  await capture('search-no-values');

  await page.unrouteAll();
  await phone.tap('Retry');
  await expect(phone.getField('Search players')).toBeVisible();
  await phone.setOffline(true);
  await capture('search-stale');
});
