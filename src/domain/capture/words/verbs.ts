import { wordSet } from '../grammar/phrases';
import type { Token } from '../grammar/tokens';
import { BEFORE_BARE_STEM } from '../vocabulary/ar/cues';
import { commandClass, guessedDialectVerb, knownArabicVerb, verbalNounClass } from './arabicVerbs';
import { englishVerb, type VerbClass } from './englishVerbs';
import { isContent, opensClause } from './wordClasses';

const leadsToVerb = wordSet("'ll will to must 'd", BEFORE_BARE_STEM);

/** What kind of action a word names, in either language. */
export function verbClassOf(token: Token): VerbClass | undefined {
  // What opens a sentence or follows "I'll" is likely a verb, even one that no list has.
  const standsAsVerb = isContent(token) && (opensClause(token) || leadsToVerb(token.previous));
  if (token.kind !== 'arabic') return englishVerb(token)?.verbClass ?? (standsAsVerb ? 'other' : undefined);
  const listed =
    knownArabicVerb(token)?.verbClass ?? verbalNounClass(token.key) ?? verbalNounClass(token.key.replace(/^[بلو]/, ''));
  return listed ?? (standsAsVerb ? (commandClass(token) ?? guessedDialectVerb(token)?.verbClass) : undefined);
}
