import { findFollowUps } from '@/data/ledger/followUps';
import { findRecords } from '@/data/records/storage';
import type { FollowUp } from '@/domain/records/types';
import type { Core, Undo } from '../core/types';
import { writeUndoably } from '../core/undo';

/** Copying a draft and then handing it over is one follow-up, not two. */
const SAME_FOLLOW_UP_MS = 10 * 60_000;

export type Manner = Pick<FollowUp, 'tone' | 'language' | 'channel'>;

/** Notes that a draft about these items left the app. */
export const recordFollowUp = (core: Core, itemIds: readonly string[], manner: Manner): Promise<Undo | null> =>
  writeUndoably(core, async (writer) => {
    const { db, now } = writer;
    const justNow = (await findFollowUps(db, itemIds)).filter(({ at }) => Math.abs(now - at) < SAME_FOLLOW_UP_MS);
    const followUps = (await findRecords(db, 'item', itemIds)).map(({ id: itemId, dueAt }) => ({
      ...manner,
      id: justNow.find((same) => same.itemId === itemId && same.dueAt === dueAt)?.id ?? core.newId(),
      itemId,
      at: now,
      dueAt,
      noAnswerAt: null,
    }));
    await writer.put('followUp', followUps);
  });
