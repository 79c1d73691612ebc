export { ledgerRoutes } from './routes';
export { LedgerScreen } from './screens/LedgerScreen';
