import { clockTimeOf, dayOf, daysBetween, weekdayOf, type Day, type Instant } from '@/domain/time/days';
import { dueDay, dueTime, type Due } from '@/domain/time/due';
import type { Words } from '../words';
import { separator } from './punctuation';

const NEAR_DAYS = new Map([
  [-1, 'calendar.yesterday'],
  [0, 'calendar.today'],
  [1, 'calendar.tomorrow'],
] as const);

function nearDay(words: Words, day: Day, today: Day): string | undefined {
  const key = NEAR_DAYS.get(daysBetween(today, day) as -1 | 0 | 1);
  return key && words.t(key);
}

export const isOtherYear = (day: Day, today: Day): boolean => day.slice(0, 4) !== today.slice(0, 4);

/** "Tomorrow", "Saturday" or "14 Jan". */
export function shortDay(words: Words, day: Day, today: Day): string {
  const ahead = daysBetween(today, day);
  if (ahead > 1 && ahead < 7) return words.weekday(weekdayOf(day));
  return nearDay(words, day, today) ?? words.date(day, { year: isOtherYear(day, today) });
}

/** The same, for the middle of a sentence: "tomorrow", but "Saturday". */
export const dayInSentence = (words: Words, day: Day, today: Day): string =>
  nearDay(words, day, today)?.toLowerCase() ?? shortDay(words, day, today);

/** "Thu 7 Jan · 15:00". */
export function plainDue(words: Words, due: Due, today: Day): string {
  const day = dueDay(due);
  const time = dueTime(due);
  const date = words.date(day, { weekday: 'short', year: isOtherYear(day, today) });
  return time ? date + separator(words) + words.time(time) : date;
}

/** "Tomorrow, Thu 7 Jan · 15:00". */
export const fullDue = (words: Words, due: Due, today: Day): string =>
  [nearDay(words, dueDay(due), today), plainDue(words, due, today)].filter(Boolean).join(words.t('common.comma'));

/** "Tomorrow · 15:00". */
export const shortMoment = (words: Words, instant: Instant, today: Day): string =>
  shortDay(words, dayOf(instant), today) + separator(words) + words.time(clockTimeOf(instant));

export const timeFaultText = (words: Words): string => words.t('calendar.timeFault', { example: words.time('09:30') });
