import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { getLeagueFormat, type MarketScope } from '../market/market';
import { useRuntime } from '../runtime/RuntimeContext';
import { removeOtherLeagues, useLeagues } from '../store/api/leaguesApi';
import { queryKeys } from '../store/api/queryKeys';
import type { League } from '../store/api/types';
import { leagueDetached } from '../store/slices/builderSlice';
import type { RouteParameters } from './routes';

interface LeagueParameters {
  leagueId?: string;
  scope?: MarketScope;
}

/**
 * When a league is deleted, on this phone or another, detaches it from the
 * drafts, closes its screens and removes its records.
 */
export function useDeletedLeagues(
  navigation: NavigationContainerRef<RouteParameters>,
): void {
  const { queryClient, store } = useRuntime();
  const { data: summaries, dataUpdatedAt } = useLeagues();
  // A list restored from the phone can be older than the league records.
  const isConfirmed = dataUpdatedAt > 0;

  useEffect(() => {
    if (!summaries || !isConfirmed) {
      return;
    }
    const leagueIds = summaries.map(summary => summary.id);
    const isDeleted = (id?: string | null): id is string =>
      typeof id === 'string' && !leagueIds.includes(id);

    Object.values(store.getState().builder.drafts)
      .map(draft => draft.leagueId)
      .filter(isDeleted)
      .forEach(leagueId => {
        const league = queryClient.getQueryData<League>(
          queryKeys.league(leagueId),
        );
        store.dispatch(
          leagueDetached({
            leagueId,
            format: league && getLeagueFormat(league),
          }),
        );
      });

    const state = navigation.getRootState();
    const routes = (state?.routes ?? []).filter(({ params }) => {
      const { leagueId, scope } = (params ?? {}) as LeagueParameters;
      return !isDeleted(leagueId ?? scope?.leagueId);
    });
    if (state && routes.length < state.routes.length) {
      navigation.reset({ ...state, routes, index: routes.length - 1 });
    }
    removeOtherLeagues(queryClient, leagueIds);
  }, [summaries, isConfirmed, navigation, queryClient, store]);
}
