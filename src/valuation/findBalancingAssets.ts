import { evaluateTrade } from './evaluateTrade';
import { findTradeProblem, MAX_ASSET_COUNT } from './tradeProblem';
import type { Asset, Evaluation, Trade, TradeAsset } from './types';
import { computeSignedGap } from './verdict';

const MAX_SUGGESTION_COUNT = 5;

export interface Candidate<A extends Asset> {
  player: A;
  adjustedValue: number;
}

/** The leading team adds `asset`, or the trailing team keeps it. */
export interface BalancingChange<A extends Asset = Asset> {
  type: 'add' | 'keep';
  asset: TradeAsset<A>;
  gap: number;
  isFair: boolean;
}

/**
 * Returns up to five changes that make `trade` fair, smallest gap first. When
 * none does, returns the one that narrows the gap most, if any narrows it.
 *
 * @param getCandidates The assets that the team with `teamKey` could add.
 */
export function findBalancingAssets<A extends Asset>(
  trade: Trade<A>,
  getCandidates: (teamKey: string) => Candidate<A>[],
): BalancingChange<A>[] {
  const { verdict, gap, netByTeam } = evaluateTrade(trade);
  if (verdict === 'fair') {
    return [];
  }
  const getNet = (teamKey: string) => netByTeam[teamKey] ?? 0;
  const leaderKey = trade.teamKeys.reduce((leader, teamKey) =>
    getNet(teamKey) > getNet(leader) ? teamKey : leader,
  );
  const trailerKey = trade.teamKeys.reduce((trailer, teamKey) =>
    getNet(teamKey) < getNet(trailer) ? teamKey : trailer,
  );

  const changes = [
    ...listAdditions(trade, leaderKey, trailerKey, getCandidates(leaderKey)),
    ...listRemovals(trade, trailerKey),
  ].sort((first, second) => first.gap - second.gap);

  const fairChanges = changes.filter(change => change.isFair);
  return fairChanges.length > 0
    ? fairChanges.slice(0, MAX_SUGGESTION_COUNT)
    : changes.filter(change => change.gap < gap).slice(0, 1);
}

function listAdditions<A extends Asset>(
  trade: Trade<A>,
  fromTeamKey: string,
  toTeamKey: string,
  candidates: Candidate<A>[],
): BalancingChange<A>[] {
  if (trade.assets.length >= MAX_ASSET_COUNT) {
    return [];
  }
  const tradedIds = new Set(trade.assets.map(asset => asset.player.id));
  const available = candidates
    .filter(item => item.adjustedValue > 0 && !tradedIds.has(item.player.id))
    .sort((first, second) => second.adjustedValue - first.adjustedValue);
  const route = ({ player }: Candidate<A>) => ({
    player,
    fromTeamKey,
    toTeamKey,
  });
  const evaluateWith = (asset: TradeAsset<A>) =>
    evaluateTrade({ ...trade, assets: [...trade.assets, asset] });

  // A more valuable addition always helps the recipient more, so the gap is
  // smallest around the first candidate that no longer overcompensates.
  const pivotIndex = findPartitionIndex(available, candidate => {
    const evaluation = evaluateWith(route(candidate));
    return (
      getTeamGap(evaluation, toTeamKey) > getTeamGap(evaluation, fromTeamKey)
    );
  });
  return available
    .slice(
      Math.max(0, pivotIndex - MAX_SUGGESTION_COUNT),
      pivotIndex + MAX_SUGGESTION_COUNT,
    )
    .map(route)
    .map(asset => createChange('add', asset, evaluateWith(asset)));
}

function listRemovals<A extends Asset>(
  trade: Trade<A>,
  teamKey: string,
): BalancingChange<A>[] {
  return trade.assets
    .filter(asset => asset.fromTeamKey === teamKey)
    .flatMap(asset => {
      const assets = trade.assets.filter(other => other !== asset);
      return findTradeProblem(trade.teamKeys, assets)
        ? []
        : createChange('keep', asset, evaluateTrade({ ...trade, assets }));
    });
}

function createChange<A extends Asset>(
  type: BalancingChange['type'],
  asset: TradeAsset<A>,
  { gap, verdict }: Evaluation,
): BalancingChange<A> {
  return { type, asset, gap, isFair: verdict === 'fair' };
}

function getTeamGap(evaluation: Evaluation, teamKey: string): number {
  return computeSignedGap({
    received: evaluation.receivedByTeam[teamKey] ?? 0,
    given: evaluation.givenByTeam[teamKey] ?? 0,
  });
}

/** Binary search for the index of the first item that fails `predicate`. */
function findPartitionIndex<T>(
  items: T[],
  predicate: (item: T) => boolean,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(items[middle] as T)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}
