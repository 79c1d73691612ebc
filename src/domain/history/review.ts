import { byId } from '../common/collections';
import { onTimeRecord, tallyOf, wasOnTime, type OnTimeRecord } from '../people/personRecord';
import type { Item } from '../records/types';
import { addDays, daysBetween, daysFrom, endOfDay, startOfDay, type Day } from '../time/days';
import { startOfWeek, type WorkingWeek } from '../time/workingTime';
import { longestWaits, type Wait } from '../today/waits';
import { dayRecordOf, type Entry } from './dayRecord';
import { standingAt, type Standing, type Trail } from './trail';

const REVIEW_WEEKS = 8;
const MOST_POSTPONED_SHOWN = 5;
/** For this long a new week has too little to review. */
const OPENING_DAYS = 2;

/** The first day of each of the last eight weeks, ending with this one. */
export const reviewWeeks = (today: Day, week: WorkingWeek): Day[] =>
  Array.from({ length: REVIEW_WEEKS }, (_, index) => addDays(startOfWeek(today, week), 7 * (index + 1 - REVIEW_WEEKS)));

/** The place in `reviewWeeks` of the one to show first. */
export const weekToOpenOn = (today: Day, week: WorkingWeek): number =>
  REVIEW_WEEKS - (daysBetween(startOfWeek(today, week), today) < OPENING_DAYS ? 2 : 1);

export const lastDayOfWeek = (firstDay: Day): Day => addDays(firstDay, 6);

/** A week as it ended, or this week so far. */
export interface WeekReview extends OnTimeRecord {
  /** Missed on one of its days, or finished late in it. Each has the date that it missed. */
  slipped: Entry[];
  /** Among what was open at its end or finished in it. */
  mostPostponed: { item: Item; times: number }[];
  waits: Wait[];
}

/** Gives a test of whether a standing at the week's end is that of a promise done in the week. */
export function doneInWeek(firstDay: Day): (standing: Standing | null) => boolean {
  const [start, end] = [startOfDay(firstDay), endOfDay(lastDayOfWeek(firstDay))];
  return (standing) =>
    standing?.status === 'done' && (standing.closedAt ?? 0) >= start && (standing.closedAt ?? 0) <= end;
}

/** `trails` reach back to the week's start, and hold all that was open at any time since. */
export function reviewOf(trails: readonly Trail[], firstDay: Day, today: Day): WeekReview {
  const lastDay = lastDayOfWeek(firstDay);
  const end = endOfDay(lastDay);
  const isDone = doneInWeek(firstDay);
  const inPlay = trails.flatMap((trail) => {
    const standing = standingAt(trail, end);
    if (!standing || !(standing.status === 'open' || isDone(standing))) return [];
    return { ...trail, ...standing, completedAt: standing.closedAt };
  });
  const closed = inPlay.filter(({ status }) => status === 'done');
  const missed = daysFrom(firstDay, Math.min(7, daysBetween(firstDay, today))).flatMap(
    (day) => dayRecordOf(inPlay, day).missed,
  );
  const finishedLate = closed.filter((each) => each.dueAt && !wasOnTime(each));
  const slips = byId<Entry>([...missed, ...finishedLate].reverse());
  return {
    ...onTimeRecord(tallyOf(closed)),
    slipped: Array.from(slips.values(), ({ id, item, dueAt }) => ({ id, item, dueAt })).sort((a, b) =>
      `${a.dueAt} ${a.id}` < `${b.dueAt} ${b.id}` ? -1 : 1,
    ),
    mostPostponed: inPlay
      .flatMap(({ item, changes }) => {
        const times = (item?.postponeCount ?? 0) - changes.filter(({ postponed, at }) => postponed && at > end).length;
        return item && times > 0 ? [{ item, times }] : [];
      })
      .sort((a, b) => b.times - a.times || (a.item.id < b.item.id ? -1 : 1))
      .slice(0, MOST_POSTPONED_SHOWN),
    waits: longestWaits(
      inPlay.flatMap(({ item, status }) => (item && status === 'open' ? [item] : [])),
      lastDay < today ? lastDay : today,
    ),
  };
}
