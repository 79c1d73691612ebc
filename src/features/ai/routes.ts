import { lazyView } from '@/components/layout/lazyView';
import type { Route } from '@/components/layout/routes';

declare module '@/components/layout/routes' {
  interface RouteParams {
    Ai: undefined;
  }
}

export const aiRoutes: Route[] = [
  { name: 'Ai', path: 'ai', screen: lazyView(() => import('./views').then((m) => m.AiScreen)) },
];
