import { appLink, itemPath } from '../web/appLinks';
import { idsOf, remembering } from '../common/collections';
import { daysFrom, type ClockTime, type Day } from '../time/days';
import { dueDay, type Due } from '../time/due';
import type { Item } from '../records/types';
import { pagesFrom, SNAPSHOT_DAYS } from './pages';
import {
  SNAPSHOT_VERSION,
  type AlertContent,
  type Page,
  type Scope,
  type Snapshot,
  type SnapshotAlert,
  type SnapshotDay,
  type SnapshotItem,
  type SnapshotRow,
  type SnoozeChoice,
} from './snapshotFormat';
import { snoozeMoves, type SnoozeMove } from './snoozeMoves';

export const UNDO_MILLISECONDS = 5000;

export interface SnapshotWording {
  fixed: Pick<Snapshot, 'language' | 'rightToLeft' | 'digits' | 'labels' | 'voice'>;
  item(item: Item): Pick<SnapshotItem, 'title' | 'party' | 'spoken'>;
  due(due: Due | null, day: Day): string;
}

export interface SnapshotNotifications {
  /** Each with every item that it lists. */
  pending: readonly SnapshotAlert[];
  /** Words the alert that rings on the day to which an item was snoozed. */
  afterSnooze(item: Item): (move: SnoozeMove) => AlertContent;
  workStart: ClockTime;
}

export interface SnapshotSource {
  today: Day;
  /** In ledger order. */
  open: readonly Item[];
  done: readonly Item[];
  /** Left out where this device does not ring, or only widgets will read the snapshot. */
  notifications?: SnapshotNotifications;
  appliedActionIds?: string[];
  /** Fewer, for a reader that is drawn anew each day. */
  dayCount?: number;
}

function buildDays(
  { open, done, today, dayCount = SNAPSHOT_DAYS }: SnapshotSource,
  wording: SnapshotWording,
): SnapshotDay[] {
  const pageOf = pagesFrom(open, done, today);
  return daysFrom(today, dayCount).map((date) => {
    const dueText = remembering((due: Due | null) => wording.due(due, date));
    const rowOf = ({ id, dueAt }: Item): SnapshotRow => ({ id, due: dueText(dueAt) });
    const worded = (scope: Scope): Page => {
      const page = pageOf(scope, date);
      return { ...page, late: page.late.map(rowOf), today: page.today.map(rowOf), later: page.later.map(rowOf) };
    };
    return { date, scopes: { both: worded('both'), i_owe: worded('i_owe'), owed_to_me: worded('owed_to_me') } };
  });
}

function buildSnoozes(
  items: readonly Item[],
  days: readonly SnapshotDay[],
  { afterSnooze, workStart }: SnapshotNotifications,
): Snapshot['snoozes'] {
  const movesOf = snoozeMoves(
    days.map(({ date }) => date),
    workStart,
  );
  const choicesOf = (item: Item, due: Due): SnoozeChoice[] => {
    const contentOf = afterSnooze(item);
    return movesOf(due).map(([lastTapDay, move]) => ({
      lastTapDay,
      dueDay: move.dueDay,
      fireAt: move.fireAt,
      content: contentOf(move),
    }));
  };
  return Object.fromEntries(
    items.flatMap((item) => (item.dueAt ? [[item.id, { choices: choicesOf(item, item.dueAt) }]] : [])),
  );
}

const idsIn = ({ late, today, later }: Page): string[] => idsOf([...late, ...today, ...later]);

/** Its size depends on the rows kept and the notifications pending, never on how many items there are. */
export function buildSnapshot(source: SnapshotSource, wording: SnapshotWording): Snapshot {
  const { open, notifications, appliedActionIds = [] } = source;
  const days = buildDays(source, wording);
  const pending = notifications?.pending ?? [];

  // An alert that has already rung is no longer pending, but still offers Snooze. Its item is among today's rows.
  const snoozable = new Set([
    ...pending.flatMap(({ itemIds }) => (itemIds.length === 1 ? itemIds : [])),
    ...days.slice(0, 1).flatMap(({ scopes }) => idsIn(scopes.both)),
  ]);
  const known = new Set([...snoozable, ...days.flatMap(({ scopes }) => Object.values(scopes).flatMap(idsIn))]);
  const items = open.filter(({ id }) => known.has(id));

  return {
    version: SNAPSHOT_VERSION,
    ...wording.fixed,
    undoMilliseconds: UNDO_MILLISECONDS,
    links: { today: appLink('today'), capture: appLink('capture') },
    days,
    items: Object.fromEntries(
      items.map((item) => [
        item.id,
        {
          ...wording.item(item),
          direction: item.direction,
          dueDay: item.dueAt && dueDay(item.dueAt),
          link: appLink(itemPath(item.id)),
        },
      ]),
    ),
    // Native code can never empty an alert that lists an item unknown to it, so that alert need not be here.
    alerts: pending.filter(({ itemIds }) => itemIds.every((id) => known.has(id))),
    snoozes: notifications
      ? buildSnoozes(
          items.filter(({ id }) => snoozable.has(id)),
          days,
          notifications,
        )
      : {},
    appliedActionIds,
  };
}
