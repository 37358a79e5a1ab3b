import type {LearningProgress} from '@pintoku/common';

export type Activity = Omit<LearningProgress['days'][number], 'date'>;

export function sumActivity(activities: Activity[]): Activity {
  const sumField = (field: keyof Activity) =>
    activities.reduce((total, activity) => total + activity[field], 0);
  return {
    explanationCount: sumField('explanationCount'),
    problemCount: sumField('problemCount'),
    firstTryCorrectCount: sumField('firstTryCorrectCount'),
  };
}

/** Rounded down, so that 100 means no miss. `problemCount` must be positive. */
export function getAccuracyPercent(activity: Activity): number {
  return Math.floor(
    (100 * activity.firstTryCorrectCount) / activity.problemCount,
  );
}
