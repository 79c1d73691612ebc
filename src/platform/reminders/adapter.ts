import type { Reminders } from './types';

/** Only iOS has a reminders app that other apps can reach. */
export const reminders: Reminders | null = null;
