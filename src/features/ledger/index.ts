export { HistoryScreen } from './screens/HistoryScreen';
export { LedgerScreen } from './screens/LedgerScreen';
