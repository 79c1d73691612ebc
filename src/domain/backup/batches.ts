import type { RecordKind } from '../records/kinds';

/** Each kind comes after those it points at, but for PDFs, which are large and must not hold up the rest. */
export const KINDS_IN_ORDER: RecordKind[] = [
  'setting',
  'person',
  'item',
  'postponement',
  'followUp',
  'pastState',
  'folder',
  'note',
  'pdf',
];

const HEAVY_BATCH_SIZES: Partial<Record<RecordKind, number>> = { note: 20, pdf: 1 };

/** Splits work on one kind of record, so that only so much is in memory, or in one statement, at a time. */
export function inBatches<T>(kind: RecordKind, all: readonly T[], usualSize: number): T[][] {
  const size = HEAVY_BATCH_SIZES[kind] ?? usualSize;
  return Array.from({ length: Math.ceil(all.length / size) }, (_, index) =>
    all.slice(index * size, (index + 1) * size),
  );
}
