import {stripRuby} from '@pintoku/common';
import type {Explanation} from '@pintoku/engine';
import type {Command} from 'commander';
import {sql} from 'kysely';
import {z} from 'zod';
import {getUsageMonth} from '../utils/time';
import {createValueParser, parseCount, type AdminContext} from './command';
import {getOrganization} from './organizations';

const parseMonth = createValueParser(
  z.string().regex(/^\d{4}-(?:0[1-9]|1[0-2])$/, {error: 'expected YYYY-MM'}),
);

async function listUsage(context: AdminContext, month: string, orgId?: string) {
  const accounts = context.database
    .selectFrom('accounts')
    .leftJoin('usageMonths', join =>
      join.onRef('accountId', '=', 'accounts.id').on('yearMonth', '=', month),
    );
  if (orgId) {
    await getOrganization(context, orgId);
    return accounts
      .select(['email', sql`coalesce(used, 0)`.as('used')])
      .where('orgId', '=', orgId)
      .orderBy('email')
      .execute();
  }
  return accounts
    .leftJoin('organizations', 'organizations.id', 'orgId')
    .select([
      'orgId',
      'name',
      sql`count(*)`.as('accountCount'),
      sql`coalesce(sum(used), 0)`.as('used'),
    ])
    .groupBy('orgId')
    .execute();
}

/** Shows what was generated, and nothing that identifies the family. */
async function listReports({database}: AdminContext, limit: number) {
  const rows = await database
    .selectFrom('reports')
    .innerJoin('explanations', 'explanations.id', 'reports.explanationId')
    .leftJoin(
      'explanationContents as contents',
      'contents.explanationId',
      'explanations.id',
    )
    .leftJoin('chatMessages', 'chatMessages.id', 'targetId')
    .select([
      'reports.createdAt',
      'reason',
      'grade',
      'problemText',
      'contentJson',
      'text',
    ])
    .orderBy('reports.createdAt', 'desc')
    .limit(limit)
    .execute();
  return rows.map(({problemText, contentJson, text, ...report}) => {
    const content: Explanation | null = JSON.parse(contentJson ?? 'null');
    return {
      ...report,
      problem: stripRuby(problemText),
      answer: content && stripRuby(content.answer.text),
      reportedReply: text && stripRuby(text),
    };
  });
}

export function addListingCommands(
  program: Command,
  context: AdminContext,
): void {
  program
    .command('usage [organizationId]')
    .description(
      'explanations used, by organization or by one organization’s members',
    )
    .option(
      '--month <YYYY-MM>',
      'in Japan time',
      parseMonth,
      getUsageMonth(context.getCurrentTime()),
    )
    .action(async (orgId: string | undefined, {month}: {month: string}) =>
      context.printRows(await listUsage(context, month, orgId)),
    );
  program
    .command('reports')
    .description('explanations and replies reported in the app, newest first')
    .option('--limit <count>', 'reports to show', parseCount, 50)
    .action(async ({limit}: {limit: number}) =>
      context.printRows(await listReports(context, limit)),
    );
}
