import { lazyView } from '@/components/lazyView';
import type { Route } from '@/components/routes';

declare module '@/components/routes' {
  interface RouteParams {
    Backup: undefined;
  }
}

export const backupRoutes: Route[] = [
  {
    name: 'Backup',
    path: 'backup',
    screen: lazyView(() => import('./screens/BackupScreen').then((m) => m.BackupScreen)),
  },
];
