import type { Spec } from '../../specs/NativeStoreBilling';
import type { Billing, PlanId } from './types';

/** Also the product IDs in both stores, in display order. */
const PLAN_IDS: PlanId[] = ['pro_monthly', 'pro_yearly'];

function getFailureStatus(error: unknown) {
  const { code } = error as { code?: string };
  return code === 'cancelled' || code === 'pending' || code === 'offline'
    ? code
    : 'failed';
}

export function createStoreBilling(nativeModule: Spec): Billing {
  return {
    async getPlans() {
      const products = await nativeModule.getProducts(PLAN_IDS);
      const plans = PLAN_IDS.flatMap(id => {
        const product = products.find(candidate => candidate.id === id);
        return product ? [{ id, displayPrice: product.displayPrice }] : [];
      });
      if (plans.length === 0) {
        throw new Error(`The store offers none of ${PLAN_IDS.join(', ')}.`);
      }
      return plans;
    },

    async purchase(planId, billingAccountId) {
      try {
        const purchase = await nativeModule.purchase(planId, billingAccountId);
        return { status: 'success', purchase };
      } catch (error) {
        return { status: getFailureStatus(error) };
      }
    },

    async restore() {
      try {
        await nativeModule.syncPurchases();
      } catch (error) {
        // After a dismissed sign-in prompt, the device's records still apply.
        if (getFailureStatus(error) !== 'cancelled') {
          throw error;
        }
      }
      return nativeModule.getPurchases();
    },

    entitlement: () => nativeModule.getPurchases(),

    finish: purchase => nativeModule.finishPurchase(purchase.proof),

    subscribe(listener) {
      // The listener comes first: the native module does not buffer events.
      const subscription = nativeModule.onPurchaseCompleted(listener);
      nativeModule.observePurchases();
      return () => subscription.remove();
    },

    manageSubscription: () => nativeModule.openSubscriptionSettings(),
  };
}
