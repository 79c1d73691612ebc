import { phraseBefore, startsAt } from '../grammar/phrases';
import { maybe, oneOf, rule, skip, token, type Place, type Term } from '../grammar/terms';
import { calendar, clock, numbers } from '../vocabulary';
import { is, looks } from '../words/named';
import { runsOn } from './boundary';
import { and, digits, number, numeric, spelledNumber } from './numbers';
import type { ClockReading } from './reading';

/** Negative minutes count back from the hour. */
function reading(hour: number, minute: number, { first }: Place): ClockReading | null {
  if (hour > 23 || minute > 59 || minute < -59) return null;
  if (minute < 0) return { hour: hour === 1 ? 12 : (hour + 23) % 24, minute: 60 + minute, exact: hour > 12 };
  return { hour, minute, exact: hour > 12 || hour === 0 || (looks.padded(first) && first.next.kind === 'mark') };
}

const spelledHour = rule`${spelledNumber}`((value) => value <= 12 && value);
const hour = oneOf(digits(1, 2), spelledHour, numeric(numbers.hourOrdinals));
/** "Quarter past noon", "ten to midnight". */
const namedHour = numeric(clock.namedHours);
const fraction = numeric(clock.fractions);
const minutes = rule`${oneOf(fraction, number)} ${maybe(clock.minuteWord)}`((value) => value);
// "At 8 and 10" is two times, but ٨ وعشرة is one.
const adjustment = oneOf(
  rule`${and} ${minutes}`((value, { first }) => (first.kind === 'arabic' || value > 12) && value),
  rule`${clock.less} ${minutes}`((value) => -value),
);

/** Shapes that nothing but a time has: "4:30", "half past four", "quarter to five", تسعة إلا ربع. */
const unmistakable = oneOf(
  rule`${digits(1, 2)} : ${digits(2, 2)} (: 00)?`(reading),
  rule`${minutes} ${clock.past} ${maybe(clock.hourWord)} ${hour}`((minute, value, place) => {
    // In "chapter 3 after 5" the first number is not minutes.
    const isCount = place.first.kind === 'number' && is.after(place.first.next);
    return !isCount && !runsOn(place) && reading(value, minute, place);
  }),
  rule`${fraction} ${clock.to} ${hour}`((minute, value, place) => reading(value, -minute, place)),
  rule`${minutes} ${clock.past} ${namedHour}`(
    (minute, value) => minute < 60 && { hour: value % 24, minute, exact: true },
  ),
  rule`${minutes} ${clock.to} ${namedHour}`(
    (minute, value) => minute > 0 && minute < 60 && { hour: value - 1, minute: 60 - minute, exact: true },
  ),
  rule`${digits(1, 2)} h ${digits(2, 2)}`(
    (value, minute) => value < 24 && minute < 60 && { hour: value, minute, exact: true },
  ),
  rule`${digits(2, 2)} h`(
    (value, place) => value > 12 && !is.amountOf(place.next) && !runsOn(place) && reading(value, 0, place),
  ),
  rule`${hour} ${clock.less} ${minutes}`((value, minute, place) => reading(value, -minute, place)),
);

/** Shapes that are a time only beside a word that says so: "4", "2.30", "five thirty", ١٠ ونص, "half 4". */
export const face: Term<ClockReading> = oneOf(
  unmistakable,
  rule`${hour}`((value, place) => reading(value, 0, place)),
  rule`${digits(1, 2)} .? ${digits(2, 2)}`(reading),
  rule`${hour} (-|oh)? ${spelledNumber} ${maybe(clock.minuteWord)}`(
    (value, minute, place) => minute >= 5 && reading(value, minute, place),
  ),
  rule`${hour} ${adjustment} ${maybe(adjustment)}`((value, minute, extra, place) =>
    reading(value, minute + (extra ?? 0), place),
  ),
  rule`half ${hour}`((value, place) => reading(value, 30, place)),
  rule`${minutes} to ${hour}`(
    (minute, value, place) => minute > value && minute % 5 === 0 && reading(value, -minute, place),
  ),
);
const compact = oneOf(
  rule`${digits(3, 4)}`((value, place) => reading(Math.floor(value / 100), value % 100, place)),
  rule`(oh|zero)? ${spelledNumber} hundred`((value, place) => reading(value, 0, place)),
);

/** "1430" after a day or "at". Odd minutes tell a year, or a number of three digits, from a time. */
export const military = rule`${compact}`((time, { first }) => {
  const isDoubtful = first.key.length < 4 || looks.year(first);
  return (!isDoubtful || time.minute % 5 === 0) && { ...time, exact: time.exact || looks.padded(first) };
});

const half = oneOf(
  clock.halves,
  rule`${token((letter) => letter.glued && letter.kind === 'latin' && is.halfLetter(letter))}`(({ key }) => `${key}m`),
);

const inHalf = ({ hour: value, minute }: ClockReading, said: string): ClockReading => ({
  hour: value > 12 ? value : (value % 12) + (said === 'pm' ? 12 : 0),
  minute,
  exact: true,
});

/** "Drawing 4A" and سلك ٥ م are not times, but "at 4a" and الخميس ٥ م are. */
function isUnitOrSuffix({ first, next }: Place): boolean {
  const isOneLetter = first.kind === 'number' && first.next.next === next && is.halfLetter(first.next);
  return (
    isOneLetter && ![clock.atHour, calendar.relativeDays, calendar.weekdays].some((list) => phraseBefore(list, first))
  );
}

/** After "by" or في, a bare number past twelve is a day of the month; and "one by one" is no time. */
function isNotAnHour({ hour: value }: ClockReading, { first, next }: Place): boolean {
  const isBare = first.next.next === next && !is.at(first);
  return isBare && (value > 12 || (is.one(first.previous) && is.one(next.previous)));
}

/** A time on the clock that needs no day beside it to be one. */
export const clockTime: Term<ClockReading> = oneOf(
  unmistakable,
  rule`${maybe(clock.hourWord)} ${oneOf(face, compact)} ${maybe(clock.oClock)} ${half}`(
    (time, said, place) => !isUnitOrSuffix(place) && inHalf(time, said),
  ),
  rule`${clock.hourWord} ${face} ${maybe(clock.oClock)}`((time) => time),
  rule`${clock.atHour} ${face}`((time, place) => !isNotAnHour(time, place) && !runsOn(place) && time),
  rule`half ${hour}`((value, place) => !runsOn(place) && reading(value, 30, place)),
  rule`${face} ${clock.oClock}`((time, { next }) => !startsAt(clock.units, next.previous) && time),
  // عالخمسة
  rule`${face}`((time, { first }) => looks.withAal(first) && time),
  rule`at|by|@|before|around|الساعة ${military}`((time, place) => !runsOn(place) && time),
  rule`${military} hrs|hours|h`((time, { first }) => first.key.length !== 3 && (time.minute > 0 || time.exact) && time),
  // A range gives its start.
  rule`between|from? ${face} ${maybe(half)} -|to|and|till|until ${face} ${half}`((from, own, to, said) =>
    // "11 to 1pm" starts before noon.
    inHalf(from, own ?? (from.hour % 12 > to.hour % 12 ? 'am' : said)),
  ),
  rule`between|بين ${maybe(clock.hourWord)} ${face} ${and} ${skip(face)}`((from, place) => !runsOn(place) && from),
);
