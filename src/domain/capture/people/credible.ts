import type { Cue } from '../cues/cue';
import { startsAt } from '../grammar/phrases';
import { parties } from '../vocabulary';
import { is, looks } from '../words/named';
import { isAcronym, isCapitalised } from '../words/wordClasses';
import type { Mention } from './mentions';
import { hasNameShape, isProductOrPlace } from './names';

/** A cue takes any word in the place of its party, to find the direction. Only some of those are people. */
export function isCredible({ kind, first, next, name, fits }: Mention, { weight, spoken }: Cue): boolean {
  if (fits.length > 0) return true;
  if (kind === 'wordlike') return !is.modalName(first) || isCapitalised(first) || is.modalName(next) || is.to(next);
  if (kind !== 'unknown') return true;
  const last = next.previous;
  const isWeak = weight === 'hint' && !spoken;
  if (last !== first && startsAt(parties.role, last)) return true;
  if (first.kind === 'arabic')
    return looks.definite(first)
      ? !isWeak && (weight === 'explicit' || spoken === true || looks.arabicTrade(first))
      : hasNameShape(name);
  if (startsAt(parties.article, first))
    return weight === 'explicit' || spoken === true || (looks.trade(last) && !isAcronym(last));
  return !isProductOrPlace(first) && !isAcronym(first) && (!isWeak || isCapitalised(first));
}
