import { startsAt, wordSet } from '../grammar/phrases';
import { longest } from '../grammar/terms';
import { isWord, type Token } from '../grammar/tokens';
import { parties } from '../vocabulary';
import * as ARABIC_CUES from '../vocabulary/ar/cues';
import * as ENGLISH_CUES from '../vocabulary/en/cues';
import { PRODUCTS_AND_PLACES } from '../vocabulary/en/names';
import { arabicVerbs, commandClass, knownArabicVerb, looksLikeVerbalNoun, takesAla } from '../words/arabicVerbs';
import { englishVerb, isPastVerb } from '../words/englishVerbs';
import {
  isCapitalised,
  isContent,
  isEverydayWord,
  isFunctionWord,
  isGivenName,
  isPause,
  isWordlikeName,
} from '../words/wordClasses';

export const isProductOrPlace = wordSet(PRODUCTS_AND_PLACES);

export const isCueWord = wordSet(
  [...Object.values(ENGLISH_CUES), ...Object.values(ARABIC_CUES)].join(' ').replace(/[()|?]/g, ' '),
);

/** No list knows it, so it may be a name. */
export const isUnknownWord = (word: Token): boolean =>
  isWord(word) &&
  word.key.length > (word.kind === 'arabic' ? 2 : 1) &&
  !word.key.includes("n't") &&
  !isFunctionWord(word) &&
  !isCueWord(word) &&
  !word.forms.some(isEverydayWord) &&
  (word.kind === 'arabic'
    ? !looksLikeVerbalNoun(word.key) &&
      !commandClass(word) &&
      !isEverydayWord(word.key.replace(/ا$/, '')) &&
      !arabicVerbs(word).some(({ known, future }) => known || future)
    : !englishVerb(word) && !isPastVerb(word));

/** Folding makes علي (Ali) the same as على (on), and منى (Mona) the same as مني (from me). */
export function isPrepositionLookalike(word: Token): boolean {
  const endsInAlif = word.raw.includes('ى');
  if (word.key === 'مني') return !endsInAlif && !isPause(word.previous) && word.previous.next === word;
  if (word.key === 'عليا') return !word.raw.includes('ء') && !isPause(word.previous);
  const { next, previous } = word;
  return (
    word.key === 'علي' &&
    previous.next === word &&
    (endsInAlif || takesAla(previous) || next.key === 'ان' || next.key === 'ال')
  );
}

export const isListedName = (word: Token): boolean =>
  (isGivenName(word.key) || isWordlikeName(word.key)) && !isPrepositionLookalike(word) && !knownArabicVerb(word);

/** A family name: "Qasim", "Al Harbi", العتيبي، عبد الله. Returns the token after it. */
function afterFamilyName(word: Token): Token | undefined {
  const particle = longest(parties.particle(word));
  if (particle && isWord(particle.next) && !isFunctionWord(particle.next)) return particle.next.next;
  if (word.key === '-' && word.glued && word.next.glued && isWord(word.next) && !isFunctionWord(word.next))
    return word.next.next;
  if (word.kind === 'arabic') {
    // In احول لهادي السعي the verb still needs its object.
    const isObject = knownArabicVerb(word.previous.previous)?.verbClass === 'giving' && !isContent(word.next);
    const isNisba =
      !isObject && /^ال(?!.وا.ي$)...*ي$/.test(word.key) && isUnknownWord(word) && !startsAt(parties.role, word);
    return isNisba || word.key === 'الدين' || isGivenName(word.key) || /^(حسن|صالح|سعيد|عادل)$/.test(word.key)
      ? word.next
      : undefined;
  }
  if (isGivenName(word.key) && !isContent(word.next) && word.next.key !== "'s" && word.previous.kind === 'latin')
    return word.next;
  // In "send Sam Omar's number" and "send Sam Figma links" the second word starts what is sent.
  const isSurname =
    isCapitalised(word) && isCapitalised(word.previous) && isUnknownWord(word) && !isProductOrPlace(word);
  return isSurname && word.next.key !== "'s" && !(isContent(word.next) && isEverydayWord(word.next.key))
    ? word.next
    : undefined;
}

/** Extends a name over the family names that follow it. */
export function withFamilyNames(next: Token): Token {
  const second = afterFamilyName(next);
  return (second && afterFamilyName(second)) ?? second ?? next;
}

/** The end of a name that starts with a kunya, such as أبو فهد, أم عبد الله or "Abdul Rahman". */
export function afterKunya(first: Token): Token | undefined {
  // Inside a sentence, أبو declines. At its start, أبي is "my father" or "I want".
  const isDeclined =
    /^اب[يا]$/.test(first.key) &&
    !isPause(first.previous) &&
    isGivenName(first.next.key) &&
    !arabicVerbs(first.next.next).length;
  const name = isDeclined ? first.next : longest(parties.kunya(first))?.next;
  if (!name || name.key === 'ظبي' || name.key === 'dhabi') return /^عبدال../.test(first.key) ? first.next : undefined;
  return afterKunya(name) ?? (isListedName(name) || isUnknownWord(name) || first.key === 'عبد' ? name.next : undefined);
}
