import type { League, PlayerList, Team } from '../store/api/types';
import { hasDraftPicks, isPick } from '../valuation/positions';
import {
  compareByValue,
  createUnrankedAsset,
  rankAssets,
  type RankedAsset,
} from '../valuation/rankAssets';
import type { LeagueFormat, Sport } from '../valuation/types';

const STALE_AFTER_MS = 48 * 60 * 60 * 1000;

/** Selects a market. A league's own format replaces `format`. */
export interface MarketScope {
  sport: Sport;
  format: LeagueFormat;
  leagueId: string | null;
}

/** Every asset of one sport, valued in one format. */
export interface Market {
  sport: Sport;
  format: LeagueFormat;
  league: League | null;
  updatedAt: string | null;
  /** The public list, highest value first, with picks if the format has any. */
  rankedAssets: RankedAsset[];
  /** The public list and the league's own assets. */
  assetsById: Map<string, RankedAsset>;
}

export type LeagueMarket = Market & { league: League };

export function getLeagueFormat(league: LeagueFormat): LeagueFormat {
  const { leagueType, qbFormat, ppr, tePremium } = league;
  return { leagueType, qbFormat, ppr, tePremium };
}

export function getMarketScope({ sport, format, league }: Market): MarketScope {
  return { sport, format, leagueId: league?.id ?? null };
}

export function buildMarket(
  { players, updatedAt }: PlayerList,
  sport: Sport,
  format: LeagueFormat,
  league: League | null,
): Market {
  const listedAssets = rankAssets(players, format);
  const leagueAssets = (league?.extraAssets ?? []).map(player =>
    createUnrankedAsset(player, format),
  );
  return {
    sport,
    format,
    league,
    updatedAt,
    rankedAssets: hasDraftPicks(sport, format)
      ? listedAssets
      : listedAssets.filter(asset => !isPick(asset.player)),
    assetsById: new Map(
      [...leagueAssets, ...listedAssets].map(asset => [asset.player.id, asset]),
    ),
  };
}

/** Resolves `assetIds` in order, without those that `market` does not hold. */
export function getAssets(market: Market, assetIds: string[]): RankedAsset[] {
  return assetIds.flatMap(assetId => market.assetsById.get(assetId) ?? []);
}

export function getTeamAssetIds(team: Team): string[] {
  return [...team.playerIds, ...team.pickIds];
}

export function findTeam(league: League, teamId: string): Team | undefined {
  return league.teams.find(team => team.id === teamId);
}

export function getTeamName(league: League, teamId: string): string {
  return findTeam(league, teamId)?.name ?? '';
}

export function findOwner(league: League, assetId: string): Team | undefined {
  return league.teams.find(team => getTeamAssetIds(team).includes(assetId));
}

/**
 * The assets that a team can give. In a league those are its roster and picks;
 * where the league has no record of picks, any generic pick is allowed.
 */
export function getTradableAssets(
  market: Market,
  teamKey: string,
): RankedAsset[] {
  const { league, rankedAssets } = market;
  if (!league) {
    return rankedAssets;
  }
  const team = findTeam(league, teamKey);
  const ownedAssets = team ? getAssets(market, getTeamAssetIds(team)) : [];
  const genericPicks = hasOwnedPicks(league)
    ? []
    : rankedAssets.filter(asset => isPick(asset.player));
  return [...ownedAssets, ...genericPicks].sort(compareByValue);
}

/** False for Yahoo and manual leagues, which do not say who owns each pick. */
export function hasOwnedPicks(league: League): boolean {
  return league.isSyncing || league.teams.some(team => team.pickIds.length > 0);
}

export function isOutdated(updatedAt: string, now: Date): boolean {
  return now.getTime() - Date.parse(updatedAt) > STALE_AFTER_MS;
}
