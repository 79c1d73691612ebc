import { remembering } from '../../common/collections';
import { longest } from '../grammar/terms';
import { tokenise, tokensOf, type Span, type Token } from '../grammar/tokens';
import { startsAt, type Match } from '../grammar/phrases';
import type { NameEntry, PeopleIndex, StoredPerson } from '../types';
import { parties } from '../vocabulary';
import { is } from '../words/named';
import { isEverydayWord, isFunctionWord, isGivenName, isWordlikeName } from '../words/wordClasses';
import { isPartyHead } from './roles';
import { keyAcrossScripts } from './scripts';

/** A name's key has no spaces or marks, so عبد الله finds عبدالله and "Dr Patel" finds "Dr. Patel". */
const namePart = (word: Token): string => (word.kind === 'mark' ? '' : is.abuSpelling(word) ? 'ابو' : word.key);

interface NameKey {
  key: string;
  isWhole: boolean;
  isAcrossScripts: boolean;
}

/** The whole name, then each start of it that can stand for the person, as lists of parts. */
function formsOf(name: string): string[][] {
  const whole = tokenise(name);
  const partsOf = (span: Span): string[] => tokensOf(span).map(namePart).filter(Boolean);
  const title = longest([...parties.honorific(whole.first), ...parties.article(whole.first)]);
  const first = title && title.next.kind !== 'edge' ? title.next : whole.first;
  // "Sales" alone does not name "Sales Team", nor "Abu" "Abu Fahad".
  const hasFirstName =
    isGivenName(first.key) || isWordlikeName(first.key) || !(isEverydayWord(first.key) || isPartyHead(first.key));
  const canEnd = (token: Token): boolean =>
    token.next.kind === 'edge' ||
    (hasFirstName && !startsAt(parties.kunya, token) && !startsAt(parties.particle, token));
  const starts = tokensOf({ first, next: whole.next }).filter(canEnd);
  return [partsOf(whole), ...starts.map(({ next }) => partsOf({ first, next }))];
}

const keysOf = remembering((name: string): NameKey[] =>
  formsOf(name).flatMap((parts, position) =>
    [parts.join(''), keyAcrossScripts(parts, 'other')].flatMap((key, across) =>
      key ? { key, isWhole: position === 0, isAcrossScripts: across === 1 } : [],
    ),
  ),
);

/** Build it once per change of people. */
export function indexPeople(people: Iterable<StoredPerson & { aliases?: readonly string[] }>): PeopleIndex {
  const index = new Map<string, NameEntry[]>();
  for (const { id, name, aliases = [] } of people) {
    const person = { id, name };
    for (const known of [name, ...aliases]) {
      for (const { key, isWhole, isAcrossScripts } of keysOf(known)) {
        const entries = index.get(key) ?? [];
        const by = isAcrossScripts ? 'script' : known === name ? 'name' : 'alias';
        if (entries[entries.length - 1]?.person !== person) entries.push({ person, by, isWhole });
        index.set(key, entries);
      }
    }
  }
  return index;
}

export interface StoredMatch {
  /** The stored people who fit, those with exactly this name first. */
  fits: StoredPerson[];
  /** The one of them that the name means, if that is clear. */
  stored?: NameEntry;
}

function matchOf(entries: NameEntry[]): StoredMatch {
  const whole = entries.filter(({ isWhole }) => isWhole);
  const fits = [...whole, ...entries.filter(({ isWhole }) => !isWhole)];
  return {
    fits: fits.map(({ person }) => person),
    stored: whole.length === 1 || fits.length === 1 ? fits[0] : undefined,
  };
}

const LONGEST_NAME = 7;

/** The longest stored name that starts here. */
export function storedAt(first: Token, people: PeopleIndex): Match<StoredMatch> | undefined {
  let found: Match<StoredMatch> | undefined;
  const parts: string[] = [];
  for (let word = first, count = 0; word.kind !== 'edge' && count < LONGEST_NAME; word = word.next, count++) {
    if (word.kind === 'mark' && !is.inName(word)) break;
    if (word.kind === 'mark') continue;
    parts.push(namePart(word));
    const entries = people.get(parts.join('')) ?? people.get(keyAcrossScripts(parts, 'own') ?? '');
    // Consonants alone could run on into the next small word.
    const runsOn = found !== undefined && entries?.[0]?.by === 'script' && isFunctionWord(word);
    if (entries && !runsOn) found = { value: matchOf(entries), next: word.next };
  }
  return found;
}
