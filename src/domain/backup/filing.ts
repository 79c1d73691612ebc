import { z } from 'zod';
import { isObject } from '../common/values';
import { layoutOf } from '../merge/parts';
import { FATES, fieldsOf, pickFields, type Fields, type Lineage, type Revision } from '../merge/revision';
import type { Register } from '../merge/register';
import type { RecordKind } from '../records/kinds';
import { isKnownField, KINDS } from '../records/kindTable';
import { isoTextOf } from '../time/days';
import { hasTime } from '../time/due';
import { checked } from './checking';
import { id, instant } from './fieldSchemas';
import { RECORD_SCHEMAS, type Filed } from './recordSchemas';
import { withDatesMended } from './strayDates';

// Between a record and its spelling in a file, for backups and sync alike.

/** What a file may say beside a record's fields. */
const NOT_FIELDS = ['id', 'updatedAt', 'updatedBy', 'lineage', 'hasTime', 'pdfBase64', '__proto__'];
const LATEST_STAMP = Date.UTC(9999, 0);

const stamp = z.int().min(-LATEST_STAMP).max(LATEST_STAMP);
const register = <Value>(value: z.ZodType<Value>): z.ZodType<Register<Value>> =>
  z.record(
    z.string(),
    z.object({
      version: stamp,
      at: stamp.optional(),
      value: value.optional(),
      restored: z.literal(true).optional(),
      snoozed: stamp.optional(),
    }),
  );

const withLineage = z.object({
  id,
  lineage: z.object({
    of: stamp,
    since: stamp,
    madeBy: z.string(),
    life: register(z.object({ fate: z.enum(FATES), heirId: id.optional() })),
    parts: z.record(z.string(), register(z.union([z.boolean(), z.looseObject({})]))),
  }),
});

/** Another program that changed the record has left its lineage behind, and then the record counts as a whole. */
function lineageIn(given: unknown, updatedAt: number, path: string): Lineage | undefined {
  if (!isObject(given) || !given.lineage) return undefined;
  const { of, ...lineage } = checked(withLineage, given, path).lineage;
  return of === updatedAt ? lineage : undefined;
}

function spellFields(kind: RecordKind, fields: Fields | null): Fields {
  const spelled = { ...fields };
  for (const name of KINDS[kind].instants) {
    const value = spelled[name];
    if (typeof value === 'number') spelled[name] = isoTextOf(value);
  }
  if (kind === 'item' && fields) spelled.hasTime = typeof fields.dueAt === 'string' && hasTime(fields.dueAt);
  return spelled;
}

export const spell = (kind: RecordKind, { id, updatedAt, fields, lineage }: Revision): Fields => ({
  id,
  updatedAt: isoTextOf(updatedAt),
  ...spellFields(kind, fields),
  ...(lineage && { lineage: { of: updatedAt, ...lineage } }),
});

export function revisionOf(filed: Filed<RecordKind>, updatedBy: string): Revision {
  const { id, updatedAt, lineage = null } = filed;
  return { id, updatedAt, updatedBy, deleted: false, fields: fieldsOf(filed), lineage };
}

/** A value that lost for now may yet win, so it must make a sound record too. */
function checkRivals(kind: RecordKind, revision: Revision, path: string): void {
  const layout = layoutOf(kind, revision.id);
  for (const [part, writes] of Object.entries(revision.lineage?.parts ?? {})) {
    for (const { value } of Object.values(writes).filter((write) => write.value)) {
      const fields = layout.assemble(layout.split(revision.fields ?? {}).set(part, value), revision.fields);
      checked<unknown>(RECORD_SCHEMAS[kind], spell(kind, { ...revision, fields }), `${path}.lineage`);
    }
  }
}

/** Checks a record and fills in its defaults. Fields that this release does not know are kept. */
export function readFiled<K extends RecordKind>(kind: K, given: unknown, path: string, version: number): Filed<K> {
  const spelled = version === 1 && isObject(given) ? withDatesMended(given) : given;
  const filed = checked(RECORD_SCHEMAS[kind], spelled, path);
  pickFields(spelled as Fields, (field) => !isKnownField(kind, field) && !NOT_FIELDS.includes(field), filed);
  const lineage = lineageIn(spelled, filed.updatedAt, path);
  if (lineage) checkRivals(kind, revisionOf(Object.assign(filed, { lineage }), ''), path);
  return filed;
}

export function readDeletion(given: unknown, path: string): Pick<Revision, 'id' | 'updatedAt' | 'lineage'> {
  const marker = checked(z.object({ id, updatedAt: instant }), given, path);
  return { ...marker, lineage: lineageIn(given, marker.updatedAt, path) ?? null };
}
