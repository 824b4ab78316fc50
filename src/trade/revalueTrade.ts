import type { Market } from '../market/market';
import type { TradeSnapshot } from '../store/api/types';
import { evaluateTrade } from '../valuation/evaluateTrade';
import type { Asset, Evaluation } from '../valuation/types';
import { findMarketAsset } from './resolveDraft';

export interface Revaluation {
  evaluation: Evaluation;
  /** The assets that have left the market and count at their saved value. */
  unlistedNames: string[];
}

/** Evaluates a saved trade again, in its saved format, at today's values. */
export function revalueTrade(
  trade: TradeSnapshot,
  market: Market,
): Revaluation {
  const assets = trade.assets.map(asset => {
    // Without a position or an age, no multiplier changes the saved value.
    const savedAsset: Omit<Asset, 'id'> = {
      name: asset.name,
      sport: trade.sport,
      position: '',
      age: null,
      baseValue: asset.valueAtEval,
      dynastyValue: null,
      rosValue: null,
    };
    const player = findMarketAsset(market, asset)?.player ?? savedAsset;
    return { ...asset, player: { ...player, id: asset.playerId } };
  });
  const teamKeys = trade.sides.map(side => side.teamKey);
  return {
    evaluation: evaluateTrade({ format: trade.format, teamKeys, assets }),
    unlistedNames: trade.assets
      .filter(asset => !findMarketAsset(market, asset))
      .map(asset => asset.name),
  };
}
