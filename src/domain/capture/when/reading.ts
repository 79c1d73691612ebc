import type { ClockTime, Day } from '../../time/days';

export interface DayReading {
  day: Day;
  /** The same words read backwards, for "was due Sunday". Only when they do not say which way they look. */
  earlier?: Day;
  /** It is "tomorrow" or the day after, which someone who is still up may count from yesterday. */
  countsNights?: boolean;
  /** It was named by the Hijri calendar or by a feast. */
  isHijri?: boolean;
}

export interface ClockReading {
  hour: number;
  minute: number;
  /** The hour is on the 24-hour clock. Otherwise it may be morning or evening. */
  exact: boolean;
}

export interface NamedZone {
  /** As typed: "EST", "London time", بتوقيت القاهرة. */
  words: string;
  /** Its key in the table of zones. */
  id: string;
}

/** What a date or time phrase says. */
export interface When {
  date?: DayReading;
  clock?: ClockReading;
  partOfDay?: ClockTime;
  zone?: NamedZone;
  /** It counts only beside a phrase that stands by itself: the "10" of "tomorrow 10". */
  leansOn?: 'previous' | 'next' | 'either';
}
