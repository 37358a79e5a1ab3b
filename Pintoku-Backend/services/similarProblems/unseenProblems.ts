import {randomInt} from 'node:crypto';
import {setImmediate} from 'node:timers/promises';
import {stripRuby} from '@pintoku/common';
import type {SimilarProblem} from '@pintoku/engine';
import type {
  ProblemGenerator,
  SimilarProblemSource,
} from '../../generation/types';
import type {Context} from '../context';
import {getExplanationContent} from '../explanations/records';
import {listRecentProblems, parseProblemContent} from './records';

/** Some units have few distinct problems, so a repeat is accepted after this many sets. */
const MAX_SET_COUNT = 12;

interface ProblemSetRequest {
  /** The caller has checked that this account owns the explanation. */
  accountId: string;
  explanationId: string;
  /** Absent for more practice. */
  reviewId?: string;
}

export function generateProblemSet(
  generateProblems: ProblemGenerator,
  {unitId, problemText, grade}: SimilarProblemSource,
): Promise<SimilarProblem[]> {
  return generateProblems(
    {unitId, grade, problemText: stripRuby(problemText)},
    randomInt(2 ** 31),
  );
}

async function generateUnseenProblems(
  context: Context,
  explanationId: string,
): Promise<SimilarProblem[]> {
  const content = await getExplanationContent(context, explanationId);
  const recentRows = await listRecentProblems(context, explanationId);
  const seenPrompts = new Set(
    recentRows.map(row => stripRuby(parseProblemContent(row).prompt)),
  );
  const unseen: (SimilarProblem | undefined)[] = [];
  for (let setCount = 1; ; setCount++) {
    const candidates = await generateProblemSet(
      context.generator.generateSimilarProblems,
      content,
    );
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

/** Generates the set that the child may ask for next, so that the request need not wait for a worker. */
export function prefetchUnseenProblems(
  context: Context,
  {accountId, explanationId, reviewId}: ProblemSetRequest,
): void {
  const {prefetchedProblems, rateLimiter} = context;
  const cacheKey = reviewId ?? explanationId;
  const generateAfterResponse = async () => {
    await setImmediate();
    await rateLimiter.consumePoints('problemPrefetches', accountId);
    return generateUnseenProblems(context, explanationId);
  };
  if (!prefetchedProblems.has(cacheKey)) {
    // After a failure the request generates the set itself, and reports its own error.
    prefetchedProblems.set(
      cacheKey,
      generateAfterResponse().catch(() => null),
    );
  }
}

/** Returns a set that avoids the problems the child has just seen; empty when no unit generates any. */
export async function takeUnseenProblems(
  context: Context,
  {accountId, explanationId, reviewId}: ProblemSetRequest,
): Promise<SimilarProblem[]> {
  const {prefetchedProblems, rateLimiter} = context;
  const cacheKey = reviewId ?? explanationId;
  await rateLimiter.consumePoints('practiceRequests', accountId);
  const prefetch = prefetchedProblems.get(cacheKey);
  prefetchedProblems.delete(cacheKey);
  return (await prefetch) ?? generateUnseenProblems(context, explanationId);
}
