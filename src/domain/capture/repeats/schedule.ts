import { plainPattern } from '../../repeats/choices';
import { firstDayFrom } from '../../repeats/patternDays';
import { patternOn } from '../../repeats/patternOn';
import type { Pattern, Repeat } from '../../repeats/types';
import { addDays, instantAt, type Day } from '../../time/days';
import type { Schedule } from '../claims';
import type { Situation } from '../types';
import type { When } from '../when/reading';
import { resolveWhen } from '../when/resolve';
import type { Bounds } from './bounds';
import { shifted, type Length } from './lengths';
import type { Rhythm } from './intervals';

export interface RepeatReading {
  rhythm: Rhythm;
  bounds: Bounds;
  /** A time that stood with the repeat's own words. */
  when: When;
  /** "Tomorrow, and then every Monday": the date that was said comes first, whatever its day. */
  followsDue: boolean;
}

function patternOf({ kind, every, days, hijri }: Rhythm, start: Day, { week }: Situation): Pattern {
  const pattern = days ?? plainPattern(kind, start);
  if (pattern.unit === 'workingDay') return pattern;
  if (!hijri || (pattern.unit !== 'month' && pattern.unit !== 'year')) return { ...pattern, every };
  if (!days) return patternOn(start, { ...pattern, every, hijri }, week);
  // "5 March of every Hijri year" names a Gregorian day after all.
  return pattern.unit === 'year' ? { ...pattern, every } : { ...pattern, every, hijri };
}

/** "For 6 weeks" of a weekly series is six turns. Where turns and units do not pair off, it is a last day. */
function endAfter({ count, unit }: Length, pattern: Pattern, first: Day): Partial<Repeat> {
  if (pattern.unit === 'workingDay' && /day/i.test(unit)) return { count: Math.ceil(count) };
  if (unit === 'year' && pattern.unit.startsWith('month'))
    return endAfter({ count: 12 * count, unit: 'month' }, pattern, first);
  const isOnePerUnit = pattern.unit === 'week' ? pattern.weekdays.length === 1 : !('secondDay' in pattern);
  if (pattern.unit !== 'workingDay' && isOnePerUnit && pattern.unit.startsWith(unit))
    return { count: Math.ceil(count / pattern.every) };
  return { until: addDays(shifted(first, { count, unit }), -1) };
}

/** The series' first day is the first that is not past, and a bare hour has its usual meaning whatever the time is now. */
export function withRepeat(schedule: Schedule, due: When, reading: RepeatReading, situation: Situation): Schedule {
  const { rhythm, bounds, followsDue } = reading;
  const { today, now, week } = situation;
  const said = bounds.from ?? due.date?.day ?? today;
  const start = said > today ? said : today;
  const named = patternOf(
    { ...rhythm, hijri: rhythm.hijri ?? (due.date?.isHijri && rhythm.kind === 'year') },
    start,
    situation,
  );
  const momentOn = (day: Day) => resolveWhen({ ...reading.when, ...due, date: { day } }, true, situation);

  let first = followsDue && due.date ? start : firstDayFrom(start, named, week);
  const { day, time } = momentOn(first);
  if (day && time && instantAt(day, time) < now) first = firstDayFrom(addDays(first, 1), named, week);
  const moment = momentOn(first);
  // A time in another zone can fall on another day here.
  const pattern = moment.day && moment.day !== first ? patternOn(moment.day, named, week) : named;
  // "Every year in March" does not stop with March.
  const last = rhythm.kind === 'year' && bounds.mustAdjoin && bounds.from ? undefined : bounds.until;
  const until = last && (last > first ? last : first);
  const end = bounds.lasts && endAfter(bounds.lasts, pattern, first);
  return {
    ...schedule,
    ...moment,
    repeat: { pattern, until: until ?? null, count: bounds.count ?? null, ...end },
    saidInHijri: schedule.saidInHijri || ('hijri' in pattern && pattern.hijri === true),
  };
}
