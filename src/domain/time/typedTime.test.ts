import fc from 'fast-check';
import { SEEDED } from '@/testing/clock';
import { clockTime } from './days';
import { toArabicDigits } from '../common/text';
import { readTypedTime } from './typedTime';

test.each([
  ['9', '09:00'],
  ['930', '09:30'],
  ['0930', '09:30'],
  [' 9.30 ', '09:30'],
  ['3pm', '15:00'],
  ['3:05 PM', '15:05'],
  ['12am', '00:00'],
  ['12 pm', '12:00'],
  ['٠٩:٣٠', '09:30'],
  ['\u200f٩:٣٠ م', '21:30'],
  ['۷ ص', '07:00'],
])('%j is %s', (typed, time) => {
  expect(readTypedTime(typed)).toBe(time);
});

test.each(['', 'noon', '24:00', '9:60', '9:5', '13pm', '-1', '9:30:00'])('%j is no time', (typed) => {
  expect(readTypedTime(typed)).toBeNull();
});

test('any time reads back as it is shown, in either script', () => {
  fc.assert(
    fc.property(fc.nat(23), fc.nat(59), (hour, minute) => {
      const time = clockTime(hour, minute);
      expect([time, toArabicDigits(time)].map(readTypedTime)).toEqual([time, time]);
    }),
    SEEDED,
  );
});
