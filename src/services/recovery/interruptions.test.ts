import { storageTroubleIn } from '@/platform/sqlite/errors';
import { createMemorySyncStore } from '@/platform/syncStore/memory';
import { captureItem, draftOf } from '@/testing/device';
import { dump, fillDisk, freeDisk, killedAtEachStatement } from '@/testing/faults';
import { everything, startHousehold } from '@/testing/syncing';
import { importBackup, readBackup } from '../backup/importing';
import { createCore } from '../core/createCore';
import { snoozeItems } from '../items/changes';
import { mergePeople } from '../people/changes';
import { reconcile } from '../sync/reconciling';

const LONG = 'Longer than a page. '.repeat(900);
const someone = (name) => ({ person: { id: null, name }, dueAt: '2027-01-07', note: LONG });
const backup = readBackup(
  JSON.stringify({
    version: 1,
    items: [
      { id: 'a', title: 'Theirs', direction: 'i_owe', personId: 'p', createdAt: '2027-01-01', note: LONG + LONG },
    ],
    people: [{ id: 'p', name: 'Dana' }],
    settings: { workEnd: '16:00' },
  }),
);

const ADDITIONS = {
  'a capture with a new person': (core) => captureItem(core, draftOf(someone('Lena'))),
  'a Merge import': (core) => importBackup(core, backup, 'merge'),
  'a Replace import': (core) => importBackup(core, backup, 'replace'),
};
const CHANGES = {
  ...ADDITIONS,
  'a snooze': (core, { open }) => core.write('app', (writer) => snoozeItems(writer, [open[0].id])),
  'a merge of two people': (core, { people }) => mergePeople(core, ...people.keys()),
};

async function household() {
  const home = await startHousehold();
  const [phone] = home.devices;
  await phone.capture(someone('Sam'));
  await phone.capture(someone('Omar'));
  const coreOn = (connection) => createCore({ ...phone.platform, openSqlite: async () => connection });
  return { ...home, phone, coreOn, connection: await phone.platform.openSqlite() };
}

test.each(Object.keys(CHANGES))('a kill at any statement of %s leaves all of it or none', async (name) => {
  const { phone, coreOn, connection } = await household();
  const before = await dump(connection);
  const left = [];
  const change = (mortal) => CHANGES[name](coreOn(mortal), phone.state());
  for await (const file of killedAtEachStatement(connection.bytes(), change)) left.push(await dump(file));
  expect(left.pop()).not.toEqual(before);
  expect(left.length).toBeGreaterThan(5);
  for (const tables of left) expect(tables).toEqual(before);
});

test('after a kill at any statement of a sync, the next one ends as if there had been none', async () => {
  const { phone, devices, files, coreOn, connection } = await household();
  await phone.sync();
  await devices[1].sync();
  await mergePeople(devices[1].core, ...phone.state().people.keys());
  await devices[1].sync();
  phone.clock.now += 1000;
  await CHANGES['a snooze'](phone.core, phone.state());

  let store;
  const sync = (mortal) => reconcile(coreOn(mortal), (store = createMemorySyncStore(new Map(files))));
  const endings = [];
  for await (const file of killedAtEachStatement(connection.bytes(), sync)) {
    const core = coreOn(file);
    await reconcile(core, store);
    await reconcile(core, store, { whole: true });
    endings.push({ ...(await everything(core)), files: (await store.list()).sort() });
  }
  const whole = endings.pop();
  expect(whole).toMatchObject({ person: [{ name: 'Omar' }], postponement: [{ toDueAt: '2027-01-08' }] });
  for (const ending of endings) expect(ending).toEqual(whole);
});

test.each(Object.keys(ADDITIONS))(
  'on a full disk %s says so, changes nothing, and works once there is room',
  async (name) => {
    const { phone, connection } = await household();
    const [before, shown] = [await dump(connection), phone.state()];
    await fillDisk(connection);
    expect(await ADDITIONS[name](phone.core).catch(storageTroubleIn)).toBe('full');
    expect([await dump(connection), phone.state()]).toEqual([before, shown]);
    await freeDisk(connection);
    await ADDITIONS[name](phone.core);
    expect(phone.state().open).not.toEqual(shown.open);
  },
);

test('a sync onto a full disk keeps what is here, and takes the rest once there is room', async () => {
  const { phone, devices, connection } = await household();
  await devices[1].capture(someone('Lena'));
  await devices[1].sync();
  await fillDisk(connection);
  expect([await phone.sync().catch(storageTroubleIn), phone.state().open.length]).toEqual(['full', 2]);
  await freeDisk(connection);
  await phone.sync();
  expect(phone.state().open).toHaveLength(3);
});

test('a failure is never told by the words of the promise that was being saved', async () => {
  const { phone, connection } = await household();
  await connection.exec('PRAGMA query_only = ON');
  expect(await phone.capture({ title: 'Say that the file is not a database' }).catch(storageTroubleIn)).toBeNull();
});
