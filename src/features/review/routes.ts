import { lazyView } from '@/components/layout/lazyView';
import type { Route } from '@/components/layout/routes';

declare module '@/components/layout/routes' {
  interface RouteParams {
    Review: undefined;
  }
}

export const reviewRoutes: Route[] = [
  {
    name: 'Review',
    path: 'review',
    screen: lazyView(() => import('./screens/ReviewScreen').then((m) => m.ReviewScreen)),
  },
];
