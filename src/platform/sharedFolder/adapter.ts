import type { SharedFolder } from './types';

/** Only iOS has one: on Android, widgets and notification buttons run the app's own services. */
export const sharedFolder: SharedFolder | null = null;
