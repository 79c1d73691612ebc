import { phrases, startsAt } from '../../grammar/phrases';
import { ahead, oneOf, rule, token, when, type Term } from '../../grammar/terms';
import { isWord, type Token } from '../../grammar/tokens';
import { isUnknownWord } from '../../people/names';
import { subject } from '../../people/party';
import { links } from '../../vocabulary';
import * as say from '../../vocabulary/en/cues';
import { englishVerb, isBaseVerb, type EnglishVerb } from '../../words/englishVerbs';
import { is } from '../../words/named';
import { isGivenName, opensClause } from '../../words/wordClasses';

export const opening = when(opensClause);

/** A word that no list has is a verb before a determiner: "notarise the deed". */
export const isCommand = (word: Token): boolean =>
  isBaseVerb(word) ||
  (word.kind === 'latin' && isUnknownWord(word) && !isGivenName(word.key) && startsAt(links.determiner, word.next));

export const beforeVerb = when(isCommand);

export const beforeForm = (form: EnglishVerb['form']): Term<EnglishVerb> =>
  ahead(rule`${token(isWord)}`((word) => englishVerb(word)?.form === form && englishVerb(word)));

export const namesMe = phrases(say.I);

/** The user as subject, said or left out: "I need to", "need to". */
export const me = oneOf(namesMe, opening);
const adverbs = phrases(say.ADVERBS);
// In "an editor's meeting" the 's is no verb.
export const them = oneOf(
  rule`${subject} ${adverbs}`((who, { next }) => !(is.possessive(next) && is.occasion(next.next)) && who),
  rule`${opening} ${subject} -|:|, ${adverbs}`((who) => who),
);
export const toMe = phrases('me|us');
export const promised = phrases(say.PROMISED);
