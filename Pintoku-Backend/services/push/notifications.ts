import {
  isJuniorHigh,
  replaceRubyWithReading,
  stripRuby,
  type ExplanationReadyEvent,
} from '@pintoku/common';
import type {Row} from '../../db/schema';
import type {Session} from '../accounts/sessions';
import {getTimestamp, runTransaction, type Context} from '../context';

/** Each socket is in two rooms, named by its account id and its session id. */
export function emitStatus(context: Context, row: Row<'explanations'>): void {
  const {id, accountId, profileId, status, problemText, failureReason} = row;
  context.sockets.to(accountId).emit('status', {
    explanationId: id,
    profileId,
    status,
    problemText,
    failureReason,
  });
}

function clearApnsToken(context: Context, apnsToken: string) {
  return context.database
    .updateTable('sessions')
    .set({apnsToken: null})
    .where('apnsToken', '=', apnsToken)
    .execute();
}

/** A device has one token, so it moves from any session that was left open on it. */
export function registerPushDevice(
  context: Context,
  session: Session,
  apnsToken: string,
): Promise<void> {
  return runTransaction(context, async transaction => {
    await clearApnsToken(transaction, apnsToken);
    await transaction.database
      .updateTable('sessions')
      .set({apnsToken})
      .where('id', '=', session.id)
      .execute();
  });
}

async function pushToDevices(
  context: Context,
  accountId: string,
  event: ExplanationReadyEvent,
): Promise<void> {
  const sessions = await context.database
    .selectFrom('sessions')
    .select('apnsToken')
    .where('accountId', '=', accountId)
    .where('expiresAt', '>', getTimestamp(context))
    .execute();
  await Promise.all(
    sessions.map(async ({apnsToken}) => {
      if (
        apnsToken &&
        (await context.pushSender?.sendPush(apnsToken, event)) ===
          'unregistered'
      ) {
        await clearApnsToken(context, apnsToken);
      }
    }),
  );
}

/** A notification cannot show ruby, so elementary pupils get it in kana. */
export function notifyReady(context: Context, row: Row<'explanations'>): void {
  const text = isJuniorHigh(row.grade)
    ? {title: '解説ができました', body: stripRuby(row.topic)}
    : {title: 'かいせつが できたよ', body: replaceRubyWithReading(row.topic)};
  const event = {explanationId: row.id, profileId: row.profileId, ...text};
  context.sockets.to(row.accountId).emit('explanationReady', event);
  pushToDevices(context, row.accountId, event).catch(err =>
    context.logger.warn({err}, 'push notification was not sent'),
  );
}
