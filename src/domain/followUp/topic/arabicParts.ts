import { meanings, phrases, startsAt, wordSet } from '../../capture/grammar/phrases';
import { longest } from '../../capture/grammar/terms';
import { covers, tokensOf, type Span, type Token } from '../../capture/grammar/tokens';
import { knownArabicVerb } from '../../capture/words/arabicVerbs';
import { isGivenName, isPause } from '../../capture/words/wordClasses';
import type { Mention } from './reader';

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
const themAfter = meanings([
  ['ل', 'له|لها|ليه|ليها|إله|إلها'],
  ['علي', 'عليه|عليها'],
  ['مع', 'معه|معها|معاه|معاها'],
]);
const isSpareObject = wordSet('ياه ياها إياه إياها');
const isForMe = wordSet('لي لنا ليا');
const opensAside = phrases('لو|إذا|إن لم|بس|لكن|أنا|لازم|الذي|التي|اللي|بأن|لأن|لأنه|لأنها|ولسه');

/** A word of the title, or the reader with the preposition that leads to them. */
export interface Part {
  word: Token;
  reader?: { preposition: string | undefined };
}

/** Takes the preposition that stands before a mention off the parts. Null when the mention says nothing to its reader. */
function readerAfter(parts: Part[], { prefix }: Mention): Part['reader'] | null {
  if (parts.at(-1)?.word.key === 'ال') parts.pop();
  const last = parts.at(-1)?.word;
  const apart = prefix || !last ? undefined : longest(beforePronoun(last))?.value;
  if (apart !== undefined) parts.pop();
  const preposition = apart ?? (prefix.replace('و', '').replace('ع', 'علي') || undefined);
  const isSubject =
    preposition === undefined && parts.length === 1 && last && knownArabicVerb(last)?.firstPerson === false;
  return !parts.length || preposition === '' || isSubject ? null : { preposition };
}

/** What follows "if" or a second subject is the user's note to themselves, as is the verb in الكتالوج يجيبه. */
function withoutAside(parts: Part[]): Part[] {
  const isAside = ({ word }: Part, at: number): boolean => {
    const verb = at > 0 ? knownArabicVerb(word) : undefined;
    const isLooseVerb = verb !== undefined && (verb.toMe || (verb.object !== '' && word.next.kind === 'edge'));
    return isLooseVerb || (at > 1 && (startsAt(opensAside, word) || isPause(word)));
  };
  const end = parts.findIndex(isAside);
  return end < 0 ? parts : parts.slice(0, end);
}

/** A title that has no verb and does not name its reader is left whole. */
export function partsOf(title: Span, mentions: readonly Mention[]): Part[] {
  const parts: Part[] = [];
  const opensWithVerb = knownArabicVerb(title.first) !== undefined;
  let namesAnother = false;
  for (const word of tokensOf(title)) {
    const mention = mentions.find((span) => covers(span, word));
    const reader = mention?.first === word && readerAfter(parts, mention);
    if (reader) parts.push({ word, reader });
    if (mention || isSpareObject(word) || (opensWithVerb && isForMe(word))) continue;
    namesAnother ||= isGivenName(word.key.replace(/^[لو]/, ''));
    const preposition = parts.length === 1 && !namesAnother ? longest(themAfter(word))?.value : undefined;
    parts.push(preposition ? { word, reader: { preposition } } : { word });
  }
  const endsWithVerb = Boolean(knownArabicVerb(title.next.previous)?.object);
  return mentions.length > 0 || opensWithVerb || endsWithVerb ? withoutAside(parts) : parts;
}
