import { dayOf, HOUR, instantAt, MINUTE, type Instant } from '../time/days';
import type { Due } from '../time/due';
import { SHORTEST_GAP, stretchAt } from './gaps';
import { CHASES, startOfMinute, type DueTimes, type Outlook } from './outlook';
import type { Nudge, NudgeKind } from './records';

export const LAST_CALL_NOTICE = 15 * MINUTE;
const BEDTIME = '22:00';

/** One item and due date, with the nudges stored for them. */
interface Subject {
  itemId: string;
  dueAt: Due;
  times: DueTimes;
  fired: Nudge[];
  waiting: Nudge[];
}

type Placement = Pick<Nudge, 'fireAt'> & Partial<Pick<Nudge, 'inGap' | 'silent' | 'hours'>>;

export const hasFired = ({ state, fireAt }: Nudge, now: Instant): boolean => state !== 'scheduled' || fireAt <= now;

function firstGapFrom(from: Instant, deadline: Instant, { free, now, soon }: Outlook): Instant | undefined {
  for (const { start, end } of free) {
    if (start >= deadline) break;
    const fireAt = start > now ? start : soon;
    if (start >= from && fireAt + SHORTEST_GAP <= Math.min(end, deadline)) return fireAt;
  }
  return undefined;
}

/** A nudge that a gap placed stays while its time is free. Otherwise it takes the first gap. */
function gapBetween(from: Instant, until: Instant, subject: Subject, outlook: Outlook): Instant | undefined {
  const kept = subject.waiting.find(
    ({ inGap, fireAt }) => inGap && fireAt >= from && fireAt < until && stretchAt(outlook.free, fireAt),
  );
  const fireAt = kept?.fireAt ?? firstGapFrom(from, subject.times.deadline, outlook);
  return fireAt !== undefined && fireAt < until ? fireAt : undefined;
}

function earlyNudge(subject: Subject, outlook: Outlook): Placement | undefined {
  if (!outlook.settings.earlyNudges || subject.fired.some(({ kind }) => kind === 'pre_due')) return undefined;
  const fireAt = gapBetween(-Infinity, subject.times.eveStart, subject, outlook);
  return fireAt === undefined ? undefined : { fireAt, inGap: true, silent: true };
}

function ringingNudge(subject: Subject, outlook: Outlook): Placement | undefined {
  const { eveStart, deadline, timed } = subject.times;
  if (subject.fired.some(({ kind, silent }) => kind === 'pre_due' && !silent)) return undefined;

  const gapStart = gapBetween(eveStart, deadline, subject, outlook);
  if (gapStart !== undefined) return { fireAt: gapStart, inGap: true };

  const kept = subject.waiting.find(({ hours, fireAt }) => hours !== null && hours === outlook.hoursAt(fireAt));
  if (kept) return kept;

  const fireAt = eveStart > outlook.now ? eveStart : outlook.nextWorkingSlot;
  const tooLate = fireAt > eveStart && fireAt >= (timed ? deadline - LAST_CALL_NOTICE : deadline);
  return tooLate ? undefined : { fireAt, hours: outlook.hoursAt(fireAt) };
}

function lastCall(subject: Subject, hasPreDue: boolean, { now, today, settings }: Outlook): Placement | undefined {
  const { times, fired, waiting } = subject;
  if (times.deadline <= now || fired.some(({ kind }) => kind === 'last_call')) return undefined;
  if (times.timed) {
    const inGoodTime = times.deadline - LAST_CALL_NOTICE;
    return { fireAt: inGoodTime > now ? inGoodTime : times.deadline };
  }

  const firstPlanned = fired.length + waiting.length === 0;
  if (!firstPlanned) return waiting.find(({ kind, fireAt }) => kind === 'last_call' && fireAt < times.deadline);
  if (hasPreDue || times.day !== today || now < instantAt(today, settings.morningBriefAt)) return undefined;
  const fireAt = startOfMinute(now) + HOUR;
  return fireAt < instantAt(today, BEDTIME) ? { fireAt } : undefined;
}

/** New working hours or another zone can put a chase that has fired back in the future. It still counts. */
function chasesLeft({ times, fired }: Subject, { now }: Outlook): DueTimes['chases'] {
  const ahead = times.chases.filter(({ fireAt }) => fireAt > now);
  const given = ahead.length ? fired.filter(({ kind }) => kind === 'late_chase') : [];
  if (given.length === 0) return ahead;
  const fresh = ahead.filter(({ day }) => !given.some(({ id, fireAt }) => id.endsWith(day) || dayOf(fireAt) === day));
  return fresh.slice(Math.max(0, fresh.length + given.length - CHASES));
}

/** `reason` tells an item's nudges apart, so each keeps its id from one plan to the next. */
function scheduled({ itemId, dueAt }: Subject, kind: NudgeKind, reason: string, placement: Placement): Nudge {
  const { fireAt, inGap = false, silent = false, hours = null } = placement;
  const id = `${itemId} ${dueAt} ${reason}`;
  return { id, itemId, fireAt, kind, state: 'scheduled', osNotificationId: null, dueAt, inGap, silent, hours };
}

/** The nudges still to come for one item, however far off. `stored` holds those planned for this due date. */
export function nudgesAhead(itemId: string, dueAt: Due, stored: readonly Nudge[], outlook: Outlook): Nudge[] {
  const subject: Subject = { itemId, dueAt, times: outlook.timesOf(dueAt), fired: [], waiting: [] };
  for (const nudge of stored) (hasFired(nudge, outlook.now) ? subject.fired : subject.waiting).push(nudge);

  const [early, ringing] = [earlyNudge(subject, outlook), ringingNudge(subject, outlook)];
  const last = lastCall(subject, Boolean(early ?? ringing), outlook);
  const ahead: Nudge[] = [];
  if (early) ahead.push(scheduled(subject, 'pre_due', 'early', early));
  if (ringing) ahead.push(scheduled(subject, 'pre_due', 'ringing', ringing));
  if (last) ahead.push(scheduled(subject, 'last_call', 'last', last));
  for (const chase of chasesLeft(subject, outlook)) ahead.push(scheduled(subject, 'late_chase', chase.day, chase));
  return ahead;
}
