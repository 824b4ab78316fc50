import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { io } from 'socket.io-client';

import type { ApiClient } from './ApiClient';
import { invalidateQueries } from './queryClient';
import { LEAGUE_QUERY_KEYS, queryKeys } from './queryKeys';
import type { Session } from './Session';

const REFUSED_RETRY_DELAY_MS = 5_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

const QUERY_KEYS_BY_EVENT: Record<string, readonly QueryKey[]> = {
  values_updated: [queryKeys.allPlayers, ...LEAGUE_QUERY_KEYS],
  league_updated: LEAGUE_QUERY_KEYS,
  trades_updated: [queryKeys.trades],
  account_updated: [queryKeys.account],
  ai_request_updated: [queryKeys.allReports, queryKeys.account],
};

interface LiveUpdateDependencies {
  apiUrl: string;
  api: ApiClient;
  session: Session;
  queryClient: QueryClient;
}

/** Refetches queries when the server reports a change. Returns a disconnector. */
export function connectLiveUpdates({
  apiUrl,
  api,
  session,
  queryClient,
}: LiveUpdateDependencies): () => void {
  const socket = io(apiUrl, {
    transports: ['websocket'],
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    auth: sendCredentials =>
      sendCredentials({ token: session.tokens?.accessToken }),
  });
  let hasMissedEvents = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  Object.entries(QUERY_KEYS_BY_EVENT).forEach(([event, keys]) =>
    socket.on(event, () => invalidateQueries(queryClient, keys)),
  );
  socket.on('connect', () => {
    if (hasMissedEvents) {
      hasMissedEvents = false;
      queryClient.invalidateQueries();
    }
  });
  socket.on('disconnect', () => {
    hasMissedEvents = true;
  });
  socket.on('connect_error', error => {
    hasMissedEvents = true;
    // The client retries transport failures itself, but not a server's refusal.
    if (!socket.active) {
      retryTimer = setTimeout(() => socket.connect(), REFUSED_RETRY_DELAY_MS);
    }
    if (error.message === 'unauthorized') {
      // If the refresh fails, the next refusal repeats it.
      api.refreshTokens().catch(() => {});
    }
  });
  const unsubscribe = session.subscribe(() => {
    socket.disconnect().connect();
  });

  return () => {
    unsubscribe();
    clearTimeout(retryTimer);
    socket.disconnect();
  };
}
