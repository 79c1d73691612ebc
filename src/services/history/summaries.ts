import { summariseWords } from '@/data/ledger/history';
import { findLongRecords, findOutdatedTallies, summariseTally } from '@/data/ledger/tallies';
import { opensApp } from '../core/news';
import type { Core, News } from '../core/types';

/**
 * Sums up old history, so that a search and a person's record need not go through it. Each step is one statement that
 * changes no record and no answer, so it is not announced, and a tap waits for one step at most.
 */
export async function summariseHistory(core: Core): Promise<void> {
  let grew = false;
  while (await core.read((db) => summariseWords(db))) grew = true;
  const people = [...(await core.read(findOutdatedTallies)), ...(grew ? await core.read(findLongRecords) : [])];
  for (const id of new Set(people)) await core.read((db) => summariseTally(db, id, core.now()));
}

const bringsHistory = (news: News): boolean =>
  opensApp(news) || (news.type === 'records' && (news.origin === 'import' || news.origin === 'sync'));

export const keepHistorySummarised = (core: Core): void => core.follow(bringsHistory, () => summariseHistory(core));
