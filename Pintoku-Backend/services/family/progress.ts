import {
  PROGRESS_PERIOD_DAYS,
  WEAK_ACCURACY,
  type LearningProgress,
} from '@pintoku/common';
import {findUnit} from '@pintoku/engine';
import {range, sortBy, sumBy, union} from 'es-toolkit';
import {sql} from 'kysely';
import {getJapanDate, getJapanMidnight} from '../../utils/time';
import type {Context} from '../context';
import {serializeUnit} from '../units';
import {findPrerequisiteUnit, listRepeatedlyMissedUnits} from './attempts';
import {selectDueReviews} from './reviews';

const MAX_MISTAKE_COUNT = 5;
const MAX_NEXT_STEP_COUNT = 3;
/** With fewer problems, a low accuracy suggests nothing. */
const MIN_JUDGED_PROBLEM_COUNT = 3;

interface ActivityRow {
  unitId: string | null;
  explanationCount: number;
  problemCount: number;
  firstTryCorrectCount: number;
}

/** Counts the explanations and first tries of `dayCount` days that end `daysAgo`; the latest unit is first. */
async function countActivityByUnit(
  context: Context,
  profileId: string,
  dayCount: number,
  daysAgo: number,
): Promise<ActivityRow[]> {
  const [start, end] = [1 - daysAgo - dayCount, 1 - daysAgo].map(dayOffset =>
    getJapanMidnight(context.getCurrentTime(), dayOffset),
  );
  const isInPeriod = sql`profileId = ${profileId} AND createdAt >= ${start} AND createdAt < ${end}`;
  const {rows} = await sql<ActivityRow>`
    SELECT unitId,
      count(*) - count(isCorrect) AS explanationCount,
      count(isCorrect) AS problemCount,
      total(isCorrect) AS firstTryCorrectCount
    FROM (
      SELECT unitId, createdAt, NULL AS isCorrect FROM explanations
      WHERE ${isInPeriod} AND status = 'ready'
      UNION ALL
      SELECT unitId, createdAt, isCorrect FROM attempts
      WHERE ${isInPeriod} AND isFirstTry = 1
    )
    GROUP BY unitId
    ORDER BY max(createdAt) DESC`.execute(context.database);
  return rows;
}

function listWeekDays(
  context: Context,
  profileId: string,
  weeksAgo: number,
): Promise<LearningProgress['days']> {
  return Promise.all(
    range(-6, 1).map(async dayOffset => {
      const daysAgo = 7 * weeksAgo - dayOffset;
      const rows = await countActivityByUnit(context, profileId, 1, daysAgo);
      return {
        date: getJapanDate(context.getCurrentTime(), -daysAgo),
        explanationCount: sumBy(rows, row => row.explanationCount),
        problemCount: sumBy(rows, row => row.problemCount),
        firstTryCorrectCount: sumBy(rows, row => row.firstTryCorrectCount),
      };
    }),
  );
}

async function listUnitActivity(context: Context, profileId: string) {
  const rows = await countActivityByUnit(
    context,
    profileId,
    PROGRESS_PERIOD_DAYS,
    0,
  );
  return rows.flatMap(({unitId, ...counts}) => {
    const unit = unitId && findUnit(unitId);
    return unit ? [{unit, ...counts}] : [];
  });
}

async function listRecurringMistakes(
  context: Context,
  profileId: string,
): Promise<LearningProgress['recurringMistakes']> {
  const start = getJapanMidnight(
    context.getCurrentTime(),
    1 - PROGRESS_PERIOD_DAYS,
  );
  const rows = await context.database
    .selectFrom('attempts')
    .select(({fn}) => [
      'unitId',
      'mistakeName',
      fn.countAll<number>().as('problemCount'),
    ])
    .where('profileId', '=', profileId)
    .where('createdAt', '>=', start)
    .groupBy(['unitId', 'mistakeName'])
    .orderBy('problemCount', 'desc')
    .execute();
  return rows
    .flatMap(({unitId, mistakeName, problemCount}) => {
      const unit = unitId && findUnit(unitId);
      return unit && mistakeName && problemCount >= 2
        ? [{unit, mistakeName, problemCount}]
        : [];
    })
    .slice(0, MAX_MISTAKE_COUNT)
    .map(({unit, mistakeName, problemCount}) => ({
      name: context.textAnalyzer.annotateRuby(mistakeName),
      unit: serializeUnit(context, unit),
      problemCount,
    }));
}

async function listNextSteps(
  context: Context,
  profileId: string,
  unitActivity: Awaited<ReturnType<typeof listUnitActivity>>,
): Promise<LearningProgress['nextSteps']> {
  const missedUnits = await listRepeatedlyMissedUnits(context, profileId);
  const weakUnits = sortBy(
    unitActivity
      .filter(({problemCount}) => problemCount >= MIN_JUDGED_PROBLEM_COUNT)
      .map(({unit, problemCount, firstTryCorrectCount}) => ({
        unit,
        accuracy: firstTryCorrectCount / problemCount,
      }))
      .filter(({accuracy}) => accuracy < WEAK_ACCURACY),
    ['accuracy'],
  ).map(({unit}) => unit);
  return union(missedUnits, weakUnits)
    .slice(0, MAX_NEXT_STEP_COUNT)
    .map(weakUnit => {
      const prerequisite = missedUnits.includes(weakUnit)
        ? findPrerequisiteUnit(weakUnit)
        : undefined;
      return {
        kind: prerequisite ? 'prerequisite' : 'practice',
        unit: serializeUnit(context, prerequisite ?? weakUnit),
        weakUnit: serializeUnit(context, weakUnit),
      };
    });
}

export async function getLearningProgress(
  context: Context,
  profileId: string,
  weeksAgo: number,
): Promise<LearningProgress> {
  const unitActivity = await listUnitActivity(context, profileId);
  const {dueReviewCount} = await selectDueReviews(context)
    .select(({fn}) => fn.countAll<number>().as('dueReviewCount'))
    .where('profileId', '=', profileId)
    .executeTakeFirstOrThrow();
  return {
    days: await listWeekDays(context, profileId, weeksAgo),
    units: unitActivity.map(activity => ({
      ...activity,
      unit: serializeUnit(context, activity.unit),
    })),
    recurringMistakes: await listRecurringMistakes(context, profileId),
    dueReviewCount,
    nextSteps: await listNextSteps(context, profileId, unitActivity),
  };
}
