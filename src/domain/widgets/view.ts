import { dayOf, type Day, type Instant } from '../time/days';
import { figuresAfter, isIn } from './figures';
import type { InboxAction } from './inboxFormat';
import { hiddenOn, isDone, outcomesOf, type Outcomes } from './outcomes';
import type { Figures, Scope, Snapshot, SnapshotDay, SnapshotItem } from './snapshotFormat';

export interface ViewRow extends SnapshotItem {
  id: string;
  /** "2 days late", "15:00", "Sunday · 15:00", or empty. */
  due: string;
  late: boolean;
  /** Just finished: it shows struck off, with Undo. */
  ticked: boolean;
}

interface ViewBrief {
  text: string;
  link: string;
}

export interface WidgetView extends Figures {
  date: Day;
  /** A widget shows as many of the first ones as fit. */
  rows: ViewRow[];
  /** Null where a single ledger is shown. */
  brief: ViewBrief | null;
}

export const isAllClear = ({ todayCount, lateCount }: Figures): boolean => todayCount + lateCount === 0;

/** The outcomes less the ticks that still offer Undo. Rows follow these, so that none moves under a finger. */
function settledBy(now: Instant, snapshot: Snapshot, outcomes: Outcomes): Outcomes {
  const settled = new Map(outcomes);
  for (const [id, outcome] of outcomes) {
    const { doneAt, snooze } = outcome;
    if (doneAt === null || now >= doneAt + snapshot.undoMilliseconds) continue;
    if (snooze) settled.set(id, { ...outcome, doneAt: null });
    else settled.delete(id);
  }
  return settled;
}

function rowsAt(now: Instant, snapshot: Snapshot, day: SnapshotDay, outcomes: Outcomes, scope: Scope): ViewRow[] {
  const hidden = hiddenOn(day.date, snapshot, settledBy(now, snapshot, outcomes));
  const rowsOf = (ids: readonly string[]): ViewRow[] =>
    ids.flatMap((id) => {
      const item = snapshot.items[id];
      if (!item || hidden.has(id) || !isIn(scope, item)) return [];
      const dueDay = outcomes.get(id)?.snooze?.dueDay ?? item.dueDay;
      const late = dueDay !== null && dueDay < day.date;
      const due = [dueDay && day.dueTexts[dueDay], !late && item.time].filter(Boolean).join(snapshot.labels.separator);
      return { ...item, id, dueDay, due, late, ticked: isDone(outcomes.get(id)) };
    });

  const late = rowsOf(snapshot.order.late).filter((row) => row.late);
  const ahead = rowsOf(snapshot.order.ahead).filter((row) => !row.late);
  const lead = late.find(({ urgent }) => urgent) ?? late[0];
  return [
    ...(lead ? [lead] : []),
    ...ahead.filter(({ dueDay }) => dueDay === day.date),
    ...late.filter((row) => row !== lead),
    ...ahead.filter(({ dueDay }) => dueDay !== day.date),
  ];
}

function briefAt(now: Instant, snapshot: Snapshot, day: SnapshotDay, outcomes: Outcomes, figures: Figures): ViewBrief {
  const { spans, clear, finished } = day.brief;
  const hidden = hiddenOn(day.date, snapshot, outcomes);
  const starts = spans.filter(({ from }) => from <= now).at(-1)?.starts;
  const start = starts?.find(({ itemId }) => !hidden.has(itemId) && !outcomes.has(itemId));
  const item = start && snapshot.items[start.itemId];
  if (item) return { text: start.text, link: item.link };
  const ending = Object.values(figures.rings).some(({ done }) => done > 0) ? finished : clear;
  return { text: isAllClear(figures) ? ending : snapshot.labels.openForBrief, link: snapshot.links.today };
}

/** What a widget shows at `now`: the snapshot less the inbox. Null on a day that the snapshot does not cover. */
export function viewOf(
  snapshot: Snapshot,
  now: Instant,
  actions: readonly InboxAction[] = [],
  scope: Scope = 'both',
): WidgetView | null {
  const day = snapshot.days.find(({ date }) => date === dayOf(now));
  if (!day) return null;
  const outcomes = outcomesOf(snapshot, actions);
  const figures = figuresAfter(snapshot, day, outcomes, scope);
  return {
    date: day.date,
    ...figures,
    rows: rowsAt(now, snapshot, day, outcomes, scope),
    brief: scope === 'both' ? briefAt(now, snapshot, day, outcomes, figures) : null,
  };
}
