import { addDays, addMonths, isRealDay, lastDayOfMonth, weekdayFrom, type Day } from '../../time/days';
import { phrases, startsAt } from '../grammar/phrases';
import { maybe, oneOf, rule, skip, token, type Place, type Term } from '../grammar/terms';
import { tokensOf } from '../grammar/tokens';
import type { Situation } from '../types';
import { calendar } from '../vocabulary';
import { isBaseVerb } from '../words/englishVerbs';
import { isWordlikeName } from '../words/wordClasses';
import { runsOn } from './boundary';
import { digits, number, numeric, ordinalNumber, year } from './numbers';
import { dayFrom, month, monthName, onDate, yearOf } from './periods';
import type { DayReading } from './reading';

export const MONTH_FIRST_LOCALE = /^(?!ar)[a-z]+[-_](.+[-_])?(US|PH|PR|GU|FM|MH|AS|VI)\b/i;
/** From one 29 February to the next can be eight years. */
const YEARS_AHEAD = 8;
const MONTHS_AHEAD = 3;

/** The first real day among the candidates that is not past, and the last one before it. */
function nextOccurrence(candidate: (step: number) => Day, steps: number, today: Day): DayReading | null {
  let earlier: Day | undefined;
  for (let step = -1; step <= steps; step++) {
    const day = candidate(step);
    if (!isRealDay(day)) continue;
    if (day >= today) return { day, earlier: day === today ? day : earlier };
    earlier = day;
  }
  return null;
}

const exactly = (day: Day): DayReading | null => (isRealDay(day) ? { day } : null);

function dateOf(date: number, monthNumber: number, said: number | undefined, { today }: Situation): DayReading | null {
  if (said) return exactly(dayFrom(said < 100 ? 2000 + said : said, monthNumber, date));
  return nextOccurrence((step) => dayFrom(yearOf(today) + step, monthNumber, date), YEARS_AHEAD, today);
}

export const dayOfMonth = (date: number, { today }: Situation): DayReading | null =>
  nextOccurrence((step) => onDate(addMonths(onDate(today, 1), step), date), MONTHS_AHEAD, today);

const gap = phrases('(-|/|.|,|. ,)?');
const anyDate = oneOf(ordinalNumber, number);
const yearAfter = maybe(
  oneOf(
    rule`${gap} ${maybe(calendar.yearWord)} ${year}`((value) => value),
    rule`${numeric(calendar.years)}`((offset, { situation }) => yearOf(situation.today) + offset),
    rule`${skip(token(({ key, glued }) => glued && /^[-/]$/.test(key)))} ${digits(2, 2)}`((value) => value),
  ),
);

/** "Give April 3 copies", "room 5 may be free". */
const isMonthALookalike = (place: Place): boolean =>
  runsOn(place) && tokensOf(place).some(({ key }) => isWordlikeName(key) || key === 'march' || key === 'اب');

const withMonthName: Term<DayReading> = oneOf(
  rule`the? ${anyDate} (day? of|من|في|-|/|.)? ${monthName} ${yearAfter}`(
    (date, monthNumber, said, { next, situation }) =>
      !(next.previous.key === 'may' && isBaseVerb(next)) && dateOf(date, monthNumber, said, situation),
  ),
  rule`${monthName} (-|/|.|,|,? on? the)? ${anyDate} ${yearAfter}`(
    (monthNumber, date, said, place) => !isMonthALookalike(place) && dateOf(date, monthNumber, said, place.situation),
  ),
  rule`${calendar.inMonth} ${monthName} ,? on? the ${anyDate}`((monthNumber, date, { situation }) =>
    dateOf(date, monthNumber, undefined, situation),
  ),
  rule`${year} ${gap} ${monthName} ${gap} ${anyDate}`((said, monthNumber, date, { situation }) =>
    dateOf(date, monthNumber, said, situation),
  ),
  rule`${year} ${gap} ${anyDate} ${gap} ${monthName}`((said, date, monthNumber, { situation }) =>
    dateOf(date, monthNumber, said, situation),
  ),
  rule`${monthName} ${gap} ${year} -|/ ${anyDate}`((monthNumber, said, date, { situation }) =>
    dateOf(date, monthNumber, said, situation),
  ),
  rule`${anyDate} -|/ ${year} ${gap} ${monthName}`((date, said, monthNumber, { situation }) =>
    dateOf(date, monthNumber, said, situation),
  ),
  rule`${anyDate} من? ${calendar.monthWord} ${number}`((date, monthNumber, { situation }) =>
    dateOf(date, monthNumber, undefined, situation),
  ),
);

const weekdayName = oneOf(numeric(calendar.weekdays), numeric(calendar.countedWeekdays));
const position = oneOf(
  ordinalNumber,
  rule`${calendar.lastOf}`(() => -1),
);
const nthWeekday = (first: Day, nth: number, weekday: number): Day =>
  nth < 0
    ? weekdayFrom(addDays(lastDayOfMonth(first), -6), weekday)
    : addDays(weekdayFrom(first, weekday), 7 * (nth - 1));

const withinMonth: Term<DayReading> = oneOf(
  rule`the? ${anyDate} (day? of|من|في)? ${month}`((date, first, place) => {
    const namesNoMonth = startsAt(calendar.theMonth, place.next.previous) && first <= place.situation.today;
    return namesNoMonth
      ? dayOfMonth(date, place.situation)
      : !startsAt(calendar.months, place.next.previous) && exactly(onDate(first, date));
  }),
  rule`the? ${position} ${maybe(calendar.dayWord)} ${weekdayName} ${calendar.of} ${month}`(
    (nth, weekday, first) => nth <= 5 && { day: nthWeekday(first, nth, weekday) },
  ),
  rule`the? ${position} week of ${month} .? ,? on? ${weekdayName}`(
    (nth, first, weekday) => nth <= 5 && { day: nthWeekday(first, nth, weekday) },
  ),
);

const part = digits(1, 2);
const separator = token(({ key }) => /^[-/.]$/.test(key));

function inLocaleOrder(a: number, b: number, said: number | undefined, situation: Situation): DayReading | null {
  const [date, monthNumber] = MONTH_FIRST_LOCALE.test(situation.locale) ? [b, a] : [a, b];
  return dateOf(date, monthNumber, said, situation) ?? dateOf(monthNumber, date, said, situation);
}

/** Two numbers with no year: "3/4", "22-4", "5.12". */
export const shortNumericDate = rule`${part} ${separator} ${part}`((a, { key }, b, { situation }) => {
  const date = inLocaleOrder(a, b, undefined, situation);
  return date && { date, a, b, separator: key };
});

const inDigits: Term<DayReading> = oneOf(
  rule`${part} ${separator} ${part} ${separator} ${oneOf(year, digits(2, 2))}`(
    (a, mark, b, secondMark, said, { situation }) =>
      mark.key === secondMark.key && (said >= 15 || mark.key !== '.') && inLocaleOrder(a, b, said, situation),
  ),
  rule`${year} ${gap} ${part} ${gap} ${part}`((said, monthNumber, date, { situation }) =>
    dateOf(date, monthNumber, said, situation),
  ),
  rule`${digits(8, 8)}`((value, { situation }) => {
    const said = Math.floor(value / 10_000);
    return (
      Math.abs(said - yearOf(situation.today)) <= 5 &&
      exactly(dayFrom(said, Math.floor(value / 100) % 100, value % 100))
    );
  }),
  // "1/2 day" and "3/4 inch" are fractions, "24/7" is always, and "2-3" or "2.1" need more to be dates.
  rule`${shortNumericDate}`(({ date, a, b, separator: mark }, place) => {
    const isPlain = mark === '/' ? !(a === 24 && b === 7) : mark === '-' && a > 12 && b < a;
    return isPlain && !runsOn(place) && date;
  }),
  rule`on|in|by|due|until|before|في|*يوم|*تاريخ|قبل ${shortNumericDate}`(
    ({ date, separator: mark }, place) =>
      (mark === '/'
        ? !/^(of|inch|day|hour|cup)/.test(place.next.key)
        : !runsOn(place) && (mark === '-' || !/^(by|until|before|قبل)$/.test(place.first.key))) && date,
  ),
);

const withoutMonth: Term<DayReading> = oneOf(
  rule`${calendar.onDate} ال? ${anyDate}`((date, place) => !runsOn(place) && dayOfMonth(date, place.situation)),
  rule`${calendar.onOrdinal} ${ordinalNumber}`((date, place) => {
    // "The first" and "في الأول" are rarely dates.
    const isVague =
      place.next.previous.kind === 'arabic'
        ? date === 1
        : place.first.key === 'the' && place.first.next.kind !== 'number';
    return !isVague && !runsOn(place) && dayOfMonth(date, place.situation);
  }),
  rule`by|before|في|قبل ${part}`((date, place) => date > 12 && !runsOn(place) && dayOfMonth(date, place.situation)),
);

/** A day named by its place in the calendar. */
export const calendarDate: Term<DayReading> = oneOf(withMonthName, withinMonth, inDigits, withoutMonth);
