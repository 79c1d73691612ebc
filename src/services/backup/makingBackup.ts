import { findUnversioned, sizeOfEmbeddedPdfs } from '@/data/sync/backup';
import type { Db } from '@/data/database/open';
import { selectLiving } from '@/data/records/revisions';
import { selectRecords } from '@/data/records/storage';
import { FORMAT_VERSION } from '@/domain/backup/backup';
import { refuseIfTooLarge } from '@/domain/backup/faults';
import { spell } from '@/domain/backup/filing';
import { fieldsOf, type Fields } from '@/domain/merge/revision';
import { hasFired } from '@/domain/nudges/records';
import type { RecordKind } from '@/domain/records/kinds';
import { KINDS, KINDS_IN_ORDER } from '@/domain/records/kindTable';
import { isoTextOf } from '@/domain/time/days';
import { listPendingCaptures } from '../capture/pendingCaptures';
import type { Core } from '../core/types';

/** As the app shows them, so that every link leads to a record in the file. */
const spelled = async (db: Db, kind: RecordKind): Promise<Fields[]> =>
  (await selectLiving(db, kind)).map(({ revision, record }) =>
    spell(kind, { ...revision, fields: { ...revision.fields, ...(record && fieldsOf(record)) } }),
  );

async function recordLists(db: Db): Promise<Record<string, Fields[]>> {
  const lists: Record<string, Fields[]> = {};
  for (const kind of KINDS_IN_ORDER) {
    const key = KINDS[kind].backupKey;
    if (key) lists[key] = await spelled(db, kind);
  }
  const pdfs = new Map<unknown, string>((await selectRecords(db, 'pdf')).map(({ id, base64 }) => [id, base64]));
  for (const note of lists.notes ?? []) note.pdfBase64 = pdfs.get(note.pdfPath);
  return lists;
}

/** Reads through `db`, so that it can be a step of a larger transaction. */
export async function backupText(core: Core, db: Db): Promise<string> {
  const now = core.now();
  const { settings, device } = core.state.getState();
  const { nudges, webhooks } = await findUnversioned(db);
  return JSON.stringify({
    version: FORMAT_VERSION,
    exportedAt: isoTextOf(now),
    ...(await recordLists(db)),
    nudges: nudges.map((nudge) => ({
      ...nudge,
      fireAt: isoTextOf(nudge.fireAt),
      state: nudge.state === 'scheduled' && hasFired(nudge, now) ? 'fired' : nudge.state,
    })),
    pendingCaptures: (await listPendingCaptures(db)).map((capture) => ({ ...capture, at: isoTextOf(capture.at) })),
    webhooks: webhooks.map(({ id, url, events, lastStatus }) => ({ id, url, events, lastStatus })),
    botLinks: [],
    deviceSettings: [{ name: device.name, ringEnabled: device.ringEnabled }],
    settings,
    chosenSettings: await spelled(db, 'setting'),
  });
}

/** Refuses to make a file that import would refuse for its size. */
export async function exportBackup(core: Core): Promise<Uint8Array> {
  refuseIfTooLarge(await core.read(sizeOfEmbeddedPdfs));
  const bytes = new TextEncoder().encode(await core.read((db) => backupText(core, db)));
  refuseIfTooLarge(bytes.length);
  return bytes;
}
