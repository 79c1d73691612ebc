import type { RecordKind, Records } from './kinds';
import type { Settings } from './settings';
import type { Version } from './types';

/** What becomes of two changes to one field that were made without sight of each other. */
export type Merging =
  | 'latest'
  /** Both texts are kept, in the one field. */
  | 'text'
  /** The latest, but a Snooze never brings the date nearer. */
  | 'due'
  /** The latest, but what was finished twice was finished the first time. */
  | 'closing'
  /** Each member of the list is a part of its own. */
  | 'members'
  /** The latest, and the other is handed back to be kept elsewhere. */
  | 'spilling'
  /** Worked out from other records, so it is never merged. */
  | 'counted';

type Field<K extends RecordKind> = Exclude<keyof Records[K], 'id' | keyof Version>;

interface Kind<K extends RecordKind> {
  /** The list that holds it in a backup. Null for the two that a backup spells in its own way. */
  backupKey: string | null;
  /** It is part of the history of the item that its `itemId` names: it goes when that does, and comes back with it. */
  parent?: 'item';
  /** How many may be in memory at once, if they are large. Nothing of a large record outlasts its deletion. */
  largeBatch?: number;
  /** The fields that files spell as ISO text. */
  instants: Field<K>[];
  /** A field that goes `with` another is one part with it. */
  fields: Record<Field<K>, Merging | { with: Field<K> }>;
}

/**
 * Every kind of record, each after those it points at, but for PDFs, which must not hold up the rest. Their schemas
 * are in backup/recordSchemas, so that a start does not load them.
 */
export const KINDS: { [K in RecordKind]: Kind<K> } = {
  setting: { backupKey: null, instants: [], fields: { value: 'latest' } },
  person: {
    backupKey: 'people',
    instants: ['createdAt'],
    fields: {
      name: 'latest',
      phone: 'spilling',
      email: 'spilling',
      aliases: 'members',
      otherPhones: 'members',
      otherEmails: 'members',
      createdAt: 'latest',
    },
  },
  item: {
    backupKey: 'items',
    instants: ['createdAt', 'completedAt', 'cancelledAt', 'remindAt', 'revisitedAt'],
    fields: {
      title: 'latest',
      language: { with: 'title' },
      personId: 'latest',
      direction: 'latest',
      dueAt: 'due',
      urgency: 'latest',
      status: 'closing',
      completedAt: { with: 'status' },
      cancelledAt: { with: 'status' },
      note: 'text',
      typedText: 'text',
      remindAt: 'latest',
      turn: 'latest',
      revisitedAt: 'latest',
      createdAt: 'latest',
      source: { with: 'createdAt' },
      postponeCount: 'counted',
    },
  },
  postponement: {
    backupKey: 'postponements',
    parent: 'item',
    instants: ['at'],
    fields: { at: 'latest', itemId: { with: 'at' }, fromDueAt: { with: 'at' }, toDueAt: { with: 'at' } },
  },
  followUp: {
    backupKey: 'followUps',
    parent: 'item',
    instants: ['at', 'noAnswerAt'],
    fields: {
      at: 'latest',
      itemId: { with: 'at' },
      tone: { with: 'at' },
      language: { with: 'at' },
      channel: { with: 'at' },
      dueAt: { with: 'at' },
      noAnswerAt: 'latest',
    },
  },
  // It has no parent, as a past day still counts an item that was deleted since.
  pastState: {
    backupKey: 'pastStates',
    instants: ['at', 'closedAt'],
    fields: {
      at: 'latest',
      itemId: { with: 'at' },
      dueAt: { with: 'at' },
      status: { with: 'at' },
      closedAt: { with: 'at' },
    },
  },
  folder: { backupKey: 'folders', instants: [], fields: { name: 'latest', parentId: 'latest' } },
  note: {
    backupKey: 'notes',
    largeBatch: 20,
    instants: [],
    fields: {
      title: 'latest',
      folderId: 'latest',
      paper: 'latest',
      strokesJson: 'spilling',
      pageCount: { with: 'strokesJson' },
      kind: 'latest',
      pdfPath: { with: 'kind' },
    },
  },
  pdf: { backupKey: null, largeBatch: 1, instants: [], fields: { base64: 'latest' } },
};

/** The settings whose value merges by its members. */
export const LIST_SETTINGS: readonly string[] = ['timeOff', 'ownNames'] satisfies (keyof Settings)[];

export const KINDS_IN_ORDER = Object.keys(KINDS) as RecordKind[];

export const HISTORY_KINDS = KINDS_IN_ORDER.filter((kind) => KINDS[kind].parent);

export const isKnownField = (kind: RecordKind, field: string): boolean => Object.hasOwn(KINDS[kind].fields, field);

/** Splits work on one kind of record, so that only so much is in memory, or in one statement, at a time. */
export function inBatches<T>(kind: RecordKind, all: readonly T[], usualSize: number): T[][] {
  const size = KINDS[kind].largeBatch ?? usualSize;
  return Array.from({ length: Math.ceil(all.length / size) }, (_, index) =>
    all.slice(index * size, (index + 1) * size),
  );
}
