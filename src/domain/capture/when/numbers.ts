import { phraseBefore, phrases, startsAt } from '../grammar/phrases';
import { maybe, oneOf, rule, when, type Term } from '../grammar/terms';
import { ANY_DIGITS, type Token } from '../grammar/tokens';
import { calendar, clock, numbers } from '../vocabulary';
import { hasConjunction } from '../words/wordClasses';

export const numeric = (term: Term<string>): Term<number> => rule`${term}`((value) => Number(value));

const anyDigits = phrases(ANY_DIGITS);

/** Digits, with their count limited so that an order number is never read as part of a date. */
export const digits = (fewest: number, most: number): Term<number> =>
  rule`${anyDigits}`(({ first: { key } }) => key.length >= fewest && key.length <= most && Number(key));

/** "And", as a word of its own or attached to the next one. */
export const and = oneOf(phrases('and|و'), when(hasConjunction));

const cardinal = numeric(numbers.cardinals);
const ordinal = numeric(numbers.ordinals);
const sum = (tens: number, units: number): number | null =>
  tens >= 20 && tens % 10 === 0 && units < 10 ? tens + units : null;

export const spelledNumber = oneOf(
  cardinal,
  rule`${cardinal} -? ${cardinal}`(sum),
  rule`${cardinal} ${and} ${cardinal}`((units, tens) => sum(tens, units)),
);

export const number = oneOf(digits(1, 3), spelledNumber);

export const ordinalNumber = oneOf(
  ordinal,
  rule`${digits(1, 2)} st|nd|rd|th`((value) => value),
  rule`${cardinal} -? ${ordinal}`(sum),
  rule`${oneOf(ordinal, numeric(numbers.hourOrdinals))} ${and} ${ordinal}`((units, tens) => sum(tens, units)),
);

export const year = oneOf(
  rule`${digits(4, 4)}`((value) => value >= 1990 && value <= 2100 && value),
  rule`${numbers.twoThousand} ${maybe(and)} ${spelledNumber}`((value) => value >= 10 && 2000 + value),
);

/** "Room 5" and "الفصل ٤", but not "class 6pm". */
export const isLabelled = (at: Token): boolean =>
  at.kind === 'number' &&
  !startsAt(calendar.months, at.next) &&
  !(at.next.kind === 'latin' && startsAt(clock.halves, at.next)) &&
  phraseBefore(numbers.labels, at) !== undefined;
