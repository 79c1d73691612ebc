import { fold } from '../../common/text';
import { canStart, type Starts } from './starts';
import type { Token } from './tokens';

export interface Match<Value> {
  value: Value;
  /** The first token after the match. */
  next: Token;
}

/** Finds every listed phrase that starts at a token. */
export type Phrases<Value> = ((at: Token) => readonly Match<Value>[]) & { starts: Starts };

/** Phrases with no meaning of their own. A rule matches them and passes no value on. */
export type Wording = Phrases<true> & { isSkipped: true };

export const NO_MATCH: readonly Match<never>[] = [];

interface State<Value> {
  after?: Map<string, State<Value>[]>;
  value?: Value;
}

function addWord<Value>(from: State<Value>[], word: string): State<Value> {
  const to: State<Value> = {};
  const spellings = word.startsWith('*') ? ['', 'ب', 'ل'].map((prefix) => prefix + word.slice(1)) : [word];
  for (const state of from) {
    state.after ??= new Map();
    for (const spelling of spellings) state.after.set(spelling, state.after.get(spelling)?.concat(to) ?? [to]);
  }
  return to;
}

/** Takes symbols off the stack up to a closing bracket, and returns the states in which that part can end. */
function addChoice<Value>(stack: string[], from: State<Value>[]): State<Value>[] {
  const ends: State<Value>[] = [];
  let reached = from;
  for (let symbol = stack.pop(); symbol && symbol !== ')'; symbol = stack.pop()) {
    if (symbol === '|') {
      ends.push(...reached);
      reached = from;
    } else {
      const after = symbol === '(' ? addChoice(stack, reached) : [addWord(reached, symbol)];
      reached = stack[stack.length - 1] === '?' && stack.pop() ? [...reached, ...after] : after;
    }
  }
  return [...ends, ...reached];
}

function follow<Value>(state: State<Value>, at: Token, found: readonly Match<Value>[]): readonly Match<Value>[] {
  let matches = state.value === undefined ? found : [...found, { value: state.value, next: at }];
  for (const form of at.forms) {
    const states = state.after?.get(form);
    if (states) for (const after of states) matches = follow(after, at.next, matches);
  }
  return matches;
}

/**
 * Compiles patterns, each with its meaning, into one automaton over tokens. In a pattern, `|` or a new line
 * separates choices, brackets group, `?` makes the word or group before it optional, and `*` lets the word
 * after it carry an attached ب or ل. Marks and clitics are words of their own: `i 'll`, `p . m`.
 */
export function meanings<Value>(entries: Iterable<readonly [Value, string]>): Phrases<Value> {
  const start: State<Value> = {};
  for (const [value, pattern] of entries) {
    const symbols = fold(pattern.trim().replace(/\n/g, '|')).match(/[()|?]|[^\s()|?]+/g) ?? [];
    for (const end of addChoice(symbols.reverse(), [start])) end.value ??= value;
  }
  const starts = { words: new Set(start.after?.keys()), mayBeEmpty: start.value !== undefined };
  return Object.assign((at: Token) => (canStart(starts, at) ? follow(start, at, NO_MATCH) : NO_MATCH), { starts });
}

export const phrases = (pattern: string): Wording =>
  Object.assign(meanings<true>([[true, pattern]]), { isSkipped: true as const });

export const startsAt = (list: Phrases<unknown>, at: Token): boolean => list(at).length > 0;

/** Where a listed phrase of up to four words starts, if one ends just before `next`. */
export function phraseBefore(list: Phrases<unknown>, next: Token): Token | undefined {
  const one = next.previous;
  const starts = [one.previous.previous.previous, one.previous.previous, one.previous, one];
  return starts.find((first) => list(first).some((match) => match.next === next));
}

/** Single words separated by white space, folded. */
export const wordsIn = (...lists: string[]): string[] => fold(lists.join(' ')).split(' ');

/** Tests a token against single words separated by white space. */
export function wordSet(...lists: string[]): (token: Token) => boolean {
  const words = new Set(wordsIn(...lists));
  return ({ forms }) => forms.some((form) => words.has(form));
}
