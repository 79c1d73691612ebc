import { closedAt } from '@/data/ledger/history';
import { findClosedTurns, findOpenTurns } from '@/data/ledger/series';
import { findStored } from '@/data/records/revisions';
import type { Writer } from '@/data/records/writer';
import { idsOf } from '@/domain/common/collections';
import { wasWorkedOn } from '@/domain/merge/revision';
import type { Item } from '@/domain/records/types';
import { isTurn } from '@/domain/repeats/series';
import { hasEnded, lastOf, spareTurns } from '@/domain/repeats/standing';
import type { TurnItem } from '@/domain/repeats/types';
import { openNextTurns } from './turns';

/** The ids of those that hold nothing of the user's, so that the series can make them again. */
async function untouchedAmong({ db }: Writer, open: readonly TurnItem[]): Promise<Set<string>> {
  const stored = [...(await findStored(db, 'item', idsOf(open))).values()].map(({ revision }) => revision);
  return new Set(idsOf(stored.filter((revision) => !wasWorkedOn(revision))));
}

/** Takes open turns out of their series. One that holds the user's work stays, as a promise on its own. */
async function withdraw(writer: Writer, ids: readonly string[], untouched: ReadonlySet<string>): Promise<void> {
  if (!ids.length) return;
  await writer.as({ yields: true }).remove(
    'item',
    ids.filter((id) => untouched.has(id)),
  );
  await writer.update('item', ids, () => ({ turn: null }));
}

/** The series steps back to its last turn when that is reopened. An older one comes back on its own. */
export async function stepBackTo(writer: Writer, reopened: readonly Item[]): Promise<void> {
  for (const { id, turn } of reopened.filter(isTurn)) {
    const others = (await findOpenTurns(writer.db, [turn.seriesId])).filter((open) => open.id !== id);
    const untouched = await untouchedAmong(writer, others);
    const overtaken = (await findClosedTurns(writer.db, turn.seriesId)).some(
      (each) => each.turn.number > turn.number && !turn.settledDays?.includes(each.turn.day),
    );
    const stepsBack = !overtaken && others.every((open) => untouched.has(open.id) && open.turn.number > turn.number);
    await withdraw(writer, stepsBack ? idsOf(others) : [id], untouched);
  }
}

/** Leaves each of these series with one open turn, or none once it has ended, after changes from elsewhere. */
export async function mendSeries(writer: Writer, seriesIds: readonly string[]): Promise<void> {
  for (const seriesId of seriesIds) {
    const open = await findOpenTurns(writer.db, [seriesId]);
    const closed = await findClosedTurns(writer.db, seriesId);
    const untouched = await untouchedAmong(writer, open);
    const spare = spareTurns(open, closed, untouched);
    await withdraw(writer, idsOf(spare), untouched);
    const last = lastOf(closed);
    if (last && spare.length === open.length && !hasEnded(closed)) await openNextTurns(writer, [last], closedAt(last));
  }
}
