import { phrases, startsAt } from '../../grammar/phrases';
import { ahead, maybe, oneOf, rule, skip, token, when, type Place, type Term } from '../../grammar/terms';
import type { Token } from '../../grammar/tokens';
import { party, source, subject, type Party } from '../../people/party';
import { links } from '../../vocabulary';
import * as say from '../../vocabulary/en/cues';
import { englishVerb, isBaseVerb, isPastVerb } from '../../words/englishVerbs';
import { is, looks } from '../../words/named';
import { isContent, opensClause } from '../../words/wordClasses';
import { only, theirs, thing, type Cue } from '../cue';
import { beforeForm, beforeVerb, me, namesMe, opening, promised, them, toMe } from './parts';

/** "Sam will be away" sets the scene; "Sam will send it" promises. */
function weightOf(action: Token): Cue['weight'] {
  const isProgressive = is.be(action) && englishVerb(action.next)?.form === 'ing';
  const isScene = englishVerb(isProgressive ? action.next : action)?.verbClass === 'background' || is.not(action);
  return isScene ? 'hint' : 'plain';
}

/** "Majed to send", as in minutes; but not "hope to send" or "mockups to review". */
function actionItem(who: Party, { first, next }: Place): Cue | false {
  const { kind, stored } = who.mention ?? {};
  const isWord =
    !stored && (is.hope(first) || (kind === 'unknown' && (looks.endsInS(first) || is.andOr(first.previous))));
  return !isWord && (isBaseVerb(next) || (kind === 'name' && isContent(next))) && theirs('plain', { party: who });
}

/** "Have lunch" and "get tickets to" name nobody. */
const isSomeone = ({ mention }: Party): boolean => mention !== undefined && mention.kind !== 'unknown';

/** "Ahmed *sent the quotes and will* send the invoice" */
const goesOnToPromise = skip(rule`${skip(thing)} (,? (and|but)|,) (will|'ll)`(() => true));

const iDelegated = phrases(say.I_DELEGATED);
const iWait = phrases(say.I_WAIT);

/** Cues that put the promise on someone else. */
export const theirCue: Term<Cue> = oneOf(
  // Omar will, Farah is sending, Farah sends the, Majed to send
  rule`${them} ${phrases(say.THEY_WILL)}`((who, { next }) => theirs(weightOf(next), { party: who })),
  rule`${phrases(say.THEY_WILL_UNPUNCTUATED)} ${beforeVerb}`(() => theirs('plain')),
  rule`${them} ${phrases(say.THEY_ARE)} ${skip(beforeForm('ing'))}`((who, { next }) =>
    theirs(weightOf(next), { party: who }),
  ),
  rule`${opening} ${them} ${oneOf(beforeForm('ing'), beforeForm('s'))}`((who, { verbClass }, { next }) => {
    const hasObject = startsAt(links.determiner, next.next) || startsAt(toMe, next.next);
    return (
      (hasObject || (verbClass !== 'other' && looks.gerund(next) && isSomeone(who))) &&
      theirs(weightOf(next), { party: who })
    );
  }),
  rule`${opening} ${subject} to`(actionItem),
  // Tom owes me, Rashid promised, promised by Rashid
  rule`${them} owes|owe|owed ${maybe(toMe)}`((who) => theirs('explicit', { party: who })),
  rule`${opening} owes|owe ${toMe}`(() => theirs('explicit')),
  rule`${them} ${promised} ${maybe(toMe)} (that|to)?`(
    (who, { next }) => !startsAt(namesMe, next) && theirs('explicit', { party: who, spoken: true }),
  ),
  rule`promised|promises ${toMe} (that|to)?`(() => theirs('explicit', { spoken: true })),
  rule`(got|have|had)? a? promise from ${party} (that|to)?`((who) => theirs('explicit', { party: who, spoken: true })),
  rule`(is|was|to be)? (owed|promised|due|expected|coming|pending) (to me)? (by|from) ${party}`((who) =>
    theirs('explicit', { party: who }),
  ),
  rule`${phrases(say.I_AM_OWED)}`(() => theirs('explicit')),
  rule`(will|to) be ${token(isPastVerb)} (to me)? by ${party}`((word, who) =>
    theirs('plain', { party: who, kept: only(word) }),
  ),
  // asked Meera to, need Sam's signature
  rule`${me} ${phrases(say.I_ASKED)} ${subject} ${phrases(say.ASKED_FOR)}`((who) =>
    theirs('explicit', { party: who, spoken: true }),
  ),
  rule`${me} ${iDelegated} ${thing} to ${party}`((kept, who) => theirs('explicit', { party: who, kept })),
  rule`${me} ${iDelegated} ${party} ${ahead(links.determiner)}`((who) => theirs('explicit', { party: who })),
  // Having someone act: get Felix to sign, have Monica review, make sure Irene sends
  rule`${opening} get ${party} to ${beforeVerb}`((who) => isSomeone(who) && theirs('plain', { party: who })),
  rule`${opening} have ${party} ${beforeVerb}`((who) => isSomeone(who) && theirs('plain', { party: who })),
  rule`${opening} (make sure|ensure) that? ${party} ${skip(beforeForm('s'))}`(
    (who, { next }) => isSomeone(who) && !is.receives(next) && theirs('plain', { party: who }),
  ),
  rule`${me} asked|chased|reminded ${party}`((who) => theirs('plain', { party: who, spoken: true })),
  rule`${me} need|want ${party} 's ${ahead(phrases(say.RESPONSES))}`((who) => theirs('plain', { party: who })),
  // waiting on Charlotte for, need the schedule from Vikram
  rule`${me} ${iWait}`(({ next }) => !is.afterWaiting(next) && theirs('explicit')),
  rule`${me} ${iWait} from? ${subject} for|to|on|about|re|'s|-|:`((who) => theirs('explicit', { party: who })),
  rule`${me} ${iWait} from? ${party}`(
    (who, { next }) => (who.mention?.kind !== 'unknown' || !isContent(next)) && theirs('explicit', { party: who }),
  ),
  rule`${me} ${oneOf(iWait, phrases(say.I_EXPECT))} ${thing} from ${party}`(
    (kept, who) => !is.to(kept.first) && theirs('explicit', { party: who, kept }),
  ),
  // Hints: Sam said, Sam hasn't sent, Sam has my drill, the parcel will arrive, quote from Sam
  rule`${them} ${phrases(say.THEY_SAID)}`((who) => theirs('hint', { party: who, spoken: true })),
  rule`${them} ${phrases(say.THEY_HAVE_NOT)}`((who) => theirs('hint', { party: who })),
  rule`${them} ${phrases(say.THEY_HOLD)} ${ahead(links.determiner)}`((who) => theirs('hint', { party: who })),
  rule`${opening} ${party} ${when(isPastVerb)} ${ahead(goesOnToPromise)}`(
    (who) => isSomeone(who) && theirs('hint', { party: who }),
  ),
  rule`will|'ll|should|is going to ${beforeVerb}`(
    ({ first, next }) => !opensClause(first) && !is.stateVerb(next) && theirs('hint'),
  ),
  rule`from ${skip(ahead(source))}`((place) => theirs('hint', { kept: place })),
);
