import { hijriDateOf } from '../hijri/calendar';
import { weekdayOf, type Day } from '../time/days';
import type { WorkingWeek } from '../time/workingTime';
import { firstDayFrom } from './patternDays';
import type { Pattern } from './types';

export const LAST = -1;
/** The day of a monthly pattern that is every month's last. */
export const LAST_DAY = 31;

export const gregorianDateOf = (day: Day): { month: number; day: number } => ({
  month: Number(day.slice(5, 7)),
  day: Number(day.slice(8)),
});

/** Which of its month's such weekdays a day is. A fifth is the last. */
export function nthOf(day: Day): number {
  const nth = Math.ceil(Number(day.slice(8)) / 7);
  return nth > 4 ? LAST : nth;
}

/** The same kind of pattern, made to fall on `day`. One that does already, or that has several days, stays. */
export function patternOn(day: Day, pattern: Pattern, week: WorkingWeek): Pattern {
  if (pattern.unit === 'day' || pattern.unit === 'workingDay' || firstDayFrom(day, pattern, week) === day)
    return pattern;
  if (pattern.unit === 'week')
    return pattern.weekdays.length > 1 ? pattern : { ...pattern, weekdays: [weekdayOf(day)] };
  if (pattern.unit === 'month' && pattern.secondDay) return pattern;
  if (pattern.unit === 'monthWeekday') return { ...pattern, weekday: weekdayOf(day), nth: nthOf(day) };
  const date = pattern.hijri ? hijriDateOf(day) : gregorianDateOf(day);
  return pattern.unit === 'year'
    ? { ...pattern, month: date.month, day: date.day }
    : { ...pattern, day: date.day, working: undefined };
}
