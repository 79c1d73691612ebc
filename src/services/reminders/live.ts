import { reminders } from '@/platform/reminders/adapter';
import { core } from '../core/live';
import { concernsReminders, createRemindersSync } from './remindersSync';

/** Null everywhere but on iOS. */
export const remindersSync = reminders && createRemindersSync(core, reminders);

export function startReminders(): void {
  if (remindersSync) core.follow(concernsReminders, remindersSync.run);
}
