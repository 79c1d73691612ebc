import { wordSet, wordsIn } from '../grammar/phrases';

/** Verbs that only hand a thing over, so that any of them keeps a promise made with another. */
export const HANDING_OVER = new Set(
  wordsIn(`send deliver give share email mail forward bring hand drop return submit get have come arrive
    إرسال تسليم إعطاء إحضار إعادة إرجاع توصيل تقديم مشاركة`),
);

/** These start a title as its action even before a bare noun: "Sign lease", against "Contract copy". */
export const isSurelyAction = wordSet('send return sign pay bring deliver share submit fix finish');

export const saysReceived = wordSet(`got received arrived came
  استلمت استلمنا تسلمت وصلني وصلتني وصلنا وصل وصلت جاني جاتني اجاني`);

const NOW = 'now الحين الآن دلوقتي هلأ هلق';
export const saysNow = wordSet(NOW);

/** Says outright that a date has changed. */
export const saysChanged = wordSet(
  NOW,
  `instead actually moved pushed postponed delayed slipped rescheduled changed
  بدل بدلا أجل أجلت أجلنا تأجل تأجلت اتأجل اتأجلت تأخر تأخرت اتأخر يتأخر بيتأخر هيتأخر سيتأخر صار`,
);

export const denies = wordSet(
  "can't cant cannot won't wont not couldn't ما مش مو لن لا يقدر أقدر بقدر هيقدر هقدر يستطيع",
);

const TO_COME =
  "will 'll ill 'd would going gonna be promised promises due ready جاهز جاهزة رح راح سوف أن وعد وعدني وعدتني";
export const saysToCome = wordSet(TO_COME);

const WRITER = "i we have 've just already finally ok sorry أنا قد لقد خلاص توني";
/** May stand before a verb whose subject is the writer. */
export const leadsToOwnVerb = wordSet(WRITER);

/** Changes nothing about which promise is meant, or whether it was kept. Any other word leaves the matter in doubt. */
export const isHarmless = wordSet(
  TO_COME,
  WRITER,
  `the my your our his her their he she me us you u him it to for from of with on by till until is 's 'm am has back over off
  says said say told that but and so thanks thank okay hi hey date deadline
  ال لي لك له لها لنا إلى ل من على ع مع عن في ب إنه إنها إنو إني هو هي أخيرا توه قال قالت يقول تقول بيقول بتقول
  موعد بخصوص بس لكن و شكرا آسف آسفة معلش تمام`,
);

/** A person after one of these is not the one who acted. */
export const leadsToReceiver = wordSet('to for إلى ل على مع');
export const leadsToGiver = wordSet('from من');
export const reportsSpeech = wordSet('says said قال قالت يقول تقول بيقول بتقول');
export const isSomeoneElse = wordSet('him her له لها');
export const isWriter = wordSet('i we أنا');
