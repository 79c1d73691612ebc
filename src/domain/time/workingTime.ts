import { addDays, clockTimeOf, dayOf, weekdayOf, type ClockTime, type Day, type Instant } from './days';

/** Both days are included. With `hours` the user works those; without, not at all. */
export interface TimeOff {
  from: Day;
  to: Day;
  hours?: { workStart: ClockTime; workEnd: ClockTime };
}

export interface WorkingWeek {
  /** 0 is Sunday. Never empty. */
  workingDays: readonly number[];
  workStart: ClockTime;
  workEnd: ClockTime;
  timeOff: readonly TimeOff[];
}
type WorkingDays = Pick<WorkingWeek, 'workingDays'>;

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;

export const isWorkingDay = (day: Day, { workingDays }: WorkingDays): boolean => workingDays.includes(weekdayOf(day));

function nearestWorkingDay(day: Day, step: 1 | -1, week: WorkingDays): Day {
  const weekday = weekdayOf(day);
  const distance = WEEKDAYS.findIndex((skipped) => week.workingDays.includes((weekday + 7 + step * (skipped + 1)) % 7));
  return addDays(day, step * (distance + 1));
}

export const nextWorkingDay = (after: Day, week: WorkingDays): Day => nearestWorkingDay(after, 1, week);

export const previousWorkingDay = (before: Day, week: WorkingDays): Day => nearestWorkingDay(before, -1, week);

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
  const time = clockTimeOf(instant);
  return isWorkingDay(dayOf(instant), week) && time >= week.workStart && time < week.workEnd;
}
