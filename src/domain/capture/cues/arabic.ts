import { phraseBefore, phrases, startsAt, wordSet } from '../grammar/phrases';
import { ahead, maybe, oneOf, rule, token, when, type Term } from '../grammar/terms';
import { isWord, type Token } from '../grammar/tokens';
import { mention } from '../people/mentions';
import { isCueWord } from '../people/names';
import { party, source, subject, toParty, type Party } from '../people/party';
import { links } from '../vocabulary';
import * as say from '../vocabulary/ar/cues';
import { OWNED_NOUNS } from '../vocabulary/ar/parties';
import { arabicVerbs, bareStemVerbs, guessedDialectVerb, verbalNounClass } from '../words/arabicVerbs';
import { hasConjunction, isContent, isEverydayWord, isPause, opensClause } from '../words/wordClasses';
import { mine, theirs, thing, type Cue } from './cue';

type Verb = NonNullable<Cue['verb']>;

const opening = when((word) => opensClause(word) || hasConjunction(word));
const theySaid = phrases(say.THEY_SAID);
const that = maybe(phrases(say.THAT));
const anyVerb: Term<Verb> = (word) =>
  arabicVerbs(word).map((reading) => ({ value: { word, reading }, next: word.next }));

const bareStem: Term<Verb> = (word) =>
  (arabicVerbs(word).some(({ known }) => known) ? [] : bareStemVerbs(word)).map((reading) => ({
    value: { word, reading },
    next: word.next,
  }));

/** A word that only looks like a verb needs a clear future prefix: سي، ست، سأ، هي، هت، بي، بت. */
const isSure = ({ word, reading }: Verb): boolean =>
  reading.known ||
  (reading.future &&
    (reading.firstPerson
      ? /^و?سأ/.test(word.raw) || (/^و?سا/.test(word.key) && opensClause(word))
      : !word.key.endsWith('ه')));

const toMe = oneOf(
  phrases(say.ME),
  rule`${token(({ key, next, raw }) => key === 'علي' && !raw.includes('ى') && !isContent(next))}`(() => true),
);

/** A verb with any future particle before it. After a particle, any word of the right shape is a verb. */
const verb: Term<Verb> = oneOf(
  rule`${anyVerb}`((value) => isSure(value) && value),
  rule`${phrases(say.WILL)} ${oneOf(bareStem, anyVerb)}`((_, { word, reading }) => ({
    word,
    reading: { ...reading, future: true },
  })),
);
const myVerb = (term: Term<Verb>): Term<Verb> =>
  oneOf(rule`${term}`((value, { next }) => value.reading.firstPerson && !startsAt(TO_ME, next) && value));
const theirVerb = (term: Term<Verb>): Term<Verb> =>
  oneOf(
    rule`${term}`((value) => !value.reading.firstPerson && value),
    rule`${term} ${toMe}`(
      ({ word, reading }) =>
        (!reading.firstPerson || startsAt(TO_ME, word.next)) && { word, reading: { ...reading, toMe: true } },
    ),
  );
const TO_ME = phrases('لي|ليا|بي|بيا|فيني');
const governed = oneOf(
  verb,
  anyVerb,
  rule`${bareStem}`(
    (value) => /^(بدي|بدنا|لازم)$/.test(value.word.previous.key) && !isEverydayWord(value.word.key) && value,
  ),
);
const [iDo, theyDo] = [myVerb(verb), theirVerb(verb)];
const [iShallDo, theyShallDo] = [myVerb(governed), theirVerb(governed)];

const weightOf = ({ reading }: Verb): Cue['weight'] =>
  reading.verbClass === 'background' && !reading.toMe ? 'hint' : 'plain';

/** A subject after its verb: سيرسل لي أحمد. An unknown word there is likelier the object unless one follows it. */
const lateSubject = maybe(
  rule`${party}`(
    (who, { next }) => (who.mention?.kind !== 'unknown' || /^(ال|ب)/.test(next.key) || isPause(next)) && who,
  ),
);

/** In خالد قال بيكلم المحامي the subject came earlier, so the lawyer is the object. */
const hasEarlierSubject = (first: Token): boolean =>
  phraseBefore(theySaid, first) !== undefined ||
  startsAt(links.complement, first.previous) ||
  startsAt(links.complement, first) ||
  hasConjunction(first);

/** A party that opens its clause. Later on, an unknown word is likelier to be a noun. */
const topic = oneOf(rule`${opening} ${subject}`((_, who) => who));

const must = phrases(say.MUST);
const iWant = phrases(say.I_WANT);
const theyWant = phrases(say.THEY_WANT);
const fromMe = phrases(say.FROM_ME);

/** Cues in which the person of the verb gives the direction. */
const byVerb: Term<Cue> = oneOf(
  rule`${opening} أنا? ${token(isWord)}`((_, word, { next, setting }) => {
    const reading = guessedDialectVerb(word);
    const hasObject =
      /^(ال|ل|علي$|مع$|ع$|في$)/.test(next.key) ||
      next.kind !== 'arabic' ||
      isEverydayWord(next.key) ||
      party(next, setting).length > 0;
    return (
      reading &&
      hasObject &&
      !isPause(next) &&
      !isCueWord(word) &&
      mention(word, setting).length === 0 &&
      mine('hint', { verb: { word, reading } })
    );
  }),
  rule`${topic} ${phrases(say.ON_THE_WAY)}`((who) => theirs('plain', { party: who })),
  rule`أنا ${phrases(say.ON_THE_WAY)}`(() => mine('plain')),
  rule`${subject} (-|:|,)? (هو|هي)? (اللي|من|الذي)? ${maybe(oneOf(must, theyWant))} ${that} ${theyDo}`(
    (who, modal, _, action, { first }) => {
      const isGuess = who.mention?.kind === 'unknown';
      // An unknown word after another noun is part of that noun's phrase, and a conjunction starts a new clause.
      if (
        hasConjunction(action.word) ||
        (isGuess && isContent(first.previous) && !isCueWord(first.previous) && !hasConjunction(first))
      )
        return null;
      const isBare = !action.reading.future && !action.reading.toMe && !modal;
      return theirs(isGuess && isBare ? 'hint' : weightOf(action), { party: who, verb: action });
    },
  ),
  rule`${subject} ${oneOf(must, theyWant)} ${that} ${theyShallDo}`((who, _, __, action) =>
    theirs('plain', { party: who, verb: action }),
  ),
  rule`أنا? (اللي|من)? ${iDo}`((action, { first }) => {
    const isBare = !action.reading.future && first === action.word;
    return mine(
      isBare && !opensClause(first) && action.word.previous.kind !== 'arabic'
        ? 'hint'
        : isBare || first.key === 'انا'
          ? 'plain'
          : weightOf(action),
      { verb: action },
    );
  }),
  rule`أنا? ${oneOf(must, iWant, phrases(say.REMIND_ME))} ${that} ${iShallDo}`((_, __, action) =>
    mine('plain', { verb: action }),
  ),
  rule`${that} ${theyDo} ${lateSubject}`((_, action, who, { first }) => {
    const { future, toMe: isToMe, stem } = action.reading;
    if (who && !isToMe && hasEarlierSubject(first)) return null;
    if (stem === 'تم') return mine('hint', { verb: action });
    // بتصل and هتكلم are also "I will", which is likelier with no subject in sight.
    if (!isToMe && arabicVerbs(action.word).some(({ firstPerson }) => firstPerson)) return null;
    const isStated = future || isToMe || (who !== undefined && opensClause(first));
    return isStated && theirs(weightOf(action), { party: who, verb: action });
  }),
  rule`${oneOf(must, phrases('بده|بدو|بدها|بدهم'))} ${that} ${theyShallDo} ${lateSubject}`((_, __, action, who) =>
    theirs('plain', { party: who, verb: action }),
  ),
  rule`${oneOf(must, iWant, phrases('على|خل|خلي|خليت'))} من? ${that} ${subject} ${that} ${theyShallDo}`(
    (_, __, who, ___, action, { first }) =>
      (first.key !== 'علي' || opensClause(first)) && theirs('plain', { party: who, verb: action }),
  ),
);

const iPromised = phrases(say.I_OR_SHE_PROMISED);
const promisedMe = phrases(say.PROMISED_ME);
const hePromised = phrases(say.HE_PROMISED);
const addressee = maybe(oneOf(toParty, party));
const spoken = (who: Party | undefined, action?: Verb): Partial<Cue> => ({ party: who, verb: action, spoken: true });

const bySpeech: Term<Cue> = oneOf(
  rule`${subject} كان? كانت? ${oneOf(promisedMe, hePromised, iPromised)} ${that} ${maybe(theyShallDo)}`(
    (who, _, __, action, { first }) =>
      !/^(اتفقت|اتفقنا)$/.test(first.next.key) && theirs('explicit', spoken(who, action)),
  ),
  rule`${promisedMe} ${maybe(party)} ${that} ${maybe(theyShallDo)}`((_, who, __, action) =>
    theirs('explicit', spoken(who, action)),
  ),
  rule`${hePromised} ${party} ${that} ${maybe(theyShallDo)}`((_, who, __, action) =>
    theirs('explicit', spoken(who, action)),
  ),
  rule`عطيت|أعطيت|اديت ${addressee} كلمة|كلمتي|وعد|وعدا ${that} ${maybe(iDo)}`((who, _, action) =>
    mine('explicit', spoken(who, action)),
  ),
  rule`وعد من ${party}`((who) => theirs('explicit', spoken(who))),
  rule`وعد ${toParty}`((who) => mine('explicit', spoken(who))),
  rule`${oneOf(iPromised, phrases('وعدنا|واعد|واعدة'))} ${addressee} على? ${that} ${iShallDo}`((_, who, __, action) =>
    mine('explicit', spoken(who, action)),
  ),
  rule`${oneOf(iPromised, phrases(say.I_SAID))} ${oneOf(toParty, party)} على? ${that} ${theyShallDo}`(
    (_, who, __, action) => theirs('explicit', spoken(who, action)),
  ),
  rule`${iPromised} ${addressee} ${that}`((_, who) => mine('explicit', spoken(who))),
  rule`${maybe(topic)} ${phrases(say.I_PROMISED_THEM)} ${that} ${maybe(iShallDo)}`((who, _, __, action) =>
    mine('explicit', spoken(who, action)),
  ),
  rule`${phrases(say.I_SAID)} ${addressee} ${that}`((_, who) => mine('hint', spoken(who))),
  // Reported speech keeps its own "I": قال برسل لك الملف.
  rule`${maybe(subject)} ${theySaid} ${verb}`(
    (who, _, action) => action.reading.future && action.reading.firstPerson && theirs('plain', spoken(who, action)),
  ),
  rule`${subject} ${theySaid} ${that}`((who) => theirs('hint', spoken(who))),
  rule`${opening} ${theySaid} ${maybe(party)} ${that}`(
    (_, __, who, ___, { first }) => !/^و?رد$/.test(first.key) && theirs('hint', spoken(who)),
  ),
  rule`${topic} (لسه|لسا|للحين|بعده|بعدها)? (ما|لم) ${token(({ key }) => /..(لي|ني)$/.test(key))}`((who) =>
    theirs('hint', { party: who }),
  ),
  rule`${topic} لسه? ${token(({ key }) => /^م..+(لي|ني)ش$/.test(key))}`((who) => theirs('hint', { party: who })),
  rule`${maybe(subject)} ${phrases(say.THEY_HAVE_NOT)}`((who) => theirs('hint', { party: who })),
);

const isOwned = wordSet(OWNED_NOUNS);
const iAsked = phrases(say.I_ASKED);
const theyAsked = phrases(say.THEY_ASKED);
const iWait = phrases(say.I_WAIT);
const theyWait = phrases(say.THEY_WAIT);
const fromParty = rule`من عند? ${party}`((who) => who);

const byRequest: Term<Cue> = oneOf(
  rule`${subject} ${oneOf(theyAsked, theyWant, theyWait)} ${fromMe} ${that} ${maybe(iDo)}`((who, _, __, ___, action) =>
    mine('explicit', spoken(who, action)),
  ),
  rule`${subject} ${oneOf(theyAsked, theyWant, theyWait)} ${thing} ${fromMe}`((who, _, kept) =>
    mine('explicit', { party: who, kept }),
  ),
  rule`${topic} ${oneOf(theyAsked, theyWant, theyWait)}`((who) => mine('plain', { party: who })),
  rule`${oneOf(theyAsked, theyWant, theyWait)} ${maybe(party)} ${fromMe} ${maybe(party)} ${that} ${maybe(iDo)}`(
    (_, before, __, after, ___, action) => mine('explicit', spoken(before ?? after, action)),
  ),
  rule`${maybe(subject)} ${oneOf(phrases(say.THEY_TASKED_ME), phrases(say.THEY_WANT_ME))} ${maybe(party)} ${that} ${maybe(iDo)}`(
    (before, _, after, __, action) => mine('explicit', spoken(before ?? after, action)),
  ),
  rule`${oneOf(iAsked, iWant, iWait, phrases('مطلوب|المطلوب'))} ${oneOf(
    fromParty,
    rule`منه|منها|منهم`((): Party => ({})),
  )} ${that} ${maybe(theyDo)}`((_, who, __, action) => theirs('explicit', spoken(who, action))),
  rule`${oneOf(iAsked, iWant, iWait)} ${thing} ${fromParty}`(
    (_, kept, who, { first }) =>
      !arabicVerbs(kept.first).some(({ firstPerson }) => firstPerson) &&
      first.key !== 'طالب' &&
      theirs('explicit', { party: who, kept }),
  ),
  rule`${phrases(say.I_TASKED)} ${party} (عن|على)? ${that} ${maybe(theyDo)}`((_, who, __, action) =>
    theirs('explicit', spoken(who, action)),
  ),
  rule`${iWant} ${token(isOwned)} ${ahead(source)}`((_, word) =>
    theirs('plain', { kept: { first: word, next: word.next } }),
  ),
  rule`${opening} ينتظر|تنتظر|يريد|تريد|يحتاج|تحتاج ${source}`((_, who) => mine('plain', { party: who })),
  rule`${iWait} ${that}`(() => theirs('explicit')),
  rule`${iWait} ${that} ${subject} ${that} ${theyShallDo}`((_, __, who, ___, action) =>
    theirs('explicit', { party: who, verb: action }),
  ),
  rule`${iWait} ${party}`((_, who) => who.mention?.kind !== 'unknown' && theirs('explicit', { party: who })),
  rule`لازم|يجب أن?|بدي`(() => mine('hint')),
  rule`${opening} عندي|عندنا`(() => mine('hint')),
  rule`${phrases(say.REMIND_ME)}`((_, { first }) => first.key !== 'تذكير' && mine('hint')),
  rule`${opening} ${oneOf(must, iWant)}`((_, __, { first }) => !/^(علي|ابي|ممكن)$/.test(first.key) && mine('hint')),
);

const isThing = wordSet(say.NOUNS_THAT_ARE_THINGS);
const isFetching = wordSet(say.FETCHING_NOUNS);
/** A verbal noun that opens a sentence is a task: تجديد الجواز. */
const task = token((word) => verbalNounClass(word.key) !== undefined && !isThing(word));

const byDebt: Term<Cue> = oneOf(
  // In the Gulf, أطلب فلان with an amount is "he owes me".
  rule`${opening} أطلب ${party} ${when(({ kind }) => kind === 'number')}`((_, who) =>
    theirs('explicit', { party: who }),
  ),
  rule`${opening} ${maybe(must)} على ${subject} ${ahead(task)}`((_, __, who) => theirs('plain', { party: who })),
  rule`${phrases(say.I_HAVE_DUE)} ${party}`(
    (_, who, { first }) => opensClause(first) && theirs('explicit', { party: who }),
  ),
  rule`(ما زال|ما زالت|لا يزال|لا تزال)? ${subject} ${phrases(say.THEY_OWE_ME)}`((who) =>
    theirs('explicit', { party: who }),
  ),
  rule`${opening} ${subject} عليه|عليها`((_, who) => theirs('plain', { party: who })),
  rule`${opening} ${phrases(say.I_OWE)} ${toParty}`((_, __, who) => mine('explicit', { party: who })),
  rule`${opening} ${oneOf(toParty, subject)} ${phrases(say.WITH_ME)}`((_, who) => mine('explicit', { party: who })),
  rule`${opening} (علي|عليا|علينا)? ${task}`((_, word) => mine('plain', { kept: { first: word, next: word.next } })),
  rule`${opening} (سيتم|يتم|هيتم|بيتم)? ${ahead(task)} ${thing} من قبل? ${source}`(
    (_, word, kept, who) => !isFetching(word) && who.mention !== undefined && theirs('plain', { party: who, kept }),
  ),
  rule`من ${ahead(source)}`((_, place) => theirs('hint', { kept: place })),
);

export const arabicCue: Term<Cue> = oneOf(bySpeech, byRequest, byVerb, byDebt);
