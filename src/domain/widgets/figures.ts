import { dayOf, type Day } from '../time/days';
import { RING_OF_LEDGER, type RingName } from '../today/rings';
import { hiddenOn, type Outcomes } from './outcomes';
import type { Figures, Scope, Snapshot, SnapshotDay, SnapshotItem } from './snapshotFormat';

export const isIn = (scope: Scope, { direction }: SnapshotItem): boolean => scope === 'both' || direction === scope;

/** Adds an open item to the figures, or with -1 takes it out. */
function countOpen(figures: Figures, ring: RingName, due: Day | null, day: Day, sign: 1 | -1): void {
  figures.openCount += sign;
  if (due === null || due > day) return;
  figures.rings[ring].total += sign;
  if (due < day) figures.lateCount += sign;
  else {
    figures.todayCount += sign;
    figures.rings.dueToday.total += sign;
  }
}

/** The day's figures, with each item taken out as the snapshot counted it and put back as the inbox leaves it. */
export function figuresAfter(
  snapshot: Snapshot,
  { date, scopes }: SnapshotDay,
  outcomes: Outcomes,
  scope: Scope,
): Figures {
  const { dueToday, iOwe, owedToMe } = scopes[scope].rings;
  const figures = {
    ...scopes[scope],
    rings: { dueToday: { ...dueToday }, iOwe: { ...iOwe }, owedToMe: { ...owedToMe } },
  };
  const fill = (name: RingName): void => {
    figures.rings[name].done += 1;
    figures.rings[name].total += 1;
  };
  const [hiddenBefore, hiddenAfter] = [hiddenOn(date, snapshot, new Map()), hiddenOn(date, snapshot, outcomes)];
  for (const [id, item] of Object.entries(snapshot.items)) {
    if (!isIn(scope, item)) continue;
    const { doneAt = null, snooze = null } = outcomes.get(id) ?? {};
    const ring = RING_OF_LEDGER[item.direction];
    const due = snooze?.dueDay ?? item.dueDay;
    if (!hiddenBefore.has(id)) countOpen(figures, ring, item.dueDay, date, -1);
    if (!hiddenAfter.has(id)) countOpen(figures, ring, due, date, 1);
    if (doneAt !== null && due === date) fill('dueToday');
    if (doneAt !== null && dayOf(doneAt) === date) fill(ring);
  }
  return figures;
}
