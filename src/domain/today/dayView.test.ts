import { at } from '@/testing/clock';
import { anItem } from '@/testing/records';
import { idsOf } from '../common/collections';
import { movedOff } from '../history/dayRecord';
import { DEFAULT_SETTINGS } from '../records/settings';
import { daysFrom } from '../time/days';
import { makeDue } from '../time/due';
import { daysAhead, endingOf, folded, forgotten, isClosingTime, leftToSettle, partOfDay } from './dayView';
import { ringsFor } from './rings';
import { visitOn } from './visits';

const [WEDNESDAY, THURSDAY, FRIDAY, SATURDAY, SUNDAY, MONDAY] = daysFrom('2027-01-06', 6);
const dueOn = (dueAt, fields = {}) => anItem({ dueAt, ...fields });

test('a day is finished only when nothing is left and nothing was moved away', () => {
  const rings = ringsFor([], [dueOn(WEDNESDAY, { status: 'done', completedAt: at(`${WEDNESDAY}T09:00`) })], WEDNESDAY);
  expect([endingOf(0, 0, rings), endingOf(0, 1, rings), endingOf(1, 0, rings)]).toEqual(['finished', 'putOff', null]);
  expect(endingOf(0, 0, ringsFor([], [], WEDNESDAY))).toBeNull();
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

test('a long list folds to the urgent ones and those at one end, in ledger order', () => {
  const items = daysFrom('2026-12-01', 9).map((day, index) => dueOn(day, { urgency: index === 4 ? 'high' : 'normal' }));
  expect(folded(items, 3, 'last')).toEqual([items[4], items[7], items[8]]);
  expect(folded(items, 3, 'first')).toEqual([items[0], items[1], items[4]]);
  expect(folded(items.slice(0, 4), 3, 'last')).toHaveLength(4);
});

test('before days off, Today looks across them to the next working day', () => {
  const open = [THURSDAY, FRIDAY, SATURDAY, SUNDAY, MONDAY, null].map((day) => dueOn(day));
  expect(daysAhead(open, THURSDAY, DEFAULT_SETTINGS)).toEqual({
    onDaysOff: [open[1], open[2]],
    workingDay: SUNDAY,
    onWorkingDay: [open[3]],
  });
  expect(daysAhead(open, WEDNESDAY, DEFAULT_SETTINGS)).toMatchObject({ onDaysOff: [], onWorkingDay: [open[0]] });
});

test('an item counts as moved once, and only while it stays off today', () => {
  const open = [dueOn(WEDNESDAY, { id: 'back' }), dueOn(FRIDAY, { id: 'twice' }), dueOn(MONDAY, { id: 'future' })];
  const moves = [
    ['back', WEDNESDAY],
    ['twice', WEDNESDAY],
    ['twice', THURSDAY],
    ['future', SUNDAY],
    ['closed', WEDNESDAY],
  ];
  expect(
    idsOf(
      movedOff(
        open,
        moves.map(([itemId, dueAt]) => ({ itemId, dueAt })),
        WEDNESDAY,
      ),
    ),
  ).toEqual(['twice']);
});

test('the day closes when work ends, and leaves alone what is still to come', () => {
  const week = { ...DEFAULT_SETTINGS, workEnd: '15:00' };
  const times = [
    `${WEDNESDAY}T07:00`,
    `${WEDNESDAY}T14:59`,
    `${WEDNESDAY}T15:00`,
    `${FRIDAY}T16:00`,
    `${FRIDAY}T17:00`,
  ];
  expect(times.map((time) => isClosingTime(at(time), week))).toEqual([false, false, true, false, true]);
  const due = [dueOn(makeDue(WEDNESDAY, '11:00')), dueOn(makeDue(WEDNESDAY, '20:00')), dueOn(WEDNESDAY)];
  expect(leftToSettle(due, at(`${WEDNESDAY}T18:00`))).toEqual([due[0], due[2]]);
});

test('an undated promise comes back after 14 days in which nothing touched it', () => {
  const [then, since] = [at('2026-12-23T23:59'), at('2026-12-24T00:00')];
  const old = (id, fields = {}) => anItem({ id, createdAt: then, updatedAt: then, ...fields });
  const touched = [
    old('edited', { updatedAt: since }),
    old('kept', { revisitedAt: since }),
    old('chased'),
    old('dated', { dueAt: MONDAY }),
  ];
  const shown = (open) => idsOf(forgotten(open, new Map([['chased', { at: since }]]), WEDNESDAY));
  expect(shown([...touched, old('quiet')])).toEqual(['quiet']);
  const many = [1, 2, 3].map((createdAt) => old(`${createdAt}`, { createdAt }));
  expect(shown([...many.reverse(), old('urgent', { urgency: 'high' })])).toEqual(['urgent', '1', '2']);
});

test('a return is greeted all that day, and a weekend is no absence', () => {
  const back = visitOn(MONDAY, { day: WEDNESDAY, awaySince: null });
  expect([back.awaySince, visitOn(MONDAY, back).awaySince]).toEqual([THURSDAY, THURSDAY]);
  expect(
    [visitOn('2027-01-12', back), visitOn(SUNDAY, { day: THURSDAY }), visitOn(SUNDAY, null)].map(
      ({ awaySince }) => awaySince,
    ),
  ).toEqual([null, null, null]);
});
