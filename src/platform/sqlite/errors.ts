/** `elsewhere`: a browser lets only one tab hold the database. `newer`: a later release wrote it. */
export type StorageTrouble = 'elsewhere' | 'newer' | 'full' | 'damaged';

export class StorageError extends Error {
  trouble: StorageTrouble;

  constructor(trouble: StorageTrouble) {
    super(trouble);
    this.trouble = trouble;
  }
}

// SQLite's result codes reach JavaScript only as its own words.
const FULL = /database or disk is full|no space left|QuotaExceededError/i;
const DAMAGED = /disk image is malformed|malformed database schema|file is not a database|unsupported file format/;

/** Null when the cause is something else. */
export function storageTroubleIn(error: unknown): StorageTrouble | null {
  if (error instanceof StorageError) return error.trouble;
  // Only the first cause is read, since the errors around it quote the user's text.
  if (error instanceof Error && error.cause) return storageTroubleIn(error.cause);
  if (FULL.test(String(error))) return 'full';
  return DAMAGED.test(String(error)) ? 'damaged' : null;
}
