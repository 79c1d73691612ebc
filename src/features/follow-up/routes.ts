import { lazyView } from '@/components/layout/lazyView';
import type { Route } from '@/components/layout/routes';

declare module '@/components/layout/routes' {
  interface RouteParams {
    FollowUp: { id: string };
  }
}

export const followUpRoutes: Route[] = [
  {
    name: 'FollowUp',
    path: 'follow-up/:id',
    screen: lazyView(() => import('./screens/FollowUpScreen').then((m) => m.FollowUpScreen)),
    form: true,
  },
];
