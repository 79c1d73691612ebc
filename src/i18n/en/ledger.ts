export const ledger = {
  which: 'Which ledger',
  empty: 'Nothing here — capture a promise',
  search: 'Search promises',
  noMatch: 'No promise matches. Try another word.',
  history: 'History',
  searchHistory: 'Search history',
  noHistory: 'Nothing closed yet',
  noHistoryHint: 'Promises you finish or cancel are kept here.',
};
