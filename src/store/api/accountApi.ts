import {
  type FetchQueryOptions,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useIsSignedIn, useRuntime } from '../../runtime/RuntimeContext';
import { builderReset } from '../slices/builderSlice';
import type { ApiClient } from './ApiClient';
import { queryKeys } from './queryKeys';
import type { Account, TokenPair } from './types';

export function getAccountQuery(api: ApiClient): FetchQueryOptions<Account> {
  return {
    queryKey: queryKeys.account,
    queryFn: () => api.get<Account>('/account'),
  };
}

export function useAccount(): UseQueryResult<Account> {
  const { api } = useRuntime();
  return useQuery({ ...getAccountQuery(api), enabled: useIsSignedIn() });
}

export function useRequestCode(): UseMutationResult<void, Error, string> {
  const { api } = useRuntime();
  return useMutation({
    mutationFn: email => api.post<void>('/auth/request-code', { email }),
  });
}

export function useVerifyCode(
  email: string,
): UseMutationResult<void, Error, string> {
  const { api, session } = useRuntime();
  return useMutation({
    mutationFn: async code => {
      const tokens = await api.post<TokenPair>('/auth/verify', { email, code });
      await session.setTokens(tokens);
    },
  });
}

/** Works offline: the phone forgets the tokens even if the server is not told. */
export function useSignOut(): () => void {
  const { api, session, store } = useRuntime();
  return () => {
    if (session.tokens) {
      api.revokeTokens(session.tokens).catch(() => {});
    }
    store.dispatch(builderReset());
    session.setTokens(null);
  };
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { api, session, store } = useRuntime();
  return useMutation({
    mutationFn: async () => {
      await api.delete('/account');
      store.dispatch(builderReset());
      await session.setTokens(null);
    },
  });
}
