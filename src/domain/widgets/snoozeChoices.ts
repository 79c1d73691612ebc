import { instantAt, MINUTE, startOfDay, type ClockTime, type Day } from '../days';
import { deadlineOf, dueDay, hasTime, type Due } from '../due';
import { snoozedDue } from '../moving';
import type { SnoozeChoice } from './snapshotFormat';

type Move = Omit<SnoozeChoice, 'content'> & { moved: Due };

const LAST_CALL_LEAD = 15 * MINUTE;

/**
 * Where Snooze moves an item on each of `days`, and when its one replacement alert rings: on the new due day, at the
 * start of work or just before its time. The app plans its nudges in full when it next runs.
 */
export function snoozeChoices(due: Due, days: readonly Day[], workStart: ClockTime): Move[] {
  // Every tap up to the due day has the same result.
  const firstDistinct = dueDay(due);
  return days
    .filter((day, index) => day >= firstDistinct || index === days.length - 1)
    .map((lastTapDay) => {
      const moved = snoozedDue(due, lastTapDay);
      const day = dueDay(moved);
      const fireAt = hasTime(moved)
        ? Math.max(deadlineOf(moved) - LAST_CALL_LEAD, startOfDay(day))
        : instantAt(day, workStart);
      return { lastTapDay, moved, dueDay: day, fireAt };
    });
}
