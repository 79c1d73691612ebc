import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlConnection, SqlValue } from '@/platform/sqlite/types';
import { MIGRATIONS } from './migrations';

export type Db = SqliteRemoteDatabase;

export class NewerDatabaseError extends Error {}

export interface Database {
  db: Db;
  /** All of `work` is saved, or none of it. Callers take turns: there is only one connection. */
  transaction<T>(work: () => Promise<T>): Promise<T>;
}

export async function openDatabase(connection: SqlConnection, migrations = MIGRATIONS): Promise<Database> {
  async function transaction<T>(work: () => Promise<T>): Promise<T> {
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

  const version = Number((await connection.query('PRAGMA user_version', []))[0]?.[0]);
  if (version > migrations.length) throw new NewerDatabaseError();
  for (const [step, script] of migrations.slice(version).entries()) {
    await transaction(() => connection.exec(`${script}; PRAGMA user_version = ${version + step + 1}`));
  }

  const db = drizzle(async (sql, params: SqlValue[], method) => {
    const rows = await connection.query(sql, params);
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });
  return { db, transaction };
}
