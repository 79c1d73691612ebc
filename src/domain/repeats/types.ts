import type { Item } from '../records/types';
import type { ClockTime, Day, Instant } from '../time/days';

/** Weekdays count from 0 for Sunday. A `day` that a month lacks falls on its last, so 31 is always the last day. */
export type Pattern =
  | { unit: 'day'; every: number }
  | { unit: 'workingDay' }
  /** The weekdays are in the order of the user's week, so weeks are left out after the last of them. */
  | { unit: 'week'; every: number; weekdays: readonly number[] }
  /** With `working`, it is the month's first working day, or with day 31 its last. With `secondDay`, it comes twice. */
  | { unit: 'month'; every: number; day: number; hijri?: boolean; working?: boolean; secondDay?: number }
  /** An `nth` of -1 is the last such weekday. */
  | { unit: 'monthWeekday'; every: number; weekday: number; nth: number }
  | { unit: 'year'; every: number; month: number; day: number; hijri?: boolean };

export type PatternByMonth = Extract<Pattern, { unit: 'month' | 'monthWeekday' | 'year' }>;

export interface Repeat {
  pattern: Pattern;
  /** The last day on which a turn may fall. */
  until: Day | null;
  /** How many turns there are in all. */
  count: number | null;
}

/** What a turn hands on to the next. */
export type Inherited = Pick<Item, 'title' | 'language' | 'personId' | 'direction' | 'urgency'>;

/** What makes an item one turn of a series. */
export interface Turn {
  seriesId: string;
  repeat: Repeat;
  /** The series' clock time, which it keeps through summer time and travel. */
  time: ClockTime | null;
  /** The user's own reminder, where it was set for the whole series. */
  reminder?: { daysBefore: number; time: ClockTime };
  /** The turn's own day in the series. Moving the item leaves it as it is. */
  day: Day;
  /** 1 for the first turn. Days that were passed over count too. */
  number: number;
  /** How many days before this one got no turn, being past when the turn before them closed. */
  passedOver?: number;
  /** From 2 up once the series was moved back, so that days which it has had can come again under new ids. */
  edition?: number;
  /** What the following turns take instead, where only this one was edited. */
  usual?: Partial<Inherited>;
  /** Later days of the series that were dealt with before this one. */
  settledDays?: readonly Day[];
  /** When the user ended the series with this turn. */
  endedAt?: Instant;
}

export type TurnItem = Item & { turn: Turn };

/** How far an edit or a deletion reaches: this turn, or the rest too. */
export type Scope = 'one' | 'rest';
