import type { RankedAsset } from '../valuation/rankAssets';
import { computeValueTrend } from '../valuation/valueTrend';
import type { Market } from './market';

/**
 * The assets that rose or fell over the stored days, by points gained or lost.
 * Sorting by percentage would fill the list with players of almost no value.
 */
export function listMovers(
  { rankedAssets, format }: Market,
  direction: 'risers' | 'fallers',
): RankedAsset[] {
  const sign = direction === 'risers' ? 1 : -1;
  return rankedAssets
    .map(asset => ({
      asset,
      movement: sign * (computeValueTrend(asset.player, format)?.amount ?? 0),
    }))
    .filter(({ movement }) => movement > 0)
    .sort((first, second) => second.movement - first.movement)
    .map(({ asset }) => asset);
}
