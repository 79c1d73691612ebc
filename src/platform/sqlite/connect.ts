import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from './types';

/** The app has a few dozen statements. Only those built from a search have no end. */
const MOST_PREPARED = 100;
/** A kept statement holds on to its last parameters. */
const LONGEST_KEPT_TEXT = 50_000;

const isLong = (param: SqlValue): boolean => typeof param === 'string' && param.length > LONGEST_KEPT_TEXT;

export async function connect(name: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(name);
  // Preparing and finalizing are each a trip to another thread, so a statement is kept for its next use.
  const idle = new Map<string, SQLiteStatement>();

  return {
    exec: (script) => database.execAsync(script),
    async query(sql, params) {
      const kept = idle.get(sql);
      idle.delete(sql);
      const statement = kept ?? (await database.prepareAsync(sql));
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        const rows = await result.getAllAsync();
        if (idle.size < MOST_PREPARED && !idle.has(sql) && !params.some(isLong)) idle.set(sql, statement);
        return rows;
      } finally {
        // Finalizing repeats the statement's own error, which is already on its way up.
        if (idle.get(sql) !== statement) await statement.finalizeAsync().catch(() => undefined);
      }
    },
  };
}
