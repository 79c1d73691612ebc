import { anItem } from '@/testing/records';
import { DEFAULT_SETTINGS } from '../records/settings';
import { addDays, daysFrom } from './days';
import { feastToOffer, keepsFeasts } from './feastOffer';
import { daysAround, dueWhileAway, faultInChange, periodKey, withPeriod } from './timeOff';

const TODAY = '2027-01-06';
const WEEK = { from: '2027-01-10', to: '2027-01-14' };

test('a period is added once, replaced or removed, and those long over are let go', () => {
  const [old, longer] = [
    { from: '2026-08-01', to: '2026-08-09' },
    { ...WEEK, to: '2027-01-18' },
  ];
  expect(withPeriod([old, WEEK], { added: WEEK }, TODAY)).toEqual([WEEK]);
  expect(withPeriod([WEEK], { replacing: periodKey(WEEK), added: longer }, TODAY)).toEqual([longer]);
  expect(withPeriod([WEEK, longer], { replacing: periodKey(WEEK) }, TODAY)).toEqual([longer]);
});

test('a period that is over, or one too many, is refused', () => {
  const full = daysFrom(TODAY, 100).map((day) => ({ from: day, to: day }));
  expect(faultInChange([], { added: { from: '2027-01-01', to: '2027-01-05' } }, TODAY)).toBe('ended');
  expect(faultInChange(full, { added: WEEK }, TODAY)).toBe('tooMany');
  expect(faultInChange(full, { added: WEEK, replacing: periodKey(full[0]) }, TODAY)).toBe(null);
});

test('what is due while away can move to either side, unless the day before has passed', () => {
  const open = daysFrom('2027-01-09', 7).map((dueAt) => anItem({ dueAt }));
  const week = { ...DEFAULT_SETTINGS, timeOff: [WEEK] };
  expect([TODAY, '2027-01-13'].map((today) => dueWhileAway(open, WEEK, today).length)).toEqual([5, 2]);
  expect(dueWhileAway(open, { ...WEEK, hours: DEFAULT_SETTINGS }, TODAY)).toEqual([]);
  expect(daysAround(WEEK, TODAY, week)).toEqual({ before: '2027-01-07', back: '2027-01-17' });
  expect(daysAround(WEEK, '2027-01-08', week).before).toBe(null);
});

test('each feast is offered in the week before it, until it is answered or provided for', () => {
  const offered = new Map();
  for (const day of daysFrom('2027-01-25', 120)) {
    const offer = feastToOffer(day, [], null);
    if (offer) offered.set(offer.name, offer.period);
  }
  expect([...offered]).toEqual([
    ['ramadan', { from: '2027-02-08', to: '2027-03-08', hours: { workStart: '10:00', workEnd: '15:00' } }],
    ['fitr', { from: '2027-03-09', to: '2027-03-11' }],
    ['adha', { from: '2027-05-15', to: '2027-05-19' }],
  ]);
  const [ramadan, fitr] = [offered.get('ramadan'), offered.get('fitr')];
  expect(feastToOffer(addDays(fitr.from, -8), [], null)).toBeUndefined();
  expect(feastToOffer('2027-03-05', [{ ...ramadan, to: fitr.from }], ramadan.from).name).toBe('fitr');
  expect(feastToOffer('2027-03-05', [], fitr.from)).toBeUndefined();
  expect(feastToOffer('2027-03-05', [{ from: '2027-03-07', to: '2027-03-13' }], null)).toBeUndefined();
});

test.each([
  ['ar', 'en-GB', true],
  ['en', 'en-SA', true],
  ['en', 'ar', true],
  ['en', 'ms-Latn-MY', true],
  ['en', 'en-US', false],
  ['en', 'ml-IN', false],
])('in %s on a %s phone, feasts are kept: %p', (language, locale, kept) => {
  expect(keepsFeasts(language, locale)).toBe(kept);
});
