import { isoTextOf, type Day, type Instant } from '../time/days';
import { dueDay, hasTime } from '../time/due';
import { isLate } from '../ledger/sections';
import type { Item } from '../records/types';
import type { ItemEvent, SentEvent } from './webhooks';

export interface Happening {
  event: SentEvent;
  item: Item;
}

/** `unmade` was never there, or its making was taken back. `deleted` is the user's doing, which no event reports. */
export type ItemState = Item | 'unmade' | 'deleted';

/**
 * `sweptTo` is the day up to which the daily sweep has reported late items. A change that puts an item behind that day
 * reports it here, and any other is left to the sweep, so each is reported once.
 */
export function happeningsIn(before: ItemState, item: ItemState, sweptTo: Day): Happening[] {
  if (before === 'deleted' || item === 'deleted') return [];
  const was = before === 'unmade' ? null : before;
  if (item === 'unmade') return was && was.status !== 'cancelled' ? [{ event: 'item.withdrawn', item: was }] : [];
  const events: (SentEvent | false)[] = [
    // A turn that is skipped before it has come is made and cancelled at once.
    !was && item.status !== 'cancelled' && 'item.created',
    item.status === 'done' && was?.status !== 'done' && 'item.done',
    item.status !== 'done' && was?.status === 'done' && 'item.reopened',
    item.status === 'open' && isLate(item, sweptTo) && !(was && isLate(was, sweptTo)) && 'item.late',
  ];
  return events.flatMap((event) => (event ? { event, item } : []));
}

export function isWanted(chosen: readonly ItemEvent[], { event, item }: Happening): boolean {
  if (event === 'item.withdrawn')
    return chosen.includes('item.created') || (item.status === 'done' && chosen.includes('item.done'));
  return chosen.includes(event === 'item.reopened' ? 'item.done' : event);
}

export const turnedLate = (open: readonly Item[], sweptTo: Day, today: Day): Happening[] =>
  open.filter((item) => isLate(item, today) && !isLate(item, sweptTo)).map((item) => ({ event: 'item.late', item }));

/** Leaves out the note, and the person's phone and email. */
export const payloadOf = ({ event, item }: Happening, personName: string | undefined, now: Instant): string =>
  JSON.stringify({
    type: event,
    timestamp: isoTextOf(now),
    data: {
      id: item.id,
      title: item.title,
      direction: item.direction,
      person: personName === undefined ? null : { id: item.personId, name: personName },
      dueAt: item.dueAt,
      dueDay: item.dueAt && dueDay(item.dueAt),
      hasTime: item.dueAt !== null && hasTime(item.dueAt),
      urgency: item.urgency,
      status: item.status,
      createdAt: isoTextOf(item.createdAt),
      completedAt: item.completedAt === null ? null : isoTextOf(item.completedAt),
      postponeCount: item.postponeCount,
      source: item.source,
      language: item.language,
      seriesId: item.turn?.seriesId ?? null,
    },
  });
