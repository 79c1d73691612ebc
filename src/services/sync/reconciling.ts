import { forgetRemains } from '@/data/records/revisions';
import { findVersions } from '@/data/records/versions';
import { findQueued } from '@/data/sync/outbox';
import { groupBy, idsOf } from '@/domain/common/collections';
import { transferEach } from '@/domain/common/transfers';
import { isSame } from '@/domain/common/values';
import { countsIn, readBulletin, unreadNames, withNames, withPosting, type Bulletin } from '@/domain/sync/bulletin';
import { fileNameOf, resendRequestFor } from '@/domain/sync/fileNames';
import { BULLETIN } from '@/domain/sync/places';
import { HOUR } from '@/domain/time/days';
import type { SyncStore } from '@/platform/syncStore/types';
import type { Core } from '../core/types';
import { bookmark, moveBookmark, type Bookmark } from './bookmark';
import { mendClashes } from './mending';
import { pushOutbox } from './pushing';
import { receive, type Received } from './receiving';
import { startRun, type Progress, type Run } from './run';
import { survey } from './surveying';

const COMPARE_EVERY = 24 * HOUR;
/** An edit from a device that stays away longer still brings a record back, as that device has it. */
const REMAINS_KEPT_FOR = 60 * 24 * HOUR;
/** Of the files that could not be read, in a sync that is no full comparison. */
const MOST_RETRIED = 10;
/** After this long, another device may well have posted, and must not be written over. */
const BULLETIN_FRESH_MS = 2000;

export interface SyncOptions {
  /** Compares with the whole folder, as happens once a day anyway. */
  whole?: boolean;
  onProgress?: (progress: Progress) => void;
}

/** Takes in what is new and mends it. Gives the files that may go once the outbox is sent. */
async function takeIn(
  run: Run,
  bulletin: Bulletin | null,
  whole: boolean,
): Promise<Pick<Received, 'merged'> & { answered: string[] }> {
  const { core, store } = run;
  const was = await core.read(bookmark.read);
  const isDue = was.comparedAt === null || Math.abs(core.now() - was.comparedAt) >= COMPARE_EVERY;
  const announced =
    bulletin && !whole && !isDue ? unreadNames(bulletin, was.readUpTo, core.state.getState().deviceId) : null;
  const [retried, left] = [was.unreadable.slice(0, MOST_RETRIED), announced ? was.unreadable.slice(MOST_RETRIED) : []];
  const names = announced ? [...announced, ...was.awaited, ...retried] : await store.list();
  const { unseen, answered } = await survey(run, names, !announced);
  const { merged, awaited, cutShort, unreadable } = await receive(run, unseen);

  const asked = new Set(announced ? was.unreadable.map(resendRequestFor) : names);
  const requests = cutShort.map(resendRequestFor).filter((name) => !asked.has(name));
  await transferEach(requests, (name) => store.write(name, '{}'));

  const { [core.state.getState().deviceId]: posted = 0, ...counts } = countsIn(bulletin ?? []);
  const reached: Partial<Bookmark> = {
    readUpTo: { ...was.readUpTo, ...counts },
    awaited,
    unreadable: [...new Set([...left, ...cutShort.sort(), ...unreadable.sort()])],
    // After a new install, the count goes on from the last that others read.
    posting: withNames(posted > was.posting.count ? { count: posted, names: [] } : was.posting, requests),
    seriesToMend: null,
    ...(!announced && { comparedAt: core.now(), tooLarge: [] }),
  };
  if (merged.length || !isSame(was, { ...was, ...reached })) {
    await core.write('sync', async (writer) => {
      const { seriesToMend } = await bookmark.read(writer.db);
      if (seriesToMend) await mendClashes(writer, seriesToMend);
      if (!announced) await forgetRemains(writer.db, writer.now - REMAINS_KEPT_FOR);
      await moveBookmark(writer.db, () => reached);
    });
  }
  return { merged, answered };
}

/** The merged files of records whose own version is another, and is in the folder. */
async function outdatedAmong({ core }: Run, merged: Received['merged']): Promise<string[]> {
  const unsent = new Set(merged.length ? (await core.read(findQueued)).map(({ kind, id }) => `${kind}.${id}`) : []);
  const outdated: string[] = [];
  for (const [kind, files] of groupBy(merged, (file) => file.kind)) {
    const versions = await core.read((db) => findVersions(db, kind, idsOf(files)));
    for (const { id, name } of files) {
      const own = versions.get(id);
      if (own && !unsent.has(`${kind}.${id}`) && name !== fileNameOf(kind, own)) outdated.push(name);
    }
  }
  return outdated;
}

/** Posts again if another device wrote over this one's last posting. */
async function post({ core, store }: Run, bulletin: Bulletin | null, readAt: number): Promise<void> {
  const [{ posting }, { deviceId }] = [await core.read(bookmark.read), core.state.getState()];
  if (bulletin && (countsIn(bulletin)[deviceId] ?? 0) === posting.count) return;
  const isFresh = Math.abs(core.now() - readAt) < BULLETIN_FRESH_MS;
  const latest = isFresh ? bulletin : readBulletin(await store.read(BULLETIN));
  await store.write(BULLETIN, JSON.stringify(withPosting(latest ?? [], deviceId, posting)));
}

/** One sync, both ways. With nothing new, it reads one small file. */
export async function reconcile(
  core: Core,
  store: SyncStore,
  { whole = false, onProgress }: SyncOptions = {},
): Promise<Bookmark> {
  const run = startRun(core, store, onProgress);
  const [readAt, bulletin] = [core.now(), readBulletin(await store.read(BULLETIN))];
  const { merged, answered } = await takeIn(run, bulletin, whole);
  const replaced = await pushOutbox(run);
  await post(run, bulletin, readAt);
  const outdated = new Set([...replaced, ...(await outdatedAmong(run, merged)), ...answered]);
  await transferEach([...outdated], (name) => store.delete(name));
  return core.read(bookmark.read);
}
