import initSqlJs from 'sql.js';
import type { SqlConnection } from './types';

export interface MemoryConnection extends SqlConnection {
  /** The database as a file. */
  bytes(): Uint8Array;
}

/** Real SQLite in memory, for tests and the inspect command. */
export async function openMemorySqlite(file?: Uint8Array): Promise<MemoryConnection> {
  const database = new (await initSqlJs()).Database(file);
  // As in a browser. Its temporary files would be imitated in JavaScript, which is slow.
  database.exec('PRAGMA temp_store = MEMORY');
  return {
    bytes: () => database.export(),
    exec: async (script) => void database.exec(script),
    query: async (sql, params) => database.exec(sql, params)[0]?.values ?? [],
  };
}
