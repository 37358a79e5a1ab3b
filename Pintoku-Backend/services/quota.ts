import {UNFINISHED_STATUSES, type UsageMonth} from '@pintoku/common';
import type {Row} from '../db/schema';
import {ApiError} from '../utils/ApiError';
import {getUsageMonth} from '../utils/time';
import type {Context} from './context';
import {getEntitlement} from './entitlements';

async function listReservedChargeIds(
  context: Context,
  accountId: string,
  yearMonth: string,
) {
  const rows = await context.database
    .selectFrom('explanations')
    .leftJoin('charges', 'charges.id', 'chargeId')
    .select('chargeId')
    .distinct()
    .where('status', 'in', UNFINISHED_STATUSES)
    .where('accountId', '=', accountId)
    .where('usageMonth', '=', yearMonth)
    .where('chargeId', 'is not', null)
    .where('charges.id', 'is', null)
    .execute();
  return rows.map(row => row.chargeId);
}

async function isCharged(context: Context, chargeId: string): Promise<boolean> {
  const charge = await context.database
    .selectFrom('charges')
    .select('id')
    .where('id', '=', chargeId)
    .executeTakeFirst();
  return charge !== undefined;
}

export async function getUsage(
  context: Context,
  accountId: string,
  yearMonth = getUsageMonth(context.getCurrentTime()),
): Promise<UsageMonth> {
  const month = await context.database
    .selectFrom('usageMonths')
    .select('used')
    .where('accountId', '=', accountId)
    .where('yearMonth', '=', yearMonth)
    .executeTakeFirst();
  const chargeIds = await listReservedChargeIds(context, accountId, yearMonth);
  return {
    accountId,
    yearMonth,
    used: month?.used ?? 0,
    reserved: chargeIds.length,
  };
}

/** Call in the transaction that inserts the explanation, whose row then holds the reservation. */
export async function requireQuota(
  transaction: Context,
  {
    accountId,
    usageMonth,
    chargeId,
  }: Pick<Row<'explanations'>, 'accountId' | 'usageMonth' | 'chargeId'>,
): Promise<void> {
  if (
    chargeId === null ||
    (await isCharged(transaction, chargeId)) ||
    (await listReservedChargeIds(transaction, accountId, usageMonth)).includes(
      chargeId,
    )
  ) {
    return;
  }
  const {used, reserved} = await getUsage(transaction, accountId, usageMonth);
  const {monthlyQuota} = await getEntitlement(transaction, accountId);
  if (used + reserved >= monthlyQuota) {
    throw new ApiError(
      'QUOTA_EXCEEDED',
      `used ${used} and reserved ${reserved} reach monthlyQuota ${monthlyQuota}`,
    );
  }
}

/** Counts the explanation's charge in the month of its request. Returns false when it is free. */
export async function recordUsage(
  transaction: Context,
  {accountId, usageMonth, chargeId, imageId}: Row<'explanations'>,
): Promise<boolean> {
  if (!chargeId || !imageId || (await isCharged(transaction, chargeId))) {
    return false;
  }
  await transaction.database
    .insertInto('charges')
    .values({id: chargeId, imageId})
    .execute();
  await transaction.database
    .insertInto('usageMonths')
    .values({accountId, yearMonth: usageMonth, used: 1})
    .onConflict(conflict =>
      conflict.doUpdateSet(build => ({used: build('used', '+', 1)})),
    )
    .execute();
  return true;
}
