import { byId, groupBy } from '../common/collections';
import { HOUR } from '../time/days';
import type { Item } from '../records/types';
import { fitBudget } from './budget';
import { hasFired, nudgesAhead } from './itemNudges';
import { notificationsFor, type PlannedNotification } from './notifications';
import type { Outlook } from './outlook';
import { byTime, type Nudge } from './records';

/** How long past its due date a fired nudge waits for an Undo or a reopening to bring that date back. */
const GRACE = 14 * 24 * HOUR;

export interface NudgePlan {
  /** Still to fire, by time. */
  upcoming: Nudge[];
  /** Those that have fired and must be remembered, so that they never fire again. */
  fired: Nudge[];
  /** By time. */
  notifications: PlannedNotification[];
}

/** `open` is in ledger order, which also orders the items of one notification. */
export function planNudges(open: readonly Item[], stored: readonly Nudge[], outlook: Outlook): NudgePlan {
  const { now, horizon } = outlook;
  const storedByItem = groupBy(stored, ({ itemId }) => itemId);
  const currentDue = new Map<string, string>();
  const upcoming: Nudge[] = [];

  for (const { id, dueAt } of open) {
    if (dueAt === null) continue;
    currentDue.set(id, dueAt);
    const own = storedByItem.get(id)?.filter((nudge) => nudge.dueAt === dueAt) ?? [];
    for (const nudge of nudgesAhead(id, dueAt, own, outlook)) if (nudge.fireAt < horizon) upcoming.push(nudge);
  }
  upcoming.sort(byTime);

  const matters = ({ itemId, dueAt, fireAt }: Nudge): boolean =>
    currentDue.get(itemId) === dueAt || Math.max(fireAt, Date.parse(dueAt)) + GRACE > now;
  const fired = stored
    .filter((nudge) => hasFired(nudge, now) && matters(nudge))
    .map((nudge): Nudge => (nudge.state === 'scheduled' ? { ...nudge, state: 'fired' } : nudge));

  const notifications = fitBudget(notificationsFor(open, upcoming, outlook));
  for (const { id, nudges } of notifications) for (const nudge of nudges) nudge.osNotificationId = id;
  return { upcoming, fired, notifications };
}

const isSame = (a: Nudge, b: Nudge): boolean =>
  a.fireAt === b.fireAt &&
  a.state === b.state &&
  a.osNotificationId === b.osNotificationId &&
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
