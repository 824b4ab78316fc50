import { useMemo } from 'react';

import { useLeague } from '../store/api/leaguesApi';
import type { Loadable } from '../store/api/loadable';
import { usePlayers } from '../store/api/playersApi';
import { buildMarket, getLeagueFormat, type LeagueMarket } from './market';

/** A league with its assets valued in its format. Idle while `leagueId` is null. */
export function useLeagueMarket(
  leagueId: string | null,
): Loadable<LeagueMarket> {
  const leagueQuery = useLeague(leagueId);
  const league = leagueQuery.data;
  const players = usePlayers(league?.sport ?? 'NFL');

  const data = useMemo(
    () =>
      league &&
      players.data && {
        ...buildMarket(
          players.data,
          league.sport,
          getLeagueFormat(league),
          league,
        ),
        league,
      },
    [league, players.data],
  );
  return {
    data,
    error: leagueQuery.error ?? players.error,
    refetch: () => Promise.all([leagueQuery.refetch(), players.refetch()]),
  };
}
