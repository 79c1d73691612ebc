import { lazyView } from '@/components/lazyView';
import type { Route } from '@/components/routes';

declare module '@/components/routes' {
  interface RouteParams {
    Sync: undefined;
  }
}

export const syncRoutes: Route[] = [
  { name: 'Sync', path: 'sync', screen: lazyView(() => import('./screens/SyncScreen').then((m) => m.SyncScreen)) },
];
