import type { CalendarEvent, Interval } from '@/domain/nudges/gaps';
import type { Permission } from '../permission';

export interface Calendar {
  permission(): Promise<Permission>;
  /** Asks, or opens the system's settings once it will no longer ask. */
  requestPermission(): Promise<void>;
  /** Every event that overlaps the range, including those that cross its edges. */
  read(range: Interval): Promise<CalendarEvent[]>;
}
