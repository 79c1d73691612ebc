import { and, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { idsOf } from '@/domain/common/collections';
import { recordOf } from '@/domain/merge/revision';
import type { Edit } from '@/domain/records/kinds';
import { HISTORY_KINDS } from '@/domain/records/kindTable';
import { among } from '../database/bulk';
import type { Db } from '../database/open';
import { deletionMarkers, items, postponements } from '../tables/ledger';
import { clearMarkers, selectGone, selectLiving, store } from './revisions';
import { markersFor, RECORD_TABLES, selectRecords, type RecordTable } from './storage';

// An item's history follows it on each device by itself. Nothing here makes a new version, so nothing is synced.

export async function putHistoryAway(db: Db, itemIds: readonly string[]): Promise<Edit[]> {
  let edits: Edit[] = [];
  for (const kind of itemIds.length ? HISTORY_KINDS : []) {
    const { itemId } = RECORD_TABLES[kind] as RecordTable & { itemId: SQLiteColumn };
    const history = await selectLiving(db, kind, among(itemId, itemIds));
    await store(
      db,
      kind,
      history.map(({ revision }) => ({ revision, record: null })),
    );
    edits = edits.concat(
      history.map(({ revision, record }) => ({ kind, id: revision.id, before: record, after: null })),
    );
  }
  return edits;
}

export async function bringHistoryBack(db: Db, itemIds: readonly string[]): Promise<Edit[]> {
  let edits: Edit[] = [];
  for (const kind of itemIds.length ? HISTORY_KINDS : []) {
    const away = await selectGone(db, and(markersFor(kind), among(deletionMarkers.parentId, itemIds)));
    const history = away.map((revision) => ({ revision, record: recordOf(kind, revision) }));
    await clearMarkers(db, kind, idsOf(away));
    await store(db, kind, history);
    edits = edits.concat(history.map(({ record }) => ({ kind, id: record.id, after: record })));
  }
  return edits;
}

const MOST_LOOKED_UP = 5000;

/** Makes each item's `postponeCount` that of its history. */
export async function recount(db: Db, itemIds: readonly string[]): Promise<Edit[]> {
  if (!itemIds.length) return [];
  const count = sql`(SELECT count(*) FROM ${postponements} WHERE item_id = ${items}.id)`;
  // Beyond this, looking each one up takes longer than going through them all.
  const asked =
    itemIds.length < MOST_LOOKED_UP
      ? among(items.id, itemIds)
      : sql`(${items.postponeCount} > 0 OR ${items.id} IN (SELECT item_id FROM ${postponements}))`;
  const wrong = await db
    .update(items)
    .set({ postponeCount: count })
    .where(and(asked, sql`${items.postponeCount} != ${count}`))
    .returning({ id: items.id });
  const counted = wrong.length ? await selectRecords(db, 'item', { where: among(items.id, idsOf(wrong)) }) : [];
  return counted.map((after) => ({ kind: 'item', id: after.id, after }));
}
