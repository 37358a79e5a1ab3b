import {randomUUID} from 'node:crypto';
import {PARENT_TOKEN_LIFETIME_MINUTES} from '@pintoku/common';
import {ApiError} from '../../utils/ApiError';
import {DAY_MS, MINUTE_MS} from '../../utils/time';
import {generateToken, hashToken} from '../../utils/tokens';
import {getTimestamp, type Context} from '../context';

const SESSION_IDLE_TIMEOUT_MS = 400 * DAY_MS;

export interface Session {
  id: string;
  accountId: string;
}

/** Returns the bearer token; only its hash is stored. */
export async function createSession(
  context: Context,
  accountId: string,
): Promise<string> {
  const token = generateToken();
  await context.database
    .insertInto('sessions')
    .values({
      id: randomUUID(),
      accountId,
      tokenHash: hashToken(token),
      expiresAt: getTimestamp(context, SESSION_IDLE_TIMEOUT_MS),
    })
    .execute();
  return token;
}

export async function authenticateToken(
  context: Context,
  token: string,
): Promise<Session> {
  const session = await context.database
    .selectFrom('sessions')
    .select(['id', 'accountId', 'expiresAt'])
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', getTimestamp(context))
    .executeTakeFirst();
  if (!session) {
    throw new ApiError(
      'UNAUTHORIZED',
      'the bearer token is missing, expired or revoked',
    );
  }
  // At most one write a day, and reads keep working when the disk is full.
  if (
    session.expiresAt < getTimestamp(context, SESSION_IDLE_TIMEOUT_MS - DAY_MS)
  ) {
    await context.database
      .updateTable('sessions')
      .set({expiresAt: getTimestamp(context, SESSION_IDLE_TIMEOUT_MS)})
      .where('id', '=', session.id)
      .execute()
      .catch(err => context.logger.warn({err}, 'session was not extended'));
  }
  return session;
}

export async function endSession(
  context: Context,
  session: Session,
): Promise<void> {
  await context.database
    .deleteFrom('sessions')
    .where('id', '=', session.id)
    .execute();
  context.sockets.in(session.id).disconnectSockets(true);
}

export async function endAccountSessions(
  context: Context,
  accountId: string,
  keptSessionId = '',
): Promise<void> {
  await context.database
    .deleteFrom('sessions')
    .where('accountId', '=', accountId)
    .where('id', '!=', keptSessionId)
    .execute();
  context.sockets.in(accountId).except(keptSessionId).disconnectSockets(true);
}

export async function createParentToken(
  context: Context,
  session: Session,
): Promise<string> {
  const token = generateToken();
  await context.database
    .insertInto('parentTokens')
    .values({
      tokenHash: hashToken(token),
      sessionId: session.id,
      expiresAt: getTimestamp(
        context,
        PARENT_TOKEN_LIFETIME_MINUTES * MINUTE_MS,
      ),
    })
    .execute();
  return token;
}

export async function requireParentToken(
  context: Context,
  session: Session,
  parentToken: string,
): Promise<void> {
  await context.database
    .selectFrom('parentTokens')
    .select('sessionId')
    .where('tokenHash', '=', hashToken(parentToken))
    .where('sessionId', '=', session.id)
    .where('expiresAt', '>', getTimestamp(context))
    .executeTakeFirstOrThrow(
      () =>
        new ApiError(
          'PARENT_GATE_REQUIRED',
          'the parent token is missing or expired',
        ),
    );
}
