import { daysFrom, type ClockTime, type Day, type Instant } from '../days';
import { dueDay, type Due } from '../due';
import type { Item } from '../records';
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
} from './snapshotFormat';
import { snoozeChoices } from './snoozeChoices';

export const UNDO_MILLISECONDS = 5000;

const LINK = 'promises://';

export interface SnapshotWording {
  fixed: Pick<Snapshot, 'language' | 'rightToLeft' | 'digits' | 'labels' | 'voice'>;
  item(item: Item): Pick<SnapshotItem, 'title' | 'party' | 'spoken'>;
  due(due: Due | null, day: Day): string;
}

export interface SnapshotNotifications {
  /** Each with every item that it lists. */
  pending: readonly SnapshotAlert[];
  /** The alert that rings on the day to which an item was snoozed. */
  afterSnooze(item: Item, moved: Due, fireAt: Instant): AlertContent;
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
    const dueTexts = new Map<Due | null, string>();
    const rowOf = ({ id, dueAt }: Item): SnapshotRow => {
      const due = dueTexts.get(dueAt) ?? wording.due(dueAt, date);
      dueTexts.set(dueAt, due);
      return { id, due };
    };
    const worded = (scope: Scope): Page => {
      const page = pageOf(scope, date);
      return { ...page, late: page.late.map(rowOf), today: page.today.map(rowOf), later: page.later.map(rowOf) };
    };
    return { date, scopes: { both: worded('both'), i_owe: worded('i_owe'), owed_to_me: worded('owed_to_me') } };
  });
}

const idsIn = ({ late, today, later }: Page): string[] => [...late, ...today, ...later].map(({ id }) => id);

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
  const dates = days.map(({ date }) => date);

  return {
    version: SNAPSHOT_VERSION,
    ...wording.fixed,
    undoMilliseconds: UNDO_MILLISECONDS,
    links: { today: `${LINK}today`, capture: `${LINK}capture` },
    days,
    items: Object.fromEntries(
      items.map((item) => [
        item.id,
        {
          ...wording.item(item),
          direction: item.direction,
          dueDay: item.dueAt && dueDay(item.dueAt),
          link: `${LINK}item/${encodeURIComponent(item.id)}`,
        },
      ]),
    ),
    // Native code can never empty an alert that lists an item unknown to it, so that list need not be kept.
    alerts: pending.map((alert) => (alert.itemIds.every((id) => known.has(id)) ? alert : { ...alert, itemIds: [] })),
    snoozes: Object.fromEntries(
      items.flatMap((item) => {
        if (!notifications || !item.dueAt || !snoozable.has(item.id)) return [];
        const choices = snoozeChoices(item.dueAt, dates, notifications.workStart).map(({ moved, ...choice }) => ({
          ...choice,
          content: notifications.afterSnooze(item, moved, choice.fireAt),
        }));
        return [[item.id, { choices }]];
      }),
    ),
    appliedActionIds,
  };
}
