import { addDays, addMonths, daysFrom, lastDayOfMonth, type Day } from '../../time/days';
import { isWeekend, nextWorkingDay, previousWorkingDay, startOfNextWeek, startOfWeek } from '../../time/workingTime';
import { maybe, oneOf, rule, when, type Term } from '../grammar/terms';
import type { Situation } from '../types';
import { calendar } from '../vocabulary';
import { is, looks } from '../words/named';
import { runsOn } from './boundary';
import { number, numeric, year } from './numbers';

export const dayFrom = (yearNumber: number, month: number, date: number): Day =>
  `${yearNumber}-${String(month).padStart(2, '0')}-${String(date).padStart(2, '0')}`;

export const yearOf = (day: Day): number => Number(day.slice(0, 4));

export const onDate = (day: Day, date: number): Day => `${day.slice(0, 8)}${String(date).padStart(2, '0')}`;

/** The first day of this week, or of one so many weeks away. */
export const weekStart = ({ today, week }: Situation, offset: number): Day =>
  addDays(startOfWeek(today, week), 7 * offset);

export const weekOffset = numeric(calendar.weeks);
export const monthName = oneOf(
  rule`${maybe(calendar.monthWord)} ${numeric(calendar.months)}`((month) => month),
  // مارس-آذار names one month twice.
  rule`${maybe(calendar.monthWord)} ${numeric(calendar.months)} -|/ ${numeric(calendar.months)}`(
    (month, again) => month === again && month,
  ),
  // شهر عشرة.
  rule`*شهر ${number}`(
    (month, place) => month >= 1 && month <= 12 && (is.inOrFrom(place.first.previous) || !runsOn(place)) && month,
  ),
);

/** A part of this week that has passed means the same part of the next. */
const inComingWeek = (day: Day, offset: number, { today }: Situation): Day =>
  offset === 0 && day < today ? addDays(day, 7) : day;

/** The coming one, if this week's has passed or the rest of the week is time off. */
function lastWorkingDay(situation: Situation, offset: number): Day {
  const { today, week } = situation;
  const last = previousWorkingDay(weekStart(situation, offset + 1), week);
  if (offset < 0 || (last >= today && last >= weekStart(situation, offset))) return last;
  const back = nextWorkingDay(offset === 0 ? today : weekStart(situation, offset), week);
  return previousWorkingDay(startOfNextWeek(back, week), week);
}

const firstWorkingDay = (start: Day, { week }: Situation): Day => nextWorkingDay(addDays(start, -1), week);

const midweek = (situation: Situation, offset: number): Day =>
  inComingWeek(
    addDays(weekStart(situation, offset), Math.floor(situation.week.workingDays.length / 2)),
    offset,
    situation,
  );

function weekend(situation: Situation, offset: number): Day | undefined {
  const from = offset === 0 ? situation.today : weekStart(situation, offset);
  return daysFrom(from, 7).find((day) => isWeekend(day, situation.week));
}

export const relativeMonth = rule`${numeric(calendar.relativeMonths)}`((offset, { situation }) =>
  addMonths(onDate(situation.today, 1), offset),
);

const namedMonth = rule`${monthName} ${maybe(year)}`((month, said, { situation: { today } }) => {
  const first = dayFrom(said ?? yearOf(today), month, 1);
  return said || first >= onDate(today, 1) ? first : addMonths(first, 12);
});

/** A month, as its first day. */
export const month: Term<Day> = oneOf(
  relativeMonth,
  namedMonth,
  rule`${calendar.theMonth}`(({ situation }) => onDate(situation.today, 1)),
);

const inMonth = oneOf(calendar.inMonth, when(looks.withBa));

const anyWeek = oneOf(
  weekOffset,
  rule`${calendar.theWeek}`(() => 0),
);
const anyYear = oneOf(
  numeric(calendar.years),
  rule`${calendar.theYear}`(() => 0),
);

/** "The start of the month", said after the 1st, means the coming one. */
const notPast = (day: Day, { today }: Situation): Day =>
  day < today && onDate(day, 1) === onDate(today, 1) ? addMonths(day, 1) : day;

/** The day that a week, a month or a part of one stands for. */
export const period: Term<Day> = oneOf(
  rule`${weekOffset}`((offset, { situation }) =>
    offset > 0 ? firstWorkingDay(weekStart(situation, offset), situation) : lastWorkingDay(situation, offset),
  ),
  rule`${calendar.endOf} ${anyWeek}`((offset, { situation }) => lastWorkingDay(situation, offset)),
  rule`${calendar.endOfWeek}`(({ situation }) => lastWorkingDay(situation, 0)),
  rule`${calendar.startOf} ${anyWeek}`((offset, { situation }) =>
    firstWorkingDay(inComingWeek(weekStart(situation, offset), offset, situation), situation),
  ),
  rule`${calendar.middleOf} ${anyWeek}`((offset, { situation }) => midweek(situation, offset)),
  rule`midweek`(({ situation }) => midweek(situation, 0)),
  rule`${numeric(calendar.weekends)}`((offset, { situation }) => weekend(situation, offset)),
  rule`${relativeMonth}`((first, { situation }) => (first > situation.today ? first : lastDayOfMonth(first))),
  rule`${inMonth} ${namedMonth}`(
    (first, place) => !runsOn(place) && (first > place.situation.today ? first : lastDayOfMonth(first)),
  ),
  rule`${calendar.endOf} ${month}`((first) => lastDayOfMonth(first)),
  rule`${calendar.endOfMonth}`(({ situation }) => lastDayOfMonth(situation.today)),
  rule`${calendar.startOf} ${month}`((first, { situation }) => notPast(first, situation)),
  rule`${calendar.middleOf} ${month}`((first, { situation }) => notPast(onDate(first, 15), situation)),
  rule`${calendar.endOf} ${calendar.theQuarter}`(({ situation: { today } }) =>
    lastDayOfMonth(dayFrom(yearOf(today), Math.ceil(Number(today.slice(5, 7)) / 3) * 3, 1)),
  ),
  rule`${calendar.endOf} ${anyYear}`((offset, { situation }) => dayFrom(yearOf(situation.today) + offset, 12, 31)),
  rule`${calendar.endOfYear}`(({ situation }) => dayFrom(yearOf(situation.today), 12, 31)),
  rule`${maybe(calendar.startOf)} ${numeric(calendar.years)}`(
    (offset, { situation }) => offset > 0 && dayFrom(yearOf(situation.today) + offset, 1, 1),
  ),
);
