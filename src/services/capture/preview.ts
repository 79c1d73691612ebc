import { indexPeople, type ParsedPromise } from '@/domain/capture';
import {
  createReader,
  promisesAmong,
  readRows,
  type Reader,
  type Row,
  type TextReading,
} from '@/domain/capture/messages';
import { choiceKeysOf, declinedIn, type Choices } from '@/domain/capture/messages/choices';
import { draftFrom } from '@/domain/capture/messages/drafts';
import { findNews, type News } from '@/domain/capture/news';
import { groupBy, remembering } from '@/domain/common/collections';
import type { ItemDraft } from '@/domain/ledger/itemDraft';
import type { Item, Source } from '@/domain/records/types';
import type { Instant } from '@/domain/time/days';
import type { CoreState } from '../core/types';

export interface CaptureInput {
  text: string;
  /** "Tomorrow" counts from here. */
  writtenAt: Instant;
  source?: Source;
  /** Whom the promises are with, where the text names no one. */
  personId?: string;
  /** The keys of the rows that the user joined to the one above. */
  joined?: readonly string[];
  choices?: Choices;
}

export interface PreviewRow {
  id: string;
  row: Row;
  /** Where its choices are kept. */
  choiceKey: string;
  reading: ParsedPromise;
  draft: ItemDraft;
  /** The open promise that it tells of. */
  news: News | null;
  /** The main button moves or finishes that promise, and adds none. */
  isNews: boolean;
  /** The main button saves it. */
  ticked: boolean;
}

export interface Preview {
  source: Source;
  rows: PreviewRow[];
  speakers: TextReading['speakers'];
}

type State = Pick<CoreState, 'locale' | 'settings' | 'people' | 'open'>;

const RECEIVED: readonly Source[] = ['share', 'scan', 'bot'];

const indexOf = remembering((people: State['people']) => indexPeople(people.values()), new WeakMap());
const itemsByPerson = remembering((open: readonly Item[]) => groupBy(open, ({ personId }) => personId), new WeakMap());

/** Keep it while the user types: it remembers each line that it has read. */
export const readerFor = ({ locale, settings, people }: Omit<State, 'open'>, now: Instant): Reader =>
  createReader({ now, locale, week: settings, people: indexOf(people) }, settings.ownNames);

export const readCapture = (
  reader: Reader,
  { text, source = 'typed', joined }: Omit<CaptureInput, 'writtenAt'>,
): TextReading => readRows(text, reader, { isReceived: RECEIVED.includes(source), joined });

/** Lays the user's choices over a reading, and finds the rows that are news of an open promise. */
export function previewOf(
  { rows, speakers }: TextReading,
  { people, open }: Pick<State, 'people' | 'open'>,
  { source = 'typed', personId, choices = {} }: Pick<CaptureInput, 'source' | 'personId' | 'choices'>,
  reader: Reader,
): Preview {
  const given = people.get(personId ?? '');
  const choiceKeys = choiceKeysOf(rows, choices);
  const previewed = rows.map((row, at): PreviewRow => {
    const choiceKey = choiceKeys[at] ?? row.key;
    const choice = choices[choiceKey] ?? {};
    const declined = declinedIn(row.sentence, choice);
    const reading = declined.length ? row.readWithout(declined) : row.promise;
    const person = given &&
      (!reading.person || reading.personChoices.some(({ id }) => id === given.id)) && {
        id: given.id,
        name: given.name,
      };
    const draft = { ...draftFrom(reading), ...(person && { person }), ...choice.edits };
    const isReworded = declined.length > 0 || choice.edits?.title !== undefined;
    const news = isReworded ? null : findNews(row, draft, (id) => itemsByPerson(open).get(id) ?? [], reader);
    const ticked = choice.ticked ?? (row.isPromise || news !== null);
    return { id: row.key, row, choiceKey, reading, draft, news, isNews: news !== null && !choice.isNew, ticked };
  });
  const isUndecided = previewed.every(({ ticked, choiceKey }) => !ticked && choices[choiceKey]?.ticked === undefined);
  const [likeliest] = isUndecided ? promisesAmong(rows) : [];
  return {
    source,
    speakers,
    rows: previewed.map((each) => (each.row === likeliest ? { ...each, ticked: true } : each)),
  };
}

/** Reads a text into what Capture shows. It changes nothing. */
export function previewCapture(state: State, input: CaptureInput): Preview {
  const reader = readerFor(state, input.writtenAt);
  return previewOf(readCapture(reader, input), state, input, reader);
}
