import { findNotesInDeletedFolders, takeBrokenLinks, takeRestoredLinks } from '@/data/sync/brokenLinks';
import { findRecords, selectRecords } from '@/data/records/storage';
import { queueForSync } from '@/data/sync/outbox';
import { findVersions } from '@/data/records/versions';
import type { Writer } from '@/data/records/writer';
import { misplacedFolders } from '@/domain/backup/folderTree';
import type { RecordKind, Records, Setting } from '@/domain/records/kinds';
import { isLaterVersion } from '@/domain/records/types';
import { DEFAULT_SETTINGS } from '@/domain/records/settings';

/** When a later change to one end of the working day crosses the other, the other gives way. */
async function crossedHours({ db }: Writer): Promise<Setting[]> {
  const stored = await findRecords(db, 'setting', ['workStart', 'workEnd']);
  const versions = await findVersions(db, 'setting');
  const setting = (id: 'workStart' | 'workEnd'): Setting =>
    stored.find((each) => each.id === id) ?? {
      id,
      value: DEFAULT_SETTINGS[id],
      updatedAt: versions.get(id)?.updatedAt ?? 0,
      updatedBy: versions.get(id)?.updatedBy ?? '',
    };
  const [start, end] = [setting('workStart'), setting('workEnd')];
  if (String(start.value) < String(end.value)) return [];
  return [isLaterVersion(start, end) ? { ...end, value: '23:59' } : { ...start, value: '00:00' }];
}

/**
 * Records that are each sound can clash once they meet: an item of a person deleted elsewhere, two folders moved into
 * each other. A mend outranks the version it mends by the tie-break alone, so any real change still beats it.
 */
export async function mendClashes(writer: Writer, deviceId: string): Promise<void> {
  const { db } = writer;
  async function mend<K extends RecordKind>(kind: K, records: Records[K][]): Promise<void> {
    if (!records.length) return;
    await writer.accept(
      kind,
      records.map((record) => ({ ...record, updatedBy: `${record.updatedBy}-${deviceId}` })),
    );
    await queueForSync(db, writer.edits.slice(-records.length));
  }

  await mend('item', await takeRestoredLinks(db));
  await mend('item', await takeBrokenLinks(db));
  await mend('setting', await crossedHours(writer));

  const folders = await selectRecords(db, 'folder');
  const versions = await findVersions(db, 'folder');
  const orphans = folders.filter(({ parentId }) => parentId && versions.get(parentId)?.deleted);
  await mend(
    'folder',
    [...orphans, ...misplacedFolders(folders)].map((folder) => ({ ...folder, parentId: null })),
  );
  await mend(
    'note',
    (await findNotesInDeletedFolders(db)).map((note) => ({ ...note, folderId: null })),
  );
}
