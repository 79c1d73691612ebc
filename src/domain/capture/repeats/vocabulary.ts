import { compile } from '../vocabulary';

type Meanings = Record<string, string>;

// prettier-ignore
const ENGLISH = {
  every: '((once|one time)? (every|evry|evey|ever y|each|each and every)) single?',
  /** Only before a unit. */
  oncePer: 'once (a|an|per|in a)',
  other: 'other|alternate|alternating|second|2 nd',
  /** With no "every" before it. */
  alternate: 'on? (alternate|alternating)',
  /** By count and unit. They are a repeat only where they describe nothing. */
  adverbs: {
    '1 day': 'daily|everyday|evryday|dayly', '1 workingDay': 'on? weekdays|on (workdays|week days|(working|business|work) days)',
    '1 week': 'weekly', '2 week': 'biweekly|bi -? weekly|fortnightly', '1 month': 'monthly', '3 month': 'quarterly',
    '1 year': 'yearly|annually',
  } as Meanings,
  /** The same, where they cannot describe. */
  idioms: {
    '1 day': 'on a daily basis', '2 day': 'on? alternate days', '1 week': 'on a weekly basis', '2 week': 'on? alternate weeks',
    '1 month': 'on a monthly basis', '3 month': 'on a quarterly basis|(every|each|once a) quarter',
    '1 year': 'on (a yearly|an annual) basis',
  } as Meanings,
  /** The same, beside "reminder". */
  adjectives: { '1 year': 'annual' } as Meanings,
  workingDay: 'weekday|week day',
  gregorian: '',
  hijri: 'hijri|islamic|lunar',
  /** After "every", besides the calendar's own names. */
  weekdays: {} as Meanings,
  /** Before weekdays, it makes them plural. */
  daysOf: '',
  weekend: 'weekend|wknd',
  weekends: '(on|at) the? weekends',
  parts: {
    morning: 'morning', noon: 'lunchtime|noon', afternoon: 'afternoon', evening: 'evening', night: 'night',
  } as Meanings,
  /** After a weekday, they make it a repeat. */
  pluralParts: { morning: 'mornings', afternoon: 'afternoons', evening: 'evenings', night: 'nights' } as Meanings,
  /** Leads into a repeat, and leaves the title with it. */
  lead: `(,? (and|then|and then)? (remind me|((set|make|have) it to?|with)? repeat|repeats|repeating|recurring) (it|this)? :?|,? and? then|is? due)?`,
  dayLead: '(on|by|at|before|due|due on|due by|for)?',
  dayWord: 'on? day',
  of: 'of|in',
  theMonth: '(the|a|each|every) month',
  and: ', and?|and|&|/|+',
  through: 'to|through|thru|till|-',
  fromDay: 'from',
  except: ',? (except|excluding|but|but not|apart from) (on|for)?',
  last: 'last|final',
  lastAfter: '',
  working: '(working|business|work) day|workday|weekday',
  starting: ',? (starting|beginning|commencing|effective|as of|from|start|starts) (on|from|in|with|at)?',
  until: ",? (until|untill|till|til|'til|through|thru|up (to|until)|ending|ends) (on|in)?",
  lasting: ',? (for|over) (the? (next|coming|following))?',
  during: 'for? (in|during|throughout|through|all|all of|all through|for the rest of|for)?',
  comingOne: ',? (for|over) the (next|coming)',
  times: 'times|x|sessions|payments|instalments|installments|occurrences',
  twice: 'twice',
  inAll: 'in (all|total)|total|only',
  /** After a count, it makes it a rate: "3 times a day". */
  perUnit: 'a|an|per|each|every|daily|weekly',
  remindMe: '(,|-|;|.|:)? (and|but|so|also|and also)? (please|pls|plz|can you)? ((remind|ping|nudge|alert|notify) me|(set|add|with) a reminder|reminder :) (again|please)?',
  aboutIt: '(about|of) (it|this|that)|to do (it|this|that|so)',
  thanks: ',? (please|pls|plz|thanks)',
  earlier: '(before|earlier|ahead|prior|beforehand|in advance|early) (it|that|then|it \'s due|it is due|the deadline)?',
  earlierBy: '',
  theDayBefore: { day: 'the? day before', morning: 'the morning before', evening: 'the? evening before', night: 'the? night before' } as Meanings,
  onTheDay: 'on the day|that day|the same day',
};

// prettier-ignore
const ARABIC: typeof ENGLISH = {
  every: '(مرة (واحدة|وحدة)?)? (كل|كلل)',
  oncePer: 'مرة (واحدة|وحدة)? (في|ف)?',
  other: 'ثاني|تاني',
  alternate: '',
  adverbs: {
    '1 day': 'يوميا|يوماتي', '1 workingDay': 'في أيام (العمل|الدوام|الشغل)|أيام الدوام', '1 week': 'أسبوعيا', '1 month': 'شهريا',
    '3 month': 'فصليا|ربع سنويا', '6 month': 'نصف سنويا', '1 year': 'سنويا',
  },
  idioms: {
    '1 day': '(بشكل|بصفة|بصورة) (يومي|يومية)|كليوم', '2 day': 'كل? يوم (بعد يوم|ورا يوم|(آه|اي|نعم|ايه)? ويوم (لا|لأ)?)',
    '1 workingDay': 'كل (أيام|يوم من أيام) (العمل|الدوام|الشغل)',
    '1 week': '(بشكل|بصفة|بصورة) (أسبوعي|أسبوعية)', '2 week': 'كل? أسبوع (بعد أسبوع|ورا أسبوع|(آه|اي|نعم|ايه)? وأسبوع (لا|لأ)?)',
    '1 month': '(بشكل|بصفة|بصورة) (شهري|شهرية)', '3 month': 'كل ربع (سنة|عام)|(بشكل|بصفة) ربع (سنوي|سنوية)',
    '6 month': 'كل (نصف|نص) (سنة|عام)', '1 year': '(بشكل|بصفة|بصورة) (سنوي|سنوية)',
  },
  adjectives: { '1 day': 'يومي', '1 week': 'أسبوعي', '1 month': 'شهري', '1 year': 'سنوي' },
  workingDay: '',
  gregorian: 'ميلادي|ميلادية',
  hijri: 'هجري|هجرية|الهجري|عربي',
  weekdays: {
    0: 'حد', 1: 'تنين|ثنين', 2: 'ثلاثا|تلات|تلاتا|تلاتاء|ثلوث|تلاتة|ثلاث', 3: 'أربعا|أربع|أربعة|ربوع|اربيعا', 5: 'يمعة',
  },
  daysOf: 'في? أيام',
  weekend: 'ويكند|ويكاند|ويك (اند|إند)|(عطلة|إجازة) (نهاية|آخر)? (أسبوع|الأسبوع)',
  weekends: '',
  parts: {
    dawn: 'فجر', morning: 'صباح|صبح|صبحية', noon: 'ظهر|ضهر', asr: 'عصر|عصرية', evening: 'مساء|مسا|مغرب|عشية', night: 'ليلة|ليل',
  },
  pluralParts: {},
  lead: '(,? (ذكرني|فكرني|نبهني|كررها|كرره|يتكرر|تتكرر|وبعدين|وبعدها|ثم))?',
  dayLead: '(في|ف|ب|ع|قبل|بحلول|مع)? (*يوم|اليوم|أيام|يومي|*تاريخ|نهار)? ال?',
  dayWord: '*يوم|*تاريخ|نهار',
  of: 'من|في|ف|ب',
  theMonth: 'الشهر|شهر',
  and: ', و?|و|/',
  through: 'إلى|لغاية|حتى|لحد|لين|ل',
  fromDay: 'من يوم?',
  except: ',? (ما? عدا|ماعدا|إلا|باستثناء|غير) يوم?',
  last: '*آخر',
  lastAfter: 'الأخير|الأخيرة',
  working: 'يوم (عمل|دوام|شغل)',
  starting: ',? (((ابتداء|ابتداءا|اعتبارا|بدءا|بدءاً|بداية|بدأ|ابتدا|يبدأ|تبدأ|نبدأ) من|من|يبدأ|تبدأ) (*يوم|*تاريخ)?)',
  until: ',? (حتى|لغاية|لحد|لين|إلى|لحين|لغايت|إلى غاية) (*يوم|*تاريخ)?',
  lasting: ',? (لمدة|مدة|لمدت|لفترة|على (مدى|مدار)|طوال|ل)',
  during: '(في|ف|خلال|طوال|طول|طيلة)?',
  comingOne: '',
  times: 'مرات|مرة|جلسات|حصص|دفعات|أقساط',
  twice: 'مرتين|مرتان',
  inAll: 'فقط|بس',
  perUnit: 'في|كل|يوميا|أسبوعيا|باليوم|بالأسبوع|بالشهر',
  remindMe: '(,|-|;|.|:)? (و|بس|لكن)? (ياريت|يا ريت|رجاء|لو سمحت|ابقى|ابقي)? (ذكرني|ذكريني|فكرني|فكريني|نبهني|نبهيني|تذكرني|تفكرني|(مع|حط|ضع|أضف) (تذكير|تذكيرا|تنبيه)|التذكير)',
  aboutIt: 'به|بها|فيه|فيها|بيه|بيها|بذلك|بالموضوع|عنه|عنها',
  thanks: ',? (لو سمحت|من فضلك|رجاء|بليز)',
  earlier: '',
  earlierBy: 'قبلها|قبله|قبليها|قبل (الموعد|الميعاد|المعاد|ذلك|كده|موعده|موعدها)?',
  theDayBefore: { day: '(في|ب)? اليوم (السابق|(اللي|الذي) (قبله|قبلها))', night: '(في|ب)? الليلة (السابقة|اللي قبلها)' },
  onTheDay: '(في|ب)? (نفس اليوم|اليوم نفسه)|بنفس اليوم|يومها',
};

export const words = compile(ENGLISH, ARABIC);
