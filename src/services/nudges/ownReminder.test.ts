import { usualReminders } from '@/domain/nudges/reminderTimes';
import { DEFAULT_SETTINGS } from '@/domain/records/settings';
import { addDays, clockTime, dayOf } from '@/domain/time/days';
import { makeDue } from '@/domain/time/due';
import { at } from '@/testing/clock';
import { shown, startNudgingDevice } from '@/testing/nudging';
import { setReminder } from './ownReminder';

const FRIDAY_NIGHT = '2027-01-08T23:10';

test('it rings once, at its own time, for an undated promise too', async () => {
  const phone = await startNudgingDevice();
  const id = await phone.capture({ title: 'Call mum' });
  await phone.after(setReminder(phone.core, id, at(FRIDAY_NIGHT)));
  expect(phone.scheduler.pending()).toMatchObject([
    {
      fireAt: at(FRIDAY_NIGHT),
      title: 'Call mum',
      body: 'Your reminder. You promised this.',
      category: 'promise',
      timeSensitive: true,
    },
  ]);
  await phone.openAt('2027-01-09T08:00');
  expect([phone.nudges(), phone.scheduler.showing().length, phone.state().open[0].postponeCount]).toEqual([[], 1, 0]);
});

test('it outlasts a Snooze, and goes with Undo', async () => {
  const phone = await startNudgingDevice();
  const id = await phone.capture({ dueAt: '2027-01-06' });
  const undo = await phone.after(setReminder(phone.core, id, at('2027-01-06T20:00')));
  await phone.nudger.respond({ ...phone.singles()[0], action: 'snooze' });
  expect(phone.singles()[0]).toMatchObject({
    fireAt: at('2027-01-06T20:00'),
    body: expect.stringContaining('Due tomorrow'),
  });
  await phone.after(undo());
  expect(phone.nudges()[0]).toBe('pre_due 01-07 09:00');
});

test('one beyond the plan brings the notice to reopen the app', async () => {
  const phone = await startNudgingDevice();
  await phone.after(phone.capture({ remindAt: at('2027-03-01T09:00') }));
  expect(phone.scheduler.pending().map(({ id }) => id)).toEqual(['reopen']);
});

test('it stays single in a crowded minute, and on a day that the budget merges', async () => {
  const phone = await startNudgingDevice();
  for (let index = 0; index < 65; index++) {
    await phone.capture({
      dueAt: makeDue(addDays('2027-01-07', index % 13), clockTime(11 + Math.floor(index / 13), 0)),
    });
  }
  for (const time of ['2027-01-07T09:00', '2027-01-19T09:00']) await phone.after(phone.capture({ remindAt: at(time) }));
  const on = (day) =>
    phone.scheduler
      .pending()
      .filter(({ fireAt }) => dayOf(fireAt) === day)
      .map(({ fireAt, data }) => `${shown(fireAt).slice(6)} ${data.kind}`);
  expect(on('2027-01-07').slice(0, 3)).toEqual(['08:00 brief', '09:00 single', '09:00 group']);
  expect(on('2027-01-19')).toEqual(['08:00 brief', '09:00 single']);
});

test.each([
  ['10:00:40', ['01-06 11:00', '01-06 18:00', '01-07 09:00']],
  ['17:30', ['01-06 18:30', '01-06 20:00', '01-07 09:00']],
  ['23:30', ['01-07 00:30', '01-07 09:00']],
])('at %s the usual times are %j', (time, times) => {
  expect(usualReminders(at(`2027-01-06T${time}`), DEFAULT_SETTINGS).map((usual) => shown(usual.at))).toEqual(times);
});
