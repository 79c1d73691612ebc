import { lazyView } from '@/components/lazyView';
import type { Route } from '@/components/routes';

declare module '@/components/routes' {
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
