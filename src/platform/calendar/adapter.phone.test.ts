import { listEvents } from 'expo-calendar';
import { busyTimes } from '@/domain/nudges/gaps';
import { calendar } from './adapter';

jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  getCalendars: async () => [{ id: 'work', ownerAccount: 'Me@example.com' }],
  listEvents: jest.fn(),
}));

const eventAt = (hour, { attendees = [], ...fields } = {}) => ({
  calendarId: 'work',
  startDate: `2027-01-06T${hour}:00:00.000Z`,
  endDate: `2027-01-06T${hour}:30:00.000Z`,
  getAttendees: async () => attendees,
  ...fields,
});

test('all-day, free, cancelled and declined events are not busy', async () => {
  listEvents.mockResolvedValue([
    eventAt(10),
    eventAt(11, { allDay: true }),
    eventAt(12, { availability: 'free' }),
    eventAt(13, { status: 'canceled' }),
    eventAt(14, { attendees: [{ status: 'declined', isCurrentUser: true }] }),
    eventAt(15, { attendees: [{ status: 'declined', email: 'me@example.com' }] }),
    eventAt(16, { attendees: [{ status: 'declined', email: 'sam@example.com' }] }),
  ]);
  const busy = busyTimes(await calendar.read({ start: 0, end: 1 }));
  expect(busy.map(({ start }) => new Date(start).getUTCHours())).toEqual([10, 16]);
});

test('reads the dates of an Android phone that is set to Arabic', async () => {
  listEvents.mockResolvedValue([
    eventAt(10, { startDate: '٢٠٢٧-٠١-٠٦T١٠:٠٠:٠٠.٠٠٠Z', endDate: '٢٠٢٧-٠١-٠٦T١١:٣٠:٠٠.٠٠٠Z' }),
  ]);
  expect(await calendar.read({ start: 0, end: 1 })).toMatchObject([
    { start: Date.UTC(2027, 0, 6, 10), end: Date.UTC(2027, 0, 6, 11, 30) },
  ]);
});
