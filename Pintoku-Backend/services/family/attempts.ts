import {stripRuby, type Unit} from '@pintoku/common';
import {findUnit, type UnitSummary} from '@pintoku/engine';
import {compact, groupBy, uniq} from 'es-toolkit';
import {DAY_MS} from '../../utils/time';
import {getTimestamp, type Context} from '../context';
import type {ReadyExplanation} from '../explanations/records';
import type {ProblemRow} from '../similarProblems/records';
import {serializeUnit} from '../units';
import {scheduleReview} from './reviews';

/** Misses are "repeated" at this many among a unit's latest first tries. */
const REPEATED_MISS_COUNT = 3;
const LATEST_TRY_COUNT = 5;
const REPEATED_MISS_PERIOD_MS = 30 * DAY_MS;

/** Records a try made before the solution was shown. The first one decides the review schedule. */
export async function recordAttempt(
  transaction: Context,
  {profileId, unitId}: Pick<ReadyExplanation, 'profileId' | 'unitId'>,
  problem: ProblemRow,
  result: {isCorrect: boolean; mistakeName: string | null},
): Promise<void> {
  const mistakeName = result.mistakeName && stripRuby(result.mistakeName);
  const earlierTries = await transaction.database
    .selectFrom('attempts')
    .select('mistakeName')
    .where('problemId', '=', problem.id)
    .execute();
  const isFirstTry = earlierTries.length === 0;
  const isNewMistake =
    mistakeName !== null &&
    earlierTries.every(attempt => attempt.mistakeName !== mistakeName);
  if (problem.isRevealed || !(isFirstTry || isNewMistake)) {
    return;
  }
  await transaction.database
    .insertInto('attempts')
    .values({
      problemId: problem.id,
      profileId,
      unitId,
      isFirstTry: Number(isFirstTry),
      isCorrect: Number(result.isCorrect),
      mistakeName,
      createdAt: getTimestamp(transaction),
    })
    .execute();
  if (isFirstTry) {
    await scheduleReview(transaction, profileId, problem, result.isCorrect);
  }
}

export function findPrerequisiteUnit({
  prerequisiteId,
}: UnitSummary): UnitSummary | undefined {
  return prerequisiteId ? findUnit(prerequisiteId) : undefined;
}

/** Returns the units with repeated misses, most recently tried first; only `unitId` when it is given. */
export async function listRepeatedlyMissedUnits(
  context: Context,
  profileId: string,
  unitId?: string,
): Promise<UnitSummary[]> {
  const firstTries = await context.database
    .selectFrom('attempts')
    .select(['unitId', 'isCorrect'])
    .where('profileId', '=', profileId)
    .where('createdAt', '>', getTimestamp(context, -REPEATED_MISS_PERIOD_MS))
    .where('isFirstTry', '=', 1)
    .where('unitId', unitId ? '=' : 'is not', unitId ?? null)
    .orderBy('sequence', 'desc')
    .$narrowType<{unitId: string}>()
    .execute();
  const triesByUnit = groupBy(firstTries, attempt => attempt.unitId);
  return compact(
    Object.entries(triesByUnit).map(([id, tries]) => {
      const misses = tries
        .slice(0, LATEST_TRY_COUNT)
        .filter(attempt => !attempt.isCorrect);
      return misses.length >= REPEATED_MISS_COUNT && findUnit(id);
    }),
  );
}

export async function listPrerequisiteUnits(
  context: Context,
  profileId: string,
  unitId?: string,
): Promise<Unit[]> {
  const units = await listRepeatedlyMissedUnits(context, profileId, unitId);
  return uniq(compact(units.map(findPrerequisiteUnit))).map(unit =>
    serializeUnit(context, unit),
  );
}
