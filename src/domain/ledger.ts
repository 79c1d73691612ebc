import { addDays, type Day, type Instant } from './days';
import { dueDay, hasTime } from './due';
import type { Direction, Item, Urgency } from './records';
import { startOfNextWeek, type WorkingWeek } from './workingTime';

export const SECTIONS = ['late', 'today', 'thisWeek', 'later', 'noDate'] as const;

export type Section = (typeof SECTIONS)[number];
export type Ledger = Record<Section, Item[]>;

const URGENCY_RANK: Record<Urgency, number> = { high: 0, normal: 1, low: 2 };
const AFTER_EVERY_DAY = 'none';

const compare = <T extends string | number>(a: T, b: T): number => (a < b ? -1 : a > b ? 1 : 0);

/** Due day, timed before untimed, time, urgency, age, id. */
export function inLedgerOrder(items: Iterable<Item>): Item[] {
  const keyed = Array.from(items, (item) => ({
    item,
    day: item.dueAt ? dueDay(item.dueAt) : AFTER_EVERY_DAY,
    time: item.dueAt && hasTime(item.dueAt) ? Date.parse(item.dueAt) : Infinity,
  }));
  keyed.sort(
    (a, b) =>
      compare(a.day, b.day) ||
      compare(a.time, b.time) ||
      URGENCY_RANK[a.item.urgency] - URGENCY_RANK[b.item.urgency] ||
      a.item.createdAt - b.item.createdAt ||
      compare(a.item.id, b.item.id),
  );
  return keyed.map(({ item }) => item);
}

/** Groups open items, keeping their order. */
export function groupLedgers(open: readonly Item[], today: Day, week: WorkingWeek): Record<Direction, Ledger> {
  const tomorrow = addDays(today, 1);
  const nextWeek = startOfNextWeek(today, week);
  const sectionOf = (day: Day): Section => {
    if (day <= today) return day === today ? 'today' : 'late';
    return day < nextWeek || day === tomorrow ? 'thisWeek' : 'later';
  };
  const empty = (): Ledger => ({ late: [], today: [], thisWeek: [], later: [], noDate: [] });
  const ledgers = { i_owe: empty(), owed_to_me: empty() };
  for (const item of open) ledgers[item.direction][item.dueAt ? sectionOf(dueDay(item.dueAt)) : 'noDate'].push(item);
  return ledgers;
}

export const isLate = ({ dueAt }: Pick<Item, 'dueAt'>, today: Day): boolean => dueAt !== null && dueDay(dueAt) < today;

export const isPastItsTime = ({ dueAt }: Pick<Item, 'dueAt'>, now: Instant): boolean =>
  dueAt !== null && hasTime(dueAt) && Date.parse(dueAt) < now;
