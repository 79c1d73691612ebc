// The rule of domain/backup/strayDates, as it stood for this release.

/** `madeAt` is in milliseconds. It is NULL for a date that stands for nothing. */
function mended(due: string, madeAt: string): string {
  const swappedIn = (year: string): string => `(${year} || substr(${due}, 8, 3) || substr(${due}, 5, 3))`;
  const made = `date(${madeAt} / 1000, 'unixepoch', '-1 day')`;
  const year = `max(substr(${due}, 1, 4), substr(${made}, 1, 4))`;
  const swapped = swappedIn(`(${year} + (${swappedIn(year)} < ${made}))`);
  const minutes = `'+' || substr(${due}, 15, 2) || ' minutes'`;
  return `CASE
    WHEN ${due} >= '9999' THEN '9998-12-31'
    WHEN substr(${due}, 6, 2) NOT BETWEEN '01' AND '12' THEN iif(date(${swapped}, '+0 days') = ${swapped}, ${swapped}, NULL)
    WHEN substr(${due}, 15, 1) > '5' THEN strftime('%Y-%m-%dT%H:%M:%fZ', substr(${due}, 1, 14) || '00', ${minutes})
    ELSE ${due} END`;
}

const isStray = (due: string): string =>
  `(${due} >= '9999' OR substr(${due}, 6, 2) NOT BETWEEN '01' AND '12' OR substr(${due}, 15, 1) > '5')`;

export const MENDED_DATES = `
UPDATE items SET due_at = ${mended('due_at', 'created_at')} WHERE ${isStray('due_at')};
UPDATE postponements SET
  from_due_at = ${mended('from_due_at', 'at')},
  to_due_at = coalesce(${mended('to_due_at', 'at')}, date(at / 1000, 'unixepoch'))
  WHERE ${isStray('from_due_at')} OR ${isStray('to_due_at')};
`;
