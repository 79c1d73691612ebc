import { groupBy } from '../common/collections';
import { SHORTEST_GAP, type Interval } from '../nudges/gaps';
import type { Direction, FollowUp, Item } from '../records/types';
import { addDays, dayOf, endOfDay, startOfDay, type Day, type Instant } from '../time/days';
import { deadlineOf, dueDay } from '../time/due';
import { dueBefore, dueBetween, dueBy } from '../time/dueRanges';
import { isWorkingDay, nextWorkingDay, type WorkingWeek } from '../time/workingTime';
import { startWith, urgentFirst, type Start } from './priority';

const MOST_STATEMENTS = 3;
const HEAVY_DAY = 4;

/** How a day with nothing left came to be so. */
export type Ending = 'finished' | 'putOff';

/** Each is one sentence of the brief. `items` are the promises that it speaks of, in ledger order. */
export type Statement =
  | ({ kind: 'start'; gap: Interval | null; chasedToday?: boolean } & Start)
  | { kind: 'clear'; how: Ending | 'dayOff' | 'empty' }
  | { kind: 'away'; items: Item[] }
  | { kind: 'together'; personId: string; direction: Direction; items: Item[] }
  | { kind: 'daysOff' | 'heavyTomorrow'; items: Item[] }
  | { kind: 'gap'; item: Item; gap: Interval }
  | { kind: 'load'; toDeliver: number; toCollect: number; late: number }
  | { kind: 'next'; day: Day; items: Item[] };

export interface BriefingFacts {
  /** In ledger order. */
  open: readonly Item[];
  week: WorkingWeek;
  /** The moment at which it is read. */
  now: Instant;
  /** Free working time, in order, if the calendar is allowed. It may span other days too. */
  free?: readonly Interval[];
  /** Each item's latest. What was chased today is not to be chased again. */
  followUps?: ReadonlyMap<string, FollowUp>;
  /** The first day of an absence that ends today. Time off that has just ended counts without it. */
  awaySince?: Day | null;
  ending?: Ending | null;
}

export type Briefing = [lead: Statement, ...rest: Statement[]];

function gapsLeft(free: readonly Interval[], now: Instant, day: Day): Interval[] {
  const midnight = endOfDay(day);
  return free
    .filter(({ start }) => start < midnight)
    .map(({ start, end }) => ({ start: Math.max(start, now), end }))
    .filter(({ start, end }) => end - start >= SHORTEST_GAP);
}

/** Only the user's own work takes time. What is already overdue can be done at any hour. */
function fitsIn({ start }: Interval, { direction, dueAt }: Item, now: Instant): boolean {
  if (direction !== 'i_owe' || !dueAt) return false;
  const deadline = deadlineOf(dueAt);
  return deadline < now || deadline >= start + SHORTEST_GAP;
}

function gapForOtherWork(gap: Interval | undefined, work: readonly Item[], now: Instant): Statement | undefined {
  const item = gap && urgentFirst(work).find((each) => fitsIn(gap, each, now));
  return item && { kind: 'gap', item, gap };
}

function whileAway({ open, week, awaySince }: BriefingFacts, day: Day): Statement | undefined {
  const ended = week.timeOff.filter(({ to, hours }) => !hours && to < day && nextWorkingDay(to, week) === day);
  const [since] = [...ended.map(({ from }) => from), ...(awaySince ? [awaySince] : [])].sort();
  return since ? { kind: 'away', items: dueBetween(open, since, addDays(day, -1)) } : undefined;
}

/** The most promises that one message, or one visit, would settle. Chasing comes before delivering. */
function together(due: readonly Item[], chasedToday: (item: Item) => boolean): Statement | undefined {
  for (const direction of ['owed_to_me', 'i_owe'] as const) {
    const ledger = due.filter((item) => item.direction === direction);
    let most: { personId: string; items: Item[] } | undefined;
    for (const [personId, items] of groupBy(ledger, (item) => item.personId)) {
      const severalWait = items.filter((item) => !chasedToday(item)).length > 1;
      if (personId && severalWait && items.length > (most?.items.length ?? 0)) most = { personId, items };
    }
    if (most) return { kind: 'together', direction, ...most };
  }
  return undefined;
}

function warning({ open, week }: BriefingFacts, day: Day): Statement | undefined {
  const tomorrow = addDays(day, 1);
  const onDaysOff = dueBetween(open, tomorrow, addDays(nextWorkingDay(day, week), -1));
  if (onDaysOff.length) return { kind: 'daysOff', items: onDaysOff };
  const items = dueBetween(open, tomorrow, tomorrow);
  return items.length >= HEAVY_DAY ? { kind: 'heavyTomorrow', items } : undefined;
}

function nextUp(open: readonly Item[], day: Day): Statement | undefined {
  const dueAt = open[dueBy(open, day).length]?.dueAt;
  if (!dueAt) return undefined;
  const next = dueDay(dueAt);
  return { kind: 'next', day: next, items: dueBetween(open, next, next) };
}

/** Up to three statements, the first about where to start. It reads the dates of only a few items. */
export function briefingFor(facts: BriefingFacts): Briefing {
  const { open, week, now, free = [], followUps, ending } = facts;
  const day = dayOf(now);
  const late = dueBefore(open, day);
  const today = dueBetween(open, day, day);
  const midnight = startOfDay(day);
  const chasedToday = ({ id }: Item): boolean => (followUps?.get(id)?.at ?? 0) >= midnight;
  const start = startWith(open, now);
  const gaps = gapsLeft(free, now, day);
  const gap = start && gaps[0] && fitsIn(gaps[0], start.item, now) ? gaps[0] : null;
  const otherWork = [...today, ...late].filter((item) => item !== start?.item);
  const toDeliver = today.filter(({ direction }) => direction === 'i_owe').length;
  const ahead = warning(facts, day);
  const rest: (Statement | undefined)[] = [
    whileAway(facts, day),
    together([...late, ...today], chasedToday),
    ahead,
    gapForOtherWork(gaps[gap ? 1 : 0], otherWork, now),
    otherWork.length
      ? { kind: 'load', toDeliver, toCollect: today.length - toDeliver, late: late.length }
      : ahead || start?.reason === 'soon'
        ? undefined
        : nextUp(open, day),
  ];
  return [
    start
      ? { kind: 'start', gap, chasedToday: chasedToday(start.item), ...start }
      : { kind: 'clear', how: ending ?? (isWorkingDay(day, week) ? 'empty' : 'dayOff') },
    ...rest.filter((statement) => statement !== undefined).slice(0, MOST_STATEMENTS - 1),
  ];
}
