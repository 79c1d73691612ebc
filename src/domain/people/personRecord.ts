import { dayOf, type Day } from '../time/days';
import { dueDay } from '../time/due';
import { isLate } from '../ledger/sections';
import type { Direction, Item } from '../records/types';

type Outcome = Pick<Item, 'dueAt' | 'completedAt'>;

/** Done items: all, those with a due date, and those done by it. */
export type Tally = Record<'closed' | 'dated' | 'onTime', number>;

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
