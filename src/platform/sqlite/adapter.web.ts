import { connect } from './connect';
import { OpenElsewhereError } from './errors';
import type { SqlConnection } from './types';

/** Long enough for the page being reloaded to let go. */
const LOCK_WAIT_MS = 1500;

const holdUntilClosed = (name: string): Promise<void> =>
  new Promise((resolve, reject) => {
    navigator.locks
      .request(name, { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        resolve();
        return new Promise(() => undefined);
      })
      .catch(() => reject(new OpenElsewhereError()));
  });

export async function openSqlite(name: string): Promise<SqlConnection> {
  await holdUntilClosed(name);
  const connection = await connect(name);
  // This tab is the only user, so the page cache and the journal file can be kept between transactions.
  await connection.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = TRUNCATE');
  return connection;
}
