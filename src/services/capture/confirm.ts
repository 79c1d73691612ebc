import type { Core, Undo } from '../core/types';
import { writeUndoably } from '../core/undo';
import { addItem } from '../items/saving';
import type { Preview } from './preview';

export interface Confirmed {
  /** The promises that were added, moved or finished, in the order of the text. */
  ids: string[];
  undo: Undo | null;
}

/** Does what the preview's main button does, in one transaction. */
export async function confirmCapture(core: Core, { rows, source }: Preview): Promise<Confirmed> {
  const ids: string[] = [];
  const undo = await writeUndoably(core, async (writer) => {
    for (const { draft, ticked, text } of rows) if (ticked) ids.push(await addItem(core, writer, draft, source, text));
  });
  return { ids, undo };
}
