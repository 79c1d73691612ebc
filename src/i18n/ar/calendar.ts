import { forms } from './forms';

const weekdays = 'الأحد الاثنين الثلاثاء الأربعاء الخميس الجمعة السبت';
const months = 'يناير فبراير مارس أبريل مايو يونيو يوليو أغسطس سبتمبر أكتوبر نوفمبر ديسمبر';

export const calendar = {
  weekdays,
  shortWeekdays: weekdays,
  weekdayLetters: 'ح ن ث ر خ ج س',
  months,
  shortMonths: months,
  today: 'اليوم',
  tomorrow: 'غدًا',
  yesterday: 'أمس',
  nextWeek: 'الأسبوع القادم',
  previousMonth: 'الشهر السابق',
  nextMonth: 'الشهر التالي',
  am: 'ص',
  pm: 'م',
  time: 'الوقت',
  anyTime: 'أي وقت',
  readAs: 'أي {{time}}',
  dayOff: 'عطلة',
  booked: 'أغلبه اجتماعات',
  ...forms(
    'dueCount',
    'وعد واحد مستحق',
    'وعدان مستحقان',
    '{{count}} وعود مستحقة',
    '{{count}} وعدًا مستحقًا',
    '{{count}} وعد مستحق',
  ),
  timeFault: 'اكتب وقتًا مثل {{example}}.',
};
