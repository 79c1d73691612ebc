import { lazyView } from '@/components/layout/lazyView';
import type { Route } from '@/components/layout/routes';

declare module '@/components/layout/routes' {
  interface RouteParams {
    Unlock: undefined;
  }
}

export const Unlock = lazyView(() => import('./screens/UnlockScreen').then((m) => m.UnlockScreen));

export const proRoutes: Route[] = [{ name: 'Unlock', path: 'unlock', screen: Unlock, form: true }];
