import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useRuntime } from '../../runtime/RuntimeContext';
import { queryKeys } from './queryKeys';
import type { Insights, Schemas, TradeSnapshot } from './types';

export type IdeaDirection = 'outgoing' | 'incoming';

export function useInsights(leagueId: string): UseQueryResult<Insights> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: queryKeys.insights(leagueId),
    queryFn: () => api.get<Insights>(`/leagues/${leagueId}/insights`),
  });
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
