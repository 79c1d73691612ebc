/**
 * Shares the typed text out among the rows that are saved, so that no word is lost and none is stored twice. A row that
 * is not saved goes with the saved one above it, or else with the first.
 */
export function shareTypedText(rows: readonly { typed: string; isSaved: boolean }[]): string[] {
  const shares: string[][] = [];
  const leading: string[] = [];
  for (const { typed, isSaved } of rows) {
    if (isSaved) shares.push([...leading.splice(0), typed]);
    else (shares.at(-1) ?? leading).push(typed);
  }
  return shares.map((lines) => lines.join('\n'));
}
