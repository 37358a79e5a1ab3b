import {setImmediate} from 'node:timers/promises';
import {compareGrades, type Grade} from '@pintoku/common';
import {CURRICULUM_UNITS} from '@pintoku/engine';
import {chunk, range, sortBy} from 'es-toolkit';
import type {Row} from '../../db/schema';
import {getProfile} from '../../services/accounts/profiles';
import {runTransaction, type Context} from '../../services/context';
import {getExplanationRow} from '../../services/explanations/records';
import {recordAttempt} from '../../services/family/attempts';
import {
  parseProblemContent,
  selectProblems,
} from '../../services/similarProblems/records';
import {getJapanDate} from '../../utils/time';
import {composeSilentResult} from '../composeSilentResult';
import {
  backdateContext,
  insertExplanation,
  prepareExplanation,
  seedExplanation,
  type ExplanationSeed,
  type ProfileTarget,
} from './explanations';

const SAMPLE_UNIT_COUNT = 8;
const BATCH_SIZE = 25;

/** Returns the worked examples of the units nearest to `grade`. */
export function listSampleProblemTexts(grade: Grade): string[] {
  return sortBy(CURRICULUM_UNITS, [
    unit => Math.abs(compareGrades(unit.grade, grade)),
  ])
    .slice(0, SAMPLE_UNIT_COUNT)
    .map(unit => unit.examples[0]);
}

/** Answers the explanation's similar problems, the last `missCount` with a typical mistake. */
async function seedAnswers(
  context: Context,
  explanation: Row<'explanations'>,
  missCount: number,
): Promise<void> {
  const problems = await selectProblems(context, explanation.id).execute();
  for (const problem of problems) {
    const {answer, mistakes} = parseProblemContent(problem);
    const mistake =
      problem.index >= problems.length - missCount ? mistakes.at(0) : undefined;
    const correct = Number(!mistake);
    await recordAttempt(context, explanation, problem, {
      isCorrect: !mistake,
      mistakeName: mistake?.name ?? null,
    });
    await context.database
      .updateTable('similarProblems')
      .set({
        childAnswer: (mistake?.answerText ?? answer.text).replace(
          /[$｜]|《.*?》/g,
          '',
        ),
        correct,
        isRevealed: correct,
      })
      .where('id', '=', problem.id)
      .execute();
  }
}

export async function seedAnsweredExplanation(
  context: Context,
  seed: ExplanationSeed & {missCount: number},
): Promise<void> {
  const {explanationId} = await seedExplanation(context, seed);
  await seedAnswers(
    backdateContext(context, seed.daysAgo ?? 0),
    await getExplanationRow(context, seed.accountId, explanationId),
    seed.missCount,
  );
}

/** Adds `count` silent explanations, spread over the last `dayCount` days. They use no quota. */
export async function seedHistory(
  context: Context,
  seed: ProfileTarget & {
    count: number;
    dayCount?: number;
    hasAnswers?: boolean;
  },
): Promise<void> {
  const {count, dayCount = 365} = seed;
  const profile = await getProfile(context, seed.accountId, seed.profileId);
  const {grade} = profile;
  const samples = await Promise.all(
    listSampleProblemTexts(grade).map(text =>
      prepareExplanation(
        composeSilentResult(context.textAnalyzer, {text, grade, seed: 0}),
      ),
    ),
  );
  for (const indexes of chunk(range(count).reverse(), BATCH_SIZE)) {
    // Lets the backend answer other tests' requests in between.
    await setImmediate();
    await runTransaction(context, async transaction => {
      for (const index of indexes) {
        const past = backdateContext(transaction, (index * dayCount) / count);
        const sampleIndex = index % samples.length;
        const row = await insertExplanation(
          past,
          profile,
          samples[sampleIndex],
        );
        if (seed.hasAnswers) {
          // Gives each unit its own accuracy, and each day its own score.
          await seedAnswers(
            past,
            row,
            (sampleIndex % 3) + Number(index % 5 === 0),
          );
        }
      }
    });
  }
  await context.database
    .deleteFrom('reviews')
    .where('profileId', '=', profile.id)
    .where('dueDate', '<', getJapanDate(context.getCurrentTime(), -1))
    .execute();
}

export function seedYearOfActivity(
  context: Context,
  target: ProfileTarget,
): Promise<void> {
  return seedHistory(context, {...target, count: 500, hasAnswers: true});
}
