import { isPastItsTime } from '../ledger/sections';
import type { FollowUp, Item } from '../records/types';
import { addDays, dayOf, instantAt, startOfDay, type Day, type Instant } from '../time/days';
import { hasTime } from '../time/due';
import { dueBetween } from '../time/dueRanges';
import { isWorkingDay, nextWorkingDay, workEndOn, type WorkingWeek } from '../time/workingTime';
import type { Ending } from './briefing';
import { urgentFirst } from './priority';
import { hasProgress, type Rings } from './rings';

// What Today shows around the rings and the brief. Every list of open items is in ledger order.

const EVENING = 17;
const FORGOTTEN_AFTER_DAYS = 14;
const MOST_FORGOTTEN = 3;

/** Null while anything is late or due, and on a day that held nothing. */
export function endingOf(left: number, moved: number, rings: Rings): Ending | null {
  if (left) return null;
  return moved ? 'putOff' : hasProgress(rings) ? 'finished' : null;
}

export const partOfDay = (hour: number): 'morning' | 'afternoon' | 'evening' =>
  hour < 4 || hour >= EVENING ? 'evening' : hour < 12 ? 'morning' : 'afternoon';

/**
 * What shows of a list with `room` rows: the urgent ones, and then the first, or for a late list those that only just
 * slipped. A last row takes no more room than the button that would hide it.
 */
export function folded(items: readonly Item[], room: number, keep: 'first' | 'last'): readonly Item[] {
  if (items.length <= room + 1) return items;
  const chosen = new Set(urgentFirst(keep === 'first' ? items : [...items].reverse()).slice(0, room));
  return items.filter((item) => chosen.has(item));
}

export interface DaysAhead {
  /** Due on the days off between today and the next working day. */
  onDaysOff: Item[];
  workingDay: Day;
  onWorkingDay: Item[];
}

export function daysAhead(open: readonly Item[], day: Day, week: WorkingWeek): DaysAhead {
  const workingDay = nextWorkingDay(day, week);
  return {
    onDaysOff: dueBetween(open, addDays(day, 1), addDays(workingDay, -1)),
    workingDay,
    onWorkingDay: dueBetween(open, workingDay, workingDay),
  };
}

/** After working hours, or in the evening of a day off. */
export function isClosingTime(now: Instant, week: WorkingWeek): boolean {
  const day = dayOf(now);
  return now >= (isWorkingDay(day, week) ? workEndOn(day, week) : instantAt(day, `${EVENING}:00`));
}

/** Of today's open items, all but those whose time is still to come. */
export const leftToSettle = (due: readonly Item[], now: Instant): Item[] =>
  due.filter((item) => !item.dueAt || !hasTime(item.dueAt) || isPastItsTime(item, now));

/** Up to three undated promises that nobody has touched for two weeks: urgent ones first, then the oldest. */
export function forgotten(open: readonly Item[], followUps: ReadonlyMap<string, FollowUp>, today: Day): Item[] {
  const lately = startOfDay(addDays(today, 1 - FORGOTTEN_AFTER_DAYS));
  const isForgotten = ({ id, dueAt, createdAt, updatedAt, revisitedAt, remindAt }: Item): boolean =>
    dueAt === null &&
    Math.max(createdAt, updatedAt, revisitedAt ?? 0, remindAt ?? 0, followUps.get(id)?.at ?? 0) < lately;
  return urgentFirst(open.filter(isForgotten).sort((a, b) => a.createdAt - b.createdAt)).slice(0, MOST_FORGOTTEN);
}
