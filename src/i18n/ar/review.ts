export const review = {
  title: 'المراجعة الأسبوعية',
  thisWeek: 'هذا الأسبوع',
  range: '{{first}} – {{last}}',
  earlier: 'الأسبوع السابق',
  later: 'الأسبوع التالي',
  slipped: 'فات موعده',
  wasDue: 'كان موعده {{day}}',
  chart: 'المُنجز في آخر ثمانية أسابيع',
  bar: 'أسبوع {{day}}: {{closed}}',
  mostPostponed: 'الأكثر تأجيلًا',
  longestWaits: 'أطول انتظار',
};
