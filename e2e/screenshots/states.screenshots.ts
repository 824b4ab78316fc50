import type { Page } from '@playwright/test';

import type { League, PlayerList } from '../../src/store/api/types';
import { expect } from '../support/fixtures';
import { SAMPLE_LEAGUES } from '../support/sampleLeagues';
import { API_URL } from '../support/servers';
import { FULL_LENGTH, test } from './capture';

/** Edits the real response at `pathGlob`, for states that the sample data lacks. */
async function editResponse<Body>(
  page: Page,
  pathGlob: string,
  edit: (body: Body) => void,
) {
  await page.route(API_URL + pathGlob, async route => {
    const response = await route.fetch();
    const json = await response.json();
    edit(json);
    await route.fulfill({ response, json });
  });
}

test('baseball in season, on old values without a trend', async ({
  page,
  phone,
  capture,
}) => {
  await editResponse<PlayerList>(page, '/players?sport=MLB', list => {
    list.updatedAt = new Date(Date.now() - 3 * 86_400_000).toISOString();
    for (const player of list.players) {
      player.rosValue = Math.round(player.baseValue * 0.9);
      player.trend30d = [player.rosValue];
    }
  });
  await phone.launch();
  await phone.choose('MLB');
  await phone.buildTrade(['Aaron Judge'], ['Paul Skenes']);
  await phone.tapRow('Aaron Judge');
  await capture('mlb-player-card-in-season');
  await phone.tap('Back');
  await phone.tap('Evaluate');
  await capture('mlb-verdict-in-season', FULL_LENGTH);
  await phone.launch();
  await capture('home-stale-with-draft');
  await phone.tap('Rankings');
  await phone.openTab('Risers');
  await capture('rankings-no-trend');
});

test('a league that is syncing, and a player who has moved', async ({
  page,
  phone,
  user,
  capture,
}) => {
  const league = await user.importLeague(SAMPLE_LEAGUES.redraft);
  await editResponse<League>(
    page,
    '/leagues/*',
    body => (body.isSyncing = true),
  );
  await phone.launch(user.tokens);
  await phone.openLeague(league.name, 'Trade ideas');
  await capture('insights-syncing');
  await phone.tap('Shop player');
  await capture('shop-picker');
  await phone.tap('Back');
  await phone.getButton('Open in builder').first().click();
  await phone.tap('Add team');
  await capture('builder-add-league-team');
  await phone.tap('Close');

  await editResponse<League>(
    page,
    '/leagues/*',
    body => (body.teams[0].playerIds = []),
  );
  await phone.launch();
  await phone.tap('Continue trade');
  await expect(phone.getText('No longer on this team').first()).toBeVisible();
  await capture('builder-moved-player');
  await phone.tap('Evaluate');
  await capture('verdict-moved-player');
});

test('a crash', async ({ page, phone, capture }) => {
  await editResponse<PlayerList>(page, '/players?sport=NFL', list =>
    list.players.forEach(player => Reflect.deleteProperty(player, 'trend30d')),
  );
  await phone.launch();
  await phone.tap('Rankings');
  await expect(phone.getButton('Back to Home')).toBeVisible();
  await capture('crash');
});
