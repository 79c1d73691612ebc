import { withLargeCache } from '@/data/database/bulk';
import type { Writer } from '@/data/records/writer';
import type { Backup } from '@/domain/backup/backup';
import { revisionOf } from '@/domain/backup/filing';
import type { Filed } from '@/domain/backup/recordSchemas';
import { byId, idsOf } from '@/domain/common/collections';
import { restored, type Restoring } from '@/domain/merge/restoring';
import { IMPORTED, type Revision } from '@/domain/merge/revision';
import type { RecordKind } from '@/domain/records/kinds';
import { inBatches, KINDS_IN_ORDER } from '@/domain/records/kindTable';
import type { Core } from '../core/types';
import { mendClashes, seriesChangedBy } from '../sync/mending';

const BATCH_SIZE = 2000;

export type Progress = (share: number) => void;

/** All or nothing, and what then clashes is mended. */
export const inOneImport = (core: Core, work: (writer: Writer) => Promise<number>): Promise<number> =>
  core.write('import', (writer) =>
    withLargeCache(writer.db, async () => {
      const taken = await work(writer);
      await mendClashes(writer, seriesChangedBy(writer));
      return taken;
    }),
  );

/** Hands a file's records to `take` as revisions, kind by kind, and adds up what it gives. */
export async function takeRecords(
  { author }: Writer,
  records: Backup['records'],
  take: (kind: RecordKind, revisions: Revision[]) => Promise<number>,
  onProgress?: Progress,
): Promise<number> {
  const total = KINDS_IN_ORDER.reduce((sum, kind) => sum + records[kind].length, 0);
  let [done, taken] = [0, 0];
  for (const kind of KINDS_IN_ORDER) {
    for (const batch of inBatches<Filed<RecordKind>>(kind, records[kind], BATCH_SIZE)) {
      taken += await take(
        kind,
        batch.map((filed) => revisionOf(filed, IMPORTED + author.deviceId)),
      );
      onProgress?.((done += batch.length) / total);
    }
  }
  return taken;
}

/** Puts records back as these revisions have them, but for those that `wanted` turns down. */
export function restoreRecords(
  writer: Writer,
  kind: RecordKind,
  revisions: readonly Revision[],
  restoring: Restoring,
  wanted: (was: Revision | undefined, target: Revision) => boolean = () => true,
): Promise<number> {
  const targets = byId(revisions);
  return writer.revise(kind, idsOf(revisions), (was, id) => {
    const target = targets.get(id);
    return target && wanted(was, target) ? restored(kind, was, target, restoring, writer.author) : was;
  });
}
