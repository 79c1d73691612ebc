import { findUnversioned, sizeOfEmbeddedPdfs } from '@/data/sync/backup';
import type { Db } from '@/data/database/open';
import { selectRecords } from '@/data/records/storage';
import { BACKUP_VERSION } from '@/domain/backup/backup';
import { refuseIfTooLarge } from '@/domain/backup/faults';
import { spellForFile } from '@/domain/backup/recordSchemas';
import { isoTextOf } from '@/domain/time/days';
import { hasFired } from '@/domain/nudges/records';
import type { Core } from '../core/types';

/** Reads through `db`, so that it can be a step of a larger transaction. */
export async function backupText(core: Core, db: Db): Promise<string> {
  const now = core.now();
  const { settings, device } = core.state.getState();
  const { nudges, webhooks } = await findUnversioned(db);
  const pdfs = new Map<string | null, string>((await selectRecords(db, 'pdf')).map(({ id, base64 }) => [id, base64]));
  return JSON.stringify({
    version: BACKUP_VERSION,
    exportedAt: isoTextOf(now),
    items: (await selectRecords(db, 'item')).map(spellForFile),
    people: (await selectRecords(db, 'person')).map(spellForFile),
    postponements: (await selectRecords(db, 'postponement')).map(spellForFile),
    followUps: (await selectRecords(db, 'followUp')).map(spellForFile),
    pastStates: (await selectRecords(db, 'pastState')).map(spellForFile),
    nudges: nudges.map((nudge) =>
      spellForFile(nudge.state === 'scheduled' && hasFired(nudge, now) ? { ...nudge, state: 'fired' } : nudge),
    ),
    folders: (await selectRecords(db, 'folder')).map(spellForFile),
    notes: (await selectRecords(db, 'note')).map((note) =>
      spellForFile({ ...note, pdfBase64: pdfs.get(note.pdfPath) }),
    ),
    webhooks: webhooks.map(({ id, url, events, lastStatus }) => ({ id, url, events, lastStatus })),
    botLinks: [],
    deviceSettings: [{ name: device.name, ringEnabled: device.ringEnabled }],
    settings,
  });
}

/** Refuses to make a file that import would refuse for its size. */
export async function exportBackup(core: Core): Promise<Uint8Array> {
  refuseIfTooLarge(await core.read(sizeOfEmbeddedPdfs));
  const bytes = new TextEncoder().encode(await core.read((db) => backupText(core, db)));
  refuseIfTooLarge(bytes.length);
  return bytes;
}
