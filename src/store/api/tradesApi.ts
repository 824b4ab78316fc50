import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsSignedIn, useRuntime } from '../../runtime/RuntimeContext';
import { hasErrorCode } from './ApiError';
import { invalidateQueries } from './queryClient';
import { queryKeys } from './queryKeys';
import type { SavedTrade, TradePage, TradeSnapshot } from './types';

const PAGE_SIZE = 50;
const PREFETCHED_TRADE_COUNT = 500;

function flattenPages({ pages }: InfiniteData<TradePage>): SavedTrade[] {
  return pages.flatMap(page => page.trades);
}

/** The loaded part of the history, newest first. */
export function useSavedTrades(): UseInfiniteQueryResult<SavedTrade[]> {
  const { api } = useRuntime();
  return useInfiniteQuery({
    queryKey: queryKeys.trades,
    queryFn: ({ pageParam }) =>
      api.get<TradePage>('/trades', { cursor: pageParam, limit: PAGE_SIZE }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
    enabled: useIsSignedIn(),
  });
}

/** Loads older pages in the background, so that they open offline too. */
export function useHistoryPrefetch(): void {
  const { data, hasNextPage, fetchNextPage, fetchStatus, isError } =
    useSavedTrades();
  const loadedCount = data?.length ?? 0;
  const canLoadMore = hasNextPage && fetchStatus === 'idle' && !isError;
  useEffect(() => {
    if (canLoadMore && loadedCount < PREFETCHED_TRADE_COUNT) {
      fetchNextPage();
    }
  }, [canLoadMore, loadedCount, fetchNextPage]);
}

/** Applies a confirmed write to the cached pages, then refetches them. */
function updateHistory(
  queryClient: QueryClient,
  tradeId: string,
  savedTrade: SavedTrade | null,
): void {
  queryClient.setQueryData<InfiniteData<TradePage>>(
    queryKeys.trades,
    (
      history = { pages: [{ trades: [], nextCursor: null }], pageParams: [] },
    ) => ({
      ...history,
      pages: history.pages.map((page, index) => ({
        ...page,
        trades: [
          ...(savedTrade && index === 0 ? [savedTrade] : []),
          ...page.trades.filter(trade => trade.id !== tradeId),
        ],
      })),
    }),
  );
  invalidateQueries(queryClient, [queryKeys.trades]);
}

export function useSaveTrade(): UseMutationResult<
  SavedTrade,
  Error,
  TradeSnapshot & { id: string }
> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: trade => api.post<SavedTrade>('/trades', trade),
    onSuccess: trade => updateHistory(queryClient, trade.id, trade),
  });
}

export function useDeleteTrade(): UseMutationResult<void, Error, string> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: tradeId =>
      api.delete(`/trades/${tradeId}`).catch(error => {
        // Another phone has deleted it already.
        if (!hasErrorCode(error, 'not_found')) {
          throw error;
        }
      }),
    onSuccess: (_result, tradeId) => updateHistory(queryClient, tradeId, null),
  });
}
