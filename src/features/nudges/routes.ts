import { lazyView } from '@/components/lazyView';
import type { Route } from '@/components/routes';

declare module '@/components/routes' {
  interface RouteParams {
    Alerts: undefined;
    /** `ids` is a JSON list of item ids. */
    Nudged: { ids?: string } | undefined;
  }
}

export const nudgeRoutes: Route[] = [
  {
    name: 'Alerts',
    path: 'alerts',
    screen: lazyView(() => import('./screens/AlertsScreen').then((m) => m.AlertsScreen)),
  },
  {
    name: 'Nudged',
    path: 'nudged',
    screen: lazyView(() => import('./screens/NudgedScreen').then((m) => m.NudgedScreen)),
  },
];
