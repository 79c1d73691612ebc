import { startDevice } from '@/testing/device';
import { toggleWorkingDay } from './settings';
import { changeTimeOff, moveOutOfTimeOff } from './timeOff';

const AWAY = { from: '2027-01-10', to: '2027-01-14' };

test('quick taps on working days all count, and the last day stays', async () => {
  const { core, state } = await startDevice();
  const saved = await Promise.all([0, 1, 2, 3, 4].map((day) => toggleWorkingDay(core, day)));
  expect([saved, state().settings.workingDays]).toEqual([[true, true, true, true, false], [4]]);
});

test('time off, and moving what falls inside it, can each be undone', async () => {
  const { core, state, capture } = await startDevice();
  const dues = () =>
    state()
      .open.map(({ dueAt, postponeCount }) => `${dueAt} ${postponeCount}`)
      .sort();
  await capture({ dueAt: '2027-01-12' });
  await capture({ dueAt: '2027-01-10', repeat: { pattern: { unit: 'workingDay' }, until: null, count: null } });
  const undoTimeOff = await changeTimeOff(core, { added: AWAY });
  const undoMove = await moveOutOfTimeOff(core, state().open, '2027-01-17');
  expect([state().settings.timeOff, dues()]).toEqual([[AWAY], ['2027-01-17 0', '2027-01-17 1']]);
  await undoMove();
  await undoTimeOff();
  expect([state().settings.timeOff, dues()]).toEqual([[], ['2027-01-10 0', '2027-01-12 0']]);
});
