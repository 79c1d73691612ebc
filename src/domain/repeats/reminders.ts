import { addDays, clockTimeOf, dayOf, daysBetween, instantAt, type Instant } from '../time/days';
import type { WorkingWeek } from '../time/workingTime';
import { dayAfter } from './patternDays';
import type { Turn } from './types';

/** A reminder as a series hands it on. One that is after the turn's day, or a whole interval before, is for it alone. */
export function seriesReminder(remindAt: Instant | null, { day, repeat }: Turn, week: WorkingWeek): Turn['reminder'] {
  if (remindAt === null) return undefined;
  const daysBefore = daysBetween(dayOf(remindAt), day);
  const interval = daysBetween(day, dayAfter(day, repeat.pattern, week));
  return daysBefore >= 0 && daysBefore <= interval ? { daysBefore, time: clockTimeOf(remindAt) } : undefined;
}

export const reminderOf = ({ day, reminder }: Turn): Instant | null =>
  reminder ? instantAt(addDays(day, -reminder.daysBefore), reminder.time) : null;
