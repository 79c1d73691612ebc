import type { ClockTime, Day } from '../time/days';

/** Weekdays count from 0 for Sunday. A `day` that a month lacks falls on its last, so 31 is always the last day. */
export type Pattern =
  | { unit: 'day'; every: number }
  | { unit: 'workingDay' }
  | { unit: 'week'; every: number; weekdays: readonly number[] }
  | { unit: 'month'; every: number; day: number }
  /** An `nth` of -1 is the last such weekday. */
  | { unit: 'monthWeekday'; every: number; weekday: number; nth: number }
  | { unit: 'year'; every: number; month: number; day: number };

export interface Repeat {
  pattern: Pattern;
  /** The last day on which a turn may fall. */
  until: Day | null;
  /** How many turns there are in all. */
  count: number | null;
}

/** What makes an item one turn of a series. */
export interface Turn {
  seriesId: string;
  repeat: Repeat;
  /** The series' clock time, which it keeps through summer time and travel. */
  time: ClockTime | null;
  /** The turn's own day in the series. Moving the item leaves it as it is. */
  day: Day;
  /** 1 for the first turn. */
  number: number;
}
