import { dayOfHijri, hijriDateOf, LONGEST_HIJRI_MONTH, nextHijriDay } from '../../hijri/calendar';
import { comingFeast } from '../../hijri/feasts';
import { addDays, type Day } from '../../time/days';
import { nextWorkingDay, previousWorkingDay } from '../../time/workingTime';
import { startsAt } from '../grammar/phrases';
import { maybe, oneOf, rule, when, type Place, type Term } from '../grammar/terms';
import { byLength, isUnderADay, length, shifted, type Length } from '../repeats/lengths';
import type { Situation } from '../types';
import { runsOn } from '../when/boundary';
import { ordinalNumber } from '../when/numbers';
import { verbClassOf } from '../words/verbs';
import { hijriMonth } from './dates';
import { hijri, is } from './vocabulary';

/** An Eid or a Hijri month. */
interface Season {
  from: Day;
  to: Day;
  /** Work stops from this day, where that is earlier. */
  offFrom?: Day;
}

/** The one under way on a day, or else the next. */
type Coming = (day: Day) => Season;

const RAMADAN = 9;

function comingEid(name: string, day: Day): Season {
  const [fitr, adha] = [comingFeast('fitr', day), comingFeast('adha', day)];
  const isAdha = name === 'any' ? adha.from < fitr.from : name === 'adha';
  // The day of Arafah is off too.
  return isAdha ? { ...adha, offFrom: addDays(adha.from, -1) } : fitr;
}

function comingMonth(month: number, day: Day): Season {
  const to = nextHijriDay(month, LONGEST_HIJRI_MONTH, day);
  return { from: dayOfHijri({ ...hijriDateOf(to), day: 1 }), to };
}

const eid = rule`${maybe(hijri.holidayBefore)} ${hijri.eids} ${maybe(hijri.blessed)} ${maybe(hijri.holidayAfter)}`(
  (name, place): Coming | false => !is.moreOfAName(place.next) && ((day) => comingEid(name, day)),
);

export const season: Term<Coming> = oneOf(
  eid,
  rule`${hijriMonth}`(
    (month, place): Coming | false => !is.moreOfAName(place.next) && ((day) => comingMonth(month, day)),
  ),
);

/** Ramadan is over for work only when its Eid is. */
const holiday: Term<Coming> = oneOf(
  eid,
  rule`${hijri.hajj}`((): Coming => (day) => comingEid('adha', day)),
  rule`${hijriMonth}`(
    (month, place): Coming | false =>
      !is.moreOfAName(place.next) && ((day) => (month === RAMADAN ? comingEid('fitr', day) : comingMonth(month, day))),
  ),
);

/** One that has begun is too late to get ahead of. */
function notBegun(coming: Coming, today: Day): Season {
  const first = coming(today);
  return first.from > today ? first : coming(addDays(first.to, 1));
}

function lastWorkingDayBefore(coming: Coming, { today, week }: Situation): Day {
  const { from, offFrom = from } = notBegun(coming, today);
  const day = previousWorkingDay(offFrom, week);
  return day < today ? today : day;
}

const inDays = (term: Term<Length>): Term<Length> => rule`${term}`((value) => !isUnderADay(value) && value);

const during = oneOf(hijri.during, when(is.withAttachedIn));

/** "Signed by Rajab", اتصل على رمضان and اتصل برمضان are about a man. */
const isPerson = ({ first, next }: Place): boolean =>
  startsAt(hijri.months, next.previous) &&
  (is.beforeAMan(first) || (first.next === next && verbClassOf(first.previous) === 'contact'));

export const feastDay: Term<Day> = oneOf(
  rule`${hijri.before} ${season} ${maybe(hijri.begins)}`(
    (coming, { first, situation }) => !is.week(first.previous) && lastWorkingDayBefore(coming, situation),
  ),
  rule`${hijri.before} ${hijri.hajj}`(({ situation }) =>
    lastWorkingDayBefore((day) => comingEid('adha', day), situation),
  ),
  rule`${hijri.after} ${holiday} ${maybe(hijri.straight)}`(
    (coming, { first, situation: { today, week } }) =>
      !is.week(first.previous) && nextWorkingDay(coming(today).to, week),
  ),
  rule`${inDays(length)} ${hijri.before} ${season}`((span, coming, { situation }) =>
    shifted(notBegun(coming, situation.today).from, span, -1),
  ),
  rule`${hijri.before} ${season} ${inDays(byLength)}`((coming, span, { situation }) =>
    shifted(notBegun(coming, situation.today).from, span, -1),
  ),
  rule`${inDays(length)} ${hijri.after} ${season}`((span, coming, { situation }) =>
    shifted(coming(situation.today).to, span),
  ),
  rule`${hijri.after} ${season} ${inDays(byLength)}`((coming, span, { situation }) =>
    shifted(coming(situation.today).to, span),
  ),
  rule`the? ${ordinalNumber} ${hijri.dayOf} ${eid}`((nth, coming, { situation }) => {
    const { from, to } = coming(situation.today);
    return addDays(from, nth - 1) <= to && addDays(from, nth - 1);
  }),
  rule`${eid} day`((coming, { situation }) => coming(situation.today).from),
  rule`the day ${hijri.before} ${season}`((coming, { situation }) =>
    addDays(notBegun(coming, situation.today).from, -1),
  ),
  rule`${hijri.eve} ${eid}`((coming, { situation }) => addDays(notBegun(coming, situation.today).from, -1)),
  rule`${during} ${season} day?`((coming, place) => {
    const { today } = place.situation;
    const { from, to } = coming(today);
    return !runsOn(place) && !isPerson(place) && (from >= today ? from : to);
  }),
  rule`${hijri.namedDays}`((date, { situation }) => {
    const [month = 1, day = 1] = date.split(' ').map(Number);
    return nextHijriDay(month, day, situation.today);
  }),
);
