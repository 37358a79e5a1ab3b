import type {Explanation} from '@pintoku/engine';
import type {Row} from '../../db/schema';
import type {GeneratedExplanation} from '../../generation/types';
import {ApiError} from '../../utils/ApiError';
import type {Context} from '../context';

export interface ReadyExplanation extends Row<'explanations'> {
  content: Explanation;
}

export const UNSUCCESSFUL_STATUSES = ['failed', 'rejected'] as const;

export function isUnsuccessful(row: Row<'explanations'>): boolean {
  return UNSUCCESSFUL_STATUSES.some(status => status === row.status);
}

export function getExplanationRow(
  context: Context,
  accountId: string,
  id: string,
): Promise<Row<'explanations'>> {
  return context.database
    .selectFrom('explanations')
    .selectAll()
    .where('id', '=', id)
    .where('accountId', '=', accountId)
    .executeTakeFirstOrThrow();
}

export async function getExplanationContent(
  {database}: Pick<Context, 'database'>,
  explanationId: string,
): Promise<GeneratedExplanation> {
  const {contentJson} = await database
    .selectFrom('explanationContents')
    .select('contentJson')
    .where('explanationId', '=', explanationId)
    .executeTakeFirstOrThrow();
  return JSON.parse(contentJson);
}

export async function getReadyExplanation(
  context: Context,
  accountId: string,
  id: string,
): Promise<ReadyExplanation> {
  const row = await getExplanationRow(context, accountId, id);
  if (row.status !== 'ready') {
    throw new ApiError('NOT_READY', `status is ${row.status}, expected ready`);
  }
  return {...row, content: await getExplanationContent(context, id)};
}

export function requireSlideIndex(
  {slides}: Explanation,
  slideIndex: number,
): void {
  if (slideIndex >= slides.length) {
    throw new ApiError(
      'VALIDATION_FAILED',
      `slideIndex ${slideIndex} is out of range for slideCount ${slides.length}`,
    );
  }
}
