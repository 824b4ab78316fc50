import { onlineManager } from '@tanstack/react-query';
import { createContext, useContext, useSyncExternalStore } from 'react';

import type { Services } from '../services/types';
import type { Runtime } from './startRuntime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime must be called inside RuntimeProvider.');
  }
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useUserId(): string | null {
  const { session } = useRuntime();
  return useSyncExternalStore(session.subscribe, session.getUserId);
}

export function useIsSignedIn(): boolean {
  return useUserId() !== null;
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline(),
  );
}
