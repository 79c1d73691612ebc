import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from './types';

export async function connect(name: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(name);
  return {
    exec: (script) => database.execAsync(script),
    async query(sql, params) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } finally {
        // Finalizing repeats the statement's own error, which is already on its way up.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
  };
}
