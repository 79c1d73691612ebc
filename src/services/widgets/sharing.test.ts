import { findPostponements } from '@/data/ledger/items';
import { makeDue } from '@/domain/time/due';
import { wasOnTime } from '@/domain/people/personRecord';
import { alertsAfter } from '@/domain/widgets/alerts';
import { viewOf } from '@/domain/widgets/view';
import { createMemorySharedFolder } from '@/platform/sharedFolder/memory';
import { at } from '@/testing/clock';
import { shown, startNudgingDevice } from '@/testing/nudging';
import { anItem } from '@/testing/records';
import { anAction } from '@/testing/widgets';
import { reopenItems } from '../items/changes';
import { createNudger } from '../nudges/nudger';
import { listPendingCaptures } from '../capture/pendingCaptures';
import { changeSettings } from '../settings';
import { shareWithNativeCode } from './sharing';

const NOW = at('2027-01-06T10:00');

async function iPhoneWith(...items) {
  const phone = await startNudgingDevice();
  const folder = createMemorySharedFolder();
  shareWithNativeCode(phone.core, phone.plan, folder);
  const sync = (...records) => phone.after(phone.core.write('sync', (writer) => writer.accept('item', records)));
  await sync(...items);
  return Object.assign(phone, {
    folder,
    sync,
    snapshot: () => JSON.parse(folder.snapshotJson),
    leave: (...actions) => actions.forEach((action) => folder.inbox.set(`${action.id}.json`, JSON.stringify(action))),
    /** The app is killed, and launched again. */
    async launchAt(wallTime) {
      phone.clock.now = at(wallTime);
      await phone.restart();
      createNudger(phone.core, phone, phone.plan);
      shareWithNativeCode(phone.core, phone.plan, folder);
      await phone.after(phone.core.wake('launch'));
    },
  });
}

const thursday = (id, fields = {}) => anItem({ id, dueAt: '2027-01-07', ...fields });
const alertsOn = (alerts, id) => alerts.filter(({ itemIds }) => itemIds.includes(id));

describe('with the app closed', () => {
  test('Done stops the alerts of that item alone, and Undo brings them back', async () => {
    const phone = await iPhoneWith(thursday('A'), thursday('B'));
    const snapshot = phone.snapshot();
    expect(snapshot.alerts.map(({ content }) => content.id).sort()).toEqual(
      phone.scheduler
        .pending()
        .map(({ id }) => id)
        .sort(),
    );

    const done = anAction('done', 'A', NOW);
    const left = alertsAfter(snapshot, NOW, [done]);
    expect(alertsOn(left, 'A').every(({ itemIds }) => itemIds.includes('B'))).toBe(true);
    expect(alertsOn(left, 'B')).toEqual(alertsOn(snapshot.alerts, 'B'));
    expect(alertsOn(alertsAfter(snapshot, NOW, [done, anAction('done', 'B', NOW)]), 'A')).toEqual([]);
    expect(alertsAfter(snapshot, NOW, [done, anAction('undo', 'A', NOW + 1)])).toEqual(snapshot.alerts);
  });

  test('Snooze leaves one alert on the new due day, which can be snoozed in turn', async () => {
    const snapshot = (
      await iPhoneWith(thursday('A'), thursday('B', { dueAt: makeDue('2027-01-07', '15:00') }))
    ).snapshot();
    const singlesAfter = (id, ...times) =>
      alertsAfter(
        snapshot,
        NOW,
        times.map((time) => anAction('snooze', id, at(time))),
      ).filter(({ itemIds }) => `${itemIds}` === id);
    const [first] = singlesAfter('A', '2027-01-06T10:30');
    const second = singlesAfter('A', '2027-01-06T10:30', '2027-01-08T09:05');
    expect([first, ...second].map(({ fireAt }) => shown(fireAt))).toEqual(['01-08 09:00', '01-09 09:00']);
    expect(second[0].content.id).not.toBe(first.content.id);
    expect(singlesAfter('B', '2027-01-11T09:00')).toMatchObject([
      { fireAt: at('2027-01-12T14:45'), content: { body: 'I owe · Due today at 15:00', categoryId: 'promise' } },
    ]);
  });
});

describe('the inbox', () => {
  test('Done is dated at the tap, and the launch never re-arms its alerts', async () => {
    const phone = await iPhoneWith(thursday('A'));
    phone.leave(anAction('done', 'A', at('2027-01-07T16:00')));
    phone.scheduler.system.calls.length = 0;
    await phone.launchAt('2027-01-10T08:30');
    expect(phone.state().done).toMatchObject([{ id: 'A', completedAt: at('2027-01-07T16:00') }]);
    expect(phone.state().done.map(wasOnTime)).toEqual([true]);
    expect(phone.scheduler.system.calls.filter((call) => call.startsWith('schedule'))).toEqual([]);
    expect([phone.scheduler.pending(), phone.folder.inbox.size, phone.snapshot().items]).toEqual([[], 0, {}]);
  });

  test('actions are applied in the order they happened, whatever the order of their files', async () => {
    const phone = await iPhoneWith(thursday('A'));
    phone.leave(anAction('undo', 'A', NOW + 2), anAction('done', 'A', NOW + 1));
    await phone.openAt('2027-01-06T11:00');
    expect(phone.state().open).toMatchObject([{ id: 'A' }]);
  });

  test.each([
    ['the database is written', ({ core }) => jest.spyOn(core, 'write')],
    ['the snapshot is written', ({ folder }) => jest.spyOn(folder, 'writeSnapshot')],
    ['the files are removed', ({ folder }) => jest.spyOn(folder, 'removeFromInbox')],
  ])('being killed before %s loses nothing and repeats nothing', async (_, step) => {
    const phone = await iPhoneWith(thursday('A'), thursday('B'), thursday('C'));
    const actions = [anAction('done', 'A', NOW), anAction('snooze', 'B', NOW)];
    phone.leave(...actions, { version: 1, id: 'said', at: NOW, kind: 'capture', text: 'Call Sam' });
    const widget = () => viewOf(phone.snapshot(), at('2027-01-07T12:00'), phone.folder.inbox.size ? actions : []);
    const figures = { openCount: 2, todayCount: 1, lateCount: 0 };

    const killed = step(phone).mockImplementation(() => {
      throw new Error('killed');
    });
    await expect(phone.openAt('2027-01-06T11:00')).rejects.toThrow('killed');
    await phone.core.settled().catch(() => undefined);
    killed.mockRestore();
    expect(widget()).toMatchObject(figures);

    await phone.launchAt('2027-01-06T11:05');
    expect(widget()).toMatchObject(figures);
    expect(phone.state().open).toMatchObject([{ id: 'C' }, { id: 'B', dueAt: '2027-01-08', postponeCount: 1 }]);
    expect(await phone.core.read((db) => findPostponements(db, ['B']))).toHaveLength(1);
    expect(await phone.core.read(listPendingCaptures)).toMatchObject([{ text: 'Call Sam', source: 'assistant' }]);
    expect(phone.folder.inbox.size).toBe(0);
  });

  test('a file that stayed behind does not finish an item that was since reopened', async () => {
    const phone = await iPhoneWith(thursday('A'));
    const done = anAction('done', 'A', NOW);
    phone.leave(done);
    await phone.openAt('2027-01-06T11:00');
    phone.leave(done);
    await phone.after(phone.core.write('app', (writer) => reopenItems(writer, ['A'])));
    expect(viewOf(phone.snapshot(), phone.clock.now, [done]).openCount).toBe(1);
  });

  test('a file that the first release wrote is applied', async () => {
    const phone = await iPhoneWith(thursday('A'));
    const text = `{"origin":"widget","kind":"done","version":1,"itemId":"A","id":"6F1C","at":${NOW}}`;
    phone.folder.inbox.set('6F1C.json', text);
    await phone.launchAt('2027-01-06T11:00');
    expect(phone.state().done).toMatchObject([{ id: 'A', completedAt: NOW }]);
  });

  test('a damaged file blocks no other', async () => {
    const phone = await iPhoneWith(thursday('A'), thursday('B'));
    ['', '{"version":1,', 'null', '[]', '{"version":1,"id":"x","at":"noon"}'].forEach((text, index) =>
      phone.folder.inbox.set(`${index}.json`, text),
    );
    phone.leave(
      anAction('done', 'deleted', NOW),
      { ...anAction('done', 'B', NOW), version: 2 },
      anAction('done', 'A', NOW),
    );
    await phone.openAt('2027-01-06T11:00');
    expect([phone.state().open.map(({ id }) => id), phone.folder.inbox.size]).toEqual([['B'], 0]);
  });
});

test('the snapshot follows the language, sync and the privacy setting', async () => {
  const phone = await iPhoneWith(anItem({ id: 'A', dueAt: '2027-01-06' }));
  await changeSettings(phone.core, { uiLanguage: 'ar' });
  await phone.sync(anItem({ dueAt: '2027-01-06' }));
  expect(phone.snapshot()).toMatchObject({ language: 'ar', rightToLeft: true });
  expect(viewOf(phone.snapshot(), NOW).todayCount).toBe(2);
  await phone.after(phone.core.setDevice({ hideInWidgets: true }));
  expect(phone.snapshot().items.A.title).toBe('وعد');
});
