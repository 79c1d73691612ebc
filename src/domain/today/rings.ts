import { addDays, isoTextOf, startOfDay, type Day } from '../time/days';
import { dueDay, hasTime } from '../time/due';
import type { Item } from '../records/types';

export const RING_NAMES = ['dueToday', 'iOwe', 'owedToMe'] as const;

export type RingName = (typeof RING_NAMES)[number];

export interface Ring {
  done: number;
  total: number;
}

export type Rings = Record<RingName, Ring>;

export const RING_OF_LEDGER = { i_owe: 'iOwe', owed_to_me: 'owedToMe' } as const;

/** Gives the rings that count an item on `day`. It fills them if it is done. No item's date is parsed. */
function ringsCountingOn(day: Day): (item: Item) => RingName[] {
  const [start, end] = [startOfDay(day), startOfDay(addDays(day, 1))];
  const [firstTime, nextDaysFirstTime] = [isoTextOf(start), isoTextOf(end)];
  return ({ status, direction, dueAt, completedAt }) => {
    if (status === 'cancelled') return [];
    const dueBy = dueAt !== null && (hasTime(dueAt) ? dueAt < nextDaysFirstTime : dueAt <= day);
    const names: RingName[] = dueBy && dueAt >= (hasTime(dueAt) ? firstTime : day) ? ['dueToday'] : [];
    const inItsLedger = status === 'open' ? dueBy : completedAt !== null && completedAt >= start && completedAt < end;
    if (inItsLedger) names.push(RING_OF_LEDGER[direction]);
    return names;
  };
}

export function itemsInRing(items: readonly Item[], ring: RingName, day: Day): Item[] {
  const ringsCounting = ringsCountingOn(day);
  return items.filter((item) => ringsCounting(item).includes(ring));
}

export function ringsFor(open: readonly Item[], done: readonly Item[], day: Day): Rings {
  const rings = { dueToday: { done: 0, total: 0 }, iOwe: { done: 0, total: 0 }, owedToMe: { done: 0, total: 0 } };
  const ringsCounting = ringsCountingOn(day);
  for (const item of [...open, ...done]) {
    for (const name of ringsCounting(item)) {
      rings[name].total += 1;
      if (item.status === 'done') rings[name].done += 1;
    }
  }
  return rings;
}

export const hasProgress = (rings: Rings): boolean => RING_NAMES.some((name) => rings[name].done > 0);

/** From 0 to 1. Nothing of nothing is an empty ring, never a full one. */
export const ringShare = ({ done, total }: Ring): number => (total ? done / total : 0);

/** How much of a ring's length to draw. Round caps would otherwise meet, and 29 of 30 would look closed. */
export const arcLength = (share: number, length: number, width: number): number =>
  share < 1 ? Math.min(share * length, length - 1.25 * width) : length;

/** Rings closed by finishing something. Moving the last open item away does not count. */
export const ringsClosedSince = (before: Rings, after: Rings): RingName[] =>
  RING_NAMES.filter((name) => ringShare(after[name]) === 1 && after[name].done > before[name].done);

/** Gives a test of whether a done item can count in a ring on `firstDay` or later. */
export function countsFrom(firstDay: Day): (done: Item) => boolean {
  const start = startOfDay(firstDay);
  return ({ dueAt, completedAt }) => (completedAt ?? 0) >= start || (dueAt !== null && dueDay(dueAt) >= firstDay);
}
