import type {KeyObject} from 'node:crypto';
import {attempt, maxBy} from 'es-toolkit';
import {SignJWT} from 'jose';
import {z} from 'zod';
import {cacheToken} from '../../utils/cacheToken';
import {MINUTE_MS} from '../../utils/time';
import {
  callStore,
  requireSuccess,
  type StoreClient,
  type StoreSubscription,
} from './storeClient';

/** Google's access tokens last an hour. */
const ACCESS_TOKEN_LIFETIME_MS = 45 * MINUTE_MS;

/** A malformed token, an unknown one, and one that expired over 60 days ago. */
const UNKNOWN_PURCHASE_STATUSES = [400, 404, 410];

const SERVED_STATES: Record<string, StoreSubscription['status']> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  // Paid until expiryTime, and not renewing.
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
};

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: z
    .object({obfuscatedExternalAccountId: z.string().optional()})
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      /** Absent while payment is pending, and on a deferred replacement. */
      expiryTime: z.coerce.date().optional(),
      autoRenewingPlan: z
        .object({autoRenewEnabled: z.boolean().optional()})
        .optional(),
    }),
  ),
});

const tokenHolderSchema = z.object({purchaseToken: z.string()}).optional();

/** Parses a Pub/Sub push of a real-time developer notification to the purchase id that it is about. */
export const googlePlayNotificationSchema = z
  .object({
    message: z.object({
      data: z.preprocess(
        base64 =>
          attempt(() =>
            JSON.parse(Buffer.from(String(base64), 'base64').toString()),
          )[1],
        z.object({
          subscriptionNotification: tokenHolderSchema,
          voidedPurchaseNotification: tokenHolderSchema,
        }),
      ),
    }),
  })
  .transform(
    ({message: {data}}) =>
      (data.subscriptionNotification ?? data.voidedPurchaseNotification)
        ?.purchaseToken,
  );

interface GooglePlayOptions {
  baseUrl: string;
  tokenUrl: string;
  serviceAccountEmail: string;
  privateKey: KeyObject;
  packageName: string;
  isTestPurchaseAllowed: boolean;
}

async function fetchAccessToken(options: GooglePlayOptions): Promise<string> {
  const assertion = await new SignJWT({
    scope: 'https://www.googleapis.com/auth/androidpublisher',
  })
    .setProtectedHeader({alg: 'RS256', typ: 'JWT'})
    .setIssuer(options.serviceAccountEmail)
    .setAudience(options.tokenUrl)
    .setIssuedAt()
    .setExpirationTime('10m')
    .sign(options.privateKey);
  const response = await callStore(options.tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
  });
  return z
    .object({access_token: z.string()})
    .parse(await requireSuccess(response).json()).access_token;
}

/** Calls `purchases.subscriptionsv2.get` of the Google Play Developer API. */
export function createGooglePlayClient(
  options: GooglePlayOptions,
): StoreClient {
  const getAccessToken = cacheToken(ACCESS_TOKEN_LIFETIME_MS, () =>
    fetchAccessToken(options),
  );
  const purchasesUrl = `${options.baseUrl}/androidpublisher/v3/applications/${options.packageName}/purchases`;

  return {
    async fetchSubscription(receipt) {
      const token = encodeURIComponent(receipt);
      const response = await callStore(
        `${purchasesUrl}/subscriptionsv2/tokens/${token}`,
        {},
        await getAccessToken(),
      );
      if (UNKNOWN_PURCHASE_STATUSES.includes(response.status)) {
        return null;
      }
      const purchase = purchaseSchema.parse(
        await requireSuccess(response).json(),
      );
      const item = maxBy(
        purchase.lineItems,
        ({expiryTime}) => expiryTime?.getTime() ?? 0,
      );
      if (
        !item?.expiryTime ||
        purchase.subscriptionState.startsWith('SUBSCRIPTION_STATE_PENDING') ||
        (purchase.testPurchase && !options.isTestPurchaseAllowed)
      ) {
        return null;
      }
      const acknowledgePurchase = async () => {
        requireSuccess(
          await callStore(
            `${purchasesUrl}/subscriptions/${item.productId}/tokens/${token}:acknowledge`,
            {method: 'POST', body: '{}'},
            await getAccessToken(),
          ),
        );
      };
      const status = SERVED_STATES[purchase.subscriptionState] ?? 'expired';
      const isUnacknowledged =
        status !== 'expired' &&
        purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
      return {
        purchaseId: receipt,
        productId: item.productId,
        status,
        expiresAt: item.expiryTime,
        isAutoRenewing: purchase.lineItems.some(
          ({autoRenewingPlan}) => autoRenewingPlan?.autoRenewEnabled,
        ),
        buyerAccountId:
          purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId,
        replacedPurchaseId: purchase.linkedPurchaseToken,
        acknowledge: isUnacknowledged ? acknowledgePurchase : undefined,
      };
    },
  };
}
