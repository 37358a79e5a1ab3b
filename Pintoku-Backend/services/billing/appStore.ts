import type {KeyObject} from 'node:crypto';
import {attempt, maxBy} from 'es-toolkit';
import {decodeJwt, SignJWT} from 'jose';
import {z} from 'zod';
import {
  callStore,
  requireSuccess,
  type StoreClient,
  type StoreSubscription,
} from './storeClient';

/** Apple's other statuses are expired (2), billing retry (3) and revoked (5). */
const SERVED_STATUSES: Record<number, StoreSubscription['status']> = {
  1: 'active',
  4: 'grace',
};

/** Invalid transaction id; original transaction id not found; transaction id not found. */
const unknownTransactionSchema = z.object({
  errorCode: z.literal([4000006, 4040005, 4040010]),
});

/** Reads a JWS without checking it: responses come from Apple over TLS, and notifications are only hints. */
function createJwsSchema<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.preprocess(
    jws => attempt(() => decodeJwt(String(jws)))[1],
    z.object(shape),
  );
}

const lastTransactionSchema = z.object({
  status: z.int(),
  originalTransactionId: z.string(),
  signedTransactionInfo: createJwsSchema({
    bundleId: z.string(),
    environment: z.string(),
    productId: z.string(),
    expiresDate: z.number(),
    revocationDate: z.number().optional(),
    appAccountToken: z.string().toLowerCase().optional(),
  }),
  signedRenewalInfo: createJwsSchema({
    autoRenewStatus: z.int(),
    gracePeriodExpiresDate: z.number().optional(),
  }),
});

const statusResponseSchema = z.object({
  data: z.array(z.object({lastTransactions: z.array(lastTransactionSchema)})),
});

/** Parses an App Store Server Notification (version 2) to the purchase id that it is about. */
export const appStoreNotificationSchema = z
  .object({
    signedPayload: createJwsSchema({
      data: z.object({
        signedTransactionInfo: createJwsSchema({
          originalTransactionId: z.string(),
        }),
      }),
    }),
  })
  .transform(
    ({signedPayload}) =>
      signedPayload.data.signedTransactionInfo.originalTransactionId,
  );

function convertTransaction({
  status: statusCode,
  originalTransactionId,
  signedTransactionInfo: transaction,
  signedRenewalInfo: renewal,
}: z.infer<typeof lastTransactionSchema>): StoreSubscription {
  const isRefunded = transaction.revocationDate !== undefined;
  const status = (!isRefunded && SERVED_STATUSES[statusCode]) || 'expired';
  const graceEnd = status === 'grace' && renewal.gracePeriodExpiresDate;
  return {
    purchaseId: originalTransactionId,
    productId: transaction.productId,
    status,
    expiresAt: new Date(graceEnd || transaction.expiresDate),
    isAutoRenewing: renewal.autoRenewStatus === 1,
    buyerAccountId: transaction.appAccountToken,
  };
}

interface AppStoreOptions {
  /** The accepted environments, in the order asked, with the base URL of each. */
  baseUrls: {Production: string; Sandbox?: string};
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
  bundleId: string;
}

/** Calls Get All Subscription Statuses of the App Store Server API. */
export function createAppStoreClient(options: AppStoreOptions): StoreClient {
  const fetchLastTransactions = async (baseUrl: string, receipt: string) => {
    const token = await new SignJWT({bid: options.bundleId})
      .setProtectedHeader({alg: 'ES256', kid: options.keyId, typ: 'JWT'})
      .setIssuer(options.issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(options.privateKey);
    const url = `${baseUrl}/inApps/v1/subscriptions/${receipt}`;
    const response = await callStore(url, {}, token);
    const body = await response.json().catch(() => null);
    if (unknownTransactionSchema.safeParse(body).success) {
      return [];
    }
    requireSuccess(response);
    return statusResponseSchema
      .parse(body)
      .data.flatMap(group => group.lastTransactions);
  };

  return {
    async fetchSubscription(receipt) {
      if (!/^\d+$/.test(receipt)) {
        return null;
      }
      for (const [environment, baseUrl] of Object.entries(options.baseUrls)) {
        const subscriptions = (await fetchLastTransactions(baseUrl, receipt))
          .filter(
            ({signedTransactionInfo: transaction}) =>
              transaction.bundleId === options.bundleId &&
              transaction.environment === environment,
          )
          .map(convertTransaction);
        const latest = maxBy(subscriptions, ({status, expiresAt}) =>
          status === 'expired' ? 0 : expiresAt.getTime(),
        );
        if (latest) {
          return latest;
        }
      }
      return null;
    },
  };
}
