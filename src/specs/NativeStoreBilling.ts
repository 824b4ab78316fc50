import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type NativeProduct = {
  id: string;
  displayPrice: string;
};

export type NativePurchase = {
  store: 'apple' | 'google';
  proof: string;
};

/**
 * Promises reject with the `code` "cancelled", "pending", "offline" or "failed".
 */
export interface Spec extends TurboModule {
  /** Omits the `productIds` that the store does not offer. */
  getProducts(productIds: string[]): Promise<NativeProduct[]>;
  purchase(
    productId: string,
    billingAccountId: string,
  ): Promise<NativePurchase>;
  getPurchases(): Promise<NativePurchase[]>;
  /** Refreshes the store's records on the device. Can prompt for sign-in. */
  syncPurchases(): Promise<void>;
  finishPurchase(proof: string): Promise<void>;
  openSubscriptionSettings(): Promise<void>;
  /** Starts `onPurchaseCompleted`, with the unfinished purchases first. */
  observePurchases(): void;
  readonly onPurchaseCompleted: CodegenTypes.EventEmitter<NativePurchase>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeStoreBilling');
