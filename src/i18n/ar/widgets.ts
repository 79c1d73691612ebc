import { forms } from './forms';

const counted = (key: string, sentence: (promises: string) => string): Record<string, string> =>
  forms(
    key,
    sentence('وعد واحد'),
    sentence('وعدان'),
    sentence('{{count}} وعود'),
    sentence('{{count}} وعدًا'),
    sentence('{{count}} وعد'),
  );

export const widgets = {
  ...counted('todayCount', (promises) => `${promises} اليوم`),
  todayCount_zero: 'لا شيء اليوم',
  ...counted('dueTodayCount', (promises) => `${promises} لليوم`),
  dueTodayCount_zero: 'لا شيء لليوم',
  ...forms('lateCount', '{{count}} متأخر', 'متأخران', '{{count}} متأخرة', '{{count}} متأخرًا', '{{count}} متأخر'),
  lateCount_zero: 'لا متأخرات',
  late: 'متأخر',
  ring: '{{name}}: {done} من {total}',
  allClear: 'لا شيء مستحق',
  nextPrefix: 'التالي: ',
  empty: 'لا شيء هنا — سجّل وعدًا',
  openForMore: 'افتح «وعود» لرؤية المزيد',
  openForBrief: 'افتح «وعود» لتعرف بماذا تبدأ.',
  outOfDate: 'افتح «وعود» للتحديث',
  hiddenTitle: 'وعد',
  snoozed: { untimed: 'موعده اليوم', timed: 'موعده اليوم عند {{time}}' },
  voice: {
    nothingOwed: 'لا شيء عليك اليوم.',
    ...counted('owed', (promises) => `عليك اليوم ${promises}: `),
    nobodyOwes: 'لا وعود لك عند أحد.',
    ...counted('awaited', (promises) => `لك عند الآخرين ${promises}: `),
    ...forms('more', 'ووعد آخر', 'ووعدان آخران', 'و{{count}} وعود أخرى', 'و{{count}} وعدًا آخر', 'و{{count}} وعد آخر'),
    i_owe: '{{title}}، إلى {{name}}',
    owed_to_me: '{{name}}، {{title}}',
    separator: '؛ ',
    captured: 'سجّلته. افتح «وعود» لتأكيده.',
  },
  settings: {
    title: 'الأدوات المصغّرة',
    intro: 'اطّلع على التالي وأنجزه دون أن تفتح التطبيق. تعرض هذه المعاينة وعودك الفعلية، وأزرارها تعمل.',
    hide: 'إخفاء العناوين والأسماء',
    hideDetail: 'تعرض الأدوات الأعداد والسجل والمواعيد فقط.',
    howTo: 'إضافة أداة',
    ios: {
      home: 'المس الشاشة الرئيسية مطولًا، واضغط «تحرير» ثم «إضافة أداة»، واختر «وعود».',
      lock: 'المس شاشة القفل مطولًا واضغط «تخصيص». تعرض هذه الأداة الأعداد فقط.',
      ledger: 'المس الأداة مطولًا، ثم اضغط «تحرير الأداة».',
    },
    android: {
      home: 'المس الشاشة الرئيسية مطولًا، واضغط «التطبيقات المصغّرة»، واختر «وعود». اسحب حوافها لعرض المزيد.',
      lock: 'إن كان هاتفك يتيح الأدوات على شاشة القفل فاختر «أعداد الوعود». لا تعرض عناوين ولا أسماء.',
      ledger: 'المس الأداة مطولًا، ثم اضغط إعداداتها.',
    },
    steps: { home: 'الشاشة الرئيسية', lock: 'شاشة القفل', ledger: 'عرض سجل واحد' },
    add: 'إضافة إلى الشاشة الرئيسية',
    cannotAdd: 'لا تسمح هذه الشاشة الرئيسية للتطبيقات بإضافة أدوات. اتبع الخطوات أعلاه.',
    phoneOnly: 'تُضاف الأدوات إلى الشاشة الرئيسية من تطبيقَي آيفون وأندرويد فقط.',
  },
  choice: { title: 'ماذا تعرض هذه الأداة؟', both: 'السجلان معًا' },
};
