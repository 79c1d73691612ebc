import {
  findSafetyCopy,
  findSafetyCopyTime,
  findUnversioned,
  forgetNudges,
  keepSafetyCopy,
  storeUnversioned,
} from '@/data/sync/backup';
import { withLargeCache } from '@/data/database/bulk';
import { findVersions, type StoredVersion } from '@/data/records/versions';
import type { Writer } from '@/data/records/writer';
import type { Backup, ImportMode } from '@/domain/backup/backup';
import { inBatches, KINDS_IN_ORDER } from '@/domain/backup/batches';
import { BackupError, refuseIfTooLarge } from '@/domain/backup/faults';
import { planImport, withKnownLinks } from '@/domain/backup/importPlan';
import { parseBackup } from '@/domain/backup/parseBackup';
import type { Filed } from '@/domain/backup/recordSchemas';
import type { Instant } from '@/domain/time/days';
import type { RecordKind, Records } from '@/domain/records/kinds';
import { describeFault } from '@/i18n/wording/backup';
import { wordsFor } from '@/i18n/words';
import type { Core } from '../core/types';
import { mendClashes } from '../sync/mending';
import { backupText } from './makingBackup';

const BATCH_SIZE = 2000;

/** Checks the whole file. A `BackupError` says what is wrong in English, and its `fault` can be put in any language. */
export function readBackup(text: string): Backup {
  try {
    refuseIfTooLarge(text.length);
    return parseBackup(text);
  } catch (error) {
    if (error instanceof BackupError) error.message = describeFault(error.fault, wordsFor('en'));
    throw error;
  }
}

/** Each gets a new id, so that no stored secret can follow it to another address. Those already here are left alone. */
async function importUnversioned(core: Core, { db }: Writer, backup: Backup): Promise<void> {
  const known = new Set((await findUnversioned(db)).webhooks.map(({ url }) => url));
  const webhooks = backup.webhooks
    .filter(({ url }) => !known.has(url))
    .map((webhook) => ({ ...webhook, id: core.newId(), enabled: false, lastStatus: null }));
  await storeUnversioned(db, { nudges: backup.firedNudges, webhooks });
}

type Progress = (share: number) => void;

async function takeIn(
  core: Core,
  writer: Writer,
  backup: Backup,
  mode: ImportMode,
  onProgress?: Progress,
): Promise<number> {
  const { db, now } = writer;
  const { deviceId: updatedBy, settings } = core.state.getState();
  if (mode === 'replace') {
    await keepSafetyCopy(db, now, await backupText(core, db));
    await forgetNudges(db);
  }

  const stored = new Map<RecordKind, Map<string, StoredVersion>>();
  for (const kind of KINDS_IN_ORDER) stored.set(kind, await findVersions(db, kind));
  const records = withKnownLinks(
    backup.records,
    (kind, id) => mode === 'merge' && stored.get(kind)?.get(id)?.deleted === false,
  );
  if (mode === 'merge') {
    records.setting = records.setting.filter(({ id, value }) => String(value) !== String(settings[id]));
  }

  const total = KINDS_IN_ORDER.reduce((sum, kind) => sum + records[kind].length, 0);
  let taken = 0;
  async function importKind<K extends RecordKind>(kind: K, filed: Filed<K>[]): Promise<void> {
    const plan = planImport(filed, stored.get(kind) ?? new Map(), mode, now);
    await writer.acceptDeletions(
      kind,
      plan.deletions.map((marker) => ({ ...marker, updatedBy })),
    );
    for (const batch of inBatches(kind, plan.records, BATCH_SIZE)) {
      await writer.accept(
        kind,
        batch.map((record) => ({ ...record, updatedBy }) as unknown as Records[K]),
      );
      taken += batch.length;
      onProgress?.(taken / total);
    }
  }
  for (const kind of KINDS_IN_ORDER) await importKind(kind, records[kind]);

  await importUnversioned(core, writer, backup);
  await mendClashes(writer, updatedBy);
  return taken;
}

/** All or nothing. `onProgress` hears a share from 0 to 1. Gives the number of records that were taken. */
export const importBackup = (core: Core, backup: Backup, mode: ImportMode, onProgress?: Progress): Promise<number> =>
  core.write('import', (writer) => withLargeCache(writer.db, () => takeIn(core, writer, backup, mode, onProgress)));

/** What the last Replace replaced. It is the app's own file, so it is not held to the size limit. */
export async function readSafetyCopy(core: Core): Promise<Backup | null> {
  const text = await core.read(findSafetyCopy);
  return text === null ? null : parseBackup(text);
}

export const safetyCopyTime = (core: Core): Promise<Instant | null> => core.read(findSafetyCopyTime);
