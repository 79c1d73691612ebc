import type { Change } from '@/data/records/saving';
import type { Writer } from '@/data/records/writer';
import { groupBy } from '@/domain/common/collections';
import { undone } from '@/domain/merge/restoring';
import type { Core, Undo } from './types';

async function revert(writer: Writer, changes: readonly Change[]): Promise<void> {
  for (const [kind, ofKind] of groupBy(changes, (change) => change.kind)) {
    const ofEach = groupBy(ofKind, ({ revision }) => revision.id);
    await writer.revise(kind, [...ofEach.keys()], (current, id) => {
      const [before, after] = [ofEach.get(id)?.[0]?.was?.revision, ofEach.get(id)?.at(-1)?.revision];
      return current && after && undone(kind, current, { before, after }, writer.author);
    });
  }
}

/** Makes a change that one call takes back. Gives null when `work` changed nothing. */
export async function writeUndoably(core: Core, work: (writer: Writer) => Promise<unknown>): Promise<Undo | null> {
  const changes = await core.write('app', async (writer) => {
    await work(writer);
    return writer.changes;
  });
  return changes.length ? () => core.write('undo', (writer) => revert(writer, changes)) : null;
}
