import { hijriDateOf } from '../hijri/calendar';
import { addDays, lastDayOfMonth, weekdayOf, type Day } from '../time/days';
import { dueDay, onDay } from '../time/due';
import { firstWeekday, type WorkingWeek } from '../time/workingTime';
import { patternKey } from './comparing';
import type { Timing } from './editing';
import { firstDayFrom } from './patternDays';
import { gregorianDateOf, LAST, LAST_DAY, nthOf, patternOn } from './patternOn';
import type { PatternByMonth, Pattern, Repeat } from './types';

// What the user can choose from, in a sentence or in the Repeat sheet.

export const KINDS = ['day', 'workingDay', 'week', 'month', 'year'] as const;
export type Kind = (typeof KINDS)[number];

/** The longest interval, and the highest count. */
export const MOST_TIMES = 999;

export const kindOf = ({ unit }: Pattern): Kind => (unit === 'monthWeekday' ? 'month' : unit);

export function inWeekOrder(weekdays: readonly number[], week: WorkingWeek): number[] {
  const first = firstWeekday(week);
  return [...new Set(weekdays)].sort((a, b) => ((a - first + 7) % 7) - ((b - first + 7) % 7));
}

/** "Weekly" and its like, counted from `day`. */
export function plainPattern(unit: Kind, day: Day, every = 1): Pattern {
  if (unit === 'workingDay') return { unit };
  if (unit === 'day') return { unit, every };
  if (unit === 'week') return { unit, every, weekdays: [weekdayOf(day)] };
  const date = gregorianDateOf(day);
  return unit === 'month' ? { unit, every, day: date.day } : { unit, every, ...date };
}

/** The ways to say `start` in a monthly or yearly pattern, with the given one among them. */
export function variantsOf(pattern: PatternByMonth, start: Day, withHijri: boolean): PatternByMonth[] {
  const { every } = pattern;
  const date = gregorianDateOf(start);
  const hijri = withHijri ? [hijriDateOf(start)] : [];
  const weekday = weekdayOf(start);
  const nths = addDays(start, 7) > lastDayOfMonth(start) ? [nthOf(start), LAST] : [nthOf(start)];
  const variants: PatternByMonth[] =
    pattern.unit === 'year'
      ? [{ unit: 'year', every, ...date }, ...hijri.map(({ month, day }) => ({ ...pattern, month, day, hijri: true }))]
      : [
          { unit: 'month', every, day: date.day },
          ...nths.map((nth) => ({ unit: 'monthWeekday' as const, every, weekday, nth })),
          { unit: 'month', every, day: LAST_DAY },
          ...hijri.map(({ day }) => ({ unit: 'month' as const, every, day, hijri: true })),
        ];
  return [...new Map([...variants, pattern].map((variant) => [patternKey(variant), variant])).values()];
}

/** A new pattern or start makes the promise due on the first day that fits. A new end leaves its date alone. */
export function timingWith(before: Timing, repeat: Repeat | null, start: Day, week: WorkingWeek): Timing {
  const { dueAt } = before;
  if (!repeat) return { repeat, dueAt };
  const samePattern = before.repeat && patternKey(before.repeat.pattern) === patternKey(repeat.pattern);
  if (samePattern && dueAt && dueDay(dueAt) === start) return { repeat, dueAt };
  return { repeat, dueAt: onDay(dueAt, firstDayFrom(start, repeat.pattern, week)) };
}

/** A repeat that is not saved yet follows the promise's date, and goes with it. */
export const repeatFor = ({ repeat, dueAt }: Timing, week: WorkingWeek): Repeat | null =>
  repeat && dueAt ? { ...repeat, pattern: patternOn(dueDay(dueAt), repeat.pattern, week) } : null;
