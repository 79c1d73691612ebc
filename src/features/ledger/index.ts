import { lazyView } from '@/components/layout/lazyView';

export { ledgerRoutes } from './routes';

export const LedgerScreen = lazyView(() => import('./screens/LedgerScreen').then((m) => m.LedgerScreen));
