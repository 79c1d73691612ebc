import { byId, groupBy } from '../common/collections';
import type { Item } from '../records/types';
import { HOUR } from '../time/days';
import { agendaFor, type Agenda } from './agenda';
import { briefNotification, briefsAhead } from './briefs';
import { fitBudget } from './budget';
import { nudgesAhead } from './itemNudges';
import { laterTurnNudges } from './laterTurns';
import { notificationsFor, reopenNotice, type PlannedNotification } from './notifications';
import type { Outlook } from './outlook';
import { hasFired, type Nudge, type StoredBrief } from './records';

/** How long past its due date a fired nudge waits for an Undo or a reopening to bring that date back. */
const GRACE = 14 * 24 * HOUR;

export interface NudgePlan {
  agenda: Agenda;
  /** Still to fire, by time. */
  upcoming: Nudge[];
  /** Those that have fired and must be remembered, so that they never fire again. */
  fired: Nudge[];
  /** Still to come. */
  briefs: StoredBrief[];
  /** By time. */
  notifications: PlannedNotification[];
}

/** Thousands of nudges share a few dozen times, so only those are sorted. Nudges of one time keep their order. */
const inTimeOrder = (nudges: readonly Nudge[]): Nudge[] =>
  ([] as Nudge[]).concat(
    ...[...groupBy(nudges, ({ fireAt }) => fireAt)].sort(([a], [b]) => a - b).map(([, same]) => same),
  );

/** `open` is in ledger order, which also orders the items of one notification. */
export function planNudges(open: readonly Item[], stored: readonly Nudge[], outlook: Outlook): NudgePlan {
  const { now, horizon } = outlook;
  const agenda = agendaFor(open, outlook);
  const storedByItem = groupBy(stored, ({ itemId }) => itemId);
  const nudgesOf = (item: Item, chasedUntil = horizon): Nudge[] =>
    nudgesAhead(item, storedByItem.get(item.id) ?? [], outlook, chasedUntil);
  const planned: Nudge[] = [];

  for (const item of open) {
    const turns = agenda.laterTurns.get(item.id);
    const ahead = nudgesOf(item);
    if (turns) ahead.push(...laterTurnNudges(turns, ahead, nudgesOf, outlook));
    for (const nudge of ahead) if (nudge.fireAt < horizon) planned.push(nudge);
  }
  const upcoming = inTimeOrder(planned);

  const matters = ({ itemId, dueAt, fireAt }: Nudge): boolean =>
    fireAt + GRACE > now ||
    (dueAt !== null && (agenda.items.get(itemId)?.dueAt === dueAt || Date.parse(dueAt) + GRACE > now));
  const fired = stored
    .filter((nudge) => hasFired(nudge, now) && matters(nudge))
    .map((nudge): Nudge => (nudge.state === 'scheduled' ? { ...nudge, state: 'fired' } : nudge));

  const briefs = briefsAhead(agenda, outlook);
  const fixed = [...briefs.map((brief) => briefNotification(brief, agenda)), ...reopenNotice(open, outlook)];
  const notifications = fitBudget(notificationsFor(upcoming, fixed));
  for (const { id, nudges } of notifications) for (const nudge of nudges) nudge.osNotificationId = id;
  return { agenda, upcoming, fired, briefs, notifications };
}

const isSame = (a: Nudge, b: Nudge): boolean =>
  a.fireAt === b.fireAt &&
  a.state === b.state &&
  a.osNotificationId === b.osNotificationId &&
  a.dueAt === b.dueAt &&
  a.inGap === b.inGap &&
  a.hours === b.hours;

/** The least that must be written to turn `stored` into `planned`. */
export function differences(
  stored: readonly Nudge[],
  planned: readonly Nudge[],
): { changed: Nudge[]; droppedIds: string[] } {
  const unmatched = byId(stored);
  const changed = planned.filter((nudge) => {
    const before = unmatched.get(nudge.id);
    unmatched.delete(nudge.id);
    return !before || !isSame(before, nudge);
  });
  return { changed, droppedIds: [...unmatched.keys()] };
}
