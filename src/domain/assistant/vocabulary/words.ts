import { wordSet } from '../../capture/grammar/phrases';

/** Single words that a rule treats apart from the others of their role. */
export const says = {
  /** They ask, and also start statements: ما تنسى، من بكرة. */
  askingOrStating: wordSet('ما من أي إذا ألا'),
  /** With a name after it, it asks. "Have Sam call me" and "Will Sam" may not. */
  helperThatAsks: wordSet('does did has was were'),
  did: wordSet('did'),
  do: wordSet('do'),
  have: wordSet('have'),
  find: wordSet('find'),
  when: wordSet('when'),
  nothing: wordSet('nothing nobody مفيش مافي مافيه'),
  due: wordSet('due expected'),
  late: wordSet('late'),
  forget: wordSet('تنسى تنس تنساش'),
  since: wordSet('since منذ'),
  promise: wordSet('promise'),
  promises: wordSet('promises وعود'),
  with: wordSet('with مع عن وضع'),
  /** Before a participle, these make it passive. */
  being: wordSet("is are am was were 'm im been"),
  /** "I am done" is not passive. */
  overWith: wordSet('done finished'),
  /** They tell of a wish or a debt, so a denial of them is not "not yet". */
  notADeed: wordSet('يدين تدين أدين وعدني وعدتني ينتظر تنتظر أنتظر مني'),
  iWasLate: wordSet('تأخرت اتأخرت'),
  heWasLate: wordSet('تأخر تأخرت اتأخر اتأخرت'),
  ali: wordSet('علي'),
  /** Verbs of handing over or finishing, by their verbal nouns. They fit any promise, so no title needs to hold them. */
  generalVerb: wordSet('إرسال تسليم إعطاء إنهاء إنجاز إكمال إحضار تقديم تخليص عمل تنفيذ'),
  /** The same letters are "he sent", "I send" and "it was sent". */
  heDidOrIDo: wordSet('أرسل أعطى أعاد أنجز أنهى أحضر أكمل أرجع اتصل أرسله أرسلها أنجزه أعاده أعادها أعطاني أرسللي'),
  /** With no question round them, these tell of something new: "deadline Friday", عندي موعد بكرة. */
  oneThing: wordSet('deadline promise commitment check موعد ميعاد معاد تسليم شغل مهمة وعد التزام'),
  possessive: wordSet("'s"),
  /** They mean the ledgers in "What's on the agenda?", and one thing in "When is the agenda due?" */
  ledgerOrThing:
    wordSet(`agenda schedule plan plans summary overview update updates balance brief status news work task item
    الجدول البرنامج السجل الشغل المهمة الأخبار`),
};
