import type { Db } from '@/data/database/open';
import { findHistory } from '@/data/ledger/history';
import { findRecords } from '@/data/records/storage';
import type { Item } from '@/domain/records/types';
import { searchPeople, searchTerms } from '@/domain/ledger/search';
import type { Core } from '../core/types';
import { findComingTurn } from './comingTurns';

export const HISTORY_PAGE_SIZE = 50;

/** For a turn that is still to come, it gives the open one before it. */
export async function findItems(db: Db, ids: readonly string[]): Promise<Item[]> {
  const found = await findRecords(db, 'item', ids);
  for (const id of ids) {
    const turns = await findComingTurn(db, id);
    if (turns) found.push(turns.open);
  }
  return found;
}

export const readItems = (core: Core, ids: readonly string[]): Promise<Item[]> => core.read((db) => findItems(db, ids));

export interface HistoryFilter {
  search?: string;
  personId?: string;
}

export function readHistoryPage(core: Core, { search = '', personId }: HistoryFilter, after?: Item): Promise<Item[]> {
  const { people } = core.state.getState();
  const terms = searchTerms(search).map((text) => ({
    text,
    personIds: searchPeople(people.values(), text).map(({ id }) => id),
  }));
  return core.read((db) => findHistory(db, { terms, personId, after, limit: HISTORY_PAGE_SIZE }));
}
