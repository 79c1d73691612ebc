import type { Item } from '../records/types';
import { dayOf, endOfDay, startOfDay, type Day, type Instant } from '../time/days';
import { deadlineOf, hasTime } from '../time/due';
import { isWorkingDay, type WorkingWeek } from '../time/workingTime';
import type { Statement } from '../today/briefing';
import { SOON, startWith, type Start } from '../today/priority';
import type { DayBrief } from './snapshotFormat';

/** A day that changes its mind more often than this has no sentence for the rest of it. */
const MOST_SPANS = 8;
/** The first choice, and those that follow it as each is ticked. */
const STARTS_KEPT = 3;

export type BriefWording = (statement: Statement, now: Instant) => string;

/** `from`, and each later moment of its day at which a timed item comes near or passes. */
function changesAfter(from: Instant, items: readonly Item[]): Instant[] {
  const dues = new Set(items.flatMap(({ dueAt }) => (dueAt && hasTime(dueAt) ? dueAt : [])));
  const moments = new Set([...dues].map(deadlineOf).flatMap((time) => [time - SOON, time + 1]));
  const midnight = endOfDay(dayOf(from));
  return [from, ...[...moments].filter((at) => at > from && at <= midnight).sort((a, b) => a - b)];
}

function startsInTurn(items: readonly Item[], now: Instant, most: number): Start[] {
  const start = most ? startWith(items, now) : null;
  if (!start) return [];
  const others = items.filter((item) => item !== start.item);
  return [start, ...startsInTurn(others, now, most - 1)];
}

/** The brief's first sentence through one day, from `now` on. `items` are open on that day, in ledger order. */
export function briefOn(
  day: Day,
  items: readonly Item[],
  { now, week }: { now: Instant; week: WorkingWeek },
  word: BriefWording,
): DayBrief {
  const from = Math.max(now, startOfDay(day));
  const changes = changesAfter(from, items).slice(0, MOST_SPANS + 1);
  const spans = changes.map((at, index) => ({
    from: index ? at : startOfDay(day),
    starts: startsInTurn(items, at, index < MOST_SPANS ? STARTS_KEPT : 0).map((start) => ({
      itemId: start.item.id,
      text: word({ kind: 'start', gap: null, ...start }, at),
    })),
  }));
  return {
    spans,
    clear: word({ kind: 'clear', how: isWorkingDay(day, week) ? 'empty' : 'dayOff' }, from),
    finished: word({ kind: 'clear', how: 'finished' }, from),
  };
}
