import { dayOf, HOUR, instantAt, MINUTE } from '../time/days';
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
function lastResort(item: Nudged, subject: Subject, outlook: Outlook): [NudgeKind, Placement] | undefined {
  const { now, today, settings, sentBriefs } = outlook;
  const { times, fired, waiting } = subject;
  const wasInBrief = sentBriefs.some(({ day, dueIds }) => day === times.day && dueIds.includes(item.id));
  if (times.deadline <= now || times.hasBriefAhead || wasInBrief || fired.some(({ silent }) => !silent))
    return undefined;

  const reminds = item.remindAt !== null && item.remindAt > now && item.remindAt <= times.deadline;
  const startsLater = times.dayStart > now;
  // With the brief off, a morning's first plan still has the start of work to ring at.
  const isPastTheMorning = times.day === today && (!startsLater || now >= instantAt(today, settings.morningBriefAt));
  const hasOther = waiting.some((nudge) => nudge.fireAt === times.dayStart || (reminds && isReminder(nudge)));
  const inAnHour = startOfMinute(now) + HOUR;
  if (isPastTheMorning && !hasOther && inAnHour < instantAt(today, BEDTIME)) return ['last_call', { fireAt: inAnHour }];
  return startsLater && !reminds ? ['pre_due', { fireAt: times.dayStart }] : undefined;
}

/** New working hours or another zone can put a chase that has fired back in the future. It still counts. */
function chasesLeft(item: Nudged, { times, fired, quietUntil }: Subject, outlook: Outlook): DueTimes['chases'] {
  const followUp = outlook.followUps.get(item.id);
  const followedUpOn = followUp && dayOf(followUp.at);
  const ahead = times.chases.filter(({ fireAt }) => fireAt > outlook.now);
  const given = ahead.length ? fired.filter(({ kind }) => kind === 'late_chase') : [];
  const fresh = ahead.filter(({ day }) => !given.some(({ id, fireAt }) => id.endsWith(day) || dayOf(fireAt) === day));
  return fresh
    .slice(Math.max(0, fresh.length + given.length - CHASES))
    .filter(({ day, fireAt }) => day !== followedUpOn && fireAt >= quietUntil);
}

/** `reason` tells an item's nudges apart, so each keeps its id from one plan to the next. */
function scheduled({ id: itemId, dueAt }: Nudged, kind: NudgeKind, reason: string, placement: Placement): Nudge {
  const { fireAt, inGap = false, silent = false, hours = null } = placement;
  const id = `${itemId} ${kind === 'reminder' ? fireAt : dueAt} ${reason}`;
  return { id, itemId, fireAt, kind, state: 'scheduled', osNotificationId: null, dueAt, inGap, silent, hours };
}

function ownReminder(item: Nudged, stored: readonly Nudge[], { now }: Outlook): Nudge[] {
  const fireAt = item.remindAt;
  if (fireAt === null || fireAt <= now) return [];
  const reminder = scheduled(item, 'reminder', 'own', { fireAt });
  return stored.some((nudge) => nudge.id === reminder.id && hasFired(nudge, now)) ? [] : [reminder];
}

/** The nudges still to come for one item, however far off. `stored` holds those that were planned for it before. */
export function nudgesAhead(item: Nudged, stored: readonly Nudge[], outlook: Outlook): Nudge[] {
  const ahead = ownReminder(item, stored, outlook);
  if (item.dueAt === null) return ahead;
  const subject = subjectOf(item, item.dueAt, stored, outlook);
  const { timed, deadline } = subject.times;
  const add = (kind: NudgeKind, placement: Placement | undefined): void => {
    const reason = kind === 'last_call' ? 'last' : placement?.silent ? 'early' : 'ringing';
    if (placement) ahead.push(scheduled(item, kind, reason, placement));
  };

  const ringing = ringingNudge(subject, timed ? deadline - LAST_CALL_NOTICE : deadline, outlook);
  const last = timed
    ? timedLastCall(subject, outlook)
    : subject.waiting.find(({ kind, fireAt }) => kind === 'last_call' && fireAt < deadline);
  const resort = timed || ringing || last ? undefined : lastResort(item, subject, outlook);
  add('pre_due', earlyNudge(subject, outlook));
  add('pre_due', ringing);
  add('last_call', last);
  if (resort) add(...resort);
  for (const chase of chasesLeft(item, subject, outlook)) ahead.push(scheduled(item, 'late_chase', chase.day, chase));
  return ahead;
}
