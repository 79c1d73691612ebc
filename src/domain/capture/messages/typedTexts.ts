import { tokenise, tokensOf } from '../grammar/tokens';
import { knownArabicVerb, refersBack } from '../words/arabicVerbs';
import { is } from '../words/named';

/** "Review it" and أراجعها mean nothing without the words before them. */
function pointsBack(title: string): boolean {
  const [verb, object, ...rest] = tokensOf(tokenise(title));
  const arabic = verb && knownArabicVerb(verb);
  return arabic ? refersBack(arabic) : !!object && is.backReference(object) && rest.length < 3;
}

/**
 * Shares the typed text out among the rows that are saved, so that no word is lost. A row that is not saved goes with
 * the saved one above it, or else with the first. Words are stored twice only where a title points back at them.
 */
export function shareTypedText(rows: readonly { typed: string; isSaved: boolean; title?: string }[]): string[] {
  const shares: string[][] = [];
  const leading: string[] = [];
  let above: string[] = [];
  for (const { typed, isSaved, title = '' } of rows) {
    const context = shares.length > 0 && isSaved && pointsBack(title) ? above : [];
    if (isSaved) shares.push([...leading.splice(0), ...context, typed]);
    else (shares.at(-1) ?? leading).push(typed);
    if (isSaved && !context.length) above = [typed];
  }
  return shares.map((lines) => lines.join('\n'));
}
