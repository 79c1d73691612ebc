const TOMORROW = 'tomorrow|tmrw|tmr|tmw|tmrow|tommorow|tomorow|tommorrow|tomoro|tomo|tomm|tmoro|2 moro|2 morrow|bukra';
const WEEK = '(week|wk)';
const MONTH = '(month|mth)';
const NEXT = '(next|nxt|the next|(the|this)? (coming|upcoming|following))';
const LAST = '(last|(the|this)? (past|previous))';

/** The words for days, weeks and months. Numbered entries give an offset from today, or a position. */
// prettier-ignore
export const CALENDAR = {
  relativeDays: {
    '-2': 'the? day before yesterday',
    '-1': 'yesterday|yday|yest|the? (past|previous) day',
    0: 'today|todays|later in the day|tdy|this day|otd',
    1: `${TOMORROW}|the? (next|following) day`,
    2: `the? day after (${TOMORROW})|overmorrow|(in|within|over) (the next|a) day or two`,
  },
  /** These count only when nothing follows them. */
  looseRelativeDays: { '-1': 'the day before', 1: 'the day after' },
  weekdays: {
    0: 'sunday', 1: 'monday|mon .?', 2: 'tuesday|tues .?|tue .?',
    3: 'wednesday|weds .?|wensday|wendsday', 4: 'thursday|thurs .?|thur .?|thu .?',
    5: 'friday|fri .?', 6: 'saturday',
  },
  /** Also ordinary words or names. */
  looseWeekdays: { 0: 'sun .?', 3: 'wed .?', 6: 'sat .?' },
  /** As in "the first Friday of July" and "two Sundays from now". */
  countedWeekdays: {
    0: 'sundays', 1: 'mondays', 2: 'tuesdays', 3: 'wednesdays', 4: 'thursdays', 5: 'fridays', 6: 'saturdays',
  },
  months: {
    1: 'january|jan', 2: 'february|feb', 3: 'march|mar', 4: 'april|apr', 5: 'may', 6: 'june|jun',
    7: 'july|jul', 8: 'august|aug', 9: 'september|sept|sep', 10: 'october|oct', 11: 'november|nov', 12: 'december|dec',
  },
  weeks: {
    '-1': `${LAST} ${WEEK}`,
    0: `(this|the current|current) ${WEEK}|(later|sometime) in the ${WEEK}|(during|within) the ${WEEK}`,
    1: `${NEXT} ${WEEK}`,
    2: `the? ${WEEK} after next`,
  },
  relativeMonths: {
    '-1': `${LAST} ${MONTH}`,
    0: `(this|the current|current) ${MONTH}`,
    1: `${NEXT} ${MONTH}`,
    2: `the? ${MONTH} after next`,
  },
  years: { '-1': 'last year', 0: 'this year', 1: '(next|the next|the coming) year' },
  weekends: {
    '-1': 'last weekend',
    0: '(the|this|this coming|the coming)? (weekend|wknd|wkend)',
    1: 'next (weekend|wknd|wkend)',
  },
  theWeek: `the? (work|working)? ${WEEK}`,
  theMonth: `the? ${MONTH}`,
  theQuarter: '(the|this)? quarter',
  theYear: 'the? year',
  endOfWeek: `eow|${WEEK} 's end|the ${WEEK} is (out|over)`,
  endOfMonth: `eom|${MONTH} ('s|-)? end|the ${MONTH} (is out|is over|ends)`,
  endOfYear: 'eoy|year -? end',
  endOf: '(towards|toward|near)? the? (very? end|last working? day) of?|in? the last week of|late',
  startOf: 'in? the? (start|beginning|first day|top) of?|in? the? first week of|in? early',
  middleOf: 'in? the? middle of|in? mid -?',
  monthWord: 'the month of',
  inMonth: 'in|by|during',
  /** Before a weekday. Today counts. */
  thisBefore: '(this|by this|by|due|due by|no later than|until|till) on?',
  nextBefore: 'next|nxt|the? following',
  comingBefore: '(this|the)? (coming|upcoming)|this next',
  lastBefore: 'last|(this|the)? (past|previous)',
  thisAfter: '',
  comingAfter: 'coming',
  lastAfter: 'just gone',
  weekAfter: 'week|after next',
  lastOf: 'last|final',
  dayWord: 'day',
  of: 'of|in|on|-|,',
  /** A plain number after these is a day of the month. */
  onDate: 'on the?|(by|before|until|till|due) the',
  /** An ordinal after these is a day of the month. */
  onOrdinal: 'for? the|on|by|at|due|before|until|till',
  yearWord: 'in|of',
};
