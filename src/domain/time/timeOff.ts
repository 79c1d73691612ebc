import { LIMITS } from '../records/limits';
import type { Item } from '../records/types';
import { addDays, type Day } from './days';
import { dueBetween } from './dueRanges';
import { nextWorkingDay, previousWorkingDay, type TimeOff, type WorkingWeek } from './workingTime';

/** A period that has ended still decides which days after it are chased. */
const KEPT_FOR_DAYS = 60;

/** Tells a period from the others, in a link too. */
export const periodKey = ({ from, to, hours }: TimeOff): string => `${from}_${to}${hours ? '_hours' : ''}`;

/** Those that have not ended, the nearest first. */
export const periodsAhead = (timeOff: readonly TimeOff[], today: Day): TimeOff[] =>
  timeOff.filter(({ to }) => to >= today).sort((a, b) => (periodKey(a) < periodKey(b) ? -1 : 1));

export interface PeriodChange {
  /** The key of the period that goes. */
  replacing?: string;
  added?: TimeOff;
}

export function withPeriod(timeOff: readonly TimeOff[], { replacing, added }: PeriodChange, today: Day): TimeOff[] {
  const gone = [replacing, added && periodKey(added)];
  const kept = timeOff.filter(
    (period) => !gone.includes(periodKey(period)) && period.to >= addDays(today, -KEPT_FOR_DAYS),
  );
  return added ? [...kept, added] : kept;
}

export function faultInChange(
  timeOff: readonly TimeOff[],
  change: PeriodChange,
  today: Day,
): 'ended' | 'tooMany' | null {
  if (change.added && change.added.to < today) return 'ended';
  return withPeriod(timeOff, change, today).length > LIMITS.timeOffPeriods ? 'tooMany' : null;
}

/** What is due on the days away that are still to come. A daily series has a turn every day, so moving one is no help. */
export const dueWhileAway = (open: readonly Item[], { from, to, hours }: TimeOff, today: Day): Item[] =>
  hours
    ? []
    : dueBetween(open, from > today ? from : today, to).filter(({ turn }) => turn?.repeat.pattern.unit !== 'day');

/** The first working day after a period, and the last one before it unless that has passed. */
export function daysAround({ from, to }: TimeOff, today: Day, week: WorkingWeek): { before: Day | null; back: Day } {
  const before = previousWorkingDay(from, week);
  return { before: before >= today ? before : null, back: nextWorkingDay(to, week) };
}
