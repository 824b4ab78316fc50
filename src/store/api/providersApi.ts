import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useRuntime } from '../../runtime/RuntimeContext';
import { queryKeys } from './queryKeys';
import type { ProviderLeague, Schemas } from './types';

type ProviderLeagueList = Schemas['ProviderLeagueList'];
type YahooStatus = Schemas['YahooStatus'];

const YAHOO_REGIONS = ['US', 'CA'];

export function useFindSleeperLeagues(): UseMutationResult<
  ProviderLeague[],
  Error,
  string
> {
  const { api } = useRuntime();
  return useMutation({
    mutationFn: async username =>
      (await api.get<ProviderLeagueList>('/sleeper/leagues', { username }))
        .leagues,
  });
}

/** Undefined where Yahoo may not be offered, and until the server answers. */
export function useYahooStatus(): YahooStatus | undefined {
  const { api, services } = useRuntime();
  return useQuery({
    queryKey: queryKeys.yahooStatus,
    queryFn: () => api.get<YahooStatus>('/yahoo/status'),
    enabled: YAHOO_REGIONS.includes(services.region),
  }).data;
}

export function useYahooLeagues(): UseQueryResult<ProviderLeague[]> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: queryKeys.yahooLeagues,
    queryFn: async () =>
      (await api.get<ProviderLeagueList>('/yahoo/leagues')).leagues,
    staleTime: 0,
    refetchOnWindowFocus: false,
  });
}

/** Opens Yahoo's sign-in page, which returns to the app through a deep link. */
export function useStartYahooSignIn(): UseMutationResult<void, Error, void> {
  const { api, services } = useRuntime();
  return useMutation({
    async mutationFn() {
      const { authorizationUrl } = await api.post<
        Schemas['YahooAuthorization']
      >('/yahoo/authorize');
      await services.openUrl(authorizationUrl);
    },
  });
}

/** Passing null as the grant disconnects. */
export function useSetYahooGrant(): UseMutationResult<
  unknown,
  Error,
  Schemas['YahooGrant'] | null
> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: grant =>
      grant
        ? api.post('/yahoo/connection', grant)
        : api.delete('/yahoo/connection'),
    async onSuccess() {
      await queryClient.invalidateQueries({ queryKey: queryKeys.yahooStatus });
      queryClient.resetQueries({ queryKey: queryKeys.yahooLeagues });
    },
  });
}
