import { countLeading } from '../common/collections';
import { addDays, type Day, type Instant } from '../time/days';
import { dueDay, hasTime } from '../time/due';
import { dueBefore, dueBetween, dueBy } from '../time/dueRanges';
import type { Direction, Item, Urgency } from '../records/types';
import { lastDayOfThisWeek, type WorkingWeek } from '../time/workingTime';

export const SECTIONS = ['late', 'today', 'thisWeek', 'later', 'noDate'] as const;

type Section = (typeof SECTIONS)[number];
export type Ledger = Record<Section, Item[]>;

const URGENCY_RANK: Record<Urgency, number> = { high: 0, normal: 1, low: 2 };
const AFTER_EVERY_DAY = 'none';

const compare = <T extends string | number>(a: T, b: T): number => (a < b ? -1 : a > b ? 1 : 0);

interface Placed {
  item: Item;
  day: Day;
  time: Instant;
}

const placed = (item: Item): Placed => ({
  item,
  day: item.dueAt ? dueDay(item.dueAt) : AFTER_EVERY_DAY,
  time: item.dueAt && hasTime(item.dueAt) ? Date.parse(item.dueAt) : Infinity,
});

/** Due day, timed before untimed, time, urgency, age, id. */
const comparePlaces = (a: Placed, b: Placed): number =>
  compare(a.day, b.day) ||
  compare(a.time, b.time) ||
  URGENCY_RANK[a.item.urgency] - URGENCY_RANK[b.item.urgency] ||
  a.item.createdAt - b.item.createdAt ||
  compare(a.item.id, b.item.id);

export const inLedgerOrder = (items: Iterable<Item>): Item[] =>
  Array.from(items, placed)
    .sort(comparePlaces)
    .map(({ item }) => item);

/** Adds items to a list that is in ledger order, reading the dates of only a few of those already there. */
export function mergedInLedgerOrder(ordered: readonly Item[], added: readonly Item[]): Item[] {
  const stretches: Item[][] = [];
  let start = 0;
  for (const place of added.map(placed).sort(comparePlaces)) {
    const end = countLeading(ordered, (item) => comparePlaces(placed(item), place) < 0);
    stretches.push(ordered.slice(start, end), [place.item]);
    start = end;
  }
  return [...stretches, ordered.slice(start)].flat();
}

/** `open` is in ledger order, and so is each section. */
export function groupLedgers(open: readonly Item[], today: Day, week: WorkingWeek): Record<Direction, Ledger> {
  const lastDay = lastDayOfThisWeek(today, week);
  const dated = countLeading(open, ({ dueAt }) => dueAt !== null);
  const both: Ledger = {
    late: dueBefore(open, today),
    today: dueBetween(open, today, today),
    thisWeek: dueBetween(open, addDays(today, 1), lastDay),
    later: open.slice(dueBy(open, lastDay).length, dated),
    noDate: open.slice(dated),
  };
  const ledgerOf = (side: Direction): Ledger =>
    Object.fromEntries(
      SECTIONS.map((section) => [section, both[section].filter(({ direction }) => direction === side)]),
    ) as Ledger;
  return { i_owe: ledgerOf('i_owe'), owed_to_me: ledgerOf('owed_to_me') };
}

export const isLate = ({ dueAt }: Pick<Item, 'dueAt'>, today: Day): boolean => dueAt !== null && dueDay(dueAt) < today;

export const isPastItsTime = ({ dueAt }: Pick<Item, 'dueAt'>, now: Instant): boolean =>
  dueAt !== null && hasTime(dueAt) && Date.parse(dueAt) < now;
