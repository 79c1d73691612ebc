import { findRecords } from '@/data/records/storage';
import type { Writer } from '@/data/records/writer';
import { findPdfsInUse } from '@/data/sync/noteLinks';
import { groupBy, idsOf } from '@/domain/common/collections';
import { changed } from '@/domain/merge/changing';
import { merge, type Spill } from '@/domain/merge/merging';
import type { Revision } from '@/domain/merge/revision';
import { joinedDetails } from '@/domain/people/merging';
import type { RecordKind } from '@/domain/records/kinds';
import { fingerprint } from '@/domain/sync/fileNames';
import type { Core } from '../core/types';
import { wordsIn } from '../core/words';

type Keeper = (core: Core, writer: Writer, id: string, spill: Spill) => Promise<unknown>;

/** Where a value goes that lost to a later one, for the kinds with a part that spills. */
const KEEPERS: Partial<Record<RecordKind, Keeper>> = {
  person: (_core, writer, id, { fields }) => writer.update('person', [id], (person) => joinedDetails(person, fields)),
  async note(core, writer, id, { fields, key }) {
    const [note] = await findRecords(writer.db, 'note', [id]);
    if (!note) return;
    const title = wordsIn(core.state.getState()).t('sync.noteCopy', { title: note.title });
    const copyId = fingerprint(id + key);
    await writer.derive('note', { ...note, ...fields, id: copyId, title }, copyId);
  },
};

/** Merges revisions from sync or a backup with what is here. Gives how many records that changed. */
export async function acceptRevisions(
  core: Core,
  writer: Writer,
  kind: RecordKind,
  revisions: readonly Revision[],
): Promise<number> {
  const incoming = groupBy(revisions, ({ id }) => id);
  const spilled: [string, Spill][] = [];
  const mender = writer.as({ yields: true });
  // A note that was drawn on after its deletion elsewhere lives on, so its PDF must too.
  const needed = new Set(kind === 'pdf' ? await findPdfsInUse(writer.db, idsOf(revisions)) : []);

  const taken = await writer.revise(kind, [...incoming.keys()], (was, id) => {
    let held = was;
    for (const other of incoming.get(id) ?? []) {
      const { revision, spills } = held
        ? merge(kind, held, other, writer.author.deviceId)
        : { revision: other, spills: [] };
      for (const spill of spills) spilled.push([id, spill]);
      held = revision;
    }
    const fields = [held, was, ...(incoming.get(id) ?? [])].find((each) => each?.fields)?.fields;
    return held?.deleted && fields && needed.has(id) ? changed(kind, id, held, fields, mender.author) : held;
  });
  for (const [id, spill] of spilled) await KEEPERS[kind]?.(core, mender, id, spill);
  return taken;
}
