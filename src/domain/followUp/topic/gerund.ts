import { tokenise, tokensOf } from '../../capture/grammar/tokens';
import { isBaseVerb } from '../../capture/words/englishVerbs';
import { isCommand } from './englishShapes';

/** One short syllable, or a last one that is stressed: "drop", "reset", "submit". */
const DOUBLES_LAST_LETTER = /^(re|un)?([^aeiou]+|qu)[aeiou][^aeiouwxy]$|(mit|[^f]fer|cel|rol|gin)$|^(forget|babysit)$/;

function gerund(verb: string): string {
  if (/^[A-Z]+$/.test(verb)) return `${verb}ing`;
  if (DOUBLES_LAST_LETTER.test(verb)) return `${verb}${verb.slice(-1)}ing`;
  return `${verb.replace(/ie$/, 'y').replace(/(..?[^eoy])e$/, '$1')}ing`;
}

/** "print and sign the lease" becomes "printing and signing the lease". */
export const asGerund = (action: string): string =>
  tokensOf(tokenise(action))
    .filter(
      (word) => word.previous.kind === 'edge' || (word.previous.key === 'and' && isBaseVerb(word) && isCommand(word)),
    )
    .reduceRight((text, { start, raw }) => text.slice(0, start) + gerund(raw) + text.slice(start + raw.length), action);
