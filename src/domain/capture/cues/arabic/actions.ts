import { phraseBefore, phrases, startsAt } from '../../grammar/phrases';
import { maybe, oneOf, rule, said, token, type Place, type Term } from '../../grammar/terms';
import { isWord, type Token } from '../../grammar/tokens';
import { mention } from '../../people/mentions';
import { isCueWord } from '../../people/names';
import { party, subject, type Party } from '../../people/party';
import { links } from '../../vocabulary';
import * as say from '../../vocabulary/ar/cues';
import { arabicVerbs, guessedDialectVerb } from '../../words/arabicVerbs';
import { is, looks } from '../../words/named';
import { hasConjunction, isContent, isEverydayWord, isPause, opensClause } from '../../words/wordClasses';
import { mine, theirs, type Cue, type CueVerb } from '../cue';
import { iWant, must, opening, that, theySaid, theyWant, topic } from './parts';
import { iDo, iShallDo, theyDo, theyShallDo } from './verbs';

/** خالد بيسافر sets the scene; خالد بيرسل promises. */
const weightOf = ({ reading }: CueVerb): Cue['weight'] =>
  reading.verbClass === 'background' && !reading.toMe ? 'hint' : 'plain';

function subjectFirst(who: Party, modal: true | undefined, verb: CueVerb, { first }: Place): Cue | null {
  const isGuess = who.mention?.kind === 'unknown';
  const continuesNoun = isGuess && isContent(first.previous) && !isCueWord(first.previous) && !hasConjunction(first);
  if (continuesNoun || hasConjunction(verb.word)) return null;
  const isBare = !verb.reading.future && !verb.reading.toMe && !modal;
  return theirs(isGuess && isBare ? 'hint' : weightOf(verb), { party: who, verb });
}

/** An unknown word after a verb is likelier its object, unless one follows. */
const lateSubject = maybe(
  rule`${party}`(
    (who, { next }) =>
      (who.mention?.kind !== 'unknown' || looks.definite(next) || looks.withBa(next) || isPause(next)) && who,
  ),
);

/** In خالد قال بيكلم المحامي the subject came earlier, so the lawyer is the object. */
const hasEarlierSubject = (first: Token): boolean =>
  phraseBefore(theySaid, first) !== undefined ||
  [first.previous, first].some((word) => startsAt(links.complement, word)) ||
  hasConjunction(first);

function verbFirst(verb: CueVerb, who: Party | undefined, { first }: Place): Cue | null {
  const { future, toMe, stem, known } = verb.reading;
  if (who && !toMe && hasEarlierSubject(first)) return null;
  // سيتم تسليم… says nothing of who will.
  if (is.beingDone({ key: stem })) return mine('hint', { verb });
  // بتصل and هتكلم are also "I will", which is likelier with no subject in sight.
  if (!toMe && arabicVerbs(verb.word).some(({ firstPerson }) => firstPerson)) return null;
  // بيتزا and سيراميك only look like verbs.
  const isFuture = future && (known || first !== verb.word || who !== undefined || looks.shortFuture(first));
  return isFuture || toMe || (who && opensClause(first)) ? theirs(weightOf(verb), { party: who, verb }) : null;
}

function startsObject({ next, situation }: Place): boolean {
  const isNoun =
    next.kind === 'arabic'
      ? looks.withArticle(next) || looks.withLam(next) || isEverydayWord(next.key)
      : isContent(next);
  return isNoun || startsAt(links.towards, next) || party(next, situation).length > 0;
}

const modal = oneOf(must, theyWant);
const onTheWay = phrases(say.ON_THE_WAY);

/** Cues in which the person of the verb gives the direction. */
export const actionCue: Term<Cue> = oneOf(
  // خالد بيرسل، فرح كان لازم تبعتلي
  rule`${subject} (-|:|,)? (هو|هي)? (اللي|من|الذي)? ${said(modal)} ${that} ${theyDo}`(subjectFirst),
  rule`${subject} ${modal} ${that} ${theyShallDo}`((who, verb) => theirs('plain', { party: who, verb })),
  // خالد جايب الأوراق
  rule`${topic} ${onTheWay}`((who) => theirs('plain', { party: who })),
  rule`أنا ${onTheWay}`(() => mine('plain')),
  // سأرسل، هبعت، ارسل
  rule`أنا? (اللي|من)? ${iDo}`((verb, { first }) =>
    mine(verb.reading.future && !is.arabicI(first) ? weightOf(verb) : 'plain', { verb }),
  ),
  // لازم ارسل، بدي ابعت
  rule`أنا? ${oneOf(must, iWant)} ${that} ${iShallDo}`((verb) => mine('plain', { verb })),
  // سيرسل لي أحمد
  rule`${that} ${theyDo} ${lateSubject}`(verbFirst),
  // المفروض يسلمني المقاول
  rule`${oneOf(must, phrases(say.HE_INTENDS))} ${that} ${theyShallDo} ${lateSubject}`((verb, who) =>
    theirs('plain', { party: who, verb }),
  ),
  // ابغى فهد يرسل، على خالد أن يسلم
  rule`${oneOf(must, iWant, phrases(say.HAVE_THEM))} من? ${that} ${subject} ${that} ${theyShallDo}`(
    (who, verb, { first }) => (!is.aliOrOn(first) || opensClause(first)) && theirs('plain', { party: who, verb }),
  ),
  // A verb that the vocabulary lacks, before its object.
  rule`${opening} أنا? ${token(isWord)}`((word, place) => {
    const reading = guessedDialectVerb(word);
    const isVerb = reading && startsObject(place) && !isCueWord(word) && mention(word, place.situation).length === 0;
    return isVerb && mine('hint', { verb: { word, reading } });
  }),
);
