export const ledger = {
  which: 'أي سجل',
  empty: 'لا شيء هنا — سجّل وعدًا',
  search: 'البحث في الوعود',
  noMatch: 'لا وعد يطابق البحث. جرّب كلمة أخرى.',
  foundIn: { i_owe: 'في قائمة «عليّ»', owed_to_me: 'في قائمة «لي»', history: 'في الأرشيف' },
  showAll: 'عرض الكل',
  history: 'الأرشيف',
  searchHistory: 'البحث في الأرشيف',
  noHistory: 'لا وعود مغلقة بعد',
  noHistoryHint: 'تُحفظ هنا الوعود التي تنجزها أو تلغيها.',
};
