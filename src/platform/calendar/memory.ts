import type { CalendarEvent } from '@/domain/nudges/gaps';
import type { Permission } from '../permission';
import type { Calendar } from './types';

export interface MemoryCalendar extends Calendar {
  system: { permission: Permission; events: CalendarEvent[] };
}

/** Access is granted when events are given. */
export function createMemoryCalendar(events?: CalendarEvent[]): MemoryCalendar {
  const system: MemoryCalendar['system'] = { permission: events ? 'granted' : 'unavailable', events: events ?? [] };
  return {
    system,
    permission: async () => system.permission,
    requestPermission: async () => void (system.permission = 'granted'),
    read: async (range) => system.events.filter(({ start, end }) => start < range.end && end > range.start),
  };
}
