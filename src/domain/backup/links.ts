import { idsOf } from '../common/collections';
import type { RecordKind } from '../records/kinds';
import { HISTORY_KINDS } from '../records/kindTable';
import type { Backup } from './backup';

/** Drops links to records that are neither in the file nor known to `isStored`. */
export function withKnownLinks(
  records: Backup['records'],
  isStored: (kind: RecordKind, id: string) => boolean,
): Backup['records'] {
  function linkTo(kind: RecordKind): (id: string | null) => string | null {
    const filed = new Set<string>(idsOf(records[kind]));
    return (id) => (id !== null && (filed.has(id) || isStored(kind, id)) ? id : null);
  }
  const [person, item, folder] = [linkTo('person'), linkTo('item'), linkTo('folder')];
  const hasItem = (record: object): boolean => 'itemId' in record && item(String(record.itemId)) !== null;
  return {
    ...records,
    ...Object.fromEntries(HISTORY_KINDS.map((kind) => [kind, (records[kind] as object[]).filter(hasItem)])),
    item: records.item.map((each) => (person(each.personId) === each.personId ? each : { ...each, personId: null })),
    folder: records.folder.map((each) => ({ ...each, parentId: folder(each.parentId) })),
    note: records.note.map((each) => ({ ...each, folderId: folder(each.folderId) })),
  };
}
