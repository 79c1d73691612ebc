import type { Item } from '../records/types';
import { firstDayFrom } from '../repeats/patternDays';
import { daysBetween, type Instant } from '../time/days';
import type { Due } from '../time/due';
import type { DueTimes, Outlook } from './outlook';
import { hasFired, type Nudge } from './records';

/** As much of an item as decides its nudges. */
export type Nudged = Pick<Item, 'id' | 'dueAt' | 'remindAt' | 'turn'>;

export type Placement = Pick<Nudge, 'fireAt'> & Partial<Pick<Nudge, 'inGap' | 'silent' | 'hours'>>;

/** One item and due date, with the nudges stored for them. */
export interface Subject {
  times: DueTimes;
  /** Nothing but the user's own reminder comes before this. */
  quietUntil: Instant;
  /** Its pre-due nudge belongs on its due day. */
  skipsEve: boolean;
  fired: Nudge[];
  waiting: Nudge[];
}

/** A nudge on the eve would then speak of tomorrow's turn while today's is still to do, or only just done. */
function hasTurnSinceEve({ turn }: Nudged, { day, eve }: DueTimes, { settings }: Outlook): boolean {
  if (!turn || turn.number === 1 || turn.day !== day) return false;
  const { pattern } = turn.repeat;
  if (pattern.unit === 'day') return pattern.every === 1 || pattern.every <= daysBetween(eve, day);
  return pattern.unit === 'workingDay' || firstDayFrom(eve, pattern, settings) < day;
}

export function subjectOf(item: Nudged, dueAt: Due, stored: readonly Nudge[], outlook: Outlook): Subject {
  const { now, today, tomorrow, putOff } = outlook;
  const times = outlook.timesOf(dueAt);
  const isPutOff = putOff.has(item.id) && times.day !== today;
  const subject: Subject = {
    times,
    quietUntil: isPutOff ? tomorrow : now,
    skipsEve: times.day > today && ((isPutOff && times.eve <= today) || hasTurnSinceEve(item, times, outlook)),
    fired: [],
    waiting: [],
  };
  for (const nudge of stored) {
    if (nudge.dueAt !== dueAt) continue;
    if (hasFired(nudge, now)) subject.fired.push(nudge);
    else if (nudge.fireAt > now) subject.waiting.push(nudge);
  }
  return subject;
}
