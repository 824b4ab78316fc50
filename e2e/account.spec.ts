import { createEmail, receiveCode } from './support/ApiUser';
import { expect, test } from './support/fixtures';
import { failRequests } from './support/requests';
import { SAMPLE_LEAGUES } from './support/sampleLeagues';

const TRADE_NAMES = ['Malik Nabers', 'Bijan Robinson'];
const TRADE_TITLE = 'Nabers for Robinson';
const EMPTY_HOME_TITLE = 'Build your first trade or import a league.';

test('a wrong code shows an error, and the right one then signs in', async ({
  phone,
  request,
}) => {
  const email = createEmail();
  await phone.launch();
  await phone.tap('Account');
  await phone.tap('Sign in');
  await phone.getField('E-mail').fill(email);
  const code = await receiveCode(request, email, () => phone.tap('Send code'));
  await phone
    .getField('Sign-in code')
    .fill(code === '000000' ? '111111' : '000000');
  await expect(
    phone.getText('That code is wrong or has expired.'),
  ).toBeVisible();

  await phone.getField('Sign-in code').fill(code);
  await expect(phone.getText(email)).toBeVisible();
  await expect(phone.getText('Free plan')).toBeVisible();
});

for (const { action, confirmation } of [
  { action: 'Sign out', confirmation: null },
  { action: 'Delete account', confirmation: 'Delete everything' },
]) {
  test(`${action} leaves nothing of the user for the next one`, async ({
    phone,
    user,
  }) => {
    const league = await user.importLeague(SAMPLE_LEAGUES.fourTeams);
    const trade = await user.saveTrade(TRADE_NAMES);
    const { refreshToken, userId } = user.tokens!;
    const userTexts = [
      user.email,
      userId,
      refreshToken,
      trade.id,
      league.id,
      league.name,
      'Gridiron Gang',
    ];
    const listStoredTexts = async () => {
      const storage = await phone.readStorage();
      return userTexts.filter(text => storage.includes(text));
    };
    await phone.launch(user.tokens);
    await phone.openLeague(league.name);
    await expect(phone.getByTestId('power-rankings')).toBeVisible();
    await phone.tap('Build a trade');
    await phone.launch();
    await expect.poll(listStoredTexts).toEqual(userTexts);

    await phone.tap('Account');
    await phone.tap(action);
    if (confirmation) {
      await phone.tap(confirmation);
    }
    await expect(phone.getText(EMPTY_HOME_TITLE)).toBeVisible();
    await expect.poll(listStoredTexts).toEqual([]);

    await phone.tap('Account');
    await phone.tap('Sign in');
    await phone.signIn(createEmail());
    await phone.tap('History');
    await expect(phone.getText('No saved trades yet')).toBeVisible();
    await phone.tap('Back');
    await phone.tap('Leagues');
    await expect(phone.getText('No leagues yet')).toBeVisible();
    expect(await listStoredTexts()).toEqual([]);
  });
}

test('deleting the account signs a second phone out', async ({
  phone,
  user,
}) => {
  await user.saveTrade(TRADE_NAMES);
  await phone.launch(await user.signIn());
  await phone.tapRow(TRADE_TITLE);
  await user.send('DELETE', '/account');

  await expect(phone.getText(/^You were signed out/)).toBeVisible();
  await expect(phone.getText(EMPTY_HOME_TITLE)).toBeVisible();
  await expect.poll(() => phone.readStorage()).not.toContain(user.email);
});

// The API answers an expired token and an unreadable one with the same 401.
const EXPIRED_TOKEN = 'expired-access-token';

test('an expired access token is refreshed unnoticed', async ({
  page,
  phone,
  user,
}) => {
  await user.saveTrade(TRADE_NAMES);
  await phone.launch({ ...user.tokens!, accessToken: EXPIRED_TOKEN });

  await expect(phone.getRow(TRADE_TITLE)).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  expect(await phone.readStorage()).not.toContain(EXPIRED_TOKEN);
});

test('a token refresh that cannot reach the server keeps the session', async ({
  page,
  phone,
  user,
}) => {
  await user.saveTrade(TRADE_NAMES);
  const restoreRequests = await failRequests(page, '/auth/refresh');
  await phone.launch({ ...user.tokens!, accessToken: EXPIRED_TOKEN });
  await expect(phone.getButton('Retry').first()).toBeVisible();

  await restoreRequests();
  await phone.launch();
  await expect(phone.getRow(TRADE_TITLE)).toBeVisible();
});

test('five wrong codes lock the address', async ({ phone, request }) => {
  const email = createEmail();
  const codeField = phone.getField('Sign-in code');
  await phone.launch();
  await phone.tap('Account');
  await phone.tap('Sign in');
  await phone.getField('E-mail').fill(email);
  const code = await receiveCode(request, email, () => phone.tap('Send code'));
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await expect(codeField).toHaveValue('');
    await codeField.fill(code === '000000' ? '111111' : '000000');
    await expect(phone.page.getByRole('alert')).toBeVisible();
  }
  await codeField.fill(code);

  await expect(
    phone.getText(/^Too many wrong codes\. Try again at/),
  ).toBeVisible();
});
