import { phrases, startsAt, wordSet } from '../grammar/phrases';
import { ahead, maybe, oneOf, rule, token, when, type Term } from '../grammar/terms';
import { isWord, type Token } from '../grammar/tokens';
import { mention } from '../people/mentions';
import { isUnknownWord } from '../people/names';
import { party, source, subject } from '../people/party';
import { links } from '../vocabulary';
import * as say from '../vocabulary/en/cues';
import { VERBS_THAT_ARE_NOUNS } from '../vocabulary/en/verbs';
import { englishVerb, isBaseVerb, isPastVerb, type EnglishVerb } from '../words/englishVerbs';
import { isContent, isFunctionWord, isGivenName, isPause, isWordlikeName, opensClause } from '../words/wordClasses';
import { mine, theirs, thing, type Cue } from './cue';

const isAlsoNoun = wordSet(VERBS_THAT_ARE_NOUNS);
/** Chasing someone is the user's task, unless the sentence goes on to say what they owe. */
const isChasing = wordSet('chase nudge remind');
const opening = when(opensClause);
/** A word that no list has is a verb before a determiner: "lodge the appeal". */
const isCommand = (word: Token): boolean =>
  isBaseVerb(word) ||
  (word.kind === 'latin' && isUnknownWord(word) && !isGivenName(word.key) && startsAt(links.determiner, word.next));
const verb = when(isCommand);
const inflected = (form: EnglishVerb['form']): Term<EnglishVerb> =>
  ahead(rule`${token(isWord)}`((word) => englishVerb(word)?.form === form && englishVerb(word)));

/** "Sam will be away" sets the scene; "Sam will send it" promises. */
const weightOf = (action: Token): Cue['weight'] => {
  const isProgressive = action.key === 'be' && englishVerb(action.next)?.form === 'ing';
  const isScene = englishVerb(isProgressive ? action.next : action)?.verbClass === 'background' || action.key === 'not';
  return isScene ? 'hint' : 'plain';
};

const namesMe = phrases(say.I);
/** The user as subject, said or left out: "I need to", "need to". */
const me = oneOf(namesMe, opening);
const them = oneOf(rule`${subject} (-|:|,)? ${phrases(say.ADVERBS)}`((value) => value));
const toMe = phrases('me|us');

const byMe: Term<Cue> = oneOf(
  rule`${me} ${phrases(say.I_WILL)}`((_, __, { first, next }) => {
    // After a clause with a subject of its own, "will do" may be about that subject.
    const isBare = !startsAt(namesMe, first) && first.previous.kind !== 'edge';
    return (
      (first.next !== next || isBaseVerb(next) || isFunctionWord(next) || isUnknownWord(next)) &&
      mine(isBare && /^(will|would|should|can)$/.test(first.key) ? 'hint' : 'plain')
    );
  }),
  rule`${me} (need|have|got|want|going|promised) 2 ${verb}`(() => mine('plain')),
  rule`${phrases(say.I_WILL_UNPUNCTUATED)} ${verb}`(() => mine('plain')),
  rule`${phrases(say.I_AM)} ${inflected('ing')}`((_, { verbClass }) =>
    mine(verbClass === 'background' ? 'hint' : 'plain'),
  ),
  rule`${me} (owe|owed) ${maybe(party)}`((_, who) => mine('explicit', { party: who })),
  rule`${me} ${phrases(say.PROMISED)} ${maybe(party)} (that|to)?`((_, __, who) =>
    mine('explicit', { party: who, spoken: true }),
  ),
  rule`${me} ${phrases(say.I_SAID)} ${maybe(party)} that?`((_, __, who) => mine('hint', { party: who, spoken: true })),
  rule`${me} ${phrases(say.I_MET)} ${party}`((_, __, who) => mine('hint', { party: who, spoken: true })),
  rule`${phrases(say.I_WAS_ASKED)}`(() => mine('explicit')),
  rule`${phrases(say.REMIND_ME)}`((_, { next }) => mine(next.previous.key === 'to' ? 'plain' : 'hint')),
  rule`${them} ${phrases(say.ASKS_ME)}`((who) => mine('explicit', { party: who, spoken: true })),
  rule`${them} ${phrases(say.WANTS)}`(
    (who, _, { next }) => next.key !== 'to' && mine(isBaseVerb(next.previous) ? 'hint' : 'plain', { party: who }),
  ),
  rule`${them} ${phrases(say.WANTS)} ${thing} from ${toMe}`((who, _, kept) => mine('explicit', { party: who, kept })),
  rule`${when((word) => word.previous.kind !== 'edge' && (opensClause(word) || isPastVerb(word.previous)))} wants|needs|is? asking for`(
    (_, { next }) => next.key !== 'to' && mine('plain'),
  ),
  rule`(owed|promised|due) to ${party}`((who) => mine('explicit', { party: who })),
  rule`${opening} ${token(isCommand)}`((_, word, place) => {
    // "Draft the memo" is a task, but "draft from Sam" is a thing.
    const { next, setting } = place;
    const hasObject =
      startsAt(links.determiner, next) ||
      next.kind === 'number' ||
      mention(next, setting).length > 0 ||
      /^(up|back|out|off|him|them|it|to|with)$/.test(next.key);
    const isVerbOnly = !isAlsoNoun(word) && !isPause(next) && !isWordlikeName(word.key);
    return (hasObject || isVerbOnly) && mine(isChasing(word) ? 'hint' : 'plain', { kept: place });
  }),
);

const byThem: Term<Cue> = oneOf(
  rule`${them} ${phrases(say.THEY_WILL)}`((who, _, { next }) => theirs(weightOf(next), { party: who })),
  rule`${phrases(say.THEY_WILL_UNPUNCTUATED)} ${verb}`(() => theirs('plain')),
  rule`${them} ${phrases(say.THEY_ARE)} ${inflected('ing')}`((who, _, __, { next }) =>
    theirs(weightOf(next), { party: who }),
  ),
  rule`${opening} ${them} ${oneOf(inflected('ing'), inflected('s'))}`((_, who, { verbClass }, { next }) => {
    const hasObject = startsAt(links.determiner, next.next) || startsAt(toMe, next.next);
    return (hasObject || (verbClass !== 'other' && !next.key.endsWith('s'))) && theirs(weightOf(next), { party: who });
  }),
  rule`${opening} ${subject} to ${when(isWord)}`((_, who, __, { first, next }) => {
    const isNamed =
      who.mention?.stored !== undefined ||
      !(first.key === 'hope' || (who.mention?.kind === 'unknown' && first.key.endsWith('s')));
    return (
      isNamed &&
      (isBaseVerb(next) || (who.mention?.kind === 'name' && isContent(next))) &&
      theirs('plain', { party: who })
    );
  }),
  rule`${them} (owes|owe|owed) ${maybe(toMe)}`((who) => theirs('explicit', { party: who })),
  rule`${opening} (owes|owe) ${toMe}`(() => theirs('explicit')),
  rule`${them} ${phrases(say.PROMISED)} ${maybe(toMe)} (that|to)?`((who) =>
    theirs('explicit', { party: who, spoken: true }),
  ),
  rule`(promised|promises) ${toMe} (that|to)?`(() => theirs('explicit', { spoken: true })),
  rule`${them} ${phrases(say.THEY_SAID)}`((who) => theirs('hint', { party: who, spoken: true })),
  rule`${them} ${phrases(say.THEY_HAVE_NOT)}`((who) => theirs('hint', { party: who })),
  rule`${them} ${phrases(say.THEY_HOLD)} ${ahead(links.determiner)}`((who) => theirs('hint', { party: who })),
  rule`${me} ${phrases(say.I_ASKED)} ${subject} ${phrases(say.ASKED_FOR)}`((_, __, who) =>
    theirs('explicit', { party: who, spoken: true }),
  ),
  rule`${me} (asked|chased|reminded) ${party}`((_, who) => theirs('plain', { party: who, spoken: true })),
  rule`${me} ${ahead(phrases('lent|loaned'))} ${token(isWord)}`((_, __, ___, place) => theirs('hint', { kept: place })),
  rule`${me} ${phrases(say.I_WAIT)}`(
    (_, __, { next }) => !next.key.startsWith('room') && next.key !== 'list' && theirs('explicit'),
  ),
  rule`${me} ${phrases(say.I_WAIT)} from? ${subject} (for|to|on|about|re|'s|-|:)`((_, __, who) =>
    theirs('explicit', { party: who }),
  ),
  rule`${me} ${phrases(say.I_WAIT)} from? ${party}`(
    (_, __, who, { next }) =>
      (who.mention?.kind !== 'unknown' || !isContent(next)) && theirs('explicit', { party: who }),
  ),
  rule`${me} ${oneOf(phrases(say.I_WAIT), phrases(say.I_EXPECT))} ${thing} from ${party}`(
    (_, __, kept, who) => kept.first.key !== 'to' && theirs('explicit', { party: who, kept }),
  ),
  rule`${me} need|want ${party} 's ${ahead(phrases(say.RESPONSES))}`((_, who) => theirs('plain', { party: who })),
  rule`(got|have|had)? a? promise from ${party} (that|to)?`((who) => theirs('explicit', { party: who, spoken: true })),
  rule`(is|was|to be)? (owed|promised|due|expected|coming|pending) (to me)? (by|from) ${party}`((who) =>
    theirs('explicit', { party: who }),
  ),
  rule`(i was|was|i 've been) (promised|owed)|(i 'm|im|i am) owed|owed to me`(() => theirs('explicit')),
  rule`(will|to) be ${token(isPastVerb)} (to me)? by ${party}`((word, who) =>
    theirs('plain', { party: who, kept: { first: word, next: word.next } }),
  ),
  rule`(will|'ll|should|is going to) ${verb}`(
    (_, { first, next }) => !opensClause(first) && next.key !== 'be' && next.key !== 'need' && theirs('hint'),
  ),
  rule`from ${ahead(source)}`((_, place) => theirs('hint', { kept: place })),
);

/** On a tie the other party wins: "Will will send" and "Bill to sign" name who acts. */
export const englishCue: Term<Cue> = oneOf(byThem, byMe);
