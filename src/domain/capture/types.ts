import type { Day, Instant } from '../time/days';
import type { Direction, Language, Urgency } from '../records/types';
import type { WorkingWeek } from '../time/workingTime';
import type { Schedule } from './claims';

export interface StoredPerson {
  id: string;
  name: string;
}

/** How a name finds a stored person: by their own name, by one merged into theirs, or in the other script. */
type FoundBy = 'name' | 'alias' | 'script';

export interface NameEntry {
  person: StoredPerson;
  by: FoundBy;
  /** The key is the whole name, rather than its start. */
  isWhole: boolean;
}

/** Stored people under each name that they answer to. */
export type PeopleIndex = ReadonlyMap<string, NameEntry[]>;

/** Characters of the text that filled a field, from `start` up to, but without, `end`. */
export interface Mark {
  field: 'person' | 'due' | 'urgency' | 'repeat' | 'reminder';
  start: number;
  end: number;
}

export interface CaptureContext {
  now: Instant;
  locale: string;
  week: WorkingWeek;
  people: PeopleIndex;
  /** Marks that the user took back. Their words stay in the title and fill no field. */
  declined?: readonly Mark[];
}

/** The context as the grammar sees it. */
export interface Situation extends CaptureContext {
  today: Day;
}

export interface ParsedPromise extends Schedule {
  /** Empty only for blank text. */
  title: string;
  /** A null id proposes a new person. */
  person: { id: string | null; name: string } | null;
  /** Set when the text has another name than the stored person's own, so that the preview can ask. */
  personFound: { by: Exclude<FoundBy, 'name'>; typed: string } | null;
  /** Two or more stored people who fit the name, else empty. `person` then only holds the name: never save it. */
  personChoices: StoredPerson[];
  direction: Direction;
  /** Nothing in the text gave the direction. */
  directionGuessed: boolean;
  /** What shows that the text is a promise: words that say who will act, a bare command, or only a hint. */
  cue: 'stated' | 'command' | 'hint' | null;
  urgency: Urgency;
  language: Language;
  /** The whole text when the title comes from only part of it, else empty. */
  note: string;
  /** In the order of the text. They never overlap. */
  marks: Mark[];
}
