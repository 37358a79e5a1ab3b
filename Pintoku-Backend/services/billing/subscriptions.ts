import {PAID_PLAN_IDS, type Store} from '@pintoku/common';
import {chunk, clamp} from 'es-toolkit';
import type {Row} from '../../db/schema';
import {ApiError} from '../../utils/ApiError';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../utils/time';
import {getTimestamp, runTransaction, type Context} from '../context';
import type {StoreSubscription} from './storeClient';

const MIN_CHECK_INTERVAL_MS = 15 * MINUTE_MS;
/** Bounds how long a refund goes unnoticed when the store's notification is lost. */
const MAX_CHECK_INTERVAL_MS = DAY_MS;
const LAPSED_CHECK_INTERVAL_MS = 6 * HOUR_MS;
/** Both stores stop retrying a failed payment within 60 days. */
const RECOVERY_PERIOD_MS = 60 * DAY_MS;
const PARALLEL_CHECK_COUNT = 8;

type Purchase = Pick<Row<'subscriptions'>, 'store' | 'purchaseId'>;

function getNextCheckAt(
  context: Context,
  {status, expiresAt, acknowledge}: StoreSubscription,
): string | null {
  const remainingMs = expiresAt.getTime() - context.getCurrentTime().getTime();
  if (status === 'expired') {
    return remainingMs < -RECOVERY_PERIOD_MS
      ? null
      : getTimestamp(context, LAPSED_CHECK_INTERVAL_MS);
  }
  return getTimestamp(
    context,
    acknowledge
      ? MIN_CHECK_INTERVAL_MS
      : clamp(remainingMs, MIN_CHECK_INTERVAL_MS, MAX_CHECK_INTERVAL_MS),
  );
}

function findSubscription(context: Context, {store, purchaseId}: Purchase) {
  return context.database
    .selectFrom('subscriptions')
    .selectAll()
    .where(build => build.and({store, purchaseId}))
    .executeTakeFirst();
}

function updateSubscription(
  context: Context,
  {store, purchaseId}: Purchase,
  changes: Partial<Row<'subscriptions'>>,
) {
  return context.database
    .updateTable('subscriptions')
    .set(changes)
    .where(build => build.and({store, purchaseId}))
    .execute();
}

function endSubscription(context: Context, purchase: Purchase) {
  return updateSubscription(context, purchase, {
    status: 'expired',
    isAutoRenewing: 0,
    nextCheckAt: null,
  });
}

/** A purchase belongs to the account that first submitted it, else to its buyer, while that account exists. */
async function findOwnerAccountId(
  context: Context,
  store: Store,
  {purchaseId, buyerAccountId = ''}: StoreSubscription,
): Promise<string | undefined> {
  const stored = await findSubscription(context, {store, purchaseId});
  const buyer = await context.database
    .selectFrom('accounts')
    .select('id')
    .where('id', '=', buyerAccountId)
    .executeTakeFirst();
  return stored?.accountId ?? buyer?.id;
}

async function saveSubscription(
  context: Context,
  accountId: string,
  store: Store,
  subscription: StoreSubscription,
): Promise<void> {
  const {purchaseId, productId, replacedPurchaseId} = subscription;
  const planId = PAID_PLAN_IDS.find(id => id === productId);
  if (!planId) {
    throw new ApiError('INVALID_PURCHASE', `unknown productId ${productId}`);
  }
  await runTransaction(context, async transaction => {
    const ownerId = await findOwnerAccountId(transaction, store, subscription);
    if (ownerId && ownerId !== accountId) {
      throw new ApiError(
        'PURCHASE_IN_USE',
        'the purchase belongs to another account',
      );
    }
    await transaction.database
      .replaceInto('subscriptions')
      .values({
        store,
        purchaseId,
        accountId,
        planId,
        status: subscription.status,
        expiresAt: subscription.expiresAt.toISOString(),
        isAutoRenewing: Number(subscription.isAutoRenewing),
        nextCheckAt: getNextCheckAt(transaction, subscription),
      })
      .execute();
    if (replacedPurchaseId) {
      await endSubscription(transaction, {
        store,
        purchaseId: replacedPurchaseId,
      });
    }
  });
  // Google refunds a purchase that stays unacknowledged for three days; the next check retries.
  await subscription
    .acknowledge?.()
    .catch(err => context.logger.warn({err}, 'purchase was not acknowledged'));
}

async function fetchSubscription(
  context: Context,
  store: Store,
  receipt: string,
) {
  return context.storeClients[store]
    ?.fetchSubscription(receipt)
    .catch(cause => {
      throw new ApiError('SERVICE_UNAVAILABLE', `${store} did not answer`, {
        cause,
      });
    });
}

export async function submitPurchase(
  context: Context,
  accountId: string,
  {store, receipt}: {store: Store; receipt: string},
): Promise<void> {
  if (!context.storeClients[store]) {
    throw new ApiError(
      'BILLING_UNAVAILABLE',
      `the server has no credentials for ${store}`,
    );
  }
  await context.rateLimiter.consumePoints('purchases', accountId);
  const subscription = await fetchSubscription(context, store, receipt);
  if (!subscription) {
    throw new ApiError('INVALID_PURCHASE', `${store} does not confirm receipt`);
  }
  await saveSubscription(context, accountId, store, subscription);
}

async function refreshSubscription(
  context: Context,
  row: Row<'subscriptions'>,
): Promise<void> {
  const {store, purchaseId, accountId} = row;
  await updateSubscription(context, row, {
    nextCheckAt: getTimestamp(context, MIN_CHECK_INTERVAL_MS),
  });
  try {
    const subscription =
      await context.storeClients[store]?.fetchSubscription(purchaseId);
    if (subscription) {
      await saveSubscription(context, accountId, store, subscription);
    }
    // A wrong bundle id also makes a purchase unknown, so a paid period is never cut short by that.
    const isObsolete = subscription
      ? subscription.purchaseId !== purchaseId
      : row.expiresAt < getTimestamp(context, -RECOVERY_PERIOD_MS);
    if (isObsolete) {
      await endSubscription(context, row);
    }
  } catch (err) {
    context.logger.warn({err, store}, 'subscription was not refreshed');
  }
}

/** A deferred purchase (Ask to Buy, convenience-store payment) completes while the app is closed. */
async function importUnknownPurchase(
  context: Context,
  {store, purchaseId}: Purchase,
): Promise<void> {
  await context.rateLimiter.consumePoints('unknownPurchasesByStore', store);
  const subscription = await fetchSubscription(context, store, purchaseId);
  const accountId =
    subscription && (await findOwnerAccountId(context, store, subscription));
  if (subscription && accountId) {
    await saveSubscription(context, accountId, store, subscription);
  }
}

/** Nothing in a notification is trusted: it only prompts a question to the store. */
export async function handleStoreNotification(
  context: Context,
  purchase: Purchase,
): Promise<void> {
  await context.rateLimiter.consumePoints(
    'storeNotificationsByPurchase',
    purchase.purchaseId,
  );
  const row = await findSubscription(context, purchase);
  await (row
    ? refreshSubscription(context, row)
    : importUnknownPurchase(context, purchase));
}

export async function refreshDueSubscriptions(
  context: Context,
  signal?: AbortSignal,
): Promise<void> {
  const rows = await context.database
    .selectFrom('subscriptions')
    .selectAll()
    .where('nextCheckAt', '<=', getTimestamp(context))
    .orderBy('nextCheckAt')
    .execute();
  for (const batch of chunk(rows, PARALLEL_CHECK_COUNT)) {
    if (!signal?.aborted) {
      await Promise.all(batch.map(row => refreshSubscription(context, row)));
    }
  }
}
