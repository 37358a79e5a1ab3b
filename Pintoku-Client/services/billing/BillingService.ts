import type {PaidPlanId, Store} from '@pintoku/common';

interface StorePlan {
  planId: PaidPlanId;
  /** As the store formats it, such as "¥980". */
  displayPrice: string;
}

export interface Purchase {
  store: Store;
  /** StoreKit's transaction id, or Google Play's purchase token. */
  receipt: string;
}

/** `pending`: the store waits for a guardian's approval or a deferred payment. */
export type PurchaseResult =
  {status: 'purchased'; purchase: Purchase} | {status: 'pending' | 'cancelled'};

export interface BillingService {
  getPlans(): Promise<StorePlan[]>;
  /** The store binds the purchase to `accountId`. */
  purchase(planId: PaidPlanId, accountId: string): Promise<PurchaseResult>;
  /** The store account's current subscriptions. */
  restore(): Promise<Purchase[]>;
  /** Opens the store's subscription page. */
  manage(): Promise<void>;
}
