import { computeAdjustedValue } from './adjustedValue';
import { isPick } from './positions';
import type { LeagueFormat, Player } from './types';

/** Picks and players without a value have no rank. */
export interface RankedAsset {
  player: Player;
  adjustedValue: number;
  overallRank: number | null;
  positionRank: number | null;
}

export function createUnrankedAsset(
  player: Player,
  format: LeagueFormat,
): RankedAsset {
  const adjustedValue = computeAdjustedValue(player, format);
  return { player, adjustedValue, overallRank: null, positionRank: null };
}

export function compareByValue(
  first: RankedAsset,
  second: RankedAsset,
): number {
  return second.adjustedValue - first.adjustedValue;
}

/** Sorts `players` by their adjusted value in `format`, highest first. */
export function rankAssets(
  players: Player[],
  format: LeagueFormat,
): RankedAsset[] {
  const assets = players
    .map(player => createUnrankedAsset(player, format))
    .sort(compareByValue);

  let playerCount = 0;
  const countByPosition = new Map<string, number>();
  for (const asset of assets) {
    if (asset.adjustedValue > 0 && !isPick(asset.player)) {
      const { position } = asset.player;
      playerCount += 1;
      asset.overallRank = playerCount;
      asset.positionRank = (countByPosition.get(position) ?? 0) + 1;
      countByPosition.set(position, asset.positionRank);
    }
  }
  return assets;
}
