import type { Token } from '../grammar/tokens';
import { commandClass, guessedDialectVerb, knownArabicVerb, verbalNounClass } from './arabicVerbs';
import { englishVerb, type VerbClass } from './englishVerbs';
import { isContent, opensClause } from './wordClasses';

/** What kind of action a word names, in either language. */
export function verbClassOf(token: Token): VerbClass | undefined {
  if (token.kind !== 'arabic') {
    // Whatever opens a sentence or follows "I'll" is likely a verb, even one that no list has.
    const standsAsVerb = isContent(token) && (opensClause(token) || /^('ll|will|to|must|'d)$/.test(token.previous.key));
    return englishVerb(token)?.verbClass ?? (standsAsVerb ? 'other' : undefined);
  }
  const asNoun = verbalNounClass(token.key) ?? verbalNounClass(token.key.replace(/^[بلو]/, ''));
  return (
    knownArabicVerb(token)?.verbClass ??
    asNoun ??
    (opensClause(token) || /^(رح|بدي|لازم)$/.test(token.previous.key) ? commandClass(token) : undefined)
  );
}
