import { HOUR, isoTextOf, weekdayFrom, type ClockTime, type Day, type Instant } from '../../time/days';

/** The first such weekday on or after a date (`03-08`), at an hour of the zone's standard time. */
type Change = [from: string, weekday: number, hour: number];

const [SUNDAY, FRIDAY] = [0, 5];

/** When summer time starts and ends, by the rules in force. Phones cannot be trusted to know other zones. */
// prettier-ignore
const SUMMERS: Record<string, (offset: number) => [start: Change, end: Change]> = {
  america: () => [['03-08', SUNDAY, 2], ['11-01', SUNDAY, 1]],
  europe: (offset) => [['03-25', SUNDAY, 1 + offset], ['10-25', SUNDAY, 1 + offset]],
  egypt: () => [['04-24', FRIDAY, 0], ['10-26', FRIDAY, -1]],
  lebanon: () => [['03-25', SUNDAY, 0], ['10-25', SUNDAY, -1]],
  australia: () => [['10-01', SUNDAY, 2], ['04-01', SUNDAY, 2]],
  zealand: () => [['09-24', SUNDAY, 2], ['04-01', SUNDAY, 2]],
};

const utcAt = (day: Day, time: ClockTime): Instant => Date.parse(`${day}T${time}:00Z`);

/** A zone's id is its standard offset in hours, then the name of its summer time, if it has one: `-5 america`. */
function offsetAt(zone: string, instant: Instant): number {
  const [hours, summer = ''] = zone.split(' ');
  const standard = Number(hours) * HOUR;
  const year = isoTextOf(instant).slice(0, 4);
  const [start, end] = (SUMMERS[summer]?.(Number(hours)) ?? []).map(
    ([from, weekday, hour]) => utcAt(weekdayFrom(`${year}-${from}`, weekday), '00:00') + hour * HOUR - standard,
  );
  if (start === undefined || end === undefined) return standard;
  const isSummer = start < end ? instant >= start && instant < end : instant >= start || instant < end;
  return standard + (isSummer ? HOUR : 0);
}

/** What the zone's clocks show at an instant. */
export function wallTimeIn(zone: string, instant: Instant): { day: Day; time: ClockTime } {
  const text = isoTextOf(instant + offsetAt(zone, instant));
  return { day: text.slice(0, 10), time: text.slice(11, 16) };
}

/** When the zone's clocks show a time. */
export function instantIn(zone: string, day: Day, time: ClockTime): Instant {
  const wall = utcAt(day, time);
  return wall - offsetAt(zone, wall - offsetAt(zone, wall));
}
