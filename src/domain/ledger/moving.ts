import { addDays, type Day } from '../time/days';
import { deadlineOf, dueDay, hasTime, onDay, type Due } from '../time/due';

/** One day on, at the same clock time. A late or undated item goes to tomorrow, or it would still be late. */
export function snoozedDue(due: Due | null, today: Day): Due {
  const day = due && dueDay(due);
  return onDay(due, addDays(day && day > today ? day : today, 1));
}

/** Dropping the time but keeping the day is not putting something off. */
export function isPostponement(from: Due, to: Due): boolean {
  return hasTime(from) && hasTime(to) ? deadlineOf(to) > deadlineOf(from) : dueDay(to) > dueDay(from);
}
