import type { Direction, Item, Urgency } from '../records/types';
import type { Day } from '../time/days';

/** Both days are included. Null leaves that end open. */
export interface DayRange {
  first: Day | null;
  last: Day | null;
}

/** `due` is open or done, and `standing` is however a named thing stands now. */
export type Topic = 'open' | 'due' | 'standing' | 'done' | 'cancelled' | 'slipped' | 'postponed' | 'added';

export type Trait = 'late' | 'undated' | 'repeating' | 'postponed' | Exclude<Urgency, 'normal'>;

/** A word that a title must hold. */
export interface TitleWord {
  typed: string;
  stem: string;
}

/** What was asked. A part that is null or empty picks every promise. */
export interface Question {
  topic: Topic;
  direction: Direction | null;
  /** The due days, or for a topic such as `done` the days on which that happened. */
  days: DayRange[];
  exceptDays: DayRange[];
  traits: { trait: Trait; wanted: boolean }[];
  personIds: string[];
  exceptPersonIds: string[];
  /** Names that are not in People, as typed. */
  strangers: string[];
  thing: TitleWord[];
  exceptThing: TitleWord[];
  /** The verb that came with the thing. It only chooses between titles that fit. */
  action: TitleWord | null;
  /** It asks whether or when, so a thing that does not fit is shown as it stands. */
  isAboutOne: boolean;
  only: 'next' | 'oldest' | 'latest' | null;
}

export interface Answer {
  /** What the items answer. It is wider than what was asked when a named thing is shown as it stands. */
  question: Question;
  items: Item[];
  /** Those of the items that are turns still to come, each with the id of its series' open turn. */
  comingTurns: Record<string, string>;
  /** Promises that count, and have since been deleted. */
  deleted: number;
  /** Only the latest part of history was read. */
  isCut: boolean;
  /** What is already late, where the days start today and so hide it. */
  lateBefore: number;
}

export const isWithin = (day: Day, { first, last }: DayRange): boolean => day >= (first ?? day) && day <= (last ?? day);

/** From the first day of any of the ranges to the last. */
export function hullOf(ranges: readonly DayRange[]): DayRange {
  const ends = (end: keyof DayRange): Day[] =>
    ranges.every((range) => range[end]) ? ranges.flatMap((range) => range[end] ?? []).sort() : [];
  return { first: ends('first')[0] ?? null, last: ends('last').pop() ?? null };
}
