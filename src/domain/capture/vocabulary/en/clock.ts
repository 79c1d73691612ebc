/** The words for times of day and lengths of time, and those that stand around a due date. */
// prettier-ignore
export const CLOCK = {
  partsOfDay: {
    dawn: '(at|by|before) (dawn|sunrise)|fajr',
    morning: '(in the|the)? (early|late|mid -?)? (morning|morn)|in the (am|a . m .?)',
    noon: 'before lunch|noon|midday|mid - day|lunch time|lunchtime|dhuhr|zuhr',
    afterLunch: '(right|just|straight)? after lunch',
    afternoon: '(in the|the)? (early|late|mid -?)? (afternoon|arvo|after noon)',
    asr: 'asr',
    evening: '(in the|the)? (early|late)? evening|maghrib|(at|by|before) sunset',
    night: '(at|in the|late at) night|(after|before) isha',
    midnight: 'midnight',
    workStart: 'first thing|(start|beginning) of the? (day|business)',
    workEnd: `eod|cob|eob|eop|e . o . d|close of (business|play|day)
      the? end of the? (work|working|business)? (day|workday|business|play)`,
  },
  /** Parts of a day only just after the day. */
  partsAfterDay: { morning: 'am|a . m .?', afternoon: 'pm|p . m .?', evening: 'eve', night: 'night|nite|late night' },
  /** Parts of a day only just before the day. */
  partsBeforeDay: { morning: 'the morning of', afternoon: 'the afternoon of', evening: 'the evening of', night: 'the night of', workEnd: 'the? end of' },
  partsOfToday: {
    morning: 'this (morning|am)', afternoon: 'this (afternoon|after noon|arvo|pm)', evening: 'this (evening|eve)',
    night: 'tonight|tonite|to - night|tonights|2 nite|this night',
  },
  lastNight: 'last night',
  halves: { am: 'am|a . m .?|a m', pm: 'pm|p . m .?|p m' },
  /** A number after these is an hour, whatever follows. */
  hourWord: '',
  /** A number after these is an hour, unless it counts something. */
  atHour: '(at|@|by|before|after|b 4|around|until|till) (about|around|like)?',
  oClock: "o'clock|o ' clock|oclock|o clock|-? ish|sharp|hrs|h",
  minuteWord: 'minutes|minute|mins|min',
  fractions: { 15: 'a? quarter', 30: 'half' },
  namedHours: { 12: 'noon|midday', 24: 'midnight' },
  past: 'past|after',
  to: 'to|before|till',
  less: '',
  units: {
    minute: 'minute|minutes|min|mins', hour: 'hour|hours|hr|hrs|h', day: 'calendar? (day|days)|d',
    workingDay: '(working|business|work) (day|days)|workday|workdays|weekdays', week: 'week|weeks|wk|wks|w',
    fortnight: 'fortnight|fortnights', month: 'month|months|mths', year: 'year|years|yr|yrs',
  },
  /** One or two of a unit, said without a number. */
  oneUnit: {},
  twoUnits: {},
  amounts: {
    0.25: '(a? quarter|1 / 4) (of an|of)?', 0.5: '(half|1 / 2) (of? (a|an))?|a half', 0.75: '((three|3) -? quarters|3 / 4) (of an|of)?',
    1: 'a|an|another', 2: 'a? couple of?',
  },
  andAHalf: 'and a half',
  within: '(in|within|inside|after|over) (the next|the coming|next|about|around|like|under|less than|another)?',
  fromNow: "later|from now|hence|('s|')? time",
  ago: 'ago|earlier',
  since: '',
  afterDay: 'from|after',
  beforeDay: 'before',
  /** Leads into a date or time, and leaves the title with it. */
  lead: `((is|was|were|are|it 's|its|it is|it was|that 's)? (due|expected)|(the? deadline|eta|due date) (is|was|:)?|(it|that) ('s|is) (on|at)|which is (on|at)?|when it ('s|is))?
    (sometime|some time|later on?|early|latest|either|sharp|sharply|exactly|promptly)?
    ((on|by|at|@|before|b 4|prior to|ahead of|until|till|til|for|(no|not) later than|on or (before|about|around)|after|over|during|within|around|in time for|starting (on|at|from)?) about?)?
    (the week of|like|around|maybe|say|this time|sometime|some time|early|later)?`.replace(/\n/g, ''),
  tail: 'at the latest|latest|or so|-? ish|sharp|sharply|exactly|on the dot|max|tops|at most|instead|if possible',
  deadline: 'by|before|prior to|ahead of|due|deadline|until|till|within|eta|latest',
  or: 'or|/',
  /** The weekday or date that follows has passed. */
  overdue: `(was|were) (due|supposed|meant|expected|going to|gonna|to)|deadline was|overdue|had to|expected it`,
  /** After these, "since yesterday" is when it was due. */
  owing: '',
  /** A date after these describes something, and is not when it is due. */
  describes: `from|of|since|dated|every|each|black|good|cyber|easter|palm|ash|all|my|our|your
    their|the|that|last|per`,
  /** A date after these is more likely the event's than the promise's. */
  events: `for|meeting|party|wedding|trip|flight|exam|event|conference|match|game|launch|birthday|workshop`,
  records: '',
  /** A bare hour after these, on a later day, is in the morning. */
  waking: 'wake|waking|get up|breakfast|suhoor',
  ruledOut: 'not|instead of|rather than|never',
  corrected: '(no ,? wait|wait ,? no|actually|i mean|sorry) ,?|make (it|that)|now|(moved|pushed|changed|postponed) it? to',
};
