import { clockTime, type ClockTime } from './days';
import { fold } from '../common/text';

/** Reads `9:30`, `0930`, `9.30`, `3pm` or `٩:٣٠ م`. Null when it is no time. */
export function readTypedTime(text: string): ClockTime | null {
  const [, hours, minutes = '0', half] = /^(\d\d?)(?:[:.,٫ ]?(\d\d))? ?(am?|pm?|ص|م)?$/.exec(fold(text)) ?? [];
  const [hour, minute] = [Number(hours), Number(minutes)];
  if (hours === undefined || minute > 59 || hour > (half ? 12 : 23)) return null;
  return clockTime(half ? (hour % 12) + (/^[pم]/.test(half) ? 12 : 0) : hour, minute);
}
