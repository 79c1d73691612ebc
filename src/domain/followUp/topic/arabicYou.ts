import { chain, tokensOf, withoutPrefix, type Token } from '../../capture/grammar/tokens';
import { isBaNoun, verbalNounClass, type ArabicVerb } from '../../capture/words/arabicVerbs';
import { hasConjunction, isContent, isEverydayWord } from '../../capture/words/wordClasses';
import { isDefinite, isObject, verbWithNoun, withPronoun } from './arabicNouns';
import type { Part } from './arabicParts';

// A verb shows whether "you" is a man or a woman, and a written ك does not. So verbs become verbal nouns.

/** A pronoun on one of these would be the thing that is moved, not who gets it. */
const MOVES_THINGS = /^و?(إرسال|إرجاع|إعادة|إحضار|تحويل)$/;
/** And on one of these, the thing that is worked on. */
const WORKS_ON_THINGS =
  /^(مراجعة|تجهيز|تحضير|طباعة|توقيع|تعديل|تصليح|إصلاح|تجديد|قراءة|كتابة|ترجمة|شراء|دفع|تسليم|رفع|إنهاء|حجز)$/;

/** In سيرتها, straight after the verb, "her" can only be the reader. */
function ownedByReader({ raw, key }: Token, you: string): string {
  const stem = isEverydayWord(key) && !isDefinite(key) ? /^(..+)ها$|^(..+ت)ه$/.exec(raw) : null;
  return stem ? (stem[1] ?? stem[2]) + you : raw;
}

/** The part's direct object, which may stand behind the reader. */
function hasObjectAt(parts: readonly Part[], at: number): boolean {
  const part = parts[parts[at + 1]?.reader ? at + 2 : at + 1];
  return part !== undefined && !part.reader && isObject(part.word);
}

/** A verb's own noun, joined to what came before it, and with the pronoun that the verb had. */
function nounFor({ noun, object, toMe }: ArabicVerb, parts: readonly Part[], at: number, you: string): string {
  const [part, next] = [parts[at], parts[at + 1]];
  const hasObject = hasObjectAt(parts, at);
  const keepsPronoun = object !== '' && !(hasObject && MOVES_THINGS.test(noun));
  const isFollowed = hasObject || isDefinite(noun) || (next?.reader !== undefined && !next.reader.preposition);
  const isReader = hasObject || (at === 0 && !MOVES_THINGS.test(noun) && !WORKS_ON_THINGS.test(noun));
  const pronoun = toMe ? 'ي' : isReader ? you : object;
  const phrase = keepsPronoun ? withPronoun(noun, pronoun) : isFollowed ? noun : `ال${noun}`;
  if (at === 0) return phrase;
  return part && hasConjunction(part.word) ? `و${phrase}` : `ل${phrase.replace(/^ال/, 'ل')}`;
}

interface Reworded {
  words: Token[];
  /** It opens with a verbal noun. */
  isAction: boolean;
}

/** `you` is the pronoun that is attached for the reader. */
export function arabicInSecondPerson(parts: readonly Part[], you: string): Reworded {
  const words: Token[] = [];
  let [isAction, followsVerb] = [false, false];
  for (const [at, { word, reader }] of parts.entries()) {
    const last = words.at(-1);
    const hasObject = hasObjectAt(parts, at);
    if (reader && last) {
      const { preposition } = reader;
      const isRecipient = preposition ? /^(ل|إلي)$/.test(preposition) : MOVES_THINGS.test(last.raw);
      // Nothing may stand between a verbal noun and its object.
      if (isRecipient && hasObject && (followsVerb || (isAction && at === 1))) continue;
      const takesPronoun = followsVerb || (last.kind === 'arabic' && isContent(last) && !isDefinite(last.key));
      if (preposition) words.push({ ...word, raw: preposition + you, glued: false, kind: 'mark' });
      else if (takesPronoun) last.raw = withPronoun(last.raw, you);
      continue;
    }
    const mayBeVerb: boolean = at === 0 || followsVerb || (isAction && hasConjunction(word));
    const isAimed = at === 0 && parts[1]?.reader !== undefined;
    const verb = mayBeVerb ? verbWithNoun(word, isAimed, hasObject) : undefined;
    // The ب of وعدته بإرسال.
    const bare = at === 0 && !verb && isBaNoun(word.key) ? withoutPrefix(word, 1) : word;
    const plain = words.length === 1 ? ownedByReader(word, you) : bare.raw;
    words.push({ ...bare, raw: verb ? nounFor(verb, parts, at, you) : plain });
    isAction ||= at === 0 && (verb !== undefined || verbalNounClass(bare.key) !== undefined);
    followsVerb = verb !== undefined;
  }
  return { words: tokensOf(chain(words)), isAction };
}
