import {
  type FetchQueryOptions,
  partialMatchKey,
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsSignedIn, useRuntime } from '../../runtime/RuntimeContext';
import type { ApiClient } from './ApiClient';
import { getInsightsQuery } from './insightsApi';
import { invalidateQueries } from './queryClient';
import { LEAGUE_QUERY_KEYS, queryKeys } from './queryKeys';
import type { Insights, League, LeagueSummary, Schemas } from './types';

// Finds the end of a background sync even while the socket is down.
const SYNC_POLL_INTERVAL_MS = 5_000;

type LeagueMutation<Input> = UseMutationResult<League, Error, Input>;

function getLeagueQuery(
  api: ApiClient,
  leagueId: string,
): FetchQueryOptions<League> {
  return {
    queryKey: queryKeys.league(leagueId),
    queryFn: () => api.get<League>(`/leagues/${leagueId}`),
  };
}

export function useLeagues(): UseQueryResult<LeagueSummary[]> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: queryKeys.leagues,
    queryFn: async () =>
      (await api.get<Schemas['LeagueList']>('/leagues')).leagues,
    enabled: useIsSignedIn(),
  });
}

/** Stays idle while `leagueId` is null. */
export function useLeague(leagueId: string | null): UseQueryResult<League> {
  const { api } = useRuntime();
  return useQuery({
    ...getLeagueQuery(api, leagueId ?? 'none'),
    enabled: useIsSignedIn() && leagueId !== null,
    refetchInterval: ({ state }) =>
      Boolean(state.data?.isSyncing) && SYNC_POLL_INTERVAL_MS,
  });
}

/** Returns a function that resolves to the stored league, or else fetches it. */
export function useLoadLeague(): (leagueId: string) => Promise<League> {
  const { api, queryClient } = useRuntime();
  return leagueId =>
    queryClient.ensureQueryData({
      ...getLeagueQuery(api, leagueId),
      networkMode: 'always',
    });
}

/** Removes every query about a league that is not in `leagueIds`. */
export function removeOtherLeagues(
  queryClient: QueryClient,
  leagueIds: string[],
): void {
  const removedIds = queryClient
    .getQueriesData<League>({ queryKey: queryKeys.allLeagueDetails })
    .flatMap(([, league]) => league?.id ?? [])
    .filter(id => !leagueIds.includes(id));
  queryClient.removeQueries({
    predicate: ({ queryKey }) => removedIds.some(id => queryKey.includes(id)),
  });
}

/** Stores every listed league and its insights for offline use. */
export function useLeaguePrefetch(): void {
  const { api, queryClient } = useRuntime();
  const { data: summaries, dataUpdatedAt } = useLeagues();

  useEffect(() => {
    for (const summary of summaries ?? []) {
      const leagueQuery = getLeagueQuery(api, summary.id);
      const insightsQuery = getInsightsQuery(api, summary.id);
      const league = queryClient.getQueryData<League>(leagueQuery.queryKey);
      const insights = queryClient.getQueryData<Insights>(
        insightsQuery.queryKey,
      );
      // True when the stored league has every field of the summary.
      const isCurrent = league && partialMatchKey([league], [summary]);
      if (!isCurrent) {
        queryClient.prefetchQuery(leagueQuery);
      }
      if (!isCurrent || insights?.myTeamId !== summary.myTeamId) {
        queryClient.prefetchQuery(insightsQuery);
      }
    }
    // Each refetch of the list also repeats the prefetches that a change cancelled.
  }, [summaries, dataUpdatedAt, api, queryClient]);
}

/** A write that answers with the whole league, which replaces the stored one. */
function useLeagueMutation<Input>(
  send: (api: ApiClient, input: Input) => Promise<League>,
): LeagueMutation<Input> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: input => send(api, input),
    async onSuccess(league) {
      await invalidateQueries(queryClient, LEAGUE_QUERY_KEYS);
      queryClient.setQueryData(queryKeys.league(league.id), league);
    },
  });
}

export function useImportLeague(): LeagueMutation<Schemas['LeagueImport']> {
  return useLeagueMutation((api, body) => api.post('/leagues/import', body));
}

export function useCreateLeague(): LeagueMutation<
  Schemas['ManualLeagueInput']
> {
  return useLeagueMutation((api, body) => api.post('/leagues', body));
}

export function useSyncLeague(): LeagueMutation<string> {
  return useLeagueMutation((api, id) => api.post(`/leagues/${id}/refresh`));
}

export function useUpdateLeague(
  leagueId: string,
): LeagueMutation<Schemas['LeagueUpdate']> {
  return useLeagueMutation((api, body) =>
    api.patch(`/leagues/${leagueId}`, body),
  );
}

export function useAddTeam(leagueId: string): LeagueMutation<string> {
  return useLeagueMutation((api, name) =>
    api.post(`/leagues/${leagueId}/teams`, { name }),
  );
}

export function useRenameTeam(
  leagueId: string,
  teamId: string,
): LeagueMutation<string> {
  return useLeagueMutation((api, name) =>
    api.patch(`/leagues/${leagueId}/teams/${teamId}`, { name }),
  );
}

export function useRemoveTeam(leagueId: string): LeagueMutation<string> {
  return useLeagueMutation((api, teamId) =>
    api.delete(`/leagues/${leagueId}/teams/${teamId}`),
  );
}

export function useReplaceRoster(
  leagueId: string,
  teamId: string,
): LeagueMutation<string[]> {
  return useLeagueMutation((api, playerIds) =>
    api.put(`/leagues/${leagueId}/teams/${teamId}/roster`, { playerIds }),
  );
}

export function useDeleteLeague(): UseMutationResult<void, Error, string> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: leagueId => api.delete(`/leagues/${leagueId}`),
    onSuccess(_result, leagueId) {
      queryClient.setQueryData<LeagueSummary[]>(queryKeys.leagues, summaries =>
        summaries?.filter(summary => summary.id !== leagueId),
      );
      invalidateQueries(queryClient, [...LEAGUE_QUERY_KEYS, queryKeys.trades]);
    },
  });
}
