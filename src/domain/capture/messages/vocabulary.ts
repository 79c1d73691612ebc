import { phrases, wordSet } from '../grammar/phrases';

/** What the chat apps call the user. */
export const namesUser = phrases('me|you|myself|i|أنا|أنت');

const YOU = '(you|u|ya|you guys|someone|somebody|anyone)';
const KINDLY = '(please|pls|plz|kindly|just|also|maybe|possibly)? (please|also|just)?';

/** Asks the reader for something. */
export const asks = phrases(`(can|could|would|will|cud) ${YOU} ${KINDLY}
  (would|do) ${YOU} mind|mind|(would|will) ${YOU} be able to|are? ${YOU} (able|ok|okay|happy|free|going) to|are ${YOU} gonna|(is it|would it be) possible to
  (any chance|do you think|is there any chance|wondering if|hoping|(it 'd|it? would) be (great|good|nice|helpful) if) ${YOU} (can|could) ${KINDLY}
  (i|we)? (still|also|really|just)? (need|want|'d like|would like) ${YOU} to|(i|we) ('d|would) appreciate it if ${YOU} could
  ${YOU} (still|also)? (need to|have to|must|should|owe (me|us)|promised (me|us)? to?|said ${YOU} ('d|would))
  (do not|don't|dont) forget (to|about)?|remember to|make sure (${YOU}|to)|when (can|could|will|do) ${YOU}
  (i 'm|im|we 're)? still? waiting (on|for) ${YOU} to|(can|could|may) (i|we) ${KINDLY} (get|have)|who (can|could|will|wants to|'s going to)|ما عليك أمر|لا هنت
  just? a? (friendly|quick|gentle|kind)? reminder to|any (update|updates|news) (on|about|re)
  (هل|إذا|لو)? (تقدر|تقدري|تقدرين|تقدروا|تقدرون|بتقدر|بتقدري|يمكنك|يمكنكم|بإمكانك|بإمكانكم|تستطيع|يمديك|تتكرم) أن?
  (بدي|بدنا) (ياك|إياك|ياكي|إياكي|ياكم|منك)|(أبيك|أبغاك|نبيك|نبغاك|عايزك|عاوزك|عايزاك|عايزاكي|محتاجك|محتاجاك|أحتاجك|أريدك|ليتك|ياليتك) أن?
  (أبي|أبغى|عايز|عايزة|محتاج|محتاجة|أحتاج|أريد|نحتاج|مطلوب) (منك|منكم) أن?|(أرجو|نرجو|يرجى|الرجاء|برجاء|آمل|نأمل) (منك|منكم)? (أن|التكرم)?
  (لا|ما) (تنسى|تنس|تنسي|تنسين|تنسوا|تنساش) أن?|متنساش|متنسيش|ماتنساش`);

/** Asks only before a verb in the second person: ممكن ترسل, but not ممكن أرسل. */
export const asksBeforeYouVerb = phrases(
  'هل? (ممكن|ينفع|فيك|فيكي|ياريت|يا ريت|ياليت|يا ليت|لازم|ضروري|بالله|لو) (لو|أن|لو سمحت)?|متى|إمتى|ايمتى',
);

/** Asks, unless the writer then says what they will do. */
export const please = phrases(
  'please|pls|plz|kindly|لو (سمحت|سمحتي|سمحتم|تكرمت)|من فضلك|رجاء|بليز|تكفى|تكفين|بعد إذنك|الله (يخليك|يعافيك|يسعدك|يرضى عليك)|(لو|إذا) (ممكن|أمكن)|إذا (سمحت|بتريد)|فضلا',
);

/** Asks when a thing follows, rather than a verb: "I need the report". */
export const wants = phrases(`(i|we)? (still|also|really|just)? (need|want)|(i 'm|im|we 're)? still? waiting (on|for)
  أبي|أبغى|نبي|نبغى|بدي|بدنا|عايز|عايزة|عاوز|محتاج|محتاجة|محتاجين|أحتاج|نحتاج|أريد|ممكن|بانتظار|مستني|مستنية`);

export const yes =
  phrases(`yes|yeah|yea|yep|yup|ya|sure thing?|ok|okay|k|kk|okey|of course|ofc|certainly|absolutely|definitely
  (i 'll|ill|i will|will|can|i can|shall) do (it|that|so)?|(i 'm|im)? on it|no (problem|prob|probs|worries)|np|you got it|got it|i (will|can)|i 'll take (it|that)|alright|all right
  consider it done|happy to|sounds good|deal|noted|roger that?|fine|leave it (with|to) me|👍|👌|✅|🫡
  نعم|أيوه|أيوا|إيه|إي|آه|أجل|أكيد|طبعا|بالتأكيد|تمام|تم|حاضر|حاضرة|حاضرين|أبشر|أبشري|أبشروا|ماشي|طيب|أوكي|أوك|حسنا|خلاص|اتفقنا|موافق|يصير
  من (عيوني|عيني|عنيا|عينيا)|عيوني|عنيا|(على|ع) (راسي|عيني|خشمي)|تكرم عينك?|تكرمي|ولا (يهمك|يهمكي)|تأمر أمر?|تأمرين|بكل سرور|سم|ما (في|فيه)? مشكلة|(مفيش|مافي) مشكلة
  إن (شاء|شا) الله|انشالله|إن شالله|بإذن الله|inshallah`);

export const no =
  phrases(`no|nope|nah|(i 'm|im)? afraid not|unfortunately|i? (can't|cant|cannot|won't|wont|don't think)|not (possible|this time|me)
  لا|لأ|للأسف|(ما|مش|لا|مو) (أقدر|بقدر|هقدر|قادر|فيني|أستطيع|هينفع|راح أقدر)|مقدرش|صعب|أعتذر`);

const GREETING = `hi there?|hello|hey|hiya|dear|yo|salam|good? (morning|afternoon|evening) all?
  مرحبا|أهلا|هلا والله?|هاي|السلام عليكم (ورحمة الله وبركاته?)?|وعليكم السلام|سلام|(صباح|مساء) (الخير|النور|الورد)|عزيزي|عزيزتي|تحية طيبة وبعد?`;
export const greets = phrases(GREETING);

/** Opens a message and says nothing. */
export const smallTalk = phrases(`${GREETING}
  thanks (a lot|so much|again)?|thank you (so much|very much)?|thx|ty|cheers|great|perfect|cool|nice|awesome|lovely|brilliant|excellent|amazing
  sorry|apologies|oh|ah|haha|lol|btw|by the way|also|and|plus|then|actually|anyway|well|so|but|oops|quick (one|question)|one more thing|fyi
  شكرا (جزيلا|لك)?|مشكور|مشكورة|تسلم|تسلمي|يسلمو|ممتاز|حلو|رائع|جميل|عظيم|يعطيك العافية|آسف|آسفة|معلش|عفوا|سوري|و|بس|كمان|وكمان|وبعدين|ثم|أيضا|طب|يا (حبيبي|غالي|باشا|فندم|جماعة|شباب)|بالمناسبة|على فكرة`);

/** Worded like a promise or a command, but only manners. */
export const pleasantry =
  phrases(`(i|we)? (hope|trust)|(see|c) (you|u|ya)|(talk|speak|chat|catch up|catch you) (to you)? (soon|later|then|tomorrow)
  let (me|us) know (if|when|what|how)|(have|enjoy) (a|an|the|your) (good|great|nice|lovely|safe|weekend|day|trip|holiday|evening)|take care
  (i|we)? ('m|am)? (look|looking) forward|feel free|(find|see) (attached|below|the attached)|keep up|get well|drive safe|check (this|it) out|look at (this|that)
  (don't|do not|dont) (worry|hesitate)|(that|it|this) (will|'ll|would|'d|should) (be|work|help|do)|(i|we) ('ll|will) (see|miss)|how (are|is|'s|was)|guess what
  أشوفك|بشوفك|نشوفك|نلتقي|أراك|أتمنى|كيفك|كيف (حالك|الحال)|شلونك|إزيك|أخبارك|تجدون|مرفق|الله`);

/** Closes an e-mail, before its writer's name. */
export const signsOff =
  phrases(`many? thanks (again|so much|a lot|in advance)? ((and|&) regards)?|thank you|thx|cheers|best|all the best|br|yours (sincerely|truly|faithfully)?
  (best|kind|warm|warmest|with)? (regards|wishes)|sincerely|talk soon|rgds
  مع? (خالص|أطيب|جزيل|فائق)? (تحياتي|التحية|التحيات|الشكر|التقدير|الاحترام) (والتقدير|والاحترام)?|(شكرا|وشكرا) (جزيلا|لك|لكم)?|(تقبل|تقبلوا|وتقبلوا) تحياتي|ودمتم|دمتم`);

const MEETING = `meeting|minutes|sync|standup|stand -? up|catch -? up|kick -? off|kickoff|catchup|(call|chat) with|notes|retro|1 : 1|one to one|recap|اجتماع|الاجتماع|محضر`;
export const namesMeeting = phrases(MEETING);

/** Heads what is to be done. */
export const headsTasks =
  phrases(`(my|the|our)? (todo|todos|to -? (do|dos)|tasks|task|action (items|points)|actions|next steps|follow -? ups|things to do|(things|stuff|plan) for|reminders|errands|checklist|shopping|groceries) list?
  قائمة? (المهام|مهام|مهامي|المطلوب|التكليفات|التوصيات|الإجراءات|المشتريات|مشاوير|الخطوات (القادمة|التالية))|قائمة`);

/** Heads what others owe. */
export const headsWaiting = phrases(
  'waiting (on|for)?|owed to me|they owe me?|delegated|بانتظار|في انتظار|لي عند الآخرين',
);

const ATTENDANCE = `attendees|attending|attendance|present|participants|apologies|absent|الحضور|الحاضرون|حضر|المشاركون|الغياب|اعتذر`;
export const headsAttendance = phrases(ATTENDANCE);

/** Heads what was only said or decided. */
export const headsRemarks = phrases(`${ATTENDANCE}
  agenda|notes|note|discussion|discussed|decisions|decision|summary|updates|update|context|background|fyi|topics|topic|done|completed|status
  date|time|location|where|when|venue|chair|subject|re|next (meeting|sync|call)
  جدول الأعمال|ملاحظات|ملاحظة|النقاش|المناقشة|القرارات|ملخص|الموضوع|التاريخ|الوقت|المكان|للعلم|الاجتماع (القادم|الجاي|التالي)`);

/** Makes a line a statement of how things are. */
export const states =
  wordSet(`is are was were isn't aren't wasn't 's 're 'm am looks look seems seem sounds feels went has had didn't everyone overall
  good great well fine happy nice productive useful nothing no not still remains
  كان كانت كانوا تم تمت ناقشنا تكلمنا اتكلمنا حكينا راجعنا استعرضنا خلصنا الجميع الكل ممتاز ممتازة جيد جيدة مفيد مثمر حلو كويس منيح تمام زين ماشي ماشية جاهز جاهزة لا مافي مفيش`);

/** Verbal nouns of no verb that the grammar lists. */
export const namesChore = wordSet('سداد شرا غسيل صيانة');

/** After a label, these show that it names a speaker. */
export const opensSpeech = phrases('i|ill|we|(can|could) (you|u)');

/** Only floats an idea, unless it has a date. */
export const muses = phrases('we (should|could|might|may|agreed that)|maybe|perhaps');

export const saysGodWilling = phrases('إن (شاء|شا) الله|انشالله|إن شالله|بإذن الله');

/** After a name or a number, these are no verb: "Sam's", "7am". */
export const isAlsoEnding = wordSet("'s am");
/** "Call me" asks, but "let me check" promises. */
export const speaksOfSelf = wordSet('let remind');
export const isWas = wordSet('was were');
export const isModalAlone = wordSet('will can');
export const isModal = wordSet("will 'll should must needs is");
export const isThirdPerson = wordSet('he she they hell shell theyll هو هي');
export const isHimOrHer = wordSet('him her له لها معه معها وعدته وعدتها قلتله قلتلها');
export const isVocative = wordSet('يا');
/** Before one of these, "invoice" is no command. */
export const isOnItsWay = wordSet('coming arriving incoming attached');
/** A verb follows, so its و is its own: أنا وعدتها. */
export const isOwnSubject = wordSet('أنا');
export const isNumberSign = wordSet('no nr ref approx');

/** An Arabic verb always carries its doer, so there it takes one of these to start afresh. */
export const restatesDoer = wordSet('i we ill im he she they أنا لازم بدي');

/** A line that ends on one of these has wrapped. */
export const endsOpen = wordSet('the a an to of and or for by with from my your will في إلى على من مع و');

/** A label that names no sender. */
export const isTag = wordSet(
  'urgent important reminder promise ps nb owed action ai task re fw fwd عاجل مهم تذكير وعد',
);

export const saysDue = wordSet('due deadline مستحق موعد');

/** Stands for a thing that was named before. */
export const isBackReference = wordSet("it them that this one those these 'em ياه ياها إياه إياها ذلك");

export const isYou = wordSet('you u your ur yours لك لكي لكم ليك ليكي إلك عليك معك معاك إليك إليكم');
export const isMe = wordSet('me us my لي ليا لنا');

/** May part two promises in one sentence. A contrast parts them only when each has its own date. */
export const joins = phrases(
  '(and|&|+) (also|then)? to?|also|then|plus|(after|before) that|and? (finally|lastly)|and first|meanwhile|in the meantime|afterwards|وأن|وبعد (كده|كدا|هيك|ذلك)|و (بعدين|كمان|بعدها)?|ثم|وبعدين|وبعدها|وبعدا|(وثاني|وتاني|وثالث) (شي|شيء|حاجة)|وكمان|كمان|كما',
);
/** Dictation puts no mark before a second promise. */
export const opensOwnPledge = phrases("i ('ll|will|need to|have to)");
export const contrasts = phrases(
  '(but|so) (first|then|before that)?|while|though|(بس|لكن|ولكن) (أول|الأول|بالأول|أولا|قبلها)?|بينما',
);
