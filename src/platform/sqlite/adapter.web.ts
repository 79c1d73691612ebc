import { connect } from './connect';
import { StorageError } from './errors';
import type { SqliteFiles } from './types';

/** Long enough for the page being reloaded to let go. */
const LOCK_WAIT_MS = 1500;

// A browser has no shared memory for SQLite, so its log works only under an exclusive lock. As with the browser's own
// storage, a commit reaches the system but does not wait for the disk. Each start reads the log, so it is kept short.
const SET_UP = `
PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL;
PRAGMA wal_autocheckpoint = 256; PRAGMA journal_size_limit = 2000000`;

const holdUntilClosed = (name: string): Promise<void> =>
  new Promise((resolve, reject) => {
    navigator.locks
      .request(name, { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        resolve();
        return new Promise(() => undefined);
      })
      .catch(() => reject(new StorageError('elsewhere')));
  });

export const sqliteFiles: SqliteFiles = {
  async open(name, firstScript = '') {
    await holdUntilClosed(name);
    const connection = await connect(name);
    await connection.exec(`${firstScript}; ${SET_UP}`);
    return connection;
  },
  wasRestored: () => false,
};
