import { indexPeople, parsePromise } from '@/domain/capture';
import type { ItemDraft } from '@/domain/ledger/itemDraft';
import type { Source } from '@/domain/records/types';
import type { Instant } from '@/domain/time/days';
import { makeDue } from '@/domain/time/due';
import type { CoreState } from '../core/types';

export interface CaptureInput {
  text: string;
  /** "Tomorrow" counts from here. */
  writtenAt: Instant;
  source?: Source;
}

export interface PreviewRow {
  /** Its own part of the text, as typed. */
  text: string;
  draft: ItemDraft;
  /** The main button saves it. */
  ticked: boolean;
}

export interface Preview {
  source: Source;
  rows: PreviewRow[];
}

/** Reads a text into what Capture shows. It changes nothing. */
export function previewCapture(state: CoreState, { text, writtenAt, source = 'typed' }: CaptureInput): Preview {
  const context = {
    now: writtenAt,
    locale: state.locale,
    week: state.settings,
    people: indexPeople(state.people.values()),
  };
  const { title, person, direction, day, time, urgency, note } = parsePromise(text, context);
  const draft = {
    title,
    person,
    direction,
    dueAt: day && makeDue(day, time),
    urgency,
    note,
    repeat: null,
    remindAt: null,
  };
  return { source, rows: [{ text, draft, ticked: true }] };
}
