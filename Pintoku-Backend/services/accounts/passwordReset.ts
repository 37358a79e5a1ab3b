import * as argon2 from '@node-rs/argon2';
import {RESET_CODE_LENGTH} from '@pintoku/common';
import {ApiError} from '../../utils/ApiError';
import {MINUTE_MS} from '../../utils/time';
import {generateCode} from '../../utils/tokens';
import {
  getTimestamp,
  runTransaction,
  type Context,
  type Mail,
} from '../context';
import {findAccountByEmail, startSession} from './accounts';
import {replacePasswordHash} from './passwords';

const CODE_LIFETIME_MINUTES = 30;

function buildResetMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: '【ピンとく】パスワード再設定の確認コード',
    text: [
      'ピンとくをご利用いただき、ありがとうございます。',
      'アプリに次の確認コードを入力して、新しいパスワードを設定してください。',
      '',
      `確認コード：${code}`,
      '',
      `このコードは${CODE_LIFETIME_MINUTES}分間有効です。`,
      'お心当たりがない場合は、このメールを破棄してください。パスワードは変更されません。',
    ].join('\n'),
  };
}

function createInvalidCodeError(): ApiError {
  return new ApiError('INVALID_CODE', 'code is incorrect, expired or used');
}

export async function requestPasswordReset(
  context: Context,
  email: string,
  address: string,
): Promise<void> {
  if (!context.mailer) {
    throw new ApiError('MAIL_UNAVAILABLE', 'SMTP_URL is not configured');
  }
  await context.rateLimiter.consumePoints('resetMailsByAddress', address);
  await context.rateLimiter.consumePoints('resetMailsByEmail', email);
  const account = await findAccountByEmail(context, email);
  if (!account) {
    return;
  }
  const code = generateCode('0123456789', RESET_CODE_LENGTH);
  const codeHash = await argon2.hash(code);
  await context.database
    .replaceInto('passwordResets')
    .values({
      accountId: account.id,
      codeHash,
      expiresAt: getTimestamp(context, CODE_LIFETIME_MINUTES * MINUTE_MS),
    })
    .execute();
  await context.mailer.sendMail(buildResetMail(email, code)).catch(cause => {
    throw new ApiError('SERVICE_UNAVAILABLE', 'the mail was not sent', {cause});
  });
}

async function checkResetCode(context: Context, email: string, code: string) {
  const reset = await context.database
    .selectFrom('passwordResets')
    .innerJoin('accounts', 'accounts.id', 'accountId')
    .select(['accountId', 'codeHash'])
    .where('email', '=', email)
    .where('expiresAt', '>', getTimestamp(context))
    .executeTakeFirst();
  if (!reset || !(await argon2.verify(reset.codeHash, code))) {
    throw createInvalidCodeError();
  }
  return reset;
}

export async function resetPassword(
  context: Context,
  request: {email: string; code: string; newPassword: string},
  address: string,
) {
  const {email, code, newPassword} = request;
  const {accountId, codeHash} = await context.rateLimiter.limitGuesses(
    {resetCodeGuessesByEmail: email, signInGuessesByAddress: address},
    () => checkResetCode(context, email, code),
  );
  const passwordHash = await argon2.hash(newPassword);
  await context.rateLimiter.resetCounter('signInGuessesByEmail', email);
  await context.rateLimiter.resetCounter('parentGateGuesses', accountId);
  return runTransaction(context, async transaction => {
    // A parallel request may have used the code since it was checked.
    await transaction.database
      .selectFrom('passwordResets')
      .select('accountId')
      .where('accountId', '=', accountId)
      .where('codeHash', '=', codeHash)
      .executeTakeFirstOrThrow(createInvalidCodeError);
    await replacePasswordHash(transaction, accountId, passwordHash);
    return startSession(transaction, accountId);
  });
}
