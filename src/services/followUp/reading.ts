import type { Db } from '@/data/database/open';
import { findFollowUps, findLastFollowUpWith } from '@/data/ledger/followUps';
import { findPostponements } from '@/data/ledger/items';
import { groupBy, idsOf } from '@/domain/common/collections';
import type { Chronicle } from '@/domain/followUp/chronicle';
import { inLedgerOrder } from '@/domain/ledger/sections';
import type { FollowUp } from '@/domain/records/types';
import type { Core } from '../core/types';
import { findItems } from '../items/reading';

async function findChronicles(db: Db, wanted: readonly string[]): Promise<Chronicle[]> {
  const items = inLedgerOrder(await findItems(db, wanted));
  const ids = idsOf(items);
  const moves = groupBy((await findPostponements(db, ids)).reverse(), ({ itemId }) => itemId);
  const followUps = groupBy(await findFollowUps(db, ids), ({ itemId }) => itemId);
  return items.map((item) => ({
    item,
    moves: moves.get(item.id) ?? [],
    followUps: followUps.get(item.id) ?? [],
  }));
}

export const readChronicle = (core: Core, id: string): Promise<Chronicle | null> =>
  core.read(async (db) => (await findChronicles(db, [id]))[0] ?? null);

export interface DraftFacts {
  /** In ledger order. */
  chronicles: Chronicle[];
  /** How the user last wrote to this person, about anything. */
  habit: FollowUp | undefined;
}

/** Takes items that share a person, or one item. */
export const readDraftFacts = (core: Core, ids: readonly string[]): Promise<DraftFacts> =>
  core.read(async (db) => {
    const chronicles = await findChronicles(db, ids);
    const personId = chronicles[0]?.item.personId;
    return { chronicles, habit: personId ? await findLastFollowUpWith(db, personId) : chronicles[0]?.followUps.at(-1) };
  });
