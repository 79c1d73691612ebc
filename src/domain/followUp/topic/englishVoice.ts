import { wordSet } from '../../capture/grammar/phrases';
import { textOf, tokenise, tokensOf } from '../../capture/grammar/tokens';
import type { Direction } from '../../records/types';

const SWAPPED = new Map([
  ['me', 'you'],
  ['you', 'me'],
  ['my', 'your'],
  ['your', 'my'],
  ['mine', 'yours'],
  ['yours', 'mine'],
]);
/** Who gets the thing, as the other party would put it. The user would not promise to "send me" anything. */
const RECEIVER_IN_THEIR_WORDS: Record<Direction, string> = { i_owe: 'me', owed_to_me: 'you' };
const leadsToReceiver = wordSet('to for');
const hasOwnClause = wordSet('i we he she him her them');

/** A title taken from the other party's message has their "me" and "you", which change places in a reply. */
export function inUsersVoice(title: string, direction: Direction): string {
  const words = tokensOf(tokenise(title));
  const isTheirs = words.some(
    (word, at) => word.key === RECEIVER_IN_THEIR_WORDS[direction] && (at === 1 || leadsToReceiver(word.previous)),
  );
  if (!isTheirs || words.some(hasOwnClause)) return title;
  return textOf(words.map(({ key, raw, glued }) => ({ raw: SWAPPED.get(key) ?? raw, glued })));
}
