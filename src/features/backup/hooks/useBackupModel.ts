import { useState } from 'react';
import { useWords } from '@/components/core/Appearance';
import { showNotice } from '@/components/feedback/notices';
import type { Backup, ImportMode } from '@/domain/backup/backup';
import { BackupError, refuseIfTooLarge } from '@/domain/backup/faults';
import type { Instant } from '@/domain/time/days';
import { useAttempt } from '@/hooks/useAttempt';
import { useStored } from '@/hooks/useStored';
import { BACKUP_MEGABYTES, describeFault } from '@/i18n/wording/backup';
import { pickFile, shareFile } from '@/platform/files/adapter';
import { importBackup, readBackup, readSafetyCopy, safetyCopyTime } from '@/services/backup/importing';
import { exportBackup } from '@/services/backup/makingBackup';
import { core } from '@/services/core/live';

export interface BackupModel {
  busy: boolean;
  /** Why the last file was refused. */
  refusal: string | null;
  /** A checked file that waits for Merge or Replace. */
  offered: Backup | null;
  /** From 0 to 1 while an import runs. */
  progress: number | null;
  safetyCopyAt: Instant | null;
  exportFile(): void;
  chooseFile(): void;
  offerSafetyCopy(): void;
  take(mode: ImportMode): void;
  decline(): void;
}

const JSON_TYPE = 'application/json';
// Android and some chat apps label a .json file as plain text or plain bytes.
const PICKABLE_TYPES = [JSON_TYPE, 'text/plain', 'application/octet-stream'];

async function pickBackup(): Promise<Backup | null> {
  const file = await pickFile(PICKABLE_TYPES);
  if (!file) return null;
  refuseIfTooLarge(file.size);
  return readBackup(await file.text());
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
  const [offered, setOffered] = useState<Backup | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const safetyCopy = useStored(['safetyCopy'], () => safetyCopyTime(core));

  function step(work: () => Promise<void>, failure: string, explain: (error: BackupError) => string): void {
    setRefusal(null);
    const explainRefusal = (error: unknown): void | Promise<never> =>
      error instanceof BackupError ? setRefusal(explain(error)) : Promise.reject(error);
    void run(() => work().catch(explainRefusal), failure);
  }

  const offer = (read: () => Promise<Backup | null>): void =>
    step(
      () => read().then(setOffered),
      t('backup.unreadable'),
      ({ fault }) => t('backup.refused', { reason: describeFault(fault, words) }),
    );

  async function importOffered(backup: Backup, mode: ImportMode): Promise<void> {
    setOffered(null);
    setProgress(0);
    const taken = await importBackup(core, backup, mode, setProgress);
    showNotice({ message: t(taken || mode === 'replace' ? 'backup.imported' : 'backup.nothingNew') });
  }

  return {
    busy,
    refusal,
    offered,
    progress,
    safetyCopyAt: safetyCopy.data ?? null,
    exportFile: () =>
      step(shareBackup, t('backup.exportFailed'), () => t('backup.exportTooLarge', { megabytes: BACKUP_MEGABYTES })),
    chooseFile: () => offer(pickBackup),
    offerSafetyCopy: () => offer(() => readSafetyCopy(core)),
    take: (mode) => void (offered && run(() => importOffered(offered, mode).finally(() => setProgress(null)))),
    decline: () => setOffered(null),
  };
}
