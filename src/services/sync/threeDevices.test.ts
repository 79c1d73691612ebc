import fc from 'fast-check';
import { addDays, HOUR, MINUTE } from '@/domain/time/days';
import { SEEDED } from '@/testing/clock';
import { createEditModel } from '@/testing/editModel';
import { everything, exportedText, startHousehold } from '@/testing/syncing';
import { importBackup, readBackup } from '../backup/importing';
import { writeUndoably } from '../core/undo';
import { applyTap } from '../items/alertAndWidgetTaps';
import { cancelItems, deleteItems, snoozeItems } from '../items/changes';
import { editItem } from '../items/editing';
import { deletePerson, mergePeople } from '../people/changes';

const NAMES = ['Huda', 'Sam', 'Omar', 'Passing'];
const PARTS = {
  title: (item) => item.title,
  remindAt: (item) => item.remindAt,
  status: (item) => `${item.status} ${item.completedAt ?? item.cancelledAt}`,
};
const linesOf = ({ note }) => note.split('\n').filter(Boolean);
const phonesOf = ({ phone, otherPhones }) => [phone, ...otherPhones];

/** Lets so many calls through. A write that it stops is left cut short. */
function dying(store, callsLeft) {
  const mortal =
    (call, lastGasp?) =>
    async (...given) => {
      if (callsLeft-- > 0) return call(...given);
      if (callsLeft === -1) await lastGasp?.(...given);
      throw new Error('killed');
    };
  const cutShort = (name, text) => store.write(name, text.slice(0, 30));
  return { ...store, write: mortal(store.write, cutShort), delete: mortal(store.delete) };
}

async function startWorld() {
  const home = await startHousehold(['phone', 'tablet', 'laptop', 'spare']);
  const model = createEditModel();
  const done = { items: [], notes: [], snoozes: [], deletions: [], phones: [], backups: [] };
  let serial = 0;

  const onItem = (act) => async (device, number) => {
    const items = await device.all('item');
    if (items.length) await act(device, items[number % items.length], number);
  };
  const changing = (part, act) =>
    onItem(async (device, item, number) => {
      const at = (await act(device, item, number)) ?? device.clock.now;
      const after = (await device.all('item')).find(({ id }) => id === item.id);
      const [from, to] = [item, after].map(PARTS[part]);
      const { deviceId } = device.state();
      if (from !== to) model.record(item.id, part, { from, to, at, device: deviceId, madeAt: item.createdAt });
    });
  const lasting = async (device) => (await device.all('person')).filter(({ name }) => name !== 'Passing');

  const steps = {
    async capture(device, number) {
      const person = { id: null, name: NAMES[number % NAMES.length] };
      done.items.push(await device.capture({ person, dueAt: '2027-01-07' }));
    },
    rename: changing('title', (device, { id }) => editItem(device.core, id, { title: `Title ${++serial}` })),
    remind: changing('remindAt', (device, { id }) => editItem(device.core, id, { remindAt: ++serial * HOUR })),
    cancel: changing('status', (device, { id }) =>
      device.change(async (writer) => void (await cancelItems(writer, [id]))),
    ),
    tapDone: changing('status', async (device, { id }, number) => {
      const at = device.clock.now - number * HOUR - ++serial;
      await applyTap(device.core, { key: String(serial), action: 'done', itemId: id, at, origin: 'widget' });
      return at;
    }),
    note: onItem((device, { id, note }) => {
      done.notes.push({ id, line: `Line ${++serial}` });
      return editItem(device.core, id, { note: `${note}\nLine ${serial}`.trim() });
    }),
    snooze: onItem(async (device, { id }) => {
      const [moved] = await device.change((writer) => snoozeItems(writer, [id]));
      if (moved) done.snoozes.push({ id, dueAt: moved.dueAt });
    }),
    delete: onItem((device, item) => {
      done.deletions.push(item);
      return device.change((writer) => deleteItems(writer, [item.id]));
    }),
    snoozeAndUndo: onItem(async (device, { id }) => {
      if (done.deletions.some((item) => item.id === id)) return;
      done.notes.push({ id, line: null });
      await (
        await writeUndoably(device.core, (writer) => snoozeItems(writer, [id]))
      )?.();
    }),
    async addPhone(device, number) {
      const people = await lasting(device);
      if (!people.length) return;
      const added = String(1000 + ++serial);
      done.phones.push(added);
      const change = ({ phone, otherPhones }) => (phone ? { otherPhones: [...otherPhones, added] } : { phone: added });
      await device.change((writer) => writer.update('person', [people[number % people.length].id], change));
    },
    async mergePeople(device, number) {
      const people = await lasting(device);
      if (people.length > 1)
        await mergePeople(device.core, people[number % people.length].id, people[(number + 1) % people.length].id);
    },
    async deletePerson(device) {
      const passing = (await device.all('person')).find(({ name }) => name === 'Passing');
      if (passing) await deletePerson(device.core, passing.id);
    },
    export: async (device) => done.backups.push(readBackup(await exportedText(device.core))),
    import: (device, number) =>
      done.backups.length && importBackup(device.core, done.backups[number % done.backups.length], 'merge'),
    wrongClock: (device, number) => void (device.clock.now += (number - 25) * 20 * HOUR),
    sync: (device) => device.sync(),
    look: (device) => device.look(),
    killed: (device, number) => device.look(dying(home.store, number % 4)).catch(device.restart),
  };
  return { ...home, model, done, steps };
}

function expectNothingLost({ model, done }, { item: items, person: people, postponement: history }) {
  for (const id of done.items) {
    const item = items.find((each) => each.id === id);
    const of = (list) => list.filter((each) => each.id === id);
    const [notes, snoozes, deletions] = [of(done.notes), of(done.snoozes), of(done.deletions)];
    // A promise is gone only if it was deleted, and then only with what a deleting device showed.
    const witnesses = item ? [item] : deletions;
    expect(witnesses).not.toEqual([]);
    for (const [part, valueOf] of Object.entries(PARTS)) {
      const winner = model.winner(id, part);
      if (winner) expect(witnesses.map(valueOf)).toContain(winner.value);
    }
    expect(witnesses.flatMap(linesOf)).toEqual(expect.arrayContaining(notes.flatMap(({ line }) => line ?? [])));
    if (!item) continue;

    for (const { dueAt } of snoozes) expect(addDays(item.dueAt, 1) > dueAt).toBe(true);
    expect([item.postponeCount, history.filter(({ itemId }) => itemId === id).length]).toEqual([
      snoozes.length,
      snoozes.length,
    ]);
    expect([null, ...people.map((person) => person.id)]).toContain(item.personId);
    const sawAll = (deleted) =>
      Object.entries(PARTS).every(
        ([part, valueOf]) => model.seenBehind(id, part, valueOf(deleted)).length === model.editsOf(id, part).length,
      );
    if (!notes.length && !snoozes.length) expect(deletions.filter(sawAll)).toEqual([]);
  }
  expect(people.flatMap(phonesOf)).toEqual(expect.arrayContaining(done.phones));
}

// RUNS and SEED in the environment make a longer search.
const OFTEN = ['capture', 'look', 'look', 'look', 'sync', 'note', 'rename'];

test('on three devices, no edit is lost but to a later edit of the same part', async () => {
  const names = Object.keys((await startWorld()).steps);
  const step = fc.tuple(fc.nat(2), fc.constantFrom(...names, ...OFTEN), fc.integer({ min: 0, max: 50 }));
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 40, maxLength: 80 }), async (story) => {
      const world = await startWorld();
      const { devices, steps, done, files } = world;
      await steps.capture(devices[0], 0);
      await world.syncAll();
      for (const [turn, [who, name, number]] of story.entries()) {
        for (const device of devices) device.clock.now += MINUTE + turn;
        await steps[name](devices[who], number);
      }
      // Announcements alone must carry everything.
      for (let round = 0; round < 4; round++) for (const device of devices) await device.look();
      const [first, ...others] = await Promise.all(devices.map(({ core }) => everything(core)));
      expect(others).toEqual([first, first, first]);
      expectNothingLost(world, first);

      const [newPhone] = (await startHousehold(['new'], files)).devices;
      if (done.backups.length) await importBackup(newPhone.core, done.backups[0], 'replace');
      await newPhone.sync();
      await world.syncAll();
      expectNothingLost(world, await everything(devices[0].core));
      const records = [...files.keys()].map((name) => name.split('.', 2).join());
      expect([await devices[0].sync(), records.length]).toEqual([[], new Set(records).size]);
    }),
    {
      ...SEEDED,
      numRuns: Number(process.env.RUNS ?? 6),
      seed: Number(process.env.SEED ?? SEEDED.seed),
    },
  );
});
