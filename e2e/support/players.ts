import type { Page } from '@playwright/test';

import type { League, PlayerList } from '../../src/store/api/types';
import type { Player } from '../../src/valuation/types';
import { API_URL } from './servers';

export function findPlayer({ players }: PlayerList, name: string): Player {
  const player = players.find(candidate => candidate.name === name);
  if (!player) {
    throw new Error(`The player list has no player named "${name}".`);
  }
  return player;
}

/** The listed players of the team at `teamIndex`, highest `baseValue` first. */
export function listRoster(
  { players }: PlayerList,
  league: League,
  teamIndex: number,
): Player[] {
  return players
    .filter(player => league.teams[teamIndex].playerIds.includes(player.id))
    .sort((first, second) => second.baseValue - first.baseValue);
}

/** Applies `transform` to each real response of GET /players for the NFL. */
export async function patchPlayerList(
  page: Page,
  transform: (playerList: PlayerList) => PlayerList,
): Promise<void> {
  await page.route(`${API_URL}/players?sport=NFL`, async route => {
    const response = await route.fetch();
    await route.fulfill({ json: transform(await response.json()) });
  });
}

/** Gives the named players these values, at an age that has no multiplier. */
export function patchValues(
  page: Page,
  valueByName: Record<string, number>,
): Promise<void> {
  return patchPlayerList(page, playerList => ({
    ...playerList,
    players: playerList.players.map(player => {
      const value = valueByName[player.name];
      return value === undefined
        ? player
        : { ...player, age: 25, baseValue: value, dynastyValue: value };
    }),
  }));
}
