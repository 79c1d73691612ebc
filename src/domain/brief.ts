import { addDays, dayOf, daysBetween, type Day } from './days';
import { dueDay } from './due';
import type { Item } from './records';

// Every list of open items here is in ledger order.

export interface BriefCounts {
  /** Due on the day, and owed by the user. */
  toDeliver: number;
  /** Due on the day, and owed to the user. */
  toCollect: number;
  late: number;
}

export interface Wait {
  personId: string;
  /** Calendar days since the person's oldest open promise was captured. */
  days: number;
}

export interface Brief {
  late: Item[];
  today: Item[];
  longestWait: Wait | null;
  counts: BriefCounts;
}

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

/** Both days are included. */
export const dueBetween = (open: readonly Item[], first: Day, last: Day): Item[] =>
  open.slice(countDueBefore(open, first), countDueBefore(open, addDays(last, 1)));

export type AwaitedItem = Item & { personId: string };

export const isAwaited = (item: Item): item is AwaitedItem => item.direction === 'owed_to_me' && item.personId !== null;

export function oldestAwaited(open: readonly Item[]): AwaitedItem | undefined {
  let oldest: AwaitedItem | undefined;
  for (const item of open) if (isAwaited(item) && (!oldest || item.createdAt < oldest.createdAt)) oldest = item;
  return oldest;
}

export const waitFor = ({ personId, createdAt }: AwaitedItem, day: Day): Wait => ({
  personId,
  days: Math.max(0, daysBetween(dayOf(createdAt), day)),
});

export function briefFor(open: readonly Item[], day: Day): Brief {
  const late = open.slice(0, countDueBefore(open, day));
  const today = dueBetween(open, day, day);
  const toDeliver = today.filter(({ direction }) => direction === 'i_owe').length;
  const oldest = oldestAwaited(open);
  return {
    late,
    today,
    longestWait: oldest ? waitFor(oldest, day) : null,
    counts: { toDeliver, toCollect: today.length - toDeliver, late: late.length },
  };
}
