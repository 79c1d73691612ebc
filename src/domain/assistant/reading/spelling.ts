import { startsAt } from '../../capture/grammar/phrases';
import { slipsOf } from '../../capture/grammar/slips';
import { chain, isWord, tokenise, tokensOf, type Span, type Token } from '../../capture/grammar/tokens';
import { isUnknownWord, isListedName } from '../../capture/people/names';
import type { PeopleIndex } from '../../capture/types';
import { OFTEN_MISTYPED, roles } from '../vocabulary';
import { peopleByWord } from './parties';

const SHORTEST_NAME_WITH_SLIPS = 4;

/** Beside capture's slips, the first two letters swapped, and the last one left off a long word. */
const slipsIn = (word: string): string[] => [
  ...slipsOf(word),
  word.charAt(1) + word.charAt(0) + word.slice(2),
  ...(word.length > 4 ? [word.slice(0, -1)] : []),
];

const MEANT = new Map(OFTEN_MISTYPED.flatMap((word) => slipsIn(word).map((slip) => [slip, word] as const)));

/** Egyptian wraps a verb in its denial: مبعتش، ماخلصتش. */
const DENIED_VERB = /^ما?(...+?)و?ش$/;

function respelt(word: Token, people: PeopleIndex): string {
  const names = peopleByWord(people);
  if (!isWord(word) || startsAt(roles, word) || isListedName(word) || names.has(word.key)) return word.raw;
  const denied = DENIED_VERB.exec(word.key)?.[1];
  if (denied) return `لم ${denied}`;
  if (!isUnknownWord(word)) return word.raw;
  const isSlipOf = (name: string): boolean =>
    name.length >= SHORTEST_NAME_WITH_SLIPS && name[0] === word.key[0] && slipsOf(name).includes(word.key);
  return MEANT.get(word.key) ?? [...names.keys()].find(isSlipOf) ?? word.raw;
}

/** The text's tokens, with slips of the thumb mended and without its quotation marks. */
export function tokensAsMeant(text: string, people: PeopleIndex): Span {
  const typed = tokensOf(tokenise(text.replace(/["“”«»]/g, ' ')));
  return chain(
    typed.flatMap((word) => {
      const meant = respelt(word, people);
      if (meant === word.raw) return word;
      return tokensOf(tokenise(meant)).map((token, at) => ({ ...token, start: word.start + at, glued: word.glued }));
    }),
  );
}
