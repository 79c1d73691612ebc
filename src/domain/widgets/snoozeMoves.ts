import { startOfDay, type ClockTime, type Day, type Instant } from '../time/days';
import { deadlineOf, dueDay, dueTime, type Due } from '../time/due';
import { workStartOn, type WorkingWeek } from '../time/workingTime';
import { snoozedDue } from '../ledger/moving';
import { LAST_CALL_NOTICE } from '../nudges/itemNudges';

/** Where Snooze takes an item, and when its one replacement alert rings. The app plans in full when it next runs. */
export interface SnoozeMove {
  due: Due;
  dueDay: Day;
  time: ClockTime | null;
  /** On the new due day: at the start of work, or just before its time. */
  fireAt: Instant;
}

function moveTo(due: Due, week: WorkingWeek): SnoozeMove {
  const [day, time] = [dueDay(due), dueTime(due)];
  const fireAt = time ? Math.max(deadlineOf(due) - LAST_CALL_NOTICE, startOfDay(day)) : workStartOn(day, week);
  return { due, dueDay: day, time, fireAt };
}

/** Gives a way to list a due date's moves over `days`, each after the last day of a tap that leads to it. */
export function snoozeMoves(days: readonly Day[], week: WorkingWeek): (due: Due | null) => [Day, SnoozeMove][] {
  // Most items share their moves, and date arithmetic is the slow part of a snapshot.
  const known = new Map<string, SnoozeMove>();
  return (due) => {
    const [day, time] = due ? [dueDay(due), dueTime(due)] : ['', null];
    // Every tap up to the due day has the same result.
    const tapDays = days.filter((tapDay) => tapDay >= day);
    return (tapDays.length ? tapDays : [day]).map((tapDay) => {
      const move = known.get(`${tapDay} ${time}`) ?? moveTo(snoozedDue(due, tapDay), week);
      known.set(`${tapDay} ${time}`, move);
      return [tapDay, move];
    });
  };
}
