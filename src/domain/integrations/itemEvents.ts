import { isoTextOf, type Day, type Instant } from '../time/days';
import { dueDay, hasTime } from '../time/due';
import { isLate } from '../ledger/sections';
import { netEdits, type Edit } from '../records/kinds';
import type { Item } from '../records/types';
import type { ItemEvent } from './webhooks';

export interface Happening {
  event: ItemEvent;
  item: Item;
}

/**
 * `sweptTo` is the day up to which the daily sweep has reported late items. An edit that puts an item behind that day
 * reports it here, and any other is left to the sweep, so each is reported once.
 */
export function happeningsIn(edits: readonly Edit<'item'>[], sweptTo: Day): Happening[] {
  return [...netEdits(edits).values()].flatMap(({ before, after: item }) => {
    if (!item || before === undefined) return [];
    const events: (ItemEvent | false)[] = [
      !before && 'item.created',
      item.status === 'done' && before?.status !== 'done' && 'item.done',
      item.status === 'open' && isLate(item, sweptTo) && !(before && isLate(before, sweptTo)) && 'item.late',
    ];
    return events.flatMap((event) => (event ? { event, item } : []));
  });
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
    },
  });
