import {TurboModuleRegistry, type TurboModule} from 'react-native';

type StoreProduct = {productId: string; displayPrice: string};

type StorePurchaseResult = {
  status: 'purchased' | 'pending' | 'cancelled';
  /** Present when `status` is `purchased`. */
  receipt?: string;
};

/**
 * StoreKit 2 on iOS, where a receipt is a transaction id, and Play Billing on
 * Android, where it is a purchase token.
 */
export interface Spec extends TurboModule {
  /** In no particular order, without the ids that the store does not sell. */
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  /** Replaces the store account's current subscription. `accountId` is a UUID. */
  purchaseProduct(
    productId: string,
    accountId: string,
  ): Promise<StorePurchaseResult>;
  /** Returns the receipt of each current subscription. */
  restorePurchases(): Promise<string[]>;
  manageSubscriptions(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StoreBilling');
