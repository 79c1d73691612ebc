import { wordsIn } from '../grammar/phrases';
import { withoutPrefix, type Token } from '../grammar/tokens';
import * as VERBS from '../vocabulary/ar/verbs';
import type { VerbClass } from './englishVerbs';
import { hasConjunction } from './wordClasses';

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
export const STEMS = new Map<string, Entry>();
export const NOUNS = new Map<string, VerbClass>();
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
const ME = ['ني', 'نا'];
const TO_ME = ['لي', 'ليا', 'لنا'];
/** In the Levant, "we will" is also من: منبعت. */
const WE_WILL = 'من';
/** A future prefix, a person (but not the article) and a stem. */
const UNLISTED_VERB = /^([سهحب]?)(ا(?!ل)|[نيت])(.{3,})$/;
const NOUN_ENDING = /(ات|يه)$/;
const ENDS_IN_ME = /..(ني|لي|لنا)$/;
const SHORTEST_STEM = 2;
const LONGEST_STEM = 8;
export const UNLISTED = { noun: '', verbClass: 'other', object: '', known: false } as const;

export function readingsOf(rest: string, firstPerson: boolean, future: boolean): ArabicVerb[] {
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
    const toMe = ME.includes(object) || TO_ME.includes(dative);
    // No one sends to themselves, and Jordanians say ببعتلي for "he sends me".
    if (!toMe || !firstPerson || future) {
      readings.push({ ...entry, firstPerson: firstPerson && !toMe, future, stem, object, toMe, known: true });
    }
  }
  return readings;
}

export function knownReadings(word: string): ArabicVerb[] {
  const prefixed = (rest: string, future: boolean): ArabicVerb[] => {
    const [person = ''] = rest;
    if (!PERSON_PREFIXES.includes(person)) return [];
    // In آخذ the prefix has merged with the stem's own hamza.
    const merged = person === 'ا' ? readingsOf(rest, true, future) : [];
    return [...readingsOf(rest.slice(1), 'ان'.includes(person), future), ...merged];
  };
  if (word.startsWith(WE_WILL)) return prefixed(word.slice(1), true);
  const [prefix = ''] = word;
  if (!FUTURE_PREFIXES.includes(prefix)) return prefixed(word, false);
  // The dialects swallow the first person's alif: هبعت، برسل.
  const swallowed = prefix === 'س' ? [] : readingsOf(word.slice(1), true, true);
  return [...swallowed, ...prefixed(word.slice(1), true)];
}

/** A verb that the vocabulary lacks still shows its person in its prefixes. */
export function guessedReading(word: string): ArabicVerb[] {
  const [, future, person = '', stem = ''] = UNLISTED_VERB.exec(word) ?? [];
  if (!stem || NOUN_ENDING.test(stem)) return [];
  const firstPerson = 'ان'.includes(person);
  const toMe = !firstPerson && ENDS_IN_ME.test(stem);
  return [{ ...UNLISTED, firstPerson, future: Boolean(future), stem, toMe }];
}

/** The verb as typed, without its conjunction and future prefix: وهبعت becomes أبعت. */
export function presentOf(word: Token, { stem, known, firstPerson }: ArabicVerb): string {
  const isJoined = hasConjunction(word) && word.key.indexOf(stem.charAt(0), 1) > 0;
  const bare = withoutPrefix(word, isJoined ? 1 : 0);
  const isFuture = FUTURE_PREFIXES.includes(bare.key.charAt(0)) || bare.key.startsWith(WE_WILL);
  if (!isFuture || bare.key.startsWith(stem)) return bare.raw;
  const { key, raw } = withoutPrefix(bare, 1);
  const lostItsAlif = key.startsWith(stem.slice(0, 2)) && !key.startsWith('ا') && (known || stem === key);
  return (lostItsAlif ? (firstPerson ? 'أ' : 'ي') : '') + raw;
}
