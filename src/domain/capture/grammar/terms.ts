import type { Situation } from '../types';
import { NO_MATCH, phrases, type Match } from './phrases';
import { canStart, EMPTY, startsOfChoice, startsOfSequence, type Starts } from './starts';
import type { Span, Token } from './tokens';

/** A part of the grammar: it returns every reading that starts at a token. */
export interface Term<Value> {
  (at: Token, situation: Situation): readonly Match<Value>[];
  starts?: Starts;
  isSkipped?: boolean;
}

/** A term that must match but gives a rule no value: a list of words, a test, or any term inside `skip`. */
export type Skipped = Term<unknown> & { isSkipped: true };

const startingWith = <Value>(starts: Starts | undefined, term: Term<Value>): Term<Value> =>
  Object.assign(term, { starts });

const madeOf = <Value>(parts: Term<unknown>[], starts: Starts | undefined, term: Term<Value>): Term<Value> =>
  Object.assign(term, { starts, isSkipped: parts.every(({ isSkipped }) => isSkipped) });

export interface Found<Value> extends Span {
  value: Value;
}

/** Where a rule matched, for the checks and sums that it makes. */
export interface Place extends Span {
  situation: Situation;
}

type ValuesOf<Terms> = Terms extends [infer First, ...infer Rest]
  ? [...(First extends Skipped ? [] : First extends Term<infer Value> ? [Value] : never), ...ValuesOf<Rest>]
  : [];
type Refusal = null | undefined | false;

/**
 * A sequence of fixed words (see `meanings`) and terms. `read` gets the value of each term that is not skipped, then
 * the place, and returns the meaning, or null, undefined or false to refuse the match:
 *
 *     rule`${dayNumber} of? ${month}`((day, month, { situation }) => …)
 */
export function rule<Terms extends Term<unknown>[]>(patterns: TemplateStringsArray, ...terms: Terms) {
  const steps = patterns.flatMap((pattern, position): Term<unknown>[] => [
    ...(pattern.trim() ? [phrases(pattern)] : []),
    ...terms.slice(position, position + 1),
  ]);
  const starts = startsOfSequence(steps.map((step) => step.starts));
  return <Value>(read: (...args: [...ValuesOf<Terms>, Place]) => Value | Refusal): Term<Value> => {
    const values: unknown[] = [];
    function walk(position: number, first: Token, at: Token, situation: Situation): readonly Match<Value>[] {
      const step = steps[position];
      if (!step) {
        const value = read(...(values as ValuesOf<Terms>), { first, next: at, situation });
        return value === null || value === undefined || value === false ? NO_MATCH : [{ value, next: at }];
      }
      const readings = step(at, situation);
      let matches: readonly Match<Value>[] = NO_MATCH;
      if (readings.length === 0) return matches;
      for (const { value, next } of readings) {
        if (!step.isSkipped) values.push(value);
        matches = joined(matches, walk(position + 1, first, next, situation));
        if (!step.isSkipped) values.pop();
      }
      return matches;
    }
    return startingWith(starts, (at, situation) => (canStart(starts, at) ? walk(0, at, at, situation) : NO_MATCH));
  };
}

const joined = <Item>(a: readonly Item[], b: readonly Item[]): readonly Item[] =>
  a.length === 0 ? b : b.length === 0 ? a : [...a, ...b];

let memoSlots = 0;

/** Works something out once per token. */
export function cached<Value, Rest extends unknown[]>(
  compute: (at: Token, ...rest: Rest) => Value,
): (at: Token, ...rest: Rest) => Value {
  const slot = memoSlots++;
  return (at, ...rest) => (at.memo[slot] ??= compute(at, ...rest)) as Value;
}

/** Of two readings of the same length, the one listed first wins. */
export function oneOf(...terms: Skipped[]): Skipped;
export function oneOf<Value>(...terms: Term<Value>[]): Term<Value>;
export function oneOf<Value>(...terms: Term<Value>[]): Term<Value> {
  const starts = startsOfChoice(terms.map((term) => term.starts));
  const read = cached((at, situation: Situation) =>
    terms.reduce<readonly Match<Value>[]>((matches, term) => joined(matches, term(at, situation)), NO_MATCH),
  );
  return madeOf(terms, starts, (at, situation) => (canStart(starts, at) ? read(at, situation) : NO_MATCH));
}

export function maybe(term: Skipped): Skipped;
export function maybe<Value>(term: Term<Value>): Term<Value | undefined>;
export function maybe<Value>(term: Term<Value>): Term<Value | undefined> {
  return madeOf([term], startsOfChoice([term.starts, EMPTY]), (at, situation) =>
    joined<Match<Value | undefined>>(term(at, situation), [{ value: undefined, next: at }]),
  );
}

/** Matches without taking any token. */
export function ahead(term: Skipped): Skipped;
export function ahead<Value>(term: Term<Value>): Term<Value>;
export function ahead<Value>(term: Term<Value>): Term<Value> {
  return madeOf([term], term.starts, (at, situation) => term(at, situation).map(({ value }) => ({ value, next: at })));
}

/** The same term, for a rule that has no use for its value. */
export const skip = (term: Term<unknown>): Skipped =>
  Object.assign(
    startingWith(term.starts, (at, situation) => term(at, situation)),
    { isSkipped: true as const },
  );

/** Optional wording, for a rule that must know whether it was there. */
export const said = (wording: Skipped): Term<true | undefined> => maybe(rule`${wording}`(() => true as const));

/** Matches, without taking it, a token that passes the test. */
export const when = (test: (at: Token) => boolean): Skipped =>
  skip(startingWith(EMPTY, (at) => (test(at) ? [{ value: true, next: at }] : NO_MATCH)));

/** Takes one token that passes the test. */
export const token =
  (test: (at: Token) => boolean): Term<Token> =>
  (at) =>
    test(at) ? [{ value: at, next: at.next }] : NO_MATCH;

export function longest<Value>(matches: readonly Match<Value>[]): Match<Value> | undefined {
  let best = matches[0];
  for (const match of matches) if (best && match.next.start > best.next.start) best = match;
  return best;
}

/** Reads from left to right, taking the longest match at each token. Matches never overlap. */
export function scan<Value>(term: Term<Value>, span: Span, situation: Situation): Found<Value>[] {
  const found: Found<Value>[] = [];
  for (let at = span.first; at.start < span.next.start;) {
    const match = longest(term(at, situation));
    const taken = match && match.next !== at;
    if (taken) found.push({ value: match.value, first: at, next: match.next });
    at = taken ? match.next : at.next;
  }
  return found;
}

/** The item with the highest score above zero; the earliest on a tie. */
export function best<Item>(items: readonly Item[], scoreOf: (item: Item) => number): Item | undefined {
  let winner: Item | undefined;
  let top = 0;
  for (const item of items) {
    const score = scoreOf(item);
    if (score > top) [winner, top] = [item, score];
  }
  return winner;
}
