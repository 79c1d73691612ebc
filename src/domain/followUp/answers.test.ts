import { anItem } from '@/testing/records';
import { DEFAULT_SETTINGS } from '../records/settings';
import { makeDue } from '../time/due';
import { awaitsAnswer, dueAnswered, likelyDues } from './answers';
import { timelineOf } from './timeline';

const WEDNESDAY = '2027-01-06';

test('a chase awaits its answer until the date changes or the promise closes', () => {
  const chased = anItem({ direction: 'owed_to_me', dueAt: '2027-01-04' });
  const awaits = (fields, chase = { dueAt: '2027-01-04' }) => awaitsAnswer({ ...chased, ...fields }, chase);
  expect([awaits({}), awaits({ dueAt: null }, { dueAt: null })]).toEqual([true, true]);
  expect([awaits({ dueAt: WEDNESDAY }), awaits({ status: 'done' }), awaits({ direction: 'i_owe' })]).toEqual([
    false,
    false,
    false,
  ]);
  expect(awaitsAnswer({ ...chased, dueAt: null }, undefined)).toBe(false);
});

test('the quick days pass over days off and the present date', () => {
  expect(likelyDues('2027-01-10', WEDNESDAY, DEFAULT_SETTINGS)).toEqual([
    WEDNESDAY,
    '2027-01-07',
    '2027-01-11',
    '2027-01-12',
  ]);
});

test('a typed day keeps the clock time, and a typed time alone is today’s', () => {
  const due = makeDue('2027-01-04', '15:00');
  expect(dueAnswered(due, { day: '2027-01-07', time: null }, WEDNESDAY)).toBe(makeDue('2027-01-07', '15:00'));
  expect(dueAnswered(due, { day: null, time: '17:00' }, WEDNESDAY)).toBe(makeDue(WEDNESDAY, '17:00'));
});

test('a timeline puts chases, moves and the closing in order', () => {
  const timeline = timelineOf({
    item: anItem({ createdAt: 1, status: 'done', completedAt: 5 }),
    moves: [{ at: 4 }],
    followUps: [
      { at: 2, noAnswerAt: 3 },
      { at: 6, noAnswerAt: null },
    ],
  });
  expect(timeline.map(({ kind }) => kind)).toEqual([
    'captured',
    'followedUp',
    'noAnswer',
    'moved',
    'done',
    'wroteAfter',
  ]);
});
