import { lazyView } from '@/components/layout/lazyView';
import type { Route } from '@/components/layout/routes';
import type { Source } from '@/domain/records/types';

declare module '@/components/layout/routes' {
  interface RouteParams {
    Capture: { text?: string; source?: Source; pendingId?: string } | undefined;
  }
}

export const captureRoutes: Route[] = [
  {
    name: 'Capture',
    path: 'capture',
    screen: lazyView(() => import('./screens/CaptureScreen').then((m) => m.CaptureScreen)),
    form: true,
  },
];
