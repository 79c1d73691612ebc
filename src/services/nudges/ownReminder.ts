import type { Instant } from '@/domain/time/days';
import type { Core, Undo } from '../core/types';
import { writeUndoably } from '../core/undo';

/** Sets or removes the user's own reminder on an open item. */
export const setReminder = (core: Core, id: string, remindAt: Instant | null): Promise<Undo | null> =>
  writeUndoably(core, (writer) =>
    writer.update('item', [id], (item) => (item.status === 'open' && item.remindAt !== remindAt ? { remindAt } : null)),
  );
