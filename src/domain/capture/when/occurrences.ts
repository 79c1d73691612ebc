import { addMonths, isRealDay, type Day } from '../../time/days';
import type { Situation } from '../types';
import { dayFrom, onDate, yearOf } from './periods';
import type { DayReading } from './reading';

/** From one 29 February to the next can be eight years. */
const YEARS_AHEAD = 8;
const MONTHS_AHEAD = 3;

/** The first real day among the candidates that is not past, and the last one before it. */
function nextOccurrence(candidate: (step: number) => Day, steps: number, today: Day): DayReading | null {
  let earlier: Day | undefined;
  for (let step = -1; step <= steps; step++) {
    const day = candidate(step);
    if (!isRealDay(day)) continue;
    if (day >= today) return { day, earlier: day === today ? day : earlier };
    earlier = day;
  }
  return null;
}

export const exactly = (day: Day): DayReading | null => (isRealDay(day) ? { day } : null);

export function dateOf(
  date: number,
  monthNumber: number,
  said: number | undefined,
  { today }: Situation,
): DayReading | null {
  if (said) return exactly(dayFrom(said < 100 ? 2000 + said : said, monthNumber, date));
  return nextOccurrence((step) => dayFrom(yearOf(today) + step, monthNumber, date), YEARS_AHEAD, today);
}

export const dayOfMonth = (date: number, { today }: Situation): DayReading | null =>
  nextOccurrence((step) => onDate(addMonths(onDate(today, 1), step), date), MONTHS_AHEAD, today);
