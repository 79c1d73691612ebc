import type { Instant } from '../time/days';

/** One device's last change to one part of a record. */
export interface Write<Value = unknown> {
  /** The `updatedAt` that it gave the record, which only ever rises. */
  version: Instant;
  /** When it counts from. Left out once a change that had seen it took its place. */
  at?: Instant;
  /** Stored only while another change stands beside it. Otherwise the record holds it. */
  value?: Value;
  /** It put an earlier value back, and `at` is that value's. */
  restored?: true;
  /** It was a Snooze, of a date that was last chosen at this time. */
  snoozed?: Instant;
}

/** By device id. Changes that were made without sight of each other all stand, until the next one replaces them. */
export type Register<Value = unknown> = Record<string, Write<Value>>;

export type Standing<Value = unknown> = Write<Value> & { at: Instant; by: string };

/** In place of a device id: the value that the record came with. */
export const ORIGINAL = '';

/** The latest last. A tie goes to the larger device id. */
export const standing = <Value>(register: Register<Value>): Standing<Value>[] =>
  Object.entries(register)
    .flatMap(([by, write]) => (write.at === undefined ? [] : { ...write, at: write.at, by }))
    .sort((a, b) => a.at - b.at || (a.by < b.by ? -1 : 1));

export const mapWrites = <Value>(
  register: Register<Value>,
  change: (write: Write<Value>, by: string) => Write<Value>,
): Register<Value> => Object.fromEntries(Object.entries(register).map(([by, write]) => [by, change(write, by)]));

export const replaced = <Value>({ version }: Write<Value>): Write<Value> => ({ version });

export const overwritten = <Value>(register: Register<Value>, by: string, write: Write<Value>): Register<Value> => ({
  ...mapWrites(register, replaced),
  [by]: write,
});

/** Each device's last change, replaced if either side knows that it was. A full tie goes to `later`. */
export function joined<Value>(later: Register<Value>, earlier: Register<Value>): Register<Value> {
  const writes = new Map(Object.entries(later));
  for (const [by, write] of Object.entries(earlier)) {
    const { version = -Infinity } = writes.get(by) ?? {};
    if (write.version > version || (write.version === version && write.at === undefined)) writes.set(by, write);
  }
  return Object.fromEntries(writes);
}
