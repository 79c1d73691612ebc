export const ledger = {
  which: 'Which ledger',
  empty: 'Nothing here — capture a promise',
  search: 'Search promises',
  noMatch: 'No promise matches. Try another word.',
  foundIn: { i_owe: 'In I owe', owed_to_me: 'In Owed to me', history: 'In History' },
  showAll: 'Show all',
  history: 'History',
  searchHistory: 'Search history',
  noHistory: 'Nothing closed yet',
  noHistoryHint: 'Promises you finish or cancel are kept here.',
};
