import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useRuntime } from '../../runtime/RuntimeContext';
import { createTradeId } from '../../trade/createTradeId';
import { queryKeys } from './queryKeys';
import type { AiRequest, Schemas, TradeSnapshot } from './types';

// The socket normally delivers the result first.
const POLL_INTERVAL_MS = 800;

export type ReportKind = AiRequest['kind'];

export type ReportRequest =
  | { kind: Exclude<ReportKind, 'breakdown'>; leagueId: string }
  | {
      kind: 'breakdown';
      trade: TradeSnapshot;
      savedTradeId?: string;
      suggestions?: Schemas['BalancingSuggestion'][];
    };

function getTargetId(request: ReportRequest, userId: string | null): string {
  if (request.kind !== 'breakdown') {
    return request.leagueId;
  }
  return (
    request.savedTradeId ?? (userId ? createTradeId(request.trade, userId) : '')
  );
}

function getReportKey(request: ReportRequest, userId: string | null): QueryKey {
  return queryKeys.report(request.kind, getTargetId(request, userId));
}

/** Returns a function that says whether this phone holds a finished report. */
export function useHasStoredReport(): (request: ReportRequest) => boolean {
  const { queryClient, session } = useRuntime();
  return request =>
    queryClient.getQueryData<AiRequest | null>(
      getReportKey(request, session.getUserId()),
    )?.status === 'done';
}

/** The latest request for this report, or null. Reading it costs no use. */
export function useReport(
  request: ReportRequest,
): UseQueryResult<AiRequest | null> {
  const { api, queryClient, session } = useRuntime();
  const queryKey = getReportKey(request, session.getUserId());

  async function fetchReport(): Promise<AiRequest | null> {
    const known = queryClient.getQueryData<AiRequest | null>(queryKey);
    // The route for the latest request omits failures.
    if (known && known.status !== 'done') {
      const current = await api.get<AiRequest>(`/ai/requests/${known.id}`);
      if (current.status === 'done') {
        queryClient.invalidateQueries({ queryKey: queryKeys.account });
      }
      return current;
    }
    const latest = await api.get<Schemas['LatestAiRequest']>(
      '/ai/requests/latest',
      {
        kind: request.kind,
        targetId: getTargetId(request, session.getUserId()),
      },
    );
    return latest.request;
  }

  return useQuery({
    queryKey,
    queryFn: fetchReport,
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.status === 'pending' && POLL_INTERVAL_MS,
  });
}

export function useCreateReport(
  request: ReportRequest,
): UseMutationResult<AiRequest, Error, void> {
  const { api, queryClient, session } = useRuntime();
  const userId = session.getUserId();
  return useMutation({
    mutationFn: () =>
      api.post<AiRequest>(`/ai/${request.kind}`, {
        targetId: getTargetId(request, userId),
        ...(request.kind === 'breakdown' && {
          trade: request.trade,
          suggestions: request.suggestions,
        }),
      }),
    onSuccess(created) {
      const queryKey = getReportKey(request, userId);
      queryClient.setQueryData(queryKey, created);
      // The socket event may have arrived before this response.
      queryClient.invalidateQueries({ queryKey });
    },
    onError: () =>
      queryClient.invalidateQueries({ queryKey: queryKeys.account }),
  });
}
