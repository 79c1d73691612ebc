import { NO_MATCH, startsAt, type Match } from '../grammar/phrases';
import { cached, longest, type Term } from '../grammar/terms';
import { isWord, textOf, tokensOf, withoutPrefix, type Span, type Token } from '../grammar/tokens';
import type { Situation } from '../types';
import { links, parties } from '../vocabulary';
import { knownArabicVerb } from '../words/arabicVerbs';
import { isBaseVerb } from '../words/englishVerbs';
import { is, looks } from '../words/named';
import {
  isCapitalised,
  isContent,
  isEverydayWord,
  isFunctionWord,
  isGivenName,
  isWordlikeName,
} from '../words/wordClasses';
import { isCommonSurname, withFamilyNames } from './familyNames';
import { afterKunya, isListedName, isPrepositionLookalike, isUnknownWord } from './names';
import { storedAt, type StoredMatch } from './peopleIndex';
import { role, type RoleKind } from './roles';

/** Words that may name a party. */
export interface Mention extends Span, StoredMatch {
  /** `wordlike` is a name that is also a word; `unknown` is a word that no list has. */
  kind: 'name' | 'wordlike' | 'unknown' | RoleKind;
  /** As typed, without an attached preposition. */
  name: string;
  /** The attached preposition: ل، ب or ع. */
  preposition: string;
}

type Reading = Pick<Mention, 'kind' | 'next'> & Partial<Pick<Mention, 'first' | 'fits' | 'stored'>>;

function storedReading(first: Token, { people }: Situation): Reading | undefined {
  const match = storedAt(first, people);
  if (!match || isPrepositionLookalike(first) || (is.it(first) && first.raw !== 'IT')) return undefined;
  const { value, next } = match;
  if (next !== first.next) {
    // Keys have no spaces, so "to M" must not find Tom.
    const startsName = isWordlikeName(first.key) || startsAt(parties.kunya, first) || startsAt(parties.article, first);
    return startsName || !isFunctionWord(first) ? { ...value, kind: 'name', next } : undefined;
  }
  if (is.it(first) || startsAt(parties.team, first)) return { ...value, kind: 'team', next };
  const isAlsoWord =
    isWordlikeName(first.key) || isFunctionWord(first) || isBaseVerb(first) || isEverydayWord(first.key);
  return { ...value, kind: isAlsoWord && !isGivenName(first.key) ? 'wordlike' : 'name', next };
}

/** A personal name, stored or not. A stored "Sara" is not the "Sara Qasim" of the text. */
function nameReading(first: Token, situation: Situation): Reading | undefined {
  const stored = storedReading(first, situation);
  const kunyaEnd = afterKunya(first);
  const isName = kunyaEnd !== undefined || isListedName(first);
  if (!isName && !(isCapitalised(first) && isUnknownWord(first))) return stored;
  const start = kunyaEnd ?? first.next;
  // "Mark Jones will" starts with a name, but "Chase Fiona" with a verb.
  const hasCapitalisedSurname =
    isCapitalised(first) && isCapitalised(start) && !isGivenName(start.key) && is.modalName(start.next);
  const next =
    first.kind === 'latin' && (isFunctionWord(first) || isBaseVerb(first)) && !hasCapitalisedSurname
      ? start
      : withFamilyNames(start);
  if (stored && stored.next.start >= next.start) return stored;
  const isPlainName = kunyaEnd !== undefined || isGivenName(first.key) || (isName && next !== start);
  return { kind: isPlainName ? 'name' : isName ? 'wordlike' : 'unknown', next };
}

function titledReading(first: Token, situation: Situation): Reading | undefined {
  const name = longest(parties.honorific(first))?.next;
  if (!name) return undefined;
  const isAbbreviated = is.shortHonorific(first) || is.stop(name.previous);
  const isLikelyName = isAbbreviated
    ? isWord(name) && !isFunctionWord(name)
    : (isUnknownWord(name) || isCommonSurname(name)) &&
      !looks.definite(name) &&
      (name.kind === 'arabic'
        ? !looks.withClitic(name)
        : isCapitalised(name) || isCommonSurname(name) || !isContent(name.next));
  const reading = nameReading(name, situation) ?? (isLikelyName ? { next: withFamilyNames(name.next) } : undefined);
  return reading && { ...reading, kind: 'name' };
}

function roleReading(first: Token, situation: Situation): Reading | undefined {
  const match = longest(role(first, situation));
  if (!match) return undefined;
  // In "my brother Sam" the name is the better handle.
  const named = match.value === 'relation' || match.value === 'role' ? nameReading(match.next, situation) : undefined;
  if (named?.kind === 'name' && !is.possessive(named.next)) return { ...named, first: match.next };
  const stored = storedReading(longest(parties.article(first))?.next ?? first, situation);
  return { ...(stored?.next === match.next ? stored : {}), kind: match.value, next: match.next };
}

function readingAt(first: Token, situation: Situation): Reading | undefined {
  const readings = [nameReading(first, situation), titledReading(first, situation), roleReading(first, situation)];
  return readings.reduce((chosen, reading) => {
    if (!chosen || !reading) return chosen ?? reading;
    const gain = reading.next.start - chosen.next.start;
    return gain > 0 || (reading.next === chosen.next && (chosen.kind === 'unknown' || chosen.kind === 'wordlike'))
      ? reading
      : chosen;
  });
}

export function mentionOf(at: Token, bare: Token, reading: Reading, preposition = ''): Match<Mention> {
  const { kind, next, fits = [], stored } = reading;
  const name = textOf(tokensOf({ first: reading.first ?? bare, next }));
  return { value: { kind, name, fits, stored, preposition, first: at, next }, next };
}

const ATTACHED = /^(و?)(ل|ب|ع(?=ال))?../;

/** The word itself, then the word without each conjunction and preposition that may be attached to it. */
function* bareWords(at: Token): Generator<{ bare: Token; preposition: string }> {
  yield { bare: at, preposition: '' };
  const [, conjunction = '', preposition = ''] = ATTACHED.exec(at.key) ?? [];
  // No "and" follows a preposition, so من وجود does not name Joud.
  if (conjunction && startsAt(links.towards, at.previous)) return;
  if (conjunction) yield { bare: withoutPrefix(at, 1), preposition: '' };
  if (!preposition) return;
  const bare = withoutPrefix(at, conjunction.length + 1);
  yield { bare, preposition };
  if (preposition !== 'ل' || !bare.key.startsWith('ل')) return;
  // لل is ل with the article, and also swallows a noun's own first ل: للجنة.
  for (const article of ['ا', 'ال']) {
    const key = article + bare.key;
    yield { bare: { ...bare, key, raw: article + bare.raw, forms: [key], memo: [] }, preposition };
  }
}

/** The party named at a token, if the lists, the stored people or a capital letter show one. */
export const mention: Term<Mention> = cached((at, situation: Situation) => {
  if (!isWord(at)) return NO_MATCH;
  const isAnotherWord = isFunctionWord(at) || knownArabicVerb(at) !== undefined;
  for (const { bare, preposition } of bareWords(at)) {
    if (bare !== at && isAnotherWord) break;
    // The automaton would read للمدير as المدير and keep the preposition in the name.
    const reading = readingAt(
      bare === at && at.forms.length > 1 ? { ...at, forms: [at.key], memo: [] } : bare,
      situation,
    );
    const isLookalike = bare !== at && reading?.kind === 'wordlike' && isEverydayWord(at.key);
    if (reading && !isLookalike) return [mentionOf(at, bare, reading, preposition)];
  }
  return NO_MATCH;
});
