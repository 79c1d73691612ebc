import { lazyView } from '@/components/layout/lazyView';
import type { Route } from '@/components/layout/routes';

declare module '@/components/layout/routes' {
  interface RouteParams {
    Sync: undefined;
  }
}

export const syncRoutes: Route[] = [
  { name: 'Sync', path: 'sync', screen: lazyView(() => import('./screens/SyncScreen').then((m) => m.SyncScreen)) },
];
