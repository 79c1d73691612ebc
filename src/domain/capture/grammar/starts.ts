import type { Token } from './tokens';

/** How a term's matches can begin. It lets a rule refuse most tokens with one look-up. */
export interface Starts {
  words: ReadonlySet<string>;
  /** It can also match without taking a token. */
  mayBeEmpty: boolean;
}

export const EMPTY: Starts = { words: new Set(), mayBeEmpty: true };

/** Undefined stands for a term that may begin with anything. */
export function startsOfChoice(choices: (Starts | undefined)[]): Starts | undefined {
  const known = choices.filter((starts) => starts !== undefined);
  if (known.length < choices.length) return undefined;
  const [first = EMPTY, ...others] = known.filter(({ words }) => words.size > 0);
  const words = others.length > 0 ? new Set(first.words) : undefined;
  for (const other of others) other.words.forEach((word) => words?.add(word));
  return { words: words ?? first.words, mayBeEmpty: known.some(({ mayBeEmpty }) => mayBeEmpty) };
}

export function startsOfSequence(steps: (Starts | undefined)[]): Starts | undefined {
  const required = steps.findIndex((starts) => !starts?.mayBeEmpty);
  const starts = startsOfChoice(required < 0 ? steps : steps.slice(0, required + 1));
  return starts && { words: starts.words, mayBeEmpty: required < 0 };
}

export function canStart(starts: Starts | undefined, { forms }: Token): boolean {
  if (!starts || starts.mayBeEmpty) return true;
  for (let at = 0; at < forms.length; at++) if (starts.words.has(forms[at] ?? '')) return true;
  return false;
}
