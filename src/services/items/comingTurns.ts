import type { Db } from '@/data/database/open';
import { findOpenTurns } from '@/data/ledger/series';
import { findSettings } from '@/data/ledger/settings';
import { findRecords } from '@/data/records/storage';
import type { Writer } from '@/data/records/writer';
import type { Item } from '@/domain/records/types';
import { comingTurns, passesOverDays } from '@/domain/repeats/series';
import { readTurnId } from '@/domain/repeats/turnIds';
import type { TurnItem } from '@/domain/repeats/types';
import type { Instant } from '@/domain/time/days';

// Alerts and widgets name turns that are not stored yet, as a series goes on while the app is shut.

/** The turn that an id names, if it is still to come, and the one that is open before it. */
export async function findComingTurn(db: Db, id: string): Promise<{ open: TurnItem; coming: TurnItem } | null> {
  const named = readTurnId(id);
  if (!named || (await findRecords(db, 'item', [id])).length) return null;
  const [open] = await findOpenTurns(db, [named.seriesId]);
  const coming = open && comingTurns(open, named.day, named.day, await findSettings(db)).at(-1);
  return open && coming?.id === id ? { open, coming } : null;
}

/** A series that passes over days skips to the turn. Any other keeps its open turn, and leaves this day out later. */
async function storeComingTurn(writer: Writer, id: string, at: Instant): Promise<void> {
  const found = await findComingTurn(writer.db, id);
  if (!found) return;
  const { open, coming } = found;
  const skipped = { status: 'cancelled', cancelledAt: at } as const;
  const settled = { turn: { ...open.turn, settledDays: [...(open.turn.settledDays ?? []), coming.turn.day] } };
  await writer.update('item', [open.id], () => (passesOverDays(open.turn.repeat) ? skipped : settled));
  await writer.derive('item', { ...coming, createdAt: at }, open.id);
}

/** Makes a change to the stored items, and then to each coming turn among the ids, the earliest first. */
export async function withComingTurns(
  writer: Writer,
  ids: readonly string[],
  at: Instant,
  change: (ids: readonly string[]) => Promise<Item[]>,
): Promise<Item[]> {
  const changed = await change(ids);
  const done = new Set(changed.map(({ id }) => id));
  for (const id of ids.filter((each) => !done.has(each) && readTurnId(each)).sort()) {
    await storeComingTurn(writer, id, at);
    const [item] = await change([id]);
    if (!item) continue;
    changed.push(item);
    // Put off ahead of its turn, it stands alone beside the series.
    if (item.status === 'open' && item.turn && (await findOpenTurns(writer.db, [item.turn.seriesId])).length > 1)
      await writer.update('item', [id], () => ({ turn: null }));
  }
  return changed;
}
