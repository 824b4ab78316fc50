import { useMemo } from 'react';

import type { Loadable } from '../store/api/loadable';
import { usePlayers } from '../store/api/playersApi';
import { buildMarket, type Market, type MarketScope } from './market';
import { useLeagueMarket } from './useLeagueMarket';

export function useMarket(scope: MarketScope): Loadable<Market> {
  const { sport, format, leagueId } = scope;
  const leagueMarket = useLeagueMarket(leagueId);
  const { data: playerList, error, refetch } = usePlayers(sport);
  const data = useMemo(
    () =>
      leagueId === null && playerList
        ? buildMarket(playerList, sport, format, null)
        : undefined,
    [playerList, sport, format, leagueId],
  );
  return leagueId === null ? { data, error, refetch } : leagueMarket;
}
