import { z } from 'zod';
import { id, instant } from '../backup/fieldSchemas';
import { RECORD_SCHEMAS, spellForFile } from '../backup/recordSchemas';
import type { DeletionMarker, RecordKind, Records } from '../records/kinds';
import type { Drawings } from './drawings';
import { fileNameOf } from './fileNames';

const FORMAT_VERSION = 1;

/** One version of one record. A null `record` is its deletion. */
export interface Revision<K extends RecordKind = RecordKind> {
  version: DeletionMarker;
  record: Records[K] | null;
  drawings?: Drawings;
}

const envelope = z.object({
  version: z.literal(FORMAT_VERSION),
  updatedBy: z.string(),
  deleted: z.boolean(),
  record: z.unknown(),
  heirId: id.optional(),
  drawings: z.record(z.string(), z.string()).optional(),
});
const marker = z.object({ id, updatedAt: instant });

export const revisionText = ({ version, record, drawings }: Revision): string =>
  JSON.stringify({
    version: FORMAT_VERSION,
    updatedBy: version.updatedBy,
    deleted: !record,
    record: spellForFile(record ?? { id: version.id, updatedAt: version.updatedAt }),
    heirId: version.heirId ?? undefined,
    drawings,
  });

/** Throws for a file that is cut short, from a newer app, or not the version that its name promises. */
export function parseRevision<K extends RecordKind>(kind: K, name: string, text: string): Revision<K> {
  const { updatedBy, deleted, record, heirId, drawings } = envelope.parse(JSON.parse(text.trim()));
  const fields = deleted ? marker.parse(record) : RECORD_SCHEMAS[kind].parse(record);
  const version = { id: fields.id, updatedAt: fields.updatedAt, updatedBy, heirId };
  if (fileNameOf(kind, version) !== name) throw new RangeError(`${name} holds another version`);
  return { version, record: deleted ? null : ({ ...fields, updatedBy } as Records[K]), drawings };
}
