import { QueryClient, type QueryKey } from '@tanstack/react-query';

import { ApiError } from './ApiError';
import { queryKeys } from './queryKeys';

const STALE_TIME_MS = 60_000;

function shouldRetry(failureCount: number, error: Error): boolean {
  const isTransient =
    error instanceof ApiError &&
    (error.code === 'unreachable' || error.code === 'service_unavailable');
  return isTransient && failureCount < 1;
}

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Offline records mirror the cache, so its entries must not expire.
      queries: {
        gcTime: Infinity,
        staleTime: STALE_TIME_MS,
        retry: shouldRetry,
      },
      // An offline write fails at once instead of waiting in a queue.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  queryClient.setQueryDefaults(queryKeys.allAnalyses, {
    gcTime: STALE_TIME_MS,
  });
  return queryClient;
}

/** Marks `keys` as changed on the server. It does not wait for the refetches. */
export async function invalidateQueries(
  queryClient: QueryClient,
  keys: readonly QueryKey[],
): Promise<void> {
  // A fetch in flight may predate the change, and invalidation alone restarts
  // neither a first fetch nor a prefetch.
  await Promise.all(
    keys.map(queryKey => queryClient.cancelQueries({ queryKey })),
  );
  keys.forEach(queryKey => queryClient.invalidateQueries({ queryKey }));
}
