import { z } from 'zod';
import { BackupError, FIELD_PROBLEMS } from './faults';

export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Gives the value as the schema reads it, or refuses the file at its first fault. */
export function checked<T>(schema: z.ZodType<T>, value: unknown, path: string): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue?.path[0]?.toString();
  const given = field && isObject(value) ? value[field] : value;
  throw new BackupError({
    problem:
      FIELD_PROBLEMS.find((name) => name === issue?.message) ??
      (given === undefined || given === null ? 'missing' : 'invalid'),
    path: field && isObject(value) ? `${path}.${field}` : path,
    id: isObject(value) && typeof value.id === 'string' ? value.id : undefined,
  });
}

const anyList = z.array(z.unknown()).nullish();

/** A missing list is empty. Records that are not `wanted` are passed over unchecked. */
export function checkedList<T extends { id: string }>(
  file: Record<string, unknown>,
  name: string,
  schema: z.ZodType<T>,
  wanted: (record: unknown) => boolean = () => true,
): T[] {
  const byId = new Map<string, T>();
  checked(anyList, file[name], name)?.forEach((value, index) => {
    if (!wanted(value)) return;
    const record = checked(schema, value, `${name}[${index}]`);
    if (byId.has(record.id))
      throw new BackupError({ problem: 'duplicate', path: `${name}[${index}].id`, id: record.id });
    byId.set(record.id, record);
  });
  return [...byId.values()];
}
