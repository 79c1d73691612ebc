import type { ClockTime, Day, Instant } from '../time/days';
import type { Direction, Language, Urgency } from '../records/types';
import type { WorkingWeek } from '../time/workingTime';

export interface StoredPerson {
  id: string;
  name: string;
}

/** Stored people under each name that they answer to. */
export type PeopleIndex = ReadonlyMap<string, { exact: StoredPerson[]; partial: StoredPerson[] }>;

export interface CaptureContext {
  now: Instant;
  locale: string;
  week: WorkingWeek;
  people: PeopleIndex;
}

/** The context as the grammar sees it. */
export interface Situation extends CaptureContext {
  today: Day;
}

export interface ParsedPromise {
  /** Empty only for blank text. */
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
