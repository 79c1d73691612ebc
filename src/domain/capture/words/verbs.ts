import type { Token } from '../grammar/tokens';
import { commandClass, knownArabicVerb, verbalNounClass } from './arabicVerbs';
import { englishVerb, type VerbClass } from './englishVerbs';
import { opensClause } from './wordClasses';

/** What kind of action a word names, in either language. */
export function verbClassOf(token: Token): VerbClass | undefined {
  if (token.kind !== 'arabic') return englishVerb(token)?.verbClass;
  const asNoun = verbalNounClass(token.key) ?? verbalNounClass(token.key.replace(/^[بلو]/, ''));
  return (
    knownArabicVerb(token)?.verbClass ??
    asNoun ??
    (opensClause(token) || /^(رح|بدي|لازم)$/.test(token.previous.key) ? commandClass(token) : undefined)
  );
}
