import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlConnection, SqlValue } from '@/platform/sqlite/types';
import { migrate } from '../migrations';
import { inTransaction } from './transactions';

export type Db = SqliteRemoteDatabase;

export interface Database {
  db: Db;
  /** All of `work` is saved, or none of it. Callers take turns: there is only one connection. */
  transaction<T>(work: () => Promise<T>): Promise<T>;
}

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await migrate(connection);
  const db = drizzle(async (sql, params: SqlValue[], method) => {
    const rows = await connection.query(sql, params);
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });
  return { db, transaction: (work) => inTransaction(connection, work) };
}
