import { countLeading } from '../common/collections';
import { addDays, type Day } from './days';
import { dueDay } from './due';
import type { Item } from '../records/types';

// Each takes open items in ledger order, and gives a stretch of them.

const countDueBefore = (open: readonly Item[], day: Day): number =>
  countLeading(open, ({ dueAt }) => dueAt !== null && dueDay(dueAt) < day);

export const dueBefore = (open: readonly Item[], day: Day): Item[] => open.slice(0, countDueBefore(open, day));

/** Late or due on `day`. */
export const dueBy = (open: readonly Item[], day: Day): Item[] => dueBefore(open, addDays(day, 1));

/** Both days are included. */
export const dueBetween = (open: readonly Item[], first: Day, last: Day): Item[] =>
  open.slice(countDueBefore(open, first), countDueBefore(open, addDays(last, 1)));
