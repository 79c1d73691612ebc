import { readdirSync, readFileSync } from 'node:fs';
import { migrate } from '@/data/migrations';
import { findMarkers } from '@/data/records/storage';
import { openMemorySqlite } from '@/platform/sqlite/memory';
import { startDevice } from '@/testing/device';
import { dump } from '@/testing/faults';
import { exportedText, startHousehold } from '@/testing/syncing';
import { createCore } from '../core/createCore';
import { importBackup, readBackup } from './importing';
import { bringBackSafetyCopy, listSafetyCopies } from './replacing';

// Every later release must open these files as they are.

const backup = readFileSync('fixtures/v1/backup.json', 'utf8');
const { items, people, postponements, folders, notes, settings, nudges } = JSON.parse(backup);
const byId = (list) => Object.fromEntries(list.map((record) => [record.id, record]));

async function expectWhole(core) {
  const again = JSON.parse(await exportedText(core));
  for (const [name, list] of Object.entries({ items, people, postponements, folders, notes })) {
    expect(list).not.toEqual([]);
    expect(byId(again[name])).toMatchObject(byId(list));
  }
  expect(again.settings).toMatchObject(settings);
  return again;
}

test('a version 1 backup opens whole', async () => {
  const { core } = await startDevice();
  await importBackup(core, readBackup(backup), 'merge');
  expect(await expectWhole(core)).toMatchObject({ nudges, webhooks: [{ url: 'https://example.com/hook' }] });
});

test('a version 1 sync folder opens whole, its deletion and its merge included', async () => {
  const names = readdirSync('fixtures/v1/sync');
  const files = new Map(names.map((name) => [name, readFileSync(`fixtures/v1/sync/${name}`, 'utf8')]));
  const [device] = (await startHousehold(['tablet'], files)).devices;
  expect(await device.sync()).toEqual([]);
  await expectWhole(device.core);
  expect(await device.core.read((db) => findMarkers(db, 'item', ['gone']))).toHaveLength(1);
  expect(await device.core.read((db) => findMarkers(db, 'person', ['sami']))).toMatchObject([{ heirId: 'sam' }]);
});

describe('a version 1 database', () => {
  const openFixture = () => openMemorySqlite(new Uint8Array(readFileSync('fixtures/v1/promises.db')));
  const rowCounts = async (connection) =>
    Object.fromEntries(Object.entries(await dump(connection)).map(([table, rows]) => [table, rows.length]));

  test('opens whole, with the rows of every table', async () => {
    const connection = await openFixture();
    const before = await rowCounts(connection);
    expect(Object.values(before)).not.toContain(0);
    const core = createCore({ ...(await startDevice()).platform, openSqlite: async () => connection });
    expect(await expectWhole(core)).toMatchObject({ nudges, webhooks: [{ url: 'https://example.com/hook' }] });
    const { unlinked_items, note_drawings, ...stillKept } = before;
    expect(await rowCounts(connection)).toMatchObject(stillKept);
    await bringBackSafetyCopy(core, (await listSafetyCopies(core))[0].id);
    expect(core.state.getState().open.map(({ title }) => title)).toContain('Book the room');
  });

  test('ends with the tables and indexes of a new one, so no released migration was edited', async () => {
    const [old, fresh] = await Promise.all(
      [await openFixture(), await openMemorySqlite()].map(async (connection) => {
        await migrate(connection);
        return connection.query('SELECT name, sql FROM sqlite_schema ORDER BY name', []);
      }),
    );
    expect(old).toEqual(fresh);
  });
});
