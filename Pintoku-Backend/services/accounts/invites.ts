import {ApiError} from '../../utils/ApiError';
import {getTimestamp, runTransaction, type Context} from '../context';

/** Throws INVALID_CODE, with the same message whatever the cause. */
export async function requireUsableInviteCode(
  context: Context,
  accountId: string,
  code: string,
) {
  const invite = await context.database
    .selectFrom('inviteCodes')
    .innerJoin('organizations', 'organizations.id', 'orgId')
    .select(['orgId', 'uses', 'maxUses'])
    .where('code', '=', code)
    .where('isRevoked', '=', 0)
    .where('active', '=', 1)
    .where('expiresAt', '>', getTimestamp(context))
    .executeTakeFirst();
  const redemption = await context.database
    .selectFrom('inviteRedemptions')
    .select('isRemoved')
    .where('accountId', '=', accountId)
    .where('code', '=', code)
    .executeTakeFirst();
  if (
    !invite ||
    (redemption ? redemption.isRemoved : invite.uses >= invite.maxUses)
  ) {
    throw new ApiError('INVALID_CODE', 'the invite code cannot be used');
  }
  return {...invite, isRedeemed: redemption !== undefined};
}

export async function applyInviteCode(
  transaction: Context,
  accountId: string,
  code: string,
): Promise<void> {
  const {database} = transaction;
  const {orgId, uses, isRedeemed} = await requireUsableInviteCode(
    transaction,
    accountId,
    code,
  );
  if (!isRedeemed) {
    await database
      .insertInto('inviteRedemptions')
      .values({accountId, code})
      .execute();
    await database
      .updateTable('inviteCodes')
      .set({uses: uses + 1})
      .where('code', '=', code)
      .execute();
  }
  await database
    .updateTable('accounts')
    .set({orgId})
    .where('id', '=', accountId)
    .execute();
}

export function redeemInviteCode(
  context: Context,
  accountId: string,
  code: string,
  address: string,
): Promise<void> {
  return context.rateLimiter.limitGuesses(
    {inviteGuesses: accountId, inviteGuessesByAddress: address},
    () =>
      runTransaction(context, transaction =>
        applyInviteCode(transaction, accountId, code),
      ),
  );
}
