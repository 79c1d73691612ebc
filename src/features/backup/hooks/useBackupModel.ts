import { useState } from 'react';
import { useWords } from '@/components/core/Appearance';
import { showNotice } from '@/components/feedback/notices';
import type { Backup, ImportMode } from '@/domain/backup/backup';
import { BackupError, refuseIfTooLarge } from '@/domain/backup/faults';
import { asOwner } from '@/features/pro';
import { useAttempt } from '@/hooks/useAttempt';
import { useStored } from '@/hooks/useStored';
import { BACKUP_MEGABYTES, describeFault } from '@/i18n/wording/backup';
import { pickFile, shareFile } from '@/platform/files/adapter';
import { importBackup, readBackup } from '@/services/backup/importing';
import { exportBackup } from '@/services/backup/makingBackup';
import { countDeletedSince, type DeletedSince } from '@/services/backup/merging';
import { bringBackSafetyCopy, listSafetyCopies, type SafetyCopy } from '@/services/backup/replacing';
import { core } from '@/services/core/live';

export interface Offer {
  backup: Backup;
  deleted: DeletedSince;
}

export interface BackupModel {
  busy: boolean;
  /** Why the last file was refused. */
  refusal: string | null;
  /** A checked file that waits for Merge or Replace. */
  offered: Offer | null;
  /** From 0 to 1 while an import runs. */
  progress: number | null;
  safetyCopies: SafetyCopy[];
  exportFile(): void;
  chooseFile(): void;
  bringBack(copy: SafetyCopy): void;
  take(mode: ImportMode, bringBack: boolean): void;
  decline(): void;
}

const JSON_TYPE = 'application/json';
// Android and some chat apps label a .json file as plain text or plain bytes.
const PICKABLE_TYPES = [JSON_TYPE, 'text/plain', 'application/octet-stream'];

async function pickBackup(): Promise<Offer | null> {
  const file = await pickFile(PICKABLE_TYPES);
  if (!file) return null;
  refuseIfTooLarge(file.size);
  const backup = readBackup(await file.text());
  return { backup, deleted: await countDeletedSince(core, backup) };
}

async function shareBackup(): Promise<void> {
  const bytes = await exportBackup(core);
  await shareFile(`promises-backup-${core.state.getState().today}.json`, JSON_TYPE, bytes);
}

export function useBackupModel(): BackupModel {
  const words = useWords();
  const { t } = words;
  const { busy, run } = useAttempt();
  const [refusal, setRefusal] = useState<string | null>(null);
  const [offered, setOffered] = useState<Offer | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const safetyCopies = useStored(['safetyCopies'], () => listSafetyCopies(core));

  function step(work: () => Promise<void>, failure: string, explain: (error: BackupError) => string): void {
    setRefusal(null);
    const explainRefusal = (error: unknown): void | Promise<never> =>
      error instanceof BackupError ? setRefusal(explain(error)) : Promise.reject(error);
    void run(() => asOwner(work).catch(explainRefusal), failure);
  }

  const chooseFile = (): void =>
    step(
      () => pickBackup().then(setOffered),
      t('backup.unreadable'),
      ({ fault }) => t('backup.refused', { reason: describeFault(fault, words) }),
    );

  async function importOffered({ backup }: Offer, mode: ImportMode, bringBack: boolean): Promise<void> {
    setOffered(null);
    setProgress(0);
    const taken = await importBackup(core, backup, mode, { bringBack, onProgress: setProgress });
    showNotice({ message: t(taken || mode === 'replace' ? 'backup.imported' : 'backup.nothingNew') });
  }

  async function restore({ id }: SafetyCopy): Promise<void> {
    const taken = await bringBackSafetyCopy(core, id);
    showNotice({ message: t(taken ? 'backup.broughtBack' : 'backup.nothingToBringBack') });
  }

  return {
    busy,
    refusal,
    offered,
    progress,
    safetyCopies: safetyCopies.data ?? [],
    exportFile: () =>
      step(shareBackup, t('backup.exportFailed'), () => t('backup.exportTooLarge', { megabytes: BACKUP_MEGABYTES })),
    chooseFile,
    bringBack: (copy) => void run(() => asOwner(() => restore(copy))),
    take: (mode, bringBack) =>
      void (
        offered && run(() => asOwner(() => importOffered(offered, mode, bringBack)).finally(() => setProgress(null)))
      ),
    decline: () => setOffered(null),
  };
}
