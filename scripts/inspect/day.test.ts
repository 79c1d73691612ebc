import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inspectDay } from './day';

const folder = mkdtempSync(join(tmpdir(), 'inspect-'));
afterAll(() => rmSync(folder, { recursive: true }));

function file(name, content) {
  writeFileSync(join(folder, name), typeof content === 'string' ? content : JSON.stringify(content));
  return join(folder, name);
}

const createdAt = '2026-12-28T06:00:00Z';
const item = (id, fields) => ({ id, title: id, direction: 'owed_to_me', personId: 'p1', createdAt, ...fields });
const contents = {
  version: 1,
  exportedAt: '2027-01-06T06:30:00Z',
  people: [{ id: 'p1', name: 'Sam', createdAt }],
  items: [
    item('today', { dueAt: '2027-01-06T14:00:00Z', hasTime: true }),
    item('done', { direction: 'i_owe', dueAt: '2027-01-06', status: 'done', completedAt: '2027-01-06T06:00:00Z' }),
  ],
};
const backup = file('backup.json', contents);
const busy = file('busy.json', `\ufeff[{"start":"2027-01-06T09:00","end":"2027-01-06T12:00"}]`);
const NOW = ['--now', '2027-01-06T10:00'];

test('prints every part of the day', async () => {
  const day = await inspectDay([backup, ...NOW, '--busy', busy]);
  expect(day).toMatchObject({
    ledger: { owed_to_me: { late: [], today: ['today'], thisWeek: [], later: [], noDate: [] } },
    people: [{ id: 'p1', iOwe: 0, owedToMe: 1, closed: 1, onTimePercent: 100 }],
    rings: { dueToday: { done: 1, total: 2 }, iOwe: { done: 1, total: 1 }, owedToMe: { done: 0, total: 1 } },
    brief: { late: [], today: ['today'], longestWait: { personId: 'p1', days: 9 } },
    startWith: 'today',
  });
  expect(day.nudges[0]).toEqual({ itemId: 'today', kind: 'pre_due', fireAt: '2027-01-06T12:00', silent: false });
  expect(day.notifications[0]).toEqual({ fireAt: '2027-01-06T12:00', kind: 'single', itemIds: ['today'] });
  expect(day.widget[1]).toEqual({ date: '2027-01-07', todayCount: 0, lateCount: 1, next: ['today'] });
});

test('a nudge that fired between two openings, or before the backup, does not come again', async () => {
  const fired = { id: 'n', itemId: 'today', kind: 'pre_due', state: 'fired', fireAt: '2027-01-05T06:00:00Z' };
  const reopened = await inspectDay([backup, ...NOW, '--now', '2027-01-06T11:00']);
  const restored = await inspectDay([file('fired.json', { ...contents, nudges: [fired] }), ...NOW]);
  expect([reopened.nudges[0].kind, restored.nudges[0].kind]).toEqual(['last_call', 'last_call']);
});

test('with ringing off there are nudges but no notifications', async () => {
  const { nudges, notifications } = await inspectDay([backup, ...NOW, '--ring', 'off']);
  expect([nudges.length, notifications]).toEqual([5, []]);
});

test.each([
  [[...NOW], 'one backup file'],
  [[backup], 'needs --now'],
  [[backup, '--now', '2027-02-30T10:00'], '2027-02-30'],
  [[backup, ...NOW, '--ring', 'loud'], 'loud'],
  [[backup, ...NOW, '--soon'], '--soon'],
  [[join(folder, 'none.json'), ...NOW], 'no such file'],
  [[file('newer.json', { version: 3 }), ...NOW], 'newer'],
  [[backup, ...NOW, '--busy', file('object.json', {})], 'array'],
  [[backup, ...NOW, '--busy', file('endless.json', [{ start: NOW[1] }])], 'event 1: end'],
  [[backup, ...NOW, '--busy', file('backward.json', [{ start: NOW[1], end: '2027-01-05T10:00' }])], 'ends before'],
])('bad input %# is refused by its cause', (args, cause) => expect(inspectDay(args)).rejects.toThrow(cause));

test('times may be spelled as in a backup, and an all-day event may give dates alone', async () => {
  const events = [
    { start: '2027-01-06 09:00:00', end: '2027-01-06T09:00Z', free: null },
    { start: '2027-01-06', end: '2027-01-07', allDay: true },
  ];
  const day = (busyFile) => inspectDay([backup, ...NOW, '--busy', busyFile]);
  expect(await day(file('spelled.json', events))).toEqual(await day(busy));
});
