import { findClosedTurns, findOpenTurns } from '@/data/ledger/series';
import type { Writer } from '@/data/records/writer';
import type { Item } from '@/domain/records/types';
import { reopenItems } from './changes';

/** Takes back a tick. One on a turn that was still to come also skipped the open turn, or settled a day in it. */
export async function undoTick(writer: Writer, { id, turn, createdAt, completedAt }: Item): Promise<Item[]> {
  if (!turn || createdAt !== completedAt) return reopenItems(writer, [id]);
  const skipped = (await findClosedTurns(writer.db, turn.seriesId)).find(
    ({ cancelledAt }) => cancelledAt === createdAt,
  );
  const [open] = await findOpenTurns(writer.db, [turn.seriesId]);
  const before = skipped ?? (open?.turn.settledDays?.includes(turn.day) ? open : undefined);
  if (!before) return reopenItems(writer, [id]);

  await writer.remove('item', [id]);
  if (skipped) return reopenItems(writer, [skipped.id]);
  const settledDays = before.turn.settledDays?.filter((day) => day !== turn.day);
  return writer.update('item', [before.id], () => ({ turn: { ...before.turn, settledDays } }));
}
