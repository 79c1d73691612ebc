import { findSettings } from '@/data/ledger/settings';
import { findMarkers, selectRecords } from '@/data/records/storage';
import { findVersions } from '@/data/records/versions';
import type { Writer } from '@/data/records/writer';
import { findNotesInDeletedFolders } from '@/data/sync/noteLinks';
import { misplacedFolders } from '@/domain/backup/folderTree';
import { idsOf } from '@/domain/common/collections';
import { isLaterVersion } from '@/domain/records/types';
import type { Turn } from '@/domain/repeats/types';
import { MIDNIGHT } from '@/domain/time/workingTime';
import { mendSeries } from '../items/seriesMending';
import { mendPeople } from './mendingPeople';

/** When a later change to one end of the working day crosses the other, the other gives way. */
async function uncrossHours(writer: Writer): Promise<void> {
  const { workStart, workEnd } = await findSettings(writer.db);
  if (workStart < workEnd) return;
  const versions = await findVersions(writer.db, 'setting');
  const [start, end] = [versions.get('workStart'), versions.get('workEnd')];
  const startIsLater = start && (!end || isLaterVersion(start, end));
  await writer.put('setting', [
    startIsLater ? { id: 'workEnd', value: MIDNIGHT } : { id: 'workStart', value: '00:00' },
  ]);
}

async function liftStranded(writer: Writer): Promise<void> {
  const folders = await selectRecords(writer.db, 'folder');
  const gone = new Set<string | null>(idsOf(await findMarkers(writer.db, 'folder')));
  const stranded = [...folders.filter(({ parentId }) => gone.has(parentId)), ...misplacedFolders(folders)];
  await writer.update('folder', idsOf(stranded), () => ({ parentId: null }));
  await writer.update('note', await findNotesInDeletedFolders(writer.db), () => ({ folderId: null }));
}

/** The series that a transaction's changes touched. */
export function seriesChangedBy({ changes }: Writer): string[] {
  const turns = changes.flatMap(({ kind, was, revision }) =>
    kind === 'item' ? [was?.revision.fields?.turn, revision.fields?.turn] : [],
  );
  return [...new Set((turns as (Turn | null | undefined)[]).flatMap((turn) => turn?.seriesId ?? []))];
}

/**
 * Records that are each sound can clash once they meet: two folders moved into each other, a series with two open
 * turns. Every device mends them alike, and a mend gives way to any change by the user.
 */
export async function mendClashes(writer: Writer, seriesIds: readonly string[]): Promise<void> {
  const mender = writer.as({ yields: true });
  await uncrossHours(mender);
  await mendPeople(mender);
  await mendSeries(mender, seriesIds);
  await liftStranded(mender);
}
