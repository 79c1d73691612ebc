import { lazyView } from '@/components/lazyView';
import type { Route } from '@/components/routes';

declare module '@/components/routes' {
  interface RouteParams {
    Unlock: undefined;
  }
}

export const Unlock = lazyView(() => import('./screens/UnlockScreen').then((m) => m.UnlockScreen));

export const proRoutes: Route[] = [{ name: 'Unlock', path: 'unlock', screen: Unlock, form: true }];
