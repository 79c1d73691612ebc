import { StorageError, storageTroubleIn } from '@/platform/sqlite/errors';
import type { SqlConnection, SqlValue } from '@/platform/sqlite/types';
import { MIGRATIONS, versionOf } from '../migrations';
import { inTransaction } from './transactions';

export interface Rescued {
  items: number;
  /** False when some rows, or all, could not be read. */
  whole: boolean;
}

/** Null when the damage is in the way. */
type Read = (sql: string, params?: SqlValue[]) => Promise<SqlValue[][] | null>;

/** Makes SQLite read a file that is shorter than it should be, and never change it. */
export const READ_LENIENTLY = 'PRAGMA writable_schema = ON; PRAGMA query_only = ON';

const MOST_ROWS = 1000;
/** Batches grow only while they are small, since one row can hold a PDF. */
const SMALL_BATCH = 500_000;

/** Any other trouble may pass, so it must stop the rescue rather than cost rows. */
export function nullIfDamaged(error: unknown): null {
  // Read leniently, a table whose definition is garbled is simply not there.
  if (storageTroubleIn(error) === 'damaged' || String(error).includes('no such table')) return null;
  throw error;
}

/** The lowest row id past `from` at which the table can be read again. */
async function endOfDamage(read: Read, table: string, from: number): Promise<number | null> {
  const opensAt = async (rowId: number): Promise<boolean> =>
    (await read(`SELECT * FROM ${table} WHERE rowid >= ? ORDER BY rowid LIMIT 1`, [rowId])) !== null;
  let [bad, good] = [from, from + 1];
  while (!(await opensAt(good))) {
    if (good > Number.MAX_SAFE_INTEGER / 2) return null;
    [bad, good] = [good, 2 * good - from];
  }
  while (good - bad > 1) {
    const middle = Math.floor((bad + good) / 2);
    if (await opensAt(middle)) good = middle;
    else bad = middle;
  }
  return good;
}

/** Gives the batch's size. A row that the damage has left invalid is passed over. */
async function insert(into: SqlConnection, table: string, rows: SqlValue[][]): Promise<number> {
  const cells = rows[0]?.map((_, index) => `value ->> ${index}`);
  const batch = JSON.stringify(rows);
  if (cells) await into.query(`INSERT OR IGNORE INTO ${table} SELECT ${cells.join()} FROM json_each(?)`, [batch]);
  return batch.length;
}

/** Goes by row id, so it needs no index and can step over a damaged page. Gives whether it read every row. */
async function copyAroundDamage(read: Read, into: SqlConnection, table: string): Promise<boolean> {
  let [whole, size] = [true, 1];
  for (let from: number | null = 0; from !== null;) {
    const rows = await read(`SELECT *, rowid FROM ${table} WHERE rowid >= ? ORDER BY rowid LIMIT ?`, [from, size]);
    if (rows?.length === 0) break;
    const last = Number(rows?.map((row) => row.pop()).pop());
    // A garbled row id could lead back to rows already read, for ever.
    if (rows && last >= from && Number.isSafeInteger(last)) {
      from = last + 1;
      size = (await insert(into, table, rows)) < SMALL_BATCH ? Math.min(2 * size, MOST_ROWS) : Math.ceil(size / 2);
    } else if (size > 1) {
      size = 1;
    } else {
      whole = false;
      from = await endOfDamage(read, table, from);
    }
  }
  return whole;
}

async function copyAtOnce(read: Read, into: SqlConnection, table: string): Promise<boolean> {
  const rows = await read(`SELECT * FROM ${table}`);
  await insert(into, table, rows ?? []);
  return rows !== null;
}

/** Fills an empty database with every row that can still be read, in one transaction. */
export async function rescue(damaged: SqlConnection | null, into: SqlConnection): Promise<Rescued> {
  const found = damaged && (await versionOf(damaged).catch(nullIfDamaged));
  const version = found || MIGRATIONS.length;
  if (version > MIGRATIONS.length) throw new StorageError('newer');

  return inTransaction(into, async () => {
    await into.exec(`${MIGRATIONS.slice(0, version).join(';')}; PRAGMA user_version = ${version}`);
    if (!damaged || !found) return { items: 0, whole: false };

    const read: Read = (sql, params = []) => damaged.query(sql, params).catch(nullIfDamaged);
    // Summaries could count rows that are lost, and are made again anyway.
    const tables = await into.query(
      `SELECT name, wr FROM pragma_table_list WHERE name NOT LIKE 'sqlite%' AND name NOT LIKE 'summary%'`,
      [],
    );
    const countIn = async (table: string): Promise<number> =>
      Number((await into.query(`SELECT count(*) FROM ${table}`, []))[0]?.[0]);
    // SQLite counts by an index, which still knows of rows that were passed over.
    const lacksRows = async (table: string): Promise<boolean> =>
      Number((await read(`SELECT count(*) FROM ${table}`))?.[0]?.[0]) > (await countIn(table));
    let whole = true;
    for (const [name, withoutRowIds] of tables) {
      const copy = withoutRowIds ? copyAtOnce : copyAroundDamage;
      const table = String(name);
      whole = (await copy(read, into, table)) && !(await lacksRows(table)) && whole;
    }
    return { items: await countIn('items'), whole };
  });
}
