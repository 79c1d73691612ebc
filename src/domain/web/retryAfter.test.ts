import { retryAfterSeconds } from './retryAfter';

const NOW = Date.UTC(2027, 0, 6, 10);

test.each([
  ['120', null, 120],
  ['Wed, 06 Jan 2027 10:01:30 GMT', null, 90],
  ['Wed, 06 Jan 2027 12:00:05 GMT', 'Wed, 06 Jan 2027 12:00:00 GMT', 5],
  ['Wed, 06 Jan 2027 09:00:00 GMT', null, 0],
  ['soon', null, 0],
  ['-5', null, 0],
  [null, null, 0],
])('Retry-After %s, with the date %s, is %i seconds', (header, date, seconds) => {
  expect(retryAfterSeconds(header, date, NOW)).toBe(seconds);
});
