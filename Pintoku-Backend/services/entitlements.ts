import {PLANS, type Entitlement} from '@pintoku/common';
import {maxBy} from 'es-toolkit';
import {DAY_MS} from '../utils/time';
import {getTimestamp, type Context} from './context';

/** A subscription that is set to renew stays usable this long while the store cannot be asked. */
const RENEWAL_TOLERANCE_MS = DAY_MS;

/** An active organization, else the best running subscription, else the free plan. */
export async function getEntitlement(
  context: Context,
  accountId: string,
): Promise<Entitlement> {
  const organization = await context.database
    .selectFrom('accounts')
    .innerJoin('organizations', 'organizations.id', 'orgId')
    .select(['name', 'monthlyQuota'])
    .where('accounts.id', '=', accountId)
    .where('active', '=', 1)
    .executeTakeFirst();
  const subscriptions = await context.database
    .selectFrom('subscriptions')
    .selectAll()
    .where('accountId', '=', accountId)
    .orderBy('expiresAt', 'desc')
    .execute();

  const common = {
    accountId,
    status: 'active',
    renewsAt: null,
    isAutoRenewing: subscriptions.some(row => row.isAutoRenewing),
    organizationName: organization?.name ?? null,
  } as const;
  if (organization) {
    const {monthlyQuota} = organization;
    return {...common, plan: 'org', period: 'none', monthlyQuota};
  }
  const running = subscriptions.filter(
    ({status, expiresAt, isAutoRenewing}) =>
      status !== 'expired' &&
      expiresAt >
        getTimestamp(context, isAutoRenewing ? -RENEWAL_TOLERANCE_MS : 0),
  );
  const best = maxBy(running, row => PLANS[row.planId].monthlyQuota);
  if (best) {
    const {planId, status, expiresAt} = best;
    return {...common, ...PLANS[planId], status, renewsAt: expiresAt};
  }
  const status = subscriptions.length > 0 ? 'expired' : 'active';
  return {...common, ...PLANS.free, status};
}
