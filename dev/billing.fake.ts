import type {
  Billing,
  PurchaseResult,
  StorePlan,
  StorePurchase,
} from '../src/services/billing/types';

const PLANS: StorePlan[] = [
  { id: 'pro_monthly', displayPrice: '$3.99' },
  { id: 'pro_yearly', displayPrice: '$29.99' },
];

/**
 * A store whose purchases end as `getOutcome` scripts them. The development
 * server's fake verifier reads the plan, account and time from the proof.
 */
export function createFakeBilling(
  getOutcome: () => PurchaseResult['status'],
): Billing {
  // As in the stores, a change of plan replaces the account's subscription.
  const purchasesByAccountId = new Map<string, StorePurchase>();
  const getPurchases = async () => [...purchasesByAccountId.values()];

  return {
    getPlans: async () => PLANS,

    async purchase(planId, billingAccountId) {
      const status = getOutcome();
      if (status !== 'success') {
        return { status };
      }
      const purchase: StorePurchase = {
        store: 'apple',
        proof: `fake:${planId}:${billingAccountId}:${Date.now()}`,
      };
      purchasesByAccountId.set(billingAccountId, purchase);
      return { status, purchase };
    },

    async restore() {
      if (getOutcome() === 'offline') {
        throw new Error('The fake store is scripted to be offline.');
      }
      return getPurchases();
    },

    entitlement: getPurchases,
    finish: async () => {},
    subscribe: () => () => {},
    manageSubscription: async () => {},
  };
}
