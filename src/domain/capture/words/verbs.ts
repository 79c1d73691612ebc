import type { Token } from '../grammar/tokens';
import { knownArabicVerb, verbalNounClass } from './arabicVerbs';
import { englishVerb, type VerbClass } from './englishVerbs';

/** What kind of action a word names, in either language. */
export const verbClassOf = (token: Token): VerbClass | undefined =>
  token.kind === 'arabic'
    ? (knownArabicVerb(token)?.verbClass ??
      verbalNounClass(token.key) ??
      verbalNounClass(token.key.replace(/^[بلو]/, '')))
    : englishVerb(token)?.verbClass;
