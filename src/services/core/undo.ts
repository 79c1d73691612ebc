import type { Writer } from '@/data/records/writer';
import { editsOf, netEdits, type Edit, type RecordKind, type Records } from '@/domain/records/kinds';
import type { Core, Undo } from './types';

type AnyRecord = Records[RecordKind];

function fieldsThatChanged(before: AnyRecord, after: AnyRecord): Partial<AnyRecord> {
  const now: Record<string, unknown> = { ...after };
  return Object.fromEntries(Object.entries(before).filter(([field, value]) => now[field] !== value));
}

/** Puts back only the fields that the edits changed, so that anything done since is kept. */
async function revert(writer: Writer, edits: readonly Edit[]): Promise<void> {
  for (const kind of new Set(edits.map((edit) => edit.kind))) {
    const overall = netEdits(editsOf(kind, edits));
    const all = [...overall.values()];
    await writer.remove(
      kind,
      all.flatMap(({ id, before }) => (before ? [] : [id])),
    );
    await writer.update(kind, [...overall.keys()], ({ id }) => {
      const { before, after } = overall.get(id) ?? {};
      return before && after ? fieldsThatChanged(before, after) : null;
    });
    await writer.put(
      kind,
      all.flatMap(({ before, after }) => (before && !after ? [before] : [])),
    );
  }
}

/** Makes a change that one call takes back. Gives null when `work` changed nothing. */
export async function writeUndoably(core: Core, work: (writer: Writer) => Promise<unknown>): Promise<Undo | null> {
  const edits = await core.write('app', async (writer) => {
    await work(writer);
    return writer.edits;
  });
  return edits.length ? () => core.write('undo', (writer) => revert(writer, edits)) : null;
}
