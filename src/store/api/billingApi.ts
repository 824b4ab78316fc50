import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useRuntime, useUserId } from '../../runtime/RuntimeContext';
import type { Runtime } from '../../runtime/startRuntime';
import type {
  PlanId,
  PurchaseResult,
  StorePlan,
  StorePurchase,
} from '../../services/billing/types';
import { getAccountQuery } from './accountApi';
import { ApiError } from './ApiError';
import { queryKeys } from './queryKeys';
import type { Account } from './types';

export type BillingOutcome = PurchaseResult['status'] | 'nothing_to_restore';

function throwStoreError(): never {
  throw new ApiError('store_unreachable');
}

/** The server grants the plan. Only then is the store told to finish. */
async function submitPurchase(
  { api, queryClient, services }: Runtime,
  purchase: StorePurchase,
): Promise<void> {
  const account = await api.post<Account>('/billing/purchases', purchase);
  queryClient.setQueryData(queryKeys.account, account);
  await services.billing.finish(purchase);
}

export function useStorePlans(): UseQueryResult<StorePlan[]> {
  const { billing } = useRuntime().services;
  return useQuery({
    queryKey: queryKeys.storePlans,
    queryFn: () => billing.getPlans().catch(throwStoreError),
  });
}

export function usePurchase(): UseMutationResult<
  BillingOutcome,
  Error,
  PlanId
> {
  const runtime = useRuntime();
  const { api, queryClient, services } = runtime;
  return useMutation({
    async mutationFn(planId) {
      // The user may have subscribed on another phone.
      const account = await queryClient.fetchQuery({
        ...getAccountQuery(api),
        staleTime: 0,
        networkMode: 'always',
      });
      if (account.plan !== 'free') {
        return 'success';
      }
      const result = await services.billing.purchase(
        planId,
        account.billingAccountId,
      );
      if (result.status === 'success') {
        await submitPurchase(runtime, result.purchase);
      }
      return result.status;
    },
  });
}

export function useRestore(): UseMutationResult<BillingOutcome, Error, void> {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn() {
      const purchases = await runtime.services.billing
        .restore()
        .catch(throwStoreError);
      await Promise.all(purchases.map(item => submitPurchase(runtime, item)));
      return purchases.length > 0 ? 'success' : 'nothing_to_restore';
    },
  });
}

/** Submits purchases that completed while the Paywall was not waiting. */
export function usePurchaseSync(): void {
  const runtime = useRuntime();
  const userId = useUserId();

  useEffect(() => {
    if (!userId) {
      return;
    }
    // A failed submission is repeated at the next launch, or by Restore.
    const submit = (purchase: StorePurchase) =>
      submitPurchase(runtime, purchase).catch(() => {});
    const { billing } = runtime.services;
    billing.entitlement().then(
      purchases => purchases.forEach(submit),
      () => {},
    );
    return billing.subscribe(submit);
  }, [runtime, userId]);
}
