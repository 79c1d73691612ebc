import type { SqlConnection } from '@/platform/sqlite/types';

export async function inTransaction<T>(connection: SqlConnection, work: () => Promise<T>): Promise<T> {
  await connection.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.exec('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back.
    await connection.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
