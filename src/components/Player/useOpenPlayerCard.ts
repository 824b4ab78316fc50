import { getMarketScope, type Market } from '../../market/market';
import { useAppNavigation } from '../../navigation/routes';
import type { RankedAsset } from '../../valuation/rankAssets';

/** With `teamKey`, the card's "Add to trade" adds to that side of the draft. */
export function useOpenPlayerCard(
  market: Market,
  teamKey?: string,
): (asset: RankedAsset) => void {
  const navigation = useAppNavigation();
  return ({ player }) =>
    navigation.push('PlayerCard', {
      playerId: player.id,
      scope: getMarketScope(market),
      teamKey,
    });
}
