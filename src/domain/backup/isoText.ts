import { dayOf, HOUR, instantAt, isoTextOf, isRealDay, MINUTE, utcStartOf, type Day, type Instant } from '../time/days';
import type { Due } from '../time/due';

const ISO =
  /^(\d{4}-\d\d-\d\d)(?:[T ]([01]\d|2[0-3]):([0-5]\d)(?::([0-5]\d)(?:[.,](\d+))?)? ?(Z|[+-](?:[01]\d|2[0-3])(?::?[0-5]\d)?)?)?$/i;
const [FIRST, LAST] = [utcStartOf('0001-01-02'), utcStartOf('9999-01-01')];

/** A date, or a date and time, as a file spelled it. With no offset it is local. */
export interface WrittenTime {
  day: Day;
  instant: Instant;
  hasClock: boolean;
  inUtc: boolean;
}

const spanOf = (hours: string, minutes: string): number => Number(hours) * HOUR + Number(minutes) * MINUTE;

/** Null for anything else, and for dates such as 30 February, which `Date` would roll over. */
export function readIsoText(text: string): WrittenTime | null {
  const [, day, hour, minute = '00', second = '00', fraction = '', zone] = ISO.exec(text) ?? [];
  if (!day || !isRealDay(day)) return null;
  const offset = zone && (zone[0] === '-' ? -1 : 1) * spanOf(zone.slice(1, 3), zone.slice(3).slice(-2));
  const toTheMinute =
    typeof offset === 'number'
      ? utcStartOf(day) + spanOf(hour ?? '', minute) - offset
      : instantAt(day, `${hour ?? '00'}:${minute}`);
  const instant = toTheMinute + Number(second + fraction.padEnd(3, '0').slice(0, 3));
  if (!(instant >= FIRST && instant <= LAST)) return null;
  return { day, instant, hasClock: hour !== undefined, inUtc: offset === 0 };
}

/**
 * An instant that stands for a whole day names the day that is written, unless it was turned into UTC from a local
 * time: Riyadh's midnight on the 7th is written as 21:00 on the 6th.
 */
export function dueFrom({ day, instant, hasClock, inUtc }: WrittenTime, hasTime?: boolean | null): Due {
  if (!hasClock) return day;
  if (hasTime !== false) return isoTextOf(instant);
  return inUtc && !/T(00:00|23:59)/.test(isoTextOf(instant)) ? dayOf(instant) : day;
}
