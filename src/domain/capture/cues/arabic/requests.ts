import { phrases, wordSet } from '../../grammar/phrases';
import { ahead, maybe, oneOf, rule, token, type Term } from '../../grammar/terms';
import { party, source, subject, type Party } from '../../people/party';
import * as say from '../../vocabulary/ar/cues';
import { OWNED_NOUNS } from '../../vocabulary/ar/parties';
import { arabicVerbs } from '../../words/arabicVerbs';
import { is } from '../../words/named';
import { mine, only, theirs, thing, type Cue } from '../cue';
import { iWant, must, opening, spoken, that, theySaid, theyWant, topic } from './parts';
import { iDo, theyDo, theyShallDo } from './verbs';

const iWait = phrases(say.I_WAIT);
const iSeek = oneOf(phrases(say.I_ASKED), iWant, iWait);
const theySeek = oneOf(phrases(say.THEY_ASKED), theyWant, phrases(say.THEY_WAIT));
const theyTaskMe = oneOf(phrases(say.THEY_TASKED_ME), phrases(say.THEY_WANT_ME));
const fromMe = phrases(say.FROM_ME);
const fromParty = oneOf(
  rule`من عند? ${party}`((who) => who),
  rule`منه|منها|منهم`((): Party => ({})),
);
const someone = maybe(party);
const myPart = maybe(iDo);

/** Cues in which one side asks, wants or waits, and so the other side owes. */
export const requestCue: Term<Cue> = oneOf(
  // ريم تبي مني، ريم تبي الملخص مني، المدير يبغى التقرير
  rule`${subject} ${theySeek} ${fromMe} ${that} ${myPart}`((who, action) => mine('explicit', spoken(who, action))),
  rule`${subject} ${theySeek} ${thing} ${fromMe}`((who, kept) => mine('explicit', { party: who, kept })),
  rule`${topic} ${theySeek}`((who) => mine('plain', { party: who })),
  // طلب مني ماجد، كلفني المدير، ينتظر المدير التقرير
  rule`${theySeek} ${someone} ${fromMe} ${someone} ${that} ${myPart}`((before, after, action) =>
    mine('explicit', spoken(before ?? after, action)),
  ),
  rule`${subject} ${theyTaskMe} ${that} ${myPart}`((who, action) => mine('explicit', spoken(who, action))),
  rule`${theyTaskMe} ${someone} ${that} ${myPart}`((who, action) => mine('explicit', spoken(who, action))),
  rule`${maybe(subject)} ${theySaid} ${someone} ${phrases(say.AND_ASKED)}`((before, after) =>
    mine('plain', spoken(before ?? after)),
  ),
  rule`${opening} ينتظر|تنتظر|يريد|تريد|يحتاج|تحتاج ${source}`((who) => mine('plain', { party: who })),
  // طلبت من عمر، مستني رد من هاني، كلفت ياسر
  rule`${oneOf(iSeek, phrases('مطلوب|المطلوب'))} ${fromParty} ${that} ${maybe(theyDo)}`((who, action) =>
    theirs('explicit', spoken(who, action)),
  ),
  rule`${iSeek} ${thing} ${fromParty}`((kept, who, { first }) => {
    // بدي اخذ المفتاح من خالد is the user's own errand.
    const isErrand = arabicVerbs(kept.first).some(({ firstPerson, known }) => firstPerson && known);
    return !isErrand && !is.asking(first) && theirs('explicit', { party: who, kept });
  }),
  rule`${phrases(say.I_TASKED)} ${party} (عن|على)? ${that} ${maybe(theyDo)}`((who, action) =>
    theirs('explicit', spoken(who, action)),
  ),
  // محتاج توقيع المدير
  rule`${iWant} ${token(wordSet(OWNED_NOUNS))} ${ahead(source)}`((word) => theirs('plain', { kept: only(word) })),
  // بانتظار رد منى، ناطرة لارا تبعتلي
  rule`${iWait} ${that}`(() => theirs('explicit')),
  rule`${iWait} ${that} ${subject} ${that} ${theyShallDo}`((who, verb) => theirs('explicit', { party: who, verb })),
  rule`${iWait} ${party}`((who) => who.mention?.kind !== 'unknown' && theirs('explicit', { party: who })),
  // With no verb after them, these only leave the title. علي and أبي may be people.
  rule`لازم|يجب أن?|بدي`(() => mine('hint')),
  rule`${opening} ${oneOf(must, iWant)}`(({ first }) => !is.modalLookalike(first) && mine('hint')),
);
