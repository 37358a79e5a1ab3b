import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';

export function getDayPeriod(now: Date): 'morning' | 'afternoon' | 'evening' {
  const hour = now.getHours();
  if (hour < 4 || hour >= 18) {
    return 'evening';
  }
  return hour < 11 ? 'morning' : 'afternoon';
}

/** Null before yesterday. A date in the future, from a slow device clock, counts as today. */
export function getRelativeDay(
  date: string,
  now: Date,
): 'today' | 'yesterday' | null {
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount > 1) {
    return null;
  }
  return dayCount === 1 ? 'yesterday' : 'today';
}
