import { at } from '@/testing/clock';
import { anItem } from '@/testing/records';
import { DEFAULT_SETTINGS } from '../records/settings';
import { loadOn } from './dayLoad';

const DAY = '2027-01-07';
const open = ['2027-01-06', DAY, DAY, '2027-01-08'].map((dueAt) => anItem({ dueAt }));
const loadWith = (...meetings) =>
  loadOn(
    DAY,
    open,
    meetings.map(([from, to]) => ({ start: at(`${DAY}T${from}`), end: at(`${DAY}T${to}`) })),
    DEFAULT_SETTINGS,
  );

test('a day is booked when meetings take over half of its hours, with overlaps counted once', () => {
  expect(loadWith(['06:00', '12:00'], ['10:00', '13:00'], ['17:00', '22:00'])).toEqual({ due: 2, booked: false });
  expect(loadWith(['06:00', '12:00'], ['15:30', '22:00'])).toEqual({ due: 2, booked: true });
});
