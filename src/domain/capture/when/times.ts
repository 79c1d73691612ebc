import { addDays, type ClockTime } from '../../time/days';
import { closingTime } from '../../time/workingTime';
import { startsAt } from '../grammar/phrases';
import { maybe, oneOf, rule, said, skip, type Place, type Term } from '../grammar/terms';
import type { Situation } from '../types';
import { clock, links, numbers } from '../vocabulary';
import { knownArabicVerb } from '../words/arabicVerbs';
import { is } from '../words/named';
import { verbClassOf } from '../words/verbs';
import { hasConjunction, isWordlikeName } from '../words/wordClasses';
import { runsOn } from './boundary';
import { clockTime, face, military } from './clockTimes';
import { digits } from './numbers';
import type { When } from './reading';

const PART_TIMES: Record<string, ClockTime> = {
  dawn: '05:00',
  morning: '09:00',
  noon: '12:00',
  afterLunch: '13:00',
  afternoon: '15:00',
  asr: '16:00',
  evening: '18:00',
  night: '20:00',
  midnight: '23:59',
};

/** "Friday 500" is likelier an amount. */
const FIRST_BARE_HOUR = 7;

export const timeOfPart = (part: string, { week }: Situation): ClockTime =>
  PART_TIMES[part] ?? (part === 'workStart' ? week.workStart : closingTime(week));

/** صباح and فجر are names where a person is expected. */
const isPartAName = ({ first }: Place): boolean =>
  isWordlikeName(first.key) &&
  (startsAt(links.towards, first.previous) ||
    startsAt(links.onBehalf, first.previous) ||
    is.saidToSomeone(first.previous) ||
    (verbClassOf(first.previous) === 'contact' && !knownArabicVerb(first.previous)?.object));

/** A time on the clock or a part of the day. */
export const time: Term<When> = oneOf<When>(
  rule`${clockTime}`((value) => ({ clock: value })),
  rule`${clock.partsOfToday}`((part, { situation }) => ({
    date: { day: situation.today },
    partOfDay: timeOfPart(part, situation),
  })),
  rule`${clock.lastNight}`(({ situation }) => ({
    date: { day: addDays(situation.today, -1) },
    partOfDay: timeOfPart('night', situation),
  })),
  rule`${clock.partsOfDay}`((part, place): When => {
    // "The morning shift" is not a time, but "Monday morning call Sam" is.
    const describes = is.describingPart(place.next.previous) && runsOn(place);
    return { partOfDay: timeOfPart(part, place.situation), leansOn: describes ? 'previous' : undefined };
  }),
  rule`${clock.partsAfterDay}`((part, { situation }): When => ({
    partOfDay: timeOfPart(part, situation),
    leansOn: 'previous',
  })),
  rule`${clock.partsBeforeDay}`(
    (part, place): When | false =>
      !isPartAName(place) && { partOfDay: timeOfPart(part, place.situation), leansOn: 'next' },
  ),
  // "3 in the afternoon" and ٥ المغرب, but not "2 evening dresses".
  rule`${face} ${oneOf(clock.partsOfDay, clock.partsAfterDay)}`((value, part, { first: { next }, situation }) => {
    const isJoined = next.kind === 'arabic' || is.beforePart(next) || value.minute > 0;
    // In ١١ ونص بالليل the half belongs to the hour.
    const takesHalf = part === 'midnight' && hasConjunction(next);
    return isJoined && !takesHalf && part !== 'workEnd' && { clock: value, partOfDay: timeOfPart(part, situation) };
  }),
  rule`${face}`((value, place): When | false => {
    const isHour = (value.hour <= 12 || value.minute > 0) && !startsAt(numbers.hourOrdinals, place.first);
    return isHour && !runsOn(place) && { clock: value, leansOn: 'either' };
  }),
  // A range gives its start. "From 2 to 4" needs a day beside it.
  rule`from|من ${said(clock.hourWord)} ${face} -|to|till|until|إلى|حتى|ل ${maybe(clock.hourWord)} ${skip(face)}`(
    (isHour, value, place): When | false =>
      !runsOn(place) && { clock: value, leansOn: isHour || value.minute > 0 ? undefined : 'either' },
  ),
  rule`${digits(1, 2)} h`(
    (hour, place): When | false =>
      hour >= FIRST_BARE_HOUR &&
      hour < 24 &&
      !runsOn(place) && { clock: { hour, minute: 0, exact: true }, leansOn: 'previous' },
  ),
  rule`${military}`(
    (value, place): When | false =>
      (value.hour >= FIRST_BARE_HOUR || value.exact) &&
      (value.minute > 0 || place.first.key.length > 3) &&
      !runsOn(place) && { clock: value, leansOn: 'previous' },
  ),
);
