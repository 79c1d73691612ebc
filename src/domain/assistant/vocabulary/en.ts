const THINGS = `(promise|promises|item|items|task|tasks|thing|things|stuff|commitment|commitments|obligations|deliverables
  to -? dos|todos|ones|entries|debts|work)`;
const NO =
  "(no|without (a|any)?|missing a|(lack|lacks) a|(hasn't|haven't|don't|doesn't|dont|doesnt|do not|does not) (have|got) (a|any)?)";
const DATE = '(set|fixed)? due? (date|dates|deadline|deadlines) set?';
const GIVE =
  'send|give|deliver|hand (over|in)?|finish up?|complete|provide|submit|bring|wrap up|get done|accomplish|keep|fulfil|fulfill';

/** The words of a question, by the part that they play. Of two phrases the longer wins, and then the one listed first. */
// prettier-ignore
export const ROLES = {
  /** Asks whatever follows. */
  request: `(show|tell|give|read) (me|us)|let me (know|see)|i (want|need|wanna|would like|'d like) to? (know|see)|i wonder
    (i 'm|i am|i was|just)? wondering|do you know|any idea|(can|could|may) i (see|get|have)|remind me (of|what|who|when|which)
    catch me up on?|brief me on?|update me on?|fill me in on?`,
  /** Asks only where nothing else is named, since "List the flat" is a promise. */
  command: 'show|list out?|display|count|find|check|pull up|summarise|summarize|search for?|look up',
  what: `what|whats|wat|wats|wht|whts|wut|which|how (many|much|busy|full)|where|wheres|(what|how) about|what happened (to|with)
    how ('s|is|are|does|do)?|hows|number of`,
  who: 'who|whos|whom|whose|(which|what) (people|person)|how many people',
  when: "(by|until|till)? when|how many days (until|till|before|left)|whens|(what|which) (day|date|time)|how (soon|long (until|till|before)?)",
  /** It asks, and has no answer here. */
  other: 'why|how come|help|how (am|do|can) i|what can you do|everything (ok|okay)',
  toWhom: 'to whom',
  fromWhom: 'from whom',
  any: 'any|anything|anythin|anyting|nothing',
  whether: 'if|whether|or not',
  is: 'is|are|am|r',
  was: 'was|were',
  does: 'do|does',
  did: 'did',
  has: "has|have|'ve|had",
  will: "will|'ll|gonna|going to|can|could|would",

  me: 'i|im|we|ive',
  myself: 'me|us',
  anyone: 'anyone|anybody|someone|somebody|people|everyone|everybody|others|other people|they|them|no one|nobody|any one',
  /** It needs a name before it. */
  him: 'he|she|him|her|his',
  from: 'from|frm|by',
  to: 'to',
  for: 'for',
  /** Holds it, and so owes it. */
  heldBy: '',
  /** "On" before a name, and otherwise "on me". */
  onMeOrOn: '',
  forMe: '',
  /** These look back to a name: أحمد عليه، أحمد له. */
  onThem: '',
  forThem: '',

  /** Its subject is the one who owes. */
  owes: 'owe|owes|ow|own|owing|(on the hook|responsible) for|get back to|borrow|borrowed|(keeping|holding) (me up|up)?|working on',
  /** The same, unless it is passive. */
  owed: 'owed',
  promised: 'promise to|promised|commit to?|committed to?|agree to|agreed to|(say|said) (i|he|she|they) (would|\'d)',
  must: '(need|needs|have|has|got|supposed|meant|expected|due|yet) to|must|should|gotta',
  /** Its subject is the one who is owed. */
  awaits: `(wait|waiting|waited|waits) (on|for)?|awaiting|await|expect|expects|expecting|need|needs|want|wants|counting on
    (ask|asked) (me? for)?|lend|lent|loaned|blocked (on|by)`,
  chases: '(chase|chasing|nudge|ping) (up|down)?|follow -? up (with|on)?|(needs|need) (chasing|a nudge|a follow -? up)',
  gives: `${GIVE}|sending|giving|delivering|bringing|doing|work on|take care of|deal with|handle`,
  gave: '(got|gotten) back to|sent|gave|given|delivered|handed (over|in)?|finished|completed|submitted|brought|kept|fulfilled|done|wrapped up|accomplished',
  gets: '(get|getting) back?|receive|recieve|receiving|collect',
  got: 'received|recieved|gotten|got back|collected',
  /** Its subject is a thing that is owed to me. */
  comes: '(come|comes) (in|back|through)?|coming (in|back|to me)|arrive|arrives|arriving|incoming|(coming|heading) my way',
  came: 'came (in|back|through)?|arrived',
  /** These two say nothing of the ledger. */
  closes: '(go|goes) out|close out?|(tick|check|cross) off|mark as? done',
  closed: '(went|gone) out|closed out?|(ticked|checked|crossed) off|marked as? (done|complete)|(got|get|been) (done|finished|completed|closed)|settled|history',
  iOwe: "on me|my (side|end|part)|mine|outgoing|i - owe|my (to -? (do|dos)|to -? do list|todos|todo list)",
  owedToMe: "theirs|(their|'s) (side|end|part)|owed - to - me|(got|have|has) of mine",
  iPromised: '',
  iGave: '',
  iGot: '',
  both: 'both (ledgers|ways|sides|directions|lists)?|either (way|ledger|side|direction)|each other|between (me|us)|in total',

  late: `running? (late|behind) (on|with|for)?|(overdue|over due|over - due|overdo|delayed) (on|with|list)?|late list|past -? due|in arrears|lapsed|expired|(gone|went)? past (its|their|the)? due? (date|deadline)
    (deadline|deadlines) (have|has)? passed
    should have (been (done|sent|finished|delivered)|arrived|come) (already|by now)
    (past|passed|missed) (its|their|the) (due? date|deadline|dates|deadlines)|(fallen|falling) behind on?`,
  slipped: 'slip|slipped|slips|slipping|missed|miss|(went|go|became|become) (late|overdue)|let slip|(fell|fall|fallen) through the cracks|(fell|fall) behind',
  onTime: 'on (track|schedule|time)',
  high: '(most|very|really|marked as?)? (urgent|important|critical|pressing)|(high|top|highest) -? (priority|priorities|urgency)|priority|priorities|asap|on fire|(can\'t|cant|cannot) wait',
  low: '(low|lowest) -? (priority|urgency)|can wait',
  undated: `${NO} ${DATE}|undated|dateless|unscheduled|open -? ended|(not|isn't|aren't) (dated|scheduled)`,
  dated: `dated|(with|has|have) a ${DATE}`,
  repeating: 'repeat|repeats|repeating|recurring|recur|recurs|regular|series|routine',
  postponed: '(postponed|postpone|snoozed|snooze|rescheduled|reschedule|moved|move|deferred|(pushed|push) back?|put off)|keep (postponing|putting off|snoozing)',
  cancelled: 'cancelled|canceled|cancel|called off|dropped',
  added: 'add|added|capture|captured|logged|log|created|recorded',
  open: 'open|outstanding|pending|left|remaining|remains|remain|unfinished|incomplete|undone|active|still|unresolved|in progress|(left|remaining|still) to do',
  fallsDue: 'due|du',
  due: 'needed|required|(has|have|needs) to happen|deadline|deadlines|due (date|dates)|scheduled|planned|expected|lined up|(fall|falls) due?|(needs|need) doing|needs to (be|get) done',
  next: 'next up?|up next|soonest|nearest|earliest|closest|due first',
  oldest: 'oldest|the? longest|most (overdue|late)',
  latest: 'last|most recent|most recently|last time',
  upcoming: 'upcoming|coming up?|ahead|in the future',

  not: "not|(fail|failed) to|never|non -?|hasn't|haven't|didn't|isn't|aren't|wasn't|weren't|hasnt|havent|didnt|isnt|arent|don't|doesn't|dont|doesnt",
  /** "What" at the start, and later "not". */
  whatOrNot: '',
  /** "From" before a name, and otherwise "who". */
  whoOrFrom: '',
  except: 'except for?|excluding|but not|apart from|other than|besides|aside from|not (counting|including)|ignoring|leaving out|without|(everything|anything|anyone|everyone|all) but',
  and: 'and|&|plus|as well as|including',
  or: 'or',

  myPromises: 'my (promises|commitments|obligations|deliverables)',
  things: `${THINGS}|everything|all|agenda|docket|in store|square|even|the word on|schedule|plate|plan|plans|ledger|ledgers|(the|a)? list of|(on|in) (the|my) (list|radar|calendar|books)|(my|'s) list
    status|stand|stands|standing|balance|summary|overview|rundown|update|updates|news|the latest|situation|workload|load|going on|happening|brief|my day`,
  the: "the|my|our|a|an|that|this|'s|their|those|these",
  filler: `please|pls|plz|thanks|thank you|thx|hey|hi|hello|ok|okay|so|um|well|yo|good (morning|afternoon|evening)|assistant|kindly|just|quick question|quickly
    (can|could|would|will) (you|u)|sorry|again|exactly|actually|really|there|it|'m|'re|be|been|being|got|of|on|in|at|with|about|regarding|re|concerning|between
    right? now|rn|atm|currently|current|at the moment|so far|as of (now|today)|yet|already|ever|else|also|too|only|total|altogether|overall|in all|at all|up|back
    something|some|one|but|(look|looks|looking) like?|like|free|busy|clear|marked|related to|involving|involves|mentioning|mentions|to do with|(a|any) chance|by any chance|(i should|to) (worry|know) about|(manage|managed) to|attention|needs? my? attention`,
};

/** The words around days. */
// prettier-ignore
export const SPANS = {
  by: 'by|until|till|til|through|thru|up (to|until|till) (and including)?|no later than|not later than|on or before|between now and|from now (to|until|till|through)',
  before: 'before|prior to|ahead of|earlier than|b 4',
  after: 'after|later than|beyond|past',
  since: 'since|starting (from|on)?|on or after',
  onwards: 'onwards|onward|or later|and (later|after|beyond)',
  /** Only after "from". */
  on: 'on',
  orEarlier: 'or (earlier|before|sooner)',
  from: 'from|between',
  between: 'between',
  to: 'to|until|till|til|through|thru|-',
  lead: 'on|the',
  coming: '((in|over|for|during|within) the?|the)? (next|coming|upcoming|following)|within (the next)?',
  past: '((in|over|for|during|within) the?|the)? (last|past)',
  comingAfter: '',
  pastAfter: '',
  /** Before "week" or "month" these count from today, where "next week" would name one week. */
  comingUnit: '(in|over|within) the (next|coming)|within (a|one)',
  pastUnit: '(in|over|within|during) the (past|last)',
  few: 'few|several',
  restOf: 'later|the? (rest|remainder) of',
  today: 'tonight|tonite|2 day|todays|2 nite|the? end of (the day|day|today)|the day is (out|over)|eod|cob|the? rest of (the day|today)',
  soon: 'soon|shortly|the week ahead',
  lately: 'recently|lately',
  thisWeek: 'my week|the week|week',
  thisMonth: 'my month|the month',
  atLeast: '(for|by)? at least',
  moreThan: '(for|by)? (more than|over|longer than)',
};

/** Known through one slip of the thumb. */
export const OFTEN_MISTYPED = `what when which where anything anyone everything overdue late today week month next last this
  owes owed promise promises outstanding pending open finish finished completed received returned slipped deadline before
  after between until from does have many show tell need date without except coming upcoming important please still due owe who the`;
