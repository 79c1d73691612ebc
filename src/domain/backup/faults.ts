import { LIMITS } from '../records/limits';

export const FIELD_PROBLEMS = [
  'missing',
  'invalid',
  'date',
  'clockTime',
  'tooLong',
  'duplicate',
  'hours',
  'notHttps',
  'pdfTooLarge',
  'folderDepth',
] as const;

export interface FieldFault {
  problem: (typeof FIELD_PROBLEMS)[number];
  /** Where in the file, such as `items[4].dueAt`. */
  path: string;
  /** The record's own id, when it has one. */
  id?: string;
}

export type BackupFault = FieldFault | { problem: 'tooLarge' | 'notJson' | 'notBackup' | 'newer' };

export class BackupError extends Error {
  fault: BackupFault;

  constructor(fault: BackupFault) {
    super(fault.problem);
    this.fault = fault;
  }
}

export function refuseIfTooLarge(bytes: number): void {
  if (bytes > LIMITS.backupBytes) throw new BackupError({ problem: 'tooLarge' });
}
