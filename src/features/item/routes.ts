import { lazyView } from '@/components/lazyView';
import type { Route } from '@/components/routes';

declare module '@/components/routes' {
  interface RouteParams {
    Item: { id: string };
  }
}

export const itemRoutes: Route[] = [
  { name: 'Item', path: 'item/:id', screen: lazyView(() => import('./screens/ItemScreen').then((m) => m.ItemScreen)) },
];
