import { findVersions } from '@/data/records/versions';
import type { Writer } from '@/data/records/writer';
import { findSafetyCopies, findSafetyCopy, forgetNudges, keepSafetyCopy, type SafetyCopy } from '@/data/sync/backup';
import type { Backup } from '@/domain/backup/backup';
import { withKnownLinks } from '@/domain/backup/links';
import { parseBackup } from '@/domain/backup/parseBackup';
import { idsOf } from '@/domain/common/collections';
import { withFate } from '@/domain/merge/changing';
import { isAsImported } from '@/domain/merge/restoring';
import { lineageOf, type Revision } from '@/domain/merge/revision';
import { inBatches, KINDS_IN_ORDER } from '@/domain/records/kindTable';
import type { Core } from '../core/types';
import { backupText } from './makingBackup';
import { inOneImport, restoreRecords, takeRecords, type Progress } from './takingRecords';

export type { SafetyCopy };

const BATCH_SIZE = 2000;

/** Kinds go in order, so an item's history is put away with it before it could be deleted by itself. */
async function removeAllBut(writer: Writer, records: Backup['records']): Promise<void> {
  for (const kind of KINDS_IN_ORDER) {
    const kept = new Set<string>(idsOf(records[kind]));
    const others = [...(await findVersions(writer.db, kind)).values()].filter(
      ({ id, deleted }) => !deleted && !kept.has(id),
    );
    for (const batch of inBatches(kind, idsOf(others), BATCH_SIZE)) {
      await writer.revise(kind, batch, (was) => was && withFate(was, { fate: 'deleted' }, writer.author, true));
    }
  }
}

export async function replaceWith(core: Core, writer: Writer, backup: Backup, onProgress?: Progress): Promise<number> {
  await keepSafetyCopy(writer.db, writer.now, await backupText(core, writer.db));
  await forgetNudges(writer.db);
  const records = withKnownLinks(backup.records, () => false);
  const taken = await takeRecords(
    writer,
    records,
    (kind, revisions) => restoreRecords(writer, kind, revisions, { parts: () => true, chosen: false }),
    onProgress,
  );
  await removeAllBut(writer, records);
  return taken;
}

/** The latest first. */
export const listSafetyCopies = (core: Core): Promise<SafetyCopy[]> => core.read(findSafetyCopies);

const wasNotDeletedByHand = (was: Revision | undefined): boolean => !was?.deleted || isAsImported(lineageOf(was).life);

/** Returns what a Replace removed or changed, and keeps all that was added or changed since. Gives how many records. */
export const bringBackSafetyCopy = (core: Core, id: number): Promise<number> =>
  inOneImport(core, async (writer) => {
    const text = await findSafetyCopy(writer.db, id);
    if (text === null) return 0;
    // It is the app's own file, so it is not held to the size limit.
    return takeRecords(writer, parseBackup(text).records, (kind, revisions) =>
      restoreRecords(
        writer,
        kind,
        revisions,
        { parts: (_, register) => isAsImported(register), chosen: true },
        wasNotDeletedByHand,
      ),
    );
  });
