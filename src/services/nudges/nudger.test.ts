import { findNudges } from '@/data/nudges/plan';
import { makeDue } from '@/domain/time/due';
import { at, moveTo } from '@/testing/clock';
import { meeting, shown, startNudgingDevice } from '@/testing/nudging';
import { writeUndoably } from '../core/undo';
import { cancelItems, deleteItems, finishItems, snoozeItems } from '../items/changes';
import { readItems } from '../items/reading';
import { editItem } from '../items/editing';
import { wantedLink } from '../links';
import { createNudger } from './nudger';
import { troubleWith } from './planStore';

const THURSDAY = '2027-01-07';

async function withItem(options = {}, dueAt = THURSDAY) {
  const phone = await startNudgingDevice(options);
  const id = await phone.after(phone.capture({ dueAt }));
  const press = (action, alert = phone.scheduler.history().at(-1)) => phone.nudger.respond({ ...alert, action });
  return Object.assign(phone, { id, press, item: async () => (await readItems(phone.core, [id]))[0] });
}

afterEach(() => moveTo('Asia/Riyadh'));

describe('closing and moving', () => {
  test.each([finishItems, cancelItems, deleteItems])('%p leaves no alert, pending or on show', async (close) => {
    const phone = await withItem();
    phone.clock.now = at('2027-01-07T08:30');
    expect(phone.scheduler.showing()).toHaveLength(2);
    await phone.after(phone.core.write('sync', (writer) => close(writer, [phone.id])));
    expect([phone.scheduler.pending(), phone.scheduler.showing()]).toEqual([[], []]);

    await phone.press('snooze', phone.scheduler.history()[0]);
    expect(phone.state().open).toEqual([]);
  });

  test('Done on an alert finishes the item at that moment', async () => {
    const phone = await withItem();
    phone.clock.now = at('2027-01-06T10:35');
    await phone.press('done');
    expect(await phone.item()).toMatchObject({ status: 'done', completedAt: at('2027-01-06T10:35') });
    expect([phone.scheduler.pending(), phone.scheduler.showing()]).toEqual([[], []]);
    expect(await phone.core.read(findNudges)).toMatchObject([{ state: 'acted' }]);
  });

  test('acceptance check 6: Snooze on an alert moves the date a day, once, and plans a new nudge', async () => {
    const phone = await withItem();
    phone.clock.now = at('2027-01-06T10:35');
    await Promise.all([phone.press('snooze'), phone.press('snooze')]);
    await phone.relaunch();
    await phone.press('snooze');
    expect(await phone.item()).toMatchObject({ dueAt: '2027-01-08', postponeCount: 1 });
    expect(shown(phone.singles()[0].fireAt)).toBe('01-07 09:00');
  });

  test('a Done that cannot be saved says so, in an alert that takes another try', async () => {
    const phone = await withItem();
    phone.clock.now = at('2027-01-06T10:35');
    jest.spyOn(phone.core, 'write').mockRejectedValueOnce(new Error('disk full'));
    await expect(phone.press('done')).rejects.toThrow('disk full');
    expect(phone.scheduler.showing()).toMatchObject([{ title: 'Done was not saved', category: 'promise' }]);
    await phone.press('done');
    expect([(await phone.item()).status, phone.scheduler.showing()]).toEqual(['done', []]);
  });

  test('after a Snooze with the app killed, its new alerts are armed before the old ones', async () => {
    const phone = await withItem();
    await phone.after(phone.capture({ dueAt: '2027-01-12' }));
    await phone.openAt('2027-01-06T10:35');
    await phone.restart();
    phone.nudger = createNudger(phone.core, phone, phone.plan);
    phone.scheduler.system.calls.length = 0;
    await phone.press('snooze');
    expect(phone.scheduler.system.calls.find((call) => call.startsWith('schedule ringing'))).toContain(phone.id);
  });

  test('after a snooze and an edit, only the new plan exists', async () => {
    const phone = await withItem({}, '2027-01-06');
    await phone.after(phone.core.write('app', (writer) => snoozeItems(writer, [phone.id])));
    await phone.after(editItem(phone.core, phone.id, { dueAt: '2027-01-14' }));
    const times = ['01-13 09:00', '01-17 09:00', '01-18 09:00', '01-19 09:00'];
    expect(phone.singles().map(({ fireAt }) => shown(fireAt))).toEqual(times);
    expect(await phone.core.read(findNudges)).toHaveLength(4);
  });

  test.each([finishItems, snoozeItems])('Undo of %p does not repeat a nudge that fired', async (change) => {
    const phone = await withItem();
    await phone.openAt('2027-01-06T11:00');
    const before = phone.scheduler.pending();
    const undo = await phone.after(writeUndoably(phone.core, (writer) => change(writer, [phone.id])));
    await phone.after(undo());
    expect(phone.scheduler.pending()).toEqual(before);
  });
});

describe('what the system holds', () => {
  test('acceptance check 7: only the device that rings has alerts', async () => {
    const [phone, tablet] = [await withItem(), await withItem({ name: 'tablet' })];
    await tablet.after(tablet.core.setDevice({ ringEnabled: false }));
    for (const device of [phone, tablet]) device.clock.now = at('2027-01-06T10:30');
    expect([phone.scheduler.history().length, tablet.scheduler.history().length]).toEqual([1, 0]);
    expect(tablet.scheduler.pending()).toEqual([]);
    expect(tablet.nudges()).toEqual(phone.nudges());
  });

  test('switching, relaunching and rebuilding twice at once leave one alert for each', async () => {
    const phone = await withItem();
    const before = phone.scheduler.pending();
    for (let round = 0; round < 10; round++) await phone.after(phone.core.setDevice({ ringEnabled: round % 2 === 1 }));
    await phone.relaunch();
    await Promise.all([phone.openAt('2027-01-06T10:05'), phone.openAt('2027-01-06T10:05')]);
    expect(phone.scheduler.pending()).toEqual(before);
  });

  test('a resume touches only what is missing, and a launch arms everything again', async () => {
    const phone = await withItem();
    const { calls } = phone.scheduler.system;
    const [lost, ...rest] = phone.scheduler.pending();
    await phone.scheduler.cancel(lost.id);
    calls.length = 0;
    await phone.openAt('2027-01-06T10:10');
    expect(calls.splice(0)).toEqual([`schedule ${lost.id}`]);
    await phone.after(phone.core.wake('launch'));
    expect(calls).toEqual([lost, ...rest].map(({ id }) => `schedule ${id}`));
  });

  test('an alert that Android is holding back is not cancelled', async () => {
    const phone = await withItem();
    const [delayed] = phone.scheduler.pending();
    const { listScheduled } = phone.scheduler;
    phone.scheduler.listScheduled = async () => [delayed, ...(await listScheduled())];
    await phone.openAt('2027-01-06T15:00');
    expect(phone.scheduler.system.calls).not.toContain(`cancel ${delayed.id}`);
    await phone.openAt('2027-01-06T23:00');
    expect(phone.scheduler.system.calls).toContain(`cancel ${delayed.id}`);
  });

  test('one refused alert is reported, spares the others and is tried again', async () => {
    const phone = await startNudgingDevice();
    jest.spyOn(phone.scheduler, 'schedule').mockRejectedValueOnce(new Error('refused'));
    await expect(phone.after(phone.capture({ dueAt: THURSDAY }))).rejects.toThrow('refused');
    expect([troubleWith(phone.plan.getState()), phone.singles().length]).toEqual(['failed', 3]);
    await phone.openAt('2027-01-06T10:01');
    expect([troubleWith(phone.plan.getState()), phone.singles().length]).toEqual([null, 4]);
  });

  test('a snooze into Cairo’s summer time keeps the chase at 09:00', async () => {
    moveTo('Africa/Cairo');
    const phone = await withItem({ time: '2027-04-29T10:00' }, '2027-04-29');
    await phone.after(phone.core.write('app', (writer) => snoozeItems(writer, [phone.id])));
    expect((await phone.item()).dueAt).toBe('2027-04-30');
    expect(phone.nudges()).toContain('late_chase 05-02 09:00');
  });

  test('after a flight to London, alerts move to its clock', async () => {
    const phone = await withItem({}, '2027-01-12');
    phone.clock.now = at('2027-01-09T12:00');
    moveTo('Europe/London');
    await phone.after(phone.core.wake());
    expect(phone.singles().map(({ fireAt }) => shown(fireAt).slice(6))).toEqual(Array(4).fill('09:00'));
  });
});

describe('permissions', () => {
  test('notifications are asked for after the first dated item, once', async () => {
    const phone = await startNudgingDevice();
    const { system } = phone.scheduler;
    Object.assign(system, { permission: 'unasked', answer: 'unasked' });
    await phone.after(phone.capture());
    expect(system.calls).toEqual([]);
    await phone.after(phone.capture({ dueAt: THURSDAY }));
    await phone.after(phone.capture({ dueAt: THURSDAY }));
    expect([system.calls, troubleWith(phone.plan.getState())]).toEqual([['ask'], 'off']);

    system.answer = 'granted';
    await phone.after(phone.nudger.allowNotifications());
    expect([phone.singles().length, troubleWith(phone.plan.getState())]).toEqual([8, null]);
  });

  test('a refusal leads to the system’s settings, and exact alarms arm everything again', async () => {
    const phone = await withItem();
    const { system } = phone.scheduler;
    Object.assign(system, { permission: 'refused', calls: [] });
    await phone.nudger.allowNotifications();
    expect([system.calls, await phone.nudger.sendTestAlert()]).toEqual([['open notifications'], false]);

    Object.assign(system, { permission: 'granted', exact: false });
    await phone.openAt('2027-01-06T10:01');
    expect(troubleWith(phone.plan.getState())).toBe('inexact');
    Object.assign(system, { exact: true, calls: [] });
    await phone.openAt('2027-01-06T10:02');
    expect(system.calls).toHaveLength(phone.scheduler.pending().length);
  });

  test.each([{ permission: 'refused' }, { muted: true }])(
    'with %j, a nudge that passed has not fired',
    async (refusal) => {
      const phone = await withItem();
      const { system } = phone.scheduler;
      Object.assign(system, refusal);
      await phone.openAt('2027-01-06T10:10');
      expect([troubleWith(phone.plan.getState()), await phone.nudger.sendTestAlert()]).toEqual([
        refusal.muted ? 'muted' : 'off',
        false,
      ]);
      phone.clock.now = at('2027-01-06T12:00');
      Object.assign(system, { permission: 'granted', muted: false });
      await phone.relaunch();
      expect([phone.nudges()[0], phone.plan.getState().fired]).toEqual(['pre_due 01-06 12:30', []]);
    },
  );

  test('a calendar that hangs holds up one plan for three seconds, and no other', async () => {
    const phone = await withItem({ events: [] });
    jest.useFakeTimers();
    const read = jest.spyOn(phone.calendar, 'read').mockReturnValue(new Promise(() => undefined));
    const opened = phone.openAt('2027-01-06T10:10');
    await jest.advanceTimersByTimeAsync(3000);
    await opened;
    jest.useRealTimers();
    expect(phone.plan.getState().access.calendar).toBe('failed');
    await phone.after(phone.core.setDevice({ ringEnabled: false }));
    expect(phone.scheduler.pending()).toEqual([]);

    read.mockRestore();
    await phone.after(phone.nudger.allowCalendar());
    expect(phone.plan.getState().access.calendar).toBe('granted');
  });

  test.each([
    ['a failed read', (calendar) => jest.spyOn(calendar, 'read').mockRejectedValue(new Error('locked'))],
    ['revoked access', (calendar) => (calendar.system.permission = 'refused')],
  ])('after %s the calendar is done without', async (_, spoil) => {
    const phone = await withItem({ events: [meeting('2027-01-06', '09:00', '12:00')] }, makeDue('2027-01-06', '17:00'));
    expect(phone.nudges()[0]).toBe('pre_due 01-06 12:00');
    spoil(phone.calendar);
    await phone.openAt('2027-01-06T10:10');
    expect(phone.nudges()[0]).toBe('pre_due 01-06 10:40');
  });
});

test.each([
  ['open', 'single', 'item/a%2Fb'],
  ['followUp', 'single', 'follow-up/a%2Fb'],
  ['open', 'group', 'nudged?ids=%5B%22a%2Fb%22%5D'],
  ['open', 'brief', 'today'],
])('%s on a %s alert leads to %s', async (action, kind, path) => {
  const { nudger } = await startNudgingDevice();
  await nudger.respond({ id: 'alert', action, data: { kind, itemIds: ['a/b'], fireAt: 0 } });
  expect(wantedLink.getState().path).toBe(path);
});
