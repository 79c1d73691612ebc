import { phrases } from '../../grammar/phrases';
import { maybe, oneOf, rule, when } from '../../grammar/terms';
import { subject, type Party } from '../../people/party';
import * as say from '../../vocabulary/ar/cues';
import { hasConjunction, opensClause } from '../../words/wordClasses';
import type { Cue, CueVerb } from '../cue';

export const opening = when((word) => opensClause(word) || hasConjunction(word));

/** A party that opens its clause. Later on, an unknown word is likelier to be a noun. */
export const topic = oneOf(rule`${opening} ${subject}`((who) => who));

export const that = maybe(phrases(say.THAT));
export const must = phrases(say.MUST);
export const iWant = phrases(say.I_WANT);
export const theyWant = phrases(say.THEY_WANT);
export const theySaid = phrases(say.THEY_SAID);

export const spoken = (party: Party | undefined, verb?: CueVerb): Partial<Cue> => ({ party, verb, spoken: true });
