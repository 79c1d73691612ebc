import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Db } from './open';

// Lists travel as one JSON parameter. SQLite caps the number of parameters, and binding each one is slow.

const ROWS_PER_STATEMENT = 2000;

export const among = (column: SQLiteColumn, values: readonly string[]): SQL =>
  sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;

/** Inserts any number of whole rows, replacing those with the same key. */
export async function upsertRows<T extends SQLiteTable>(
  db: Db,
  table: T,
  rows: readonly T['$inferSelect'][],
): Promise<void> {
  const columns = Object.entries<SQLiteColumn>(getTableColumns(table));
  const names = sql.raw(columns.map(([, { name }]) => `"${name}"`).join());
  const cells = sql.raw(columns.map((_, index) => `cells ->> '$[${index}]'`).join());
  // REPLACE would move the row and its key, and so write more pages.
  const updates = sql.raw(
    columns.flatMap(([, { name, primary }]) => (primary ? [] : `"${name}" = excluded."${name}"`)).join(),
  );
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows
      .slice(start, start + ROWS_PER_STATEMENT)
      .map((row: Record<string, unknown>) =>
        columns.map(([key, column]) => (row[key] === null ? null : (column.mapToDriverValue(row[key]) ?? null))),
      );
    // The offset stops SQLite from folding this into the outer query, which would parse a row again for each cell.
    const parsed = (): SQL =>
      sql`SELECT jsonb(value) AS cells FROM json_each(${JSON.stringify(batch)}) LIMIT -1 OFFSET 0`;
    // A lone row may be a whole PDF or notebook, which JSON would copy several times over.
    const values = batch.length === 1 ? sql`VALUES ${batch[0]}` : sql`SELECT ${cells} FROM (${parsed()}) WHERE true`;
    await db.run(sql`INSERT INTO ${table} (${names}) ${values} ON CONFLICT DO UPDATE SET ${updates}`);
  }
}

/** Holds the indexes of some 200,000 items. Without it, each row of a large import costs several trips to the disk. */
const LARGE_CACHE_KB = 65_536;

export async function withLargeCache<T>(db: Db, work: () => Promise<T>): Promise<T> {
  const [usual] = await db.values<[number]>(sql`PRAGMA cache_size`);
  await db.run(sql.raw(`PRAGMA cache_size = -${LARGE_CACHE_KB}`));
  try {
    return await work();
  } finally {
    await db.run(sql.raw(`PRAGMA cache_size = ${usual?.[0]}`));
  }
}
