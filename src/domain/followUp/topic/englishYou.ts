import { startsAt, wordSet } from '../../capture/grammar/phrases';
import { covers, isWord, textOf, tokensOf, type Span, type Token } from '../../capture/grammar/tokens';
import { links, parties } from '../../capture/vocabulary';
import { englishVerb } from '../../capture/words/englishVerbs';
import { isCapitalised, isContent, isEverydayWord, isGivenName } from '../../capture/words/wordClasses';
import type { Mention } from './reader';

const PRONOUNS = new Map([
  ['he', 'you'],
  ['she', 'you'],
  ['him', 'you'],
  ['his', 'your'],
  ['hers', 'yours'],
  ['himself', 'yourself'],
  ['herself', 'yourself'],
]);
const AGREEING = new Map([
  ['is', 'are'],
  ["'s", '’re'],
  ["isn't", 'aren’t'],
  ['was', 'were'],
  ["wasn't", 'weren’t'],
  ['has', 'have'],
  ["hasn't", 'haven’t'],
  ['does', 'do'],
  ["doesn't", 'don’t'],
]);
const isSubject = wordSet('he she');
const givesReason = wordSet('if unless because since cos coz so');
const isAfterObject = wordSet('back home know');

const isSomeone = (word: Token): boolean =>
  (isGivenName(word.key) && (isCapitalised(word) || !isEverydayWord(word.key))) ||
  startsAt(parties.relation, word) ||
  startsAt(parties.role, word);

function pronounFor(word: Token): string | undefined {
  if (word.key === 'her') return isContent(word.next) && !isAfterObject(word.next) ? 'your' : 'you';
  // Further on, "their" is more likely to stand for things.
  if (word.key === 'their' && word.previous.previous.kind === 'edge') return 'your';
  return PRONOUNS.get(word.key);
}

function mentionAsYou({ first, next, prefix }: Mention): string {
  if (next.key === "'s") return isContent(next.next) || next.next.key === 'last' ? 'your' : 'yours';
  // In "the client report" the role only says which report.
  if (startsAt(parties.article, first) && isContent(next) && isEverydayWord(next.key)) return first.raw;
  return prefix ? 'to you' : 'you';
}

/** Turns the reader's name, and the pronouns that stand for it, into "you". */
export function inSecondPerson(title: Span, mentions: readonly Mention[]): string {
  const words: Pick<Token, 'raw' | 'glued'>[] = [];
  let [namesAnother, isAfterSubject] = [false, false];
  for (const word of tokensOf(title)) {
    const mention = mentions.find((span) => covers(span, word));
    const namesReader = mentions.some(({ first }) => first === word.next);
    // "If he has not called" is the user's note to themselves.
    if (givesReason(word) && words.length > 1 && (namesReader || (!namesAnother && isSubject(word.next)))) break;
    if (word.key === "'s" && mentions.some(({ next }) => next === word)) continue;
    if (mention && mention.first !== word) continue;
    const you: string | undefined = mention ? mentionAsYou(mention) : namesAnother ? undefined : pronounFor(word);
    const verb = isAfterSubject ? englishVerb(word) : undefined;
    const agreeing = isAfterSubject
      ? (AGREEING.get(word.key) ?? (verb?.form === 's' ? verb.base : undefined))
      : undefined;
    words.push({ raw: you ?? agreeing ?? word.raw, glued: word.glued });
    const opensClause = word.previous.kind === 'edge' || startsAt(links.subordinator, word.previous) || isSubject(word);
    isAfterSubject = you === 'you' && (opensClause || startsAt(links.complement, word.previous));
    namesAnother ||= !mention && isWord(word) && word.previous.kind !== 'edge' && isSomeone(word);
  }
  return textOf(words);
}
