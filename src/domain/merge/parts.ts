import { remembering } from '../common/collections';
import { orderedJson } from '../common/values';
import type { RecordKind } from '../records/kinds';
import { KINDS, LIST_SETTINGS, type Merging } from '../records/kindTable';
import { ORIGINAL, type Register } from './register';
import type { Fields, Lineage } from './revision';

/** How the records of one kind divide into parts, each of which changes on its own. */
export interface Layout {
  mergingOf(part: string): Merging;
  /** A part's value is its fields. A member of a list is named `FIELD:JSON`, and its value is `true`. */
  split(fields: Fields): Map<string, unknown>;
  /** What is counted stays as `from` has it. */
  assemble(parts: ReadonlyMap<string, unknown>, from: Fields | null): Fields;
  /** The value of a part that `split` did not give. */
  absent(part: string): false | undefined;
}

function layoutFrom(table: Record<string, Merging | { with: string }>): Layout {
  const rules = new Map(Object.entries(table));
  const fieldOf = (part: string): string => part.split(':', 1)[0] ?? part;
  const isMember = (part: string): boolean => rules.get(fieldOf(part)) === 'members';
  return {
    absent: (part) => (isMember(part) ? false : undefined),
    mergingOf(part) {
      const rule = rules.get(fieldOf(part));
      return typeof rule === 'string' ? rule : 'latest';
    },
    split(fields) {
      const parts = new Map<string, unknown>();
      for (const [field, value] of Object.entries(fields)) {
        const rule = rules.get(field);
        const part = typeof rule === 'object' ? rule.with : field;
        if (rule === 'members') for (const each of value as unknown[]) parts.set(`${field}:${orderedJson(each)}`, true);
        else if (rule !== 'counted') parts.set(part, { ...(parts.get(part) as Fields), [field]: value });
      }
      return parts;
    },
    assemble(parts, from) {
      const fields: Fields = {};
      for (const [field, rule] of rules) {
        if (rule === 'members') fields[field] = [];
        if (rule === 'counted') fields[field] = from?.[field] ?? 0;
      }
      for (const [part, value] of parts) {
        if (!isMember(part)) Object.assign(fields, value);
        else if (value) (fields[fieldOf(part)] as unknown[]).push(JSON.parse(part.slice(fieldOf(part).length + 1)));
      }
      return fields;
    },
  };
}

const layoutOfKind = remembering((kind: RecordKind) => layoutFrom(KINDS[kind].fields));
const LIST_SETTING = layoutFrom({ value: 'members' });

export const layoutOf = (kind: RecordKind, id: string): Layout =>
  kind === 'setting' && LIST_SETTINGS.includes(id) ? LIST_SETTING : layoutOfKind(kind);

export const unchangedSince = (since: number): Register => ({ [ORIGINAL]: { version: since, at: since } });

export const registerOf = ({ since, parts }: Lineage, part: string): Register => ({
  ...unchangedSince(since),
  ...(Object.hasOwn(parts, part) && parts[part]),
});
