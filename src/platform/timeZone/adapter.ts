import { getCalendars } from 'expo-localization';

const systemZone = (): string | null => getCalendars()[0].timeZone;
const zoneAtStart = systemZone();

/** Hermes reads the time zone once, so after travel `Date` is wrong until the JavaScript restarts. */
export const isTimeZoneStale = (): boolean => systemZone() !== zoneAtStart;
