import {randomUUID} from 'node:crypto';
import {REVIEW_DAYS, type Review} from '@pintoku/common';
import {getJapanDate} from '../../utils/time';
import {runTransaction, type Context} from '../context';
import {getReadyExplanation} from '../explanations/records';
import {generateUnseenProblems} from '../similarProblems/practice';
import {
  getOwnedProblem,
  insertProblems,
  parseProblemContent,
  selectProblems,
  serializeProblem,
  type ProblemRow,
} from '../similarProblems/records';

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

export function listDueReviews(
  context: Context,
  profileId: string,
): Promise<Review[]> {
  return selectDueReviews(context)
    .innerJoin('explanations', 'explanations.id', 'explanationId')
    .select(['reviews.id', 'explanationId', 'topic', 'stageIndex', 'dueDate'])
    .where('reviews.profileId', '=', profileId)
    .orderBy('dueDate')
    .orderBy('explanations.sequence')
    .orderBy('problemIndex')
    .limit(MAX_LISTED_REVIEW_COUNT)
    .execute();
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
  const explanation = await getReadyExplanation(
    context,
    accountId,
    explanationId,
  );
  const generated = await generateUnseenProblems(context, explanation);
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
