import { HOUR } from '@/domain/time/days';
import { at } from '@/testing/clock';
import { aPerson } from '@/testing/records';
import { everything, exportedText, startHousehold } from '@/testing/syncing';
import { importBackup, readBackup } from '../backup/importing';
import { finishItems, snoozeItems } from '../items/changes';
import { editItem } from '../items/editing';
import { deletePerson, mergePeople } from '../people/changes';
import { changeSettings } from '../settings';

const SAM = { id: null, name: 'Sam' };

async function withFiveItems() {
  const home = await startHousehold();
  const [phone, tablet] = home.devices;
  const ids = [];
  for (let count = 0; count < 5; count++) ids.push(await phone.capture({ person: SAM, dueAt: '2027-01-07' }));
  await home.syncAll();
  const [{ id: sam }] = await phone.all('person');
  const deleteSam = () => deletePerson(phone.core, sam);
  const links = async (device) => (await device.all('item')).map(({ personId }) => personId);
  return { ...home, phone, tablet, ids, sam, deleteSam, links };
}

test('a sync with nothing new reads and writes no record, and old versions are cleared away', async () => {
  const { phone, tablet, ids, store, files, syncAll } = await withFiveItems();
  await phone.change((writer) => finishItems(writer, ids));
  await syncAll();
  const [read, write] = [jest.spyOn(store, 'read'), jest.spyOn(store, 'write')];
  await tablet.sync();
  expect([read.mock.calls, write.mock.calls, files.size]).toEqual([[['latest.json']], [], 7]);
});

test('a deleted person stays deleted, even on an item that was edited offline', async () => {
  const { phone, tablet, ids, deleteSam, links, syncAll } = await withFiveItems();
  await deleteSam();
  await phone.sync();
  tablet.clock.now = at('2027-02-06T10:00');
  await editItem(tablet.core, ids[0], { title: 'Edited offline' });
  await syncAll();
  expect([await tablet.all('person'), await links(tablet)]).toEqual([[], Array(5).fill(null)]);
  expect((await phone.all('item'))[0].title).toBe('Edited offline');
  expect(await everything(phone.core)).toEqual(await everything(tablet.core));
});

test('an emptied folder deletes nothing, and is filled again', async () => {
  const { tablet, files } = await withFiveItems();
  files.clear();
  await tablet.sync();
  expect([tablet.state().open.length, files.size]).toEqual([5, 7]);
});

test('an edit outranks the version it was made from, though that one is dated a year ahead', async () => {
  const { phone, tablet, ids, syncAll } = await withFiveItems();
  tablet.clock.now = at('2028-01-06T10:00');
  await editItem(tablet.core, ids[0], { note: 'From the future' });
  await syncAll();
  await phone.change((writer) => finishItems(writer, [ids[0]]));
  await syncAll();
  expect((await tablet.all('item'))[0]).toMatchObject({ status: 'done', note: 'From the future' });
});

test('a record that reaches the folder late is still taken', async () => {
  const { devices } = await startHousehold();
  const [phone, tablet] = devices;
  await phone.capture();
  tablet.clock.now += HOUR;
  await tablet.sync();
  await phone.sync();
  await tablet.sync();
  expect(tablet.state().open).toHaveLength(1);
});

test.each(['{"version":1,"upd', '', '{"version":3}'])('a file holding %j is reported and retried', async (damage) => {
  const { phone, tablet, ids, files } = await withFiveItems();
  await phone.change((writer) => finishItems(writer, ids));
  await phone.sync();
  const [name, whole] = [...files].findLast(([name]) => name.startsWith('item'));
  files.set(name, damage).set('notes of my own.json', 'x');
  expect(await tablet.sync()).toEqual([name]);
  expect(tablet.state().open).toHaveLength(1);
  files.set(name, whole);
  expect([await tablet.sync(), tablet.state().open]).toEqual([[], []]);
});

test('a file that the cloud has cut short is asked for, and sent again by a device that holds it', async () => {
  const { phone, tablet, ids, files, syncAll } = await withFiveItems();
  await phone.change((writer) => finishItems(writer, [ids[0]]));
  await phone.sync();
  const [name, whole] = [...files].findLast(([name]) => name.startsWith('item'));
  files.set(name, whole.slice(0, 40));
  expect([await tablet.sync(), await tablet.sync()]).toEqual([[name], [name]]);
  await syncAll();
  expect([await tablet.sync(), tablet.state().open.length, files.size]).toEqual([[], 4, 7]);
});

test('Replace brings back a deleted person with all links, whichever files arrive first', async () => {
  const { phone, tablet, sam, deleteSam, links, store, syncAll } = await withFiveItems();
  const backup = readBackup(await exportedText(phone.core));
  await deleteSam();
  await syncAll();
  await importBackup(phone.core, backup, 'replace');
  await phone.sync();
  await tablet.sync({ ...store, read: async (name) => (name.startsWith('person') ? null : store.read(name)) });
  await syncAll();
  expect([await links(phone), await links(tablet)]).toEqual([Array(5).fill(sam), Array(5).fill(sam)]);
});

test('merging an older backup twice adds nothing and reopens nothing', async () => {
  const { phone, tablet, ids, syncAll } = await withFiveItems();
  await phone.change((writer) => snoozeItems(writer, [ids[1]]));
  const backup = readBackup(await exportedText(phone.core));
  await phone.change((writer) => finishItems(writer, [ids[0]]));
  const before = await everything(phone.core);
  await importBackup(phone.core, backup, 'merge');
  await importBackup(phone.core, backup, 'merge');
  await syncAll();
  expect(await everything(tablet.core)).toEqual(before);
});

test('a kill in the middle of a write loses nothing', async () => {
  const { phone, tablet, ids, store } = await withFiveItems();
  await phone.change((writer) => finishItems(writer, ids));
  const write = (name, text) => store.write(name, text.slice(0, 20)).then(() => Promise.reject(new Error('killed')));
  await expect(phone.sync({ ...store, write })).rejects.toThrow('killed');
  await phone.restart();
  await phone.sync();
  expect([await tablet.sync(), tablet.state().open]).toEqual([[], []]);
});

test('working hours changed on two devices never end before they start', async () => {
  const { phone, tablet, syncAll } = await withFiveItems();
  await changeSettings(phone.core, { workStart: '15:00' });
  await changeSettings(tablet.core, { workEnd: '12:00' });
  await syncAll();
  expect(phone.state().settings).toEqual(tablet.state().settings);
  expect(phone.state().settings).toMatchObject({ workStart: '00:00', workEnd: '12:00' });
});

describe('notes', () => {
  const NOTE = { id: 'n', folderId: 'a', kind: 'pdf', paper: null, title: 'Lease', pageCount: 1, pdfPath: 'f' };
  const draw = (device, strokes) =>
    device.change((writer) => writer.update('note', ['n'], () => ({ strokesJson: [strokes] })));
  const pages = async (device) => (await device.all('note')).map(({ title, strokesJson }) => [title, ...strokesJson]);

  async function withNote() {
    const home = await startHousehold();
    await home.devices[0].change(async (writer) => {
      await writer.add(
        'folder',
        ['a', 'b'].map((id) => ({ id, name: id, parentId: null })),
      );
      await writer.add('pdf', [{ id: 'f', base64: 'JVBERg==' }]);
      await writer.add('note', [{ ...NOTE, strokesJson: ['blank'] }]);
    });
    await home.syncAll();
    return home;
  }

  test('drawing in turn makes no copy, and drawing unseen keeps the loser as one', async () => {
    const { devices, syncAll } = await withNote();
    const [phone, tablet] = devices;
    await draw(tablet, 'one');
    await syncAll();
    await draw(phone, 'two');
    await syncAll();
    expect(await pages(tablet)).toEqual([['Lease', 'two']]);
    await draw(phone, 'phone');
    await draw(tablet, 'tablet');
    await syncAll();
    expect((await pages(tablet)).sort(([a], [b]) => a.length - b.length)).toEqual([
      ['Lease', 'tablet'],
      ['Lease (conflict copy)', 'phone'],
    ]);
  });

  test('a note drawn on after its folder was deleted elsewhere lives on, with its PDF', async () => {
    const { devices, syncAll } = await withNote();
    const [phone, tablet] = devices;
    await phone.change(async (writer) => {
      for (const [kind, id] of [
        ['note', 'n'],
        ['pdf', 'f'],
        ['folder', 'a'],
      ])
        await writer.remove(kind, [id]);
    });
    tablet.clock.now += HOUR;
    await draw(tablet, 'later');
    await syncAll();
    expect(await everything(phone.core)).toMatchObject({ note: [{ folderId: null }], pdf: [{ base64: 'JVBERg==' }] });
  });

  test('two folders moved into each other form no loop', async () => {
    const { devices, syncAll } = await withNote();
    await devices[0].change((writer) => writer.update('folder', ['a'], () => ({ parentId: 'b' })));
    await devices[1].change((writer) => writer.update('folder', ['b'], () => ({ parentId: 'a' })));
    await syncAll();
    for (const device of devices)
      expect(await device.all('folder')).toMatchObject([{ parentId: null }, { parentId: 'a' }]);
  });
});

describe('a promise edited offline while its person is merged elsewhere', () => {
  async function afterMerges() {
    const home = await withFiveItems();
    const { phone, tablet, ids, sam } = home;
    const others = ['sami', 'samuel'].map((id) => aPerson({ id, name: id }));
    await phone.change((writer) => writer.add('person', others));
    const undo = await mergePeople(phone.core, sam, 'sami');
    tablet.clock.now += HOUR;
    await editItem(tablet.core, ids[0], { title: 'Edited offline' });
    return { ...home, undo };
  }

  test('follows each merge, on both devices', async () => {
    const { phone, tablet, links, syncAll } = await afterMerges();
    await mergePeople(phone.core, 'sami', 'samuel');
    await syncAll();
    expect([await links(phone), (await phone.all('item'))[0].title]).toEqual([
      Array(5).fill('samuel'),
      'Edited offline',
    ]);
    expect(await everything(tablet.core)).toEqual(await everything(phone.core));
  });

  test('goes back when the merge is undone', async () => {
    const { phone, tablet, sam, undo, links, syncAll } = await afterMerges();
    await syncAll();
    await undo();
    await syncAll();
    expect([await links(phone), await links(tablet)]).toEqual([Array(5).fill(sam), Array(5).fill(sam)]);
  });

  test('has no person when the kept one is deleted too', async () => {
    const { phone, tablet, links, syncAll } = await afterMerges();
    await deletePerson(phone.core, 'sami');
    await syncAll();
    expect(await links(tablet)).toEqual(Array(5).fill(null));
  });
});
