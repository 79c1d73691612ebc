import { readdirSync, readFileSync } from 'node:fs';
import { findMarkers } from '@/data/records';
import { startDevice } from '@/testing/device';
import { exportedText, startHousehold } from '@/testing/syncing';
import { importBackup, readBackup } from './importing';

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

test('a version 1 sync folder opens whole, its deletion included', async () => {
  const names = readdirSync('fixtures/v1/sync');
  const files = new Map(names.map((name) => [name, readFileSync(`fixtures/v1/sync/${name}`, 'utf8')]));
  const [device] = (await startHousehold(['tablet'], files)).devices;
  expect(await device.sync()).toEqual([]);
  await expectWhole(device.core);
  expect(await device.core.read((db) => findMarkers(db, 'item', ['gone']))).toHaveLength(1);
});
