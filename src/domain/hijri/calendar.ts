import {
  CalendarDate,
  GregorianCalendar,
  IslamicUmalquraCalendar,
  parseDate,
  toCalendar,
} from '@internationalized/date';
import type { Day } from '../time/days';

/** By the Umm al-Qura calendar. Month 1 is Muharram. */
export interface HijriDate {
  year: number;
  month: number;
  day: number;
}

export const LONGEST_HIJRI_MONTH = 30;

const UMM_AL_QURA = new IslamicUmalquraCalendar();
const GREGORIAN = new GregorianCalendar();

export function hijriDateOf(gregorian: Day): HijriDate {
  const { year, month, day } = toCalendar(parseDate(gregorian), UMM_AL_QURA);
  return { year, month, day };
}

/** The 30th of a month of 29 days is its last day. */
export const dayOfHijri = ({ year, month, day }: HijriDate): Day =>
  toCalendar(new CalendarDate(UMM_AL_QURA, year, month, day), GREGORIAN).toString();

/** The date's next occurrence, `from` included. */
export function nextHijriDay(month: number, day: number, from: Day): Day {
  const { year } = hijriDateOf(from);
  const thisYear = dayOfHijri({ year, month, day });
  return thisYear >= from ? thisYear : dayOfHijri({ year: year + 1, month, day });
}
