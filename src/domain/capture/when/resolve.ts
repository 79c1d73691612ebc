import { addDays, clockTime, clockTimeOf, type ClockTime, type Day } from '../../time/days';
import type { Situation } from '../types';
import type { When } from './reading';

export interface DueMoment {
  day: Day | null;
  time: ClockTime | null;
}

const LAST_AFTERNOON_HOUR = 6;
const LAST_SMALL_HOUR = 4;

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

/** A time with no day is the next time that the clock shows it. */
export function resolveWhen(when: When, looksBack: boolean, { now, today }: Situation): DueMoment {
  const times = candidateTimes(when);
  const [usual = null] = times;
  const stillToCome = looksBack ? usual : times.find((time) => time >= clockTimeOf(now));
  if (when.date) {
    const day = (looksBack && when.date.earlier) || when.date.day;
    return { day, time: (day === today && stillToCome) || usual };
  }
  return stillToCome ? { day: today, time: stillToCome } : { day: usual && addDays(today, 1), time: usual };
}
