const NOTICE = `(calendar|calender|event|new|quick|hourly|daily|weekly|monthly|yearly|annual|recurring|repeating)? (reminder|reminders|remainder|notification|notifications|alert|alarm)`;
const ENTRY = `((new|recurring|repeating)? (calendar|calender)? (event|entry)|new? (task|item|to -? do|todo)|mental? note)`;
const KEPT = `(${NOTICE}|${ENTRY})`;
const BOOK = `(my|the|our|your|a)? (google|work|personal|daily|phone)? (calendar|calender|calendars|diary|planner|agenda|schedule|reminders|events|tasks|(reminder|reminders|to -? do|todo|task|event) list)`;
const IN_BOOK = `((to|on|in|into|onto|in to|on to) ${BOOK}|(to|on) my list)`;
const MAKE =
  '(set up?|setup|add|create|make|put (in|up|on)?|schedule|place|enter|save|arrange|program|activate|turn on|start|keep|give me|send me|leave me|get me|show me)';
const WANT = "(i|we)? (need|want|wish|require|(would|'d) (like|love)|will need|'ll need)";
const ASK = `((can|could|would|will) (you|u)|(can|could) i (get|have)?|${WANT} (you|u)? to|(remember|be sure|make sure|(don't|dont|do not) forget) (to|you)|i (should|must|have to)|help me|let me|let 's)?`;
const TELL_ME = `((remind|remember|notify|alert|warn|inform) (me|us)|(be|get|keep me) (reminded|notified|alerted))`;
const MORE = `((,|and|or)? (a|an)? ${KEPT})?`;
const NAMED =
  '(to (remind|tell|notify) me|reminding me|that (says|reminds me)|saying|(and)? (called|named|titled|entitled|labeled|labelled|(call|name|title|label) it)|with the (title|name|subject))';

/** What people say to an assistant around the thing that it should keep. */
export const REQUESTS = {
  /** It leads in whatever follows. */
  remindMe: `${ASK} (${TELL_ME}|remember|(i|we)? (don't|dont|do not|mustn't|must not|can't|never|should not|shouldn't) (let me)? forget|make sure that? i (remember|(don't|dont|do not) forget)?|save the date|(tell me|let me know|${TELL_ME}) when (it ('s|is)|its) time|(give|send) me a heads up|send (an alert|a notification)) (again|in advance|later)?
    ${ASK} (${MAKE}|${WANT}|have|get)? (me)? (a|an|the|my|your|another|one|this)? ${NOTICE} ${MORE} ${MORE} set? (${IN_BOOK}|(on|in) my (phone|device))? (for me)? ${NAMED}?
    ${ASK} (remind (about|of|regarding)|give a? ${NOTICE} (for|about)|send me an? (email|text) ${NOTICE}|set ${BOOK} for)
    ${ASK} (make|take) a? note|${ASK} note down?|${ASK} (${MAKE}|mark|write down?|note) (it|this|(an|this|the following) ${ENTRY})? ${IN_BOOK} ${NAMED}?|${ASK} (mark|update|block) ${BOOK} (with|as)?`,
  /** It is a lead-in before a noun or one of `topic`, but not in "add an event with Sam". */
  makeEntry: `${ASK} ${MAKE} (a|an|the|this)? ${ENTRY} ${MORE} ${IN_BOOK}? ${NAMED}?|new (event|entry|task)`,
  /** The same, but never before a noun. */
  tellMe: `${ASK} ((tell|ping|nudge|buzz) me|let me know)`,
  topic: 'to|that|off? about|of|for|regarding|on|as|:|-',
  named: NAMED,
  /** It is a lead-in when `inBook` ends the sentence. */
  enter: `${ASK} (add|put down?|mark down?|set up?|enter|place|save|insert|include|write down?|note down?|pencil in?|schedule|create|make|record|log)|${WANT}`,
  inBook: `(put|added|marked|entered|set)? (as (a|an)? ${KEPT})? ${IN_BOOK} (for me)?|as (a|an)? ${KEPT}`,
  /** It is also a lead-in before one of these: "create a birthday reminder". */
  notice: 'reminder|notification|alert',
  /** Ends a sentence, and refers back to it. */
  afterword: `${ASK} (add|put|mark|set|enter|save|note|schedule|write) (it|this|that|this event) down? ${IN_BOOK}? (for me)?
    ${ASK} (add|put|mark) ${IN_BOOK}|${ASK} mark ${BOOK}
    ${ASK} ${TELL_ME} ((of|about) (it|this|that))? (then|again)?|${ASK} ${MAKE} (a|an)? ${NOTICE} ((for|about) (it|this|that|me))?
    (so)? (don't|dont|do not) ((let me)? forget|let me miss) (it|this|that)?`,
  iHave: "(i|we) (have|'ve got?|have got|got)|ive got|there (is|'s)",
};
