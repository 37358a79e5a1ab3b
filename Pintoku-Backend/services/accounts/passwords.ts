import * as argon2 from '@node-rs/argon2';
import type {Row} from '../../db/schema';
import {ApiError} from '../../utils/ApiError';
import {runTransaction, type Context} from '../context';
import {
  findAccountByEmail,
  getAccount,
  startSession,
  type Credentials,
} from './accounts';
import {createParentToken, endAccountSessions, type Session} from './sessions';

async function checkPassword(
  context: Context,
  {email, password}: Credentials,
): Promise<Row<'accounts'>> {
  const account = await findAccountByEmail(context, email);
  const isMatch =
    account &&
    (await argon2.verify(account.passwordHash, password)) &&
    // The password may have been changed while the hash was computed.
    (await findAccountByEmail(context, email))?.passwordHash ===
      account.passwordHash;
  if (!isMatch) {
    throw new ApiError('BAD_PASSWORD', 'email or password is incorrect');
  }
  return account;
}

export function authenticateCredentials(
  context: Context,
  credentials: Credentials,
  address: string,
): Promise<Row<'accounts'>> {
  return context.rateLimiter.limitGuesses(
    {signInGuessesByEmail: credentials.email, signInGuessesByAddress: address},
    () => checkPassword(context, credentials),
  );
}

/** Counted apart from sign-in, so that a child's guesses do not lock the parent out. */
async function checkSessionPassword(
  context: Context,
  {accountId}: Session,
  password: string,
): Promise<void> {
  const {email} = await getAccount(context, accountId);
  await context.rateLimiter.limitGuesses({parentGateGuesses: accountId}, () =>
    checkPassword(context, {email, password}),
  );
}

export async function signIn(
  context: Context,
  credentials: Credentials,
  address: string,
) {
  const {id} = await authenticateCredentials(context, credentials, address);
  return startSession(context, id);
}

export async function openParentGate(
  context: Context,
  session: Session,
  password: string,
): Promise<string> {
  await checkSessionPassword(context, session, password);
  return createParentToken(context, session);
}

/** Also cancels a pending reset and ends every session but `keptSessionId`. */
export async function replacePasswordHash(
  transaction: Context,
  accountId: string,
  passwordHash: string,
  keptSessionId?: string,
): Promise<void> {
  await transaction.database
    .updateTable('accounts')
    .set({passwordHash})
    .where('id', '=', accountId)
    .execute();
  await transaction.database
    .deleteFrom('passwordResets')
    .where('accountId', '=', accountId)
    .execute();
  await endAccountSessions(transaction, accountId, keptSessionId);
}

export async function changePassword(
  context: Context,
  session: Session,
  request: {currentPassword: string; newPassword: string},
): Promise<void> {
  await checkSessionPassword(context, session, request.currentPassword);
  const passwordHash = await argon2.hash(request.newPassword);
  await runTransaction(context, transaction =>
    replacePasswordHash(
      transaction,
      session.accountId,
      passwordHash,
      session.id,
    ),
  );
}
