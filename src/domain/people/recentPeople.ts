import type { Item, Person } from '../records/types';

/** Those with whom a promise was last made, the latest first. */
export function recentPeople(items: readonly Item[], people: ReadonlyMap<string, Person>, count: number): Person[] {
  const latest = new Map<string, number>();
  for (const { personId, createdAt } of items) {
    if (personId) latest.set(personId, Math.max(createdAt, latest.get(personId) ?? 0));
  }
  const ids = [...latest].sort(([oneId, one], [otherId, other]) => other - one || (oneId < otherId ? -1 : 1));
  return ids.slice(0, count).flatMap(([id]) => people.get(id) ?? []);
}
