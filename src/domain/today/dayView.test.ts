import { at } from '@/testing/clock';
import { anItem } from '@/testing/records';
import { briefFor } from './brief';
import { daysFrom } from '../time/days';
import { daysAhead, lateThatMatterMost, moodOf, partOfDay, pastWeekRings } from './dayView';
import { ringsFor } from './rings';
import { DEFAULT_SETTINGS } from '../records/settings';

const [WEDNESDAY, THURSDAY, FRIDAY, SATURDAY, SUNDAY, MONDAY] = daysFrom('2027-01-06', 6);
const dueOn = (dueAt, fields = {}) => anItem({ dueAt, ...fields });
const doneOn = (day) => dueOn(day, { status: 'done', completedAt: at(`${day}T09:00`) });

test.each([
  ['empty', WEDNESDAY, [dueOn(MONDAY)], []],
  ['busy', WEDNESDAY, [dueOn('2027-01-01')], [doneOn(WEDNESDAY)]],
  ['finished', WEDNESDAY, [dueOn(MONDAY)], [doneOn(WEDNESDAY)]],
  ['dayOff', FRIDAY, [dueOn(WEDNESDAY)], []],
  ['busy', FRIDAY, [dueOn(FRIDAY)], []],
])('the mood is %s on %s', (mood, day, open, done) => {
  expect(moodOf(briefFor(open, day), ringsFor(open, done, day), 0, day, DEFAULT_SETTINGS)).toBe(mood);
});

test('a day whose last items were moved away is not called finished', () => {
  const rings = ringsFor([], [doneOn(WEDNESDAY)], WEDNESDAY);
  expect(moodOf(briefFor([], WEDNESDAY), rings, 1, WEDNESDAY, DEFAULT_SETTINGS)).toBe('putOff');
});

test('the greeting follows the hour', () => {
  expect([1, 4, 11, 12, 16, 17].map(partOfDay)).toEqual([
    'evening',
    'morning',
    'morning',
    'afternoon',
    'afternoon',
    'evening',
  ]);
});

test('a long late list folds to the urgent and the most recent, in ledger order', () => {
  const late = daysFrom('2026-12-01', 9).map((day, index) => dueOn(day, { urgency: index === 1 ? 'high' : 'normal' }));
  expect(lateThatMatterMost(late)).toEqual([late[1], late[7], late[8]]);
  expect(lateThatMatterMost(late.slice(0, 4))).toHaveLength(4);
});

test('the strip holds seven days, ending with today', () => {
  const strip = pastWeekRings(
    [dueOn('2027-01-04')],
    [doneOn('2026-12-30'), doneOn('2026-12-31'), doneOn('2027-01-04')],
    WEDNESDAY,
  );
  expect(strip.map(({ done, total }) => `${done}/${total}`).join(' ')).toBe('1/1 0/0 0/0 0/0 1/2 0/0 0/0');
});

test('before days off, the brief looks across them to the next working day', () => {
  const open = [THURSDAY, FRIDAY, SATURDAY, SUNDAY, MONDAY, null].map((day) => dueOn(day));
  const aheadOf = (day) => daysAhead(open, briefFor(open, day), day, DEFAULT_SETTINGS);
  expect(aheadOf(THURSDAY)).toEqual({
    onDaysOff: [open[1], open[2]],
    workingDay: SUNDAY,
    onWorkingDay: [open[3]],
    next: { day: FRIDAY, count: 1 },
  });
  expect(aheadOf(WEDNESDAY)).toMatchObject({ onDaysOff: [], onWorkingDay: [open[0]] });
  expect(aheadOf(MONDAY).next).toBeNull();
});
