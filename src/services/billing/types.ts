export type PlanId = 'pro_monthly' | 'pro_yearly';

export interface StorePlan {
  id: PlanId;
  /** The price per period, formatted by the store in the user's currency. */
  displayPrice: string;
}

export interface StorePurchase {
  store: 'apple' | 'google';
  /** Apple's transaction ID or Google's purchase token. */
  proof: string;
}

export type PurchaseResult =
  | { status: 'success'; purchase: StorePurchase }
  | { status: 'cancelled' | 'pending' | 'failed' | 'offline' };

/** The device's store. It grants nothing: the server verifies each purchase. */
export interface Billing {
  /** Rejects when the store is unreachable or offers no plan. */
  getPlans(): Promise<StorePlan[]>;
  /** Never rejects: every outcome is a `PurchaseResult`. */
  purchase(planId: PlanId, billingAccountId: string): Promise<PurchaseResult>;
  /** Can prompt for the store's sign-in, so call it only on a user action. */
  restore(): Promise<StorePurchase[]>;
  /** Returns the current purchases without a prompt. */
  entitlement(): Promise<StorePurchase[]>;
  /** Call only after the server has granted `purchase`. */
  finish(purchase: StorePurchase): Promise<void>;
  /** Reports purchases that complete later. Returns the unsubscribe function. */
  subscribe(listener: (purchase: StorePurchase) => void): () => void;
  /** Opens the store's subscription settings. */
  manageSubscription(): Promise<void>;
}
