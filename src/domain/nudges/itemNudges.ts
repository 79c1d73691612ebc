import { dayOf, HOUR, instantAt, MINUTE, type Instant } from '../time/days';
import { CHASES, startOfMinute, type DueTimes, type Outlook } from './outlook';
import { earlyNudge, ringingNudge } from './preDue';
import { hasFired, isReminder, type Nudge, type NudgeKind } from './records';
import { subjectOf, type Nudged, type Placement, type Subject } from './subject';

export const LAST_CALL_NOTICE = 15 * MINUTE;
const BEDTIME = '22:00';

function timedLastCall({ times: { deadline }, fired, quietUntil }: Subject, { now }: Outlook): Placement | undefined {
  if (deadline <= now || fired.some(({ kind }) => kind === 'last_call')) return undefined;
  const inGoodTime = deadline - LAST_CALL_NOTICE;
  return { fireAt: inGoodTime > now ? Math.max(inGoodTime, quietUntil) : deadline };
}

/** The pre-due nudge or last call of an untimed item that has no room for the usual one, unless it is announced anyway. */
function lastResort(item: Nudged, subject: Subject, outlook: Outlook): { preDue?: Placement; lastCall?: Placement } {
  const { now, today, settings, sentBriefs } = outlook;
  const { times, fired, waiting } = subject;
  const wasInBrief = sentBriefs.some(({ day, dueIds }) => day === times.day && dueIds.includes(item.id));
  if (times.deadline <= now || times.hasBriefAhead || wasInBrief || fired.some(({ silent }) => !silent)) return {};

  const reminds = item.remindAt !== null && item.remindAt > now && item.remindAt <= times.deadline;
  const startsLater = times.dayStart > now;
  const isPastTheMorning = times.day === today && (!startsLater || now >= instantAt(today, settings.morningBriefAt));
  const hasOther = waiting.some((nudge) => nudge.fireAt === times.dayStart || (reminds && isReminder(nudge)));
  const inAnHour = startOfMinute(now) + HOUR;
  if (isPastTheMorning && !hasOther && inAnHour < instantAt(today, BEDTIME)) return { lastCall: { fireAt: inAnHour } };
  return startsLater && !reminds ? { preDue: { fireAt: times.dayStart } } : {};
}

/** New working hours or another zone can put a chase that has fired back in the future. It still counts. */
function chasesLeft(item: Nudged, subject: Subject, until: Instant, outlook: Outlook): DueTimes['chases'] {
  const ahead = subject.times.chases.filter(({ fireAt }) => fireAt > outlook.now);
  if ((ahead[0]?.fireAt ?? until) >= until) return [];
  const followUp = outlook.followUps.get(item.id);
  const followedUpOn = followUp && dayOf(followUp.at);
  const given = subject.fired.filter(({ kind }) => kind === 'late_chase');
  const fresh = ahead.filter(({ day }) => !given.some(({ id, fireAt }) => id.endsWith(day) || dayOf(fireAt) === day));
  return fresh
    .slice(Math.max(0, fresh.length + given.length - CHASES))
    .filter(({ day, fireAt }) => day !== followedUpOn && fireAt >= subject.quietUntil && fireAt < until);
}

function scheduled(id: string, { id: itemId, dueAt }: Nudged, kind: NudgeKind, placement: Placement): Nudge {
  const { fireAt, inGap = false, silent = false, hours = null } = placement;
  return { id, itemId, fireAt, kind, state: 'scheduled', osNotificationId: null, dueAt, inGap, silent, hours };
}

function ownReminder(item: Nudged, stored: readonly Nudge[], { now }: Outlook): Nudge[] {
  const fireAt = item.remindAt;
  if (fireAt === null || fireAt <= now) return [];
  const id = `${item.id} ${fireAt} own`;
  return stored.some((nudge) => nudge.id === id && hasFired(nudge, now))
    ? []
    : [scheduled(id, item, 'reminder', { fireAt })];
}

/** The nudges still to come for one item, however far off. `stored` holds those that were planned for it before. */
export function nudgesAhead(item: Nudged, stored: readonly Nudge[], outlook: Outlook, chasedUntil = Infinity): Nudge[] {
  const ahead = ownReminder(item, stored, outlook);
  if (item.dueAt === null) return ahead;
  const subject = subjectOf(item, item.dueAt, stored, outlook);
  const { timed, deadline } = subject.times;

  const early = earlyNudge(subject, outlook);
  const ringing = ringingNudge(subject, timed ? deadline - LAST_CALL_NOTICE : deadline, outlook);
  const last = timed
    ? timedLastCall(subject, outlook)
    : subject.waiting.find(({ kind, fireAt }) => kind === 'last_call' && fireAt < deadline);
  const resort = timed || ringing || last ? undefined : lastResort(item, subject, outlook);
  const [preDue, lastCall] = [ringing ?? resort?.preDue, last ?? resort?.lastCall];

  // `reason` tells an item's nudges apart, so each keeps its id. The stored string is far quicker to look up than a new one.
  const add = (kind: NudgeKind, reason: string, placement: Placement): void => {
    const id = subject.waiting.find((nudge) => nudge.id.endsWith(reason))?.id ?? `${item.id} ${item.dueAt} ${reason}`;
    ahead.push(scheduled(id, item, kind, placement));
  };
  if (early) add('pre_due', 'early', early);
  if (preDue) add('pre_due', 'ringing', preDue);
  if (lastCall) add('last_call', 'last', lastCall);
  for (const chase of chasesLeft(item, subject, chasedUntil, outlook)) add('late_chase', chase.day, chase);
  return ahead;
}
