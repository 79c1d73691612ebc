import { findRecords } from '@/data/records/storage';
import type { Writer } from '@/data/records/writer';
import { dayOf, type Instant } from '@/domain/time/days';
import type { Due } from '@/domain/time/due';
import { isPostponement, snoozedDue } from '@/domain/ledger/moving';
import type { Unversioned } from '@/domain/records/kinds';
import type { Item } from '@/domain/records/types';
import type { Scope } from '@/domain/repeats/types';
import { withComingTurns } from './comingTurns';
import { stepBackTo } from './seriesMending';
import { markEnded, openNextTurns } from './turns';

// Steps inside a transaction. Each skips the items that it does not apply to, and returns those that it changed.

type Ids = readonly string[];

/** Closes open items. A turn's series goes on with its next. */
const closeItems = (writer: Writer, ids: Ids, at: Instant, closing: Partial<Item>): Promise<Item[]> =>
  withComingTurns(writer, ids, at, async (some) => {
    const closed = await writer.update('item', some, ({ status }) => (status === 'open' ? closing : null));
    await openNextTurns(writer, closed, at);
    return closed;
  });

export const finishItems = (writer: Writer, ids: Ids, at: Instant = writer.now): Promise<Item[]> =>
  closeItems(writer, ids, at, { status: 'done', completedAt: at });

/** Cancels a turn, and not its series. */
export const skipItems = (writer: Writer, ids: Ids): Promise<Item[]> =>
  closeItems(writer, ids, writer.now, { status: 'cancelled', cancelledAt: writer.now });

/** A turn's series ends with it. */
export const cancelItems = (writer: Writer, ids: Ids): Promise<Item[]> =>
  writer.update('item', ids, ({ status, turn }) =>
    status === 'open'
      ? { status: 'cancelled', cancelledAt: writer.now, turn: turn && { ...turn, endedAt: writer.now } }
      : null,
  );

export async function reopenItems(writer: Writer, ids: Ids): Promise<Item[]> {
  const reopened = await writer.update('item', ids, ({ status, turn }) =>
    status === 'open'
      ? null
      : { status: 'open', completedAt: null, cancelledAt: null, turn: turn && { ...turn, endedAt: undefined } },
  );
  await stepBackTo(writer, reopened);
  return reopened;
}

interface Move {
  to: (item: Item) => Due | null;
  at?: Instant;
  /** Snooze and Postpone put off even an item that had no date. */
  alwaysPostpones?: boolean;
}

async function moveStoredItems(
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

/** Changes the due date of open items, and records each move to a later one. */
export const moveItems = (writer: Writer, ids: Ids, move: Move): Promise<Item[]> =>
  withComingTurns(writer, ids, move.at ?? writer.now, (some) => moveStoredItems(writer, some, move));

export const snoozeItems = (writer: Writer, ids: Ids, at: Instant = writer.now): Promise<Item[]> =>
  moveItems(writer.as({ snooze: true }), ids, {
    to: ({ dueAt }) => snoozedDue(dueAt, dayOf(at)),
    at,
    alwaysPostpones: true,
  });

/** A series goes on without its open turn, unless `scope` takes the rest too. */
export async function deleteItems(writer: Writer, ids: Ids, scope: Scope = 'one'): Promise<void> {
  const deleted = await findRecords(writer.db, 'item', ids);
  await writer.remove('item', ids);
  if (scope === 'one')
    await openNextTurns(
      writer,
      deleted.filter(({ status }) => status === 'open'),
      writer.now,
    );
  await markEnded(writer, deleted);
}
