import { dayOfHijri, hijriDateOf } from '../hijri/calendar';
import { addDays, lastDayOfMonth, weekdayFrom, weekdayOf, type Day } from '../time/days';
import { nextWorkingDay, type WorkingWeek } from '../time/workingTime';
import type { Pattern, PatternByMonth } from './types';

type Weekly = Extract<Pattern, { unit: 'week' }>;

const MONTHS_IN_YEAR = 12;

const isHijri = (pattern: PatternByMonth): boolean => pattern.unit !== 'monthWeekday' && pattern.hijri === true;

/** Months since the start of the pattern's calendar. */
function monthCountOf(day: Day, pattern: PatternByMonth): number {
  const { year, month } = isHijri(pattern)
    ? hijriDateOf(day)
    : { year: Number(day.slice(0, 4)), month: Number(day.slice(5, 7)) };
  return year * MONTHS_IN_YEAR + (pattern.unit === 'year' ? pattern.month : month) - 1;
}

function dayInMonth(monthCount: number, pattern: PatternByMonth): Day {
  const [year, month] = [Math.floor(monthCount / MONTHS_IN_YEAR), (monthCount % MONTHS_IN_YEAR) + 1];
  if (pattern.unit !== 'monthWeekday' && pattern.hijri) return dayOfHijri({ year, month, day: pattern.day });
  const first = `${year}-${String(month).padStart(2, '0')}-01`;
  const last = lastDayOfMonth(first);
  if (pattern.unit !== 'monthWeekday') return addDays(first, Math.min(pattern.day, Number(last.slice(8))) - 1);
  return weekdayFrom(pattern.nth < 0 ? addDays(last, -6) : addDays(first, 7 * (pattern.nth - 1)), pattern.weekday);
}

function dayAfterByMonth(day: Day, pattern: PatternByMonth): Day {
  const month = monthCountOf(day, pattern);
  const inThisOne = dayInMonth(month, pattern);
  if (inThisOne > day) return inThisOne;
  return dayInMonth(month + pattern.every * (pattern.unit === 'year' ? MONTHS_IN_YEAR : 1), pattern);
}

function dayAfterByWeek(day: Day, { every, weekdays }: Weekly): Day {
  const weekday = weekdayOf(day);
  const toNext = Math.min(...weekdays.map((wanted) => ((wanted - weekday + 6) % 7) + 1));
  return addDays(day, toNext + (weekday === weekdays.at(-1) ? 7 * (every - 1) : 0));
}

/** The pattern's day that follows a turn on `day`. */
export function dayAfter(day: Day, pattern: Pattern, week: WorkingWeek): Day {
  if (pattern.unit === 'day') return addDays(day, pattern.every);
  if (pattern.unit === 'workingDay') return nextWorkingDay(day, week);
  return pattern.unit === 'week' ? dayAfterByWeek(day, pattern) : dayAfterByMonth(day, pattern);
}

/** The first day that fits the pattern, `from` included. */
export const firstDayFrom = (from: Day, pattern: Pattern, week: WorkingWeek): Day =>
  dayAfter(addDays(from, -1), pattern.unit === 'workingDay' ? pattern : { ...pattern, every: 1 }, week);
