import type { BackupFault } from '@/domain/backup/faults';
import { LIMITS, MEGABYTE } from '@/domain/records/limits';
import type { Words } from '../words';

const LONGEST_SHOWN_ID = 60;

export const BACKUP_MEGABYTES = LIMITS.backupBytes / MEGABYTE;

/** One line that names the record and field at fault. */
export function describeFault(fault: BackupFault, { t, quote }: Words): string {
  if (!('path' in fault)) return t(`backup.faults.${fault.problem}`, { megabytes: BACKUP_MEGABYTES });
  const id = fault.id && JSON.stringify(fault.id.slice(0, LONGEST_SHOWN_ID));
  return t(`backup.faults.${fault.problem}`, {
    place: quote(id ? `${fault.path} (id ${id})` : fault.path),
    megabytes: LIMITS.pdfBytes / MEGABYTE,
    depth: LIMITS.folderDepth,
  });
}
