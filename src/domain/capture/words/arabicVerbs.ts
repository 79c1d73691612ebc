import { wordsIn } from '../grammar/phrases';
import { cached } from '../grammar/terms';
import type { Token } from '../grammar/tokens';
import * as VERBS from '../vocabulary/ar/verbs';
import { guessedReading, knownReadings, NOUNS, readingsOf, STEMS, UNLISTED, type ArabicVerb } from './conjugation';
import type { VerbClass } from './englishVerbs';
import { is, looks } from './named';
import {
  isEverydayWord,
  isFunctionWord,
  isGivenName,
  isListedWord,
  isTypedWithAlif,
  isWordlikeName,
  opensClause,
} from './wordClasses';

export type { ArabicVerb };

// The stems فعل، فاعل، فعلل and استفعل, whose shapes few nouns share: not حقوق, بنود or حوافز.
const DIALECT_FUTURE = /^[بهح](و[^اوي]{2}|[^اوي](ا?[^اوي]{2}|[^اوي]{3}|ا?[^اوي]و?ي|او[^اوي])|ست...)(ل(ه|ها|هم|ك))?$/;
// These two read the word as typed: سأ with its hamza, and a final ة.
const I_WILL = /^[وف]?س\W?[أآ]/;
const FEMININE = /ة[\u064b-\u0652]*$/;
const ASKED = /^سال(ت|ني|تني|ته|تها)?$/;
/** The article, unless the word is ألغي (I cancel). */
const DEFINITE = /^ب?ال(?!غي)/;
/** تفعيل، إفعال، افتعال، استفعال and مفاعلة. */
const VERBAL_NOUN = /^(ت..ي.|ا..ا.|ا.ت.ا.|است..ا.|م.ا..ه)$/;
/** A final ه that is not the pronoun of له. */
const FEMININE_FOLDED = /[^ل]ه$/;

function isAnotherWord(token: Token, word: string): boolean {
  // Only the hamza tells سأمر (I will pass by) from سامر (Samer).
  if (I_WILL.test(token.raw) && !ASKED.test(word)) return false;
  // هدي and بدور are names, except before an object: هدي لسامي، بدور على.
  const { next } = token;
  const hasObject =
    (is.aliOrOn(next) && isTypedWithAlif(next)) ||
    (looks.withLam(next) && isGivenName(next.key.slice(1))) ||
    (word.endsWith('ي') && !isTypedWithAlif(token) && opensClause(token) && isGivenName(next.key));
  const isName = (isGivenName(word) || isWordlikeName(word)) && !hasObject;
  return isName || FEMININE.test(token.raw) || isFunctionWord(token) || DEFINITE.test(word);
}

/** Every way of reading the token as an imperfect verb, the likeliest first. */
export const arabicVerbs = cached((token: Token): ArabicVerb[] => {
  if (token.kind !== 'arabic') return [];
  const words = token.forms.filter((word) => token.key.endsWith(word));
  if (words.some((word) => isAnotherWord(token, word))) return [];
  const known = words
    .flatMap(knownReadings)
    .filter(({ object, future }) => !words.some(object ? isEverydayWord : (word) => future && isListedWord(word)));
  if (known.length > 0) return known;
  const isNoun = words.some((word) => isEverydayWord(word) || verbalNounClass(word) || isBaNoun(word));
  return isNoun ? [] : words.flatMap(guessedReading);
});

export const knownArabicVerb = (token: Token): ArabicVerb | undefined => arabicVerbs(token).find(({ known }) => known);

/** The class of the verb behind a verbal noun, such as إرسال or الاتصال. */
export const verbalNounClass = (key: string): VerbClass | undefined =>
  NOUNS.get(key) ?? NOUNS.get(key.replace(/^ال/, '')) ?? NOUNS.get(key.replace(/(ها|هم|ه)$/, '').replace(/ت$/, 'ه'));

export const looksLikeVerbalNoun = (key: string): boolean => Boolean(verbalNounClass(key)) || VERBAL_NOUN.test(key);

/** The preposition ب on a noun, as in وعدني بإرسال, rather than the future prefix. */
export const isBaNoun = (key: string): boolean =>
  looks.withBa({ key }) && !isEverydayWord(key) && (looksLikeVerbalNoun(key.slice(1)) || isEverydayWord(key.slice(1)));

const ALA_STEMS = new Set(wordsIn(VERBS.VERBS_WITH_ALA));

export const takesAla = (token: Token): boolean => arabicVerbs(token).some(({ stem }) => ALA_STEMS.has(stem));

/** After رح or بدي, the Levant drops the first person's alif: رح سلّم. */
export const bareStemVerbs = ({ key, raw }: Token): ArabicVerb[] =>
  FEMININE.test(raw) || isGivenName(key) ? [] : readingsOf(key, true, false);

/** After رح, even a word that no list has is such a stem. */
export const guessedBareStem = (token: Token): ArabicVerb[] =>
  is.levantineWill(token.previous) &&
  token.kind === 'arabic' &&
  arabicVerbs(token).length === 0 &&
  !isAnotherWord(token, token.key)
    ? [{ ...UNLISTED, firstPerson: true, future: true, stem: token.key, toMe: false }]
    : [];

/** An unlisted verb with the dialects' "I will": بحاسب، هفرج. Only its place in the sentence can confirm it. */
export function guessedDialectVerb(token: Token): ArabicVerb | undefined {
  const { key } = token;
  // A sentence rarely opens with the preposition ب.
  const isNoun =
    FEMININE_FOLDED.test(key) ||
    isEverydayWord(key) ||
    (isBaNoun(key) && token.previous.kind !== 'edge') ||
    verbalNounClass(key) !== undefined;
  if (
    !DIALECT_FUTURE.test(key) ||
    knownArabicVerb(token) ||
    bareStemVerbs(token).length > 0 ||
    isNoun ||
    isAnotherWord(token, key)
  )
    return undefined;
  return { ...UNLISTED, firstPerson: true, future: true, stem: key.slice(1), toMe: false };
}

/** A command such as كلم or رجّع is the bare stem. */
export const commandClass = ({ key }: Token): VerbClass | undefined => STEMS.get(key)?.verbClass;

/** "It" or "them" is attached. */
export const refersBack = ({ object }: ArabicVerb): boolean => object.startsWith('ه');

const SEVERAL_SENSES = new Set(wordsIn(VERBS.STEMS_OF_SEVERAL_SENSES));

export const hasSeveralSenses = ({ stem }: ArabicVerb): boolean => SEVERAL_SENSES.has(stem);

/** The word is a verb whose verbal noun is in the list, or is that noun. */
export function hasNounIn(list: string, word: Token): boolean {
  const noun = knownArabicVerb(word)?.noun;
  if (noun !== undefined) return list.split(' ').includes(noun);
  const bare = (key: string): string => key.replace(/^(ال|لل|بال)|^[بل](?!قاء)/, '');
  return wordsIn(list).some((listed) => bare(listed) === bare(word.key));
}
