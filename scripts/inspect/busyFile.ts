import { z } from 'zod';
import { withDefault } from '@/domain/backup/fieldSchemas';
import type { CalendarEvent } from '@/domain/nudges/gaps';
import { readWallTime } from './wallTime';

const mark = withDefault(z.boolean(), false);
const events = z.array(
  z.object({ start: z.string(), end: z.string(), allDay: mark, free: mark, cancelled: mark, declined: mark }),
);

/** Reads `[{ "start": TIME, "end": TIME, "allDay"?: true, "free"?: true }]`. */
export function readBusyFile(text: string): CalendarEvent[] {
  const checked = events.safeParse(JSON.parse(text));
  if (!checked.success) {
    const [{ path, message }] = checked.error.issues as [z.core.$ZodIssue];
    throw new Error(path.length ? `event ${[Number(path[0]) + 1, ...path.slice(1), message].join(': ')}` : message);
  }
  return checked.data.map((event, index) => {
    const start = readWallTime(event.start, `the start of event ${index + 1}`, event.allDay);
    const end = readWallTime(event.end, `the end of event ${index + 1}`, event.allDay);
    // Also compared as written, since a time that summer time skips is read as a later one.
    if (end < start && event.end < event.start) throw new Error(`event ${index + 1} ends before it starts`);
    return { ...event, start, end };
  });
}
