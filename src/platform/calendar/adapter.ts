import {
  EntityTypes,
  getCalendarPermissions,
  getCalendars,
  listEvents,
  requestCalendarPermissions,
  type ExpoCalendar,
  type ExpoCalendarEvent,
} from 'expo-calendar';
import { Linking } from 'react-native';
import type { Instant } from '@/domain/time/days';
import type { CalendarEvent } from '@/domain/nudges/gaps';
import { toWesternDigits } from '@/domain/common/text';
import { permissionIn } from '../permission';
import type { Calendar } from './types';

/** Android writes these dates in the digits of the phone's language. */
const instantOf = (date: string | Date): Instant => Date.parse(toWesternDigits(String(date)));

/** iOS marks the user among the attendees. On Android the user is the owner of the event's calendar. */
async function isDeclined(event: ExpoCalendarEvent, calendars: ExpoCalendar[]): Promise<boolean> {
  const owner = calendars.find(({ id }) => id === event.calendarId)?.ownerAccount?.toLowerCase();
  const attendees = await event.getAttendees().catch(() => []);
  return attendees.some(
    ({ status, isCurrentUser, email }) =>
      status === 'declined' && (isCurrentUser || (!!owner && email?.toLowerCase() === owner)),
  );
}

async function timesOf(event: ExpoCalendarEvent, calendars: ExpoCalendar[]): Promise<CalendarEvent> {
  const free = event.availability === 'free';
  return {
    start: instantOf(event.startDate),
    end: instantOf(event.endDate),
    allDay: event.allDay,
    free,
    cancelled: event.status === 'canceled',
    declined: !event.allDay && !free && (await isDeclined(event, calendars)),
  };
}

export const calendar: Calendar = {
  permission: async () => permissionIn(await getCalendarPermissions()),

  async requestPermission() {
    if ((await calendar.permission()) === 'unasked') await requestCalendarPermissions();
    else await Linking.openSettings();
  },

  // Both systems list every occurrence that overlaps the range.
  async read({ start, end }) {
    const calendars = await getCalendars(EntityTypes.EVENT);
    const events = await listEvents(calendars, new Date(start), new Date(end));
    return Promise.all(events.map((event) => timesOf(event, calendars)));
  },
};
