import { findRecords } from '@/data/records/storage';
import { joinedDetails } from '@/domain/people/merging';
import type { Core, Undo } from '../core/types';
import { writeUndoably } from '../core/undo';

/** Their items stay, with no person. */
export const deletePerson = (core: Core, id: string): Promise<Undo | null> =>
  writeUndoably(core, (writer) => writer.remove('person', [id]));

/** The kept person takes the other's items, names, phones and emails. */
export const mergePeople = (core: Core, mergedId: string, keptId: string): Promise<Undo | null> =>
  writeUndoably(core, async (writer) => {
    const [merged] = await findRecords(writer.db, 'person', [mergedId]);
    if (!merged || mergedId === keptId) return;
    const [kept] = await writer.update('person', [keptId], (person) => joinedDetails(person, merged));
    if (kept) await writer.remove('person', [mergedId], keptId);
  });
