import { expect, test } from './support/fixtures';
import { findPlayer, patchValues } from './support/players';
import { formatNumber } from './support/text';

test('acceptance 1: a signed-out NFL trade shows both totals and a reason', async ({
  phone,
  user,
}) => {
  const playerList = await user.getPlayers();
  const getValue = (name: string) =>
    formatNumber(findPlayer(playerList, name).dynastyValue!);
  await phone.launch();
  await phone.choose('NFL');
  await phone.buildTrade(['Malik Nabers'], ['Bijan Robinson']);
  await phone.tap('Evaluate');

  await expect(phone.getHeading('Verdict')).toBeVisible();
  await expect(phone.getTeamCard('Team 1')).toContainText(
    `Team 1 gets${getValue('Bijan Robinson')}`,
  );
  await expect(phone.getTeamCard('Team 2')).toContainText(
    `Team 2 gets${getValue('Malik Nabers')}`,
  );
  await expect(phone.getByTestId('reasons')).toContainText(/^WhyValue totals/);
});

test('acceptance 2: a three-team trade needs every recipient', async ({
  phone,
}) => {
  await phone.launch();
  await phone.buildTrade(['Malik Nabers'], ['Bijan Robinson']);
  await phone.tap('Add team');
  await phone.addPlayer('Team 3', 'Brock Bowers');
  await phone.sendPlayer('Malik Nabers', 'Team 2');
  await phone.sendPlayer('Bijan Robinson', 'Team 3');
  await expect(phone.getText('Choose who gets Brock Bowers.')).toBeVisible();
  await expect(phone.getButton('Evaluate')).toBeDisabled();

  await phone.sendPlayer('Brock Bowers', 'Team 1');
  await expect(phone.getButton('Evaluate')).toBeEnabled();
});

test('acceptance 7: 4,000 against 4,300 is a slight edge with a 7% gap', async ({
  page,
  phone,
}) => {
  await patchValues(page, { 'Malik Nabers': 4000, 'Drake London': 4300 });
  await phone.launch();
  await phone.buildTrade(['Malik Nabers'], ['Drake London']);
  await phone.tap('Evaluate');

  await expect(phone.getText('Slight edge · 7.0% gap')).toBeVisible();
  await expect(phone.getHeading('Team 1 wins by 300')).toBeVisible();
});

test('an extra player loses 10%, and the verdict cites it', async ({
  page,
  phone,
}) => {
  await patchValues(page, {
    'Malik Nabers': 4000,
    'Drake London': 2000,
    'Puka Nacua': 6000,
  });
  await phone.launch();
  await phone.buildTrade(['Malik Nabers', 'Drake London'], ['Puka Nacua']);
  await phone.tap('Evaluate');

  await expect(phone.getTeamCard('Team 2')).toContainText('Team 2 gets5,800');
  await expect(phone.getByTestId('reasons')).toContainText(
    'Drake London is an extra piece for Team 2: 10% off.−200',
  );
});

test('a player cannot be added twice', async ({ phone }) => {
  await phone.launch();
  await phone.buildTrade(['Malik Nabers'], ['Malik Nabers']);
  await expect(phone.getText('Already in this trade.')).toBeVisible();

  await phone.tap('Back');
  await expect(phone.getButton('Remove Malik Nabers')).toHaveCount(1);
});

test('a trade holds at most six teams', async ({ phone }) => {
  await phone.launch();
  await phone.tap('New trade');
  for (let teamCount = 2; teamCount < 6; teamCount += 1) {
    await phone.tap('Add team');
  }
  await expect(phone.getByTestId('side-column')).toHaveCount(6);
  await expect(phone.getButton('Add team')).toBeHidden();
});

test('the draft and its format survive a restart', async ({ phone }) => {
  await phone.launch();
  await phone.buildTrade(['Drake Maye'], ['Bijan Robinson']);
  await phone.chooseFormat('Superflex');
  await phone.launch();
  await phone.tap('Continue trade');

  await expect(phone.getColumn('Team 1')).toContainText('Drake Maye');
  await expect(phone.getColumn('Team 2')).toContainText('Bijan Robinson');
  await expect(phone.getButton(/^Format: .*Superflex/)).toBeVisible();
});

test('removing a team drops its players and repairs the recipients', async ({
  phone,
}) => {
  await phone.launch();
  await phone.buildCircularTrade([
    'Malik Nabers',
    'Bijan Robinson',
    'Brock Bowers',
  ]);
  await phone.tap('Edit Team 3');
  await phone.tap('Remove from trade');
  await phone.tap('Evaluate');

  await expect(phone.getByTestId('team-card')).toHaveText([
    /Team 1 gets.*Bijan Robinson/,
    /Team 2 gets.*Malik Nabers/,
  ]);
  await expect(phone.getText('Brock Bowers')).toBeHidden();
});

test('each sport keeps its own draft', async ({ phone }) => {
  await phone.launch();
  await phone.buildTrade(['Malik Nabers'], []);
  await phone.tap('Back');
  await phone.choose('MLB');
  await expect(phone.getButton('Continue trade')).toBeHidden();
  await phone.buildTrade(['Aaron Judge'], ['Juan Soto']);
  await phone.tap('Evaluate');
  await expect(phone.getByTestId('team-card')).toHaveText([
    /Juan Soto/,
    /Aaron Judge/,
  ]);

  await phone.launch();
  await phone.choose('NFL');
  await phone.tap('Continue trade');
  await expect(phone.getColumn('Team 1')).toContainText('Malik Nabers');
  await expect(phone.getColumn('Team 2')).toContainText('gives nothing yet');
});

test('a change of format revalues the players in the draft', async ({
  page,
  phone,
}) => {
  await patchValues(page, { 'Drake Maye': 5000 });
  await phone.launch();
  await phone.buildTrade(['Drake Maye'], ['2027 Late 1st']);
  await expect(phone.getColumn('Team 1')).toContainText('gives 5,000');

  await phone.chooseFormat('Superflex');
  await expect(phone.getColumn('Team 1')).toContainText('gives 8,000');
  await phone.chooseFormat('Redraft');
  await expect(phone.getColumn('Team 2')).toContainText('gives 0');
});

test('search ignores punctuation and filters by position', async ({
  phone,
}) => {
  await phone.launch();
  await phone.tap('New trade');
  await phone.tap('Add players: Team 1');
  await phone.getField('Search players').fill('CHASE ');
  await expect(phone.getRow('Chase Brown')).toBeVisible();

  await phone.choose('WR');
  await expect(phone.getSearchResults()).toHaveAccessibleName(
    "Player card: Ja'Marr Chase",
  );
});

test('the card of a player in the trade removes him', async ({ phone }) => {
  await phone.launch();
  await phone.buildTrade(['Malik Nabers'], []);
  await phone.tapRow('Malik Nabers');
  await phone.tap('Remove from trade');

  await expect(phone.getColumn('Team 1')).toContainText('gives nothing yet');
});
