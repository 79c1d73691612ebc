import { addDays, dayOf, HOUR, type Instant } from '../time/days';
import { dueDay, hasTime } from '../time/due';
import { dueBefore, dueBetween } from '../time/dueRanges';
import type { Item } from '../records/types';

export const SOON = 2 * HOUR;

export const isUrgent = ({ urgency }: Pick<Item, 'urgency'>): boolean => urgency === 'high';

/** For wherever only some items fit. Otherwise the order is kept. */
export const urgentFirst = <T extends Pick<Item, 'urgency'>>(items: readonly T[]): T[] => [
  ...items.filter(isUrgent),
  ...items.filter((item) => !isUrgent(item)),
];

export interface Start {
  item: Item;
  reason: 'soon' | 'urgent' | 'owedToday' | 'justLate' | 'dueToday';
}

/** The one thing to start with, if anything is late or due. `open` is in ledger order, which settles ties. */
export function startWith(open: readonly Item[], now: Instant): Start | null {
  const day = dayOf(now);
  const late = dueBefore(open, day);
  const today = dueBetween(open, day, day);
  const isSoon = ({ dueAt }: Item): boolean => {
    const left = dueAt && hasTime(dueAt) ? Date.parse(dueAt) - now : -1;
    return left >= 0 && left <= SOON;
  };
  const because = (reason: Start['reason'], item: Item | undefined): Start | undefined => item && { item, reason };
  const lastMissed = late.at(-1)?.dueAt;
  return (
    because('soon', dueBetween(open, day, dayOf(now + SOON)).find(isSoon)) ??
    because('urgent', late.find(isUrgent) ?? today.find(isUrgent)) ??
    because(
      'owedToday',
      today.find(({ direction }) => direction === 'i_owe'),
    ) ??
    because('justLate', lastMissed ? dueBetween(late, dueDay(lastMissed), addDays(day, -1))[0] : undefined) ??
    because('dueToday', today[0]) ??
    null
  );
}
