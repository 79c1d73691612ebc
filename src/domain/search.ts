import type { Item, Person } from './records';
import { fold } from './text';

/** Something matches when it holds every term, in any order. */
export const searchTerms = (query: string): string[] => fold(query).split(' ').filter(Boolean);

export const searchTextOf = ({ title, note }: Pick<Item, 'title' | 'note'>): string => fold(`${title} ${note}`);

/** Records are never changed in place, so each is folded once however many keys are typed. */
function foldedOnce<T extends object>(textOf: (record: T) => string): (record: T) => string {
  const texts = new WeakMap<T, string>();
  return (record) => {
    const text = texts.get(record) ?? textOf(record);
    texts.set(record, text);
    return text;
  };
}

const foldedItem = foldedOnce<Item>(searchTextOf);
export const foldedName = foldedOnce<Person>(({ name }) => fold(name));

export function searchItems(
  items: readonly Item[],
  people: ReadonlyMap<string, Person>,
  query: string,
): readonly Item[] {
  const terms = searchTerms(query);
  if (!terms.length) return items;
  return items.filter((item) => {
    const person = item.personId ? people.get(item.personId) : undefined;
    return terms.every((term) => foldedItem(item).includes(term) || (person && foldedName(person).includes(term)));
  });
}

export function searchPeople(people: Iterable<Person>, query: string): Person[] {
  const terms = searchTerms(query);
  return [...people].filter((person) => terms.every((term) => foldedName(person).includes(term)));
}
