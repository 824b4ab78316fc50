import { createEmail } from '../support/ApiUser';
import { expect } from '../support/fixtures';
import { SAMPLE_LEAGUES } from '../support/sampleLeagues';
import { API_URL } from '../support/servers';
import { FULL_LENGTH, LOADING, test } from './capture';

test('sign-in and the account', async ({ phone, capture }) => {
  await phone.launch();
  await phone.tap('Account');
  await capture('account-signed-out');
  await phone.tap('Sign in');
  await phone.getField('E-mail').fill('coach');
  await phone.tap('Send code');
  await capture('sign-in-invalid-email');
  await phone.getField('E-mail').fill(createEmail());
  await phone.tap('Send code');
  await phone.getField('Sign-in code').fill('000000');
  await expect(
    phone.getText('That code is wrong or has expired.'),
  ).toBeVisible();
  await capture('sign-in-wrong-code');
  await phone.tap('Change e-mail');
  await phone.signIn(createEmail());
  await expect(phone.getText('Free plan')).toBeVisible();
  await capture('account-free');
  await phone.tap('Delete account');
  await capture('account-delete');
  await phone.tap('Cancel');
  await phone.tap('History');
  await capture('history-empty');
  await phone.tap('Back');
  await phone.tap('Leagues');
  await capture('leagues-empty');
});

test('Home and History with saved trades', async ({
  page,
  phone,
  user,
  capture,
}) => {
  const trades = [
    [['Malik Nabers', '2027 Late 1st'], ["Ja'Marr Chase"]],
    [['Brock Bowers'], ['Justin Jefferson']],
    [['Bijan Robinson'], ['Amon-Ra St. Brown']],
  ];
  await user.importLeague(SAMPLE_LEAGUES.baseball);
  await user.importLeague(SAMPLE_LEAGUES.sundaySyndicate);
  await page.route(`${API_URL}/{trades,leagues}*`, () => {});
  await phone.launch(user.tokens);
  await capture('home-loading', LOADING);
  await page.unrouteAll();
  await phone.launch();
  for (const [firstTeamGives, secondTeamGives] of trades) {
    await phone.buildTrade(firstTeamGives, secondTeamGives);
    await phone.tap('Evaluate');
    await phone.tap('Save');
    await expect(phone.getButton('Saved')).toBeVisible();
    await capture('verdict-saved');
    await phone.tap('Edit');
    await phone.tap('Start over');
    await phone.tap('Clear trade');
    await phone.launch();
  }
  await capture('home');
  await phone.tap('See all: Recent trades');
  await phone.swipeLeft(page.getByRole('button').filter({ hasText: 'Bowers' }));
  await capture('history-swiped');
  await phone.tapRow('Nabers');
  await capture('saved-verdict', FULL_LENGTH);

  const { trades: savedTrades } = await user.send('GET', '/trades');
  const { sport, format, sides, assets, evaluation } = savedTrades[0];
  for (let count = trades.length; count < 500; count += 1) {
    await user.send('POST', '/trades', {
      sport,
      format,
      sides,
      assets,
      evaluation,
    });
  }
  await phone.launch();
  await phone.tap('See all: Recent trades');
  await phone.setOffline(true);
  await capture('history-offline-500');
});
