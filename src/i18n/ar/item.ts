import { forms } from './forms';

const promisesAfter = (verb: string): [string, string, string, string, string] => [
  `${verb} الوعد`,
  `${verb} وعدين`,
  `${verb} {{count}} وعود`,
  `${verb} {{count}} وعدًا`,
  `${verb} {{count}} وعد`,
];

export const item = {
  direction: { i_owe: 'عليّ', owed_to_me: 'لي' },
  party: { i_owe: 'إلى {{name}}', owed_to_me: 'من {{name}}' },
  urgency: { low: 'منخفضة', normal: 'عادية', high: 'عالية' },
  section: { late: 'متأخر', today: 'اليوم', thisWeek: 'هذا الأسبوع', later: 'لاحقًا', noDate: 'بلا موعد' },
  urgent: 'عاجل',
  ...forms('late', 'متأخر يومًا', 'متأخر يومين', 'متأخر {{count}} أيام', 'متأخر {{count}} يومًا', 'متأخر {{count}} يوم'),
  pastItsTime: '{{time}}، فات وقته',
  ...forms('moved', 'أُجّل مرة', 'أُجّل مرتين', 'أُجّل {{count}} مرات', 'أُجّل {{count}} مرة', 'أُجّل {{count}} مرة'),
  movedTwice: 'أُجّل مرتين',
  doneOn: 'أُنجز {{day}}',
  cancelled: 'ملغى',
  add: 'وعد جديد',
  done: 'تم',
  snooze: 'تأجيل يومًا',
  followUp: 'متابعة',
  reopen: 'إعادة فتح',
  actionOn: '{{action}}: {{title}}',
  ...forms('finishedNotice', ...promisesAfter('تم إنجاز')),
  ...forms('movedNotice', ...promisesAfter('تم نقل')),
  ...forms('snoozedNotice', ...promisesAfter('تم تأجيل')),
  ...forms('cancelledNotice', ...promisesAfter('تم إلغاء')),
  ...forms('deletedNotice', ...promisesAfter('تم حذف')),
  ...forms('reopenedNotice', ...promisesAfter('أُعيد فتح')),
};
