import { expect } from '../support/fixtures';
import { SAMPLE_LEAGUES } from '../support/sampleLeagues';
import { API_URL } from '../support/servers';
import { FULL_LENGTH, LOADING, test } from './capture';

test('the Paywall', async ({ phone, user, capture }) => {
  await phone.launch(user.tokens);
  await phone.buildTrade(['Malik Nabers', '2027 Late 1st'], ["Ja'Marr Chase"]);
  await phone.tap('Evaluate');
  await phone.tap('AI breakdown');
  await capture('paywall');
  for (const outcome of [
    'cancelled',
    'pending',
    'failed',
    'offline',
    'success',
  ]) {
    await phone.scriptPurchases(outcome);
    await phone.tap('Continue');
    await capture(`paywall-${outcome}`);
  }
  await expect(phone.getByTestId('report')).toBeVisible();
  await capture('report-breakdown-no-league', FULL_LENGTH);
  await phone.launch();
  await phone.tap('Account');
  await capture('account-pro');
});

for (const [sport, source] of [
  ['nfl', SAMPLE_LEAGUES.sundaySyndicate],
  ['mlb', SAMPLE_LEAGUES.baseball],
] as const) {
  test(`the ${sport} reports`, async ({ phone, user, capture }) => {
    const { name } = await user.importLeague(source);
    await user.subscribe();
    await phone.launch(user.tokens);
    await phone.tapRow(name);
    async function captureReport(button: string, kind: string) {
      await phone.tapRow(button);
      await expect(phone.getByTestId('report')).toBeVisible();
      await capture(`report-${sport}-${kind}`, FULL_LENGTH);
      await phone.tap('Back');
    }
    await captureReport('League overview', 'overview');
    await phone.openTab('My team');
    await captureReport('Advisor', 'advisor');
    await phone.openTab('Trade ideas');
    await captureReport('Ranked ideas', 'ideas');
    await phone.getButton('Open in builder').first().click();
    await phone.tap('Evaluate');
    await captureReport('AI breakdown', 'breakdown');
  });
}

test('a report that is pending, failed or over the limit', async ({
  page,
  phone,
  user,
  capture,
}) => {
  const { name } = await user.importLeague(SAMPLE_LEAGUES.redraft);
  await user.subscribe();
  async function openAdvisor() {
    await phone.launch(user.tokens);
    await phone.tapRow(name);
    await phone.openTab('My team');
    await phone.tapRow('Advisor');
  }
  await page.route(`${API_URL}/ai/advisor`, () => {});
  await openAdvisor();
  await capture('report-pending', LOADING);

  await page.route(`${API_URL}/ai/advisor`, route => route.abort());
  await openAdvisor();
  await capture('report-failed');

  const account = await user.send('GET', '/account');
  await page.route(`${API_URL}/account`, route =>
    route.fulfill({ json: { ...account, aiUsesInPeriod: account.aiUseLimit } }),
  );
  await openAdvisor();
  await capture('limit-reached');
  await phone.launch();
  await phone.tap('Account');
  await capture('account-limit-reached');
});
