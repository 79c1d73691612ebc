import type { DeletionMarker, RecordKind } from '../records/kinds';
import { isLaterVersion, type Version } from '../records/types';
import { fileNameOf, keyOf, type RemoteFile } from './fileNames';

export interface Comparison {
  /** For each record, the files that may be later than this device's copy, the latest first. */
  unseen: RemoteFile[][];
  /** The ids whose version here is not in the folder, or was asked for again. */
  unsent: string[];
  /** The files that were asked for again, and that this device can send. */
  resent: string[];
  /** Files older than a version that both this device and the folder hold. */
  outdated: string[];
}

const mayBeLater = ({ updatedAt, updatedBy }: RemoteFile, version: Version): boolean =>
  updatedBy === null ? updatedAt >= version.updatedAt : isLaterVersion({ updatedAt, updatedBy }, version);

/** Goes by versions alone, never by when a file arrived or when the last sync was. */
export function compare(
  kind: RecordKind,
  local: Iterable<DeletionMarker>,
  remote: ReadonlyMap<string, RemoteFile[]>,
  askedFor: ReadonlySet<string>,
): Comparison {
  const onlyRemote = new Map(remote);
  const comparison: Comparison = { unseen: [], unsent: [], resent: [], outdated: [] };
  for (const version of local) {
    const [key, ownName] = [keyOf(version.id), fileNameOf(kind, version)];
    const files = remote.get(key) ?? [];
    onlyRemote.delete(key);
    const others = files.filter(({ name }) => name !== ownName);
    const unseen = others.filter((file) => mayBeLater(file, version));
    if (unseen.length) comparison.unseen.push(unseen);
    if (askedFor.has(ownName)) comparison.resent.push(ownName);
    if (askedFor.has(ownName) || others.length === files.length) comparison.unsent.push(version.id);
    else comparison.outdated.push(...others.filter((file) => !unseen.includes(file)).map(({ name }) => name));
  }
  return { ...comparison, unseen: [...comparison.unseen, ...onlyRemote.values()] };
}
