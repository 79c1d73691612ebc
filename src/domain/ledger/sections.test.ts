import fc from 'fast-check';
import { anyWorkingDays, dayNearAClockChange } from '@/testing/arbitraries';
import { at, moveTo, SEEDED, ZONES } from '@/testing/clock';
import { anItem } from '@/testing/records';
import { idsOf } from '../common/collections';
import { addDays, daysFrom, weekdayOf } from '../time/days';
import { makeDue } from '../time/due';
import { groupLedgers, inLedgerOrder, isLate, isPastItsTime, SECTIONS } from './sections';
import { DEFAULT_SETTINGS } from '../records/settings';
import { firstWeekday } from '../time/workingTime';

function sectionOf(dueAt, today, week = {}) {
  const ledger = groupLedgers([anItem({ dueAt })], today, { ...DEFAULT_SETTINGS, ...week }).i_owe;
  return SECTIONS.filter((section) => ledger[section].length).join();
}

describe.each(ZONES)('in %s', (zone) => {
  beforeEach(() => moveTo(zone));

  test('the order is due day, timed first, time, urgency, age and id, whatever the order given', () => {
    const ordered = [
      { dueAt: '2027-01-05', urgency: 'low' },
      { dueAt: makeDue('2027-01-06', '00:00'), urgency: 'low' },
      { dueAt: makeDue('2027-01-06', '23:59'), urgency: 'high' },
      { dueAt: makeDue('2027-01-06', '23:59') },
      { dueAt: '2027-01-06', urgency: 'high', createdAt: 3 },
      { dueAt: '2027-01-06', createdAt: 1 },
      { dueAt: '2027-01-06', createdAt: 2, id: 'a' },
      { dueAt: '2027-01-06', createdAt: 2, id: 'b' },
      { dueAt: '2027-01-06', urgency: 'low', createdAt: 0 },
      { dueAt: makeDue('2027-01-07', '00:00') },
      { dueAt: null, urgency: 'high' },
      { dueAt: null },
    ].map(anItem);
    fc.assert(
      fc.property(fc.shuffledSubarray(ordered, { minLength: ordered.length }), (shuffled) => {
        expect(idsOf(inLedgerOrder(shuffled))).toEqual(idsOf(ordered));
      }),
      SEEDED,
    );
  });

  test('this week runs from tomorrow up to the first working day of the next, at any time of day', () => {
    const times = fc.constantFrom(null, '00:00', '23:59');
    fc.assert(
      fc.property(dayNearAClockChange, anyWorkingDays, times, (today, week, time) => {
        const nextWeek = daysFrom(addDays(today, 1), 7).find((day) => weekdayOf(day) === firstWeekday(week));
        const ahead = daysFrom(addDays(today, 2), 8);
        const sections = [...daysFrom(addDays(today, -1), 3), ...ahead].map((day) =>
          sectionOf(makeDue(day, time), today, week),
        );
        expect(sections).toEqual([
          'late',
          'today',
          'thisWeek',
          ...ahead.map((day) => (day < nextWeek ? 'thisWeek' : 'later')),
        ]);
      }),
      SEEDED,
    );
  });

  test('an item whose hour has passed is marked, and turns late only at midnight', () => {
    const item = anItem({ dueAt: makeDue('2027-01-06', '09:00') });
    expect(['08:59', '09:01'].map((time) => isPastItsTime(item, at(`2027-01-06T${time}`)))).toEqual([false, true]);
    expect(['2027-01-06', '2027-01-07'].map((today) => isLate(item, today))).toEqual([false, true]);
    expect(isPastItsTime({ dueAt: '2027-01-06' }, at('2027-01-06T23:59'))).toBe(false);
  });
});

test('on the last day of the week, tomorrow is still this week', () => {
  expect(['2027-01-10', '2027-01-11'].map((day) => sectionOf(day, '2027-01-09'))).toEqual(['thisWeek', 'later']);
});

test('each ledger holds only its own items, and undated ones have a section of their own', () => {
  const [mine, theirs] = [anItem(), anItem({ direction: 'owed_to_me' })];
  const { i_owe, owed_to_me } = groupLedgers([mine, theirs], '2027-01-06', DEFAULT_SETTINGS);
  expect([i_owe.noDate, owed_to_me.noDate]).toEqual([[mine], [theirs]]);
});

test('a due time follows the traveller to another day, and a due date does not', () => {
  const dues = [makeDue('2027-01-07', '01:00'), '2027-01-07'];
  moveTo('Europe/London');
  expect(dues.map((due) => sectionOf(due, '2027-01-07'))).toEqual(['late', 'today']);
});
