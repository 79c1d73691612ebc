import type { Edit } from '@/domain/records/kinds';
import { kindOf } from '@/domain/repeats/choices';
import { LAST_DAY } from '@/domain/repeats/patternOn';
import { isTurn } from '@/domain/repeats/series';
import type { Pattern, PatternByMonth, Repeat, Turn } from '@/domain/repeats/types';
import type { Day } from '@/domain/time/days';
import type { Words } from '../words';
import { isOtherYear, plainDue } from './dates';
import { hijriDayAndMonth } from './hijri';

type Spaced = Exclude<Pattern, { unit: 'workingDay' }>;

const NTH = ['first', 'second', 'third', 'fourth'] as const;
const ORDINAL_ENDINGS = ['th', 'st', 'nd', 'rd'];

const ordinal = ({ language, digits }: Words, day: number): string =>
  language === 'en' ? `${day}${(day > 10 && day < 14 ? undefined : ORDINAL_ENDINGS[day % 10]) ?? 'th'}` : digits(day);

/** "Every 2 weeks". */
export const intervalText = ({ t }: Words, { unit, every }: Spaced): string =>
  t(`repeat.every.${unit === 'monthWeekday' ? 'month' : unit}`, { count: every });

/** "the 15th", "the last Thursday" or "5 March". */
export function patternDayText(words: Words, pattern: PatternByMonth): string {
  const { t } = words;
  if (pattern.unit === 'monthWeekday')
    return t(`repeat.nth.${NTH[pattern.nth - 1] ?? 'last'}`, { weekday: words.weekday(pattern.weekday) });
  if (pattern.unit === 'year')
    return pattern.hijri
      ? hijriDayAndMonth(words, pattern)
      : `${words.digits(pattern.day)} ${words.month(pattern.month)}`;
  if (pattern.working) return t(pattern.day === LAST_DAY ? 'repeat.lastWorkingDay' : 'repeat.firstWorkingDay');
  const named = (date: number): string =>
    t(date === LAST_DAY ? 'repeat.lastDay' : 'repeat.dayOfMonth', { day: ordinal(words, date) });
  const day = words.list([pattern.day, pattern.secondDay ?? []].flat().map(named));
  return pattern.hijri ? t('repeat.ofHijriMonth', { day }) : day;
}

function patternText(words: Words, pattern: Pattern): string {
  const { t } = words;
  if (pattern.unit === 'workingDay') return t('repeat.everyWorkingDay');
  const every = intervalText(words, pattern);
  if (pattern.unit === 'day') return every;
  if (pattern.unit !== 'week') return t('repeat.on', { every, day: patternDayText(words, pattern) });
  const days = words.list(pattern.weekdays.map((weekday) => words.weekday(weekday)));
  if (pattern.every === 1) return t('repeat.everyWeekday', { days });
  return t('repeat.on', { every, day: t('repeat.weekdays', { days }) });
}

/** "Every 2 weeks on Monday, until 30 Jun". */
export const repeatText = (words: Words, { pattern, until, count }: Repeat, today: Day): string =>
  [
    patternText(words, pattern),
    until && words.t('repeat.until', { day: words.date(until, { year: isOtherYear(until, today) }) }),
    count && words.t('repeat.times', { count }),
  ]
    .filter(Boolean)
    .join(words.t('common.comma'));

/** "Then Thu 14 Jan, Thu 21 Jan and Thu 28 Jan". */
export const followingDaysText = (words: Words, days: readonly Day[], today: Day): string =>
  days.length
    ? words.t('repeat.then', { days: words.list(days.map((day) => plainDue(words, day, today))) })
    : words.t('repeat.isLast');

/** For a row: "2 of 6", "Weekly" or "Every 2 weeks". */
export function turnText(words: Words, { number, repeat: { pattern, count } }: Turn): string {
  if (count !== null) return words.t('repeat.counted', { number, total: count });
  const isSpaced = pattern.unit !== 'workingDay' && pattern.every > 1;
  return isSpaced ? intervalText(words, pattern) : words.t(`repeat.kind.${kindOf(pattern)}`);
}

/** What a write that closed or deleted turns did to their series, as sentences for a notice. */
export function seriesNews(words: Words, edits: readonly Edit<'item'>[], today: Day): string[] {
  const [closed, ...others] = edits.filter(
    ({ before, after }) => before?.turn && before.status === 'open' && after?.status !== 'open',
  );
  if (!closed) return [];
  if (others.length) {
    const count = [closed, ...others].filter(({ after }) => after?.turn?.endedAt !== undefined).length;
    return count ? [words.t('repeat.ended', { count })] : [];
  }
  const next = edits.flatMap(({ before, after }) => (!before && after && isTurn(after) ? after : [])).at(-1);
  if (next?.dueAt) {
    const { passedOver: count } = next.turn;
    const due = words.t('repeat.next', { due: plainDue(words, next.dueAt, today) });
    return count ? [due, words.t('repeat.passedOver', { count })] : [due];
  }
  return [
    closed.after && closed.after.turn?.endedAt === undefined
      ? words.t('repeat.wasLast')
      : words.t('repeat.ended', { count: 1 }),
  ];
}
