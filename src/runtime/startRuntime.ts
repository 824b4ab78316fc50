import {
  focusManager,
  onlineManager,
  type QueryClient,
} from '@tanstack/react-query';
import { AppState } from 'react-native';

import { t } from '../i18n';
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
import { toastShown } from '../store/slices/toastSlice';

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
  const queryClient = createQueryClient();

  const [builderState, isKeychainReadable] = await Promise.all([
    readBuilder(records),
    session.restore(),
    restoreQueries(queryClient, records),
  ]);
  const store = createStore(builderState);
  const api = new ApiClient(apiUrl, session, () =>
    store.dispatch(
      toastShown({ kind: 'error', message: t('errors.unauthorized') }),
    ),
  );

  function unloadUserData(): void {
    queryClient.removeQueries({ queryKey: queryKeys.user });
    store.dispatch(leagueDraftsDiscarded());
  }

  function deleteUserData(): void {
    unloadUserData();
    records.removeWhere(key => key.startsWith(`${queryKeys.user[0]}/`));
  }

  // An unreadable keychain may be readable at the next launch, so its user's
  // records stay on the phone until someone signs in.
  if (!isKeychainReadable) {
    unloadUserData();
  }
  onlineManager.setEventListener(networkStatus.subscribe);
  const appStateSubscription = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );
  const stopFunctions = [
    () => appStateSubscription.remove(),
    persistQueries(queryClient, records),
    persistBuilder(store, records),
    session.subscribe(deleteUserData),
    connectLiveUpdates({ apiUrl, api, session, queryClient }),
    () => queryClient.clear(),
  ];
  // The app may have been terminated in the middle of a sign-out.
  if (isKeychainReadable && !session.tokens) {
    deleteUserData();
  }

  const stop = () => stopFunctions.forEach(stopFunction => stopFunction());
  return { services, session, api, queryClient, store, stop };
}
