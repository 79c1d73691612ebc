import { markActed } from '@/data/nudges/plan';
import { findStored } from '@/data/records/revisions';
import { rememberTap, wasApplied, wasFinishedByTap } from '@/data/nudges/appliedTaps';
import type { Writer } from '@/data/records/writer';
import { wasChangedSince } from '@/domain/merge/changing';
import type { Instant } from '@/domain/time/days';
import type { Item } from '@/domain/records/types';
import type { Core } from '../core/types';
import { finishItems, snoozeItems } from './changes';
import { undoTick } from './undoingTicks';

/** A button pressed outside the app. */
export interface Tap {
  /** The same however often, and by whatever route, this one tap arrives. */
  key: string;
  /** `undo` reopens only an item that a tap finished. */
  action: 'done' | 'snooze' | 'undo';
  itemId: string;
  at: Instant;
  origin: 'notification' | 'widget';
}

/** iOS can report one tap both through the inbox and to JavaScript, so both make its key with this. */
export const responseKey = (notificationId: string, action: Tap['action']): string => `${notificationId}:${action}`;

/** A tap counts from when it was made, so it gives way to any later change to the same thing. */
async function act(writer: Writer, { action, itemId, at }: Tap): Promise<Item[]> {
  const { revision, record } = (await findStored(writer.db, 'item', [itemId])).get(itemId) ?? {};
  if (revision && wasChangedSince(revision, action === 'snooze' ? 'dueAt' : 'status', at, writer.now)) return [];
  if (action === 'done') return finishItems(writer.as({ at }), [itemId], at);
  if (action === 'snooze') return snoozeItems(writer.as({ at }), [itemId], at);
  const isUndoable = record && (await wasFinishedByTap(writer.db, record));
  return isUndoable ? undoTick(writer.as({ yields: true }), record) : [];
}

/** Resolves to whether the item changed. */
export const applyTap = (core: Core, tap: Tap): Promise<boolean> =>
  core.write(tap.origin, async (writer) => {
    const { key, itemId, at, origin } = tap;
    if (await wasApplied(writer.db, key)) return false;
    const [changed] = await act(writer, tap);
    await rememberTap(writer.db, { key, itemId, appliedAt: writer.now, completedAt: changed?.completedAt ?? null });
    if (changed && origin === 'notification') await markActed(writer.db, itemId, at);
    return changed !== undefined;
  });
