import type { Pattern, Repeat } from './types';

const FIELDS = ['unit', 'every', 'weekdays', 'weekday', 'nth', 'month', 'day', 'hijri', 'working', 'secondDay'];

/** The same text for patterns that are alike, in whatever order their fields were written. */
export const patternKey = (pattern: Pattern): string => JSON.stringify(pattern, FIELDS);

export const isSameRepeat = (a: Repeat, b: Repeat): boolean =>
  a.until === b.until && a.count === b.count && patternKey(a.pattern) === patternKey(b.pattern);
