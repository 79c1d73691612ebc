import { addDays, addMonths, lastDayOfMonth, weekdayFrom, type Day } from '../../time/days';
import { phraseBefore, phrases, startsAt } from '../grammar/phrases';
import { maybe, oneOf, rule, skip, token, type Place, type Term } from '../grammar/terms';
import { tokensOf } from '../grammar/tokens';
import { calendar, clock } from '../vocabulary';
import { isBaseVerb } from '../words/englishVerbs';
import { is } from '../words/named';
import { isWordlikeName } from '../words/wordClasses';
import { runsOn } from './boundary';
import { digits, number, numeric, ordinalNumber, year } from './numbers';
import { inDigits } from './numericDates';
import { dateOf, dayOfMonth, exactly } from './occurrences';
import { month, monthName, onDate, relativeMonth, yearOf } from './periods';
import type { DayReading } from './reading';

const gap = phrases('(-|/|.|,|. ,)?');
const anyDate = oneOf(ordinalNumber, number);
const yearAfter = maybe(
  oneOf(
    rule`${gap} ${maybe(calendar.yearWord)} ${year}`((value) => value),
    rule`${numeric(calendar.years)}`((offset, { situation }) => yearOf(situation.today) + offset),
    rule`${skip(token((mark) => mark.glued && is.yearSeparator(mark)))} ${digits(2, 2)}`((value) => value),
  ),
);

/** "Give April 3 copies", "room 5 may be free". */
const isMonthALookalike = (place: Place): boolean =>
  runsOn(place) &&
  !startsAt(calendar.onOrdinal, place.first.previous) &&
  tokensOf(place).some((word) => isWordlikeName(word.key) || is.monthLookalike(word));

const withMonthName: Term<DayReading> = oneOf(
  // A run of days gives its first.
  rule`${monthName} ${anyDate} -|through|thru ${anyDate}`(
    (monthNumber, date, last, place) =>
      date < last &&
      !place.first.next.glued &&
      !runsOn(place) &&
      !startsAt(clock.halves, place.next) &&
      dateOf(date, monthNumber, undefined, place.situation),
  ),
  rule`the? ${anyDate} - ${anyDate} of? ${monthName}`(
    (date, last, monthNumber, { situation }) => date < last && dateOf(date, monthNumber, undefined, situation),
  ),
  rule`the? ${anyDate} (day? of|من|في|-|/|.)? ${monthName} ${yearAfter}`(
    (date, monthNumber, said, { next, situation }) =>
      !(is.modalName(next.previous) && isBaseVerb(next)) && dateOf(date, monthNumber, said, situation),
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

/** "The first Friday of the month", said after it, is next month's. */
function inMonth(nth: number, weekday: number, first: Day, { next, situation }: Place): DayReading | false {
  const day = nthWeekday(first, nth, weekday);
  const hasPassed =
    day < situation.today &&
    first === onDate(situation.today, 1) &&
    !phraseBefore(calendar.relativeMonths, next) &&
    startsAt(calendar.theMonth, next.previous);
  return nth <= 5 && { day: hasPassed ? nthWeekday(addMonths(first, 1), nth, weekday) : day };
}

const withinMonth: Term<DayReading> = oneOf(
  rule`the? ${anyDate} (day? of|من|في)? ${month}`((date, first, place) => {
    const namesNoMonth = startsAt(calendar.theMonth, place.next.previous) && first <= place.situation.today;
    return namesNoMonth
      ? dayOfMonth(date, place.situation)
      : !phraseBefore(calendar.months, place.next) &&
          place.next.previous.kind !== 'number' &&
          exactly(onDate(first, date));
  }),
  rule`${relativeMonth} ,? on? the? ${ordinalNumber}`(
    (first, date, place) => place.first.kind === 'latin' && !runsOn(place) && exactly(onDate(first, date)),
  ),
  rule`the? ${position} ${maybe(calendar.dayWord)} ${weekdayName} ${maybe(calendar.of)} ${month}`(inMonth),
  rule`${weekdayName} ${position} ${calendar.of} ${month}`((weekday, nth, first, place) =>
    inMonth(nth, weekday, first, place),
  ),
  rule`the? ${position} week of ${month} .? ,? on? ${weekdayName}`(
    (nth, first, weekday) => nth <= 5 && { day: nthWeekday(first, nth, weekday) },
  ),
);

const withoutMonth: Term<DayReading> = oneOf(
  rule`${calendar.onDate} ال? ${anyDate}`((date, place) => !runsOn(place) && dayOfMonth(date, place.situation)),
  rule`${calendar.onOrdinal} ${ordinalNumber}`((date, place) => {
    // "The first" and "في الأول" are rarely dates.
    const isVague =
      place.next.previous.kind === 'arabic' ? date === 1 : is.the(place.first) && place.first.next.kind !== 'number';
    return !isVague && !is.partOf(place.next) && !runsOn(place) && dayOfMonth(date, place.situation);
  }),
  rule`by|before|في|قبل ${digits(1, 2)}`(
    (date, place) => date > 12 && !runsOn(place) && dayOfMonth(date, place.situation),
  ),
);

/** A day named by its place in the calendar. */
export const calendarDate: Term<DayReading> = oneOf(withMonthName, withinMonth, inDigits, withoutMonth);
