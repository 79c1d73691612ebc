import { dayOf, instantAt, isoTextOf, isRealDay, type Day, type Instant } from '../time/days';
import type { Due } from '../time/due';

const ISO =
  /^(\d{4}-\d\d-\d\d)(?:[T ]([01]\d|2[0-3]):([0-5]\d)(?::([0-5]\d)(?:[.,](\d+))?)? ?(Z|[+-](?:[01]\d|2[0-3])(?::?[0-5]\d)?)?)?$/i;
const AS_EXPORTED = /^[12]\d{3}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;
const [FIRST, LAST] = [Date.parse('0001-01-02'), Date.parse('9999-12-31T23:59:59.999Z')];

/** A date, or a date and time, as a file spelled it. With no offset it is local. */
export interface WrittenTime {
  day: Day;
  instant: Instant;
  hasClock: boolean;
  inUtc: boolean;
}

/** The quick way, for the form that the app itself writes. */
function readExported(text: string): WrittenTime | null {
  const date = new Date(text);
  if (date.getUTCDate() !== Number(text.slice(8, 10))) return null;
  return { day: text.slice(0, 10), instant: date.getTime(), hasClock: true, inUtc: true };
}

/** Null for anything else, and for dates such as 30 February, which `Date` would roll over. */
export function readIsoText(text: string): WrittenTime | null {
  if (AS_EXPORTED.test(text)) return readExported(text);
  const [, day, hour, minute, second = '00', fraction = '', zone = ''] = ISO.exec(text) ?? [];
  if (!day || !isRealDay(day)) return null;
  const offset =
    zone.length > 1 ? `${zone.slice(0, 3)}:${zone.length > 3 ? zone.slice(-2) : '00'}` : zone.toUpperCase();
  const clock = `${hour ?? '00'}:${minute ?? '00'}:${second}.${fraction.padEnd(3, '0').slice(0, 3)}`;
  const instant = instantAt(day, clock + offset);
  if (!(instant >= FIRST && instant <= LAST)) return null;
  return { day, instant, hasClock: hour !== undefined, inUtc: offset === 'Z' || offset === '+00:00' };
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
