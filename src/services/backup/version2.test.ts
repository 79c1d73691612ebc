import { readdirSync, readFileSync } from 'node:fs';
import { migrate } from '@/data/migrations';
import { KINDS } from '@/domain/records/kindTable';
import { openMemorySqlite } from '@/platform/sqlite/memory';
import { startDevice } from '@/testing/device';
import { exportedText, startHousehold } from '@/testing/syncing';
import { createCore } from '../core/createCore';
import { importBackup, readBackup } from './importing';

// Every later release must open these files as they are. Until version 2 is out, scripts/write-fixtures.ts renews them.

const text = readFileSync('fixtures/v2/backup.json', 'utf8');
const backup = JSON.parse(text);
const LISTS = [...Object.values(KINDS).flatMap(({ backupKey }) => backupKey ?? []), 'chosenSettings'];
const byId = (list) => Object.fromEntries(list.map((record) => [record.id, record]));
const openDatabase = () => openMemorySqlite(new Uint8Array(readFileSync('fixtures/v2/promises.db')));

async function expectWhole(core, ...more) {
  const again = JSON.parse(await exportedText(core));
  for (const name of [...LISTS, ...more]) {
    expect([name, again[name].length]).toEqual([name, backup[name].length || 'some']);
    expect(byId(again[name])).toMatchObject(byId(backup[name]));
  }
  expect(again.settings).toMatchObject(backup.settings);
}

test('a version 2 backup opens whole', async () => {
  const { core } = await startDevice();
  await importBackup(core, readBackup(text), 'merge');
  await expectWhole(core, 'pendingCaptures');
});

test('a version 2 sync folder opens whole', async () => {
  const files = new Map(
    readdirSync('fixtures/v2/sync').map((name) => [name, readFileSync(`fixtures/v2/sync/${name}`, 'utf8')]),
  );
  const [device] = (await startHousehold(['laptop'], files)).devices;
  expect(await device.sync()).toEqual([]);
  await expectWhole(device.core);
});

test('a version 2 database opens whole, and ends with the tables of a new one', async () => {
  const [old, fresh] = [await openDatabase(), await openMemorySqlite()];
  await expectWhole(createCore({ ...(await startDevice()).platform, openSqlite: async () => old }), 'pendingCaptures');
  await migrate(fresh);
  const schemaOf = (connection) => connection.query('SELECT name, sql FROM sqlite_schema ORDER BY name', []);
  expect(await schemaOf(old)).toEqual(await schemaOf(fresh));
});
