import type { RecordKind } from '../records/kinds';
import { withFate, partsThatDiffer, rewritten, type Author } from './changing';
import { merge } from './merging';
import { layoutOf, registerOf } from './parts';
import { ORIGINAL, standing, type Register, type Write } from './register';
import { lineageOf, type Revision } from './revision';

export interface Restoring {
  /** Which of the parts that differ go back, given how each stands now. */
  parts(part: string, register: Register): boolean;
  /** The user asked for this very record, so it outlives a deletion elsewhere. */
  chosen: boolean;
}

/**
 * Puts a record back as `target` has it. That replaces all that this device has seen, yet each value ranks as it did
 * when it was first written, so it undoes nothing that was done elsewhere since.
 */
export function restored(
  kind: RecordKind,
  was: Revision | undefined,
  target: Revision,
  { parts: wanted, chosen }: Restoring,
  author: Author,
): Revision {
  if (!was) return target;
  const { revision } = merge(kind, was, target, author.deviceId);
  const current = revision.fields ? revision : { ...revision, fields: target.fields };
  const layout = layoutOf(kind, target.id);
  const [values, targetValues] = [layout.split(current.fields ?? {}), layout.split(target.fields ?? {})];
  const writes = new Map<string, Omit<Write, 'version'>>();
  for (const part of partsThatDiffer(kind, target.id, current.fields, target.fields)) {
    const value = targetValues.get(part) ?? layout.absent(part);
    if (value === undefined || !wanted(part, registerOf(lineageOf(current), part))) continue;
    const { at = 0, snoozed } = standing(registerOf(lineageOf(target), part)).at(-1) ?? {};
    values.set(part, value);
    writes.set(part, { at, snoozed, restored: true });
  }
  if (!writes.size && !current.deleted) return current;
  const life = { fate: chosen ? 'changed' : 'made' } as const;
  return rewritten(current, { fields: layout.assemble(values, current.fields), writes, life, restored: true }, author);
}

/** Whether the user has left it alone since it came from a backup. */
export const isAsImported = <Value>(register: Register<Value>): boolean =>
  standing(register).every(({ by, restored }) => restored || by === ORIGINAL);

/** Takes back the change from `before` to `after`. A part that has changed again since is left as it is. */
export function undone(
  kind: RecordKind,
  current: Revision,
  { before, after }: { before: Revision | undefined; after: Revision },
  author: Author,
): Revision {
  if (!before || before.deleted) return current.deleted ? current : withFate(current, { fate: 'unmade' }, author);
  if (current.deleted && !after.deleted) return current;
  const touched = new Set(partsThatDiffer(kind, current.id, before.fields, after.fields));
  const changedAgain = new Set(current.fields && partsThatDiffer(kind, current.id, after.fields, current.fields));
  const parts = (part: string): boolean => touched.has(part) && !changedAgain.has(part);
  return restored(kind, current, before, { parts, chosen: true }, author);
}
