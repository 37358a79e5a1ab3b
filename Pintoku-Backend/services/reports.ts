import type {ENDPOINTS, RequestOf} from '@pintoku/common';
import {getTimestamp, type Context} from './context';
import {getExplanationRow} from './explanations/records';

/** A second report of the same explanation or reply replaces the first. */
export async function createReport(
  context: Context,
  accountId: string,
  explanationId: string,
  {reason, chatMessageId}: RequestOf<typeof ENDPOINTS.createReport>,
): Promise<void> {
  await getExplanationRow(context, accountId, explanationId);
  if (chatMessageId) {
    await context.database
      .selectFrom('chatMessages')
      .select('id')
      .where(build =>
        build.and({id: chatMessageId, explanationId, role: 'tutor'}),
      )
      .executeTakeFirstOrThrow();
  }
  await context.database
    .replaceInto('reports')
    .values({
      targetId: chatMessageId ?? explanationId,
      explanationId,
      reason,
      createdAt: getTimestamp(context),
    })
    .execute();
}
