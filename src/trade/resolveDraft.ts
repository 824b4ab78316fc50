import { t } from '../i18n';
import {
  findOwner,
  findTeam,
  hasOwnedPicks,
  type Market,
} from '../market/market';
import { isPick } from '../valuation/positions';
import type { RankedAsset } from '../valuation/rankAssets';
import { findTradeProblem, type TradeProblem } from '../valuation/tradeProblem';
import type { Player, Trade } from '../valuation/types';
import { type Draft, type DraftAsset, getSourceId } from './draft';

export interface ResolvedAsset extends DraftAsset, RankedAsset {
  /** Differs from `playerId` for a pick that is valued as a generic one. */
  marketId: string;
  /** The giving team's roster no longer holds this asset. */
  hasMoved: boolean;
}

export interface ResolvedSide {
  teamKey: string;
  label: string;
  isMyTeam: boolean;
  assets: ResolvedAsset[];
}

/** A draft with today's names and values. */
export interface ResolvedDraft {
  market: Market;
  sides: ResolvedSide[];
  assets: ResolvedAsset[];
  problem: TradeProblem<DraftAsset> | null;
  /** Null while there is a `problem`. */
  trade: Trade<Player> | null;
}

export function getSideLabel(
  sides: { teamKey: string; label: string }[],
  teamKey: string | null,
): string {
  return sides.find(side => side.teamKey === teamKey)?.label ?? '';
}

/** A pick whose league no longer lists it is valued as the generic pick of its name. */
export function findMarketAsset(
  market: Market,
  asset: Pick<DraftAsset, 'playerId' | 'name' | 'position'>,
): RankedAsset | undefined {
  const listedAsset = market.assetsById.get(getSourceId(asset.playerId));
  return listedAsset || !isPick(asset)
    ? listedAsset
    : market.rankedAssets.find(({ player }) => player.name === asset.name);
}

export function resolveDraft(draft: Draft, market: Market): ResolvedDraft {
  const { league, format } = market;
  const assets = draft.assets.map(asset => resolveAsset(asset, market));
  const sides = draft.sides.map(({ teamKey, label }, index) => ({
    teamKey,
    label:
      (league && findTeam(league, teamKey)?.name) ??
      label ??
      t('builder.teamNumber', { number: index + 1 }),
    isMyTeam: teamKey === league?.myTeamId,
    assets: assets.filter(asset => asset.fromTeamKey === teamKey),
  }));
  const teamKeys = sides.map(side => side.teamKey);
  const problem = findTradeProblem(teamKeys, draft.assets);
  const routedAssets = assets.flatMap(({ player, fromTeamKey, toTeamKey }) =>
    toTeamKey ? { player, fromTeamKey, toTeamKey } : [],
  );
  const trade = problem ? null : { format, teamKeys, assets: routedAssets };
  return { market, sides, assets, problem, trade };
}

function resolveAsset(asset: DraftAsset, market: Market): ResolvedAsset {
  const { league } = market;
  const ranked =
    findMarketAsset(market, asset) ?? createUnlistedAsset(asset, market);
  const hasOwner = !isPick(asset) || (league !== null && hasOwnedPicks(league));
  return {
    ...asset,
    ...ranked,
    player: { ...ranked.player, id: asset.playerId },
    marketId: ranked.player.id,
    hasMoved:
      league !== null &&
      hasOwner &&
      findOwner(league, asset.playerId)?.id !== asset.fromTeamKey,
  };
}

/** Keeps an asset that has left the player list in the trade, without value. */
function createUnlistedAsset(asset: DraftAsset, market: Market): RankedAsset {
  const player: Player = {
    id: asset.playerId,
    name: asset.name,
    position: asset.position,
    sport: market.sport,
    eligiblePositions: [],
    team: null,
    age: null,
    injuryStatus: null,
    baseValue: 0,
    dynastyValue: null,
    rosValue: null,
    overallRank: 0,
    positionRank: 0,
    trend30d: [],
    dynastyTrend30d: [],
    providerIds: {},
    updatedAt: market.updatedAt ?? '',
  };
  return { player, adjustedValue: 0, overallRank: null, positionRank: null };
}
