import { phrases, wordSet } from '../../grammar/phrases';
import { ahead, maybe, oneOf, rule, skip, token, when, type Term } from '../../grammar/terms';
import { party, source, subject, toParty } from '../../people/party';
import * as say from '../../vocabulary/ar/cues';
import { verbalNounClass } from '../../words/arabicVerbs';
import { opensClause } from '../../words/wordClasses';
import { mine, only, theirs, thing, type Cue } from '../cue';
import { must, opening, topic } from './parts';

const isThing = wordSet(say.NOUNS_THAT_ARE_THINGS);
const isFetching = wordSet(say.FETCHING_NOUNS);
const borrowed = phrases(say.BORROWED);
const task = token((word) => verbalNounClass(word.key) !== undefined && !isThing(word));

/** Cues with no verb of action: debts, and tasks named by a verbal noun. */
export const debtCue: Term<Cue> = oneOf(
  // ليا عند رمضان، خالد مدين لي، خالد عليه
  rule`${when(opensClause)} ${phrases(say.I_HAVE_DUE)} ${party}`((who) => theirs('explicit', { party: who })),
  rule`(ما زال|ما زالت|لا يزال|لا تزال)? ${subject} ${phrases(say.THEY_OWE_ME)}`((who) =>
    theirs('explicit', { party: who }),
  ),
  rule`(يدين|تدين) لي ${party}`((who) => theirs('explicit', { party: who })),
  rule`${topic} عليه|عليها`((who) => theirs('plain', { party: who })),
  // هيثم واخد مني، استعار مني أنس
  rule`${topic} ${borrowed}`((who) => theirs('hint', { party: who })),
  rule`${opening} ${borrowed} ${party}`((who) => theirs('hint', { party: who })),
  // In the Gulf, أطلب فلان with an amount is "he owes me".
  rule`${opening} أطلب ${party} ${when(({ kind }) => kind === 'number')}`((who) => theirs('explicit', { party: who })),
  // أدين لخالد، لفهد عندي
  rule`${opening} ${phrases(say.I_OWE)} ${toParty}`((who) => mine('explicit', { party: who })),
  rule`${opening} ${oneOf(toParty, subject)} ${phrases(say.WITH_ME)}`((who) => mine('explicit', { party: who })),
  // يجب على سامر إرسال، علي إرسال، تجديد الجواز
  rule`${opening} ${maybe(must)} على ${subject} ${ahead(task)}`((who) => theirs('plain', { party: who })),
  rule`${opening} (علي|عليا|علينا)? ${task}`((word) => mine('plain', { kept: only(word) })),
  // تسليم الشحنة من المورد، التقرير من خالد
  rule`${opening} (سيتم|يتم|هيتم|بيتم)? ${ahead(task)} ${thing} من قبل? ${source}`(
    (word, kept, who) => !isFetching(word) && who.mention !== undefined && theirs('plain', { party: who, kept }),
  ),
  rule`من ${skip(ahead(source))}`((place) => theirs('hint', { kept: place })),
);
