import { fold } from '../../common/text';
import { tokenise, tokensOf, type Token } from '../grammar/tokens';
import { knownArabicVerb, verbalNounClass } from '../words/arabicVerbs';
import { englishVerb } from '../words/englishVerbs';
import { isContent } from '../words/wordClasses';
import { HANDING_OVER, isHarmless, isSurelyAction } from './vocabulary';

interface Verb {
  /** Its base form, or in Arabic its verbal noun. Folded. */
  name: string;
  isPast: boolean;
}

const PAST_ENDINGS = /^(..+?)(ت|تي|وا|نا)?(?:ل(?:ي|ك|نا|ه|ها)|ني|ك)?$/;

const nounOfStem = (stem: string): string | undefined => knownArabicVerb(tokenise(`ي${stem}`).first)?.noun || undefined;

function arabicVerbOf(word: Token): Verb | undefined {
  const { key } = word;
  const imperfect = knownArabicVerb(word);
  // أرسل is both "he sent" and "I send". Who acts decides later which it is.
  if (imperfect?.noun && !key.startsWith('ا')) return { name: fold(imperfect.noun), isPast: false };
  const [, stem = '', person = ''] = PAST_ENDINGS.exec(key) ?? [];
  // The past may add an alif (أرسل) or have one in its middle (جاب).
  const stems = [key, stem + person, stem].flatMap((each) => [
    each,
    each.replace(/^ا/, ''),
    each.replace(/^ا?(.)ا(.)$/, '$1ي$2'),
  ]);
  const noun = stems.map(nounOfStem).find(Boolean);
  if (noun) return { name: fold(noun), isPast: true };
  return verbalNounClass(key) && !/^ال(?!اتصال|رد|تواصل)/.test(key) ? { name: key, isPast: false } : undefined;
}

export function verbOf(word: Token): Verb | undefined {
  if (word.kind === 'arabic') return arabicVerbOf(word);
  const verb = englishVerb(word);
  return verb && { name: verb.base, isPast: verb.form === 'ed' };
}

/** Without the Arabic article, and the ل or ب before it. */
export const stemOf = ({ key }: Token): string => key.replace(/^(?:ب?ال|لل)(?=..)/, '');

/** What an open promise is about. */
export interface Subject {
  verb: string | undefined;
  things: string[];
  /** The word that says what kind of thing it is: "appendix" in "the contract appendix". */
  head: string | undefined;
}

/** `isName` tells the words that name the promise's person. */
export function subjectOf(title: string, isName: (word: Token) => boolean): Subject {
  const whole = tokenise(title);
  const { first } = whole;
  const leading = first.next.kind === 'edge' ? undefined : verbOf(first);
  const isCompound = isContent(first.next) && !isName(first.next) && !isSurelyAction(first);
  const verb = first.kind === 'latin' && (leading?.isPast || isCompound) ? undefined : leading?.name;
  const things = tokensOf(whole).filter(
    (word) => isContent(word) && !isHarmless(word) && !isName(word) && !(verb && word === first),
  );
  const nouns = things.filter(({ kind }) => kind !== 'number');
  const head = nouns.find((word) => word.kind === 'arabic' || !nouns.includes(word.next));
  return { verb, things: things.map(stemOf), head: head && stemOf(head) };
}

export const isHandedOver = ({ verb }: Subject): boolean => !verb || HANDING_OVER.has(verb);

/** "Sent" keeps a promise to deliver, but not one to sign. */
export const isSameAction = (said: string, subject: Subject): boolean =>
  said === subject.verb || (HANDING_OVER.has(said) && isHandedOver(subject));
