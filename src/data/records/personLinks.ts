import { and, eq, gt, or } from 'drizzle-orm';
import { byId, idsOf, remembering } from '@/domain/common/collections';
import type { Edit } from '@/domain/records/kinds';
import { lineOfHeirs } from '@/domain/people/merging';
import type { Instant } from '@/domain/time/days';
import { among } from '../database/bulk';
import type { Db } from '../database/open';
import { items } from '../tables/ledger';
import { selectLiving, store, type Stored } from './revisions';
import { findMarkers } from './storage';

// An item goes on naming a person who was merged or deleted, and shows their heir or no one. So neither is a change to
// the item, and if the person comes back, so does the link.

export type ShownPerson = (named: string | null) => string | null;

export async function findShownPerson(db: Db): Promise<ShownPerson> {
  const gone = byId(await findMarkers(db, 'person'));
  return remembering((named) => (named === null ? null : lineOfHeirs(named, gone).living));
}

/** Call it once these people have gone, come back or changed their heir. */
export async function relinkItems(db: Db, personIds: readonly string[]): Promise<Edit[]> {
  if (!personIds.length) return [];
  const markers = await findMarkers(db, 'person');
  const [gone, changed] = [byId(markers), new Set(personIds)];
  const leadsToOne = (id: string): boolean => lineOfHeirs(id, gone).line.some((each) => changed.has(each));
  const affected = [...personIds, ...idsOf(markers).filter(leadsToOne)];
  const linked = await selectLiving(
    db,
    'item',
    or(among(items.personId, affected), among(items.namedPersonId, affected)),
  );
  const relinked = linked.flatMap(({ revision, record: before }) => {
    const personId = lineOfHeirs(String(revision.fields?.personId), gone).living;
    return before && before.personId !== personId ? { revision, before, record: { ...before, personId } } : [];
  });
  await store(db, 'item', relinked);
  return relinked.map(({ before, record }) => ({ kind: 'item', id: record.id, before, after: record }));
}

/** Those of these deleted people whom an item still names. */
export async function findNamedPeople(db: Db, personIds: readonly string[]): Promise<string[]> {
  const rows = await db
    .selectDistinct({ id: items.namedPersonId })
    .from(items)
    .where(among(items.namedPersonId, personIds));
  return rows.flatMap(({ id }) => id ?? []);
}

/** The items that still name a deleted person, and changed after `since`. */
export const findItemsNaming = (db: Db, personId: string, since: Instant): Promise<Stored<'item'>[]> =>
  selectLiving(db, 'item', and(eq(items.namedPersonId, personId), gt(items.updatedAt, since)));
