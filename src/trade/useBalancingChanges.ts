import { useMemo } from 'react';

import { getTradableAssets } from '../market/market';
import {
  type BalancingChange,
  findBalancingAssets,
} from '../valuation/findBalancingAssets';
import type { Player } from '../valuation/types';
import type { ResolvedDraft } from './resolveDraft';

export function useBalancingChanges({
  trade,
  market,
}: ResolvedDraft): BalancingChange<Player>[] {
  return useMemo(
    () =>
      trade
        ? findBalancingAssets(trade, key => getTradableAssets(market, key))
        : [],
    [trade, market],
  );
}
