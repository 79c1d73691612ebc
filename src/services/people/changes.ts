import { nameHeir } from '@/data/sync/brokenLinks';
import { findItemIdsOf } from '@/data/ledger/people';
import { findRecords } from '@/data/records/storage';
import type { Writer } from '@/data/records/writer';
import type { Core, Undo } from '../core/types';
import { writeUndoably } from '../core/undo';

async function removePerson(writer: Writer, id: string, heirId: string | null): Promise<void> {
  await writer.update('item', await findItemIdsOf(writer.db, id), () => ({ personId: heirId }));
  await writer.remove('person', [id]);
  if (heirId) await nameHeir(writer.db, id, heirId);
}

/** Their items stay, with no person. */
export const deletePerson = (core: Core, id: string): Promise<Undo | null> =>
  writeUndoably(core, (writer) => removePerson(writer, id, null));

/** The kept person takes the other's items, and any contact detail that they lack. */
export const mergePeople = (core: Core, mergedId: string, keptId: string): Promise<Undo | null> =>
  writeUndoably(core, async (writer) => {
    const [merged] = await findRecords(writer.db, 'person', [mergedId]);
    if (!merged || mergedId === keptId) return;
    const [kept] = await writer.update('person', [keptId], ({ phone, email }) => ({
      phone: phone ?? merged.phone,
      email: email ?? merged.email,
    }));
    if (kept) await removePerson(writer, mergedId, keptId);
  });
