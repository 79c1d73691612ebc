import type { Folder, Note, PdfFile } from '../notes/records';
import type { FollowUp, Item, PastState, Person, Postponement, Version } from './types';
import type { Settings } from './settings';

/** Each setting is a record of its own, so that two devices can change different ones without a conflict. */
export interface Setting extends Version {
  id: keyof Settings;
  value: Settings[keyof Settings];
}

/** Everything that carries a version and syncs. */
export interface Records {
  item: Item;
  person: Person;
  postponement: Postponement;
  followUp: FollowUp;
  pastState: PastState;
  setting: Setting;
  folder: Folder;
  note: Note;
  pdf: PdfFile;
}

export type RecordKind = keyof Records;

export type Unversioned<K extends RecordKind> = Omit<Records[K], keyof Version> & { id: string };

export interface DeletionMarker extends Version {
  id: string;
  /** The person that this one was merged into. */
  heirId?: string | null;
}

/** One record's change. Null means that it did not exist, or no longer does. */
export interface Edit<K extends RecordKind = RecordKind> {
  kind: K;
  id: string;
  /** Left out for records that came from elsewhere, or were put back. */
  before?: Records[K] | null;
  after: Records[K] | null;
}

export const editsOf = <K extends RecordKind>(kind: K, edits: readonly Edit[]): Edit<K>[] =>
  edits.filter((edit): edit is Edit<K> => edit.kind === kind);

/** By id: each record's whole change, from before its first edit to after its last. The edits are of one kind. */
export function netEdits<K extends RecordKind>(edits: readonly Edit<K>[]): Map<string, Edit<K>> {
  const net = new Map<string, Edit<K>>();
  for (const edit of edits) net.set(edit.id, { ...(net.get(edit.id) ?? edit), after: edit.after });
  return net;
}
