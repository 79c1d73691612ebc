import type { Interval } from '../nudges/gaps';
import type { Item } from '../records/types';
import type { Day } from '../time/days';
import { dueBetween } from '../time/dueRanges';
import { workEndOn, workStartOn, type WorkingWeek } from '../time/workingTime';

export interface DayLoad {
  /** How many open promises are due. */
  due: number;
  /** Meetings take more than half of its working hours. */
  booked: boolean;
}

/** `open` is in ledger order, and `busy` by start. */
export function loadOn(day: Day, open: readonly Item[], busy: readonly Interval[], week: WorkingWeek): DayLoad {
  const [opens, closes] = [workStartOn(day, week), workEndOn(day, week)];
  let [taken, reached] = [0, opens];
  for (const { start, end } of busy) {
    const [from, to] = [Math.max(start, reached), Math.min(end, closes)];
    if (to > from) [taken, reached] = [taken + to - from, to];
  }
  return { due: dueBetween(open, day, day).length, booked: 2 * taken > closes - opens };
}
