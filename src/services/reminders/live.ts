import { reminders } from '@/platform/reminders/adapter';
import { core } from '../core/live';
import { concernsReminders, createRemindersSync } from './remindersSync';

/** Null everywhere but on iOS. */
export const remindersSync = reminders && createRemindersSync(core, reminders);

let started = false;

export function startReminders(): void {
  if (started || !remindersSync) return;
  started = true;
  core.follow(concernsReminders, remindersSync.run);
}
