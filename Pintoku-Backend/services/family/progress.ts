import {
  PROGRESS_PERIOD_DAYS,
  WEAK_ACCURACY,
  type LearningProgress,
} from '@pintoku/common';
import {findUnit} from '@pintoku/engine';
import {groupBy, orderBy, range, sortBy, sumBy, union} from 'es-toolkit';
import {getJapanDate, getJapanMidnight} from '../../utils/time';
import type {Context} from '../context';
import {serializeUnit} from '../units';
import {findPrerequisiteUnit, listRepeatedlyMissedUnits} from './attempts';
import {selectDueReviews} from './reviews';

const MAX_MISTAKE_COUNT = 5;
const MAX_NEXT_STEP_COUNT = 3;
/** With fewer problems, a low accuracy suggests nothing. */
const MIN_JUDGED_PROBLEM_COUNT = 3;

interface ActivityEvent {
  unitId: string | null;
  createdAt: string;
  /** Absent for an explanation. */
  isCorrect?: number;
}

/** Returns the explanations and first tries of `dayCount` days that end `daysAgo`, newest first. */
async function listActivity(
  context: Context,
  profileId: string,
  dayCount: number,
  daysAgo: number,
): Promise<ActivityEvent[]> {
  const [start, end] = [1 - daysAgo - dayCount, 1 - daysAgo].map(dayOffset =>
    getJapanMidnight(context.getCurrentTime(), dayOffset),
  );
  const explanations = await context.database
    .selectFrom('explanations')
    .select(['unitId', 'createdAt'])
    .where('profileId', '=', profileId)
    .where('createdAt', '>=', start)
    .where('createdAt', '<', end)
    .where('status', '=', 'ready')
    .execute();
  const firstTries = await context.database
    .selectFrom('attempts')
    .select(['unitId', 'createdAt', 'isCorrect'])
    .where('profileId', '=', profileId)
    .where('createdAt', '>=', start)
    .where('createdAt', '<', end)
    .where('isFirstTry', '=', 1)
    .execute();
  return orderBy([...explanations, ...firstTries], ['createdAt'], ['desc']);
}

function countActivity(events: ActivityEvent[] = []) {
  const problemCount = events.filter(event => 'isCorrect' in event).length;
  return {
    explanationCount: events.length - problemCount,
    problemCount,
    firstTryCorrectCount: sumBy(events, event => event.isCorrect ?? 0),
  };
}

async function listWeekDays(
  context: Context,
  profileId: string,
  weeksAgo: number,
): Promise<LearningProgress['days']> {
  const daysAgo = 7 * weeksAgo;
  const eventsByDate = groupBy(
    await listActivity(context, profileId, 7, daysAgo),
    event => getJapanDate(new Date(event.createdAt)),
  );
  return range(-6, 1).map(dayOffset => {
    const date = getJapanDate(context.getCurrentTime(), dayOffset - daysAgo);
    return {date, ...countActivity(eventsByDate[date])};
  });
}

async function listUnitActivity(context: Context, profileId: string) {
  const eventsByUnit = groupBy(
    await listActivity(context, profileId, PROGRESS_PERIOD_DAYS, 0),
    event => event.unitId ?? '',
  );
  return Object.entries(eventsByUnit).flatMap(([unitId, events]) => {
    const unit = findUnit(unitId);
    return unit ? [{unit, ...countActivity(events)}] : [];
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
