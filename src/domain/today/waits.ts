import { dayOf, daysBetween, type Day } from '../time/days';
import type { Item } from '../records/types';

const MOST_WAITS = 5;

export interface Wait {
  personId: string;
  /** Calendar days since the person's oldest open promise was captured. */
  days: number;
}

type AwaitedItem = Item & { personId: string };

export const isAwaited = (item: Item): item is AwaitedItem => item.direction === 'owed_to_me' && item.personId !== null;

function oldestAwaited(open: readonly Item[]): AwaitedItem | undefined {
  let oldest: AwaitedItem | undefined;
  for (const item of open) if (isAwaited(item) && (!oldest || item.createdAt < oldest.createdAt)) oldest = item;
  return oldest;
}

const waitFor = ({ personId, createdAt }: AwaitedItem, day: Day): Wait => ({
  personId,
  days: Math.max(0, daysBetween(dayOf(createdAt), day)),
});

export function longestWait(open: readonly Item[], day: Day): Wait | null {
  const oldest = oldestAwaited(open);
  return oldest ? waitFor(oldest, day) : null;
}

/** One for each of five people, the longest first. */
export function longestWaits(open: readonly Item[], today: Day): Wait[] {
  const waits = new Map<string, Wait>();
  for (const item of open.filter(isAwaited).sort((a, b) => a.createdAt - b.createdAt)) {
    if (waits.size < MOST_WAITS && !waits.has(item.personId)) waits.set(item.personId, waitFor(item, today));
  }
  return [...waits.values()];
}
