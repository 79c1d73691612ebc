import { startsAt, wordSet, wordsIn } from '../grammar/phrases';
import { isWord, type Token } from '../grammar/tokens';
import { isInBothScripts } from '../people/scripts';
import { links } from '../vocabulary';
import { FUNCTION_WORDS as ARABIC_FUNCTION_WORDS } from '../vocabulary/ar/links';
import { GIVEN_NAMES as ARABIC_NAMES, WORDLIKE_NAMES as ARABIC_WORDLIKE_NAMES } from '../vocabulary/ar/names';
import { EVERYDAY_WORDS as ARABIC_WORDS } from '../vocabulary/ar/things';
import { FUNCTION_WORDS } from '../vocabulary/en/links';
import { GIVEN_NAMES, WORDLIKE_NAMES } from '../vocabulary/en/names';
import { EVERYDAY_WORDS, WORD_ENDINGS } from '../vocabulary/en/things';

const NAMES = new Set(wordsIn(GIVEN_NAMES, ARABIC_NAMES));
const WORDLIKE = new Set(wordsIn(WORDLIKE_NAMES, ARABIC_WORDLIKE_NAMES));
const EVERYDAY = new Set(wordsIn(EVERYDAY_WORDS, ARABIC_WORDS));
const isListedFunctionWord = wordSet(FUNCTION_WORDS, ARABIC_FUNCTION_WORDS);

export const isGivenName = (key: string): boolean =>
  NAMES.has(key) || (isInBothScripts(key) && !WORDLIKE.has(key) && !EVERYDAY.has(key));

export const isWordlikeName = (key: string): boolean => WORDLIKE.has(key);

/** A name such as وليد or فهد is not a conjunction before a function word. */
export const isFunctionWord = (token: Token): boolean =>
  isListedFunctionWord(token) && (token.forms.length === 1 || !(isGivenName(token.key) || isEverydayWord(token.key)));

export const isListedWord = (key: string): boolean => EVERYDAY.has(key);

/** Allows for the English plural, and for the Arabic article, sound plural and possessive endings. */
export function isEverydayWord(key: string): boolean {
  if (EVERYDAY.has(key)) return true;
  if (key < '\u0600') {
    return (
      EVERYDAY.has(key.replace(/s$/, '')) ||
      EVERYDAY.has(key.replace(/ies$/, 'y').replace(/es$/, '')) ||
      WORD_ENDINGS.test(key)
    );
  }
  const bare = key.replace(/^ال/, '');
  const stem = bare.replace(/(...)(ات|ين|ها|هم|نا|ي|ه|ك)$/, '$1');
  return [bare, stem, stem.replace(/ت$/, 'ه'), `${stem}ه`].some((word) => EVERYDAY.has(word));
}

/** A noun, verb, adjective, name or number: something that a title must keep. */
export const isContent = (token: Token): boolean =>
  token.kind === 'number' || token.kind === 'verbatim' || (isWord(token) && !isFunctionWord(token));

export const isCapitalised = ({ raw }: Token): boolean => /^[A-Z\u00c0-\u00de][^A-Z]/.test(raw);

/** "BOQ", unless its neighbours are in capitals too. */
export const isAcronym = ({ raw, previous, next }: Token): boolean =>
  /^[A-Z]{2,5}$/.test(raw) && ![previous, next].some((word) => /^[A-Z]{2,}$/.test(word.raw));

/** Punctuation that parts clauses, unlike the hyphen in "follow-up" or the stop in "v2.1". */
export const isPause = (token: Token): boolean =>
  token.kind === 'edge' ||
  (token.kind === 'mark' &&
    (/[,;!?()]/.test(token.key) || !(token.glued && token.next.glued && token.next.kind !== 'mark')));

export const hasConjunction = ({ key, forms }: Token): boolean => /^[وف]/.test(key) && forms[1] === key.slice(1);

export const opensClause = ({ previous }: Token): boolean => isPause(previous) || startsAt(links.conjunction, previous);

/** ب or ل is attached to an Arabic word, rather than its own first letter as in بنزين and لحم. */
export const hasAttachedPreposition = ({ key }: Token): boolean =>
  /^[بل]../.test(key) &&
  !isListedWord(key) &&
  !isGivenName(key) &&
  (isEverydayWord(key.slice(1)) || (key.length > 3 && !isEverydayWord(key)));

/** Folding hides the ى that tells على (on) from علي (Ali), and منى (Mona) from مني (from me). */
export const isTypedWithAlif = ({ raw }: Token): boolean => raw.includes('ى');
