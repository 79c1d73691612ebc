/** Keeps the order of first appearance. Hermes has no `Map.groupBy`. */
export function groupBy<T, Key>(values: Iterable<T>, keyOf: (value: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const value of values) {
    const key = keyOf(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

export const idsOf = (records: readonly { id: string }[]): string[] => records.map(({ id }) => id);

export function byId<T extends { id: string }>(records: Iterable<T>): Map<string, T> {
  const found = new Map<string, T>();
  for (const record of records) found.set(record.id, record);
  return found;
}

interface Memory<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

/** Works each key's value out once. Given a `WeakMap`, it lets go of a value with its key. */
export function remembering<Key, Value>(
  workOut: (key: Key) => Value,
  known: Memory<Key, Value> = new Map(),
): (key: Key) => Value {
  return (key) => {
    const value = known.get(key) ?? workOut(key);
    known.set(key, value);
    return value;
  };
}

/** How many values pass, where all that pass come first. It halves the list, so it tests only a few. */
export function countLeading<T>(values: readonly T[], passes: (value: T) => boolean): number {
  let [low, high] = [0, values.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (passes(values[middle] as T)) low = middle + 1;
    else high = middle;
  }
  return low;
}
