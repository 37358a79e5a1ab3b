import {PAID_PLAN_IDS, type PaidPlanId} from '@pintoku/common';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type {
  BillingService,
  Purchase,
  PurchaseResult,
} from '../services/billing/BillingService';

const DISPLAY_PRICES: Record<PaidPlanId, string> = {
  standard_monthly: '¥980',
  standard_yearly: '¥9,800',
  premium_monthly: '¥1,980',
};

/** Like a store account's purchases, it outlives a sign-out. */
const PURCHASE_STORAGE_KEY = 'pintoku-dev-purchase';

/** Grants every purchase at once, with a receipt that only the dev backend accepts. */
export class FakeBilling implements BillingService {
  private readonly showAlert: (message: string) => void;

  constructor(showAlert: (message: string) => void) {
    this.showAlert = showAlert;
  }

  async getPlans() {
    return PAID_PLAN_IDS.map(planId => ({
      planId,
      displayPrice: DISPLAY_PRICES[planId],
    }));
  }

  async purchase(
    planId: PaidPlanId,
    accountId: string,
  ): Promise<PurchaseResult> {
    const purchase: Purchase = {
      store: 'appStore',
      receipt: `fake:${planId}:${accountId}`,
    };
    await AsyncStorage.setItem(
      PURCHASE_STORAGE_KEY,
      JSON.stringify([purchase]),
    );
    return {status: 'purchased', purchase};
  }

  async restore(): Promise<Purchase[]> {
    return JSON.parse(
      (await AsyncStorage.getItem(PURCHASE_STORAGE_KEY)) ?? '[]',
    );
  }

  async manage() {
    this.showAlert(
      '開発用のストアです。製品版では、ここでストアの定期購入の画面が開きます。',
    );
  }
}
