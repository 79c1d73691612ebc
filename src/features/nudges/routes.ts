import { lazyView } from '@/components/layout/lazyView';
import type { Route } from '@/components/layout/routes';

declare module '@/components/layout/routes' {
  interface RouteParams {
    Alerts: undefined;
  }
}

export const nudgeRoutes: Route[] = [
  {
    name: 'Alerts',
    path: 'alerts',
    screen: lazyView(() => import('./screens/AlertsScreen').then((m) => m.AlertsScreen)),
  },
];
