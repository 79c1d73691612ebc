import { localValue } from '@/data/database/localValues';
import type { Db } from '@/data/database/open';
import type { Posting, ReadUpTo } from '@/domain/sync/bulletin';
import type { Instant } from '@/domain/time/days';

/** How far this device has got with the folder. It is saved with each step, so a sync that is cut goes on from there. */
export interface Bookmark {
  comparedAt: Instant | null;
  readUpTo: ReadUpTo;
  posting: Posting;
  /** Files that were named but not there yet, and files that could not be read. Both are tried again. */
  awaited: string[];
  unreadable: string[];
  /** Files that the store refused for their size. Only a full comparison tries them again. */
  tooLarge: { name: string; title: string }[];
  /** Set from when records arrive until their clashes are mended. */
  seriesToMend: string[] | null;
}

export const FIRST_BOOKMARK: Bookmark = {
  comparedAt: null,
  readUpTo: {},
  posting: { count: 0, names: [] },
  awaited: [],
  unreadable: [],
  tooLarge: [],
  seriesToMend: null,
};

export const bookmark = localValue('sync-bookmark', FIRST_BOOKMARK);

export async function moveBookmark(db: Db, change: (was: Bookmark) => Partial<Bookmark>): Promise<void> {
  const was = await bookmark.read(db);
  await bookmark.write(db, { ...was, ...change(was) });
}
