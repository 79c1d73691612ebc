import type { Core, Undo } from '../core/types';
import { writeUndoably } from '../core/undo';

/** Leaves an undated promise as it is, and counts it as looked at. */
export const keepWaiting = (core: Core, id: string): Promise<Undo | null> =>
  writeUndoably(core, (writer) => writer.update('item', [id], () => ({ revisitedAt: writer.now })));
