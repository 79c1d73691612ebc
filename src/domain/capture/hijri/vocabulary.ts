import { wordSet } from '../grammar/phrases';
import { compile } from '../vocabulary';

const AL = '((al|el|ul|ut|ath|at|as) -?)?';
const FIRST = `-? (${AL} (awwal|awal|ula|oula|ulaa)|i|1)`;
const SECOND = `-? (${AL} (thani|sani|thaniyah|thaniya|akhir|akhirah|akhira|ukhra)|ii|2)`;
const RABI = "(rabi|rabee|rabiul|rabia|rabie) '?";
const JUMADA = '(jumada|jumad|jamadi|jumadal|jumadi)';
const DHU = `(dhu|dhul|dhu'l|zul|zu|zil|thul|thu|dul|dhi|zhul) -? ${AL}`;

// prettier-ignore
const ENGLISH = {
  months: {
    1: 'muharram|muharam|moharram', 2: 'safar', 3: `${RABI} ${FIRST}`, 4: `${RABI} ${SECOND}`,
    5: `${JUMADA} ${FIRST}`, 6: `${JUMADA} ${SECOND}`, 7: 'rajab', 8: "shaban|shaaban|sha'ban|sha'aban|shabaan",
    9: 'ramadan|ramadhan|ramzan|ramadaan', 10: 'shawwal|shawal',
    11: `${DHU} (qadah|qada|qidah|qida|qaadah|qaada|qi'dah|qa'dah|qaidah|qaida|qeda|qaeda)|dhulqadah`,
    12: `${DHU} (hijjah|hijja|hijah|hija|hajj|hijj|hajjah)|dhulhijjah|zulhijjah`,
  },
  /** By the day on which they begin. */
  partsOfMonth: { 1: 'the? first week of', 21: 'the? last (ten|10) (days|nights) of' },
  era: 'ah|a . h .?|h|hijri',
  blessed: '',
  eids: {
    any: 'the? eid',
    fitr: `the? eid -? ${AL} (fitr|fitar|fiter)`,
    adha: `the? eid -? ${AL} (adha|azha|adhha)`,
  },
  hajj: 'the? hajj',
  holidayBefore: '',
  holidayAfter: 'holiday|holidays|break|vacation|leave',
  /** By month and day. */
  namedDays: {
    '1 1': 'the? (hijri|islamic) new year',
    '1 10': 'ashura',
    '12 9': 'the? day of (arafah|arafat|arafa)|(arafah|arafat|arafa) day',
  },
  before: '(just|right|sometime)? (before|ahead of|prior to) (the? (start|beginning) of)?',
  after: '(just|right|straight|sometime)? (after|post -?) (the? end of)?',
  begins: 'starts|begins',
  straight: 'ends|is over',
  during: 'on|in|during|over|at|by|this',
  dayOf: 'day of',
  eve: 'the? eve of',
};

// prettier-ignore
const ARABIC: typeof ENGLISH = {
  months: {
    1: 'محرم|المحرم', 2: 'صفر', 3: 'ربيع (الأول|أول|الأولى)', 4: 'ربيع (الآخر|آخر|الثاني|ثاني|التاني|تاني)',
    5: '(جمادى|جماد) (الأولى|الأول|أول|أولى)', 6: '(جمادى|جماد) (الآخرة|الآخر|آخر|الثانية|الثاني|ثاني|التاني|تاني)',
    7: 'رجب', 8: 'شعبان', 9: 'رمضان|برمضان', 10: 'شوال|بشوال', 11: '(ذو|ذي|ذا) القعدة|القعدة|ذوالقعدة', 12: '(ذو|ذي|ذا) الحجة|الحجة|ذوالحجة',
  },
  partsOfMonth: { 1: '(أول أسبوع|الأسبوع الأول) (من|في)?', 21: 'العشر (الأواخر|الأخيرة) (من|في)?' },
  era: 'ه|هجري|هجرية|للهجرة|بالهجري',
  blessed: 'المبارك|الكريم|الحرام|القادم|المقبل|الجاي',
  eids: {
    any: 'العيد',
    fitr: '*عيد (الفطر|رمضان)|العيد (الصغير|الزغير)',
    adha: '*عيد (الأضحى|الأضحية|الضحية|الضحى|الحج)|العيد الكبير|الأضحى',
  },
  hajj: 'موسم? الحج',
  holidayBefore: '*إجازة|*أجازة|*عطلة|فرصة',
  holidayAfter: '',
  namedDays: { '1 1': 'رأس السنة الهجرية', '1 10': '*يوم عاشوراء', '12 9': '(*يوم|وقفة) (عرفة|عرفات)' },
  before: '(قبل|قبيل) (بداية|دخول|حلول|ما (يدخل|يجي|ييجي|يبدأ|يبلش))?',
  after: '(بعد|لبعد|عقب|ورا) (نهاية|انتهاء|ما (يخلص|ينتهي))?',
  begins: 'مباشرة',
  straight: 'مباشرة|على طول|علطول|دغري|سيدا',
  during: 'في|ف|خلال|على|ع|بحلول|*يوم|أيام|صباح',
  dayOf: '(يوم|أيام)? (من|في)? أيام?',
  eve: '*ليلة|*يوم? وقفة',
};

export const hijri = compile(ENGLISH, ARABIC);

/** Single words that decide, from beside a phrase, whether it is a date. */
export const is = {
  /** العيد الوطني and "Eid prayers" are something else. */
  moreOfAName: wordSet("الوطني القومي المجيد mubarak prayer prayers 's"),
  withAttachedIn: wordSet('بالعيد بعيد برمضان بشوال'),
  beforeAMan: wordSet('by on at على ع'),
  /** "A week before Eid" counts from the feast, and not from the working day before it. */
  week: wordSet('week weeks'),
  alsoHours: wordSet('h'),
};
