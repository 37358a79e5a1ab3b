import {randomUUID} from 'node:crypto';
import * as argon2 from '@node-rs/argon2';
import type {Account} from '@pintoku/common';
import {omit} from 'es-toolkit';
import {ApiError} from '../../utils/ApiError';
import {getTimestamp, runTransaction, type Context} from '../context';
import {applyInviteCode, requireUsableInviteCode} from './invites';
import {createSession} from './sessions';

/** Identifies the terms and privacy policy that the app shows at sign-up. */
const CONSENT_VERSION = '1';

export interface Credentials {
  email: string;
  password: string;
}

export async function getAccount(
  context: Context,
  accountId: string,
): Promise<Account> {
  const row = await context.database
    .selectFrom('accounts')
    .selectAll()
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
  return {...omit(row, ['passwordHash']), deletedAt: null};
}

export function findAccountByEmail(
  {database}: Pick<Context, 'database'>,
  email: string,
) {
  return database
    .selectFrom('accounts')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
}

export async function startSession(context: Context, accountId: string) {
  return {
    token: await createSession(context, accountId),
    account: await getAccount(context, accountId),
  };
}

export async function signUp(
  context: Context,
  {email, password, inviteCode}: Credentials & {inviteCode?: string | null},
  address: string,
) {
  await context.rateLimiter.consumePoints('signUpsByAddress', address);
  const id = randomUUID();
  if (inviteCode) {
    await context.rateLimiter.limitGuesses(
      {inviteGuesses: email, inviteGuessesByAddress: address},
      () => requireUsableInviteCode(context, id, inviteCode),
    );
  }
  const passwordHash = await argon2.hash(password);
  const createdAt = getTimestamp(context);
  return runTransaction(context, async transaction => {
    if (await findAccountByEmail(transaction, email)) {
      throw new ApiError('EMAIL_TAKEN', 'email already has an account');
    }
    await transaction.database
      .insertInto('accounts')
      .values({
        id,
        email,
        passwordHash,
        consentAt: createdAt,
        consentVersion: CONSENT_VERSION,
        createdAt,
      })
      .execute();
    if (inviteCode) {
      await applyInviteCode(transaction, id, inviteCode);
    }
    return startSession(transaction, id);
  });
}
