import { dayOfHijri, hijriDateOf } from '../hijri/calendar';
import { addDays, lastDayOfMonth, weekdayFrom, weekdayOf, type Day } from '../time/days';
import { isWeekend, nextWorkingDay, type WorkingWeek } from '../time/workingTime';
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

/** Time off is left out of this, or a turn could leave its month. */
function workedDayInMonth(monthCount: number, pattern: PatternByMonth, week: WorkingWeek): Day {
  let day = dayInMonth(monthCount, pattern);
  if (pattern.unit === 'month' && pattern.working)
    while (isWeekend(day, week)) day = addDays(day, pattern.day === 1 ? 1 : -1);
  return day;
}

function dayAfterByMonth(day: Day, pattern: PatternByMonth, week: WorkingWeek): Day {
  if (pattern.unit === 'month' && pattern.secondDay) {
    const { secondDay, ...once } = pattern;
    const [a, b] = [dayAfterByMonth(day, once, week), dayAfterByMonth(day, { ...once, day: secondDay }, week)];
    return a < b ? a : b;
  }
  const month = monthCountOf(day, pattern);
  const inThisOne = workedDayInMonth(month, pattern, week);
  if (inThisOne > day) return inThisOne;
  return workedDayInMonth(month + pattern.every * (pattern.unit === 'year' ? MONTHS_IN_YEAR : 1), pattern, week);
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
  return pattern.unit === 'week' ? dayAfterByWeek(day, pattern) : dayAfterByMonth(day, pattern, week);
}

/** The first day that fits the pattern, `from` included. */
export const firstDayFrom = (from: Day, pattern: Pattern, week: WorkingWeek): Day =>
  dayAfter(addDays(from, -1), pattern.unit === 'workingDay' ? pattern : { ...pattern, every: 1 }, week);
