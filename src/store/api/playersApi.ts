import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useRuntime } from '../../runtime/RuntimeContext';
import type { Sport } from '../../valuation/types';
import { queryKeys } from './queryKeys';
import type { PlayerList } from './types';

const STALE_TIME_MS = 15 * 60_000;

export function usePlayers(sport: Sport): UseQueryResult<PlayerList> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: queryKeys.players(sport),
    queryFn: () => api.getPublic<PlayerList>('/players', { sport }),
    staleTime: STALE_TIME_MS,
  });
}
