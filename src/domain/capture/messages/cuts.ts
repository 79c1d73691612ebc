import { startsAt } from '../grammar/phrases';
import { tokenise, tokensOf, type Token } from '../grammar/tokens';
import { calendar, parties } from '../vocabulary';
import { isContent, isGivenName } from '../words/wordClasses';
import * as say from './vocabulary';

/** A place where one promise may end and another start. */
export interface Cut {
  /** Where the words before it end, and where those after it start. */
  before: number;
  after: number;
  kind: 'stop' | 'join' | 'contrast';
}

function isStop({ previous, next, key }: Token): boolean {
  if (!/^[.!?;]/.test(key) || next.glued) return false;
  const isInitial = previous.key.length === 1 && previous.kind !== 'number' && previous.kind !== 'mark';
  const isShortened =
    isInitial ||
    startsAt(parties.honorific, previous) ||
    (next.kind === 'number' && (startsAt(calendar.months, previous) || say.isNumberSign(previous)));
  // "…at 3 p.m. Then…"
  return key !== '.' || !isShortened || (previous.key === 'm' && /^[A-Z]/.test(next.raw));
}

function cutAt(token: Token): Cut | null {
  const { start, next, raw, previous } = token;
  if (previous.kind === 'edge') return null;
  if (isStop(token)) return { before: start + raw.length, after: next.start, kind: 'stop' };
  const joined = say.joins(token).at(-1);
  if (joined) return { before: start, after: joined.next.start, kind: 'join' };
  const contrasted = say.contrasts(token).at(-1);
  if (contrasted) return { before: start, after: contrasted.next.start, kind: 'contrast' };
  if (isContent(previous) && startsAt(say.opensOwnPledge, token))
    return { before: start, after: start, kind: 'contrast' };
  if (/^[,/|]$/.test(token.key) && !next.glued) return { before: start, after: next.start, kind: 'join' };
  const hasWaw = /^و[ء-ي]{2}/.test(raw) && !isGivenName(token.key) && !say.isOwnSubject(previous);
  return hasWaw ? { before: start, after: start + 1, kind: 'join' } : null;
}

/** Cuts that touch (", and then") are one, of the strongest kind. Words in quotes or brackets are never cut. */
export function cutsIn(text: string): Cut[] {
  const cuts: Cut[] = [];
  let isQuoted = false;
  for (const token of tokensOf(tokenise(text))) {
    if (/^["“”«»()]$/.test(token.raw)) isQuoted = token.raw === '"' ? !isQuoted : /[“«(]/.test(token.raw);
    const cut = isQuoted ? null : cutAt(token);
    const last = cuts.at(-1);
    if (!cut || cut.after >= text.length) continue;
    if (!last || last.after < token.start) cuts.push(cut);
    else if (cut.after > last.after)
      Object.assign(last, {
        after: cut.after,
        kind: last.kind === 'join' ? cut.kind : last.kind,
      });
  }
  return cuts;
}
