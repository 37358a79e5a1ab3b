import {randomUUID} from 'node:crypto';
import {
  INVITE_CODE_LENGTH,
  type FuriganaMode,
  type Grade,
  type PaidPlanId,
} from '@pintoku/common';
import {signUp} from '../../services/accounts/accounts';
import {createProfile} from '../../services/accounts/profiles';
import {authenticateToken} from '../../services/accounts/sessions';
import {submitPurchase} from '../../services/billing/subscriptions';
import {getTimestamp, type Context} from '../../services/context';
import {DAY_MS, getUsageMonth} from '../../utils/time';
import {generateCode} from '../../utils/tokens';

export const TEST_PASSWORD = 'pintoku123';

export interface AccountSeed {
  email?: string;
  nickname?: string;
  grade?: Grade;
  furiganaMode?: FuriganaMode;
  planId?: PaidPlanId;
  /** This month's usage. */
  used?: number;
}

export async function setUsage(
  context: Context,
  {accountId, used}: {accountId: string; used: number},
): Promise<void> {
  const yearMonth = getUsageMonth(context.getCurrentTime());
  await context.database
    .replaceInto('usageMonths')
    .values({accountId, yearMonth, used})
    .execute();
}

/** Creates a signed-in account with one profile. */
export async function seedAccount(context: Context, seed: AccountSeed) {
  const {
    email = `${randomUUID()}@example.com`,
    nickname = 'はる',
    grade = 'E2',
    furiganaMode,
    planId,
    used = 0,
  } = seed;
  const credentials = {email, password: TEST_PASSWORD};
  const {token} = await signUp(context, credentials, email);
  const session = await authenticateToken(context, token);
  const {accountId} = session;
  const profile = await createProfile(
    context,
    session,
    {nickname, grade, furiganaMode},
    '',
  );
  if (planId) {
    await submitPurchase(context, accountId, {
      store: 'appStore',
      receipt: `fake:${planId}:${accountId}`,
    });
  }
  await setUsage(context, {accountId, used});
  return {...credentials, token, accountId, profileId: profile.id};
}

/** Creates an organization with one invite code. */
export async function seedInviteCode(
  context: Context,
  seed: {
    code?: string;
    monthlyQuota?: number;
    maxUses?: number;
    isExpired?: boolean;
  },
) {
  const {
    code = generateCode('ABCDEFGH23456789', INVITE_CODE_LENGTH),
    monthlyQuota = 100,
    maxUses = 1000,
    isExpired,
  } = seed;
  const orgId = randomUUID();
  const expiresAt = getTimestamp(context, (isExpired ? -1 : 3650) * DAY_MS);
  await context.database
    .insertInto('organizations')
    .values({id: orgId, name: 'ひまわり学習塾', monthlyQuota})
    .execute();
  await context.database
    .insertInto('inviteCodes')
    .values({code, orgId, maxUses, expiresAt})
    .execute();
  return {code, orgId};
}
