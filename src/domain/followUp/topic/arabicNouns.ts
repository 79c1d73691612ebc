import { startsAt } from '../../capture/grammar/phrases';
import { isWord, type Token } from '../../capture/grammar/tokens';
import { links } from '../../capture/vocabulary';
import {
  arabicVerbs,
  bareStemVerbs,
  knownArabicVerb,
  verbalNounClass,
  type ArabicVerb,
} from '../../capture/words/arabicVerbs';
import { isContent, isEverydayWord, isListedWord } from '../../capture/words/wordClasses';

/** How a noun that takes no object leads to a person, where it is not by على. */
const LEADS_TO_PERSON = new Map([
  ['الاتصال', 'ب'],
  ['التحدث', 'مع'],
  ['التواصل', 'مع'],
  ['الاجتماع', 'مع'],
  ['الاعتذار', 'ل'],
]);

/** These stems have several meanings, each with a noun of its own. */
const UNCLEAR_STEMS = /^(حضر|شيك)$/;

const isPreposition = (word: Token): boolean =>
  [links.towards, links.about, links.onBehalf, links.placeLead].some((list) => startsAt(list, word)) ||
  /^(لل|بال|عال)/.test(word.key);

/** Whether it could be a verb's direct object. */
export const isObject = (word: Token): boolean =>
  word.key === 'ال' || (isContent(word) && !isPreposition(word) && (isListedWord(word.key) || !knownArabicVerb(word)));

export const isDefinite = (noun: string): boolean => /^(ال|لل|بال|عال)/.test(noun);

/** A noun with a pronoun, as it is spelled after a preposition: زيارتك، إعطائك، الاتصال بك. */
export function withPronoun(noun: string, pronoun: string): string {
  if (isDefinite(noun)) return `${noun} ${(LEADS_TO_PERSON.get(noun) ?? 'علي') + pronoun}`.replace(/يي$/, 'يّ');
  const stem = noun.replace(/[\u064b-\u0652]+$/, '');
  return stem.replace(/ة$/, 'ت').replace(/ء$/, 'ئ').replace(/ى$/, 'ا') + pronoun;
}

/**
 * Reads a word as a verb that has a verbal noun. A bare command looks like a noun (صور، كتب), so it counts only where
 * it is aimed at the reader.
 */
export function verbWithNoun(word: Token, isAimed: boolean, hasObject: boolean): ArabicVerb | undefined {
  const isCommand = word.kind === 'arabic' && (isAimed || !(isEverydayWord(word.key) || verbalNounClass(word.key)));
  const bare = bareStemVerbs(word).find(({ verbClass }) => verbClass !== 'other' || word.raw.includes('\u0651'));
  // ساعدها is "help her" before it is "I will prepare it".
  const verb = (bare?.object ? bare : knownArabicVerb(word)) ?? (isCommand ? bare : undefined);
  if (!verb?.noun || UNCLEAR_STEMS.test(verb.stem)) return undefined;
  // أمر الشراء is no "I pass by", which takes no object.
  return hasObject && (isDefinite(verb.noun) || (!isAimed && isListedWord(word.key))) ? undefined : verb;
}

/** Whether a phrase that starts so can follow بخصوص with no quotation marks. */
export const opensNounPhrase = (word: Token): boolean =>
  word.kind === 'number' ||
  (isWord(word) && (word.key.startsWith('ال') || verbalNounClass(word.key) !== undefined || isEverydayWord(word.key)));

/** The first thing that words name, when they make no tidy phrase: تفرجيني الصور gives الصور. */
export function firstThing(words: readonly Token[]): Token[] {
  const from = words.findIndex((word, at) => at > 0 && isObject(word) && opensNounPhrase(word));
  if (from < 0) return [];
  const isPart = (word: Token | undefined): boolean =>
    word !== undefined && isObject(word) && !arabicVerbs(word).length;
  const end = words.findIndex((word, at) => at > from && !isPart(word));
  // No list has the first word of آلة التصوير.
  return words.slice(from > 1 && isPart(words[from - 1]) ? from - 1 : from, end < 0 ? undefined : end);
}
