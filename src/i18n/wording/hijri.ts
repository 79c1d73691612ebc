import { hijriDateOf, type HijriDate } from '@/domain/hijri/calendar';
import type { Day } from '@/domain/time/days';
import type { Words } from '../words';

const monthName = ({ t }: Words, month: number): string => t('hijri.months').split(',')[month - 1] ?? '';

/** "15 Ramadan". */
export const hijriDayAndMonth = (words: Words, { day, month }: Omit<HijriDate, 'year'>): string =>
  `${words.digits(day)} ${monthName(words, month)}`;

/** "15 Ramadan 1448 AH", or without the year. */
export function hijriDateText(words: Words, day: Day, { year = true } = {}): string {
  const date = hijriDateOf(day);
  return hijriDayAndMonth(words, date) + (year ? ` ${words.t('hijri.year', { year: date.year })}` : '');
}

/** "Rajab – Shaban 1448 AH": the months that a stretch of days runs through. */
export function hijriMonthsText(words: Words, first: Day, last: Day): string {
  const [from, to] = [hijriDateOf(first), hijriDateOf(last)];
  const names = new Set([from, to].map(({ month }) => monthName(words, month)));
  return `${[...names].join(' – ')} ${words.t('hijri.year', { year: to.year })}`;
}
