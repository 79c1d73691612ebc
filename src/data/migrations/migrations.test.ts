import { readdirSync } from 'node:fs';
import { is } from 'drizzle-orm';
import { getTableConfig, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { storageTroubleIn } from '@/platform/sqlite/errors';
import { openMemorySqlite } from '@/platform/sqlite/memory';
import { dump, fillDisk, killedAtEachStatement, tableNames } from '@/testing/faults';
import { migrate, versionOf } from '.';

const STEPS = [
  `CREATE TABLE old (name, age); INSERT INTO old VALUES ('Sam', 0)`,
  'CREATE TABLE new (name, age); INSERT INTO new SELECT * FROM old; DROP TABLE old',
  'ALTER TABLE new ADD COLUMN phone',
];
const AT_VERSION = [{}, { old: [['Sam', 0]] }, { new: [['Sam', 0]] }, { new: [['Sam', 0, null]] }];

async function atVersion(version) {
  const connection = await openMemorySqlite();
  await migrate(connection, STEPS.slice(0, version));
  return connection;
}

test('a kill at any statement leaves one whole version, and the next start finishes from there', async () => {
  const seen = new Set();
  for await (const file of killedAtEachStatement(new Uint8Array(), (mortal) => migrate(mortal, STEPS))) {
    const version = await versionOf(file);
    seen.add(version);
    expect(await dump(file)).toEqual(AT_VERSION[version]);
    await migrate(file, STEPS);
    expect(await dump(file)).toEqual(AT_VERSION[3]);
  }
  expect([...seen]).toEqual([0, 1, 2, 3]);
});

test('a step that fails half way, or runs out of room, is taken back whole', async () => {
  const connection = await atVersion(1);
  await expect(migrate(connection, [STEPS[0], `${STEPS[1]}; SELECT missing`])).rejects.toThrow('missing');
  await fillDisk(connection);
  expect(await migrate(connection, STEPS).catch(storageTroubleIn)).toBe('full');
  expect([await versionOf(connection), await dump(connection)]).toEqual([1, AT_VERSION[1]]);
});

test('a database from a later release is refused and left as it is', async () => {
  const connection = await atVersion(3);
  const before = connection.bytes();
  expect(await migrate(connection, STEPS.slice(0, 2)).catch(storageTroubleIn)).toBe('newer');
  expect(Buffer.compare(connection.bytes(), before)).toBe(0);
});

test('the migrations make exactly the tables and columns that the code declares', async () => {
  const connection = await openMemorySqlite();
  await migrate(connection);
  const made = {};
  for (const table of await tableNames(connection)) {
    const columns = await connection.query('SELECT name, lower(type), "notnull" FROM pragma_table_info(?)', [table]);
    made[table] = columns.map(([name, type, notNull]) => `${name} ${type} ${notNull === 1}`).sort();
  }
  const declared = readdirSync('src/data/tables')
    .flatMap((file) => Object.values(jest.requireActual(`../tables/${file}`)))
    .filter((value) => is(value, SQLiteTable))
    .map(getTableConfig)
    .map(({ name, columns }) => [
      name,
      columns.map((each) => `${each.name} ${each.getSQLType()} ${each.notNull}`).sort(),
    ]);
  expect(made).toEqual(Object.fromEntries(declared));
});
