import { addDays, addMonths, daysFrom, lastDayOfMonth, type Day } from '../../days';
import { isWorkingDay, previousWorkingDay, startOfWeek } from '../../workingTime';
import { maybe, oneOf, rule, type Term } from '../grammar/terms';
import type { Setting } from '../types';
import { calendar } from '../vocabulary';
import { runsOn } from './boundary';
import { numeric, year } from './numbers';

export const dayFrom = (yearNumber: number, month: number, date: number): Day =>
  `${yearNumber}-${String(month).padStart(2, '0')}-${String(date).padStart(2, '0')}`;

export const yearOf = (day: Day): number => Number(day.slice(0, 4));

export const onDate = (day: Day, date: number): Day => `${day.slice(0, 8)}${String(date).padStart(2, '0')}`;

/** The first day of this week, or of one so many weeks away. */
export const weekStart = ({ today, week }: Setting, offset: number): Day =>
  addDays(startOfWeek(today, week), 7 * offset);

export const weekOffset = numeric(calendar.weeks);
export const monthName = rule`${maybe(calendar.monthWord)} ${numeric(calendar.months)}`((_, month) => month);

/** A part of this week that has passed means the same part of the next. */
const inComingWeek = (day: Day, offset: number, { today }: Setting): Day =>
  offset === 0 && day < today ? addDays(day, 7) : day;

const lastWorkingDay = (setting: Setting, offset: number): Day =>
  inComingWeek(previousWorkingDay(weekStart(setting, offset + 1), setting.week), offset, setting);

const midweek = (setting: Setting, offset: number): Day =>
  inComingWeek(addDays(weekStart(setting, offset), Math.floor(setting.week.workingDays.length / 2)), offset, setting);

function weekend(setting: Setting, offset: number): Day | undefined {
  const from = offset === 0 ? setting.today : weekStart(setting, offset);
  return daysFrom(from, 7).find((day) => !isWorkingDay(day, setting.week));
}

const relativeMonth = rule`${numeric(calendar.relativeMonths)}`((offset, { setting }) =>
  addMonths(onDate(setting.today, 1), offset),
);

const namedMonth = rule`${monthName} ${maybe(year)}`((month, said, { setting: { today } }) => {
  const first = dayFrom(said ?? yearOf(today), month, 1);
  return said || first >= onDate(today, 1) ? first : addMonths(first, 12);
});

/** A month, as its first day. */
export const month: Term<Day> = oneOf(
  relativeMonth,
  namedMonth,
  rule`${calendar.theMonth}`((_, { setting }) => onDate(setting.today, 1)),
);

const anyWeek = oneOf(
  weekOffset,
  rule`${calendar.theWeek}`(() => 0),
);
const anyYear = oneOf(
  numeric(calendar.years),
  rule`${calendar.theYear}`(() => 0),
);

/** "The start of the month", said after the 1st, means the coming one. */
const notPast = (day: Day, { today }: Setting): Day =>
  day < today && onDate(day, 1) === onDate(today, 1) ? addMonths(day, 1) : day;

/** The day that a week, a month or a part of one stands for. */
export const period: Term<Day> = oneOf(
  rule`${weekOffset}`((offset, { setting }) =>
    offset > 0 ? weekStart(setting, offset) : lastWorkingDay(setting, offset),
  ),
  rule`${calendar.endOf} ${anyWeek}`((_, offset, { setting }) => lastWorkingDay(setting, offset)),
  rule`${calendar.endOfWeek}`((_, { setting }) => lastWorkingDay(setting, 0)),
  rule`${calendar.startOf} ${anyWeek}`((_, offset, { setting }) =>
    inComingWeek(weekStart(setting, offset), offset, setting),
  ),
  rule`${calendar.middleOf} ${anyWeek}`((_, offset, { setting }) => midweek(setting, offset)),
  rule`midweek`(({ setting }) => midweek(setting, 0)),
  rule`${numeric(calendar.weekends)}`((offset, { setting }) => weekend(setting, offset)),
  rule`${relativeMonth}`((first, { setting }) => (first > setting.today ? first : lastDayOfMonth(first))),
  rule`${calendar.inMonth} ${namedMonth}`(
    (_, first, place) => !runsOn(place) && (first > place.setting.today ? first : lastDayOfMonth(first)),
  ),
  rule`${calendar.endOf} ${month}`((_, first) => lastDayOfMonth(first)),
  rule`${calendar.endOfMonth}`((_, { setting }) => lastDayOfMonth(setting.today)),
  rule`${calendar.startOf} ${month}`((_, first, { setting }) => notPast(first, setting)),
  rule`${calendar.middleOf} ${month}`((_, first, { setting }) => notPast(onDate(first, 15), setting)),
  rule`${calendar.endOf} ${calendar.theQuarter}`((_, __, { setting: { today } }) =>
    lastDayOfMonth(dayFrom(yearOf(today), Math.ceil(Number(today.slice(5, 7)) / 3) * 3, 1)),
  ),
  rule`${calendar.endOf} ${anyYear}`((_, offset, { setting }) => dayFrom(yearOf(setting.today) + offset, 12, 31)),
  rule`${calendar.endOfYear}`((_, { setting }) => dayFrom(yearOf(setting.today), 12, 31)),
  rule`${maybe(calendar.startOf)} ${numeric(calendar.years)}`(
    (_, offset, { setting }) => offset > 0 && dayFrom(yearOf(setting.today) + offset, 1, 1),
  ),
);
