import { lazyView } from '@/components/layout/lazyView';
import type { Route } from '@/components/layout/routes';

declare module '@/components/layout/routes' {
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
