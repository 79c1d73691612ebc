import { fold } from '../../common/text';
import { startsAt, wordSet } from '../grammar/phrases';
import { longest } from '../grammar/terms';
import { isWord, type Token } from '../grammar/tokens';
import { calendar, clock, numbers, parties, requests, tone } from '../vocabulary';
import * as ARABIC_CUES from '../vocabulary/ar/cues';
import * as ENGLISH_CUES from '../vocabulary/en/cues';
import { PRODUCTS_AND_PLACES } from '../vocabulary/en/names';
import {
  arabicVerbs,
  commandClass,
  knownArabicVerb,
  looksLikeVerbalNoun,
  takesAla,
  verbalNounClass,
} from '../words/arabicVerbs';
import { englishVerb, isPastVerb } from '../words/englishVerbs';
import { is, looks } from '../words/named';
import {
  isEverydayWord,
  isFunctionWord,
  isGivenName,
  isPause,
  isTypedWithAlif,
  isWordlikeName,
} from '../words/wordClasses';
import { isPartyHead } from './roles';

export const isProductOrPlace = wordSet(PRODUCTS_AND_PLACES);

export const isCueWord = wordSet(
  [...Object.values(ENGLISH_CUES), ...Object.values(ARABIC_CUES)].join(' ').replace(/[()|?]/g, ' '),
);

const SHADDA = '\u0651';
const TANWEEN_OR_PRONOUN = /[\u064b-\u064d]|...ه[\u064e-\u0652]*$/;
const GRAMMAR_WORDS = [
  numbers.cardinals,
  numbers.ordinals,
  numbers.hourOrdinals,
  calendar.countedWeekdays,
  clock.units,
  requests.remindMe,
  tone.closers,
];

/** No list knows it, so it may be a name. */
export const isUnknownWord = (word: Token): boolean =>
  isWord(word) &&
  word.key.length > (word.kind === 'arabic' ? 2 : 1) &&
  !word.key.includes("n't") &&
  !isFunctionWord(word) &&
  !isCueWord(word) &&
  !GRAMMAR_WORDS.some((list) => startsAt(list, word)) &&
  !word.forms.some(isEverydayWord) &&
  (word.kind === 'arabic'
    ? !looksLikeVerbalNoun(word.key) &&
      !commandClass(word) &&
      !isEverydayWord(word.key.replace(/ا$/, '')) &&
      !arabicVerbs(word).some(({ known, future }) => known || future)
    : !englishVerb(word) && !isPastVerb(word));

/** An Arabic word has no ending that marks a noun or a verb. Unless it is typed with ة, a final ه is a pronoun. */
export function hasNameShape(name: string): boolean {
  const word = { key: fold(name) };
  const isMarked = TANWEEN_OR_PRONOUN.test(name);
  const isNoun = looks.longMimNoun(word) || verbalNounClass(word.key.replace(/ي$/, '')) !== undefined;
  return (
    !isMarked &&
    !looks.inOrderThatI({ key: name }) &&
    !isNoun &&
    !isPartyHead(word.key.replace(/ا$/, '')) &&
    !looks.inflected(word) &&
    !looks.imperfect(word) &&
    !looks.definite(word)
  );
}

/** عليّ with its shadda, or after يجب, is "I must". */
const isDutyAfter = ({ raw, previous }: Token): boolean => raw.includes(SHADDA) || is.must(previous);

/** Folding makes علي (Ali) the same as على (on), and منى (Mona) the same as مني (from me). */
export function isPrepositionLookalike(word: Token): boolean {
  const endsInAlif = isTypedWithAlif(word);
  if (is.monaOrFromMe(word)) return !endsInAlif && !isPause(word.previous) && word.previous.next === word;
  if (is.aliaOrOnMe(word)) return !word.raw.includes('ء') && !isPause(word.previous);
  const { next, previous } = word;
  return (
    is.aliOrOn(word) &&
    previous.next === word &&
    (endsInAlif || takesAla(previous) || is.afterAla(next) || isDutyAfter(word))
  );
}

export const isListedName = (word: Token): boolean =>
  (isGivenName(word.key) || isWordlikeName(word.key)) &&
  !is.mennaOrFromHim({ key: word.raw }) &&
  !looks.inOrderThatI({ key: word.raw }) &&
  !isPrepositionLookalike(word) &&
  !knownArabicVerb(word);

/** The end of a name that starts with a kunya, such as أبو فهد, أم عبد الله or "Abdul Rahman". */
export function afterKunya(first: Token): Token | undefined {
  // Inside a sentence, أبو declines. At its start, أبي is "my father" or "I want".
  const isDeclined =
    is.declinedAbu(first) &&
    !isPause(first.previous) &&
    isGivenName(first.next.key) &&
    !arabicVerbs(first.next.next).length;
  const name = isDeclined ? first.next : longest(parties.kunya(first))?.next;
  if (!name || is.dhabi(name)) return looks.servantName(first) ? first.next : undefined;
  return (
    afterKunya(name) ??
    (isListedName(name) || (isUnknownWord(name) && !(is.orOrUmm(first) && looks.definite(name))) || is.abd(first)
      ? name.next
      : undefined)
  );
}
