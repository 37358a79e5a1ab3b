import {
  replaceRubyWithReading,
  stripRuby,
  type ENDPOINTS,
} from '@pintoku/common';
import {difference} from 'es-toolkit';
import {sql} from 'kysely';
import {toKatakana} from 'wanakana';
import type {z} from 'zod';
import {ApiError} from '../../utils/ApiError';
import type {Context} from '../context';
import {selectSummaries, serializeSummary} from './presentation';

type HistoryFilter = z.output<typeof ENDPOINTS.listExplanations.request>;

const CURSOR_PATTERN = /^(?<epochMs>\d{1,14})-(?<sequence>\d{1,15})$/;

/** Returns `markup` as written and as read, each without case, width, spaces or the choice of kana. */
function listSearchForms(markup: string): string[] {
  return [stripRuby(markup), replaceRubyWithReading(markup)].map(text =>
    toKatakana(text.normalize('NFKC').toLowerCase().replace(/\s/g, ''), {
      passRomaji: true,
    }),
  );
}

export function buildSearchText(topic: string): string {
  return listSearchForms(topic).join('\n');
}

function buildCursorCondition(cursor: string) {
  const position = CURSOR_PATTERN.exec(cursor)?.groups;
  if (!position) {
    throw new ApiError('VALIDATION_FAILED', 'cursor is not a nextCursor value');
  }
  const createdAt = new Date(Number(position.epochMs)).toISOString();
  return sql<boolean>`(createdAt, sequence) < (${createdAt}, ${Number(position.sequence)})`;
}

export async function listExplanations(
  context: Context,
  accountId: string,
  {profileId, grade, query, cursor, limit}: HistoryFilter,
) {
  let selection = selectSummaries(context, accountId);
  if (profileId) {
    selection = selection.where('profileId', '=', profileId);
  }
  if (grade) {
    selection = selection.where('grade', '=', grade);
  }
  if (query) {
    const [written, reading] = listSearchForms(
      context.textAnalyzer.annotateRuby(query),
    );
    selection = selection.where(
      sql<boolean>`(instr(searchText, ${written}) OR instr(searchText, ${reading}))`,
    );
  }
  if (cursor) {
    selection = selection.where(buildCursorCondition(cursor));
  }
  const rows = await selection
    .orderBy('createdAt', 'desc')
    .orderBy('sequence', 'desc')
    .limit(limit + 1)
    .execute();
  const lastRow = rows.length > limit ? rows[limit - 1] : null;
  return {
    explanations: rows.slice(0, limit).map(serializeSummary),
    nextCursor:
      lastRow && `${Date.parse(lastRow.createdAt)}-${lastRow.sequence}`,
  };
}

export async function findDeletedExplanationIds(
  context: Context,
  accountId: string,
  ids: string[],
): Promise<string[]> {
  const rows = await context.database
    .selectFrom('explanations')
    .select('id')
    .where('accountId', '=', accountId)
    .where('id', 'in', ids)
    .execute();
  return difference(
    ids,
    rows.map(row => row.id),
  );
}
