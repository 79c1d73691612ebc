import { remembering } from '../common/collections';
import { fold } from '../common/text';
import type { Item } from '../records/types';
import type { TitleWord } from './question';

const ARABIC_ARTICLE = /^(?:[وبف]?ال|و?لل)(?=..)/;
const ENDING = /(?:ات|[هت]ي|ه|ي|'s|ies|es|s|e|y)$/;
const SHORTEST_STEM = 3;

/** What a word shares with its plural, and with or without the article. It is always a part of the folded word. */
function stemOf(folded: string): string {
  const bare = folded.replace(ARABIC_ARTICLE, '');
  const stem = bare.replace(ENDING, '');
  return stem.length < SHORTEST_STEM ? bare : stem;
}

export const titleWord = (typed: string, base = typed): TitleWord => ({ typed, stem: stemOf(fold(base)) });

const stemsIn = remembering(
  ({ title }: Item) =>
    fold(title)
      .split(/[^\p{L}\p{N}']+/u)
      .flatMap((word) => [word, stemOf(word), stemOf(word.replace(/^[وبل](?=...)/, ''))]),
  new WeakMap(),
);

export const titleHolds = (item: Item, words: readonly TitleWord[]): boolean =>
  words.every(({ stem }) => stemsIn(item).includes(stem));
