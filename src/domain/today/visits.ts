import { addDays, daysBetween, type Day } from '../time/days';

/** Longer than a long weekend. */
const AWAY_FROM_DAYS = 5;

/** The last day on which this device showed Today, and the first day of the absence that it ended, if any. */
export interface Visit {
  day: Day;
  awaySince: Day | null;
}

export function visitOn(day: Day, last: Visit | null): Visit {
  if (last?.day === day) return last;
  return { day, awaySince: last && daysBetween(last.day, day) >= AWAY_FROM_DAYS ? addDays(last.day, 1) : null };
}
