import { remembering } from '../../common/collections';
import { longest } from '../grammar/terms';
import { tokenise, tokensOf, type Token } from '../grammar/tokens';
import { startsAt } from '../grammar/phrases';
import type { PeopleIndex, StoredPerson } from '../types';
import { parties } from '../vocabulary';
import { isEverydayWord, isGivenName, isWordlikeName } from '../words/wordClasses';
import { isPartyHead } from './roles';

/** A name's key has no spaces or marks, so عبد الله finds عبدالله and "Dr Patel" finds "Dr. Patel". */
export const namePart = ({ kind, key }: Token): string => (kind === 'mark' ? '' : key.replace(/^(ابي|ابا|بو)$/, 'ابو'));

function keysOf(name: string): { exact: string; partial: string[] } {
  const whole = tokenise(name);
  const exact = tokensOf(whole).map(namePart).join('');
  const title = longest([...parties.honorific(whole.first), ...parties.article(whole.first)]);
  const first = title && title.next.kind !== 'edge' ? title.next : whole.first;
  const partial: string[] = [];
  // "Sales" alone does not name "Sales Team", nor "Abu" "Abu Fahad".
  const hasFirstName =
    isGivenName(first.key) || isWordlikeName(first.key) || !(isEverydayWord(first.key) || isPartyHead(first.key));
  let key = '';
  for (const token of tokensOf({ first, next: whole.next })) {
    key += namePart(token);
    const isUnfinished = startsAt(parties.kunya, token) || startsAt(parties.particle, token);
    if (key !== exact && !partial.includes(key) && (token.next.kind === 'edge' || (hasFirstName && !isUnfinished)))
      partial.push(key);
  }
  return { exact, partial };
}

const knownKeysOf = remembering(keysOf);

/** Build it once per change of people. */
export function indexPeople(people: Iterable<StoredPerson>): PeopleIndex {
  const index = new Map<string, { exact: StoredPerson[]; partial: StoredPerson[] }>();
  const entryFor = (key: string): { exact: StoredPerson[]; partial: StoredPerson[] } => {
    const entry = index.get(key) ?? { exact: [], partial: [] };
    index.set(key, entry);
    return entry;
  };
  for (const { id, name } of people) {
    const { exact, partial } = knownKeysOf(name);
    if (exact) entryFor(exact).exact.push({ id, name });
    for (const key of partial) entryFor(key).partial.push({ id, name });
  }
  return index;
}
