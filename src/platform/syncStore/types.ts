/** A folder of JSON files. A file's name is its id. */
export interface SyncStore {
  list(): Promise<string[]>;
  /** Null when the file is gone. */
  read(id: string): Promise<string | null>;
  write(id: string, record: string): Promise<void>;
  /** Deleting a missing file is no fault. */
  delete(id: string): Promise<void>;
}

export type StoreTrouble = 'unreachable' | 'busy' | 'refused' | 'full' | 'tooLarge' | 'notFound' | 'insecure';

export class SyncStoreError extends Error {
  trouble: StoreTrouble;
  /** How long the server asked to be left alone. */
  waitMs: number;

  constructor(trouble: StoreTrouble, waitMs = 0) {
    super(trouble);
    this.trouble = trouble;
    this.waitMs = waitMs;
  }
}

/** The files of iCloud Drive or of a picked folder. Both go by addresses of the system's own. */
export interface FolderFiles {
  list(folder: string): Promise<{ name: string; uri: string }[]>;
  read(uri: string): Promise<string>;
  /** Gives the new file's address. */
  create(folder: string, name: string, text: string): Promise<string>;
  remove(uri: string): Promise<void>;
}

export interface CloudFolder {
  kind: 'icloud' | 'picked';
  files: FolderFiles;
  /** Gives the folder's address, or null when the user cancels. */
  choose(): Promise<string | null>;
}
