import { ApiUser, createEmail } from './support/ApiUser';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { failRequests, recordRequests } from './support/requests';
import { SAMPLE_LEAGUES } from './support/sampleLeagues';
import { formatDate } from './support/text';

const PAYWALL_HEADLINE = 'Your own front office';

/** From Home, evaluates a trade and asks for its breakdown. */
async function requestBreakdown(phone: Phone): Promise<void> {
  await phone.buildTrade(['Malik Nabers'], ['Bijan Robinson']);
  await phone.tap('Evaluate');
  await phone.tap('AI breakdown');
}

/** Launches `phone` on a tab of Team Insights, with `user` on Pro monthly. */
async function launchProLeague(phone: Phone, user: ApiUser, tab: string) {
  const league = await user.importLeague(SAMPLE_LEAGUES.sundaySyndicate);
  await user.subscribe();
  await phone.launch(user.tokens);
  await phone.waitForRecord('pro_monthly');
  await phone.openLeague(league.name, tab);
  return league;
}

test('acceptance 9: AI breakdown opens the Paywall for a free user', async ({
  phone,
  user,
}) => {
  await phone.launch(user.tokens);
  await requestBreakdown(phone);

  await expect(phone.getHeading(PAYWALL_HEADLINE)).toBeVisible();
  await expect(phone.getOption('Monthly')).toContainText('150 AI uses a month');
  await expect(phone.getOption('Yearly')).toContainText('1,500 AI uses a year');
  await expect(phone.getButton('Restore')).toBeVisible();
});

test('acceptance 10: at 150 uses, Advisor shows the reset date and sends nothing', async ({
  page,
  phone,
  request,
}) => {
  const user = new ApiUser(request, 'limit@faircatch.test');
  await user.signIn();
  const league = await user.importLeague(SAMPLE_LEAGUES.redraft);
  const account = await user.getAccount();
  expect(account).toMatchObject({ plan: 'pro_monthly', aiUsesInPeriod: 150 });
  const aiRequests = recordRequests(page, '/ai');
  await phone.launch(user.tokens);
  await phone.waitForRecord('pro_monthly');
  await phone.openLeague(league.name, 'My team');
  await phone.tapRow('Advisor');

  await expect(
    phone.getText(
      `Limit reached, resets on ${formatDate(account.periodEnd!)}.`,
    ),
  ).toBeVisible();
  expect(aiRequests).toEqual([]);
});

test('a purchase lands on the report that was asked for', async ({
  phone,
  user,
}) => {
  const league = await user.importLeague(SAMPLE_LEAGUES.redraft);
  await phone.launch(user.tokens);
  await phone.openLeague(league.name, 'My team');
  await phone.tapRow('Advisor');
  await phone.choose('Monthly');
  await phone.tap('Continue');

  await expect(phone.getByTestId('report')).toBeVisible();
  await expect(phone.getHeading('Team advisor')).toBeVisible();
  await expect(phone.getText('149 AI uses left')).toBeVisible();
});

test('a purchase that starts signed out lands on the report too', async ({
  phone,
}) => {
  await phone.launch();
  await requestBreakdown(phone);
  await phone.choose('Yearly');
  await phone.tap('Continue');
  await phone.signIn(createEmail());

  await expect(phone.getByTestId('report')).toContainText('Bijan Robinson');
  await expect(phone.getText('1,499 AI uses left')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.getHeading('Verdict')).toBeVisible();
});

test('a purchase that does not complete says why and grants nothing', async ({
  phone,
  user,
}) => {
  await phone.launch(user.tokens);
  await phone.tap('Account');
  await phone.tap('See Pro');
  for (const [outcome, message] of Object.entries({
    cancelled: /^Purchase cancelled/,
    pending: /waiting for approval/,
    failed: /didn’t go through/,
    offline: /^You're offline/,
  })) {
    await phone.scriptPurchases(outcome);
    await phone.tap('Continue');
    await expect(phone.getText(message)).toBeVisible();
  }
  expect(await user.getAccount()).toMatchObject({ plan: 'free' });
});

test('restore recovers a purchase that never reached the server', async ({
  page,
  phone,
  user,
}) => {
  const restoreRequests = await failRequests(page, '/billing/purchases');
  await phone.launch(user.tokens);
  await phone.tap('Account');
  await phone.tap('See Pro');
  await phone.choose('Monthly');
  await phone.tap('Continue');
  await expect(page.getByRole('status')).toBeVisible();
  await restoreRequests();
  await phone.tap('Restore');

  await expect(phone.getText('Pro monthly')).toBeVisible();
  await expect(phone.getText('0 of 150 AI uses')).toBeVisible();
});

test('the breakdown of a league trade names both teams', async ({
  phone,
  user,
}) => {
  const league = await launchProLeague(phone, user, 'Trade ideas');
  const [{ partnerTeamId }] = (await user.getInsights(league)).ideas;
  const partner = league.teams.find(team => team.id === partnerTeamId)!;
  await phone.getButton('Open in builder').first().click();
  await phone.tap('Evaluate');
  await phone.tap('AI breakdown');

  await expect(phone.getByTestId('report')).toContainText('Gridiron Gang');
  await expect(phone.getByTestId('report')).toContainText(partner.name);
});

test("the advisor's next move opens in the builder", async ({
  phone,
  user,
}) => {
  await launchProLeague(phone, user, 'My team');
  await phone.tapRow('Advisor');
  await phone
    .getByTestId('report')
    .getByRole('button', { name: 'Open in builder' })
    .first()
    .click();

  await expect(phone.getColumn('Gridiron Gang')).toBeVisible();
  await expect(phone.getButton('Evaluate')).toBeEnabled();
});

test('Copy pitch copies the pitch of a ranked idea', async ({
  context,
  page,
  phone,
  user,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await launchProLeague(phone, user, 'Trade ideas');
  await phone.tap('Ranked ideas');
  const copyButton = phone.getButton('Copy pitch').first();
  await copyButton.click();
  await expect(phone.getText('Pitch copied.')).toBeVisible();

  const pitch = await copyButton
    .locator('xpath=preceding-sibling::*')
    .last()
    .textContent();
  expect(pitch).toBeTruthy();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(pitch);
});

test('the league overview covers every team', async ({ phone, user }) => {
  const league = await launchProLeague(phone, user, 'Rankings');
  await phone.tapRow('League overview');

  for (const { name } of league.teams) {
    await expect(phone.getByTestId('report')).toContainText(name);
  }
});

test('reopening a report costs no use, also on a second phone', async ({
  phone,
  secondPhone,
  user,
}) => {
  const league = await launchProLeague(phone, user, 'My team');
  await phone.tapRow('Advisor');
  const expectedText = await phone.getByTestId('report').textContent();
  await phone.tap('Back');
  await phone.tapRow('Advisor');
  await expect(phone.getByTestId('report')).toHaveText(expectedText!);

  await secondPhone.launch(await user.signIn());
  await secondPhone.waitForRecord('pro_monthly');
  await secondPhone.openLeague(league.name, 'My team');
  await secondPhone.tapRow('Advisor');
  await expect(secondPhone.getByTestId('report')).toHaveText(expectedText!);
  expect(await user.getAccount()).toMatchObject({ aiUsesInPeriod: 1 });
});

test('the usage meter counts a report and shows the reset date', async ({
  phone,
  user,
}) => {
  await user.subscribe();
  const { periodEnd } = await user.getAccount();
  await phone.launch(user.tokens);
  await requestBreakdown(phone);
  await expect(phone.getByTestId('report')).toBeVisible();
  await phone.launch();
  await phone.tap('Account');

  await expect(phone.getText('1 of 150 AI uses')).toBeVisible();
  await expect(
    phone.getText(`Resets on ${formatDate(periodEnd!)}`),
  ).toBeVisible();
});

test('a report that could not be requested succeeds on Retry, for one use', async ({
  page,
  phone,
  user,
}) => {
  const restoreRequests = await failRequests(page, '/ai/overview');
  await launchProLeague(phone, user, 'Rankings');
  await phone.tapRow('League overview');
  await expect(phone.getText('This report wasn’t written')).toBeVisible();
  await restoreRequests();
  await phone.tap('Retry');

  await expect(phone.getByTestId('report')).toBeVisible();
  await expect(phone.getText('149 AI uses left')).toBeVisible();
});

test("a report's trades cannot be opened after my team has changed", async ({
  phone,
  user,
}) => {
  const league = await launchProLeague(phone, user, 'My team');
  await phone.tapRow('Advisor');
  await expect(phone.getButton('Open in builder').first()).toBeVisible();
  await user.send('PATCH', `/leagues/${league.id}`, {
    myTeamId: league.teams[2].id,
  });

  await expect(
    phone.getText(/this trade is no longer possible/).first(),
  ).toBeVisible();
  await expect(phone.getButton('Open in builder')).toHaveCount(0);
});
