import { phraseBefore, startsAt, wordSet } from '../grammar/phrases';
import { best, maybe, oneOf, rule, scan, token, type Term } from '../grammar/terms';
import type { Span, Token } from '../grammar/tokens';
import type { Setting } from '../types';
import { links, parties } from '../vocabulary';
import { OWNED_NOUNS } from '../vocabulary/ar/parties';
import { PARTICLES } from '../vocabulary/en/verbs';
import { knownArabicVerb } from '../words/arabicVerbs';
import { verbClassOf } from '../words/verbs';
import { isCapitalised, isContent, isEverydayWord, isPause, opensClause } from '../words/wordClasses';
import { mention, mentionOf, type Mention } from './mentions';
import { isProductOrPlace, isUnknownWord } from './names';
import { party, toParty } from './party';

/** Where a mention stands, and how strongly that makes it the other party. */
const POSITIONS = {
  addressed: 4,
  heading: 3.5,
  recipient: 3,
  object: 2.5,
  beneficiary: 2.5,
  owner: 1,
  loose: 0.5,
  topic: 0.2,
};
type Position = keyof typeof POSITIONS;

const isOwned = wordSet(OWNED_NOUNS);
const isParticle = wordSet(PARTICLES);
const verbBefore = ({ previous }: Token): Token => (isParticle(previous) ? previous.previous : previous);

function positionOf({ first, next, preposition }: Mention): Position {
  const verbClass = verbClassOf(verbBefore(first));
  if (phraseBefore(links.about, first)) return 'topic';
  if (
    next.key === "'s" ||
    (!preposition &&
      isOwned(first.previous) &&
      verbClassOf(first.previous) !== 'giving' &&
      !opensClause(first.previous))
  )
    return 'owner';
  const takesPerson =
    verbClass === 'contact' ||
    (verbClass === 'giving' && (preposition === 'ل' || startsAt(links.determiner, next) || isContent(next)));
  const followsContactVerb =
    startsAt(links.towards, first.previous) && verbClassOf(verbBefore(first.previous)) === 'contact';
  if (takesPerson || followsContactVerb) return 'addressed';
  if (preposition || phraseBefore(links.towards, first)) return 'recipient';
  if (startsAt(links.onBehalf, first.previous)) return 'beneficiary';
  if (verbClass) return 'object';
  return isPause(first.previous) && isPause(next) ? 'heading' : 'loose';
}

const isPlace = ({ first }: Span): boolean => phraseBefore(links.placeLead, first) !== undefined;
const isBuying = wordSet('buy order download rent hire');
const isGoing = wordSet('visit drive walk join');
const isSending = wordSet(
  'إرسال تقديم الرد الاتصال التواصل send email submit forward reply respond write talk speak check confirm follow',
);

function followsInClause(first: Token, test: (word: Token) => boolean): boolean {
  let word = first.previous;
  while (!isPause(word) && !test(word)) word = word.previous;
  return !isPause(word);
}

/** The bank is a party to what is sent or said to it, and only a place for what is taken there. */
const isSentTo = (first: Token): boolean =>
  first.previous.key === 'with' ||
  followsInClause(
    first,
    (word) =>
      isSending(word) ||
      /^(إرسال|تقديم|الرد|الاتصال|التواصل)$/.test(knownArabicVerb(word)?.noun ?? '') ||
      (word.key === 'get' && word.next.key === 'back'),
  );

const isShopping = (first: Token): boolean => first.previous.key === 'from' && followsInClause(first, isBuying);

/** Whether a word that no list has stands where only a person would. */
function isUnknownAPerson(found: Mention, position: Position): boolean {
  const { first, next } = found;
  if (isProductOrPlace(first) || startsAt(links.determiner, first.previous)) return false;
  if (isShopping(first) || (first.previous.key === 'to' && startsAt(links.determiner, next))) return false;
  const beforeNoun = isContent(next) && isEverydayWord(next.key);
  if (isCapitalised(first)) {
    if (position === 'owner') return true;
    return (
      !isPlace(found) &&
      (position === 'addressed' ||
        (POSITIONS[position] >= POSITIONS.beneficiary && !beforeNoun && !isPause(first.previous)))
    );
  }
  if (/^[A-Z]{2,5}$/.test(first.raw)) return false;
  const verbClass = verbClassOf(verbBefore(first));
  if (first.kind === 'arabic') {
    if (found.preposition === 'ل') return verbClass !== undefined || isPause(next);
    const takesTwoObjects = knownArabicVerb(first.previous)?.noun === 'إعطاء' && next.key.startsWith('ال');
    return position === 'addressed' && (verbClass !== 'giving' || takesTwoObjects);
  }
  if (position === 'addressed') return verbClass === 'giving' ? startsAt(links.determiner, next) : !beforeNoun;
  return position === 'recipient' && !isContent(next) && !isPlace(found);
}

/** How sure it is that the words name a party at all. Zero when they do not. */
function certaintyOf(found: Mention, position: Position): number {
  const { first, kind, fits } = found;
  const isPlaced = POSITIONS[position] >= POSITIONS.beneficiary;
  const known = fits.length > 0 ? 0.5 : 0;
  switch (kind) {
    case 'name':
      return 3 + known;
    case 'relation':
      return 2.8 + known;
    case 'wordlike': {
      if (startsAt(links.determiner, first.previous) || (isPlace(found) && position !== 'owner')) return 0;
      const isMarked = isCapitalised(first) && !isPause(first.previous);
      const isInPlace =
        first.kind === 'arabic'
          ? position !== 'object' && isPlaced
          : isPlaced && (position === 'addressed' || !isContent(found.next));
      return isMarked || isInPlace || position === 'owner' || (known && first.kind === 'arabic') ? 2.2 + known : 0;
    }
    case 'role':
      return isPlaced || position === 'owner' || known ? 1.5 + known : 0;
    case 'team':
      return (isPlaced || position === 'owner') &&
        position !== 'object' &&
        (first.previous.key === 'ال' || !startsAt(links.determiner, first.previous))
        ? 1.5 + known
        : 0;
    case 'organisation': {
      const isSpokenTo =
        position === 'addressed' && !isGoing(verbBefore(first)) && verbClassOf(verbBefore(first)) === 'contact';
      return isSpokenTo ||
        known ||
        position === 'owner' ||
        (POSITIONS[position] >= POSITIONS.recipient && isSentTo(first))
        ? 1 + known
        : 0;
    }
    case 'unknown':
      return isUnknownAPerson(found, position) ? 1 : 0;
  }
}

/** "The wholesaler", الفران: a trade that no list has counts only where an organisation would. */
const trade = rule`${maybe(parties.article)} ${token(isUnknownWord)}`((article, word, { first, next }) => {
  const isTrade = article
    ? /(er|or|ist|ian|ant|man)s?$/.test(word.key) && !isContent(next)
    : word.key.startsWith('ال') && verbClassOf(word.previous) === 'contact';
  return isTrade && mentionOf(first, first, { kind: 'organisation', next }).value;
});

const candidate: Term<Mention> = oneOf(
  mention,
  trade,
  rule`${oneOf(toParty, party)}`((value) => value.mention),
);

export const findMentions = (sentence: Span, setting: Setting): Mention[] =>
  scan(candidate, sentence, setting).map(({ value }) => value);

/** The likeliest other party, when no cue names one. */
export const likeliestParty = (mentions: Mention[]): Mention | undefined =>
  best(mentions, (found) => {
    const position = positionOf(found);
    const certainty = certaintyOf(found, position);
    return certainty && certainty + POSITIONS[position];
  });
