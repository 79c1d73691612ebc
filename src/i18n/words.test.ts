import { wordsFor } from './words';

test.each([
  ['15:00', '3:00 PM', '٣:٠٠ م', '15:00'],
  ['00:05', '12:05 AM', '١٢:٠٥ ص', '00:05'],
  ['12:00', '12:00 PM', '١٢:٠٠ م', '12:00'],
  ['24:00', '12:00 AM', '١٢:٠٠ ص', '24:00'],
])('%s follows the clock of the device, in either language', (time, english, arabic, twentyFourHours) => {
  const words = wordsFor('en', true, true);
  expect([words.time(time), words.in('ar').time(time)]).toEqual([english, arabic]);
  expect(wordsFor('en').time(time)).toBe(twentyFourHours);
});
