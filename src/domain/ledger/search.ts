import { remembering } from '../common/collections';
import type { Item, Person } from '../records/types';
import { fold } from '../common/text';

/** Something matches when it holds every term, in any order. */
export const searchTerms = (query: string): string[] => fold(query).split(' ').filter(Boolean);

export const searchTextOf = ({ title, note, typedText }: Pick<Item, 'title' | 'note' | 'typedText'>): string =>
  fold(`${title} ${note} ${typedText}`);

// Records are never changed in place, so each is folded once however many keys are typed.
const foldedItem = remembering<Item, string>(searchTextOf, new WeakMap());
export const foldedName = remembering(({ name }: Person) => fold(name), new WeakMap());
const foldedNames = remembering(({ name, aliases }: Person) => fold([name, ...aliases].join(' ')), new WeakMap());

export function searchItems(
  items: readonly Item[],
  people: ReadonlyMap<string, Person>,
  query: string,
): readonly Item[] {
  const terms = searchTerms(query);
  if (!terms.length) return items;
  return items.filter((item) => {
    const person = item.personId ? people.get(item.personId) : undefined;
    return terms.every((term) => foldedItem(item).includes(term) || (person && foldedNames(person).includes(term)));
  });
}

export function searchPeople(people: Iterable<Person>, query: string): Person[] {
  const terms = searchTerms(query);
  return [...people].filter((person) => terms.every((term) => foldedNames(person).includes(term)));
}
