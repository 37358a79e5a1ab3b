import type {StoreClient} from '../services/billing/storeClient';
import {addMilliseconds, DAY_MS} from '../utils/time';

/** Confirms any receipt of the form `fake:<planId>:<suffix>`, and renews it for ever. */
export function createFakeStore(getCurrentTime: () => Date): StoreClient {
  return {
    async fetchSubscription(receipt) {
      const [prefix, productId = ''] = receipt.split(':');
      const dayCount = productId.endsWith('yearly') ? 365 : 30;
      return prefix === 'fake'
        ? {
            purchaseId: receipt,
            productId,
            status: 'active',
            expiresAt: addMilliseconds(getCurrentTime(), dayCount * DAY_MS),
            isAutoRenewing: true,
          }
        : null;
    },
  };
}
