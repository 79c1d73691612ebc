import type { Day } from '../time/days';
import { dueBefore, dueBetween } from '../time/dueRanges';
import type { Item } from '../records/types';
import { longestWait, type Wait } from './waits';

interface BriefCounts {
  /** Due on the day, and owed by the user. */
  toDeliver: number;
  /** Due on the day, and owed to the user. */
  toCollect: number;
  late: number;
}

export interface Brief {
  late: Item[];
  today: Item[];
  longestWait: Wait | null;
  counts: BriefCounts;
}

/** `open` is in ledger order. */
export function briefFor(open: readonly Item[], day: Day): Brief {
  const late = dueBefore(open, day);
  const today = dueBetween(open, day, day);
  const toDeliver = today.filter(({ direction }) => direction === 'i_owe').length;
  return {
    late,
    today,
    longestWait: longestWait(open, day),
    counts: { toDeliver, toCollect: today.length - toDeliver, late: late.length },
  };
}
