import { idsOf } from '@/domain/common/collections';
import { recordOf, withoutRemains, type Revision } from '@/domain/merge/revision';
import type { Edit, RecordKind, Records } from '@/domain/records/kinds';
import { KINDS } from '@/domain/records/kindTable';
import type { Db } from '../database/open';
import { bringHistoryBack, putHistoryAway } from './itemHistory';
import { findShownPerson, relinkItems, type ShownPerson } from './personLinks';
import { clearMarkers, store, type Stored } from './revisions';
import { findMarkers } from './storage';

export interface Change<K extends RecordKind = RecordKind> {
  kind: K;
  was: Stored<K> | undefined;
  revision: Revision;
}

type Shown<K extends RecordKind> = Change<K> & Stored<K>;

export const itemIdOf = ({ was, revision }: Change): string =>
  String((revision.fields ?? was?.revision.fields)?.itemId);

async function withShownPeople(db: Db, changes: Shown<'item'>[]): Promise<void> {
  let shownPerson: ShownPerson | undefined;
  for (const { was, record } of changes) {
    if (!record?.personId) continue;
    if (was?.record && was.revision.fields?.personId === record.personId) record.personId = was.record.personId;
    else record.personId = (shownPerson ??= await findShownPerson(db))(record.personId);
  }
}

async function withRecords<K extends RecordKind>(db: Db, kind: K, changes: readonly Change<K>[]): Promise<Shown<K>[]> {
  const goneItems = new Set(KINDS[kind].parent && idsOf(await findMarkers(db, 'item', changes.map(itemIdOf))));
  const shown = changes.map((change): Shown<K> => {
    const isGone = change.revision.deleted || (goneItems.size > 0 && goneItems.has(itemIdOf(change)));
    const { was, revision } = change;
    return { kind, was, revision, record: isGone ? null : recordOf(kind, revision) };
  });
  if (kind === 'item') await withShownPeople(db, shown as Shown<RecordKind>[] as Shown<'item'>[]);
  return shown;
}

/** Saves revisions of one kind, and all that follows from them. Gives their records, and the edits to others. */
export async function saveChanges<K extends RecordKind>(
  db: Db,
  kind: K,
  changes: readonly Change<K>[],
  keepsRemains: boolean,
): Promise<{ records: (Records[K] | null)[]; following: Edit[] }> {
  const keeps = ({ heirId }: Revision): boolean => Boolean(heirId) || (keepsRemains && !KINDS[kind].largeBatch);
  const shown = await withRecords(db, kind, changes);
  const idsWhere = (test: (change: Shown<K>) => unknown): string[] =>
    shown.filter(test).map(({ revision }) => revision.id);
  const back = idsWhere(({ was, record }) => record && was?.record === null);
  const gone = idsWhere(({ record }) => !record);
  await clearMarkers(db, kind, back);
  await store(
    db,
    kind,
    shown.map(({ revision, record }) => ({ record, revision: keeps(revision) ? revision : withoutRemains(revision) })),
  );

  const records = shown.map(({ record }) => record);
  if (kind === 'person') return { records, following: await relinkItems(db, [...gone, ...back]) };
  if (kind !== 'item') return { records, following: [] };
  return { records, following: [...(await putHistoryAway(db, gone)), ...(await bringHistoryBack(db, back))] };
}
