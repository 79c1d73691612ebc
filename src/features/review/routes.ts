import { lazyView } from '@/components/lazyView';
import type { Route } from '@/components/routes';

declare module '@/components/routes' {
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
