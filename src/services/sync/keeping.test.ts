import { HOUR } from '@/domain/time/days';
import { everything, exportedText, startHousehold } from '@/testing/syncing';
import { importBackup, readBackup } from '../backup/importing';
import { bringBackSafetyCopy, listSafetyCopies } from '../backup/replacing';
import { addPendingCapture, listPendingCaptures } from '../capture/pendingCaptures';
import { recordFollowUp } from '../followUp/recording';
import { deleteItems } from '../items/changes';
import { editItem } from '../items/editing';
import { mergePeople } from '../people/changes';
import { editPerson } from '../people/editing';
import { changeSettings } from '../settings';

// What a story's output does not show.

async function twoDevices() {
  const home = await startHousehold();
  const [phone, tablet] = home.devices;
  const id = await phone.capture({ title: 'A secret', person: { id: null, name: 'Sam' } });
  await home.syncAll();
  const [{ id: sam }] = await phone.all('person');
  const take = async (from, to, mode = 'merge') =>
    importBackup(to.core, readBackup(await exportedText(from.core)), mode);
  return { ...home, phone, tablet, id, sam, take };
}

test('time off and own names added unseen all survive, and so does a removal', async () => {
  const { phone, tablet, syncAll } = await twoDevices();
  const [march, may, june] = ['03', '05', '06'].map((month) => ({ from: `2027-${month}-01`, to: `2027-${month}-05` }));
  await changeSettings(phone.core, { timeOff: [march], ownNames: ['Dana'] });
  await changeSettings(tablet.core, { timeOff: [may], ownNames: ['دانة'] });
  await syncAll();
  await changeSettings(phone.core, { timeOff: [may] });
  await changeSettings(tablet.core, { timeOff: [...tablet.state().settings.timeOff, june] });
  await syncAll();
  const { timeOff, ownNames } = phone.state().settings;
  expect([new Set(timeOff), new Set(ownNames)]).toEqual([new Set([may, june]), new Set(['Dana', 'دانة'])]);
  expect(tablet.state().settings).toEqual(phone.state().settings);
});

test('a merge keeps every name, phone and email, beside one that was typed unseen', async () => {
  const { phone, tablet, sam, syncAll } = await twoDevices();
  await phone.capture({ person: { id: null, name: 'سام' } });
  const { id: other } = (await phone.all('person')).find(({ id }) => id !== sam);
  await editPerson(phone.core, other, { phones: ['111'], emails: ['a@example.com'] });
  await mergePeople(phone.core, other, sam);
  tablet.clock.now += HOUR;
  await editPerson(tablet.core, sam, { phones: ['222'] });
  await syncAll();
  const whole = { name: 'Sam', aliases: ['سام'], phone: '222', otherPhones: ['111'], email: 'a@example.com' };
  expect([await phone.all('person'), await tablet.all('person')]).toMatchObject([[whole], [whole]]);
  await editPerson(tablet.core, sam, { names: ['Sam'], phones: ['222'] });
  await syncAll();
  expect(await phone.all('person')).toMatchObject([{ aliases: [], otherPhones: [] }]);
});

test('a deleted promise leaves no words in the folder, and comes back with its follow-ups', async () => {
  const { phone, tablet, id, files, syncAll } = await twoDevices();
  await recordFollowUp(phone.core, [id], { tone: 'firm', language: 'en', channel: 'copy' });
  await phone.change((writer) => deleteItems(writer, [id]));
  await phone.sync();
  expect([[...files.values()].join().includes('A secret'), await phone.all('followUp')]).toEqual([false, []]);
  await editItem(tablet.core, id, { note: 'Still needed' });
  await syncAll();
  expect([phone, tablet].map((device) => device.state().followUps.get(id)?.tone)).toEqual(['firm', 'firm']);
});

test('a field of a later release outlives an edit, a merge and a backup', async () => {
  const { phone, tablet, id, files, syncAll, take } = await twoDevices();
  const [name, text] = [...files].find(([each]) => each.startsWith('item'));
  const file = JSON.parse(text);
  const updatedAt = phone.clock.now + 1;
  Object.assign(file.record, { tags: ['home'], updatedAt: new Date(updatedAt).toISOString() });
  files.set(name.replace(String(updatedAt - 1), String(updatedAt)), JSON.stringify(file));
  tablet.clock.now += HOUR;
  await editItem(tablet.core, id, { urgency: 'high' });
  await phone.sync();
  await editItem(phone.core, id, { note: 'Later' });
  await syncAll();
  const whole = { tags: ['home'], note: 'Later', urgency: 'high' };
  expect(
    [...files].flatMap(([each, content]) => (each.startsWith('item') ? JSON.parse(content).record : [])),
  ).toMatchObject([whole]);
  const [fresh] = (await startHousehold(['fresh'])).devices;
  await take(tablet, fresh);
  expect(JSON.parse(await exportedText(fresh.core)).items).toMatchObject([whole]);
});

test('a device whose announcement was written over makes it again', async () => {
  const { phone, tablet, id, files } = await twoDevices();
  const before = files.get('latest.json');
  await editItem(phone.core, id, { title: 'New' });
  await phone.look();
  files.set('latest.json', before);
  await phone.look();
  await tablet.look();
  expect(tablet.state().open).toMatchObject([{ title: 'New' }]);
});

test('a file that arrives after its announcement is waited for', async () => {
  const { phone, tablet, id, store } = await twoDevices();
  await editItem(phone.core, id, { title: 'New' });
  await phone.look();
  await tablet.look({ ...store, read: async (name) => (name.startsWith('item') ? null : store.read(name)) });
  await tablet.look();
  expect(tablet.state().open).toMatchObject([{ title: 'New' }]);
});

test('any number of files that the store will not give hold up nothing else', async () => {
  const { phone, tablet, store } = await twoDevices();
  for (let count = 0; count < 20; count++) await phone.capture();
  await phone.sync();
  await tablet.capture();
  const failing = {
    ...store,
    read: (name) => (name.startsWith('item') ? Promise.reject(new Error('500')) : store.read(name)),
  };
  expect(await tablet.sync(failing)).toHaveLength(20);
  await phone.sync();
  expect(phone.state().open).toHaveLength(22);
});

describe('a backup', () => {
  test.each([1, 2])('of version %i merges only the settings that were chosen', async (version) => {
    const { phone, tablet } = await twoDevices();
    await changeSettings(phone.core, { workStart: '07:00' });
    tablet.clock.now += HOUR;
    await changeSettings(tablet.core, { workEnd: '15:00' });
    const { chosenSettings, ...first } = JSON.parse(await exportedText(tablet.core));
    const file = version === 1 ? { ...first, version } : { ...first, chosenSettings };
    await importBackup(phone.core, readBackup(JSON.stringify(file)), 'merge');
    expect(phone.state().settings).toMatchObject({ workStart: '07:00', workEnd: '15:00' });
  });

  test('that another program changed counts by its times', async () => {
    const { phone, id } = await twoDevices();
    await editItem(phone.core, id, { title: 'Mine' });
    const file = JSON.parse(await exportedText(phone.core));
    Object.assign(file.items[0], { title: 'By hand', updatedAt: '2027-01-07T10:00' });
    await importBackup(phone.core, readBackup(JSON.stringify(file)), 'merge');
    expect(phone.state().open).toMatchObject([{ title: 'By hand' }]);
  });

  test('whose lineage holds an unsound value is refused', async () => {
    const { phone, id } = await twoDevices();
    await editItem(phone.core, id, { title: 'Mine' });
    const file = JSON.parse(await exportedText(phone.core));
    file.items[0].lineage.parts.dueAt = { other: { version: 1, at: 1, value: { dueAt: 'soon' } } };
    expect(() => readBackup(JSON.stringify(file))).toThrow('lineage.dueAt');
  });

  test('carries waiting captures, once', async () => {
    const { phone, tablet, take } = await twoDevices();
    await phone.change((writer) =>
      addPendingCapture(writer, { id: 'w', text: 'Call Omar', source: 'share', at: writer.now }),
    );
    expect([await take(phone, tablet), await take(phone, tablet)]).toEqual([1, 0]);
    expect(await tablet.core.read(listPendingCaptures)).toEqual(await phone.core.read(listPendingCaptures));
  });

  test('of the same state changes nothing, even by Replace', async () => {
    const { phone, id, take } = await twoDevices();
    await editItem(phone.core, id, { dueAt: '2027-01-08', note: 'One' });
    const before = await everything(phone.core);
    await take(phone, phone, 'replace');
    expect(await everything(phone.core)).toEqual(before);
  });

  test.each([true, false])(
    'keeps the last three safety copies, each of which can come back (sync on: %s)',
    async (syncEnabled) => {
      const [phone] = (await startHousehold(['phone'])).devices;
      await phone.core.setDevice({ syncEnabled });
      for (const title of ['One', 'Two', 'Three', 'Four']) {
        await phone.capture({ title });
        await importBackup(phone.core, readBackup('{"version":1}'), 'replace');
      }
      for (const { id } of await listSafetyCopies(phone.core)) await bringBackSafetyCopy(phone.core, id);
      expect(phone.state().open.map(({ title }) => title)).toEqual(['Two', 'Three', 'Four']);
    },
  );
});
