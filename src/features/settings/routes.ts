import { lazyView } from '@/components/layout/lazyView';
import type { Route } from '@/components/layout/routes';

declare module '@/components/layout/routes' {
  interface RouteParams {
    KitGallery: undefined;
  }
}

export const settingsRoutes: Route[] = __DEV__
  ? [
      {
        name: 'KitGallery',
        path: 'kit-gallery',
        screen: lazyView(() => import('./screens/KitGalleryScreen').then((m) => m.KitGalleryScreen)),
      },
    ]
  : [];
