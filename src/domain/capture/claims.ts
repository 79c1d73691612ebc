import type { Repeat } from '../repeats/types';
import type { Instant } from '../time/days';
import type { Span } from './grammar/tokens';
import { findReminder } from './repeats/findReminder';
import { findRepeat } from './repeats/findRepeat';
import type { Mark, Situation } from './types';
import type { When } from './when/reading';
import type { DueMoment } from './when/resolve';

/** Everything that a sentence says about when. */
export interface Schedule extends DueMoment {
  repeat: Repeat | null;
  remindAt: Instant | null;
  /** The day was named by the Hijri calendar or by a feast. */
  saidInHijri: boolean;
}

/** A whole phrase that is taken out of the sentence before dates and people are read, and so out of the title. */
export interface Claim extends Span {
  field: Mark['field'];
  /** Adds the phrase's meaning to what the rest of the sentence gave. `due` is what its due phrase said, unresolved. */
  settle?: (schedule: Schedule, due: When) => Schedule;
}

/** Each gets what the ones before it left of the sentence. */
export const CLAIMANTS: ((sentence: Span, situation: Situation) => Claim[])[] = [findReminder, findRepeat];

/** The last claim settles first, since a reminder may count from the day that a repeat gives. */
export const scheduleOf = (claims: readonly Claim[], due: When, moment: DueMoment): Schedule =>
  claims.reduceRight<Schedule>((schedule, { settle }) => settle?.(schedule, due) ?? schedule, {
    ...moment,
    repeat: null,
    remindAt: null,
    saidInHijri: due.date?.isHijri === true,
  });
