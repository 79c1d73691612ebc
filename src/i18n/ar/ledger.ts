export const ledger = {
  which: 'أي سجل',
  empty: 'لا شيء هنا — سجّل وعدًا',
  search: 'البحث في الوعود',
  noMatch: 'لا وعد يطابق البحث. جرّب كلمة أخرى.',
  history: 'الأرشيف',
  searchHistory: 'البحث في الأرشيف',
  noHistory: 'لا وعود مغلقة بعد',
  noHistoryHint: 'تُحفظ هنا الوعود التي تنجزها أو تلغيها.',
};
