import { openMemorySqlite } from '@/platform/sqlite/memory';
import type { SqlConnection } from '@/platform/sqlite/types';

export const PAGE_SIZE = 4096;

export const tableNames = async (connection: SqlConnection) =>
  (await connection.query(`SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name`, [])).flat();

/** Every row of every table. */
export async function dump(connection: SqlConnection) {
  const tables = {};
  for (const name of await tableNames(connection)) {
    tables[name] = await connection.query(`SELECT * FROM ${name} ORDER BY 1, 2`, []);
  }
  return tables;
}

/**
 * Runs `work` on a copy of `file` again and again, each time killed one statement later, and gives the file that each
 * run left. The last run is the first to finish. A killed run gets no further statement through.
 */
export async function* killedAtEachStatement(file: Uint8Array, work: (connection: SqlConnection) => Promise<unknown>) {
  for (let allowed = 0, killed = true; killed; allowed++) {
    const connection = await openMemorySqlite(file.slice());
    let left = allowed;
    const whileAlive =
      (send) =>
      (...statement) =>
        left-- > 0 ? send(...statement) : Promise.reject(new Error('killed'));
    const failure = await work({ exec: whileAlive(connection.exec), query: whileAlive(connection.query) }).then(
      () => null,
      (error) => error,
    );
    killed = left < 0;
    if (failure && !killed) throw failure;
    // SQLite does this itself when it next opens the file, but sql.js hands over no file in mid-transaction.
    await connection.exec('ROLLBACK').catch(() => undefined);
    yield await openMemorySqlite(connection.bytes());
  }
}

/** Lets the database grow no further, as on a full disk. */
export const fillDisk = (connection: SqlConnection) => connection.exec('PRAGMA max_page_count = 1');
export const freeDisk = (connection: SqlConnection) => connection.exec('PRAGMA max_page_count = 1000000');
