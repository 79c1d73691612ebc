import { makeDue } from '@/domain/time/due';
import { meeting, shown, startNudgingDevice } from '@/testing/nudging';
import { writeUndoably } from '../core/undo';
import { recordFollowUp } from '../followUp/recording';
import { moveItems, snoozeItems } from '../items/changes';
import { changeSettings } from '../settings';

const [WED, THU, FRI] = ['2027-01-06', '2027-01-07', '2027-01-08'];

async function moved(from, to, options = {}) {
  const phone = await startNudgingDevice(options);
  const id = await phone.after(phone.capture({ dueAt: from }));
  const undo = await phone.after(writeUndoably(phone.core, (writer) => moveItems(writer, [id], { to: () => to })));
  return Object.assign(phone, { undo, first: () => phone.nudges()[0] });
}

describe('put off today', () => {
  test.each([
    ['to tomorrow', WED, THU, {}, 'pre_due 01-07 09:00'],
    ['to tomorrow’s first gap', WED, THU, { events: [meeting(THU, '09:00', '11:00')] }, 'pre_due 01-07 11:00'],
    ['to a day off', THU, FRI, { time: `${THU}T09:01` }, 'pre_due 01-08 09:00'],
    ['to an hour with no room before its last call', WED, makeDue(THU, '09:10'), {}, 'last_call 01-07 08:55'],
    ['to just after midnight', WED, makeDue(THU, '00:05'), {}, 'last_call 01-07 00:00'],
    ['to next week', WED, '2027-01-12', {}, 'pre_due 01-11 09:00'],
    ['to next week, with an early nudge', WED, '2027-01-12', { events: [] }, 'pre_due 01-07 09:00'],
    ['to later today', makeDue(WED, '11:00'), makeDue(WED, '16:00'), {}, 'pre_due 01-06 10:30'],
    ['to a day that is still past', '2027-01-03', '2027-01-05', { time: `${WED}T08:00` }, 'late_chase 01-07 09:00'],
  ])('%s', async (_, from, to, options, first) => {
    const phone = await moved(from, to, options);
    expect(phone.first()).toBe(first);
    await phone.relaunch();
    expect(phone.first()).toBe(first);
  });

  test('the nudge keeps its time on the due day itself', async () => {
    const phone = await moved(THU, FRI, { time: `${THU}T09:01` });
    await phone.openAt(`${FRI}T08:45`);
    expect(phone.first()).toBe('pre_due 01-08 09:00');
  });

  test('neither an earlier date nor a move that was undone puts anything off', async () => {
    expect((await moved(FRI, THU)).first()).toBe('pre_due 01-06 10:30');
    const phone = await moved(THU, FRI);
    await phone.after(phone.undo());
    expect(phone.first()).toBe('pre_due 01-06 10:30');
  });

  test('22 promises snoozed at once leave the day in peace', async () => {
    const phone = await startNudgingDevice();
    const ids = [];
    for (let count = 0; count < 22; count++) ids.push(await phone.capture({ dueAt: '2027-01-04' }));
    await phone.after(phone.core.write('app', (writer) => snoozeItems(writer, ids)));
    expect(shown(phone.scheduler.pending()[0].fireAt)).toBe('01-07 08:00');
  });
});

test('no chase rings on the day of a follow-up, and it is not made up', async () => {
  const phone = await startNudgingDevice({ time: `${WED}T08:00` });
  const id = await phone.after(phone.capture({ dueAt: '2027-01-05' }));
  await phone.after(recordFollowUp(phone.core, [id], { tone: 'firm', language: 'en', channel: 'copy' }));
  expect(phone.nudges()).toEqual(['late_chase 01-07 09:00', 'late_chase 01-10 09:00']);
});

test('a day has one brief, wherever its time is moved after it came', async () => {
  const phone = await startNudgingDevice({ time: `${WED}T07:00` });
  await phone.after(phone.capture({ dueAt: WED }));
  const nextBrief = () => shown(phone.scheduler.pending().find(({ data }) => data.kind === 'brief').fireAt);
  await phone.after(changeSettings(phone.core, { morningBriefAt: '07:45' }));
  expect(nextBrief()).toBe('01-06 07:45');
  await phone.openAt(`${WED}T08:10`);
  await phone.after(changeSettings(phone.core, { morningBriefAt: '08:30' }));
  await phone.relaunch();
  expect(nextBrief()).toBe('01-07 08:30');
});
