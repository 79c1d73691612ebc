import { byId, idsOf } from '@/domain/common/collections';
import { isSame } from '@/domain/common/values';
import { changed, derived, withFate, type Author, type Manner } from '@/domain/merge/changing';
import { fieldsOf, pickFields, plainRevision, type Fields, type Life, type Revision } from '@/domain/merge/revision';
import type { Edit, RecordKind, Records, Unversioned } from '@/domain/records/kinds';
import type { Instant } from '@/domain/time/days';
import type { Db } from '../database/open';
import { recount } from './itemHistory';
import { clearMarkers, findStored, store, type Stored } from './revisions';
import { itemIdOf, saveChanges, type Change } from './saving';

/** The only way to change records. It notes which parts each change touched, and lists it in `edits`. */
export interface Writer {
  db: Db;
  now: Instant;
  author: Author;
  /** All that the app now shows differently. */
  edits: Edit[];
  /** The new versions behind those edits. */
  changes: Change[];
  /** For records whose ids were just made. */
  add<K extends RecordKind>(kind: K, records: readonly Unversioned<K>[]): Promise<Records[K][]>;
  /** Creates, replaces or brings back records. */
  put<K extends RecordKind>(kind: K, records: readonly Unversioned<K>[]): Promise<Records[K][]>;
  /** Skips missing records, and those for which `change` gives null. Returns the others. */
  update<K extends RecordKind, const Change extends Partial<Records[K]>>(
    kind: K,
    ids: readonly string[],
    change: (record: Records[K]) => Change | null,
  ): Promise<Records[K][]>;
  /** An item takes its history along. A person's items go to `heirId`, or to no one. */
  remove(kind: RecordKind, ids: readonly string[], heirId?: string): Promise<void>;
  /** Makes a record that another device may make too, unless it is there. Any real change to it elsewhere wins. */
  derive<K extends RecordKind>(kind: K, record: Unversioned<K>, sourceId: string): Promise<void>;
  /** Stores whatever new revision `change` gives: for sync, import and Undo. Gives how many that was. */
  revise(kind: RecordKind, ids: readonly string[], change: Reviser): Promise<number>;
  /** Fills a database with records as they are, with their own versions. */
  accept<K extends RecordKind>(kind: K, records: readonly Records[K][]): Promise<void>;
  /** The same writer, for changes that rank otherwise. */
  as(manner: Manner): Writer;
}

type Reviser = (was: Revision | undefined, id: string) => Revision | undefined;

export interface Transaction {
  writer: Writer;
  /** Its last step. */
  finish(): Promise<void>;
}

/** `keepsRemains` holds on to what is deleted, as an edit on another device may yet bring it back. */
export function beginWriting(db: Db, now: Instant, deviceId: string, keepsRemains: boolean): Transaction {
  const [edits, changes, toRecount]: [Edit[], Change[], Set<string>] = [[], [], new Set()];

  async function save<K extends RecordKind>(kind: K, all: Change<K>[], isOwn = true): Promise<Records[K][]> {
    const news = all.filter(({ was, revision }) => revision !== was?.revision);
    const { records, following } = news.length
      ? await saveChanges(db, kind, news, keepsRemains)
      : { records: [], following: [] };
    news.forEach((change, index) => {
      const [before, after, { id }] = [change.was?.record ?? null, records[index] ?? null, change.revision];
      changes.push(change);
      if (before || after) edits.push(isOwn ? { kind, id, before, after } : { kind, id, after });
      if (kind === 'postponement') toRecount.add(itemIdOf(change));
      if (kind === 'item' && (!isOwn || change.was?.record === null)) toRecount.add(id);
    });
    for (const edit of following) edits.push(edit);
    const saved = byId(records.flatMap((record) => record ?? []));
    return all.flatMap(({ was, revision }) => saved.get(revision.id) ?? was?.record ?? []);
  }

  function writerBy(author: Author): Writer {
    function setting<K extends RecordKind>(kind: K, id: string, was: Stored<K> | undefined, fields: Fields): Change<K> {
      const shown: Fields = { ...was?.record };
      const news = pickFields(fields, (field) => !(field in shown) || !isSame(shown[field], fields[field]));
      return { kind, was, revision: changed(kind, id, was?.revision, news, author) };
    }
    const living = async <K extends RecordKind>(kind: K, ids: readonly string[]): Promise<Stored<K>[]> =>
      [...(await findStored(db, kind, ids)).values()].filter(({ record }) => record);

    return {
      db,
      now,
      author,
      edits,
      changes,
      as: (manner) => writerBy({ ...author, ...manner }),

      add: (kind, records) =>
        save(
          kind,
          records.map((record) => setting(kind, record.id, undefined, fieldsOf(record))),
        ),

      async put(kind, records) {
        const stored = await findStored(db, kind, idsOf(records));
        return save(
          kind,
          records.map((record) => setting(kind, record.id, stored.get(record.id), fieldsOf(record))),
        );
      },

      async update(kind, ids, change) {
        const updated = (await living(kind, ids)).flatMap((was) => {
          const [fields, { id }] = [was.record && change(was.record), was.revision];
          return fields ? setting(kind, id, was, fieldsOf(fields)) : [];
        });
        return save(kind, updated);
      },

      async remove(kind, ids, heirId) {
        const life: Life = heirId ? { fate: 'merged', heirId } : { fate: author.yields ? 'unmade' : 'deleted' };
        const gone = (await living(kind, ids)).map((was) => ({
          kind,
          was,
          revision: withFate(was.revision, life, author),
        }));
        await save(kind, gone);
      },

      async derive(kind, record, sourceId) {
        const stored = await findStored(db, kind, [record.id, sourceId]);
        const [was, made] = [stored.get(record.id), { id: record.id, fields: fieldsOf(record) }];
        const revision = derived(kind, made, was?.revision, stored.get(sourceId)?.revision, author);
        await save(kind, [{ kind, was, revision }]);
      },

      async revise(kind, ids, change) {
        const stored = await findStored(db, kind, ids);
        const revised = ids.flatMap((id) => {
          const was = stored.get(id);
          const revision = change(was?.revision, id);
          return revision && !isSame(revision, was?.revision) ? { kind, was, revision } : [];
        });
        await save(kind, revised, false);
        return revised.length;
      },

      async accept(kind, records) {
        await clearMarkers(db, kind, idsOf(records));
        await store(
          db,
          kind,
          records.map((record) => ({ record, revision: plainRevision(record) })),
        );
        for (const after of records) edits.push({ kind, id: after.id, after });
      },
    };
  }

  return {
    writer: writerBy({ deviceId, now }),
    async finish() {
      for (const edit of await recount(db, [...toRecount])) edits.push(edit);
    },
  };
}
