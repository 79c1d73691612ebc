export type SqlValue = string | number | null | Uint8Array;

export interface SqlConnection {
  /** One statement. Each row is its column values in order. */
  query(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
  /** Any number of statements, with no parameters or rows. */
  exec(script: string): Promise<void>;
}
