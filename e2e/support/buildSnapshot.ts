import { buildMarket } from '../../src/market/market';
import type { PlayerList, TradeSnapshot } from '../../src/store/api/types';
import { createSnapshot } from '../../src/trade/createSnapshot';
import { createDraftAsset, type Draft } from '../../src/trade/draft';
import { resolveDraft } from '../../src/trade/resolveDraft';
import { findPlayer } from './players';

const FORMAT = {
  leagueType: 'dynasty',
  qbFormat: '1QB',
  ppr: 1,
  tePremium: 0,
} as const;

/** An NFL draft in which each team gives `names[index]` to the next. */
export function buildDraft(
  playerList: PlayerList,
  names: string[],
  teamCount = names.length,
): Draft {
  const getTeamKey = (index: number) => `team${(index % teamCount) + 1}`;
  return {
    leagueId: null,
    format: FORMAT,
    sides: Array.from({ length: teamCount }, (_, index) => ({
      teamKey: getTeamKey(index),
      label: null,
    })),
    assets: names.map((name, index) =>
      createDraftAsset(
        findPlayer(playerList, name),
        getTeamKey(index),
        getTeamKey(index + 1),
      ),
    ),
  };
}

/** What the app sends when it saves the trade of `buildDraft`. */
export function buildSnapshot(
  playerList: PlayerList,
  names: string[],
): TradeSnapshot {
  const market = buildMarket(playerList, 'NFL', FORMAT, null);
  return createSnapshot(resolveDraft(buildDraft(playerList, names), market))!;
}
