import {
  focusManager,
  onlineManager,
  type QueryClient,
} from '@tanstack/react-query';
import { AppState } from 'react-native';

import { reportError } from '../services/reportError';
import type { Services } from '../services/types';
import { persistBuilder, readBuilder } from '../storage/builderRecord';
import { persistQueries, restoreQueries } from '../storage/queryRecords';
import { RecordStore } from '../storage/RecordStore';
import { type AppStore, createStore } from '../store';
import { ApiClient } from '../store/api/ApiClient';
import { connectLiveUpdates } from '../store/api/liveUpdates';
import { createQueryClient } from '../store/api/queryClient';
import { queryKeys } from '../store/api/queryKeys';
import { Session } from '../store/api/Session';
import { leagueDraftsDiscarded } from '../store/slices/builderSlice';

/** The objects that live as long as the app does. */
export interface Runtime {
  services: Services;
  session: Session;
  api: ApiClient;
  queryClient: QueryClient;
  store: AppStore;
  stop: () => void;
}

/** Restores what the phone has stored and starts keeping it current. */
export async function startRuntime(services: Services): Promise<Runtime> {
  const { apiUrl, crashReporter, networkStatus } = services;
  const onError = (error: unknown) => reportError(crashReporter, error);
  const session = new Session(services.tokenStorage, onError);
  const records = new RecordStore(services.keyValueStorage, onError);
  const api = new ApiClient(apiUrl, session);
  const queryClient = createQueryClient();

  const [builderState] = await Promise.all([
    readBuilder(records),
    session.restore(),
    restoreQueries(queryClient, records),
  ]);
  const store = createStore(builderState);

  function clearUserData(): void {
    queryClient.removeQueries({ queryKey: queryKeys.user });
    records.removeWhere(key => key.startsWith(`${queryKeys.user[0]}/`));
    store.dispatch(leagueDraftsDiscarded());
  }

  onlineManager.setEventListener(networkStatus.subscribe);
  const appStateSubscription = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );
  const stopFunctions = [
    () => appStateSubscription.remove(),
    persistQueries(queryClient, records),
    persistBuilder(store, records),
    session.subscribe(clearUserData),
    connectLiveUpdates({ apiUrl, api, session, queryClient }),
  ];
  // The app may have been terminated in the middle of a sign-out.
  if (!session.tokens) {
    clearUserData();
  }

  const stop = () => stopFunctions.forEach(stopFunction => stopFunction());
  return { services, session, api, queryClient, store, stop };
}
