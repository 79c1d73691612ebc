import { appLink, itemPath } from '../web/appLinks';
import { idsOf } from '../common/collections';
import { addDays, dayOf, daysFrom, type Day, type Instant } from '../time/days';
import { dueDay } from '../time/due';
import type { WorkingWeek } from '../time/workingTime';
import type { Item } from '../records/types';
import { isUrgent } from '../today/priority';
import { briefOn, type BriefWording } from './briefs';
import { listingOf, seriesIn } from './listing';
import { pagesFrom, SNAPSHOT_DAYS } from './pages';
import {
  perScope,
  SNAPSHOT_VERSION,
  type AlertContent,
  type Snapshot,
  type SnapshotAlert,
  type SnapshotItem,
  type SnoozeChoice,
} from './snapshotFormat';
import { snoozeMoves, type SnoozeMove } from './snoozeMoves';

export const UNDO_MILLISECONDS = 5000;

export interface SnapshotWording {
  fixed: Pick<Snapshot, 'language' | 'rightToLeft' | 'digits' | 'labels' | 'voice'>;
  item(item: Item): Pick<SnapshotItem, 'title' | 'party' | 'spoken' | 'time' | 'turn'>;
  due(due: Day, today: Day): string;
  brief: BriefWording;
}

export interface SnapshotNotifications {
  /** Each with every item that it lists. */
  pending: readonly SnapshotAlert[];
  /** Words the alert that rings on the day to which an item was snoozed. */
  afterSnooze(item: Item): (move: SnoozeMove) => AlertContent;
}

export interface SnapshotSource {
  now: Instant;
  week: WorkingWeek;
  /** In ledger order. */
  open: readonly Item[];
  done: readonly Item[];
  /** Left out where this device does not ring, or only widgets will read the snapshot. */
  notifications?: SnapshotNotifications;
  appliedActionIds?: string[];
  /** Fewer, for a reader that is drawn anew each day. */
  dayCount?: number;
}

function buildSnoozes(
  items: readonly Item[],
  dates: readonly Day[],
  week: WorkingWeek,
  { afterSnooze }: SnapshotNotifications,
): Snapshot['snoozes'] {
  const movesOf = snoozeMoves(dates, week);
  const choicesOf = (item: Item): SnoozeChoice[] => {
    const contentOf = afterSnooze(item);
    return movesOf(item.dueAt).map(([lastTapDay, move]) => ({
      lastTapDay,
      dueDay: move.dueDay,
      fireAt: move.fireAt,
      content: contentOf(move),
    }));
  };
  return Object.fromEntries(items.map((item) => [item.id, { choices: choicesOf(item) }]));
}

const entryFor = (item: Item, wording: SnapshotWording): SnapshotItem => ({
  ...wording.item(item),
  direction: item.direction,
  dueDay: item.dueAt && dueDay(item.dueAt),
  urgent: isUrgent(item),
  link: appLink(itemPath(item.id)),
});

/** Its size depends on the rows kept and the notifications pending, never on how many items there are. */
export function buildSnapshot(source: SnapshotSource, wording: SnapshotWording): Snapshot {
  const { now, week, open, notifications, appliedActionIds = [], dayCount = SNAPSHOT_DAYS } = source;
  const today = dayOf(now);
  const [dates, lastDay] = [daysFrom(today, dayCount), addDays(today, dayCount - 1)];
  const allSeries = seriesIn(open, today, lastDay, week);
  const coming = allSeries.flatMap((turns) => turns.slice(1));
  const pagesOn = pagesFrom(source, coming, today);
  const days = dates.map((date) => {
    const pages = pagesOn(date);
    return { date, pages, brief: briefOn(date, pages.both.due(), source, wording.brief) };
  });
  const pending = notifications?.pending ?? [];

  // An alert that has already rung is no longer pending, but still offers Snooze. Its item is among today's rows.
  const snoozable = new Set([
    ...pending.flatMap(({ itemIds }) => (itemIds.length === 1 ? itemIds : [])),
    ...idsOf(days[0]?.pages.both.kept ?? []),
  ]);
  const wanted = new Set(snoozable);
  for (const { pages, brief } of days) {
    for (const { kept } of Object.values(pages)) for (const { id } of kept) wanted.add(id);
    for (const { starts } of brief.spans) for (const { itemId } of starts) wanted.add(itemId);
  }
  const { items: listed, order, series } = listingOf(wanted, open, allSeries, lastDay);
  const items = Object.fromEntries(listed.map((item) => [item.id, entryFor(item, wording)]));
  const canSnooze = listed.filter(({ id }) => snoozable.has(id));
  const snoozes = notifications ? buildSnoozes(canSnooze, dates, week, notifications) : {};

  const moves = Object.values(snoozes).flatMap(({ choices }) => choices);
  const dueDays = [...new Set([...Object.values(items), ...moves].flatMap((each) => each.dueDay ?? []))];
  return {
    version: SNAPSHOT_VERSION,
    ...wording.fixed,
    undoMilliseconds: UNDO_MILLISECONDS,
    links: { today: appLink('today'), capture: appLink('capture') },
    days: days.map(({ date, pages, brief }) => ({
      date,
      scopes: perScope((scope) => pages[scope].figures),
      dueTexts: Object.fromEntries(dueDays.map((due) => [due, wording.due(due, date)])),
      brief,
    })),
    items,
    order,
    series,
    // Native code can never empty an alert that lists an item unknown to it, so that alert need not be here.
    alerts: pending.filter(({ itemIds }) => itemIds.every((id) => id in items)),
    snoozes,
    appliedActionIds,
  };
}
