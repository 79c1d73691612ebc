import { startsAt, wordSet } from '../grammar/phrases';
import { longest } from '../grammar/terms';
import { isWord, type Token } from '../grammar/tokens';
import { links, numbers, parties } from '../vocabulary';
import { SURNAMES as ARABIC_SURNAMES } from '../vocabulary/ar/surnames';
import { SURNAMES } from '../vocabulary/en/surnames';
import { knownArabicVerb } from '../words/arabicVerbs';
import { englishVerb } from '../words/englishVerbs';
import { is, looks } from '../words/named';
import { verbClassOf } from '../words/verbs';
import { isCapitalised, isContent, isEverydayWord, isFunctionWord, isGivenName, isPause } from '../words/wordClasses';
import { hasNameShape, isCueWord, isProductOrPlace, isUnknownWord } from './names';

/** A father, a grandfather and a family. */
const MOST_FAMILY_NAMES = 3;

export const isCommonSurname = wordSet(SURNAMES, ARABIC_SURNAMES);

function isArabicFamilyName(word: Token): boolean {
  if ((isCommonSurname(word) && word.forms.length === 1) || isGivenName(word.key)) return true;
  if (!isUnknownWord(word) || startsAt(parties.role, word)) return false;
  // In احول لهادي السعي the verb still needs its object.
  const isObject = knownArabicVerb(word.previous.previous)?.verbClass === 'giving' && !isContent(word.next);
  if (looks.nisba(word)) return !isObject;
  const verb = knownArabicVerb(word.next);
  // Between a name and what that person will do, a word like المهيدب can only be the family's.
  if (looks.definite(word)) return verb?.firstPerson === false && (verb.toMe || !verb.object);
  const isBeforeItsVerb = verb?.firstPerson === false || isCueWord(word.next);
  return isBeforeItsVerb && hasNameShape(word.raw) && !looks.withClitic(word) && !looks.endsInMe(word);
}

function isLatinFamilyName(word: Token): boolean {
  const { previous, next } = word;
  // In "send Sam Omar's number" and "send Sam Figma links" the second word starts what is sent.
  const isGiven = verbClassOf(previous.previous) === 'giving';
  const startsThing =
    is.possessive(next) || (isContent(next) && isEverydayWord(next.key) && !startsAt(numbers.cardinals, next));
  if (isFunctionWord(word) || isProductOrPlace(word) || (isGiven && startsThing)) return false;
  const endsName = !isContent(next) || isCueWord(next) || startsAt(numbers.cardinals, next);
  if (isCapitalised(word) && isCapitalised(previous)) {
    return (
      isUnknownWord(word) ||
      isGivenName(word.key) ||
      isCommonSurname(word) ||
      (endsName && (!isGiven || isCueWord(next)))
    );
  }
  if (isCapitalised(previous) && !isUnknownWord(previous)) return false;
  const hasOwnObject = !isGiven || startsAt(links.determiner, next);
  // In "text sam addy" the second word is what is sent.
  const isTold = is.tellingVerb(previous.previous) && isPause(next);
  if (isCommonSurname(word)) return isEverydayWord(word.key) || englishVerb(word) ? endsName && hasOwnObject : true;
  if (isGivenName(word.key)) return endsName && !is.possessive(next);
  return (
    isUnknownWord(word) &&
    endsName &&
    hasOwnObject &&
    !isTold &&
    !is.slang(word) &&
    !looks.adverb(word) &&
    !looks.plural(word)
  );
}

/** A family name: "Qasim", "Al Harbi", العتيبي، عبد الله. Returns the token after it. */
function afterFamilyName(word: Token): Token | undefined {
  const particle = longest(parties.particle(word));
  const joined = particle?.next ?? (is.hyphen(word) && word.glued && word.next.glued ? word.next : undefined);
  if (joined && isWord(joined) && !isFunctionWord(joined)) return joined.next;
  if (word.kind !== word.previous.kind || !isWord(word)) return undefined;
  return (word.kind === 'arabic' ? isArabicFamilyName : isLatinFamilyName)(word) ? word.next : undefined;
}

/** Extends a name over the family names that follow it. */
export function withFamilyNames(next: Token, most = MOST_FAMILY_NAMES): Token {
  const after = most > 0 && afterFamilyName(next);
  return after ? withFamilyNames(after, most - 1) : next;
}
