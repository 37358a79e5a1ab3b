import {randomUUID} from 'node:crypto';
import {REVIEW_DAYS, type Review} from '@pintoku/common';
import {omit} from 'es-toolkit';
import {getJapanDate} from '../../utils/time';
import {runTransaction, type Context} from '../context';
import {getExplanationRow} from '../explanations/records';
import {
  getOwnedProblem,
  insertProblems,
  parseProblemContent,
  selectProblems,
  serializeProblem,
  type ProblemRow,
} from '../similarProblems/records';
import {
  prefetchUnseenProblems,
  takeUnseenProblems,
} from '../similarProblems/unseenProblems';

const MAX_LISTED_REVIEW_COUNT = 20;

/** A late review keeps the gap to the next one, so that two never fall on the same day. */
function buildStage(context: Context, stageIndex: number) {
  const gapDays = REVIEW_DAYS[stageIndex] - (REVIEW_DAYS[stageIndex - 1] ?? 0);
  return {
    stageIndex,
    dueDate: getJapanDate(context.getCurrentTime(), gapDays),
    problemId: null,
  };
}

/** A miss starts the schedule again; a correct review moves to its next stage or ends it. */
export async function scheduleReview(
  transaction: Context,
  profileId: string,
  problem: ProblemRow,
  isCorrect: boolean,
): Promise<void> {
  const {database} = transaction;
  if (!isCorrect) {
    const firstStage = buildStage(transaction, 0);
    await database
      .insertInto('reviews')
      .values({
        id: randomUUID(),
        explanationId: problem.explanationId,
        profileId,
        problemIndex: problem.index,
        ...firstStage,
      })
      .onConflict(conflict => conflict.doUpdateSet(firstStage))
      .execute();
    return;
  }
  const review = await database
    .deleteFrom('reviews')
    .where('problemId', '=', problem.id)
    .returningAll()
    .executeTakeFirst();
  if (review && review.stageIndex + 1 < REVIEW_DAYS.length) {
    await database
      .insertInto('reviews')
      .values({...review, ...buildStage(transaction, review.stageIndex + 1)})
      .execute();
  }
}

export function selectDueReviews(context: Context) {
  return context.database
    .selectFrom('reviews')
    .where('dueDate', '<=', getJapanDate(context.getCurrentTime()));
}

export async function listDueReviews(
  context: Context,
  accountId: string,
  profileId: string,
): Promise<Review[]> {
  const rows = await selectDueReviews(context)
    .innerJoin('explanations', 'explanations.id', 'explanationId')
    .select([
      'reviews.id',
      'explanationId',
      'topic',
      'stageIndex',
      'dueDate',
      'problemId',
    ])
    .where('reviews.profileId', '=', profileId)
    .orderBy('dueDate')
    .orderBy('explanations.sequence')
    .orderBy('problemIndex')
    .limit(MAX_LISTED_REVIEW_COUNT)
    .execute();
  for (const {id: reviewId, explanationId, problemId} of rows) {
    if (!problemId) {
      prefetchUnseenProblems(context, {accountId, explanationId, reviewId});
    }
  }
  return rows.map(row => omit(row, ['problemId']));
}

function getDueReview(context: Context, reviewId: string) {
  return selectDueReviews(context)
    .selectAll()
    .where('id', '=', reviewId)
    .executeTakeFirstOrThrow();
}

/** Returns the id of the problem for the review's current stage, which is generated once. */
async function prepareReviewProblem(
  context: Context,
  accountId: string,
  reviewId: string,
): Promise<string> {
  const {explanationId, problemIndex, problemId} = await getDueReview(
    context,
    reviewId,
  );
  if (problemId) {
    return problemId;
  }
  await getExplanationRow(context, accountId, explanationId);
  const generated = await takeUnseenProblems(context, {
    accountId,
    explanationId,
    reviewId,
  });
  // An explanation written by a model has no unit to generate new numbers.
  const problem =
    generated.at(problemIndex) ??
    parseProblemContent(
      await selectProblems(context, explanationId)
        .where('index', '=', problemIndex)
        .executeTakeFirstOrThrow(),
    );
  return runTransaction(context, async transaction => {
    const review = await getDueReview(transaction, reviewId);
    if (review.problemId) {
      return review.problemId;
    }
    const [row] = await insertProblems(
      transaction,
      explanationId,
      'review',
      [problem],
      problemIndex,
    );
    await transaction.database
      .updateTable('reviews')
      .set({problemId: row.id})
      .where('id', '=', reviewId)
      .execute();
    return row.id;
  });
}

export async function openReview(
  context: Context,
  accountId: string,
  reviewId: string,
) {
  const {row, explanation} = await getOwnedProblem(
    context,
    accountId,
    await prepareReviewProblem(context, accountId, reviewId),
  );
  return serializeProblem(context, explanation.content, row);
}
