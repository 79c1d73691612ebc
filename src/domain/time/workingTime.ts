import {
  addDays,
  clockTimeOf,
  dayOf,
  instantAt,
  startOfDay,
  weekdayOf,
  type ClockTime,
  type Day,
  type Instant,
} from './days';

/** The `workEnd` of hours that run to the end of the day. It sorts after every time on the clock. */
export const MIDNIGHT = '24:00';

export interface WorkingHours {
  workStart: ClockTime;
  /** Later than `workStart`. It may be `MIDNIGHT`. */
  workEnd: ClockTime;
}

/** Both days are included. With `hours` the user works those; without, not at all. */
export interface TimeOff {
  from: Day;
  to: Day;
  hours?: WorkingHours;
}

export interface WorkingWeek extends WorkingHours {
  /** 0 is Sunday. Never empty. */
  workingDays: readonly number[];
  timeOff: readonly TimeOff[];
}
type WorkingDays = Pick<WorkingWeek, 'workingDays'>;
type WorkingCalendar = Pick<WorkingWeek, 'workingDays' | 'timeOff'>;

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;

const isWithin = (day: Day, { from, to }: TimeOff): boolean => from <= day && day <= to;

/** The period for which the user is away on `day`. Being away outranks a period of other hours. */
const awayOn = (day: Day, { timeOff }: Pick<WorkingWeek, 'timeOff'>): TimeOff | undefined =>
  timeOff.find((period) => !period.hours && isWithin(day, period));

/** By the week's shape alone, whatever time off there is. */
export const isWeekend = (day: Day, { workingDays }: WorkingDays): boolean => !workingDays.includes(weekdayOf(day));

export const isWorkingDay = (day: Day, week: WorkingCalendar): boolean => !isWeekend(day, week) && !awayOn(day, week);

/** The hours that hold on `day`, worked or not. Of two periods with other hours, the one added later wins. */
export const hoursOn = (day: Day, week: WorkingWeek): WorkingHours =>
  week.timeOff.reduce<WorkingHours>(
    (hours, period) => (period.hours && isWithin(day, period) ? period.hours : hours),
    week,
  );

export const workStartOn = (day: Day, week: WorkingWeek): Instant => instantAt(day, hoursOn(day, week).workStart);

export function workEndOn(day: Day, week: WorkingWeek): Instant {
  const { workEnd } = hoursOn(day, week);
  return workEnd === MIDNIGHT ? startOfDay(addDays(day, 1)) : instantAt(day, workEnd);
}

/** The end of work as a due time, which must stay on its day. */
export const closingTime = ({ workEnd }: WorkingHours): ClockTime => (workEnd === MIDNIGHT ? '23:59' : workEnd);

/** A `workEnd` from the time that a clock shows for it. */
export const asWorkEnd = (time: ClockTime): ClockTime => (time === '00:00' ? MIDNIGHT : time);

export const onTheClock = (time: ClockTime): ClockTime => (time === MIDNIGHT ? '00:00' : time);

// A period is passed in one step, so its length costs nothing.
function nearestWorkingDay(day: Day, step: 1 | -1, week: WorkingCalendar): Day {
  const weekday = weekdayOf(day);
  const distance = WEEKDAYS.findIndex((skipped) => week.workingDays.includes((weekday + 7 + step * (skipped + 1)) % 7));
  const nearest = addDays(day, step * (distance + 1));
  const away = awayOn(nearest, week);
  return away ? nearestWorkingDay(step > 0 ? away.to : away.from, step, week) : nearest;
}

export const nextWorkingDay = (after: Day, week: WorkingCalendar): Day => nearestWorkingDay(after, 1, week);

export const previousWorkingDay = (before: Day, week: WorkingCalendar): Day => nearestWorkingDay(before, -1, week);

/** The working day after the longest run of days off; on a tie, the earliest counting from Sunday. */
export function firstWeekday({ workingDays }: WorkingDays): number {
  const daysOffBefore = (weekday: number): number =>
    WEEKDAYS.findIndex((skipped) => workingDays.includes((weekday + 6 - skipped) % 7));
  return WEEKDAYS.filter((weekday) => workingDays.includes(weekday)).reduce((first, weekday) =>
    daysOffBefore(weekday) > daysOffBefore(first) ? weekday : first,
  );
}

export const startOfWeek = (day: Day, week: WorkingDays): Day =>
  addDays(day, -((weekdayOf(day) - firstWeekday(week) + 7) % 7));

export const startOfNextWeek = (day: Day, week: WorkingDays): Day => addDays(startOfWeek(day, week), 7);

/** The last day of what the app calls this week, which always holds tomorrow. */
export function lastDayOfThisWeek(today: Day, week: WorkingDays): Day {
  const lastDay = addDays(startOfNextWeek(today, week), -1);
  return lastDay === today ? addDays(today, 1) : lastDay;
}

export function isWorkingTime(instant: Instant, week: WorkingWeek): boolean {
  const [day, time] = [dayOf(instant), clockTimeOf(instant)];
  const { workStart, workEnd } = hoursOn(day, week);
  return isWorkingDay(day, week) && time >= workStart && time < workEnd;
}
