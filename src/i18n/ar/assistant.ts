import { forms } from './forms';

const promisesAfter = (lead: string): [string, string, string, string, string] => [
  `${lead} وعد واحد.`,
  `${lead} وعدان.`,
  `${lead} {{count}} وعود.`,
  `${lead} {{count}} وعدًا.`,
  `${lead} {{count}} وعد.`,
];

export const assistant = {
  title: 'المساعد',
  intro: 'اسأل، أو أخبرني بوعد',
  introHint: 'تأتي الإجابات من سجلك، على هذا الجهاز.',
  input: 'سؤال أو وعد',
  send: 'إرسال',
  tooLong: 'النص أطول من {{limit}} حرف. اختصره ثم أرسله مجددًا.',
  examples: { today: 'ما المستحق اليوم؟', late: 'ما المتأخر؟', owed: 'من وعدني بشيء؟' },
  aboutPerson: 'ما الوضع مع {{name}}؟',
  everything: 'كل الوعود المفتوحة',
  period: {
    late: 'المتأخر',
    byToday: 'المستحق حتى اليوم',
    thisWeek: 'هذا الأسبوع',
    nextWeek: 'الأسبوع القادم',
    upcoming: 'القادم',
  },
  ...forms('i_owe', ...promisesAfter('عليك')),
  ...forms('owed_to_me', ...promisesAfter('لك')),
  ...forms('late', ...promisesAfter('وتأخر من قبل')),
  nothing: 'لا توجد وعود مفتوحة.',
  more: 'والبقية في السجل، وعددها {{number}}.',
  unclear: 'أستطيع أن أخبرك بالمستحق والمتأخر، وبمن وعدك، وبالوضع مع أحد الأشخاص في قائمتك.',
  proposal: 'هل تضيف هذا الوعد؟',
  review: 'مراجعة وإضافة',
  asPromise: 'إضافته وعدًا',
  added: 'تمت الإضافة',
};
