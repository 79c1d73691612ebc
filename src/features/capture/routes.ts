import { lazyView } from '@/components/lazyView';
import type { Route } from '@/components/routes';
import type { Source } from '@/domain/records';

declare module '@/components/routes' {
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
