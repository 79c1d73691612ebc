import { lazyView } from '@/components/lazyView';
import type { Route } from '@/components/routes';

declare module '@/components/routes' {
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
