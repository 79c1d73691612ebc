import { meanings, phrases } from '../grammar/phrases';
import { maybe, oneOf, rule, skip, token, type Place, type Term } from '../grammar/terms';
import { textOf, tokensOf } from '../grammar/tokens';
import { ZONE_ABBREVIATIONS, ZONE_PLACES } from '../vocabulary/zones';
import { is } from '../words/named';
import { runsOn } from './boundary';
import { digits } from './numbers';
import type { NamedZone } from './reading';

const abbreviation = meanings(Object.entries(ZONE_ABBREVIATIONS));
const place = meanings(Object.entries(ZONE_PLACES));
const name = oneOf(abbreviation, place);
const sign = meanings([
  [1, '+'],
  [-1, '-'],
]);
const minutes = maybe(rule`: ${digits(2, 2)}`((value) => value));
const LARGEST_OFFSET = 14;

/** "CT scan" and "central station" name no zone, but an abbreviation of three letters always does. */
const isPlain = (found: Place): boolean => found.first.key.length === 3 || !runsOn(found);

const id = oneOf<string>(
  rule`${abbreviation}`((zone, found) => isPlain(found) && zone),
  rule`gmt|utc ${sign} ${digits(1, 2)} ${minutes}`(
    (direction, hours, extra = 0) => hours <= LARGEST_OFFSET && String(direction * (hours + extra / 60)),
  ),
  rule`us? ${name} (standard|daylight|summer)? time zone?`((zone) => zone),
  rule`(حسب|على)? *توقيت (مدينة|دولة)? ${name}`((zone) => zone),
);

const named = rule`${id}`((zone, found): NamedZone => ({ id: zone, words: textOf(tokensOf(found)) }));
const bracket = skip(token(is.bracket));

/** What may follow a time to say whose clock it is on. The user's own clock needs no zone. */
export const zone: Term<{ zone?: NamedZone }> = oneOf(
  rule`${named}`((value) => ({ zone: value })),
  rule`${bracket} ${named} ${bracket}`((value) => ({ zone: value })),
  rule`${phrases('(my|our|local) time|بتوقيتي|بتوقيتنا|بالتوقيت المحلي')}`(() => ({})),
);
