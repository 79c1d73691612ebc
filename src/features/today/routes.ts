import { lazyView } from '@/components/layout/lazyView';
import type { Route } from '@/components/layout/routes';
import type { RingName } from '@/domain/today/rings';

declare module '@/components/layout/routes' {
  interface RouteParams {
    Ring: { name: RingName };
    CatchUp: undefined;
    /** `ids` is a JSON list of item ids. */
    Nudged: { ids?: string } | undefined;
  }
}

export const todayRoutes: Route[] = [
  {
    name: 'Ring',
    path: 'ring/:name',
    screen: lazyView(() => import('./screens/RingScreen').then((m) => m.RingScreen)),
  },
  {
    name: 'CatchUp',
    path: 'catch-up',
    screen: lazyView(() => import('./screens/CatchUpScreen').then((m) => m.CatchUpScreen)),
  },
  {
    name: 'Nudged',
    path: 'nudged',
    screen: lazyView(() => import('./screens/NudgedScreen').then((m) => m.NudgedScreen)),
  },
];
