import { dayOf, type Day } from './days';
import { dueDay } from './due';
import { isLate } from './ledger';
import type { Direction, Item } from './records';

export type Outcome = Pick<Item, 'dueAt' | 'completedAt'>;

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
export function onTimeRecord(done: readonly Outcome[]): OnTimeRecord {
  const dated = done.filter(({ dueAt }) => dueAt !== null);
  const onTimePercent = dated.length ? Math.round((100 * dated.filter(wasOnTime).length) / dated.length) : null;
  return { closed: done.length, onTimePercent };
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
