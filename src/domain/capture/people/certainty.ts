import { phraseBefore, startsAt, wordSet } from '../grammar/phrases';
import { isWord, type Token } from '../grammar/tokens';
import { links } from '../vocabulary';
import * as ARABIC from '../vocabulary/ar/verbs';
import { ADDRESSING_VERBS, BUYING_VERBS, GOING_VERBS } from '../vocabulary/en/verbs';
import { knownArabicVerb } from '../words/arabicVerbs';
import { verbClassOf } from '../words/verbs';
import { isCapitalised, isContent, isEverydayWord, isPause } from '../words/wordClasses';
import type { Mention } from './mentions';
import { isProductOrPlace } from './names';
import { isPlaced, POSITIONS, verbBefore, type Position } from './position';

type Test = (found: Mention, position: Position) => boolean;

const isBuying = wordSet(BUYING_VERBS);
const isGoing = wordSet(GOING_VERBS);
const isAddressing = wordSet(ADDRESSING_VERBS, ARABIC.ADDRESSING_VERBS);
const hasNounIn = (list: string, word: Token): boolean => list.split(' ').includes(knownArabicVerb(word)?.noun ?? '');

const isPlace = (first: Token): boolean => phraseBefore(links.placeLead, first) !== undefined;
const followsDeterminer = ({ previous }: Token): boolean =>
  previous.kind === 'latin' && startsAt(links.determiner, previous);

function followsInClause(first: Token, test: (word: Token) => boolean): boolean {
  let word = first.previous;
  while (!isPause(word) && !test(word)) word = word.previous;
  return !isPause(word);
}

const isArabicAPerson: Test = ({ first, next, preposition }, position) => {
  const verbClass = verbClassOf(first.previous);
  if (preposition === 'ل') return verbClass !== undefined || isPause(next);
  // بعطي كارلا العينات has a person; بسلم مخطوطة الرواية has one noun phrase.
  const isFirstOfTwo =
    hasNounIn(ARABIC.VERBS_WITH_TWO_OBJECTS, first.previous) &&
    next.key.startsWith('ال') &&
    (!/^[مت]|ات$/.test(first.key) || hasNounIn('إعطاء', first.previous));
  return position === 'addressed' && (verbClass !== 'giving' || isFirstOfTwo);
};

const isLatinAPerson: Test = ({ first, next }, position) => {
  const isVerb = first.previous.key === 'to' && startsAt(links.determiner, next);
  const isShop = first.previous.key === 'from' && followsInClause(first, isBuying);
  if (isVerb || isShop || isProductOrPlace(first) || followsDeterminer(first) || /^[A-Z]{2,5}$/.test(first.raw))
    return false;
  if (position === 'owner') return true;
  if (isPlace(first)) return false;
  const beforeNoun = isContent(next) && isEverydayWord(next.key);
  if (isCapitalised(first))
    return position === 'addressed' || (isPlaced(position) && !beforeNoun && !isPause(first.previous));
  if (position === 'addressed')
    return verbClassOf(verbBefore(first)) === 'giving' ? !isWord(next) || !isContent(next) : !beforeNoun;
  // Someone who has typed a capital would have given one to a name.
  const isAfterFor = position === 'beneficiary' && !followsInClause(first, isCapitalised);
  return (position === 'recipient' || isAfterFor) && !isContent(next);
};

const isWordlikeAPerson: Test = ({ first, next, fits }, position) => {
  if (followsDeterminer(first)) return false;
  if (position === 'owner') return true;
  if (isPlace(first)) return false;
  if (first.kind === 'arabic') return fits.length > 0 || (isPlaced(position) && position !== 'object');
  return (
    (isCapitalised(first) && !isPause(first.previous)) ||
    position === 'addressed' ||
    (isPlaced(position) && !isContent(next))
  );
};

/** The bank is a party to what is sent or said to it, and only a place for what is taken there. */
const isOrganisationAParty: Test = ({ first, fits }, position) => {
  const verb = verbBefore(first);
  if (fits.length > 0 || position === 'owner' || (verbClassOf(verb) === 'contact' && !isGoing(verb))) return true;
  const addresses = (word: Token): boolean =>
    isAddressing(word) ||
    hasNounIn(ARABIC.ADDRESSING_VERBS, word) ||
    (first.previous.key === 'من' && knownArabicVerb(word)?.toMe === true) ||
    (word.key === 'get' && word.next.key === 'back');
  return (
    POSITIONS[position] >= POSITIONS.recipient && (first.previous.key === 'with' || followsInClause(first, addresses))
  );
};

/** For each kind of mention: how much it counts, and where it names a party at all. */
const KINDS: Record<Mention['kind'], [certainty: number, isParty: Test]> = {
  name: [3, () => true],
  relation: [2.8, () => true],
  wordlike: [2.2, isWordlikeAPerson],
  role: [1.5, ({ fits }, position) => isPlaced(position) || position === 'owner' || fits.length > 0],
  team: [
    1.5,
    ({ first }, position) =>
      (isPlaced(position) || position === 'owner') && position !== 'object' && !followsDeterminer(first),
  ],
  organisation: [1, isOrganisationAParty],
  unknown: [
    1,
    (found, position) => (found.first.kind === 'arabic' ? isArabicAPerson : isLatinAPerson)(found, position),
  ],
};
const STORED_BONUS = 0.5;

/** How sure it is that the words name a party. Zero when they do not. */
export function certaintyOf(found: Mention, position: Position): number {
  const [certainty, isParty] = KINDS[found.kind];
  return isParty(found, position) ? certainty + (found.fits.length > 0 ? STORED_BONUS : 0) : 0;
}
