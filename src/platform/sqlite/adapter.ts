import { connect } from './connect';
import type { SqlConnection } from './types';

export async function openSqlite(name: string): Promise<SqlConnection> {
  const connection = await connect(name);
  await connection.exec('PRAGMA journal_mode = WAL');
  return connection;
}
