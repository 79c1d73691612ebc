import { gregorianDateOf, LAST, LAST_DAY } from '../../repeats/patternOn';
import type { Pattern } from '../../repeats/types';
import { inWeekOrder } from '../../repeats/choices';
import { isRealDay } from '../../time/days';
import { WEEKDAYS } from '../../time/workingTime';
import { startsAt } from '../grammar/phrases';
import { maybe, oneOf, rule, when, type Term } from '../grammar/terms';
import { hijriDayAndMonth } from '../hijri/dates';
import type { Situation } from '../types';
import { calendar, clock } from '../vocabulary';
import { calendarDate } from '../when/calendarDates';
import { and, number, numeric, ordinalNumber } from '../when/numbers';
import { dayFrom, monthName } from '../when/periods';
import { hasConjunction } from '../words/wordClasses';
import { words } from './vocabulary';

// Which days of a week, a month or a year a repeat falls on, each as a pattern that comes every time.

const MIDDLE = 15;
const LEAP_YEAR = 2028;

/** كل أربع ساعات counts hours. */
const weekday =
  rule`${numeric(oneOf(calendar.weekdays, calendar.looseWeekdays, calendar.countedWeekdays, words.weekdays))}`(
    (day, { first, next }) => (first.kind === 'latin' || !startsAt(clock.units, next)) && day,
  );

export const onWeekdays = (weekdays: readonly number[], { week }: Situation): Pattern => ({
  unit: 'week',
  every: 1,
  weekdays: inWeekOrder(weekdays, week),
});

const workingWeekdays = ({ week }: Situation): number[] => inWeekOrder(week.workingDays, week);

export const daysOff = ({ week }: Situation): number[] =>
  inWeekOrder(WEEKDAYS, week).filter((day) => !week.workingDays.includes(day));

const joiner = oneOf(
  words.and,
  when((token) => hasConjunction(token) || token.kind === 'latin'),
);
const another = maybe(rule`${joiner} ${maybe(words.every)} ${maybe(words.dayWord)} ${weekday}`((day) => day));

/** "Monday", "Mon, Wed and Fri", من الأحد إلى الخميس. */
export const weekdays: Term<number[]> = oneOf(
  rule`${weekday} ${another} ${another} ${another} ${another}`((...read) =>
    read.filter((day) => typeof day === 'number'),
  ),
  rule`${maybe(words.fromDay)} ${weekday} ${oneOf(
    words.through,
    when(({ key }) => key.startsWith('لل')),
  )} ${weekday}`((first, last) => WEEKDAYS.slice(0, ((last - first + 7) % 7) + 1).map((step) => (first + step) % 7)),
);

const position = oneOf(
  rule`${ordinalNumber}`((nth) => nth <= 4 && nth),
  rule`${words.last}`(() => LAST),
);
const positionAfter = oneOf(
  rule`${ordinalNumber}`((nth, { first }) => first.key.startsWith('ال') && nth <= 4 && nth),
  rule`${words.lastAfter}`(() => LAST),
);

/** "The last Thursday", الأحد الأول. */
export const nthWeekday: Term<Pattern> = oneOf<Pattern>(
  rule`the? ${position} ${maybe(calendar.dayWord)} ${weekday}`((nth, day) => ({
    unit: 'monthWeekday',
    every: 1,
    nth,
    weekday: day,
  })),
  rule`${weekday} ${positionAfter}`((day, nth) => ({ unit: 'monthWeekday', every: 1, nth, weekday: day })),
);

const onDay = (day: number): Pattern | false => day >= 1 && day <= LAST_DAY && { unit: 'month', every: 1, day };

/** A number that only its place can show to be a day. */
export const bareDayOfMonth: Term<Pattern> = rule`the? ${number}`(onDay);

const dayNumber = rule`the? ${oneOf(ordinalNumber, number)}`((day) => day >= 1 && day <= LAST_DAY && day);

export const dayOfMonth: Term<Pattern> = oneOf<Pattern>(
  rule`${dayNumber} ${and} ${words.dayLead} ${dayNumber}`((day, secondDay, { next }) => {
    // الخامس والعشرين is one day.
    const isOneNumber = day < 10 && secondDay >= 20 && next.previous.kind === 'arabic';
    return day < secondDay && !isOneNumber && { unit: 'month', every: 1, day, secondDay };
  }),
  rule`the? ${position} ${words.working}`(
    (nth) => (nth === 1 || nth === LAST) && { unit: 'month', every: 1, day: nth === 1 ? 1 : LAST_DAY, working: true },
  ),
  rule`the? ${ordinalNumber} (day|يوم)?`(onDay),
  rule`(the? last day|اليوم? الأخير)`(() => onDay(LAST_DAY)),
  rule`(on the?|by the|day|*يوم|*تاريخ) ال? ${number}`(onDay),
  nthWeekday,
);

/** "The start of", آخر: a day of whichever unit follows. */
export const edge: Term<(unit: string, situation: Situation) => Pattern | false> = rule`${oneOf(
  rule`${calendar.startOf} (يوم|ايام)?`(() => 0),
  rule`${calendar.middleOf}`(() => 1),
  rule`${calendar.endOf}`(() => 2),
)}`((part) => (unit: string, situation: Situation) => {
  const working = workingWeekdays(situation);
  if (unit === 'week') return onWeekdays([working[Math.ceil((part * (working.length - 1)) / 2)] ?? 0], situation);
  if (unit === 'month') return onDay([1, MIDDLE, LAST_DAY][part] ?? 1);
  return unit === 'year' && part !== 1 && { unit, every: 1, month: part ? 12 : 1, day: part ? LAST_DAY : 1 };
});

const onDate = (day: number, month: number): Pattern | false =>
  isRealDay(dayFrom(LEAP_YEAR, month, day)) && { unit: 'year', every: 1, month, day };

const anyDate = oneOf(ordinalNumber, number);

export const dayOfYear: Term<Pattern> = oneOf<Pattern>(
  rule`the? ${anyDate} (of|من)? ${monthName}`(onDate),
  rule`${monthName} the? ${anyDate}`((month, day) => onDate(day, month)),
  rule`${when(({ next }) => next.key === '/')} ${calendarDate}`(({ day }) => ({
    unit: 'year',
    every: 1,
    ...gregorianDateOf(day),
  })),
  rule`${hijriDayAndMonth}`((date) => ({ unit: 'year', every: 1, ...date, hijri: true })),
);
