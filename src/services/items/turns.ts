import { findClosedTurns, findOpenTurns } from '@/data/ledger/series';
import { findSettings } from '@/data/ledger/settings';
import { findRecords } from '@/data/records/storage';
import type { Writer } from '@/data/records/writer';
import { idsOf } from '@/domain/common/collections';
import type { Item } from '@/domain/records/types';
import { isTurn, itemForTurn, nextTurn } from '@/domain/repeats/series';
import type { TurnItem } from '@/domain/repeats/types';
import { dayOf, type Instant } from '@/domain/time/days';

// Steps inside a transaction, which keep a series at one open turn.

const seriesIdsOf = (items: readonly Item[]): string[] => [
  ...new Set(items.filter(isTurn).map(({ turn }) => turn.seriesId)),
];

async function openTurnsAfter(writer: Writer, closed: readonly TurnItem[], at: Instant): Promise<void> {
  if (!closed.length) return;
  const week = await findSettings(writer.db);
  const next = closed.flatMap((item) => {
    const turn = nextTurn(item.turn, dayOf(at), week);
    return turn ? { made: { ...itemForTurn(item, turn), createdAt: at }, from: item.id } : [];
  });
  const turns = next.map(({ made }) => made);
  const taken = new Set(idsOf(await findRecords(writer.db, 'item', idsOf(turns))));
  for (const { made, from } of next) await writer.derive('item', made, from);
  await openTurnsAfter(
    writer,
    turns.filter(({ id }) => taken.has(id)),
    at,
  );
}

/** Opens the turn after each of these, which closed at `at`, unless its series has one open. */
export async function openNextTurns(writer: Writer, closed: readonly Item[], at: Instant): Promise<void> {
  const seriesIds = seriesIdsOf(closed);
  if (!seriesIds.length) return;
  const running = new Set(seriesIdsOf(await findOpenTurns(writer.db, seriesIds)));
  const lastOfEach = new Map(closed.filter(isTurn).map((item) => [item.turn.seriesId, item]));
  await openTurnsAfter(
    writer,
    [...lastOfEach.values()].filter(({ turn }) => !running.has(turn.seriesId)),
    at,
  );
}

/** Where the user left a series without an open turn, its history says so, or syncing would open one. */
export async function markEnded(writer: Writer, left: readonly Item[]): Promise<void> {
  for (const seriesId of seriesIdsOf(left)) {
    if ((await findOpenTurns(writer.db, [seriesId])).length) continue;
    const latest = (await findClosedTurns(writer.db, seriesId)).slice(0, 1);
    await writer.update('item', idsOf(latest), ({ turn, completedAt, cancelledAt }) => {
      const endedAt = Math.max(writer.now, (completedAt ?? cancelledAt ?? 0) + 1);
      return turn && { turn: { ...turn, endedAt } };
    });
  }
}
