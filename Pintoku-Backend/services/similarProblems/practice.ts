import {randomInt} from 'node:crypto';
import {stripRuby} from '@pintoku/common';
import type {Explanation, SimilarProblem} from '@pintoku/engine';
import type {Context} from '../context';
import {
  getReadyExplanation,
  type ReadyExplanation,
} from '../explanations/records';
import {
  insertProblems,
  parseProblemContent,
  selectProblems,
  serializeProblem,
} from './records';

/** Some units have few distinct problems, so a repeat is accepted after this many sets. */
const MAX_SET_COUNT = 12;
const RECENT_PROBLEM_COUNT = 12;

export function generateProblemSet(
  {generator}: Context,
  {
    unitId,
    problemText,
    grade,
  }: Pick<Explanation, 'unitId' | 'problemText' | 'grade'>,
): Promise<SimilarProblem[]> {
  return generator.generateSimilarProblems(
    {unitId, grade, problemText: stripRuby(problemText)},
    randomInt(2 ** 31),
  );
}

export function listRecentProblems(context: Context, explanationId: string) {
  return selectProblems(context, explanationId)
    .orderBy('sequence', 'desc')
    .limit(RECENT_PROBLEM_COUNT)
    .execute();
}

/** Returns a set that avoids the problems the child has just seen; empty when no unit generates any. */
export async function generateUnseenProblems(
  context: Context,
  {id, accountId, content}: ReadyExplanation,
): Promise<SimilarProblem[]> {
  await context.rateLimiter.consumePoints('practiceRequests', accountId);
  const recentRows = await listRecentProblems(context, id);
  const seenPrompts = new Set(
    recentRows.map(row => stripRuby(parseProblemContent(row).prompt)),
  );
  const unseen: (SimilarProblem | undefined)[] = [];
  for (let setCount = 1; ; setCount++) {
    const candidates = await generateProblemSet(context, content);
    candidates.forEach((candidate, index) => {
      if (!unseen[index] && !seenPrompts.has(stripRuby(candidate.prompt))) {
        seenPrompts.add(stripRuby(candidate.prompt));
        unseen[index] = candidate;
      }
    });
    if (
      setCount === MAX_SET_COUNT ||
      candidates.every((_, index) => unseen[index])
    ) {
      return candidates.map((candidate, index) => unseen[index] ?? candidate);
    }
  }
}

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
  const problems = await generateUnseenProblems(context, explanation);
  const rows = await insertProblems(
    context,
    explanationId,
    'practice',
    problems,
  );
  return rows.map(row => serializeProblem(context, explanation.content, row));
}
