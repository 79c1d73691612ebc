import type { Writer } from '@/data/records/writer';
import { findUnversioned, storeUnversioned } from '@/data/sync/backup';
import type { Backup, ImportMode } from '@/domain/backup/backup';
import { BackupError, refuseIfTooLarge } from '@/domain/backup/faults';
import { parseBackup } from '@/domain/backup/parseBackup';
import { describeFault } from '@/i18n/wording/backup';
import { wordsFor } from '@/i18n/words';
import { restorePendingCaptures } from '../capture/pendingCaptures';
import type { Core } from '../core/types';
import { mergeIn } from './merging';
import { replaceWith } from './replacing';
import { inOneImport, type Progress } from './takingRecords';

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

/** A webhook gets a new id, so that no stored secret can follow it to another address. Those here are left alone. */
async function importUnversioned(core: Core, writer: Writer, backup: Backup): Promise<number> {
  const known = new Set((await findUnversioned(writer.db)).webhooks.map(({ url }) => url));
  const webhooks = backup.webhooks
    .filter(({ url }) => !known.has(url))
    .map((webhook) => ({ ...webhook, id: core.newId(), enabled: false, lastStatus: null }));
  await storeUnversioned(writer.db, { nudges: backup.firedNudges, webhooks });
  return webhooks.length + (await restorePendingCaptures(writer, backup.pendingCaptures));
}

interface Options {
  /** Merge also brings back what the file has and the user since deleted. */
  bringBack?: boolean;
  /** Hears a share from 0 to 1. */
  onProgress?: Progress;
}

/** All or nothing. Gives the number of things that were taken. */
export const importBackup = (
  core: Core,
  backup: Backup,
  mode: ImportMode,
  { bringBack = false, onProgress }: Options = {},
): Promise<number> =>
  inOneImport(core, async (writer) => {
    const taken =
      mode === 'replace'
        ? await replaceWith(core, writer, backup, onProgress)
        : await mergeIn(core, writer, backup, bringBack, onProgress);
    return taken + (await importUnversioned(core, writer, backup));
  });
