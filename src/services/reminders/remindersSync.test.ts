import fc from 'fast-check';
import { createMemoryReminders } from '@/platform/reminders/memory';
import { at, SEEDED } from '@/testing/clock';
import { startDevice } from '@/testing/device';
import { anItem } from '@/testing/records';
import { cancelItems, deleteItems, finishItems, reopenItems, snoozeItems } from '../items/changes';
import { changeSettings } from '../settings';
import { concernsReminders, createRemindersSync } from './remindersSync';

const ITEMS = [
  anItem({ id: 'a', title: 'Send the file', dueAt: '2027-01-07' }),
  anItem({ id: 'وعد/2 ?', title: 'العقد' }),
];

async function startIPhone({ name = 'phone', reminders = createMemoryReminders(name), items = ITEMS } = {}) {
  const device = await startDevice({ name });
  await device.core.setDevice({ proUnlocked: true });
  await device.core.write('sync', (writer) => writer.accept('item', items));
  const sync = createRemindersSync(device.core, reminders);
  device.core.follow(concernsReminders, sync.run);
  const entries = () => reminders.stored.flatMap((list) => list.entries);
  return {
    ...device,
    reminders,
    sync,
    entries,
    entry: (title = 'Send the file') => entries().find((entry) => entry.title === title),
    openIds: () => device.state().open.map(({ id }) => id),
    async change(step, id = 'a') {
      await device.core.write('app', (writer) => step(writer, [id]));
      await device.core.settled();
    },
  };
}

async function startSyncing(options = {}) {
  const phone = await startIPhone(options);
  await phone.sync.turn(true);
  return phone;
}

test('nothing reaches Reminders until it is turned on, with access and Pro', async () => {
  const phone = await startIPhone();
  await phone.openAt('2027-01-06T11:00');
  phone.reminders.granted = false;
  await phone.sync.turn(true);
  expect(phone.sync.status.getState()).toEqual({ on: false, trouble: 'noAccess' });

  phone.reminders.granted = true;
  await phone.core.setDevice({ proUnlocked: false });
  await phone.sync.turn(true);
  expect(phone.reminders.stored).toEqual([]);

  await phone.core.setDevice({ proUnlocked: true });
  await phone.core.settled();
  expect(phone.reminders.stored).toMatchObject([
    { title: 'Promises', entries: [{ dueAt: '2027-01-07' }, { dueAt: null }] },
  ]);
});

test('the list follows captures, moves, completion, reopening, cancelling and deleting', async () => {
  const phone = await startSyncing();
  await phone.capture({ title: 'Call back' });
  await phone.change(snoozeItems);
  expect(phone.entries()).toMatchObject([{ dueAt: '2027-01-08' }, { title: 'العقد' }, { title: 'Call back' }]);
  await phone.change(finishItems);
  expect(phone.entry().completedAt).toBe(phone.clock.now);
  await phone.change(reopenItems);
  expect(phone.entry().completedAt).toBeNull();
  await phone.change(cancelItems);
  await phone.change(deleteItems, 'وعد/2 ?');
  expect(phone.entries()).toMatchObject([{ title: 'Call back' }]);
});

test('a tick finishes the item at the time of the tick, even if it was edited since, and an untick reopens it', async () => {
  const phone = await startSyncing();
  const origins = [];
  phone.entry().completedAt = at('2027-01-06T10:30');
  phone.clock.now = at('2027-01-06T12:00');
  phone.core.listen((news) => news.type === 'records' && origins.push(news.origin));
  await phone.change(snoozeItems);
  expect(phone.state().done).toMatchObject([{ id: 'a', completedAt: at('2027-01-06T10:30') }]);
  expect(origins).toEqual(['app', 'reminders']);

  phone.entry().completedAt = null;
  await phone.openAt('2027-01-06T13:00');
  expect(phone.openIds()).toContain('a');
});

test("the user's own reminders, another device's, and a renamed list are left as they are", async () => {
  const phone = await startSyncing();
  const others = ['Milk', 'promises://item/unknown?copy=1', 'promises://item/%E0?copy=1'].map((notes) => ({
    title: 'Other',
    notes,
    dueAt: null,
    completedAt: null,
  }));
  phone.reminders.stored[0].entries.push(...others);
  phone.reminders.stored[0].title = 'Work';
  await phone.change(cancelItems);
  expect(phone.reminders.stored).toMatchObject([{ title: 'Work', entries: [{ title: 'العقد' }, ...others] }]);
});

test('deleting a reminder keeps its item, and it comes back when the item changes or the list is gone', async () => {
  const phone = await startSyncing();
  phone.reminders.stored[0].entries.shift();
  await phone.openAt('2027-01-06T11:00');
  expect([phone.entry(), phone.openIds()[0]]).toEqual([undefined, 'a']);
  await phone.change(snoozeItems);
  expect(phone.entry().dueAt).toBe('2027-01-08');

  phone.reminders.stored.pop();
  await phone.openAt('2027-01-06T12:00');
  expect(phone.entries()).toHaveLength(2);
});

test('a done promise leaves the list after 30 days, and a run with nothing new writes nothing', async () => {
  const phone = await startSyncing();
  await phone.change(finishItems);
  phone.reminders.writesBeforeFailure = 5;
  await phone.openAt('2027-02-04T10:00');
  expect(phone.reminders.writesBeforeFailure).toBe(5);
  await phone.openAt('2027-02-06T10:00');
  expect(phone.entries()).toMatchObject([{ title: 'العقد' }]);
});

test.each([0, 1, 2])('a run cut short at write %i says so, and the next one leaves no duplicate', async (writes) => {
  const phone = await startIPhone();
  phone.reminders.writesBeforeFailure = writes;
  await phone.sync.turn(true);
  expect(phone.sync.status.getState().trouble).toBe('failed');

  phone.reminders.writesBeforeFailure = Infinity;
  await createRemindersSync(phone.core, phone.reminders).run();
  expect(phone.reminders.stored).toMatchObject([{ entries: [{ title: 'Send the file' }, { title: 'العقد' }] }]);
});

test('two devices that each made a list before iCloud joined them drop the same copies, and keep a tick', async () => {
  const [phone, tablet] = [await startSyncing(), await startIPhone({ name: 'tablet' })];
  await changeSettings(tablet.core, { uiLanguage: 'ar' });
  await tablet.sync.turn(true);
  tablet.entry().completedAt = at('2027-01-06T10:00');
  const [ours, theirs] = [phone, tablet].map(({ reminders }) => JSON.stringify(reminders.stored));
  phone.reminders.stored.push(...JSON.parse(theirs));
  tablet.reminders.stored.push(...JSON.parse(ours));

  await Promise.all([phone.sync.run(), tablet.sync.run()]);
  const links = (device) => device.entries().map(({ notes }) => notes.split('\n')[1]);
  expect(links(phone)).toHaveLength(2);
  expect(links(phone).sort()).toEqual(links(tablet).sort());
  expect([phone.openIds(), tablet.openIds()]).toEqual([['وعد/2 ?'], ['وعد/2 ?']]);
  expect(phone.entry().completedAt).not.toBeNull();
});

test('with any ticks on two devices and in Reminders, and any run cut short, all end the same', async () => {
  const step = fc.record({
    where: fc.constantFrom(0, 1, 'reminders'),
    done: fc.boolean(),
    writes: fc.constantFrom(0, Infinity, Infinity),
  });
  const story = fc.asyncProperty(fc.array(step, { maxLength: 8 }), async (steps) => {
    const reminders = createMemoryReminders();
    const devices = [await startSyncing({ reminders }), await startSyncing({ name: 'tablet', reminders })];
    for (const { where, done, writes } of steps) {
      reminders.writesBeforeFailure = writes;
      if (where === 'reminders') devices[0].entry().completedAt = done ? devices[0].clock.now : null;
      else {
        await devices[where].core.write('app', (writer) => (done ? finishItems : reopenItems)(writer, ['a']));
        await devices[where].core.settled();
      }
    }
    reminders.writesBeforeFailure = Infinity;
    for (const device of [...devices, ...devices]) await device.sync.run();
    const open = devices[0].entry().completedAt === null;
    expect(devices.map((device) => device.openIds().includes('a'))).toEqual([open, open]);
    expect(devices[0].entries()).toHaveLength(2);
  });
  await fc.assert(story, { ...SEEDED, numRuns: 25 });
});
