import { readIsoText } from './isoText';

test.each([
  ['2027-01-07', Date.UTC(2027, 0, 6, 21)],
  ['2027-01-07 10:15', Date.UTC(2027, 0, 7, 7, 15)],
  ['2027-01-07T10:15:30.5z', Date.UTC(2027, 0, 7, 10, 15, 30, 500)],
  ['2027-01-07T10:15:30.123456+05:30', Date.UTC(2027, 0, 7, 4, 45, 30, 123)],
  ['2027-01-07T10:15-0330', Date.UTC(2027, 0, 7, 13, 45)],
  ['2027-01-07T10:15+02', Date.UTC(2027, 0, 7, 8, 15)],
])('%s is read', (text, instant) => {
  expect(readIsoText(text)?.instant).toBe(instant);
});

test.each(['2027-25-01', '2027-02-30T10:00:00.000Z', '2027-01-07T10:75:00.000Z', '2027-13-01T10:00:00.000Z'])(
  '%s is no time on any engine',
  (text) => {
    expect(readIsoText(text)).toBeNull();
  },
);
