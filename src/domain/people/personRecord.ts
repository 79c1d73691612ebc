import { dayOf, type Day } from '../time/days';
import { dueDay } from '../time/due';
import { isLate } from '../ledger/sections';
import type { Direction, Item } from '../records/types';

type Outcome = Pick<Item, 'dueAt' | 'completedAt'>;

/** Done items: all, those with a due date, and those done by it. */
export type Tally = Record<'closed' | 'dated' | 'onTime', number>;

/** The same, with those that ever had a date, and those done by the first date that they had. */
export type RecordTally = Tally & Record<'everDated' | 'keptFirst', number>;

export type LedgerTallies = Record<Direction, RecordTally>;

export interface OnTimeRecord {
  closed: number;
  /** Null when nothing that had a due date is done. */
  onTimePercent: number | null;
}

export type Balance = Record<Direction | 'late', number>;

export const NO_BALANCE: Balance = { i_owe: 0, owed_to_me: 0, late: 0 };

/** Done by the end of its due day. */
export const wasOnTime = ({ dueAt, completedAt }: Outcome): boolean =>
  dueAt !== null && completedAt !== null && dayOf(completedAt) <= dueDay(dueAt);

/** Takes done items only: cancelled ones count nowhere. */
export function tallyOf(done: readonly Outcome[]): Tally {
  const dated = done.filter(({ dueAt }) => dueAt !== null);
  return { closed: done.length, dated: dated.length, onTime: dated.filter(wasOnTime).length };
}

const added = (a: RecordTally, b: RecordTally): RecordTally => ({
  closed: a.closed + b.closed,
  dated: a.dated + b.dated,
  onTime: a.onTime + b.onTime,
  everDated: a.everDated + b.everDated,
  keptFirst: a.keptFirst + b.keptFirst,
});

export const addedTallies = (a: LedgerTallies, b: LedgerTallies): LedgerTallies => ({
  i_owe: added(a.i_owe, b.i_owe),
  owed_to_me: added(a.owed_to_me, b.owed_to_me),
});

/** The record that some tallies make together. */
export function onTimeRecord(...tallies: Tally[]): OnTimeRecord {
  const total = (key: keyof Tally): number => tallies.reduce((sum, tally) => sum + tally[key], 0);
  const dated = total('dated');
  return { closed: total('closed'), onTimePercent: dated ? Math.round((100 * total('onTime')) / dated) : null };
}

export function balancesByPerson(open: readonly Item[], today: Day): Map<string, Balance> {
  const balances = new Map<string, Balance>();
  for (const item of open) {
    if (item.personId === null) continue;
    const balance = balances.get(item.personId) ?? { ...NO_BALANCE };
    balance[item.direction] += 1;
    if (isLate(item, today)) balance.late += 1;
    balances.set(item.personId, balance);
  }
  return balances;
}
