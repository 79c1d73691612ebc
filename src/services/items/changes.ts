import { findFollowUps } from '@/data/ledger/followUps';
import { findPostponements } from '@/data/ledger/items';
import type { Writer } from '@/data/records/writer';
import { idsOf } from '@/domain/common/collections';
import { dayOf, type Instant } from '@/domain/time/days';
import type { Due } from '@/domain/time/due';
import { isPostponement, snoozedDue } from '@/domain/ledger/moving';
import type { Unversioned } from '@/domain/records/kinds';
import type { Item } from '@/domain/records/types';

// Steps inside a transaction. Each skips the items that it does not apply to, and returns those that it changed.

type Ids = readonly string[];

export const finishItems = (writer: Writer, ids: Ids, at: Instant = writer.now): Promise<Item[]> =>
  writer.update('item', ids, ({ status }) => (status === 'open' ? { status: 'done', completedAt: at } : null));

export const cancelItems = (writer: Writer, ids: Ids): Promise<Item[]> =>
  writer.update('item', ids, ({ status }) =>
    status === 'open' ? { status: 'cancelled', cancelledAt: writer.now } : null,
  );

export const reopenItems = (writer: Writer, ids: Ids): Promise<Item[]> =>
  writer.update('item', ids, ({ status }) =>
    status === 'open' ? null : { status: 'open', completedAt: null, cancelledAt: null },
  );

interface Move {
  to: (item: Item) => Due | null;
  at?: Instant;
  /** Snoozing puts off even an item that had no date. */
  alwaysPostpones?: boolean;
}

/** Changes the due date of open items, and records each move to a later one. */
export async function moveItems(
  writer: Writer,
  ids: Ids,
  { to, at = writer.now, alwaysPostpones }: Move,
): Promise<Item[]> {
  const postponements: Unversioned<'postponement'>[] = [];
  const moved = await writer.update('item', ids, (item) => {
    const dueAt = to(item);
    if (item.status !== 'open' || dueAt === item.dueAt) return null;
    if (!dueAt || !(alwaysPostpones || (item.dueAt && isPostponement(item.dueAt, dueAt)))) return { dueAt };
    const postponeCount = item.postponeCount + 1;
    const id = `${item.id}-${postponeCount}-${at.toString(36)}`;
    postponements.push({ id, itemId: item.id, fromDueAt: item.dueAt, toDueAt: dueAt, at });
    return { dueAt, postponeCount };
  });
  if (postponements.length) await writer.put('postponement', postponements);
  return moved;
}

export const snoozeItems = (writer: Writer, ids: Ids, at: Instant = writer.now): Promise<Item[]> =>
  moveItems(writer, ids, { to: ({ dueAt }) => snoozedDue(dueAt, dayOf(at)), at, alwaysPostpones: true });

export async function deleteItems(writer: Writer, ids: Ids): Promise<void> {
  const postponements = await findPostponements(writer.db, ids);
  await writer.remove('postponement', idsOf(postponements));
  await writer.remove('followUp', idsOf(await findFollowUps(writer.db, ids)));
  await writer.remove('item', ids);
}
