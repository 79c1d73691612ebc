import { lazyView } from '@/components/layout/lazyView';
import type { Route } from '@/components/layout/routes';

declare module '@/components/layout/routes' {
  interface RouteParams {
    Item: { id: string };
  }
}

export const itemRoutes: Route[] = [
  { name: 'Item', path: 'item/:id', screen: lazyView(() => import('./screens/ItemScreen').then((m) => m.ItemScreen)) },
];
