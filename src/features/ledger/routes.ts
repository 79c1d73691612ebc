import { lazyView } from '@/components/layout/lazyView';
import type { Route } from '@/components/layout/routes';

declare module '@/components/layout/routes' {
  interface RouteParams {
    History: undefined;
  }
}

export const ledgerRoutes: Route[] = [
  {
    name: 'History',
    path: 'history',
    screen: lazyView(() => import('./screens/HistoryScreen').then((m) => m.HistoryScreen)),
  },
];
