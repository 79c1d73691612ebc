export type SqlValue = string | number | null | Uint8Array;

export interface SqlConnection {
  /** One statement. Each row is its column values in order. */
  query(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
  /** Any number of statements, with no parameters or rows. */
  exec(script: string): Promise<void>;
}

export interface SqliteFiles {
  /** Creates a missing file. `firstScript` runs before anything is read. */
  open(name: string, firstScript?: string): Promise<SqlConnection>;
  /** Whether the system's own backup, which leaves out the app's preferences, could have put this file here. */
  wasRestored(name: string): boolean;
}
