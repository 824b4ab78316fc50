import { expect, type Locator, type Page } from '@playwright/test';

import type { TokenPair } from '../../src/store/api/types';
import { receiveCode } from './ApiUser';
import { PREVIEW_URL } from './servers';

type Name = string | RegExp;

/** The app in the browser preview, with the actions that a user has. */
export class Phone {
  constructor(readonly page: Page) {}

  /** Screens lower in the stack stay mounted, so locators keep what is visible. */
  getText(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getByTestId(testId: string): Locator {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  getButton(name: Name): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: Name): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getHeading(name: Name): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  /** Matches a part of `name`, because an option's name includes its detail. */
  getOption(name: Name): Locator {
    return this.page.getByRole('radio', { name });
  }

  /** The pressable rows whose text contains `text`. */
  getRow(text: Name): Locator {
    return this.page.getByRole('button').filter({ hasText: text });
  }

  /** The builder's column of the side named `team`. */
  getColumn(team: string): Locator {
    return this.getByTestId('side-column').filter({
      has: this.getButton(`Edit ${team}`),
    });
  }

  /** The Verdict's card of what `team` gets. */
  getTeamCard(team: string): Locator {
    return this.getByTestId('team-card').filter({ hasText: `${team} gets` });
  }

  /** Locates the button that each result of Player Search has. */
  getSearchResults(): Locator {
    return this.getButton(/^Player card: /);
  }

  /** Every key and value that the app has stored, including the keychain. */
  readStorage(): Promise<string> {
    return this.page.evaluate(() => JSON.stringify(localStorage));
  }

  /** Waits until the app has stored `text`, which a restart or going offline needs. */
  async waitForRecord(text: string): Promise<void> {
    await expect
      .poll(async () => (await this.readStorage()).includes(text), {
        message: `A stored record contains "${text}".`,
      })
      .toBe(true);
  }

  async tap(name: Name): Promise<void> {
    await this.getButton(name).last().click();
  }

  /** Taps the row whose text contains `text`. */
  async tapRow(text: Name): Promise<void> {
    await this.getRow(text).first().click();
  }

  async choose(name: Name): Promise<void> {
    await this.getOption(name).first().click();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Starts the app, or restarts it. With `tokens`, it starts signed in. */
  async launch(tokens?: TokenPair): Promise<void> {
    if (tokens) {
      await this.page.goto('/status');
      await this.page.evaluate(
        json => localStorage.setItem('keychain', json),
        JSON.stringify(tokens),
      );
    }
    await this.page.goto('/');
    await expect(this.getButton('New trade')).toBeVisible();
  }

  /** An installed app starts without a connection, so the preview's files still load. */
  async setOffline(isOffline: boolean): Promise<void> {
    const context = this.page.context();
    await context.unroute(`${PREVIEW_URL}/**`);
    if (isOffline) {
      await context.route(`${PREVIEW_URL}/**`, async route =>
        route.fulfill({ response: await route.fetch() }),
      );
    }
    await context.setOffline(isOffline);
  }

  async scriptPurchases(outcome: string): Promise<void> {
    await this.page.evaluate(
      value => localStorage.setItem('fakePurchaseOutcome', value),
      outcome,
    );
  }

  /** Completes the sign-in screen, which must be open. */
  async signIn(email: string): Promise<void> {
    await this.getField('E-mail').fill(email);
    const code = await receiveCode(this.page.request, email, () =>
      this.tap('Send code'),
    );
    await this.getField('Sign-in code').fill(code);
  }

  async addPlayer(team: string, name: string): Promise<void> {
    await this.tap(`Add players: ${team}`);
    await this.getField('Search players').fill(name);
    // The list recycles its rows, so an earlier tap could hit another player.
    await expect(this.getSearchResults()).toHaveCount(1);
    await this.tapRow(name);
  }

  /** From Home, opens a two-team trade in the builder. */
  async buildTrade(
    firstTeamGives: string[],
    secondTeamGives: string[],
  ): Promise<void> {
    await this.tap('New trade');
    for (const name of firstTeamGives) {
      await this.addPlayer('Team 1', name);
    }
    for (const name of secondTeamGives) {
      await this.addPlayer('Team 2', name);
    }
  }

  /** In the builder, chooses `option` in the format sheet. */
  async chooseFormat(option: Name): Promise<void> {
    await this.tap(/^Format: /);
    await this.choose(option);
    await this.tap('Done');
    await this.waitForSheetToClose();
  }

  /** From Home, opens a trade in which each team gives `names[index]` to the next. */
  async buildCircularTrade(names: string[]): Promise<void> {
    await this.buildTrade([names[0]], [names[1]]);
    for (let index = 2; index < names.length; index += 1) {
      await this.tap('Add team');
      await this.addPlayer(`Team ${index + 1}`, names[index]);
    }
    for (const [index, name] of names.entries()) {
      await this.sendPlayer(name, `Team ${((index + 1) % names.length) + 1}`);
    }
  }

  /** From Home, opens a league's Team Insights. */
  async openLeague(name: string, tab = 'Rankings'): Promise<void> {
    await this.tapRow(name);
    await this.openTab(tab);
  }

  /** From Home, submits the import form. */
  async submitImport(provider: string, reference: string): Promise<void> {
    await this.tap('Import a league');
    await this.choose(provider);
    await this.getField(/^League ID/).fill(reference);
    await this.tap(/^(Import league|Find my leagues)$/);
  }

  /** Swipes the row that contains `text`, and taps the Delete that appears. */
  async swipeToDelete(text: string): Promise<void> {
    const row = this.getRow(text);
    await row.hover();
    await this.swipeLeft(row);
    await this.page
      .getByRole('button', { name: /^Delete / })
      .and(this.page.getByRole('button', { name: text }))
      .click();
  }

  async sendPlayer(name: string, team: string): Promise<void> {
    await this.page.getByRole('button', { name: `Send ${name} to` }).click();
    await this.choose(team);
    await this.waitForSheetToClose();
  }

  async waitForSheetToClose(): Promise<void> {
    await expect(this.page.getByRole('dialog')).toHaveCount(0);
  }

  /** Sends touch events, because a mouse drag would end in a click on the row. */
  async swipeLeft(row: Locator): Promise<void> {
    const box = (await row.boundingBox())!;
    const session = await this.page.context().newCDPSession(this.page);
    const touch = (type: 'touchStart' | 'touchMove', offset: number) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: [
          { x: box.x + box.width - 30 - offset, y: box.y + box.height / 2 },
        ],
      });
    await touch('touchStart', 0);
    for (let offset = 15; offset <= 150; offset += 15) {
      await touch('touchMove', offset);
    }
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
  }
}
