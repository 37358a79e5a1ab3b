import type {Row} from '../../db/schema';

const REQUEST_TIMEOUT_MS = 6000;

/** A subscription as its store reports it now. */
export interface StoreSubscription {
  /** Stays the same across renewals, and is accepted by `fetchSubscription`. */
  purchaseId: string;
  productId: string;
  /** `expired` is any state without service: lapsed, refunded, paused or on hold. */
  status: Row<'subscriptions'>['status'];
  /** The end of the paid period, or of the grace period. */
  expiresAt: Date;
  isAutoRenewing: boolean;
  /** The account id that the app attached to the purchase. */
  buyerAccountId?: string;
  /** The purchase that this one upgrades, downgrades or resumes. */
  replacedPurchaseId?: string;
  /** Present until the store has been told that the purchase was delivered. */
  acknowledge?(): Promise<void>;
}

export interface StoreClient {
  /** Resolves with null for an unknown or test purchase; rejects when the store cannot be asked. */
  fetchSubscription(receipt: string): Promise<StoreSubscription | null>;
}

export function callStore(
  url: string,
  init: {method?: string; body?: string | URLSearchParams},
  bearerToken?: string,
): Promise<Response> {
  return fetch(url, {
    ...init,
    headers: bearerToken
      ? {
          Authorization: `Bearer ${bearerToken}`,
          'Content-Type': 'application/json',
        }
      : {},
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
}

/** The error leaves out the URL's path, which holds the purchase token. */
export function requireSuccess(response: Response): Response {
  if (!response.ok) {
    throw new Error(
      `${new URL(response.url).host} returned status ${response.status}`,
    );
  }
  return response;
}
