import { isSame } from '../common/values';
import type { RecordKind } from '../records/kinds';
import { isLaterVersion } from '../records/types';
import { layoutOf, registerOf, unchangedSince, type Layout } from './parts';
import { joined, mapWrites, replaced, standing, type Register } from './register';
import { lineageOf, outcomeOf, withoutRemains, type Fields, type Lineage, type Revision } from './revision';
import { settle } from './rivals';

/** Fields that lost to a later change, and must be kept elsewhere. */
export interface Spill {
  fields: Fields;
  /** The same on every device that finds it. */
  key: string;
}

export interface Merged {
  revision: Revision;
  spills: Spill[];
}

type Content = Pick<Revision, 'fields'> & Pick<Lineage, 'since' | 'parts'> & { spills: Spill[] };

/** Each part's register, with a value in every write that stands. */
function opened(layout: Layout, revision: Revision): { parts: string[]; register(part: string): Register } {
  const [lineage, values] = [lineageOf(revision), layout.split(revision.fields ?? {})];
  return {
    parts: [...values.keys(), ...Object.keys(lineage.parts)],
    register(part) {
      const value = values.get(part) ?? layout.absent(part);
      // A release that dropped a field it did not know has not changed it.
      if (value === undefined && !Object.hasOwn(lineage.parts, part)) return {};
      return mapWrites(registerOf(lineage, part), (write) => (write.at === undefined ? write : { value, ...write }));
    },
  };
}

function mergedContent(layout: Layout, later: Revision, earlier: Revision): Content {
  const [newer, older] = [opened(layout, later), opened(layout, earlier)];
  const content: Content = {
    fields: null,
    since: Math.max(lineageOf(later).since, lineageOf(earlier).since),
    parts: {},
    spills: [],
  };
  const values = new Map<string, unknown>();
  for (const part of new Set([...newer.parts, ...older.parts])) {
    const merging = layout.mergingOf(part);
    let register = joined(newer.register(part), older.register(part));
    const rivals = standing(register);
    const value = settle(merging, rivals.length ? rivals : standing(newer.register(part)));
    values.set(part, value ?? layout.split(later.fields ?? {}).get(part));
    if (merging === 'spilling') {
      const lost = rivals.filter((write) => !write.restored && !isSame(write.value, value));
      content.spills.push(...lost.map(({ value, by, version }) => ({ fields: value as Fields, key: by + version })));
      register = mapWrites(register, (write, by) => (by === rivals.at(-1)?.by ? write : replaced(write)));
    }
    if (standing(register).length < 2) register = mapWrites(register, ({ value: _, ...write }) => write);
    if (!isSame(register, unchangedSince(content.since))) content.parts[part] = register;
  }
  return { ...content, fields: layout.assemble(values, later.fields) };
}

function contentOf(revision: Revision): Content {
  const { since, parts } = lineageOf(revision);
  return { fields: revision.fields, since, parts, spills: [] };
}

function combined(layout: Layout, later: Revision, earlier: Revision): Merged {
  const { fields, spills, ...content } =
    later.fields && earlier.fields ? mergedContent(layout, later, earlier) : contentOf(later.fields ? later : earlier);
  if (!later.lineage && !earlier.lineage) return { revision: { ...later, fields }, spills };
  const life = joined(lineageOf(later).life, lineageOf(earlier).life);
  const { deleted, heirId } = outcomeOf(life);
  const madeBy = [later, earlier].flatMap(({ lineage }) => lineage?.madeBy ?? []).sort();
  const lineage = { ...content, life, madeBy: madeBy.at(-1) ?? '' };
  return { revision: { ...later, deleted: deleted || !fields, heirId, fields, lineage }, spills };
}

function saysTheSame(layout: Layout, a: Revision, b: Revision): boolean {
  const [first, second] = [a, b].map((revision) => {
    const shared = withoutRemains({ ...revision, lineage: lineageOf(revision) });
    return [shared.deleted, shared.lineage, Object.fromEntries(layout.split(shared.fields ?? {}))];
  });
  return isSame(first, second);
}

/**
 * Two versions of one record as one, part by part, in whatever order and however often they meet. If that is news to
 * the later of them, it is a new version, by `deviceId`.
 */
export function merge(kind: RecordKind, own: Revision, other: Revision, deviceId: string): Merged {
  const layout = layoutOf(kind, own.id);
  const [later, earlier] = isLaterVersion(other, own) ? [other, own] : [own, other];
  const addsAField = Object.keys(earlier.fields ?? {}).some((field) => later.fields && !(field in later.fields));
  if (!later.lineage && !earlier.lineage && !addsAField) return { revision: later, spills: [] };
  const { revision, spills } = combined(layout, later, earlier);
  if (saysTheSame(layout, revision, later)) return { revision, spills };
  const version = { updatedAt: later.updatedAt + 1, updatedBy: deviceId };
  return { revision: { ...revision, ...version }, spills };
}
