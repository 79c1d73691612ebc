import { addDays, type Day } from './days';
import { dueDay } from './due';
import type { Item } from './records';

// Each takes open items in ledger order, and gives a stretch of them.

/** How many items are due before `day`. It halves the list, since reading a timed item's day is slow. */
function countDueBefore(open: readonly Item[], day: Day): number {
  let [low, high] = [0, open.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    const due = open[middle]?.dueAt;
    if (due && dueDay(due) < day) low = middle + 1;
    else high = middle;
  }
  return low;
}

export const dueBefore = (open: readonly Item[], day: Day): Item[] => open.slice(0, countDueBefore(open, day));

/** Late or due on `day`. */
export const dueBy = (open: readonly Item[], day: Day): Item[] => dueBefore(open, addDays(day, 1));

/** Both days are included. */
export const dueBetween = (open: readonly Item[], first: Day, last: Day): Item[] =>
  open.slice(countDueBefore(open, first), countDueBefore(open, addDays(last, 1)));
