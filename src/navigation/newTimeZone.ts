import { restartApp } from '@/platform/display/adapter';
import { isTimeZoneStale } from '@/platform/timeZone/adapter';
import { core } from '@/services/core/live';

/** Restarts the app if the phone changed its time zone, once all is saved and nothing is being typed. */
export async function takeUpNewTimeZone(isIdle: () => boolean): Promise<void> {
  if (!isTimeZoneStale()) return;
  await core.settled();
  if (isIdle()) restartApp();
}
