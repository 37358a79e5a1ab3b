import {PAID_PLAN_IDS} from '@pintoku/common';
import {Platform} from 'react-native';
import NativeStoreBilling from '../../specs/NativeStoreBilling';
import type {BillingService, Purchase} from './BillingService';

function createPurchase(receipt: string): Purchase {
  return {store: Platform.OS === 'ios' ? 'appStore' : 'googlePlay', receipt};
}

export const storeBilling: BillingService = {
  async getPlans() {
    const products = await NativeStoreBilling.getProducts([...PAID_PLAN_IDS]);
    if (products.length === 0) {
      throw new Error(`The store sells none of ${PAID_PLAN_IDS.join(', ')}`);
    }
    return PAID_PLAN_IDS.flatMap(planId =>
      products
        .filter(({productId}) => productId === planId)
        .map(({displayPrice}) => ({planId, displayPrice})),
    );
  },

  async purchase(planId, accountId) {
    const {status, receipt} = await NativeStoreBilling.purchaseProduct(
      planId,
      accountId,
    );
    return status === 'purchased'
      ? {status, purchase: createPurchase(receipt!)}
      : {status};
  },

  async restore() {
    return (await NativeStoreBilling.restorePurchases()).map(createPurchase);
  },

  manage: () => NativeStoreBilling.manageSubscriptions(),
};
