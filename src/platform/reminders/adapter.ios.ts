import {
  createCalendar,
  EntityTypes,
  getCalendars,
  getRemindersPermissions,
  requestRemindersPermissions,
  type ExpoCalendar,
  type ExpoCalendarReminder,
} from 'expo-calendar';
import { instantAt } from '@/domain/time/days';
import { hasTime, type Due } from '@/domain/time/due';
import type { Reminder, ReminderFields, ReminderList, Reminders } from './types';

type Details = Parameters<ExpoCalendarReminder['update']>[0];

const dueDetails = (due: Due | null) =>
  due === null
    ? { dueDate: null }
    : { dueDate: new Date(hasTime(due) ? due : instantAt(due, '12:00')), allDay: !hasTime(due) };

// EventKit dates a completion now when `completed` is set, and sets `completed` itself when given a date.
const completionDetails = (at: number | null) =>
  at === null ? { completed: false } : { completionDate: new Date(at) };

// The library's types leave out `allDay` and the null that clears a field, though its Swift takes both.
const detailsOf = ({ dueAt, completedAt, ...text }: Partial<ReminderFields>): Details =>
  ({
    ...text,
    ...(dueAt !== undefined && dueDetails(dueAt)),
    ...(completedAt !== undefined && completionDetails(completedAt)),
  }) as Details;

const reminderOf = (reminder: ExpoCalendarReminder): Reminder => ({
  notes: reminder.notes ?? '',
  // A reminder ticked in another app may have no completion date.
  completedAt: reminder.completed
    ? new Date(reminder.completionDate ?? reminder.lastModifiedDate ?? Date.now()).getTime()
    : null,
  update: (fields) => reminder.update(detailsOf(fields)),
  remove: () => reminder.delete(),
});

const listOf = (list: ExpoCalendar): ReminderList => ({
  id: list.id,
  title: list.title,
  read: async () => (await list.listReminders()).map(reminderOf),
  add: async (fields) => void (await list.createReminder(detailsOf(fields))),
});

export const reminders: Reminders | null = {
  hasAccess: async () => (await getRemindersPermissions()).granted,
  requestAccess: async () => (await requestRemindersPermissions()).granted,
  lists: async () => (await getCalendars(EntityTypes.REMINDER)).filter((list) => list.allowsModifications).map(listOf),
  addList: async (title) => listOf(await createCalendar({ title, entityType: EntityTypes.REMINDER })),
};
