import type { Db } from '@/data/database/open';
import { listNotes } from '@/data/notes/summaries';
import { findStored } from '@/data/records/revisions';
import { findVersions } from '@/data/records/versions';
import { dequeue, findQueued, queueForSync, type Queued } from '@/data/sync/outbox';
import { byId, idsOf } from '@/domain/common/collections';
import { transferEach } from '@/domain/common/transfers';
import type { Revision } from '@/domain/merge/revision';
import type { RecordKind } from '@/domain/records/kinds';
import { inBatches, KINDS_IN_ORDER } from '@/domain/records/kindTable';
import { MEGABYTE } from '@/domain/records/limits';
import { isLaterVersion } from '@/domain/records/types';
import { withNames } from '@/domain/sync/bulletin';
import { fileNameOf } from '@/domain/sync/fileNames';
import { revisionText } from '@/domain/sync/syncFile';
import { SyncStoreError } from '@/platform/syncStore/types';
import { bookmark, moveBookmark } from './bookmark';
import type { Run } from './run';

const BATCH_SIZE = 200;

/** What the user calls it. */
async function titleOf(db: Db, { id, fields }: Revision): Promise<string> {
  const note = (await listNotes(db)).find(({ pdfPath }) => pdfPath === id);
  return note?.title ?? String(fields?.title ?? fields?.name ?? id);
}

/** What changed again while it was on its way stays in the outbox. */
async function markSent(db: Db, kind: RecordKind, sent: readonly Revision[]): Promise<void> {
  const current = await findVersions(db, kind, idsOf(sent));
  const again = sent.filter((revision) => isLaterVersion(current.get(revision.id) ?? revision, revision));
  await dequeue(db, kind, idsOf(sent));
  await queueForSync(
    db,
    again.map(({ id, updatedAt, updatedBy }) => ({ kind, id, replaces: { updatedAt, updatedBy } })),
  );
  const names = sent.map((revision) => fileNameOf(kind, revision));
  await moveBookmark(db, ({ posting }) => ({ posting: withNames(posting, names) }));
}

async function noteTooLarge(db: Db, kind: RecordKind, revision: Revision): Promise<void> {
  const [name, title] = [fileNameOf(kind, revision), await titleOf(db, revision)];
  await moveBookmark(db, ({ tooLarge }) => ({ tooLarge: [...tooLarge, { name, title }] }));
}

/** Gives false if the store refused it for its size. Some servers say that only by hanging up. */
async function send(run: Run, name: string, text: string): Promise<boolean> {
  try {
    await run.store.write(name, text);
    return true;
  } catch (error) {
    const trouble = error instanceof SyncStoreError && error.trouble;
    if (trouble === 'unreachable' && text.length > MEGABYTE) await run.blameFile(error);
    else if (trouble !== 'tooLarge') throw error;
    return false;
  }
}

/** Gives the names of the files that the sent ones replace. */
async function pushBatch(run: Run, kind: RecordKind, batch: Queued[], countOff: () => void): Promise<string[]> {
  const { core } = run;
  const stored = await core.read((db) => findStored(db, kind, idsOf(batch)));
  const [sent, queued]: [Revision[], Map<string, Queued>] = [[], byId(batch)];
  await transferEach([...stored.values()], async ({ revision }) => {
    if (await send(run, fileNameOf(kind, revision), revisionText(kind, revision))) sent.push(revision);
    else await core.write('sync', ({ db }) => noteTooLarge(db, kind, revision));
    countOff();
  }).finally(() => sent.length && core.write('sync', ({ db }) => markSent(db, kind, sent)));
  return sent.flatMap((revision) => {
    const { id, replaces } = queued.get(revision.id) ?? {};
    return id && replaces && isLaterVersion(revision, replaces) ? fileNameOf(kind, { id, ...replaces }) : [];
  });
}

/** Leaves out a version that was refused for its size, and forgets refusals of versions that are no more. */
async function findSendable({ core }: Run): Promise<Queued[]> {
  const [queued, { tooLarge }] = [await core.read(findQueued), await core.read(bookmark.read)];
  if (!tooLarge.length) return queued;
  const names = new Map<Queued, string>();
  for (const entry of queued) {
    const version = (await core.read((db) => findVersions(db, entry.kind, [entry.id]))).get(entry.id);
    if (version) names.set(entry, fileNameOf(entry.kind, version));
  }
  const still = tooLarge.filter(({ name }) => [...names.values()].includes(name));
  if (still.length < tooLarge.length)
    await core.write('sync', ({ db }) => moveBookmark(db, () => ({ tooLarge: still })));
  return queued.filter((entry) => !still.some(({ name }) => name === names.get(entry)));
}

/**
 * A record leaves the outbox only once its file is whole, so a write that was cut short is made again. Gives the names
 * of the files that are outdated now.
 */
export async function pushOutbox(run: Run): Promise<string[]> {
  const queued = await findSendable(run);
  const countOff = run.begin('sending', queued.length);
  const outdated: string[][] = [];
  for (const kind of KINDS_IN_ORDER) {
    const ofKind = queued.filter((each) => each.kind === kind);
    for (const batch of inBatches(kind, ofKind, BATCH_SIZE)) outdated.push(await pushBatch(run, kind, batch, countOff));
  }
  return outdated.flat();
}
