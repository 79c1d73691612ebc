// Names are listed here because Hermes may answer an Arabic locale with Hijri dates.
export const calendar = {
  weekdays: 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday',
  shortWeekdays: 'Sun Mon Tue Wed Thu Fri Sat',
  weekdayLetters: 'S M T W T F S',
  months: 'January February March April May June July August September October November December',
  shortMonths: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec',
  today: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
  nextWeek: 'Next week',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  am: 'AM',
  pm: 'PM',
  time: 'Time',
  anyTime: 'Any time',
  timeFault: 'Type a time such as {{example}}.',
};
