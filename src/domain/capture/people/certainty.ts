import { phraseBefore, startsAt, wordSet } from '../grammar/phrases';
import { isWord, type Token } from '../grammar/tokens';
import { calendar, links, parties } from '../vocabulary';
import * as ARABIC from '../vocabulary/ar/verbs';
import { ADDRESSING_VERBS, BUYING_VERBS, GOING_VERBS } from '../vocabulary/en/verbs';
import { hasNounIn, knownArabicVerb } from '../words/arabicVerbs';
import { isBaseVerb } from '../words/englishVerbs';
import { is, looks } from '../words/named';
import { verbClassOf } from '../words/verbs';
import { isAcronym, isCapitalised, isContent, isEverydayWord, isPause } from '../words/wordClasses';
import type { Mention } from './mentions';
import { hasNameShape, isProductOrPlace } from './names';
import { isPlaced, POSITIONS, verbBefore, type Position } from './position';

type Test = (found: Mention, position: Position) => boolean;

const isBuying = wordSet(BUYING_VERBS);
const goingVerbs = wordSet(GOING_VERBS);
const isGoing = (word: Token): boolean => goingVerbs(word) || hasNounIn(ARABIC.GOING_VERBS, word);
const isAddressing = wordSet(ADDRESSING_VERBS, ARABIC.ADDRESSING_VERBS);

const isPlace = (first: Token): boolean => phraseBefore(links.placeLead, first) !== undefined;
const followsDeterminer = ({ previous }: Token): boolean =>
  previous.kind === 'latin' && startsAt(links.determiner, previous);

/** "To chase the council" */
const isInfinitive = (first: Token, next: Token): boolean =>
  is.to(first.previous) && !isCapitalised(first) && startsAt(links.determiner, next);

function followsInClause(first: Token, test: (word: Token) => boolean): boolean {
  let word = first.previous;
  while (!isPause(word) && !test(word)) word = word.previous;
  return !isPause(word);
}

/** With no capitals to go by, an Arabic word that no list has is a name only straight after a verb that needs one. */
const isArabicAPerson: Test = ({ first, next, name, preposition }) => {
  const verb = first.previous;
  if (!hasNameShape(name) || knownArabicVerb(verb)?.object) return false;
  if (preposition === 'ل') return verbClassOf(verb) === 'giving' || hasNounIn(ARABIC.CALLING_VERBS, verb);
  // بعطي كارلا العينات has a person; بسلم مخطوطة الرواية has one noun phrase.
  if (looks.definite(next)) return hasNounIn(ARABIC.VERBS_WITH_TWO_OBJECTS, verb) && !looks.derivedNoun(first);
  const isAfterPreposition = startsAt(links.towards, verb) && hasNounIn(ARABIC.PHONING_VERBS, verb.previous);
  return isAfterPreposition || hasNounIn(ARABIC.CALLING_VERBS, verb);
};

/** The verb or noun of its clause calls for a person: "send it to", "lunch with". */
function isExpectedAfterPreposition(first: Token): boolean {
  if (is.with(first.previous)) return followsInClause(first, is.gathering);
  const hasVerb = followsInClause(first, (word) => isAddressing(word) || verbClassOf(word) === 'giving');
  return hasVerb && !(is.from(first.previous) && followsInClause(first, isBuying));
}

const isLatinAPerson: Test = ({ first, next }, position) => {
  if (
    isInfinitive(first, next) ||
    (looks.adverb(first) && !isCapitalised(first)) ||
    isProductOrPlace(first) ||
    followsDeterminer(first) ||
    isAcronym(first)
  )
    return false;
  if (position === 'owner') return isCapitalised(first);
  // "Make sure Daren gets it"
  if (isCapitalised(first) && !isPause(first.previous) && is.receives(next)) return true;
  if (isPlace(first) || !isPlaced(position)) return false;
  const verb = verbBefore(first);
  const beforeNoun = isContent(next) && isEverydayWord(next.key);
  if (position === 'addressed' && isCapitalised(first)) return true;
  if (position === 'addressed' && verbClassOf(verb) === 'giving') return !isWord(next) || !isContent(next);
  if (position === 'addressed')
    return !beforeNoun && (is.callingVerb(verb) || isBaseVerb(next) || startsAt(links.towards, verb));
  if (beforeNoun || position === 'heading') return false;
  // Someone who has typed a capital would have given one to a name.
  const isTypedAsName = isCapitalised(first) || (!isContent(next) && !followsInClause(first, isCapitalised));
  return (
    isTypedAsName &&
    (position === 'object'
      ? isCapitalised(first) && is.fetchingVerb(verb)
      : position === 'beneficiary' || isExpectedAfterPreposition(first))
  );
};

const isWordlikeAPerson: Test = ({ first, next, fits, preposition }, position) => {
  if (followsDeterminer(first) || isInfinitive(first, next)) return false;
  if (position === 'owner') return true;
  if (isPlace(first)) return false;
  if (first.kind === 'arabic') {
    if (fits.length > 0 || position === 'addressed') return true;
    // بسلام tells how, and لعيد ميلاد starts a longer noun.
    const startsNoun =
      isContent(next) &&
      (preposition === 'ل'
        ? !verbClassOf(first.previous) && !looks.definite(next) && !looks.withClitic(next)
        : looks.definite(next));
    return isPlaced(position) && position !== 'object' && preposition !== 'ب' && !startsNoun;
  }
  if (position === 'addressed') {
    const verb = verbBefore(first);
    // "My phone bill" phones no one.
    const isCompound = followsDeterminer(verb) || verbClassOf(verb.previous) === 'giving';
    if (isCompound && is.mostlyAThing(first) && !isCapitalised(first)) return false;
    // "Pay bill online" gives nothing to Bill.
    return (
      isCapitalised(first) ||
      fits.length > 0 ||
      verbClassOf(verb) !== 'giving' ||
      !isContent(next) ||
      isEverydayWord(next.key)
    );
  }
  if ((startsAt(calendar.months, first) || is.hijriName(first)) && fits.length === 0) return is.with(first.previous);
  return (
    (isCapitalised(first) && !isPause(first.previous)) ||
    ((fits.length > 0 || !is.mostlyAThing(first) ? isPlaced(position) : position === 'recipient') && !isContent(next))
  );
};

/** The bank is a party to what is sent or said to it, and only a place for what is taken there. */
const isOrganisationAParty: Test = ({ first, fits }, position) => {
  const verb = verbBefore(first);
  if (fits.length > 0 || position === 'owner' || (verbClassOf(verb) === 'contact' && !isGoing(verb))) return true;
  const addresses = (word: Token): boolean =>
    isAddressing(word) ||
    hasNounIn(ARABIC.ADDRESSING_VERBS, word) ||
    (is.from(first.previous) && knownArabicVerb(word)?.toMe === true) ||
    (startsAt(parties.getBack, word) && !startsAt(links.subordinator, word.previous.previous));
  return POSITIONS[position] >= POSITIONS.recipient && (is.with(first.previous) || followsInClause(first, addresses));
};

/** For each kind of mention: how much it counts, and where it names a party at all. */
const KINDS: Record<Mention['kind'], [certainty: number, isParty: Test]> = {
  name: [3, ({ first }) => !is.beforeArabicVerb(first.previous)],
  relation: [2.8, () => true],
  wordlike: [2.2, isWordlikeAPerson],
  role: [
    1.5,
    ({ next, fits }, position) =>
      isPlaced(position) || (position === 'owner' && !is.occasion(next.next)) || fits.length > 0,
  ],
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
