import { isSame } from '../common/values';
import type { RecordKind } from '../records/kinds';
import type { Version } from '../records/types';
import type { Instant } from '../time/days';
import { layoutOf, registerOf } from './parts';
import { ORIGINAL, overwritten, standing, type Register, type Write } from './register';
import { lineageOf, outcomeOf, type Fields, type Life, type Lineage, type Revision } from './revision';

// What a change on this device does to a record's lineage.

/** How a change ranks against those that it has not seen. */
export interface Manner {
  /** When it counts from, if not now. */
  at?: Instant;
  snooze?: boolean;
  /** It is the app's own doing, and gives way to anything that the user did. */
  yields?: boolean;
}

export interface Author extends Manner {
  deviceId: string;
  now: Instant;
}

/** Later than the version it changes, even when this device's clock is behind. */
const versionAfter = (previous: Version | undefined, { now, deviceId }: Author): Version => ({
  updatedAt: previous ? Math.max(now, previous.updatedAt + 1) : now,
  updatedBy: deviceId,
});

/** The start of a record that two devices may each make under one id, so that neither's making outranks anything. */
const unborn = (id: string, { now, deviceId }: Author): Revision => ({
  id,
  updatedAt: now - 1,
  updatedBy: deviceId,
  deleted: true,
  fields: null,
  lineage: { since: 0, madeBy: deviceId, life: {}, parts: {} },
});

interface Rewrite {
  fields: Fields | null;
  /** By part: what its write says besides its version. */
  writes: Map<string, Omit<Write, 'version'>>;
  /** Left out, the record's life is as it was. */
  life?: Life;
  restored?: true;
}

export function rewritten(current: Revision, { fields, writes, life, restored }: Rewrite, author: Author): Revision {
  const version = versionAfter(current, author);
  const write = <Value>(register: Register<Value>, rest: Omit<Write<Value>, 'version'>): Register<Value> =>
    overwritten(register, author.deviceId, { version: version.updatedAt, ...rest });
  const before = lineageOf(current);
  const lineage: Lineage = { ...before, parts: { ...before.parts } };
  for (const [part, rest] of writes) lineage.parts[part] = write(registerOf(before, part), rest);
  if (life) lineage.life = write(before.life, { at: author.now, value: life, restored });
  return { id: current.id, ...version, ...outcomeOf(lineage.life), fields, lineage };
}

export function partsThatDiffer(kind: RecordKind, id: string, from: Fields | null, to: Fields | null): string[] {
  const [before, after] = [layoutOf(kind, id).split(from ?? {}), layoutOf(kind, id).split(to ?? {})];
  return [...new Set([...after.keys(), ...before.keys()])].filter((part) => !isSame(before.get(part), after.get(part)));
}

/** Gives a record these fields, over those that it has. It makes the record, or brings it back, if need be. */
export function changed(kind: RecordKind, id: string, was: Revision | undefined, to: Fields, author: Author): Revision {
  if (!was && kind !== 'setting')
    return { id, ...versionAfter(was, author), deleted: false, fields: to, lineage: null };
  const current = was ?? unborn(id, author);
  const fields = { ...current.fields, ...to };
  const parts = partsThatDiffer(kind, id, current.fields, fields);
  if (!parts.length && !current.deleted) return isSame(fields, current.fields) ? current : { ...current, fields };

  function writeTo(part: string): Omit<Write, 'version'> {
    if (author.yields) return { at: 0 };
    const last = standing(registerOf(lineageOf(current), part)).at(-1);
    const at = Math.max(author.at ?? author.now, (last?.at ?? -Infinity) + 1);
    if (!author.snooze || layoutOf(kind, id).mergingOf(part) !== 'due') return { at };
    return { at, snoozed: last && last.by !== ORIGINAL ? (last.snoozed ?? last.at) : 0 };
  }
  const fate = author.yields ? 'made' : 'changed';
  const life: Life | undefined = current.deleted || !author.yields ? { fate } : undefined;
  return rewritten(current, { fields, writes: new Map(parts.map((part) => [part, writeTo(part)])), life }, author);
}

export const withFate = (current: Revision, life: Life, author: Author, restored?: true): Revision =>
  rewritten(current, { fields: current.fields, writes: new Map(), life, restored }, author);

/**
 * A record that follows from `source`, as another device may make it too. Where the two differ, each part is that of
 * the one whose source had the later change.
 */
export function derived(
  kind: RecordKind,
  { id, fields }: { id: string; fields: Fields },
  was: Revision | undefined,
  source: Revision | undefined,
  author: Author,
): Revision {
  if (was && !was.deleted) return was;
  if (was?.fields) return changed(kind, id, was, fields, { ...author, yields: true });
  const start = was ?? unborn(id, author);
  const inherited = Object.entries(source?.lineage?.parts ?? {}).map(([part, register]): [string, Register] => {
    const version = Math.max(0, ...standing(register).map((last) => (last.by === ORIGINAL ? last.version : last.at)));
    return [part, { [ORIGINAL]: { version, at: 0 } }];
  });
  const parts = Object.fromEntries(inherited.filter(([, register]) => register[ORIGINAL]?.version));
  const lineage = { ...lineageOf(start), since: 0, parts };
  return rewritten({ ...start, lineage }, { fields, writes: new Map(), life: { fate: 'made' } }, author);
}

/** Changes within a millisecond are stamped a little after it. */
const STAMP_SLACK_MS = 1000;

/** Whether the user changed a part between two times. A stamp after `now` is from a wrong clock, and says nothing. */
export const wasChangedSince = (revision: Revision, part: string, since: Instant, now: Instant): boolean =>
  standing(registerOf(lineageOf(revision), part)).some(
    ({ by, at }) => by !== ORIGINAL && at > since + STAMP_SLACK_MS && at <= now + STAMP_SLACK_MS,
  );
