import { phrases, startsAt, wordSet } from '../../grammar/phrases';
import { ahead, maybe, oneOf, rule, token, when, type Place, type Term } from '../../grammar/terms';
import type { Token } from '../../grammar/tokens';
import { mention } from '../../people/mentions';
import { isProductOrPlace, isUnknownWord } from '../../people/names';
import { party, subject } from '../../people/party';
import { links, parties, requests } from '../../vocabulary';
import * as say from '../../vocabulary/en/cues';
import { AFTER_COMMAND, CHASING_VERBS, VERBS_THAT_ARE_NOUNS } from '../../vocabulary/en/verbs';
import { englishVerb, isBaseVerb, isPastVerb } from '../../words/englishVerbs';
import { is } from '../../words/named';
import { isEverydayWord, isFunctionWord, isPause, isWordlikeName, opensClause } from '../../words/wordClasses';
import { mine, thing, type Cue } from '../cue';
import { beforeForm, beforeVerb, isCommand, me, namesMe, opening, promised, them, toMe } from './parts';

const isAlsoNoun = wordSet(VERBS_THAT_ARE_NOUNS);
const isChasing = wordSet(CHASING_VERBS);
const followsCommand = wordSet(AFTER_COMMAND);

const isDestination = (word: Token): boolean =>
  !isBaseVerb(word) &&
  (startsAt(links.determiner, word) ||
    isProductOrPlace(word) ||
    isEverydayWord(word.key) ||
    startsAt(parties.organisation, word)) &&
  !startsAt(links.determiner, word.next);

function willDo({ first, next }: Place): Cue | false {
  const hasAction = first.next !== next || isBaseVerb(next) || isFunctionWord(next) || isUnknownWord(next);
  // "I'm going to the bank" names a place, where "I'm going to bank it" names an action.
  if (is.going(next.previous.previous) && is.to(next.previous) && isDestination(next)) return false;
  // After a clause with a subject of its own, "will do" may be about that subject.
  const mayBeTheirs = !startsAt(namesMe, first) && first.previous.kind !== 'edge' && is.bareModal(first);
  const isScene = is.be(next) && (englishVerb(next.next)?.verbClass === 'background' || is.absent(next.next));
  return (
    hasAction &&
    (!is.knowing(next) || is.will(next.previous)) &&
    mine(mayBeTheirs || isScene ? 'hint' : 'plain', { goesOn: mayBeTheirs && !isScene })
  );
}

/** "Draft the memo" is a task, but "draft from Sam" is a thing. */
function command(word: Token, place: Place): Cue | false {
  const { next, situation } = place;
  const hasObject =
    startsAt(links.determiner, next) ||
    next.kind === 'number' ||
    followsCommand(next) ||
    mention(next, situation).length > 0;
  const isVerbOnly = !isAlsoNoun(word) && !isPause(next) && !isWordlikeName(word.key);
  return (hasObject || isVerbOnly) && mine(isChasing(word) ? 'hint' : 'plain', { kept: place });
}

/** "…, can you remind me?" only refers back. */
const isAfterword = (first: Token): boolean =>
  first.previous.kind !== 'edge' && requests.afterword(first).some(({ next }) => isPause(next));

const iSaid = phrases(say.I_SAID);
const wants = phrases(say.WANTS);
const laterClause = when((word) => word.previous.kind !== 'edge' && (opensClause(word) || isPastVerb(word.previous)));

/** Cues that put the promise on the user. */
export const myCue: Term<Cue> = oneOf(
  // I'll, need to, need 2, ill, I'm sending
  rule`${me} ${phrases(say.I_WILL)}`(willDo),
  rule`${me} should|'d have|'ve ${when(isPastVerb)}`(() => mine('plain')),
  // As in minutes: me to call the bank
  rule`${opening} (me|myself) to ${beforeVerb}`(() => mine('plain')),
  // Carlos and I will
  rule`${opening} ${subject} and|or i ${phrases(say.I_WILL)}`((who) => mine('plain', { party: who })),
  rule`${me} (need|have|got|want|going|promised) 2 ${beforeVerb}`(() => mine('plain')),
  rule`${phrases(say.I_WILL_UNPUNCTUATED)} ${beforeVerb}`(() => mine('plain')),
  rule`${phrases(say.I_AM)} ${beforeForm('ing')}`(({ verbClass }) =>
    mine(verbClass === 'background' ? 'hint' : 'plain'),
  ),
  // What was agreed may fall to the other side: agreed with Pieter that he'd
  rule`${me} ${phrases(say.I_AGREED)} ${maybe(party)} that? ${ahead(phrases(say.THEY))}`((who) =>
    mine('hint', { party: who, spoken: true }),
  ),

  // I owe Tariq, promised Layla, owed to Sam
  rule`${me} owe|owed ${maybe(party)}`((who) => mine('explicit', { party: who })),
  rule`${me} ${promised} ${maybe(party)} (that|to)?`((who) => mine('explicit', { party: who, spoken: true })),
  rule`${me} ${oneOf(promised, iSaid)} ${subject} that? ${ahead(namesMe)}`((who) =>
    mine('hint', { party: who, spoken: true }),
  ),
  rule`(owed|promised|due) to ${party}`((who) => mine('explicit', { party: who })),
  // These name the party, and leave the direction to what follows: told Priya, spoke to Ann
  rule`${me} ${iSaid} ${maybe(party)} that?`((who) => mine('hint', { party: who, spoken: true })),
  rule`${me} ${phrases(say.I_MET)} ${party}`((who) => mine('hint', { party: who, spoken: true })),
  // remind me to, was asked to, Dana asked me for
  rule`${oneOf(phrases(say.REMIND_ME), phrases(say.CAN_YOU))}`(
    ({ first, next }) => !isAfterword(first) && mine(isBaseVerb(next) ? 'plain' : 'hint'),
  ),
  rule`${opening} waiting (on|for) ${toMe} (to|for)?`(() => mine('explicit')),
  rule`${them} ${promised} that? ${ahead(namesMe)}`((who) => mine('hint', { party: who, spoken: true })),
  rule`${phrases(say.I_WAS_ASKED)}`(() => mine('explicit')),
  rule`${them} ${phrases(say.ASKS_ME)}`((who) => mine('explicit', { party: who, spoken: true })),
  // Bilal needs the results (from me); Raj called, wants the slides
  rule`${them} ${wants}`(
    (who, { next }) => !is.to(next) && mine(isBaseVerb(next.previous) ? 'hint' : 'plain', { party: who }),
  ),
  rule`${them} ${wants} ${thing} from ${toMe}`((who, kept) => mine('explicit', { party: who, kept })),
  rule`${laterClause} wants|needs|is? asking for`(({ next }) => !is.to(next) && mine('plain')),
  rule`${opening} ${token(isCommand)}`(command),
);
