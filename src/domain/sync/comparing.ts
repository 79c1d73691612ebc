import { groupBy } from '../common/collections';
import { isMadeOn, type Revision } from '../merge/revision';
import type { DeletionMarker, RecordKind } from '../records/kinds';
import { fileNameOf, keyOf, type RemoteFile } from './fileNames';

/** The files of one record that this device has not merged, the earliest first, and its own version. */
export interface Unseen {
  files: RemoteFile[];
  own: DeletionMarker | undefined;
}

export interface Comparison {
  unseen: Unseen[];
  /** The versions here that are not among the files. */
  unlisted: DeletionMarker[];
}

/** Any other version may hold a change that this one lacks, however old it is. */
export function compare(kind: RecordKind, local: Iterable<DeletionMarker>, remote: readonly RemoteFile[]): Comparison {
  const filesOf = groupBy(remote, ({ key }) => key);
  const comparison: Comparison = { unseen: [], unlisted: [] };
  for (const own of local) {
    const [key, ownName] = [keyOf(own.id), fileNameOf(kind, own)];
    const all = filesOf.get(key) ?? [];
    filesOf.delete(key);
    const files = all.filter(({ name }) => name !== ownName);
    if (files.length) comparison.unseen.push({ files, own });
    if (files.length === all.length) comparison.unlisted.push(own);
  }
  for (const files of filesOf.values()) comparison.unseen.push({ files, own: undefined });
  return comparison;
}

/** A device's later version of a record holds all that its earlier ones did. The files come the earliest first. */
export const latestOfEachDevice = (files: readonly RemoteFile[]): RemoteFile[] => [
  ...new Map(files.map((file) => [`${file.kind}.${file.key}.${file.device}`, file])).values(),
];

/** Whether a revision surely holds all that a file did, so that it is no loss if the file cannot be read. */
export function supersedes(revision: Revision, { updatedAt, device }: RemoteFile, deviceId: string): boolean {
  if (updatedAt >= revision.updatedAt) return false;
  const writes = Object.entries(revision.lineage?.life ?? {});
  const wasSeen = writes.some(([by, { version }]) => keyOf(by) === device && version >= updatedAt);
  return wasSeen || isMadeOn(deviceId, { updatedAt, updatedBy: device });
}
