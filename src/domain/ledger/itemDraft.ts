import type { Repeat } from '../repeats/types';
import type { Instant } from '../time/days';
import type { Due } from '../time/due';
import { LIMITS } from '../records/limits';
import type { Direction, Urgency } from '../records/types';

/** A stored person, or with a null id a name that is matched or added on saving. */
export interface PersonChoice {
  id: string | null;
  name: string;
}

/** What the user can edit about an item. */
export interface ItemDraft {
  title: string;
  person: PersonChoice | null;
  direction: Direction;
  dueAt: Due | null;
  urgency: Urgency;
  note: string;
  repeat: Repeat | null;
  remindAt: Instant | null;
  /** The sentence gave a Hijri date or a feast, so the preview shows both dates. */
  saidInHijri?: boolean;
}

export type DraftFault = 'titleMissing' | 'titleTooLong' | 'nameTooLong' | 'noteTooLong';

export function faultIn({ title, person, note }: Partial<ItemDraft>): DraftFault | null {
  if (title?.trim() === '') return 'titleMissing';
  if (title && title.trim().length > LIMITS.titleLength) return 'titleTooLong';
  if (person && person.name.trim().length > LIMITS.nameLength) return 'nameTooLong';
  if (note && note.length > LIMITS.capturedTextLength) return 'noteTooLong';
  return null;
}
