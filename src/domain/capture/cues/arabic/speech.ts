import { phrases } from '../../grammar/phrases';
import { ahead, maybe, oneOf, rule, skip, token, type Term } from '../../grammar/terms';
import { mention } from '../../people/mentions';
import { party, source, subject, toParty } from '../../people/party';
import * as say from '../../vocabulary/ar/cues';
import { is, looks } from '../../words/named';
import { isTypedWithAlif } from '../../words/wordClasses';
import { mine, theirs, type Cue } from '../cue';
import { opening, spoken, that, theySaid, topic } from './parts';
import { iDo, iShallDo, theyShallDo, verb } from './verbs';

const iPromised = phrases(say.I_OR_SHE_PROMISED);
const promisedMe = phrases(say.PROMISED_ME);
const hePromised = phrases(say.HE_PROMISED);
const iSaid = phrases(say.I_SAID);
const addressee = oneOf(
  toParty,
  party,
  rule`${mention}`((value) => value.preposition === 'ب' && { mention: value }),
);
const theirPart = maybe(theyShallDo);

const yet = maybe(phrases(say.YET));
const hasNot = phrases(say.THEY_HAVE_NOT);
const hasNotForMe = oneOf(
  rule`ما (حد|حدا|أحد)?|لم|محدش|محد ${token(looks.endsInMe)}`((word) => word),
  token(looks.notToMe),
);
const onMe = token((word) => (is.aliOrOn(word) || is.aliaOrOnMe(word)) && !isTypedWithAlif(word));
const recipient = oneOf(
  toParty,
  rule`على ${party}`((who, { first }) => isTypedWithAlif(first) && who),
);

/** Cues that report a promise or something said. */
export const speechCue: Term<Cue> = oneOf(
  // نورة وعدتني تجيب، ليلى وعدت بإرسال
  rule`${subject} (كان|كانت)? ${oneOf(promisedMe, hePromised, iPromised)} ${that} ${theirPart}`(
    (who, action, { first }) => !is.agreed(first.next) && theirs('explicit', spoken(who, action)),
  ),
  // وعدني ياسر، تعهد سامر
  rule`${promisedMe} ${maybe(party)} ${that} ${theirPart}`((who, action) => theirs('explicit', spoken(who, action))),
  rule`${oneOf(hePromised, phrases('تعهدت|التزمت|تكفلت'))} ${party} ${that} ${theirPart}`((who, action) =>
    theirs('explicit', spoken(who, action)),
  ),
  rule`أخذ|أخذت ${party} على (عاتقه|عاتقها) ${that}`((who) => theirs('explicit', spoken(who))),
  rule`وعد من ${party}`((who) => theirs('explicit', spoken(who))),
  rule`وعد ${toParty}`((who) => mine('explicit', spoken(who))),
  rule`عطيت|أعطيت|اديت ${maybe(addressee)} كلمة|كلمتي|وعد|وعدا ${that} ${maybe(iDo)}`((who, action) =>
    mine('explicit', spoken(who, action)),
  ),
  // Where the promiser is unclear, the next verb tells: اتفقت مع سعد اجيب، اتفقت مع سعد يجيب
  rule`${oneOf(iPromised, phrases('وعدنا|واعد|واعدة'))} ${maybe(addressee)} على? ${that} ${iShallDo}`((who, action) =>
    mine('explicit', spoken(who, action)),
  ),
  rule`${oneOf(iPromised, iSaid)} ${addressee} على? ${that} ${theyShallDo}`((who, action) =>
    theirs('explicit', spoken(who, action)),
  ),
  rule`اتفقنا ${phrases(say.THAT)} ${theyShallDo} ${party}`((action, who) => theirs('explicit', spoken(who, action))),
  // وعدت ليلى بمراجعة، خالد وعدته
  rule`${iPromised} ${maybe(addressee)} ${that}`((who) => mine('explicit', spoken(who))),
  rule`${maybe(topic)} ${phrases(say.I_PROMISED_THEM)} ${that} ${maybe(iShallDo)}`((who, action) =>
    mine('explicit', spoken(who, action)),
  ),
  // Reported speech keeps its own "I": قال برسل لك الملف
  rule`${maybe(subject)} ${theySaid} ${verb}`(
    (who, action) => action.reading.future && action.reading.firstPerson && theirs('plain', spoken(who, action)),
  ),
  // These name the party, and leave the direction to what was said: قلت لكريم إني، قال حسام إنه
  rule`${iSaid} ${addressee} ${ahead(theySaid)}`((who) => theirs('hint', spoken(who))),
  rule`${iSaid} ${maybe(addressee)} ${that}`((who) => mine('hint', spoken(who))),
  rule`${subject} ${theySaid} ${that}`((who) => theirs('hint', spoken(who))),
  rule`${opening} ${theySaid} ${maybe(party)} ${that}`(
    (who, { first }) => !is.replied(first) && theirs('hint', spoken(who)),
  ),
  // معتز لسا ما رجعلي، محمود مبعتليش، ما عطاني سلمان
  rule`${topic} ${yet} ${hasNotForMe}`((who) => theirs('hint', { party: who })),
  rule`${opening} ${yet} ${skip(hasNotForMe)} ${maybe(party)}`((who) => theirs('hint', { party: who })),
  // With no subject and someone else to receive it, the one who has not is the user: ما بعت لسامر، مردتش على داليا
  rule`${opening} ${hasNot} ${ahead(recipient)}`((who) => mine('hint', { party: who })),
  rule`${maybe(subject)} ${hasNot}`((who) => theirs('hint', { party: who })),
  rule`${opening} ${hasNot} ${skip(maybe(onMe))} ${source}`((who) => theirs('hint', { party: who })),
);
