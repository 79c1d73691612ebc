import type { Instant } from '@/domain/time/days';
import type { Due } from '@/domain/time/due';

export interface ReminderFields {
  title: string;
  notes: string;
  dueAt: Due | null;
  completedAt: Instant | null;
}

export interface Reminder extends Pick<ReminderFields, 'notes' | 'completedAt'> {
  update(fields: Partial<ReminderFields>): Promise<void>;
  remove(): Promise<void>;
}

export interface ReminderList {
  /** Holds on this device only. */
  id: string;
  title: string;
  read(): Promise<Reminder[]>;
  add(fields: ReminderFields): Promise<void>;
}

/** The system's Reminders app. Its lists reach the user's other devices in their own time. */
export interface Reminders {
  hasAccess(): Promise<boolean>;
  /** Resolves to whether access is granted. */
  requestAccess(): Promise<boolean>;
  lists(): Promise<ReminderList[]>;
  addList(title: string): Promise<ReminderList>;
}
