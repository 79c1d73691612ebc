import { lazyView } from '@/components/lazyView';
import type { Route } from '@/components/routes';

declare module '@/components/routes' {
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
