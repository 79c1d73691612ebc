import { instantAt, type Instant } from '../time/days';
import { isWorkingTime } from '../time/workingTime';
import { nudgesAhead } from './itemNudges';
import type { NotificationKind, PlannedNotification } from './notifications';
import type { Outlook } from './outlook';
import { byTime, type Nudge } from './records';
import type { Nudged } from './subject';

export interface ExplainedNudge {
  /** When it will really come. */
  fireAt: Instant;
  reason: 'early' | 'gap' | 'eve' | 'slot' | 'dueDay' | 'lastCall' | 'chase' | 'reminder' | 'brief';
  /** The kind of notification that the budget merged it into, ahead of its own time. */
  mergedInto?: NotificationKind;
}

const REASONS = { last_call: 'lastCall', late_chase: 'chase', reminder: 'reminder' } as const;

function reasonFor({ kind, silent, inGap, fireAt, dueAt }: Nudge, outlook: Outlook): ExplainedNudge['reason'] {
  if (kind !== 'pre_due') return REASONS[kind];
  if (inGap) return silent ? 'early' : 'gap';
  if (dueAt && fireAt === outlook.timesOf(dueAt).eveStart) return 'eve';
  return isWorkingTime(fireAt, outlook.settings) ? 'slot' : 'dueDay';
}

/** The due day's brief, if nothing else will ring before the deadline. */
function briefInstead({ dueAt }: Nudged, nudges: readonly ExplainedNudge[], outlook: Outlook): ExplainedNudge[] {
  const times = dueAt && outlook.timesOf(dueAt);
  if (!times || !times.hasBriefAhead) return [];
  const rings = nudges.some(({ reason, fireAt }) => reason !== 'early' && fireAt <= times.deadline);
  return rings ? [] : [{ fireAt: instantAt(times.day, outlook.settings.morningBriefAt), reason: 'brief' }];
}

/**
 * When and why an item will be nudged, by time, beyond the plan's two weeks too. `stored` is that item's own.
 * Nudges that share one of `notifications` are given once, at its time.
 */
export function explainNudges(
  item: Nudged,
  stored: readonly Nudge[],
  outlook: Outlook,
  notifications: readonly PlannedNotification[] = [],
): ExplainedNudge[] {
  const explained = new Map<string, ExplainedNudge>();
  for (const nudge of nudgesAhead(item, stored, outlook).sort(byTime)) {
    const coverId = stored.find(({ id, fireAt }) => id === nudge.id && fireAt === nudge.fireAt)?.osNotificationId;
    const cover = notifications.find(({ id }) => id === coverId);
    const fireAt = cover?.fireAt ?? nudge.fireAt;
    const key = cover?.id ?? nudge.id;
    if (fireAt <= outlook.now || explained.has(key)) continue;
    const reason = reasonFor(nudge, outlook);
    explained.set(key, fireAt < nudge.fireAt ? { fireAt, reason, mergedInto: cover?.kind } : { fireAt, reason });
  }
  const nudges = [...explained.values()];
  return [...nudges, ...briefInstead(item, nudges, outlook)].sort(byTime);
}
