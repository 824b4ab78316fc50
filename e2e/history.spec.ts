import { createEmail } from './support/ApiUser';
import { expect, test } from './support/fixtures';
import { patchValues } from './support/players';
import { API_URL } from './support/servers';
import { formatNumber } from './support/text';

const NABERS_FOR_ROBINSON = ['Malik Nabers', 'Bijan Robinson'];
const BOWERS_FOR_NACUA = ['Brock Bowers', 'Puka Nacua'];

test('acceptance 11: a saved evaluation opens offline with its original verdict', async ({
  page,
  phone,
  user,
}) => {
  await patchValues(page, { 'Malik Nabers': 4000, 'Drake London': 4300 });
  await phone.launch(user.tokens);
  await phone.buildTrade(['Malik Nabers'], ['Drake London']);
  await phone.tap('Evaluate');
  await phone.tap('Save');
  await expect(phone.getButton('Saved')).toBeVisible();
  await patchValues(page, { 'Malik Nabers': 7777, 'Drake London': 1000 });
  await phone.launch();
  await phone.waitForRecord('dynastyValue\\":7777');

  await phone.setOffline(true);
  await phone.launch();
  await phone.tap('See all: Recent trades');
  await phone.tapRow('Nabers for London');
  await expect(phone.getText('Slight edge · 7.0% gap')).toBeVisible();
  await expect(phone.getHeading('Team 1 wins by 300')).toBeVisible();
});

test('acceptance 12: a swiped trade is deleted and stays gone after a restart', async ({
  phone,
  user,
}) => {
  const keptTrade = await user.saveTrade(BOWERS_FOR_NACUA);
  await user.saveTrade(NABERS_FOR_ROBINSON);
  await phone.launch(user.tokens);
  await phone.tap('See all: Recent trades');
  await phone.swipeToDelete('Nabers for Robinson');
  await expect(phone.getRow('Nabers for Robinson')).toBeHidden();

  await phone.launch();
  await phone.tap('See all: Recent trades');
  await expect(phone.getRow('Bowers for Nacua')).toBeVisible();
  await expect(phone.getRow('Nabers for Robinson')).toBeHidden();
  expect(await user.listTrades()).toEqual([keptTrade]);
});

test('Home lists the five newest trades first', async ({ phone, user }) => {
  const names = [
    'Puka Nacua',
    'Drake London',
    'Brock Bowers',
    'Drake Maye',
    'Nico Collins',
    'James Cook',
  ];
  for (const name of names) {
    await user.saveTrade([name, 'Bijan Robinson']);
  }
  await phone.launch(user.tokens);

  await expect(phone.getRow('for Robinson')).toHaveText([
    /^Cook/,
    /^Collins/,
    /^Maye/,
    /^Bowers/,
    /^London/,
  ]);
});

test('Save while signed out leads through sign-in and saves that trade once', async ({
  phone,
  user,
}) => {
  await phone.launch();
  await phone.buildTrade(['Malik Nabers'], ['Bijan Robinson']);
  await phone.tap('Evaluate');
  await phone.tap('Save');
  await phone.signIn(user.email);

  await expect(phone.getButton('Saved')).toBeVisible();
  const trades = await user.listTrades();
  expect(trades.map(trade => trade.assets.map(asset => asset.name))).toEqual([
    NABERS_FOR_ROBINSON,
  ]);
});

test('a Save whose sign-in was cancelled does not run at a later sign-in', async ({
  phone,
}) => {
  await phone.launch();
  await phone.buildTrade(['Malik Nabers'], ['Bijan Robinson']);
  await phone.tap('Evaluate');
  await phone.tap('Save');
  await phone.tap('Close');
  await phone.tap('AI breakdown');
  await phone.tap('Restore');
  await phone.signIn(createEmail());
  await expect(phone.getText(/no subscription to restore/)).toBeVisible();
  await phone.tap('Close');

  await phone.tap('Save');
  await expect(phone.getText('Saved to your history.')).toBeVisible();
});

test('a Save that is repeated after a lost response saves once', async ({
  page,
  phone,
  user,
}) => {
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await phone.launch(user.tokens);
  await phone.buildTrade(['Malik Nabers'], ['Bijan Robinson']);
  await phone.tap('Evaluate');
  await page.route(
    `${API_URL}/trades`,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await phone.tap('Save');
  await expect(phone.getText(/^Can’t reach Fair Catch/)).toBeVisible();
  await phone.tap('Save');

  await expect(phone.getButton('Saved')).toBeVisible();
  expect(await user.listTrades()).toHaveLength(1);
});

test('a save and a delete appear live on a second phone', async ({
  phone,
  secondPhone,
  user,
}) => {
  await phone.launch(user.tokens);
  await secondPhone.launch(await user.signIn());
  await expect(secondPhone.getButton('Import a league')).toBeVisible();
  await phone.buildTrade(['Malik Nabers'], ['Bijan Robinson']);
  await phone.tap('Evaluate');
  await phone.tap('Save');
  await secondPhone.tapRow('Nabers for Robinson');
  await expect(secondPhone.getHeading('Saved verdict')).toBeVisible();

  await phone.tap('Saved');
  await phone.swipeToDelete('Nabers for Robinson');
  await expect(secondPhone.getText('This trade was deleted')).toBeVisible();
});

test('Then and now shows how each side has moved since the save', async ({
  page,
  phone,
  user,
}) => {
  const { assets } = await user.saveTrade(NABERS_FOR_ROBINSON);
  const [firstValue, secondValue] = assets.map(asset => asset.valueAtEval);
  await patchValues(page, {
    'Malik Nabers': firstValue + 500,
    'Bijan Robinson': secondValue - 250,
  });
  await phone.launch(user.tokens);
  await phone.tapRow('Nabers for Robinson');

  const card = phone.getByTestId('then-and-now');
  await expect(card).toContainText(
    `Team 1 gets${formatNumber(secondValue)} then · ${formatNumber(
      secondValue - 250,
    )} now−250`,
  );
  await expect(card).toContainText(
    `Team 2 gets${formatNumber(firstValue)} then · ${formatNumber(
      firstValue + 500,
    )} now+500`,
  );
});

test('Edit reopens a saved trade in the builder at current values', async ({
  page,
  phone,
  user,
}) => {
  await user.saveTrade(NABERS_FOR_ROBINSON);
  await patchValues(page, { 'Malik Nabers': 1111, 'Bijan Robinson': 2222 });
  await phone.launch(user.tokens);
  await phone.tapRow('Nabers for Robinson');
  await phone.tap('Edit');

  await expect(phone.getColumn('Team 1')).toContainText(
    /gives 1,111.*Malik Nabers/,
  );
  await expect(phone.getColumn('Team 2')).toContainText(
    /gives 2,222.*Bijan Robinson/,
  );
});
