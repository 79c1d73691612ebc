import { addDays, clockTime, clockTimeOf, dayOf, type ClockTime, type Day } from '../../time/days';
import type { Situation } from '../types';
import type { When } from './reading';
import { instantIn, wallTimeIn } from './zones';

export interface DueMoment {
  day: Day | null;
  time: ClockTime | null;
  /** The zone that the time was turned from, as typed, and the time there. */
  zone: { words: string; time: ClockTime } | null;
  /** The day before `day`, when "tomorrow" was said in the small hours and may mean the coming morning. */
  otherDay: Day | null;
}

const LAST_AFTERNOON_HOUR = 6;
const LAST_SMALL_HOUR = 4;
const END_OF_NIGHT = '04:00';

/** The times that the words can mean, the usual one first. */
function candidateTimes({ clock, partOfDay }: When): ClockTime[] {
  if (!clock) return partOfDay ? [partOfDay] : [];
  const { hour, minute, exact } = clock;
  if (exact) return [clockTime(hour, minute)];
  const [am, pm] = [clockTime(hour % 12, minute), clockTime((hour % 12) + 12, minute)];
  if (!partOfDay) return hour === 12 || hour <= LAST_AFTERNOON_HOUR ? [pm] : [am, pm];
  if (partOfDay >= '20:00' && hour === 12) return ['23:59'];
  if (partOfDay >= '20:00') return hour < LAST_SMALL_HOUR ? [am] : [pm];
  return partOfDay < '12:00' || (partOfDay === '12:00' && hour >= 10 && hour < 12) ? [am] : [pm];
}

type Moment = Pick<DueMoment, 'day' | 'time'>;

/** A time with no day is the next time that the clock shows it. */
function onClock(when: When, looksBack: boolean, now: { day: Day; time: ClockTime }): Moment {
  const times = candidateTimes(when);
  const [usual = null] = times;
  const stillToCome = looksBack ? usual : times.find((time) => time >= now.time);
  if (when.date) {
    const day = (looksBack && when.date.earlier) || when.date.day;
    return { day, time: (day === now.day && stillToCome) || usual };
  }
  return stillToCome ? { day: now.day, time: stillToCome } : { day: usual && addDays(now.day, 1), time: usual };
}

export function resolveWhen(when: When, looksBack: boolean, { now, today }: Situation): DueMoment {
  const here = { day: today, time: clockTimeOf(now) };
  const { day, time } = onClock(when, looksBack, when.zone ? wallTimeIn(when.zone.id, now) : here);
  const converted = when.zone && day && time ? instantIn(when.zone.id, day, time) : undefined;
  const due = converted === undefined ? { day, time } : { day: dayOf(converted), time: clockTimeOf(converted) };
  const dayBefore = due.day && when.date?.countsNights && here.time < END_OF_NIGHT ? addDays(due.day, -1) : null;
  const isPast = dayBefore === today && due.time !== null && due.time < here.time;
  return {
    ...due,
    zone: when.zone && time ? { words: when.zone.words, time } : null,
    otherDay: isPast ? null : dayBefore,
  };
}
