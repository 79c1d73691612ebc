import dayjs from 'dayjs';

/** A calendar date, `2027-01-07`. Days sort and compare as strings. */
export type Day = string;
/** A time on the clock, `09:00`. */
export type ClockTime = string;
/** Milliseconds since 1970. */
export type Instant = number;

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
const UTC_DAY = 24 * HOUR;

const twoDigits = (value: number): string => (value < 10 ? `0${value}` : `${value}`);

// Plain Date getters: these two run for every open item on every change, where dayjs's format is too slow.
export function dayOf(instant: Instant): Day {
  const date = new Date(instant);
  return `${String(date.getFullYear()).padStart(4, '0')}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

export function clockTimeOf(instant: Instant): ClockTime {
  const date = new Date(instant);
  return clockTime(date.getHours(), date.getMinutes());
}

export const clockTime = (hour: number, minute: number): ClockTime => `${twoDigits(hour)}:${twoDigits(minute)}`;

/** Sets the clock on a day. Adding hours to midnight would be wrong where summer time skips midnight. */
export const instantAt = (day: Day, time: ClockTime): Instant => new Date(`${day}T${time}`).getTime();

export const startOfDay = (day: Day): Instant => instantAt(day, '00:00');

/** The day's last millisecond. */
export const endOfDay = (day: Day): Instant => startOfDay(addDays(day, 1)) - 1;

// A bare date parses as UTC, where every day is 24 hours long.
export const addDays = (day: Day, count: number): Day =>
  new Date(Date.parse(day) + count * UTC_DAY).toISOString().slice(0, 10);

export const daysBetween = (from: Day, to: Day): number => (Date.parse(to) - Date.parse(from)) / UTC_DAY;

/** 0 is Sunday. */
export const weekdayOf = (day: Day): number => new Date(day).getUTCDay();

export const daysFrom = (first: Day, count: number): Day[] =>
  Array.from({ length: count }, (_, offset) => addDays(first, offset));

export const addMonths = (day: Day, count: number): Day => dayOf(dayjs(day).add(count, 'month').valueOf());

export const lastDayOfMonth = (day: Day): Day => dayOf(dayjs(day).endOf('month').valueOf());

export const isRealDay = (text: string): boolean =>
  /^\d{4}-\d\d-\d\d$/.test(text) && new Date(text).getUTCDate() === Number(text.slice(-2));

/** In UTC. */
export const isoTextOf = (instant: Instant): string => new Date(instant).toISOString();

/** The first such weekday on or after a day. */
export const weekdayFrom = (day: Day, weekday: number): Day => addDays(day, (weekday - weekdayOf(day) + 7) % 7);
