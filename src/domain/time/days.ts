import dayjs from 'dayjs';

// Engines differ in the texts that `Date` accepts, and in what a clock time means when summer time skips or repeats
// it. So `Date` is handed only numbers here, and asked only for the zone's offset.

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

const offsetAt = (instant: Instant): number => -new Date(instant).getTimezoneOffset() * MINUTE;

/** The instant at which the day starts in UTC, where every day is 24 hours long. */
export const utcStartOf = (day: Day): Instant =>
  new Date(0).setUTCFullYear(Number(day.slice(0, -6)), Number(day.slice(-5, -3)) - 1, Number(day.slice(-2)));

function utcDayOf(instant: Instant): Day {
  const date = new Date(instant);
  return `${String(date.getUTCFullYear()).padStart(4, '0')}-${twoDigits(date.getUTCMonth() + 1)}-${twoDigits(date.getUTCDate())}`;
}

export const dayOf = (instant: Instant): Day => utcDayOf(instant + offsetAt(instant));

export function clockTimeOf(instant: Instant): ClockTime {
  const date = new Date(instant + offsetAt(instant));
  return clockTime(date.getUTCHours(), date.getUTCMinutes());
}

export const clockTime = (hour: number, minute: number): ClockTime => `${twoDigits(hour)}:${twoDigits(minute)}`;

/** Sets the clock on a day. A time that summer time repeats is its first, and one that it skips moves on with the clock. */
export function instantAt(day: Day, time: ClockTime): Instant {
  const onTheClock = utcStartOf(day) + Number(time.slice(0, 2)) * HOUR + Number(time.slice(3, 5)) * MINUTE;
  const [before, after] = [offsetAt(onTheClock - UTC_DAY), offsetAt(onTheClock + UTC_DAY)];
  const holds = (offset: number): boolean => offsetAt(onTheClock - offset) === offset;
  return onTheClock - (before === after || holds(before) || !holds(after) ? before : after);
}

export const startOfDay = (day: Day): Instant => instantAt(day, '00:00');

/** The day's last millisecond. */
export const endOfDay = (day: Day): Instant => startOfDay(addDays(day, 1)) - 1;

export const addDays = (day: Day, count: number): Day => utcDayOf(utcStartOf(day) + count * UTC_DAY);

export const daysBetween = (from: Day, to: Day): number => (utcStartOf(to) - utcStartOf(from)) / UTC_DAY;

/** 0 is Sunday. */
export const weekdayOf = (day: Day): number => new Date(utcStartOf(day)).getUTCDay();

export const daysFrom = (first: Day, count: number): Day[] =>
  Array.from({ length: count }, (_, offset) => addDays(first, offset));

// From noon, which no change of the clocks skips.
export const addMonths = (day: Day, count: number): Day =>
  dayOf(dayjs(instantAt(day, '12:00')).add(count, 'month').valueOf());

export const lastDayOfMonth = (day: Day): Day => addDays(`${addDays(`${day.slice(0, -2)}28`, 4).slice(0, -2)}01`, -1);

export const isRealDay = (text: string): boolean => /^\d{4}-\d\d-\d\d$/.test(text) && addDays(text, 0) === text;

/** In UTC. */
export const isoTextOf = (instant: Instant): string => new Date(instant).toISOString();

/** The first such weekday on or after a day. */
export const weekdayFrom = (day: Day, weekday: number): Day => addDays(day, (weekday - weekdayOf(day) + 7) % 7);
