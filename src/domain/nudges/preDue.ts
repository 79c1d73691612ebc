import type { Instant } from '../time/days';
import { SHORTEST_GAP, stretchAt } from './gaps';
import type { Outlook } from './outlook';
import type { Placement, Subject } from './subject';

function firstGapFrom(from: Instant, deadline: Instant, { free, now, soon }: Outlook): Instant | undefined {
  for (const { start, end } of free) {
    if (start >= deadline) break;
    const fireAt = start > now ? start : soon;
    if (start >= from && fireAt + SHORTEST_GAP <= Math.min(end, deadline)) return fireAt;
  }
  return undefined;
}

const isStillAGap = (fireAt: Instant, { free }: Outlook): boolean =>
  (stretchAt(free, fireAt)?.end ?? fireAt) - fireAt >= SHORTEST_GAP;

/** A nudge that a gap placed stays while a gap follows its time. Otherwise it takes the first gap. */
function gapBetween(from: Instant, until: Instant, subject: Subject, outlook: Outlook): Instant | undefined {
  const kept = subject.waiting.find(
    ({ inGap, fireAt }) => inGap && fireAt >= from && fireAt < until && isStillAGap(fireAt, outlook),
  );
  const fireAt = kept?.fireAt ?? firstGapFrom(from, subject.times.deadline, outlook);
  return fireAt !== undefined && fireAt < until ? fireAt : undefined;
}

export function earlyNudge(subject: Subject, outlook: Outlook): Placement | undefined {
  const { fired, quietUntil, skipsEve, times } = subject;
  if (!outlook.settings.earlyNudges || skipsEve || fired.some(({ kind }) => kind === 'pre_due')) return undefined;
  const fireAt = gapBetween(quietUntil > outlook.now ? quietUntil : -Infinity, times.eveStart, subject, outlook);
  return fireAt === undefined ? undefined : { fireAt, inGap: true, silent: true };
}

/** `tooLate` is the deadline, or a timed item's last call. */
export function ringingNudge(subject: Subject, tooLate: Instant, outlook: Outlook): Placement | undefined {
  const { eveStart, midnight, dayStart, deadline, hours } = subject.times;
  if (subject.fired.some(({ kind, silent }) => kind === 'pre_due' && !silent)) return undefined;
  const hoursAt = (fireAt: Instant): string => `${hours} ${outlook.zoneAt(fireAt)}`;

  const gapStart = subject.skipsEve
    ? gapBetween(midnight, tooLate, subject, outlook)
    : gapBetween(eveStart, deadline, subject, outlook);
  if (gapStart !== undefined) return { fireAt: gapStart, inGap: true };
  if (subject.skipsEve) return dayStart < tooLate ? { fireAt: dayStart, hours: hoursAt(dayStart) } : undefined;

  const kept = subject.waiting.find((nudge) => nudge.hours !== null && nudge.hours === hoursAt(nudge.fireAt));
  if (kept) return kept;

  const fireAt = eveStart > outlook.now ? eveStart : outlook.nextWorkingSlot;
  return fireAt > eveStart && fireAt >= tooLate ? undefined : { fireAt, hours: hoursAt(fireAt) };
}
