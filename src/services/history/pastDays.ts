import type { Db } from '@/data/database/open';
import {
  countDoneIn,
  findChangesSince,
  findClosedSince,
  findDueAround,
  findPastStatesSince,
} from '@/data/ledger/pastDays';
import { findRecords } from '@/data/records/storage';
import { byId, groupBy } from '@/domain/common/collections';
import { dayRecordOf, type DayRecord } from '@/domain/history/dayRecord';
import { doneInWeek, lastDayOfWeek, reviewOf, type WeekReview } from '@/domain/history/review';
import { standingAt, standingOf, type Change, type Trail } from '@/domain/history/trail';
import { inLedgerOrder } from '@/domain/ledger/sections';
import type { Item } from '@/domain/records/types';
import { addDays, daysFrom, endOfDay, type Day } from '@/domain/time/days';
import type { Core, CoreState } from '../core/types';

/** The trails of `items` and of all that `changes` name, in ledger order, the deleted last. */
async function trailsOf(db: Db, items: readonly Item[], changes: readonly Change[]): Promise<Trail[]> {
  const changesOf = groupBy(changes, ({ itemId }) => itemId);
  const given = byId(items);
  const otherIds = [...changesOf.keys()].filter((id) => !given.has(id));
  const others = byId(otherIds.length ? await findRecords(db, 'item', otherIds) : []);
  const trail = (id: string, item: Item | null): Trail => ({ id, item, changes: changesOf.get(id) ?? [] });
  return [
    ...inLedgerOrder([...given.values(), ...others.values()]).map((item) => trail(item.id, item)),
    ...otherIds.filter((id) => !others.has(id)).map((id) => trail(id, null)),
  ];
}

export const readChangesSince = (core: Core, day: Day): Promise<Change[]> =>
  core.read((db) => findChangesSince(db, day));

export async function findDays(db: Db, first: Day, count: number): Promise<DayRecord[]> {
  const due = await findDueAround(db, first, addDays(first, count - 1));
  const trails = await trailsOf(db, due, await findChangesSince(db, first));
  return daysFrom(first, count).map((day) => dayRecordOf(trails, day));
}

export const readDays = (core: Core, first: Day, count: number): Promise<DayRecord[]> =>
  core.read((db) => findDays(db, first, count));

/** How many items stood done at the end of each of the weeks that start on `firstDays`, which are in order. */
export const readClosedCounts = (core: Core, firstDays: readonly Day[]): Promise<number[]> =>
  core.read(async (db) => {
    const states = firstDays[0] ? await findPastStatesSince(db, firstDays[0]) : [];
    const rewritten = await trailsOf(
      db,
      [],
      states.sort((a, b) => a.at - b.at),
    );
    const stored = await countDoneIn(
      db,
      firstDays.map((first) => [first, lastDayOfWeek(first)]),
    );
    return firstDays.map((first, week) => {
      const [last, isDone] = [lastDayOfWeek(first), doneInWeek(first)];
      const end = endOfDay(last);
      const then = rewritten.filter((trail) => isDone(standingAt(trail, end)));
      const now = rewritten.filter(({ item }) => item && isDone(standingOf(item)));
      return (stored[week] ?? 0) - now.length + then.length;
    });
  });

export async function findWeekReview(
  db: Db,
  { open, today }: Pick<CoreState, 'open' | 'today'>,
  firstDay: Day,
): Promise<WeekReview> {
  const items = [...open, ...(await findClosedSince(db, firstDay))];
  return reviewOf(await trailsOf(db, items, await findChangesSince(db, firstDay)), firstDay, today);
}

export const readWeekReview = (core: Core, firstDay: Day): Promise<WeekReview> =>
  core.read((db) => findWeekReview(db, core.state.getState(), firstDay));
