import type { DeletionMarker, RecordKind, Records } from '../records/kinds';
import { isKnownField } from '../records/kindTable';
import type { Version } from '../records/types';
import type { Instant } from '../time/days';
import { ORIGINAL, standing, type Register } from './register';

/** All of a record but its id and version, with any fields that only a later release knows. */
export type Fields = Record<string, unknown>;

/** What a change did to a record as a whole. Of two that did not see each other, the one listed later holds. */
export const FATES = ['unmade', 'made', 'deleted', 'changed', 'merged'] as const;

export interface Life {
  /** `made` and `unmade` are the app's doing, or a change taken back. They give way to what the user did. */
  fate: (typeof FATES)[number];
  /** The person that this one was merged into. */
  heirId?: string;
}

/** How a record came to be as it is. */
export interface Lineage {
  /** When it was as its unchanged parts still are. */
  since: Instant;
  madeBy: string;
  life: Register<Life>;
  /** Only those that were changed. */
  parts: Record<string, Register>;
}

/** One version of one record. */
export interface Revision extends DeletionMarker {
  deleted: boolean;
  /** A deleted record's fields never leave the device. It may keep them, in case the record is brought back. */
  fields: Fields | null;
  /** Null for a record that was never changed, or that comes from a file with none. */
  lineage: Lineage | null;
}

/** Starts the device id of a version that came from a backup, which so loses a tie to the version it was made from. */
export const IMPORTED = '-';

export const isMadeOn = (deviceId: string, { updatedBy }: Version): boolean =>
  updatedBy === deviceId || updatedBy === IMPORTED + deviceId;

// A plain loop, as an import runs this several times for every record.
export function pickFields(from: object | null, wanted: (field: string) => boolean, into: Fields = {}): Fields {
  for (const field in from) if (wanted(field)) into[field] = (from as Fields)[field];
  return into;
}

const BESIDE_FIELDS = new Set(['id', 'updatedAt', 'updatedBy', 'lineage']);

export const fieldsOf = (record: object): Fields => pickFields(record, (field) => !BESIDE_FIELDS.has(field));

export const plainRevision = (record: { id: string } & Version): Revision => ({
  id: record.id,
  updatedAt: record.updatedAt,
  updatedBy: record.updatedBy,
  deleted: false,
  fields: fieldsOf(record),
  lineage: null,
});

export const recordOf = <K extends RecordKind>(kind: K, { id, updatedAt, updatedBy, fields }: Revision): Records[K] =>
  pickFields(fields, (field) => isKnownField(kind, field), { id, updatedAt, updatedBy }) as unknown as Records[K];

export function lineageOf({ lineage, updatedAt, updatedBy, deleted, heirId }: Revision): Lineage {
  if (lineage) return lineage;
  const value: Life = heirId ? { fate: 'merged', heirId } : { fate: deleted ? 'deleted' : 'changed' };
  return {
    since: updatedAt,
    madeBy: updatedBy.startsWith(IMPORTED) ? IMPORTED : updatedBy,
    life: { [ORIGINAL]: { version: updatedAt, at: updatedAt, value } },
    parts: {},
  };
}

export const livesOf = (life: Register<Life>): Life[] => standing(life).flatMap(({ value }) => value ?? []);

/** Whether it holds anything that the user did, though a Replace may have put it back. */
export function wasWorkedOn(revision: Revision): boolean {
  const { life, since, parts } = lineageOf(revision);
  return (
    livesOf(life).some(({ fate }) => fate === 'changed') ||
    Object.values(parts).some((register) => standing(register).some(({ at }) => at > since))
  );
}

/** Whether a record with this life is there, and if not, who took its place. */
export function outcomeOf(life: Register<Life>): Pick<Revision, 'deleted' | 'heirId'> {
  const { fate, heirId } = livesOf(life).reduce(
    (held, next) => (FATES.indexOf(next.fate) >= FATES.indexOf(held.fate) ? next : held),
    { fate: livesOf(life).length ? 'unmade' : 'changed' },
  );
  return { deleted: fate !== 'made' && fate !== 'changed', heirId };
}

/** Of a deleted record, this leaves only that it was deleted, and what its device had seen. */
export const withoutRemains = (revision: Revision): Revision =>
  revision.deleted
    ? { ...revision, fields: null, lineage: revision.lineage && { ...revision.lineage, since: 0, parts: {} } }
    : revision;
