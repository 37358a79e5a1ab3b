import type {Context} from '../context';
import {getReadyExplanation} from '../explanations/records';
import {insertProblems, selectProblems, serializeProblem} from './records';
import {prefetchUnseenProblems, takeUnseenProblems} from './unseenProblems';

export async function listSimilarProblems(
  context: Context,
  accountId: string,
  explanationId: string,
) {
  const {content} = await getReadyExplanation(
    context,
    accountId,
    explanationId,
  );
  const rows = await selectProblems(context, explanationId)
    .where('kind', '=', 'similar')
    .orderBy('sequence')
    .execute();
  prefetchUnseenProblems(context, {accountId, explanationId});
  return rows.map(row => serializeProblem(context, content, row));
}

export async function createPracticeProblems(
  context: Context,
  accountId: string,
  explanationId: string,
) {
  const explanation = await getReadyExplanation(
    context,
    accountId,
    explanationId,
  );
  const problems = await takeUnseenProblems(context, {
    accountId,
    explanationId,
  });
  const rows = await insertProblems(
    context,
    explanationId,
    'practice',
    problems,
  );
  prefetchUnseenProblems(context, {accountId, explanationId});
  return rows.map(row => serializeProblem(context, explanation.content, row));
}
