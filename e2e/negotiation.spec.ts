import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { patchValues } from './support/players';
import { formatDate, readGap } from './support/text';

/** Applies the first "Even it out" change and returns the gap that it promised. */
async function applyFirstChange(phone: Phone): Promise<string> {
  const card = phone.getByTestId('even-it-out');
  const gap = await readGap(card.getByText(/^Makes it fair/).first());
  await card.getByRole('button').first().click();
  return gap;
}

test('balancing a two-team trade in the builder gives the promised gap', async ({
  page,
  phone,
}) => {
  await patchValues(page, { 'Malik Nabers': 4000, 'Drake London': 6000 });
  await phone.launch();
  await phone.buildTrade(['Malik Nabers'], ['Drake London']);
  await expect(phone.getByTestId('even-it-out')).toContainText('Team 1 adds');
  const gap = await applyFirstChange(phone);
  await phone.tap('Evaluate');

  await expect(phone.getText(`Fair · ${gap} gap`)).toBeVisible();
});

test('balancing a three-team trade on the Verdict gives the promised gap', async ({
  page,
  phone,
}) => {
  await patchValues(page, {
    'Malik Nabers': 4000,
    'Drake London': 6000,
    'Puka Nacua': 6000,
  });
  await phone.launch();
  await phone.buildCircularTrade([
    'Malik Nabers',
    'Drake London',
    'Puka Nacua',
  ]);
  await phone.tap('Evaluate');
  await expect(phone.getHeading('Team 1 wins by 2,000')).toBeVisible();
  await expect(phone.getByTestId('even-it-out')).toContainText(
    'Team 1 adds, for Team 2',
  );
  const gap = await applyFirstChange(phone);

  await expect(phone.getText(`Fair · ${gap} gap`)).toBeVisible();
  await expect(phone.getByTestId('even-it-out')).toBeHidden();
});

test('share gives the teams, assets, verdict, format and date as text', async ({
  page,
  phone,
}) => {
  const sharedTexts: string[] = [];
  // The preview shows the share sheet's text in an alert.
  page.on('dialog', dialog => {
    sharedTexts.push(dialog.message());
    return dialog.dismiss();
  });
  await patchValues(page, { 'Malik Nabers': 4000, 'Drake London': 4300 });
  await phone.launch();
  await phone.buildTrade(['Malik Nabers'], ['Drake London']);
  await phone.tap('Evaluate');
  await phone.tap('Share');

  await expect
    .poll(() => sharedTexts)
    .toEqual([
      [
        'Team 1 wins by 300',
        'Slight edge · 7.0% gap',
        '',
        'Team 1 gets Drake London (4,300)',
        'Team 2 gets Malik Nabers (4,000)',
        '',
        `Dynasty · 1QB · PPR · ${formatDate(new Date())} · Fair Catch`,
      ].join('\n'),
    ]);
});

test('rankings follow the chosen format', async ({ page, phone }) => {
  await patchValues(page, { 'Drake Maye': 9000, 'Puka Nacua': 12_000 });
  await phone.launch();
  await phone.tap('Rankings');
  await expect(phone.getRow('Puka Nacua')).toHaveText(/^1WR.*12,000/);

  await phone.chooseFormat('Superflex');
  await expect(phone.getRow('Drake Maye')).toHaveText(/^1QB.*14,400/);
  await expect(phone.getRow('Puka Nacua')).toHaveText(/^2WR/);
});

test('rankings list risers and fallers separately', async ({ phone }) => {
  const gains = phone.getText(/^\+[\d.]+%$/);
  const losses = phone.getText(/^−[\d.]+%$/);
  await phone.launch();
  await phone.tap('Rankings');
  await phone.openTab('Risers');
  await expect(gains.first()).toBeVisible();
  await expect(losses).toHaveCount(0);

  await phone.openTab('Fallers');
  await expect(losses.first()).toBeVisible();
  await expect(gains).toHaveCount(0);
});

test("rankings lead to a player's card, which adds him to a trade", async ({
  page,
  phone,
}) => {
  await patchValues(page, { 'Puka Nacua': 12_000 });
  await phone.launch();
  await phone.tap('Rankings');
  await phone.tapRow('Puka Nacua');
  await expect(phone.getText('LAR · Age 25')).toBeVisible();
  await expect(phone.getText('#1')).toBeVisible();
  await expect(phone.getText('WR1')).toBeVisible();
  await expect(
    page.getByRole('img', { name: /^Value went from/ }),
  ).toBeVisible();

  await phone.tap('Add to trade');
  await phone.choose('Team 2');
  await expect(phone.getColumn('Team 2')).toContainText('Puka Nacua');
});
