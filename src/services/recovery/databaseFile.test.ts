import fc from 'fast-check';
import { byId, idsOf } from '@/domain/common/collections';
import { storageTroubleIn } from '@/platform/sqlite/errors';
import { openMemorySqlite } from '@/platform/sqlite/memory';
import { createMemoryTextStore } from '@/platform/storage/memory';
import { at, SEEDED, WEDNESDAY_10AM } from '@/testing/clock';
import { dump, fillDisk, PAGE_SIZE } from '@/testing/faults';
import { anItem, aPerson } from '@/testing/records';
import { everything, stored } from '@/testing/syncing';
import { createCore } from '../core/createCore';
import { createMemoryPlatform } from '../core/memory';
import { createDatabaseFile } from './databaseFile';

const FIRST = 'promises.db';
const ITEMS = Array.from({ length: 600 }, (_, n) =>
  anItem({ title: `Promise ${n}.`, ...(n >= 100 && { status: 'done', completedAt: at('2025-01-01T10:00') + n }) }),
);

/** A phone with files that outlive its app. */
function aPhone(disk = new Map<string, Uint8Array>()) {
  const platform = createMemoryPlatform(() => at(WEDNESDAY_10AM));
  const opened = new Map();
  const phone = { disk, preferences: createMemoryTextStore(), isFull: false, file: null, core: null, stop, start };
  const files = {
    wasRestored: (name) => disk.has(name),
    async open(name, firstScript = '') {
      const connection = await openMemorySqlite(disk.get(name)?.slice());
      opened.set(name, connection);
      await connection.exec(firstScript);
      if (phone.isFull) await fillDisk(connection);
      return connection;
    },
  };
  async function stop() {
    for (const [name, connection] of opened) {
      // sql.js cannot hand back a damaged file, so only those that were written to are asked for.
      const [[written]] = await connection.query('SELECT total_changes()', []).catch(() => [[0]]);
      if (written || !disk.has(name)) disk.set(name, connection.bytes());
    }
    opened.clear();
  }
  /** Gives the trouble that stopped it, if any. */
  async function start() {
    await stop();
    phone.file = createDatabaseFile(files, phone.preferences);
    phone.core = createCore({ ...platform, openSqlite: phone.file.open });
    return phone.core.start().catch(storageTroubleIn);
  }
  return phone;
}

let healthy: Uint8Array;
beforeAll(async () => {
  const phone = aPhone();
  await phone.start();
  await phone.core.write('import', async (writer) => {
    await writer.accept('item', ITEMS);
    await writer.accept('person', [aPerson()]);
    await writer.put('setting', [{ id: 'workStart', value: '09:30' }]);
  });
  await phone.stop();
  healthy = phone.disk.get(FIRST);
});

async function damagedBy(damage) {
  const phone = aPhone(new Map([[FIRST, healthy]]));
  await phone.start();
  await phone.stop();
  phone.disk.set(FIRST, damage(healthy.slice()));
  return phone;
}

async function repair(phone) {
  await phone.file.askForRepair();
  return phone.start();
}

const garble = (page) => (file) => file.fill(0xa5, page * PAGE_SIZE, (page + 1) * PAGE_SIZE);
const pageHolding = (text) => Math.floor(Buffer.from(healthy).lastIndexOf(text) / PAGE_SIZE);

test.each([
  ['a bad header', (file) => file.fill(0xa5, 0, 100), 0],
  ['an emptied file', () => new Uint8Array(), 0],
  ['a file cut short', (file) => file.slice(0, file.length * 0.8), 300],
])('%s is never an empty ledger, and a repair leaves it as it is', async (_, damage, atLeast) => {
  const phone = await damagedBy(damage);
  const damaged = phone.disk.get(FIRST);
  expect([await phone.start(), await phone.start()]).toEqual(['damaged', 'damaged']);
  expect(await repair(phone)).toBeUndefined();
  const items = await stored(phone.core, 'item');
  expect(phone.file.rescued()).toEqual({ items: items.length, whole: false });
  expect(items.length).toBeGreaterThanOrEqual(atLeast);

  await phone.core.write('app', (writer) => writer.add('item', [anItem()]));
  await phone.start();
  expect([phone.file.rescued(), (await stored(phone.core, 'item')).length]).toEqual([null, items.length + 1]);
  expect(phone.disk.get(FIRST)).toBe(damaged);
});

test('a bad page in the history is told when it is met, and a repair loses only the rows on it', async () => {
  const page = pageHolding('Promise 400.');
  const onPage = Buffer.from(healthy).subarray(page * PAGE_SIZE, (page + 1) * PAGE_SIZE);
  const lost = ITEMS.filter(({ title }) => onPage.includes(title));
  const phone = await damagedBy(garble(page));
  const told = jest.fn();
  expect(await phone.start()).toBeUndefined();
  phone.file.onDamage(told);
  expect([await stored(phone.core, 'item').catch(storageTroubleIn), told.mock.calls.length]).toEqual(['damaged', 1]);
  await repair(phone);
  const kept = byId(await stored(phone.core, 'item'));
  expect(idsOf(ITEMS.filter(({ id }) => !kept.has(id)))).toEqual(idsOf(lost));
  expect([lost.length > 0, kept.get(ITEMS[599].id)]).toEqual([true, ITEMS[599]]);
});

test('a garbled setting, which SQLite does not notice, stops the start until a repair drops it', async () => {
  const offset = Buffer.from(healthy).indexOf('"09:30"');
  const phone = await damagedBy((file) => file.fill(0xa5, offset, offset + 1));
  expect([await phone.start(), await repair(phone)]).toEqual([null, undefined]);
  expect(phone.file.rescued()).toEqual({ items: ITEMS.length, whole: false });
});

test('a bad page in an index loses nothing', async () => {
  const connection = await openMemorySqlite(healthy.slice());
  const [[root]] = await connection.query(`SELECT rootpage FROM sqlite_schema WHERE name = 'items_by_closing'`, []);
  const phone = await damagedBy(garble(root - 1));
  await phone.start();
  await repair(phone);
  expect(phone.file.rescued()).toEqual({ items: ITEMS.length, whole: true });
  await phone.stop();
  expect(await dump(await openMemorySqlite(phone.disk.get('promises-2.db')))).toEqual(await dump(connection));
});

test('whichever page is bad, a repair gives a sound database and owns up to any loss', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(healthy.length / PAGE_SIZE - 1), async (page) => {
      const phone = await damagedBy(garble(page));
      await phone.start();
      expect(await repair(phone)).toBeUndefined();
      const { item, person } = await everything(phone.core);
      if (item.length < ITEMS.length || !person.length) expect(phone.file.rescued().whole).toBe(false);
    }),
    { ...SEEDED, numRuns: 12 },
  ));

test('a repair that runs out of room says so, and leaves the user their database and another try', async () => {
  const phone = await damagedBy(garble(pageHolding('Promise 400.')));
  await phone.start();
  phone.isFull = true;
  expect(await repair(phone)).toBe('full');
  phone.isFull = false;
  for (const each of [phone, aPhone(phone.disk)]) {
    await phone.stop();
    await each.start();
    expect([each.file.rescued(), each.core.state.getState().open.length]).toEqual([null, 100]);
  }
  await repair(phone);
  expect(phone.file.rescued().items).toBeGreaterThan(500);
});

test('a phone restored from the system’s backup opens the repaired file, not the damaged one', async () => {
  const phone = await damagedBy((file) => file.fill(0xa5, 0, 100));
  await phone.start();
  await repair(phone);
  await phone.core.write('app', (writer) => writer.add('item', [anItem()]));
  await phone.stop();
  const restored = aPhone(phone.disk);
  await restored.start();
  expect(restored.core.state.getState().open).toHaveLength(1);
});
