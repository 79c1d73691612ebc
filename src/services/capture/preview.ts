import { indexPeople, type Mark, type ParsedPromise } from '@/domain/capture';
import {
  createReader,
  promisesAmong,
  readRows,
  type Reader,
  type Row,
  type TextReading,
} from '@/domain/capture/messages';
import { blankReading } from '@/domain/capture/messages/blank';
import { choiceKeysOf, declinedIn, type Choices, type RowChoice } from '@/domain/capture/messages/choices';
import { draftFrom } from '@/domain/capture/messages/drafts';
import { findNews, type News } from '@/domain/capture/news';
import { groupBy, remembering } from '@/domain/common/collections';
import type { ItemDraft } from '@/domain/ledger/itemDraft';
import type { Item, Person, Source } from '@/domain/records/types';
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
  /** The phrases that the user put back into the title. */
  declined: Mark[];
  draft: ItemDraft;
  /** Nothing gave its ledger. */
  isGuessed: boolean;
  /** The open promise that it tells of. */
  news: News | null;
  /** The main button moves or finishes that promise, and adds none. */
  isNews: boolean;
  /** It was found to be a promise, or the user made it one. */
  isListed: boolean;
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

const indexOf = remembering(
  (people: State['people']) => (people.size ? indexPeople(people.values()) : new Map()),
  new WeakMap(),
);
const itemsByPerson = remembering((open: readonly Item[]) => groupBy(open, ({ personId }) => personId), new WeakMap());

/** Keep it while the user types: it remembers each line that it has read. */
export const readerFor = ({ locale, settings, people }: Omit<State, 'open'>, now: Instant): Reader =>
  createReader({ now, locale, week: settings, people: indexOf(people) }, settings.ownNames);

export const readCapture = (
  reader: Reader,
  { text, source = 'typed', joined }: Omit<CaptureInput, 'writtenAt'>,
): TextReading =>
  text.trim()
    ? readRows(text, reader, { isReceived: RECEIVED.includes(source), joined })
    : blankReading(reader.situation.now);

interface Setting {
  open: readonly Item[];
  person: Person | undefined;
  reader: Reader;
}

function previewRow(row: Row, choiceKey: string, choice: RowChoice, { open, person, reader }: Setting): PreviewRow {
  const declined = declinedIn(row.sentence, choice);
  const reading = declined.length ? row.readWithout(declined) : row.promise;
  const isOpenTo = ({ id }: Person): boolean => !reading.person || reading.personChoices.some((each) => each.id === id);
  const given = person && isOpenTo(person) ? { person: { id: person.id, name: person.name } } : null;
  const draft = { ...draftFrom(reading), ...given, ...choice.edits };
  // Moving or finishing a promise would drop any other edit.
  const isReworded = declined.length > 0 || Object.keys(choice.edits ?? {}).some((field) => field !== 'person');
  const news =
    isReworded || !row.typed ? null : findNews(row, draft, (id) => itemsByPerson(open).get(id) ?? [], reader);
  const isFound = row.isPromise || news !== null;
  return {
    id: row.key,
    row,
    choiceKey,
    reading,
    declined,
    draft,
    isGuessed: reading.directionGuessed && reading.title !== '' && !choice.edits?.direction,
    news,
    isNews: news !== null && !choice.isNew,
    isListed: isFound || choice.ticked !== undefined,
    ticked: choice.ticked ?? isFound,
  };
}

/** A row that the user left alone stays the same object, so a tick in a long list redraws one row. */
const untouchedRows = remembering((_: readonly Item[]) => new WeakMap<Row, PreviewRow>(), new WeakMap());

/** Lays the user's choices over a reading, and finds the rows that are news of an open promise. */
export function previewOf(
  { rows, speakers }: TextReading,
  { people, open }: Pick<State, 'people' | 'open'>,
  { source = 'typed', personId, choices = {} }: Pick<CaptureInput, 'source' | 'personId' | 'choices'>,
  reader: Reader,
): Preview {
  const setting = { open, person: people.get(personId ?? ''), reader };
  const asFound = remembering((row: Row) => previewRow(row, row.key, {}, setting), untouchedRows(open));
  const choiceKeys = choiceKeysOf(rows, choices);
  const previewed = rows.map((row, at) => {
    const key = choiceKeys[at] ?? row.key;
    const choice = choices[key];
    return choice ? previewRow(row, key, choice, setting) : asFound(row);
  });
  const [likeliest] = previewed.some(({ isListed }) => isListed) ? [] : promisesAmong(rows);
  const withLikeliest = previewed.map((each) =>
    each.row === likeliest ? { ...each, isListed: true, ticked: true } : each,
  );
  return { source, speakers, rows: withLikeliest };
}

/** Reads a text into what Capture shows. It changes nothing. */
export function previewCapture(state: State, input: CaptureInput): Preview {
  const reader = readerFor(state, input.writtenAt);
  return previewOf(readCapture(reader, input), state, input, reader);
}
