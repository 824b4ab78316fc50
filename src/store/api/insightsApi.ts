import {
  type FetchQueryOptions,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useRuntime } from '../../runtime/RuntimeContext';
import type { ApiClient } from './ApiClient';
import { queryKeys } from './queryKeys';
import type { Insights, Schemas, TradeSnapshot } from './types';

export type IdeaDirection = 'outgoing' | 'incoming';

export function getInsightsQuery(
  api: ApiClient,
  leagueId: string,
): FetchQueryOptions<Insights> {
  return {
    queryKey: queryKeys.insights(leagueId),
    queryFn: () => api.get<Insights>(`/leagues/${leagueId}/insights`),
  };
}

export function useInsights(leagueId: string): UseQueryResult<Insights> {
  return useQuery(getInsightsQuery(useRuntime().api, leagueId));
}

export function useAssetIdeas(
  leagueId: string,
  direction: IdeaDirection,
  assetId: string,
): UseQueryResult<Schemas['TradeIdeaList']> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: queryKeys.analysis(leagueId, direction, assetId),
    queryFn: () =>
      api.get<Schemas['TradeIdeaList']>(`/leagues/${leagueId}/ideas`, {
        [`${direction}AssetId`]: assetId,
      }),
  });
}

export function useLineupImpact(
  leagueId: string,
  trade: TradeSnapshot,
): UseQueryResult<Schemas['LineupImpact']> {
  const { api } = useRuntime();
  const assets = trade.assets.map(({ playerId, fromTeamKey, toTeamKey }) => ({
    playerId,
    fromTeamKey,
    toTeamKey,
  }));
  return useQuery({
    queryKey: queryKeys.analysis(leagueId, 'lineupImpact', assets),
    queryFn: () =>
      api.post<Schemas['LineupImpact']>(`/leagues/${leagueId}/lineup-impact`, {
        assets,
      }),
  });
}
