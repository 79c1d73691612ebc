import type { Brief } from './brief';
import { groupBy } from '../common/collections';
import { addDays, daysFrom, type Day } from '../time/days';
import { dueDay } from '../time/due';
import { dueBetween } from '../time/dueRanges';
import type { Item } from '../records/types';
import { RING_NAMES, ringsFor, type Ring, type Rings } from './rings';
import { isWorkingDay, nextWorkingDay, type WorkingWeek } from '../time/workingTime';

// What Today shows around the rings and the brief. Every list of open items is in ledger order.

const WEEK_DAYS = 7;
const MOST_LATE_SHOWN = 4;
const LATE_SHOWN_WHEN_FOLDED = 3;

export type DayMood = 'busy' | 'finished' | 'putOff' | 'dayOff' | 'empty';

export function moodOf({ late, today }: Brief, rings: Rings, moved: number, day: Day, week: WorkingWeek): DayMood {
  if (today.length) return 'busy';
  if (!late.length && moved) return 'putOff';
  if (!late.length && RING_NAMES.some((name) => rings[name].done > 0)) return 'finished';
  if (!isWorkingDay(day, week)) return 'dayOff';
  return late.length ? 'busy' : 'empty';
}

export const partOfDay = (hour: number): 'morning' | 'afternoon' | 'evening' =>
  hour < 4 || hour >= 17 ? 'evening' : hour < 12 ? 'morning' : 'afternoon';

/** A long list folds to the urgent ones, then those that only just slipped and can still be saved. */
export function lateThatMatterMost(late: readonly Item[]): readonly Item[] {
  if (late.length <= MOST_LATE_SHOWN) return late;
  const urgentLast = [
    ...late.filter(({ urgency }) => urgency !== 'high'),
    ...late.filter(({ urgency }) => urgency === 'high'),
  ];
  const chosen = urgentLast.slice(-LATE_SHOWN_WHEN_FOLDED);
  return late.filter((item) => chosen.includes(item));
}

export interface DayRing extends Ring {
  day: Day;
}

/** The first ring of each of the last seven days, ending with today. */
export function pastWeekRings(open: readonly Item[], done: readonly Item[], today: Day): DayRing[] {
  const doneByDueDay = groupBy(done, ({ dueAt }) => dueAt && dueDay(dueAt));
  return daysFrom(addDays(today, 1 - WEEK_DAYS), WEEK_DAYS).map((day) => ({
    day,
    ...ringsFor(dueBetween(open, day, day), doneByDueDay.get(day) ?? [], day).dueToday,
  }));
}

export interface DaysAhead {
  /** Due on the days off between today and the next working day. */
  onDaysOff: Item[];
  workingDay: Day;
  onWorkingDay: Item[];
  /** The first day after today on which anything is due. */
  next: { day: Day; count: number } | null;
}

export function daysAhead(open: readonly Item[], { late, today }: Brief, day: Day, week: WorkingWeek): DaysAhead {
  const workingDay = nextWorkingDay(day, week);
  const nextDue = open[late.length + today.length]?.dueAt;
  const nextDay = nextDue && dueDay(nextDue);
  return {
    onDaysOff: dueBetween(open, addDays(day, 1), addDays(workingDay, -1)),
    workingDay,
    onWorkingDay: dueBetween(open, workingDay, workingDay),
    next: nextDay ? { day: nextDay, count: dueBetween(open, nextDay, nextDay).length } : null,
  };
}
