import { dayOfHijri, LONGEST_HIJRI_MONTH, nextHijriDay } from '../../hijri/calendar';
import type { Day } from '../../time/days';
import { phrases, startsAt } from '../grammar/phrases';
import { maybe, oneOf, rule, type Place, type Term } from '../grammar/terms';
import type { Situation } from '../types';
import { calendar, clock } from '../vocabulary';
import { runsOn } from '../when/boundary';
import { digits, number, numeric, ordinalNumber } from '../when/numbers';
import { hijri, is } from './vocabulary';

const CENTURY = 1400;
const MIDDLE = 15;

export const hijriMonth = rule`${maybe(calendar.monthWord)} ${numeric(hijri.months)} ${maybe(hijri.blessed)}`(
  (month) => month,
);

const fullYear = rule`${digits(4, 4)} ${maybe(hijri.era)}`((year) => year > CENTURY && year < CENTURY + 200 && year);
const shortYear = rule`${digits(2, 2)} ${hijri.era}`((year) => CENTURY + year);
const yearAfter = maybe(rule`(,|/|-|من)? ${maybe(calendar.yearWord)} ${fullYear}`((year) => year));

/** "Call Rajab 5 pm" and "pay Ramadan 20 dinars" hold a man's name. */
const goesOn = (place: Place): boolean =>
  runsOn(place) ||
  startsAt(clock.halves, place.next) ||
  (place.next.glued && place.next.next.glued && place.next.next.kind === 'number');

/** A day and a month of the Hijri calendar: "15 Ramadan", آخر شعبان. */
export const hijriDayAndMonth: Term<{ day: number; month: number }> = oneOf(
  rule`the? ${oneOf(ordinalNumber, number)} (day? of|(يوم|أيام)? (من|في)?|-|/)? ${hijriMonth}`(
    (day, month) => day >= 1 && day <= LONGEST_HIJRI_MONTH && { day, month },
  ),
  rule`${hijriMonth} the? ${oneOf(ordinalNumber, digits(1, 2))}`((month, day, place) => {
    const isDate = place.first.kind === 'latin' && day >= 1 && day <= LONGEST_HIJRI_MONTH && !goesOn(place);
    return isDate && { day, month };
  }),
  rule`${numeric(hijri.partsOfMonth)} ${hijriMonth}`((day, month) => ({ day, month })),
  rule`${calendar.startOf} ${hijriMonth}`((month) => ({ day: 1, month })),
  rule`${oneOf(calendar.middleOf, phrases('النصف'))} من? ${hijriMonth}`((month) => ({ day: MIDDLE, month })),
  rule`${calendar.endOf} ${hijriMonth}`((month) => ({ day: LONGEST_HIJRI_MONTH, month })),
  rule`before ${hijriMonth} ends|is over`((month) => ({ day: LONGEST_HIJRI_MONTH, month })),
  rule`ما (يخلص|ينتهي) ${hijriMonth}`((month) => ({ day: LONGEST_HIJRI_MONTH, month })),
);

function dayOf(day: number, month: number, year: number | undefined, { today }: Situation): Day | null {
  if (day < 1 || day > LONGEST_HIJRI_MONTH || month < 1 || month > 12) return null;
  return year ? dayOfHijri({ year, month, day }) : nextHijriDay(month, day, today);
}

const part = digits(1, 2);

export const hijriDate: Term<Day> = oneOf(
  rule`${hijriDayAndMonth} ${yearAfter}`(({ day, month }, year, { situation }) => dayOf(day, month, year, situation)),
  rule`${part} /|-|. ${part} /|-|. ${oneOf(fullYear, shortYear)}`((day, month, year, { situation }) =>
    dayOf(day, month, year, situation),
  ),
  rule`${fullYear} /|-|. ${part} /|-|. ${part} ${maybe(hijri.era)}`((year, month, day, { situation }) =>
    dayOf(day, month, year, situation),
  ),
  rule`${part} /|- ${part} ${hijri.era}`(
    (day, month, { next, situation }) => !is.alsoHours(next.previous) && dayOf(day, month, undefined, situation),
  ),
);
