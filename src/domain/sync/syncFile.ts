import { z } from 'zod';
import { FORMAT_VERSION } from '../backup/backup';
import { id } from '../backup/fieldSchemas';
import { readDeletion, readFiled, revisionOf, spell } from '../backup/filing';
import { withoutRemains, type Revision } from '../merge/revision';
import type { RecordKind } from '../records/kinds';
import { fileNameOf } from './fileNames';

const envelope = z.object({
  version: z.int().min(1).max(FORMAT_VERSION),
  updatedBy: z.string(),
  deleted: z.boolean(),
  record: z.unknown(),
  heirId: id.optional(),
});

export const revisionText = (kind: RecordKind, revision: Revision): string =>
  JSON.stringify({
    version: FORMAT_VERSION,
    updatedBy: revision.updatedBy,
    deleted: revision.deleted,
    record: spell(kind, withoutRemains(revision)),
    heirId: revision.heirId ?? undefined,
  });

/** Throws for a file that is cut short, from a newer app, or not the version that its name promises. */
export function parseRevision(kind: RecordKind, name: string, text: string): Revision {
  const { version, updatedBy, deleted, record, heirId } = envelope.parse(JSON.parse(text.trim()));
  const revision = deleted
    ? { ...readDeletion(record, name), updatedBy, heirId, deleted, fields: null }
    : revisionOf(readFiled(kind, record, name, version), updatedBy);
  if (fileNameOf(kind, revision) !== name) throw new RangeError(`${name} holds another version`);
  return revision;
}
