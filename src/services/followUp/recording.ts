import { findFollowUps } from '@/data/ledger/followUps';
import { isJustNow } from '@/domain/followUp/chronicle';
import type { FollowUp } from '@/domain/records/types';
import type { Core, Undo } from '../core/types';
import { writeUndoably } from '../core/undo';

export type Manner = Pick<FollowUp, 'tone' | 'language' | 'channel'>;

/** Notes that a draft about these items left the app. */
export const recordFollowUp = (core: Core, itemIds: readonly string[], manner: Manner): Promise<Undo | null> =>
  writeUndoably(core, async (writer) => {
    const { db, now } = writer;
    const justNow = (await findFollowUps(db, itemIds)).filter((followUp) => isJustNow(followUp, now));
    // It is work on the promise itself, so it outlives a deletion that had not seen it.
    const chased = await writer.update('item', itemIds, () => ({ revisitedAt: now }));
    const followUps = chased.map(({ id: itemId, dueAt }) => ({
      ...manner,
      id: justNow.find((same) => same.itemId === itemId && same.dueAt === dueAt)?.id ?? core.newId(),
      itemId,
      at: now,
      dueAt,
      noAnswerAt: null,
    }));
    await writer.put('followUp', followUps);
  });

export const recordNoAnswer = (core: Core, followUpId: string): Promise<Undo | null> =>
  writeUndoably(core, (writer) => writer.update('followUp', [followUpId], () => ({ noAnswerAt: writer.now })));

/** For a draft that was handed over and then not sent. */
export const forgetFollowUp = (core: Core, followUpId: string): Promise<Undo | null> =>
  writeUndoably(core, (writer) => writer.remove('followUp', [followUpId]));
