import { addDays, addMonths, clockTimeOf, dayOf, instantAt, MINUTE, type Day } from '../../time/days';
import { nextWorkingDay, previousWorkingDay } from '../../time/workingTime';
import { startsAt } from '../grammar/phrases';
import { maybe, oneOf, rule, skip, type Place, type Term } from '../grammar/terms';
import type { Situation } from '../types';
import { clock, requests } from '../vocabulary';
import { is } from '../words/named';
import { runsOn } from './boundary';
import { day } from './days';
import { and, digits, number, numeric, spelledNumber } from './numbers';
import type { When } from './reading';

interface Amount {
  count: number;
  unit: string;
}

const SIZES: Record<string, { months?: number; days?: number; minutes?: number }> = {
  minute: { minutes: 1 },
  hour: { minutes: 60 },
  day: { days: 1 },
  week: { days: 7 },
  fortnight: { days: 14 },
  month: { months: 1 },
  year: { months: 12 },
};
const DAYS_IN_A_MONTH = 30;

const count = oneOf(
  number,
  numeric(clock.amounts),
  rule`${number} ${clock.andAHalf}`((whole) => whole + 0.5),
  rule`${digits(1, 2)} . 5`((whole) => whole + 0.5),
  // Of "2 or 3 days", the later is the deadline.
  rule`${skip(number)} -|to|or|أو|إلى ${number}`((most) => most),
);

const plainAmount = oneOf<Amount>(
  rule`${count} more? ${clock.units}`((value, unit) => ({ count: value, unit })),
  rule`(ثلث|تلت) ساعة`(() => ({ count: 20, unit: 'minute' })),
  rule`${clock.oneUnit}`((unit) => ({ count: 1, unit })),
  rule`${clock.twoUnits}`((unit) => ({ count: 2, unit })),
  // يومين تلاتة is "two or three days".
  rule`${clock.twoUnits} أو? ${spelledNumber}`(
    (unit, most, place) => most === 3 && !runsOn(place) && { count: most, unit },
  ),
  rule`${skip(clock.oneUnit)} أو|ولا ${clock.twoUnits}`((unit) => ({ count: 2, unit })),
);
const amount = oneOf(
  plainAmount,
  rule`${plainAmount} ${clock.andAHalf}`(({ count: whole, unit }) => ({ count: whole + 0.5, unit })),
  rule`${digits(1, 2)} h ${digits(2, 2)}`((hours, minutes) => ({ count: hours * 60 + minutes, unit: 'minute' })),
  rule`${plainAmount} (وربع|و ربع)`(({ count: whole, unit }) => ({ count: whole + 0.25, unit })),
  rule`${plainAmount} إلا ربع`(({ count: whole, unit }) => ({ count: whole - 0.25, unit })),
  rule`${plainAmount} or two`(({ unit }) => ({ count: 2, unit })),
);
const more = maybe(rule`,? ${maybe(and)} ${amount}`((value) => value));
const duration = oneOf(
  rule`${amount} ${more} ${more} ${more}`((a, b, c, d) => [a, b, c, d].flatMap((value) => value ?? [])),
);

function shift(from: Day, amounts: Amount[], sign: 1 | -1, { now, week }: Situation): When {
  let reached = from;
  let minutes = 0;
  for (const { count: times, unit } of amounts) {
    const { months = 0, days = 0, minutes: unitMinutes = 0 } = SIZES[unit] ?? {};
    const wholeMonths = Math.floor(months * times);
    if (wholeMonths) reached = addMonths(reached, sign * wholeMonths);
    reached = addDays(reached, sign * Math.round(days * times + (months * times - wholeMonths) * DAYS_IN_A_MONTH));
    minutes += sign * unitMinutes * times;
    for (let left = unit === 'workingDay' ? times : 0; left > 0; left--) {
      reached = (sign > 0 ? nextWorkingDay : previousWorkingDay)(reached, week);
    }
  }
  if (!minutes) return { date: { day: reached } };
  const start = reached === dayOf(now) ? now : instantAt(reached, clockTimeOf(now));
  const end = new Date(start + minutes * MINUTE);
  return {
    date: { day: dayOf(end.getTime()) },
    clock: { hour: end.getHours(), minute: end.getMinutes(), exact: true },
  };
}

const fromToday = (amounts: Amount[], sign: 1 | -1, { situation }: Place): When =>
  shift(situation.today, amounts, sign, situation);

/** "In a 2 day workshop", "في يوم الميلاد", "بعد ساعة من الاجتماع": the length belongs to something else. */
function isNotFromNow(place: Place): boolean {
  const { first, next } = place;
  const isOneUnit = startsAt(clock.oneUnit, first.next) && first.next.next === next;
  if (is.partOf(next) || (isOneUnit && (is.inOrFrom(first) || next.kind === 'number'))) return true;
  return (isOneUnit || is.singularUnit(next.previous)) && runsOn(place);
}

/** A length of time counted from now or from another day. */
export const offset: Term<When> = oneOf(
  rule`${clock.within} ${duration} ${maybe(clock.fromNow)}`(
    (amounts, place) => !isNotFromNow(place) && fromToday(amounts, 1, place),
  ),
  // A reminder for ten minutes
  rule`for ${duration}`(
    (amounts, place) =>
      startsAt(requests.notice, place.first.previous) &&
      !startsAt(clock.beforeDay, place.next) &&
      !isNotFromNow(place) &&
      fromToday(amounts, 1, place),
  ),
  rule`within the hour`((place) => fromToday([{ count: 1, unit: 'hour' }], 1, place)),
  rule`${duration} ${clock.fromNow}`((amounts, place) => fromToday(amounts, 1, place)),
  rule`${duration} ${clock.ago}`((amounts, place) => fromToday(amounts, -1, place)),
  rule`${clock.since} ${duration}`((amounts, place) => !isNotFromNow(place) && fromToday(amounts, -1, place)),
  rule`${maybe(clock.within)} ${duration} ${clock.afterDay} ${day}`((amounts, from, { situation }) =>
    shift(from.day, amounts, 1, situation),
  ),
  rule`${duration} ${clock.beforeDay} ${day}`((amounts, from, { situation }) =>
    shift(from.day, amounts, -1, situation),
  ),
  rule`in? ${count} (week|weeks) on? ${day}`((weeks, from, { situation }) =>
    shift(from.day, [{ count: weeks, unit: 'week' }], 1, situation),
  ),
);
