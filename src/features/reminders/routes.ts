import { lazyView } from '@/components/layout/lazyView';
import type { Route } from '@/components/layout/routes';

declare module '@/components/layout/routes' {
  interface RouteParams {
    Reminders: undefined;
  }
}

export const reminderRoutes: Route[] = [
  {
    name: 'Reminders',
    path: 'reminders',
    screen: lazyView(() => import('./screens/RemindersScreen').then((m) => m.RemindersScreen)),
  },
];
