const COUNT = 64;

/** The subfolders of a server's sync folder, `00/` to `63/`. */
export const SHELVES = Array.from({ length: COUNT }, (_, index) => `${String(index).padStart(2, '0')}/`);

/** By the record's id, which is the second part of its file's name. Any other file stays at the top. */
export function shelfOf(name: string): string {
  const [, key, version] = name.split('.');
  if (key === undefined || version === undefined) return '';
  const hash = [...key].reduce((sum, sign) => (sum * 31 + sign.charCodeAt(0)) % 1_000_003, 0);
  return SHELVES[hash % COUNT] ?? '';
}
