import fc from 'fast-check';
import { wordsFor } from '@/i18n/words';
import { at, SEEDED, WEDNESDAY_10AM } from '@/testing/clock';
import { DEFAULT_SETTINGS } from '../records/settings';
import { clockTime } from '../time/days';
import { readTypedTime } from './typedTime';

const read = (text, early = false) => readTypedTime(text, { now: at(WEDNESDAY_10AM), week: DEFAULT_SETTINGS, early });

test.each([
  ['9', '09:00'],
  ['930', '09:30'],
  ['0930', '09:30'],
  [' 9.30 ', '09:30'],
  ['3:30', '15:30'],
  ['03:30', '03:30'],
  ['24:00', '23:59'],
  ['noon', '12:00'],
  ['EOD', '17:00'],
  ['3pm', '15:00'],
  ['3:05 PM', '15:05'],
  ['12am', '00:00'],
  ['12 pm', '12:00'],
  ['٠٩:٣٠', '09:30'],
  ['\u200f٩:٣٠ م', '21:30'],
  ['۷ ص', '07:00'],
  ['العصر', '16:00'],
])('%j is %s', (typed, time) => {
  expect(read(typed)).toBe(time);
});

test.each([
  ['6:30', '06:30'],
  ['٦', '06:00'],
  ['12', '12:00'],
  ['14:00', '14:00'],
  ['2pm', '14:00'],
])('as the start of a day, %j is %s', (typed, time) => {
  expect(read(typed, true)).toBe(time);
});

test.each(['', '25:00', '9:60', '-1', 'Thursday 3pm', 'call Sam at 3'])('%j is no time', (typed) => {
  expect(read(typed)).toBeNull();
});

test('any time reads back as it is shown, on either clock and in either script', () => {
  const anyWords = fc.tuple(fc.constantFrom('en', 'ar'), fc.boolean(), fc.boolean()).map((style) => wordsFor(...style));
  fc.assert(
    fc.property(fc.nat(23), fc.nat(59), anyWords, fc.boolean(), (hour, minute, words, early) => {
      const time = clockTime(hour, minute);
      expect([words.time(time), read(words.time(time), early)]).toEqual([words.time(time), time]);
    }),
    { ...SEEDED, numRuns: 300 },
  );
});
