import { groupBy } from '../common/collections';
import { fold } from '../common/text';
import type { DeletionMarker } from '../records/kinds';
import type { Person } from '../records/types';
import { personFrom, type Details } from './contactDetails';

/** Every name, phone and email of both, each once. The kept person's come first. */
export function joinedDetails(kept: Details, other: Partial<Details>): Omit<Details, 'name'> {
  const { name, ...details } = personFrom({
    names: [kept.name, ...kept.aliases, other.name ?? '', ...(other.aliases ?? [])],
    phones: [kept.phone ?? '', other.phone ?? '', ...kept.otherPhones, ...(other.otherPhones ?? [])],
    emails: [kept.email ?? '', other.email ?? '', ...kept.otherEmails, ...(other.otherEmails ?? [])],
  });
  return details;
}

interface Heirs {
  /** The person, and then each one that they were merged into. */
  line: string[];
  /** Null when the last of them was deleted, or they go round in a ring. */
  living: string | null;
}

export function lineOfHeirs(id: string, gone: ReadonlyMap<string, DeletionMarker>): Heirs {
  const line = new Set<string>();
  for (let next: string | null | undefined = id; next && !line.has(next); next = gone.get(next)?.heirId) {
    line.add(next);
    if (!gone.has(next)) return { line: [...line], living: next };
  }
  return { line: [...line], living: null };
}

/** Where people were merged into each other on different devices, one of each ring must stay. */
export function ringKeepers(gone: ReadonlyMap<string, DeletionMarker>): string[] {
  return [...gone.keys()].filter((id) => {
    const { line } = lineOfHeirs(id, gone);
    return gone.get(line.at(-1) ?? '')?.heirId === id && line.every((other) => id <= other);
  });
}

/**
 * People of one name who were each first made on another device, the oldest first. Namesakes whom one device made
 * were meant to be two, and then no one can tell which of them a third is.
 */
export function twinsAmong<T extends Pick<Person, 'id' | 'name' | 'createdAt'> & { madeBy: string }>(
  people: readonly T[],
): T[][] {
  return [...groupBy(people, ({ name }) => fold(name)).values()]
    .filter((group) => group.length > 1 && new Set(group.map(({ madeBy }) => madeBy)).size === group.length)
    .map((group) => group.sort((a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1)));
}
