import type { ItemDraft } from '../../ledger/itemDraft';
import { makeDue } from '../../time/due';
import type { ParsedPromise } from '../types';

/** A name that fits several stored people is no one until the user chooses, so that it never makes one more. */
export function draftFrom(promise: ParsedPromise): ItemDraft {
  const { title, person, personChoices, direction, day, time, urgency, note, repeat, remindAt, saidInHijri } = promise;
  return {
    title,
    person: person?.id === null && personChoices.length > 0 ? null : person,
    direction,
    dueAt: day && makeDue(day, time),
    urgency,
    note,
    repeat,
    remindAt,
    saidInHijri,
  };
}
