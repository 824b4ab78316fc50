import { computeValueBreakdown, type ValueBreakdown } from './adjustedValue';
import type { Evaluation, Reason, Trade, TradeAsset } from './types';
import {
  classifyGap,
  computeSignedGap,
  getLeadingTeamKeys,
  type TeamTotals,
} from './verdict';

interface ValuedAsset {
  asset: TradeAsset;
  breakdown: ValueBreakdown;
  consolidationPenalty: number;
}

interface Side extends TeamTotals {
  teamKey: string;
  receivedAssets: ValuedAsset[];
  givenCount: number;
}

/** Decides who wins `trade`. docs/valuation.md states the rules. */
export function evaluateTrade({ format, teamKeys, assets }: Trade): Evaluation {
  const valuedAssets = assets.map(asset => ({
    asset,
    breakdown: computeValueBreakdown(asset.player, format),
    consolidationPenalty: 0,
  }));
  const sides = computeSides(teamKeys, valuedAssets);
  const getGap = (side: Side) => Math.abs(computeSignedGap(side));
  const widestSide = sides.reduce((widest, side) =>
    getGap(side) > getGap(widest) ? side : widest,
  );
  const mapSides = (getValue: (side: Side) => number) =>
    Object.fromEntries(sides.map(side => [side.teamKey, getValue(side)]));

  const netByTeam = mapSides(side => side.received - side.given);
  const verdict = classifyGap(widestSide);
  const [leaderKey = null, tiedKey] = getLeadingTeamKeys(teamKeys, netByTeam);
  const highestNet = Math.max(...Object.values(netByTeam));

  return {
    receivedByTeam: mapSides(side => side.received),
    givenByTeam: mapSides(side => side.given),
    netByTeam,
    gap: getGap(widestSide),
    verdict,
    winnerTeamKey: verdict === 'fair' || tiedKey ? null : leaderKey,
    reasons: [
      { rule: 'value_totals', playerId: null, amount: highestNet },
      ...listAssetReasons(valuedAssets),
    ],
  };
}

/** Totals each team's assets and records their consolidation penalties. */
function computeSides(teamKeys: string[], assets: ValuedAsset[]): Side[] {
  const sides = new Map<string, Side>(
    teamKeys.map(teamKey => [
      teamKey,
      { teamKey, received: 0, given: 0, receivedAssets: [], givenCount: 0 },
    ]),
  );
  const getSide = (teamKey: string): Side => {
    const side = sides.get(teamKey);
    if (!side) {
      throw new RangeError(`teamKey "${teamKey}" is not in teamKeys.`);
    }
    return side;
  };

  for (const valued of assets) {
    getSide(valued.asset.toTeamKey).receivedAssets.push(valued);
    getSide(valued.asset.fromTeamKey).givenCount += 1;
  }
  sides.forEach(applyConsolidation);
  for (const { asset, breakdown, consolidationPenalty } of assets) {
    const countedValue = breakdown.adjustedValue - consolidationPenalty;
    getSide(asset.toTeamKey).received += countedValue;
    getSide(asset.fromTeamKey).given += countedValue;
  }
  return [...sides.values()];
}

function applyConsolidation({ receivedAssets, givenCount }: Side): void {
  const extraCount = receivedAssets.length - givenCount;
  if (extraCount <= 0) {
    return;
  }
  receivedAssets.sort(
    (first, second) =>
      first.breakdown.adjustedValue - second.breakdown.adjustedValue ||
      (first.asset.player.id < second.asset.player.id ? -1 : 1),
  );
  for (const extra of receivedAssets.slice(0, extraCount)) {
    extra.consolidationPenalty = Math.floor(
      extra.breakdown.adjustedValue / 10 + 0.5,
    );
  }
}

function listAssetReasons(assets: ValuedAsset[]): Reason[] {
  const reasons: Reason[] = [];
  const best: Reason = { rule: 'best_asset', playerId: null, amount: 0 };

  for (const { asset, breakdown, consolidationPenalty } of assets) {
    const { id: playerId, baseValue, rosValue } = asset.player;
    if (consolidationPenalty > 0) {
      const amount = -consolidationPenalty;
      reasons.push({ rule: 'consolidation', playerId, amount });
    }
    for (const { rule, amount } of breakdown.adjustments) {
      reasons.push({ rule, playerId, amount });
    }
    if (rosValue !== null && rosValue !== baseValue) {
      const amount = rosValue - baseValue;
      reasons.push({ rule: 'rest_of_season', playerId, amount });
    }
    if (breakdown.adjustedValue === 0) {
      reasons.push({ rule: 'no_value', playerId, amount: 0 });
    }
    if (breakdown.adjustedValue > best.amount) {
      best.playerId = playerId;
      best.amount = breakdown.adjustedValue;
    }
  }
  if (best.playerId !== null) {
    reasons.push(best);
  }
  return reasons.sort(
    (first, second) => Math.abs(second.amount) - Math.abs(first.amount),
  );
}
