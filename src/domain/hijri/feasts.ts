import type { Day } from '../time/days';
import { dayOfHijri, hijriDateOf, LONGEST_HIJRI_MONTH, nextHijriDay } from './calendar';

const DATES = {
  ramadan: { month: 9, first: 1, last: LONGEST_HIJRI_MONTH },
  fitr: { month: 10, first: 1, last: 3 },
  adha: { month: 12, first: 10, last: 13 },
} as const;

export type FeastName = keyof typeof DATES;

/** Both days are included. */
export interface Feast {
  name: FeastName;
  from: Day;
  to: Day;
}

/** The one under way on `today`, or else the next. */
export function comingFeast(name: FeastName, today: Day): Feast {
  const { month, first, last } = DATES[name];
  const to = nextHijriDay(month, last, today);
  return { name, from: dayOfHijri({ ...hijriDateOf(to), day: first }), to };
}

/** Ramadan and each Eid, under way or next, the nearest first. */
export const comingFeasts = (today: Day): Feast[] =>
  (['ramadan', 'fitr', 'adha'] as const)
    .map((name) => comingFeast(name, today))
    .sort((a, b) => (a.from < b.from ? -1 : 1));
