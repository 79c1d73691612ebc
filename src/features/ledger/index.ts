import { lazyView } from '@/components/lazyView';

export { ledgerRoutes } from './routes';

export const LedgerScreen = lazyView(() => import('./screens/LedgerScreen').then((m) => m.LedgerScreen));
