import { addDays, dayOf, weekdayOf, type ClockTime, type Day, type Instant } from '../days';
import { LIMITS } from '../limits';
import type { Direction, Language, Urgency } from '../records';
import { fold, languageOf } from '../text';
import type { WorkingWeek } from '../workingTime';

interface StoredPerson {
  id: string;
  name: string;
}
export type PeopleIndex = ReadonlyMap<string, StoredPerson[]>;

export interface CaptureContext {
  now: Instant;
  locale: string;
  week: WorkingWeek;
  people: PeopleIndex;
}

export interface ParsedPromise {
  title: string;
  /** A null id proposes a new person. */
  person: { id: string | null; name: string } | null;
  /** Two or more stored people who fit the name, else empty. */
  personChoices: StoredPerson[];
  direction: Direction;
  /** Nothing in the text gave the direction. */
  directionGuessed: boolean;
  day: Day | null;
  time: ClockTime | null;
  urgency: Urgency;
  language: Language;
  /** The whole text when the title comes from only part of it, else empty. */
  note: string;
}

export function indexPeople(people: Iterable<StoredPerson>): PeopleIndex {
  const index = new Map<string, StoredPerson[]>();
  for (const { id, name } of people) {
    const firstName = fold(name).split(' ')[0] ?? '';
    index.set(firstName, [...(index.get(firstName) ?? []), { id, name }]);
  }
  return index;
}

const WEEKDAY_NAMES = [
  /^(sunday|الاحد)$/,
  /^(monday|الاثنين)$/,
  /^(tuesday|الثلاثاء)$/,
  /^(wednesday|الاربعاء)$/,
  /^(thursday|الخميس)$/,
  /^(friday|الجمعه)$/,
  /^(saturday|السبت)$/,
];
const MINE = /^(i'll|i|سا.{3,})$/;
const THEIRS = /^(will|owes|promised|waiting|س[يت].{3,}|وعدني)$/;
const DROPPED = /^(on|by|me|لي|يوم|urgent|عاجل)$/;

function dayNamed(word: string, today: Day): Day | null {
  if (/^(today|اليوم)$/.test(word)) return today;
  if (/^(tomorrow|غدا|بكره)$/.test(word)) return addDays(today, 1);
  const weekday = WEEKDAY_NAMES.findIndex((name) => name.test(word));
  return weekday < 0 ? null : addDays(today, ((weekday - weekdayOf(today) + 6) % 7) + 1);
}

export function parsePromise(text: string, { now, people }: CaptureContext): ParsedPromise {
  const today = dayOf(now);
  const words = text.split(/\s+/).map((raw) => ({ raw, key: fold(raw) }));
  const cue = words.find(({ key }) => MINE.test(key) || THEIRS.test(key));
  const direction = cue && THEIRS.test(cue.key) ? 'owed_to_me' : 'i_owe';
  const content = words.filter((word) => word !== cue && !DROPPED.test(word.key) && !dayNamed(word.key, today));
  const language = languageOf(text);
  const subject = direction === 'owed_to_me' ? content[0] : undefined;
  const named = subject ?? content.find(({ raw, key }, at) => people.has(key) || (at > 0 && /^[A-Z][a-z]/.test(raw)));
  const fits = (named && people.get(named.key)) ?? [];
  const title = content.flatMap((word) => (word === subject ? [] : word.raw)).join(' ') || text.trim();
  return {
    title: (title.charAt(0).toUpperCase() + title.slice(1)).slice(0, LIMITS.titleLength),
    person: named ? (fits[0] ?? { id: null, name: named.raw }) : null,
    personChoices: fits.length > 1 ? fits : [],
    direction,
    directionGuessed: !cue,
    day: words.map(({ key }) => dayNamed(key, today)).find(Boolean) ?? null,
    time: null,
    urgency: words.some(({ key }) => /^(urgent|عاجل)$/.test(key)) ? 'high' : 'normal',
    language,
    note: title.length > LIMITS.titleLength ? text : '',
  };
}
