import type { z } from 'zod';
import { isObject } from '../common/values';
import { LIMITS } from '../records/limits';
import { BackupError, FIELD_PROBLEMS, type FieldFault } from './faults';

/** In characters. It is far more than the app lets anyone type, as notes from several devices can be joined. */
const ROOM = 250_000;
const ROOM_PER_VALUE = 100;
const MORE_ROOM = new Map([
  ['lineage', 8 * ROOM],
  ['strokesJson', LIMITS.pdfBytes],
  // A PDF's own schema checks its size.
  ['pdfBase64', Infinity],
  ['base64', Infinity],
]);

/** Stops at once at a value that is too large, where a schema would first go through all of it. */
function fits(value: unknown, room: number): boolean {
  let left = room;
  for (const waiting = [value]; waiting.length && left >= 0;) {
    const next = waiting.pop();
    const inside: unknown[] = Array.isArray(next) ? next : isObject(next) ? Object.entries(next).flat() : [];
    left -= typeof next === 'string' ? next.length : inside.length * ROOM_PER_VALUE;
    if (left >= 0) for (const each of inside) waiting.push(each);
  }
  return left >= 0;
}

function refuse(problem: FieldFault['problem'], value: unknown, path: string, field?: string): never {
  const id = isObject(value) && typeof value.id === 'string' ? value.id : undefined;
  throw new BackupError({ problem, path: field && isObject(value) ? `${path}.${field.slice(0, 60)}` : path, id });
}

function refuseOversize(value: unknown, path: string): void {
  const fields = isObject(value) ? value : { '': value };
  for (const field in fields) {
    const given = fields[field];
    const isPlainlySmall = !given || (typeof given === 'string' && given.length <= ROOM);
    if (!isPlainlySmall && !fits(given, MORE_ROOM.get(field) ?? ROOM)) refuse('tooLong', value, path, field);
  }
}

/** Gives the value as the schema reads it, or refuses the file at its first fault. */
export function checked<T>(schema: z.ZodType<T>, value: unknown, path: string): T {
  refuseOversize(value, path);
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue?.path[0]?.toString();
  const given = field && isObject(value) ? value[field] : value;
  const named = FIELD_PROBLEMS.find((name) => name === issue?.message);
  return refuse(named ?? (given === undefined || given === null ? 'missing' : 'invalid'), value, path, field);
}

/** A missing list is empty. `read` gives null for a record that is passed over. */
export function checkedList<T extends { id: string }>(
  file: Record<string, unknown>,
  name: string,
  read: (value: unknown, path: string) => T | null,
): T[] {
  const list = file[name] ?? [];
  if (!Array.isArray(list)) return refuse('invalid', null, name);
  const byId = new Map<string, T>();
  list.forEach((value: unknown, index) => {
    const record = read(value, `${name}[${index}]`);
    if (record && byId.has(record.id)) refuse('duplicate', record, `${name}[${index}]`, 'id');
    if (record) byId.set(record.id, record);
  });
  return [...byId.values()];
}
