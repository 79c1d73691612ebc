import type { Calendar } from './types';

/** Browsers give pages no calendar. */
export const calendar: Calendar = {
  permission: async () => 'unavailable',
  requestPermission: async () => undefined,
  read: async () => [],
};
