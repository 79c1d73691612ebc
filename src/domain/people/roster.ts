import { fold } from '../common/text';
import { foldedName } from '../ledger/search';
import type { Person } from '../records/types';
import type { Balance } from './personRecord';

/** Those with the most late first, then those with something open, and within each by name. */
export function inPeopleOrder(people: readonly Person[], balances: ReadonlyMap<string, Balance>): Person[] {
  const weightOf = ({ id }: Person): number => balances.get(id)?.late ?? -1;
  const keyOf = (person: Person): string => `${foldedName(person)} ${person.id}`;
  return [...people].sort((a, b) => weightOf(b) - weightOf(a) || (keyOf(a) < keyOf(b) ? -1 : 1));
}

/** Someone else who already answers to the name that `person` is being given. */
export function namesakeOf(person: Person, newName: string, people: Iterable<Person>): Person | undefined {
  const wanted = fold(newName);
  if (wanted === foldedName(person)) return undefined;
  return [...people].find(
    (other) => other.id !== person.id && [other.name, ...other.aliases].some((name) => fold(name) === wanted),
  );
}
