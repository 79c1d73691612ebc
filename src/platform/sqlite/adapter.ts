import { File, Paths } from 'expo-file-system';
import { connect } from './connect';
import type { SqliteFiles } from './types';

export const sqliteFiles: SqliteFiles = {
  async open(name, firstScript = '') {
    const connection = await connect(name);
    await connection.exec(`${firstScript}; PRAGMA journal_mode = WAL`);
    return connection;
  },
  wasRestored: (name) => new File(Paths.document, 'SQLite', name).exists,
};
