import {ENDPOINTS} from '@pintoku/common';
import type {Router} from 'express';
import {appStoreNotificationSchema} from '../services/billing/appStore';
import {googlePlayNotificationSchema} from '../services/billing/googlePlay';
import {
  handleStoreNotification,
  submitPurchase,
} from '../services/billing/subscriptions';
import type {Context} from '../services/context';
import {getEntitlement} from '../services/entitlements';
import {EndpointRouter} from './EndpointRouter';

const NOTIFICATION_ROUTES = [
  {store: 'appStore', name: 'app-store', schema: appStoreNotificationSchema},
  {
    store: 'googlePlay',
    name: 'google-play',
    schema: googlePlayNotificationSchema,
  },
] as const;

export function createBillingRouter(context: Context): Router {
  const {router} = new EndpointRouter(context).addRoute(
    ENDPOINTS.submitPurchase,
    async ({accountId, input}) => {
      await submitPurchase(context, accountId, input);
      return {entitlement: await getEntitlement(context, accountId)};
    },
  );
  for (const {store, name, schema} of NOTIFICATION_ROUTES) {
    // A store resends whatever is refused, so its test and summary notifications succeed too.
    router.post(`/billing/notifications/${name}`, async (request, response) => {
      const purchaseId = schema.safeParse(request.body).data;
      if (purchaseId) {
        await handleStoreNotification(context, {store, purchaseId});
      }
      response.json({success: true});
    });
  }
  return router;
}
