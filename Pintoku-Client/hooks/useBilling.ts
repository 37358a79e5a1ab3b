import type {PaidPlanId} from '@pintoku/common';
import {useMutation} from '@tanstack/react-query';
import {useAccount} from '../screens/Contexts/AccountContext';
import {useServices} from '../screens/Contexts/ServicesContext';
import {useSession} from '../screens/Contexts/SessionContext';
import type {Purchase} from '../services/billing/BillingService';
import {useUpdateAccount} from './useAccountQuery';
import {useParentGateRenewal} from './useParentGateRenewal';

/** Buys a plan or restores purchases in the store, and has the server validate the result. */
export function useBilling(parentToken: string) {
  const {billing} = useServices();
  const {api} = useSession();
  const {account} = useAccount();
  const updateAccount = useUpdateAccount();

  async function submitPurchase(purchase: Purchase) {
    const {entitlement} = await api.request('submitPurchase', {
      body: purchase,
      parentToken,
    });
    updateAccount(() => ({entitlement}));
  }

  async function purchasePlan(planId: PaidPlanId) {
    const result = await billing.purchase(planId, account.id);
    if (result.status === 'purchased') {
      await submitPurchase(result.purchase);
    }
    return result.status;
  }

  async function restorePurchases() {
    const purchases = await billing.restore();
    for (const purchase of purchases) {
      await submitPurchase(purchase);
    }
    return purchases.length > 0 ? 'restored' : 'nothingToRestore';
  }

  return useMutation({
    mutationFn: async (action: PaidPlanId | 'restore') =>
      action === 'restore' ? restorePurchases() : purchasePlan(action),
    // The store may already have charged, so the purchase is restored after the gate.
    onError: useParentGateRenewal({
      name: 'Plans',
      params: {shouldRestore: true},
    }),
  });
}
