import { addDays, type ClockTime } from '../../days';
import { startsAt } from '../grammar/phrases';
import { maybe, oneOf, rule, token, type Place, type Term } from '../grammar/terms';
import type { Setting } from '../types';
import { clock, links, numbers } from '../vocabulary';
import { knownArabicVerb } from '../words/arabicVerbs';
import { verbClassOf } from '../words/verbs';
import { isWordlikeName } from '../words/wordClasses';
import { runsOn } from './boundary';
import { and, digits, number, numeric, spelledNumber } from './numbers';
import type { ClockReading, When } from './reading';

const PART_TIMES: Record<string, ClockTime> = {
  dawn: '05:00',
  morning: '09:00',
  noon: '12:00',
  afternoon: '15:00',
  asr: '16:00',
  evening: '18:00',
  night: '20:00',
  midnight: '23:59',
};

const timeOfPart = (part: string, { week }: Setting): ClockTime =>
  PART_TIMES[part] ?? (part === 'workStart' ? week.workStart : week.workEnd);

function reading(hour: number, minute: number, { first }: Place): ClockReading | null {
  if (hour > 23 || minute > 59) return null;
  if (minute < 0) return { hour: hour === 1 ? 12 : (hour + 23) % 24, minute: 60 + minute, exact: hour > 12 };
  return { hour, minute, exact: hour > 12 || hour === 0 || (/^0[1-9]$/.test(first.key) && first.next.key === ':') };
}

const namedHour = numeric(numbers.hourOrdinals);
const hour = oneOf(
  digits(1, 2),
  rule`${spelledNumber}`((value) => value <= 12 && value),
  namedHour,
);
const fraction = numeric(clock.fractions);
const minutes = rule`${oneOf(fraction, number)} ${maybe(clock.minuteWord)}`((value) => value);
const added = rule`${and} ${minutes}`((_, value) => value);
const adjustment = oneOf(
  added,
  rule`${clock.less} ${minutes}`((_, value) => -value),
);

/** Shapes that nothing but a time has. */
const unmistakable = oneOf(
  rule`${digits(1, 2)} : ${digits(2, 2)} (: 00)?`(reading),
  rule`${minutes} ${clock.past} ${maybe(clock.hourWord)} ${hour}`(
    (minute, _, __, value, place) =>
      (place.first.kind !== 'number' || !/^(after|بعد)$/.test(place.first.next.key)) &&
      !runsOn(place) &&
      reading(value, minute, place),
  ),
  rule`${fraction} ${clock.to} ${hour}`((minute, _, value, place) => reading(value, -minute, place)),
  rule`${hour} ${clock.less} ${minutes}`((value, _, minute, place) => reading(value, -minute, place)),
);

/** Shapes that are a time only with a word that says so. */
const face: Term<ClockReading> = oneOf(
  unmistakable,
  rule`${hour}`((value, place) => reading(value, 0, place)),
  rule`${digits(1, 2)} .? ${digits(2, 2)}`(reading),
  rule`${hour} (-|oh)? ${spelledNumber} ${maybe(clock.minuteWord)}`(
    (value, minute, _, place) => minute >= 5 && reading(value, minute, place),
  ),
  rule`${hour} ${adjustment} ${maybe(adjustment)}`((value, minute, extra, place) =>
    reading(value, minute + (extra ?? 0), place),
  ),
  rule`half ${hour}`((value, place) => reading(value, 30, place)),
  rule`${minutes} to ${hour}`(
    (minute, value, place) => minute > value && minute % 5 === 0 && reading(value, -minute, place),
  ),
);
const compact = rule`${digits(3, 4)}`((value, place) => reading(Math.floor(value / 100), value % 100, place));

const half = oneOf(
  clock.halves,
  rule`${token(({ key, glued }) => glued && /^[ap]$/.test(key))}`(({ key }) => `${key}m`),
);

const inHalf = ({ hour: value, minute }: ClockReading, said: string): ClockReading => ({
  hour: value > 12 ? value : (value % 12) + (said === 'pm' ? 12 : 0),
  minute,
  exact: true,
});

const clockTime: Term<ClockReading> = oneOf(
  unmistakable,
  rule`${maybe(clock.hourWord)} ${oneOf(face, compact)} ${maybe(clock.oClock)} ${half}`(
    (_, time, __, said, { first, next }) => {
      // "Flat 9A" and "٥ م" (metres) are not times.
      const isShort =
        next.previous.key.length === 1 && next.previous.previous.kind === 'number' && next.previous.key !== 'ص';
      return (!isShort || first.kind !== 'number' || !runsOn({ first, next })) && inHalf(time, said);
    },
  ),
  rule`between|from? ${face} -|to|and ${face} ${half}`((from, _, said) => inHalf(from, said)),
  rule`${face} ${clock.oClock}`((time, _, { next }) => !/^(h|hrs)$/.test(next.previous.key) && time),
  rule`at|by|@ ${compact} hrs?`((time, place) => time.minute % 15 === 0 && time.hour >= 7 && !runsOn(place) && time),
  rule`between|بين ${maybe(clock.hourWord)} ${face} ${and} ${face}`(
    (_, from, __, ___, place) => !runsOn(place) && from,
  ),
  rule`${face}`((time, { first }) => first.key.startsWith('عال') && time),
  rule`${clock.hourWord} ${face} ${maybe(clock.oClock)}`((_, time) => time),
  rule`${clock.atHour} ${face}`((_, time, place) => {
    // Past twelve, a bare number after "by" or في is a day of the month.
    const isDate = time.hour > 12 && place.next.previous.previous.kind !== 'mark' && !/^(at|@)$/.test(place.first.key);
    return (
      !isDate &&
      !runsOn(place) &&
      !/^(one|واحد|واحده)$/.test(place.next.previous.key + (place.first.key === 'by' ? '' : '.')) &&
      time
    );
  }),
);

/** صباح and فجر are names where a person is expected. */
const isPartAName = ({ first }: Place): boolean =>
  isWordlikeName(first.key) &&
  (startsAt(links.towards, first.previous) ||
    startsAt(links.onBehalf, first.previous) ||
    /^(وعدت|وعدتني|قالت|كلمت)$/.test(first.previous.key) ||
    (verbClassOf(first.previous) === 'contact' && !knownArabicVerb(first.previous)?.object));

/** A time on the clock or a part of the day. */
export const time: Term<When> = oneOf<When>(
  rule`${clockTime}`((value) => ({ clock: value })),
  rule`${clock.partsOfToday}`((part, { setting }) => ({
    date: { day: setting.today },
    partOfDay: timeOfPart(part, setting),
  })),
  rule`${clock.lastNight}`((_, { setting }) => ({
    date: { day: addDays(setting.today, -1) },
    partOfDay: timeOfPart('night', setting),
  })),
  rule`${clock.partsOfDay}`((part, place): When => {
    // "The morning shift" is not a time, but "Monday morning call Sam" is.
    const describes = /^(morning|afternoon|evening)$/.test(place.next.previous.key) && runsOn(place);
    return { partOfDay: timeOfPart(part, place.setting), leansOn: describes ? 'previous' : undefined };
  }),
  rule`${clock.partsAfterDay}`((part, { setting }): When => ({
    partOfDay: timeOfPart(part, setting),
    leansOn: 'previous',
  })),
  rule`${clock.partsBeforeDay}`(
    (part, place): When | false =>
      !isPartAName(place) && { partOfDay: timeOfPart(part, place.setting), leansOn: 'next' },
  ),
  rule`${face} ${oneOf(clock.partsOfDay, clock.partsAfterDay)}`(
    (value, part, { first, setting }) =>
      (first.next.kind === 'arabic' ||
        first.next.key === 'in' ||
        first.next.key === 'noon' ||
        first.next.key === 'at' ||
        value.minute > 0) &&
      part !== 'workEnd' && { clock: value, partOfDay: timeOfPart(part, setting) },
  ),
  rule`${face}`(
    (value, place): When | false =>
      !runsOn(place) &&
      (value.hour <= 12 || value.minute > 0) &&
      !startsAt(numbers.hourOrdinals, place.first) && { clock: value, leansOn: 'either' },
  ),
);
