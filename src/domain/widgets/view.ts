import { dayOf, type Day, type Instant } from '../time/days';
import { RING_OF_LEDGER, type Rings } from '../today/rings';
import type { InboxAction } from './inboxFormat';
import { outcomesOf, type Outcome } from './outcomes';
import { inWidgetOrder } from './pages';
import type { Page, Scope, Snapshot, SnapshotItem, SnapshotRow } from './snapshotFormat';

export interface ViewRow extends SnapshotItem, SnapshotRow {
  late: boolean;
  /** Just finished: it shows struck off, with Undo. */
  ticked: boolean;
}

type Tally = Pick<Page, 'openCount' | 'todayCount' | 'lateCount' | 'rings'>;

export interface WidgetView extends Tally {
  date: Day;
  /** A widget shows as many of the first ones as fit. */
  rows: ViewRow[];
}

/** Adds an open item to the figures, or with -1 takes it out. */
function countOpen(tally: Tally, ring: keyof Rings, due: Day | null, day: Day, sign: 1 | -1): void {
  tally.openCount += sign;
  if (due === null || due > day) return;
  tally.rings[ring].total += sign;
  if (due < day) tally.lateCount += sign;
  else {
    tally.todayCount += sign;
    tally.rings.dueToday.total += sign;
  }
}

function tallyAfter(page: Page, outcomes: readonly Outcome[], day: Day): Tally {
  const { openCount, todayCount, lateCount, rings } = page;
  const tally = {
    openCount,
    todayCount,
    lateCount,
    rings: { dueToday: { ...rings.dueToday }, iOwe: { ...rings.iOwe }, owedToMe: { ...rings.owedToMe } },
  };
  const fill = (name: keyof Rings): void => {
    tally.rings[name].done += 1;
    tally.rings[name].total += 1;
  };
  for (const { item, doneAt, snooze } of outcomes) {
    const ring = RING_OF_LEDGER[item.direction];
    const due = snooze?.dueDay ?? item.dueDay;
    countOpen(tally, ring, item.dueDay, day, -1);
    if (doneAt === null) countOpen(tally, ring, due, day, 1);
    else {
      if (due === day) fill('dueToday');
      if (dayOf(doneAt) === day) fill(ring);
    }
  }
  return tally;
}

/** What a widget shows at `now`: the snapshot less the inbox. Null on a day that the snapshot does not cover. */
export function viewOf(
  snapshot: Snapshot,
  now: Instant,
  actions: readonly InboxAction[] = [],
  scope: Scope = 'both',
): WidgetView | null {
  const day = dayOf(now);
  const page = snapshot.days.find(({ date }) => date === day)?.scopes[scope];
  if (!page) return null;
  const outcomes = outcomesOf(snapshot, actions);

  // A snoozed row's due text no longer holds. It is away until its new day, and then comes back without one.
  const shown = (rows: readonly SnapshotRow[]): ViewRow[] =>
    rows.flatMap((row) => {
      const item = snapshot.items[row.id];
      const { doneAt = null, snooze = null } = outcomes.get(row.id) ?? {};
      const ticked = doneAt !== null;
      if (!item || (ticked && now >= doneAt + snapshot.undoMilliseconds) || (snooze && snooze.dueDay > day)) return [];
      const dueDay = snooze?.dueDay ?? item.dueDay;
      return { ...item, id: row.id, dueDay, due: snooze ? '' : row.due, late: dueDay !== null && dueDay < day, ticked };
    });

  const inScope = [...outcomes.values()].filter(({ item }) => scope === 'both' || item.direction === scope);
  return {
    date: day,
    ...tallyAfter(page, inScope, day),
    rows: inWidgetOrder({ late: shown(page.late), today: shown(page.today), later: shown(page.later) }),
  };
}
