/** A browser's `Date` follows the system. */
export const isTimeZoneStale = (): boolean => false;
