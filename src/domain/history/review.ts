import { addDays, dayOf, type Day } from '../time/days';
import { dueDay } from '../time/due';
import { inLedgerOrder, isLate } from '../ledger/sections';
import { onTimeRecord, tallyOf, wasOnTime, type OnTimeRecord } from '../people/personRecord';
import type { Item } from '../records/types';
import { startOfWeek, type WorkingWeek } from '../time/workingTime';

export const REVIEW_WEEKS = 8;
const MOST_POSTPONED_SHOWN = 5;

/** The first day of each of the last eight weeks, ending with this one. */
export const reviewWeeks = (today: Day, week: WorkingWeek): Day[] =>
  Array.from({ length: REVIEW_WEEKS }, (_, index) => addDays(startOfWeek(today, week), 7 * (index + 1 - REVIEW_WEEKS)));

export interface WeekReview extends OnTimeRecord {
  /** Due or finished in the week, and not done by their day. */
  slipped: Item[];
  /** Among the open items and those finished in the week. */
  mostPostponed: Item[];
}

/** `done` holds at least the done items that were completed or due in the week. */
export function reviewOf(open: readonly Item[], done: readonly Item[], firstDay: Day, today: Day): WeekReview {
  const nextWeek = addDays(firstDay, 7);
  const inWeek = (day: Day): boolean => day >= firstDay && day < nextWeek;
  const dueInWeek = ({ dueAt }: Item): boolean => dueAt !== null && inWeek(dueDay(dueAt));
  const closedInWeek = ({ completedAt }: Item): boolean => completedAt !== null && inWeek(dayOf(completedAt));
  const closed = done.filter(closedInWeek);
  return {
    ...onTimeRecord(tallyOf(closed)),
    slipped: [
      ...open.filter((item) => dueInWeek(item) && isLate(item, today)),
      ...inLedgerOrder(
        done.filter((item) => item.dueAt && !wasOnTime(item) && (dueInWeek(item) || closedInWeek(item))),
      ),
    ],
    mostPostponed: [...open, ...closed]
      .filter(({ postponeCount }) => postponeCount > 0)
      .sort((a, b) => b.postponeCount - a.postponeCount)
      .slice(0, MOST_POSTPONED_SHOWN),
  };
}
