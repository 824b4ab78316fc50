import { randomUUID } from 'node:crypto';

import { type APIRequestContext, expect } from '@playwright/test';

import type {
  Account,
  Insights,
  League,
  LeagueSummary,
  PlayerList,
  SavedTrade,
  TokenPair,
} from '../../src/store/api/types';
import type { Sport } from '../../src/valuation/types';
import { buildSnapshot } from './buildSnapshot';
import { findPlayer } from './players';
import { API_URL, FAKE_PROVIDERS_URL } from './servers';

export function createEmail(): string {
  return `manager-${randomUUID().slice(0, 8)}@faircatch.test`;
}

/** Runs `requestCode` and returns the code from the mail that it causes. */
export async function receiveCode(
  request: APIRequestContext,
  email: string,
  requestCode: () => Promise<unknown>,
): Promise<string> {
  const listMail = async (): Promise<{ subject: string }[]> =>
    (
      await request.get(`${FAKE_PROVIDERS_URL}/mail`, { params: { to: email } })
    ).json();
  const previousCount = (await listMail()).length;
  await requestCode();
  await expect
    .poll(async () => (await listMail()).length, { intervals: [50] })
    .toBeGreaterThan(previousCount);
  return (await listMail())[0].subject.slice(0, 6);
}

/** Prepares a user's data through the API, for tests that are about something else. */
export class ApiUser {
  tokens?: TokenPair;

  constructor(
    private readonly request: APIRequestContext,
    readonly email = createEmail(),
  ) {}

  async send(method: string, path: string, data?: object) {
    const response = await this.request.fetch(API_URL + path, {
      method,
      data,
      headers: this.tokens && {
        Authorization: `Bearer ${this.tokens.accessToken}`,
      },
    });
    await expect(response).toBeOK();
    return response.status() === 204 ? null : response.json();
  }

  /** Starts a new session, as another phone would. */
  async signIn(): Promise<TokenPair> {
    const { email } = this;
    const code = await receiveCode(this.request, email, () =>
      this.send('POST', '/auth/request-code', { email }),
    );
    this.tokens = await this.send('POST', '/auth/verify', { email, code });
    return this.tokens!;
  }

  /** Imports a league and makes the team at `myTeamIndex` the user's. */
  async importLeague(
    source: object,
    myTeamIndex: number | null = 0,
  ): Promise<League> {
    const league = await this.send('POST', '/leagues/import', source);
    return myTeamIndex === null
      ? league
      : this.send('PATCH', `/leagues/${league.id}`, {
          myTeamId: league.teams[myTeamIndex].id,
        });
  }

  /** The name of the team that rosters the NFL player named `playerName`. */
  async findOwnerName(leagueId: string, playerName: string): Promise<string> {
    const league: League = await this.send('GET', `/leagues/${leagueId}`);
    const { id } = findPlayer(await this.getPlayers(), playerName);
    return league.teams.find(team => team.playerIds.includes(id))!.name;
  }

  getAccount(): Promise<Account> {
    return this.send('GET', '/account');
  }

  getInsights(league: League): Promise<Insights> {
    return this.send('GET', `/leagues/${league.id}/insights`);
  }

  getPlayers(sport: Sport = 'NFL'): Promise<PlayerList> {
    return this.send('GET', `/players?sport=${sport}`);
  }

  async listLeagues(): Promise<LeagueSummary[]> {
    return (await this.send('GET', '/leagues')).leagues;
  }

  async listTrades(): Promise<SavedTrade[]> {
    return (await this.send('GET', '/trades')).trades;
  }

  /** Saves an NFL trade in which each team gives `names[index]` to the next. */
  async saveTrade(names: string[]): Promise<SavedTrade> {
    const snapshot = buildSnapshot(await this.getPlayers(), names);
    return this.send('POST', '/trades', snapshot);
  }

  async subscribe(): Promise<void> {
    const { billingAccountId } = await this.getAccount();
    const proof = `fake:pro_monthly:${billingAccountId}:${Date.now()}`;
    await this.send('POST', '/billing/purchases', { store: 'apple', proof });
  }
}
