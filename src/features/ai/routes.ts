import { lazyView } from '@/components/lazyView';
import type { Route } from '@/components/routes';

declare module '@/components/routes' {
  interface RouteParams {
    Ai: undefined;
  }
}

export const aiRoutes: Route[] = [
  { name: 'Ai', path: 'ai', screen: lazyView(() => import('./views').then((m) => m.AiScreen)) },
];
