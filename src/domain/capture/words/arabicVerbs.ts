import { wordsIn } from '../grammar/phrases';
import { cached } from '../grammar/terms';
import type { Token } from '../grammar/tokens';
import * as VERBS from '../vocabulary/ar/verbs';
import type { VerbClass } from './englishVerbs';
import { isEverydayWord, isFunctionWord, isGivenName, isListedWord, isWordlikeName, opensClause } from './wordClasses';

interface Entry {
  /** The verbal noun, spelled for a title. Empty where none reads well. */
  noun: string;
  verbClass: VerbClass;
}

/** One way of reading a word as an imperfect verb: و + هـ + يـ + بعت + لي. */
export interface ArabicVerb extends Entry {
  /** "I" or "we", as against "he", "she" or "they". */
  firstPerson: boolean;
  /** It carries a future prefix: س، هـ، حـ or بـ. */
  future: boolean;
  stem: string;
  /** The attached object pronoun, if any. */
  object: string;
  /** "Me" or "to me" is attached. */
  toMe: boolean;
  /** The stem is in the vocabulary, rather than guessed from the word's shape. */
  known: boolean;
}

const LISTS = {
  contact: VERBS.CONTACT_VERBS,
  giving: VERBS.GIVING_VERBS,
  background: VERBS.BACKGROUND_VERBS,
  light: VERBS.LIGHT_VERBS,
  other: VERBS.OTHER_VERBS,
};
const STEMS = new Map<string, Entry>();
const NOUNS = new Map<string, VerbClass>();
for (const [name, list] of Object.entries(LISTS)) {
  for (const entry of list.trim().split(/[|\n]/)) {
    const [noun = '', stems = ''] = entry.split(':').map((part) => part.trim());
    const verbClass = name as VerbClass;
    const [nounKey = '', ...stemKeys] = wordsIn(noun || '-', stems);
    for (const stem of stemKeys) STEMS.set(stem, { noun, verbClass });
    NOUNS.set(nounKey.replace(/^ال(?=...)(?!غاء)/, ''), verbClass);
  }
}

const FUTURE_PREFIXES = 'سهحب';
const PERSON_PREFIXES = 'انيت';
// A plural ending, then an object pronoun, then "to" with its pronoun.
const ENDINGS = /^(?:ون|وا|و)?(ني|نا|ها|هم|هو|كم|ه|ك)?(ل(?:ي|يا|نا|ه|و|ها|هم|هن|ك|كم))?$/;
// The stems فعل، فاعل، فعلل and استفعل, whose shapes few nouns share: not حقوق, بنود or حوافز.
const DIALECT_FUTURE = /^[بهح](و[^اوي]{2}|[^اوي](ا?[^اوي]{2}|[^اوي]{3}|ا?[^اوي]و?ي|او[^اوي])|ست...)(ل(ه|ها|هم|ك))?$/;
const SHORTEST_STEM = 2;
const LONGEST_STEM = 8;
const UNLISTED = { noun: '', verbClass: 'other', object: '', known: false } as const;

function readingsOf(rest: string, firstPerson: boolean, future: boolean): ArabicVerb[] {
  const readings: ArabicVerb[] = [];
  for (let length = Math.min(rest.length, LONGEST_STEM); length >= SHORTEST_STEM; length--) {
    const typed = rest.slice(0, length);
    const hasEnding = length < rest.length;
    // Before an ending, a final weak letter may drop and a long vowel shorten: يعطوني، يجبلي.
    const shortened = hasEnding ? [`${typed}ي`, typed.replace(/^(.)(.)$/, '$1ي$2'), typed.replace(/ا$/, 'ي')] : [];
    const stem = [typed, ...shortened].find((spelling) => STEMS.has(spelling));
    const entry = stem && STEMS.get(stem);
    const ending = entry && ENDINGS.exec(rest.slice(length));
    if (!ending) continue;
    const [, object = '', dative = ''] = ending;
    const toMe = /^(ني|نا)$/.test(object) || /^ل(ي|يا|نا)$/.test(dative);
    // No one sends to themselves, and Jordanians say ببعتلي for "he sends me".
    if (!toMe || !firstPerson || future) {
      readings.push({ ...entry, firstPerson: firstPerson && !toMe, future, stem, object, toMe, known: true });
    }
  }
  return readings;
}

function knownReadings(word: string): ArabicVerb[] {
  const prefixed = (rest: string, future: boolean): ArabicVerb[] => {
    const [person = ''] = rest;
    if (!PERSON_PREFIXES.includes(person)) return [];
    // In آخذ the prefix has merged with the stem's own hamza.
    const merged = person === 'ا' ? readingsOf(rest, true, future) : [];
    return [...readingsOf(rest.slice(1), 'ان'.includes(person), future), ...merged];
  };
  // In the Levant, "we will" is also من: منبعت.
  if (word.startsWith('من')) return prefixed(word.slice(1), true);
  const [prefix = ''] = word;
  if (!FUTURE_PREFIXES.includes(prefix)) return prefixed(word, false);
  // The dialects swallow the first person's alif: هبعت، برسل.
  const swallowed = prefix === 'س' ? [] : readingsOf(word.slice(1), true, true);
  return [...swallowed, ...prefixed(word.slice(1), true)];
}

/** A verb that the vocabulary lacks still shows its person in its prefixes. */
function guessedReading(word: string): ArabicVerb[] {
  const [, future, person = '', stem = ''] = /^([سهحب]?)(ا(?!ل)|[نيت])(.{3,})$/.exec(word) ?? [];
  if (!stem || /(ات|يه)$/.test(stem)) return [];
  const firstPerson = 'ان'.includes(person);
  const toMe = !firstPerson && /..(ني|لي|لنا)$/.test(stem);
  return [{ ...UNLISTED, firstPerson, future: Boolean(future), stem, toMe }];
}

function isAnotherWord(token: Token, word: string): boolean {
  // Only the hamza tells سأمر (I will pass by) from سامر (Samer).
  if (/^[وف]?س\W?[أآ]/.test(token.raw) && !/^سال(ت|ني|تني|ته|تها)?$/.test(word)) return false;
  // هدي and بدور are names, except before an object: هدي لسامي، بدور على.
  const { next } = token;
  const hasObject =
    next.raw === 'على' ||
    (next.key.startsWith('ل') && isGivenName(next.key.slice(1))) ||
    (word.endsWith('ي') && !token.raw.includes('ى') && opensClause(token) && isGivenName(next.key));
  const isName = (isGivenName(word) || isWordlikeName(word)) && !hasObject;
  return isName || /ة[\u064b-\u0652]*$/.test(token.raw) || isFunctionWord(token) || /^ب?ال(?!غي)/.test(word);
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

/** The patterns تفعيل، إفعال، افتعال، استفعال and مفاعلة. */
export const looksLikeVerbalNoun = (key: string): boolean =>
  Boolean(verbalNounClass(key)) || /^(ت..ي.|ا..ا.|ا.ت.ا.|است..ا.|م.ا..ه)$/.test(key);

/** The preposition ب on a noun, as in وعدني بإرسال, rather than the future prefix. */
export const isBaNoun = (key: string): boolean =>
  key.startsWith('ب') && !isEverydayWord(key) && (looksLikeVerbalNoun(key.slice(1)) || isEverydayWord(key.slice(1)));

const ALA_STEMS = new Set(wordsIn(VERBS.VERBS_WITH_ALA));

export const takesAla = (token: Token): boolean => arabicVerbs(token).some(({ stem }) => ALA_STEMS.has(stem));

/** After رح or بدي, the Levant drops the first person's alif: رح سلّم. */
export const bareStemVerbs = ({ key, raw }: Token): ArabicVerb[] =>
  raw.endsWith('ة') || isGivenName(key) ? [] : readingsOf(key, true, false);

/** After رح, even a word that no list has is such a stem. */
export const guessedBareStem = (token: Token): ArabicVerb[] =>
  token.previous.key === 'رح' &&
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
    /[^ل]ه$/.test(key) ||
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
