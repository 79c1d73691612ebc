import { addDays, weekdayFrom, weekdayOf, type Day } from '../../time/days';
import { startsAt } from '../grammar/phrases';
import { maybe, oneOf, rule, skip, type Term } from '../grammar/terms';
import { hijriDay } from '../hijri';
import type { Token } from '../grammar/tokens';
import type { Situation } from '../types';
import { calendar, clock, links, numbers } from '../vocabulary';
import { is, looks } from '../words/named';
import { hasConjunction } from '../words/wordClasses';
import { runsOn } from './boundary';
import { calendarDate } from './calendarDates';
import { number, numeric, ordinalNumber } from './numbers';
import { shortNumericDate } from './numericDates';
import { dayOfMonth } from './occurrences';
import { period, weekOffset, weekStart } from './periods';
import type { DayReading } from './reading';

const weekday = oneOf(
  numeric(calendar.weekdays),
  rule`${numeric(calendar.looseWeekdays)}`((value, place) => {
    const { previous } = place.first;
    const isWord = is.beforeSatOrWed(previous) || is.afterSat(place.next);
    return !isWord && !runsOn(place) && value;
  }),
);

const coming = ({ today }: Situation, day: number): Day => weekdayFrom(addDays(today, 1), day);
const latest = ({ today }: Situation, day: number): Day => weekdayFrom(addDays(today, -7), day);
const inWeek = (situation: Situation, offset: number, day: number): DayReading => ({
  day: weekdayFrom(weekStart(situation, offset), day),
});
const todayOrComing = (situation: Situation, day: number): DayReading => ({
  day: weekdayFrom(situation.today, day),
  earlier: latest(situation, day),
});

const byWeekday: Term<DayReading> = oneOf(
  rule`${weekday}`((day, { first, situation }) =>
    looks.withHal(first)
      ? todayOrComing(situation, day)
      : { day: coming(situation, day), earlier: latest(situation, day) },
  ),
  rule`${calendar.thisBefore} ${weekday}`((day, { situation }) => todayOrComing(situation, day)),
  rule`${weekday} ${calendar.thisAfter}`(
    (day, { next, situation }) => !startsAt(calendar.theWeek, next) && todayOrComing(situation, day),
  ),
  rule`${calendar.nextBefore} ${weekday}`((day, { situation }) => inWeek(situation, 1, day)),
  rule`${calendar.nextBefore} ${skip(weekday)} ${clock.or} ${weekday}`((day, { situation }) =>
    inWeek(situation, 1, day),
  ),
  rule`${calendar.comingBefore} ${weekday}`((day, { situation }) => ({ day: coming(situation, day) })),
  rule`${weekday} ${calendar.comingAfter}`((day, { situation }) => ({ day: coming(situation, day) })),
  rule`${calendar.lastBefore} ${weekday}`((day, { situation }) => ({ day: latest(situation, day) })),
  rule`${weekday} ${calendar.lastAfter}`((day, { situation }) => ({ day: latest(situation, day) })),
  rule`the? ${weekday} ${calendar.weekAfter}`((day, { situation }) => ({ day: addDays(coming(situation, day), 7) })),
  rule`${maybe(calendar.thisBefore)} ${weekday} ${maybe(calendar.of)} ${weekOffset}`((day, offset, { situation }) =>
    inWeek(situation, offset, day),
  ),
  rule`${numeric(calendar.countedWeekdays)} ${weekOffset}`((day, offset, { situation }) =>
    inWeek(situation, offset, day),
  ),
  rule`${weekOffset} (,? (on|by)|-|,|في? *يوم)? ${weekday}`((offset, day, { situation }) =>
    inWeek(situation, offset, day),
  ),
  rule`${number} ${oneOf(weekday, numeric(calendar.countedWeekdays))} from now|later`((count, day, { situation }) => ({
    day: addDays(coming(situation, day), 7 * (count - 1)),
  })),
);

const relativeDay: Term<DayReading> = oneOf(
  rule`${numeric(calendar.relativeDays)}`((offset, { first, next, situation }) => {
    // اليوم is also "the day", as in اليوم الوطني and اليوم الأول.
    const isTheDay = is.today(first) && is.kindOfDay(next);
    return !isTheDay && { day: addDays(situation.today, offset), countsNights: offset > 0 };
  }),
  rule`${numeric(calendar.looseRelativeDays)}`(
    (offset, place) =>
      !runsOn(place) && !startsAt(links.determiner, place.next) && { day: addDays(place.situation.today, offset) },
  ),
);

/** In "Thursday 7 pm" the number is the hour, even when Thursday is the 7th. */
const followsHour = (next: Token): boolean =>
  (hasConjunction(next) && startsAt(numbers.cardinals, next)) ||
  [clock.halves, clock.oClock, clock.fractions, clock.less, clock.partsOfDay, clock.partsAfterDay].some((list) =>
    startsAt(list, next),
  );

const falls = (date: DayReading | null, day: number): DayReading | false =>
  date !== null && weekdayOf(date.day) === day && date;
const namedWeekday =
  rule`${maybe(oneOf(calendar.thisBefore, calendar.nextBefore))} ${weekday} ${maybe(calendar.comingAfter)}`(
    (day) => day,
  );

/** A phrase that names one day. Where a weekday comes with a date, the date decides. */
export const day: Term<DayReading> = oneOf(
  relativeDay,
  byWeekday,
  calendarDate,
  hijriDay,
  rule`${skip(namedWeekday)} (,|-|الموافق)? ${hijriDay}`((date) => date),
  rule`${period}`((value) => ({ day: value })),
  rule`next ${calendarDate}`((date) => date),
  rule`${skip(namedWeekday)} (,|-|الموافق)? ${calendarDate}`((date) => date),
  rule`${skip(namedWeekday)} ,? the? ${ordinalNumber}`(
    (date, place) => !runsOn(place) && dayOfMonth(date, place.situation),
  ),
  rule`${namedWeekday} ${number}`(
    (value, date, place) =>
      !runsOn(place) && !followsHour(place.next) && falls(dayOfMonth(date, place.situation), value),
  ),
  rule`${namedWeekday} ${shortNumericDate}`((value, { date }) => falls(date, value)),
  rule`${relativeDay} (,|*يوم)? ${weekday}`(falls),
  rule`${weekday} ${relativeDay}`((value, date) => falls(date, value)),
);
