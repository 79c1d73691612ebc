import { dayOfHijri, LONGEST_HIJRI_MONTH } from '../../hijri/calendar';
import {
  addDays,
  clockTime,
  dayOf,
  daysBetween,
  HOUR,
  instantAt,
  isRealDay,
  weekdayOf,
  type ClockTime,
  type Day,
  type Instant,
} from '../../time/days';
import { tokenise, tokensOf } from '../grammar/tokens';
import type { CaptureContext } from '../types';
import { calendar } from '../vocabulary';
import { MONTH_FIRST_LOCALE } from '../when/numericDates';

// These patterns meet text whose digits are Western, and whose direction marks have become spaces.
const HALF_OF_DAY = '[ap]\\.? ?m\\b\\.?|صباح[اً]{0,2}|مسا[ءاً]{0,3}|[صم](?![ء-ي])';
export const CLOCK = `\\d{1,2}:\\d\\d(?::\\d\\d)?(?: {0,3}(?:${HALF_OF_DAY}))?`;
const SLASH = ' {0,2}[/.-] {0,2}';
export const NUMERIC_DATE = `\\d{1,4}${SLASH}\\d{1,2}(?:${SLASH}\\d{1,4})?`;

const CLOCK_PARTS = new RegExp(`(\\d{1,2}):(\\d\\d)(?::\\d\\d)? {0,3}(${HALF_OF_DAY})?`, 'i');
const DATE_PARTS = new RegExp(`(\\d{1,4})${SLASH}(\\d{1,2})(?:${SLASH}(\\d{1,4}))?`);
const ZONE = /(?:UTC|GMT)? ?[+-]\d\d:?\d\d$/;
const SMALL_WORD = /^(at|on|st|nd|rd|th|sun|sat|wed|ah|في|الساعه|ه)$/;
/** A stamp older than this is more likely to have its day and month the other way round. */
const RECENT_DAYS = 45;
/** A phone in Saudi Arabia may stamp by the Umm al-Qura calendar. */
const [FIRST_HIJRI_YEAR, LAST_HIJRI_YEAR] = [1420, 1500];
/** Two clocks may differ by this much. */
const LEEWAY = HOUR;

function clockOf([, hours, minutes, half]: RegExpExecArray): ClockTime | null {
  const isLate = half !== undefined && /^[pم]/i.test(half);
  const hour = half ? (Number(hours) % 12) + (isLate ? 12 : 0) : Number(hours);
  return hour < 24 && Number(minutes) < 60 ? clockTime(hour, Number(minutes)) : null;
}

/** With no year, the last such day. The sender's clock may be a day ahead. */
function dayFrom(year: number | undefined, month: number, date: number, today: Day): Day[] {
  const inYear = (value: number): Day => `${value}-${String(month).padStart(2, '0')}-${String(date).padStart(2, '0')}`;
  if (year && year > FIRST_HIJRI_YEAR && year < LAST_HIJRI_YEAR) {
    return month >= 1 && month <= 12 && date >= 1 && date <= LONGEST_HIJRI_MONTH
      ? [dayOfHijri({ year, month, day: date })]
      : [];
  }
  const thisYear = Number(today.slice(0, 4));
  const isAhead = inYear(thisYear) > addDays(today, 1);
  const day = inYear(year === undefined ? thisYear - Number(isAhead) : year < 100 ? 2000 + year : year);
  return isRealDay(day) && day > '2000' ? [day] : [];
}

/** The chat may come from a phone with another date order, so the calendar can overrule the locale. */
function numericDay([, first, second, third]: RegExpExecArray, today: Day, locale: string): Day | undefined {
  const [a, b, c] = [Number(first), Number(second), third ? Number(third) : undefined];
  if (a > 31) return c ? dayFrom(a, b, c, today)[0] : undefined;
  const [dayFirst, monthFirst] = [dayFrom(c, b, a, today), dayFrom(c, a, b, today)];
  const days = MONTH_FIRST_LOCALE.test(locale) ? [...monthFirst, ...dayFirst] : [...dayFirst, ...monthFirst];
  const past = days.filter((day) => daysBetween(day, today) >= -1);
  return past.find((day) => daysBetween(day, today) <= RECENT_DAYS) ?? past[0] ?? days[0];
}

/** "26 Jan 2027", "Yesterday" or "Monday". Undefined where another word stands among them. */
function wordedDay(text: string, today: Day): Day | undefined {
  const numbers: number[] = [];
  const said: Partial<Record<'months' | 'weekdays' | 'relativeDays', number>> = {};
  let readTo = -1;
  for (const token of tokensOf(tokenise(text))) {
    if (token.start < readTo || token.kind === 'mark' || SMALL_WORD.test(token.key)) continue;
    const kind = (['months', 'weekdays', 'relativeDays'] as const).find((name) => calendar[name](token).length);
    const match = kind && calendar[kind](token).at(-1);
    if (kind && match) [said[kind], readTo] = [Number(match.value), match.next.start];
    else if (token.kind === 'number') numbers.push(Number(token.key));
    else return undefined;
  }
  const [date, year] = numbers;
  if (said.months !== undefined) return date ? dayFrom(year, said.months, date, today)[0] : undefined;
  if (date !== undefined || (said.relativeDays ?? 0) > 0) return undefined;
  if (said.weekdays === undefined) return addDays(today, said.relativeDays ?? 0);
  return addDays(today, -((weekdayOf(today) - said.weekdays + 7) % 7));
}

/** When a message was written, or null if the text is more than a stamp. A date alone counts from its noon. */
export function readStamp(stamp: string, { now, locale }: CaptureContext): Instant | null {
  const text = stamp.trim().replace(ZONE, '');
  const clock = CLOCK_PARTS.exec(text);
  const time = clock ? clockOf(clock) : '12:00';
  const rest = text.replace(CLOCK_PARTS, ' ');
  const date = DATE_PARTS.exec(rest);
  const today = dayOf(now);
  const worded = wordedDay(rest.replace(DATE_PARTS, ' '), today);
  if (!time || !worded || !(clock || /\d/.test(rest))) return null;
  // One whose date cannot be read is still a stamp.
  if (date) return instantAt(numericDay(date, today, locale) ?? today, time);
  const at = instantAt(worded, time);
  // A time alone that is still to come was yesterday's.
  return !rest.trim() && at - now > LEEWAY ? instantAt(addDays(today, -1), time) : at;
}
