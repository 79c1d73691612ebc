import { lazyView } from '@/components/lazyView';
import type { Route } from '@/components/routes';

declare module '@/components/routes' {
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
