import { fold } from '../common/text';

// Questions are matched after folding, so spellings that differ only in hamza or diacritics need one entry.

const wordsOf = (text: string): string[] => fold(text).split(' ');

const TOPICS = {
  late: 'late overdue behind missed slipped past متأخر متأخرة متأخرات متأخرون متأخرين تأخر تأخرت فات فاتني فائت فائتة',
  today: 'today tonight اليوم النهارده النهاردة الليلة',
  tomorrow: 'tomorrow غدا غد بكرة بكرا باكر باجر',
  week: 'week أسبوع',
  next: 'next upcoming coming قادم قادمة مقبل جاي تالي',
  due: 'due deadline deadlines مستحق مستحقة مستحقات يستحق مواعيد',
  open: 'open promises promise list items tasks outstanding pending left وعود وعودي مفتوح مفتوحة مهام مهامي باقي متبقي',
  owing: `owe owes owed owing promised waiting awaiting need must يدين مدين مديون أدين وعدني وعدوني وعدت أنتظر مستني منتظر ينتظرني
    لي ليا إلي علي عليا مطلوب مني يجب لازم`,
  standing: 'stand stands status standing balance وضع وضعي حال بيني وبين',
} as const;

export type Topic = keyof typeof TOPICS;

export const TOPIC_OF = new Map(
  Object.entries(TOPICS).flatMap(([topic, words]) => wordsOf(words).map((word) => [word, topic as Topic] as const)),
);

/** From Sunday. */
export const WEEKDAY_WORDS = [
  'sunday أحد',
  'monday اثنين اتنين',
  'tuesday ثلاثاء تلات',
  'wednesday أربعاء',
  'thursday خميس',
  'friday جمعة',
  'saturday سبت',
].map(wordsOf);

/** Text that starts with one of these is a question, even with no question mark. */
export const ASKING = new Set(wordsOf('what whats who whos whom which ماذا بماذا مين منو إيش وش شو شنو إيه هل كم كيف'));

/** These start promises too: "When I land, call Sam", "من فضلك ذكرني". */
export const MAYBE_ASKING = new Set(
  wordsOf('when where how why is are am do does did anything any ما من متى أين لمن لمين'),
);

/** A name that is also a word, such as علي, is taken as a name after one of these. */
export const BEFORE_A_NAME = new Set(wordsOf('with about does did owe from مع عند وضع حال عن وبين يدين وعدت وعدني'));

const FILLERS = `the a an this that it there i im me my mine we us to for from on of in at by with about and between have has had
  got be still now right currently all everything something anyone anybody someone people person things thing stuff show
  please can could you should supposed many much up going running else yet hey hi
  هو هي الذي التي الذين اللي هذا هذه هاد ده في فيه مع عند عندي لدي عن ل ب و أنا أن يوم هناك شيء شي أشياء حاجة حاجات كل الآن
  حاليا اعرض أرني وريني أخبرني قائمة فعله أفعل أفعله أعمل أسوي به له عليه لو سمحت فضلك زال يزال بشيء`;

export const KNOWN_WORDS = new Set([
  ...TOPIC_OF.keys(),
  ...WEEKDAY_WORDS.flat(),
  ...ASKING,
  ...MAYBE_ASKING,
  ...BEFORE_A_NAME,
  ...wordsOf(FILLERS),
]);
