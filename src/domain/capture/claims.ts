import type { Span } from './grammar/tokens';
import type { Mark, Situation } from './types';
import type { When } from './when/reading';
import type { DueMoment } from './when/resolve';

/** Everything that a sentence says about when. */
export type Schedule = DueMoment;

/** A whole phrase that is taken out of the sentence before dates and people are read, and so out of the title. */
export interface Claim extends Span {
  field: Mark['field'];
  /** Adds the phrase's meaning to what the rest of the sentence gave. `due` is what its due phrase said, unresolved. */
  settle(schedule: Schedule, due: When): Schedule;
}

/** Each gets what the ones before it left of the sentence. */
export const CLAIMANTS: ((sentence: Span, situation: Situation) => Claim[])[] = [];
