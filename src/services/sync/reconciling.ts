import { queueForSync } from '@/data/sync/outbox';
import { findVersions } from '@/data/records/versions';
import { inBatches, KINDS_IN_ORDER } from '@/domain/backup/batches';
import type { RecordKind } from '@/domain/records/kinds';
import { isLaterVersion, type Version } from '@/domain/records/types';
import { compare } from '@/domain/sync/comparing';
import { fileNameOf, groupFiles, namesAskedFor, resendRequestFor, type RemoteFile } from '@/domain/sync/fileNames';
import { parseRevision, type Revision } from '@/domain/sync/syncFile';
import { SyncStoreError, type SyncStore } from '@/platform/syncStore/types';
import type { Core } from '../core/types';
import { acceptRevisions } from './accepting';
import { pushOutbox } from './pushing';
import { transferEach } from './transfers';

type LocalVersions = ReadonlyMap<string, Version>;

const BATCH_SIZE = 500;
/** One file that the store will not give is that file's trouble. This many in a row is the store's. */
const MOST_FAILED_READS = 12;

/** Compares everything with the folder, both ways. Gives the names of the files that could not be read. */
export async function reconcile(core: Core, store: SyncStore): Promise<string[]> {
  const unreadable: string[] = [];
  const cutShort: string[] = [];
  const outdated: string[][] = [];
  let failedReads = 0;

  async function readRevision(kind: RecordKind, name: string): Promise<Revision | null> {
    try {
      const text = await store.read(name);
      failedReads = 0;
      return text === null ? null : parseRevision(kind, name, text);
    } catch (error) {
      if (error instanceof SyncStoreError && ++failedReads >= MOST_FAILED_READS) throw error;
      unreadable.push(name);
      if (error instanceof SyntaxError) cutShort.push(name);
      return null;
    }
  }

  /** Only a tie, or a file that cannot be read, makes it open more than one. */
  async function readLatest(kind: RecordKind, files: RemoteFile[], local: LocalVersions): Promise<Revision[]> {
    const read: Revision[] = [];
    for (const { name, updatedAt } of files) {
      if (read[0] && read[0].version.updatedAt > updatedAt) break;
      const revision = await readRevision(kind, name);
      if (revision) read.push(revision);
    }
    read.sort((a, b) => (isLaterVersion(a.version, b.version) ? -1 : 1));
    // The loser of a tie goes, or it would be opened again at every sync.
    const lost = read.filter(
      ({ version }, rank) => rank > 0 || isLaterVersion(local.get(version.id) ?? version, version),
    );
    outdated.push(lost.map(({ version }) => fileNameOf(kind, version)));
    return read.slice(0, 1);
  }

  const names = await store.list();
  const [remote, listed, askedFor] = [groupFiles(names), new Set(names), namesAskedFor(names)];
  outdated.push([...askedFor].filter((name) => !listed.has(name)).map(resendRequestFor));
  for (const kind of KINDS_IN_ORDER) {
    const local = await core.read((db) => findVersions(db, kind));
    const comparison = compare(kind, local.values(), remote.get(kind) ?? new Map(), askedFor);
    const unsent = comparison.unsent.map((id) => ({ kind, id }));
    if (unsent.length) await core.write('sync', ({ db }) => queueForSync(db, unsent));
    outdated.push(comparison.outdated, comparison.resent.map(resendRequestFor));

    for (const batch of inBatches(kind, comparison.unseen, BATCH_SIZE)) {
      const revisions: Revision[] = [];
      await transferEach(batch, async (files) => void revisions.push(...(await readLatest(kind, files, local))));
      await acceptRevisions(core, kind, revisions);
    }
  }

  await pushOutbox(core, store);
  await transferEach(outdated.flat(), (name) => store.delete(name));
  const requests = cutShort.filter((name) => !askedFor.has(name)).map(resendRequestFor);
  await transferEach(requests, (name) => store.write(name, '{}'));
  return unreadable;
}
