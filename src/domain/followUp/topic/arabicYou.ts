import { meanings, phrases, startsAt, wordSet } from '../../capture/grammar/phrases';
import { longest } from '../../capture/grammar/terms';
import { chain, covers, tokensOf, withoutPrefix, type Span, type Token } from '../../capture/grammar/tokens';
import { links } from '../../capture/vocabulary';
import { isBaNoun, knownArabicVerb, verbalNounClass } from '../../capture/words/arabicVerbs';
import { hasConjunction, isContent, isEverydayWord, isGivenName, isPause } from '../../capture/words/wordClasses';
import { isDefinite, isObject, verbWithNoun, withPronoun } from './arabicNouns';
import type { Mention } from './reader';

// A verb shows whether "you" is a man or a woman, and a written ك does not. So verbs become verbal nouns.

/** Each preposition as it is spelled before a pronoun. Those that only say whose a thing is leave nothing. */
const beforePronoun = meanings([
  ['ل', 'ل|لل|لأجل|عشان|علشان'],
  ['إلي', 'إلى|لعند|صوب'],
  ['علي', 'على|ع'],
  ['مع', 'مع|ويا'],
  ['من', 'من'],
  ['عن', 'عن'],
  ['ب', 'ب|في'],
  ['عند', 'عند|لدى'],
  ['', 'حق|حقت|حقة|تبع|تبعت|بتاع|بتاعة|بتاعت|مال|مالت|يا'],
]);
const isToThem = wordSet('له لها ليه ليها إله إلها');
const isSpareObject = wordSet('ياه ياها إياه إياها');
const opensAside = phrases('لو|إذا|إن لم|بس|لكن|أنا|الذي|التي|اللي|بأن|لأن|لأنه|لأنها|ولسه');
const movesThingsOnly = /^(إرسال|إرجاع|إعادة|إحضار|تحويل)$/;

/** A word of the title, or the reader with the preposition that leads to them. */
interface Part {
  word: Token;
  reader?: { preposition: string | undefined };
}

function partsOf(title: Span, mentions: readonly Mention[]): Part[] {
  const parts: Part[] = [];
  let namesAnother = false;
  for (const word of tokensOf(title)) {
    const mention = mentions.find((span) => covers(span, word));
    if (mention?.first === word) {
      if (parts.at(-1)?.word.key === 'ال') parts.pop();
      const last = parts.at(-1)?.word;
      const apart = mention.prefix || !last ? undefined : longest(beforePronoun(last))?.value;
      if (apart !== undefined) parts.pop();
      const attached = mention.prefix.replace('و', '').replace('ع', 'علي') || undefined;
      if (parts.length && apart !== '') parts.push({ word, reader: { preposition: apart ?? attached } });
    } else if (!mention && !isSpareObject(word)) {
      namesAnother ||= isGivenName(word.key.replace(/^[لو]/, ''));
      parts.push(isToThem(word) && !namesAnother ? { word, reader: { preposition: 'ل' } } : { word });
    }
  }
  return parts;
}

/** What follows "if" or a second subject is the user's note to themselves, as is the verb in الكتالوج يجيبه. */
function withoutAside(parts: Part[]): Part[] {
  const endsInVerb = ({ word }: Part): boolean => word.next.kind === 'edge' && Boolean(knownArabicVerb(word)?.object);
  const end = parts.findIndex((part, at) => at > 1 && (startsAt(opensAside, part.word) || isPause(part.word)));
  const kept = end < 0 ? parts : parts.slice(0, end);
  return kept.length > 1 && kept.every((part) => !endsInVerb(part))
    ? kept
    : kept.filter((part, at) => !at || !endsInVerb(part));
}

/** In سيرتها, straight after the verb, "her" can only be the reader. */
function ownedByReader({ raw, key }: Token, you: string): string {
  const stem = isEverydayWord(key) && !isDefinite(key) ? /^(..+)ها$|^(..+ت)ه$/.exec(raw) : null;
  return stem ? (stem[1] ?? stem[2]) + you : raw;
}

interface Reworded {
  words: Token[];
  /** It opens with a verbal noun. */
  isAction: boolean;
}

/** `you` is the pronoun that is attached for the reader. */
export function arabicInSecondPerson(title: Span, mentions: readonly Mention[], you: string): Reworded {
  const all = partsOf(title, mentions);
  const isRewritten =
    mentions.length > 0 || knownArabicVerb(title.first) !== undefined || knownArabicVerb(title.next.previous)?.object;
  const parts = isRewritten ? withoutAside(all) : all;
  const words: Token[] = [];
  let [isAction, followsVerb] = [false, false];
  for (const [at, { word, reader }] of parts.entries()) {
    const [next, afterNext] = [parts[at + 1], parts[at + 2]];
    const objectAt = next?.reader ? afterNext : next;
    const hasObject = objectAt !== undefined && !objectAt.reader && isObject(objectAt.word);
    const last = words.at(-1);
    if (reader && last) {
      const { preposition } = reader;
      // Nothing may stand between a verbal noun and its object.
      const partsObject =
        isAction &&
        at === 1 &&
        hasObject &&
        (preposition ? /^(ل|إلي)$/.test(preposition) : movesThingsOnly.test(last.raw));
      const takesPronoun = followsVerb || (last.kind === 'arabic' && isContent(last) && !isDefinite(last.key));
      if (preposition && !partsObject) words.push({ ...word, raw: preposition + you, glued: false, kind: 'mark' });
      else if (!preposition && !partsObject && takesPronoun) last.raw = withPronoun(last.raw, you);
      continue;
    }
    const mayBeVerb: boolean = at === 0 || followsVerb || (isAction && hasConjunction(word));
    const verb = mayBeVerb ? verbWithNoun(word, at === 0 && next?.reader !== undefined, hasObject) : undefined;
    const bare = at === 0 && !verb && isBaNoun(word.key) ? withoutPrefix(word, 1) : word;
    let raw = at > 0 && words.length === 1 ? ownedByReader(word, you) : bare.raw;
    if (verb) {
      const isFollowed = hasObject || (next?.reader && !next.reader.preposition) || isDefinite(verb.noun);
      const pronoun = verb.toMe ? 'ي' : at === 0 || hasObject ? you : verb.object;
      const noun = verb.object ? withPronoun(verb.noun, pronoun) : isFollowed ? verb.noun : `ال${verb.noun}`;
      raw = at === 0 ? noun : hasConjunction(word) ? `و${noun}` : `ل${noun.replace(/^ال/, 'ل')}`;
    }
    words.push({ ...bare, raw });
    isAction ||=
      at === 0 && (verb !== undefined || (verbalNounClass(bare.key) !== undefined && !startsAt(links.about, word)));
    followsVerb = verb !== undefined;
  }
  return { words: tokensOf(chain(words)), isAction };
}
